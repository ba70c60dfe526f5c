import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** Returns the calendar date of `time` in the device's time zone, as `YYYY-MM-DD`. */
export function formatLocalDate(time: number | Date): string {
  return formatISO(time, { representation: 'date' });
}

export function shiftLocalDate(date: string, dayCount: number): string {
  return formatLocalDate(addDays(parseISO(date), dayCount));
}
