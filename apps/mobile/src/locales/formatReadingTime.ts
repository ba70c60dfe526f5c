import { minutesInHour } from 'date-fns/constants';
import type { Localization } from './localization';

export function formatReadingTime(minutes: number, getText: Localization['getText']): string {
  return minutes < minutesInHour
    ? getText('catalog.minutes', { minutes })
    : getText('catalog.hours', { hours: Math.round(minutes / minutesInHour) });
}
