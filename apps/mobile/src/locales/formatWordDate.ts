import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import type { Localization } from './localization';

/** Constructing an `Intl.DateTimeFormat` is too slow on Hermes to repeat for every row. */
const dateFormatsByKey = new Map<string, Intl.DateTimeFormat>();

/** Returns the day and month, with the year if it differs from that of `now`. */
function formatShortDate(time: number, now: number, { language }: Localization): string {
  const year = isSameYear(time, now) ? undefined : 'numeric';
  const key = `${language}:${year}`;
  const dateFormat =
    dateFormatsByKey.get(key) ?? new Intl.DateTimeFormat(language, { day: 'numeric', month: 'short', year });
  dateFormatsByKey.set(key, dateFormat);
  return dateFormat.format(time);
}

/** Returns `Today`, `Yesterday` or the date. */
export function formatRelativeDate(time: number, now: number, localization: Localization): string {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount === 0) return localization.getText('dictionary.today');
  if (dayCount === 1) return localization.getText('dictionary.yesterday');
  return formatShortDate(time, now, localization);
}

/** Returns `Saved today`, `Saved yesterday` or `Saved` with the date. */
export function formatSavedDate(time: number, now: number, localization: Localization): string {
  const { getText } = localization;
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount === 0) return getText('dictionary.detail.savedToday');
  if (dayCount === 1) return getText('dictionary.detail.savedYesterday');
  return getText('dictionary.detail.savedOn', { date: formatShortDate(time, now, localization) });
}

export function formatNextReview(dueTime: number, now: number, localization: Localization): string {
  return localization.getText('dictionary.review.nextReview', {
    // No-break spaces keep the date on one line of the narrow banner.
    date: formatShortDate(dueTime, now, localization).replace(/ /g, '\u00A0'),
  });
}
