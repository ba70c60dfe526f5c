import { countPagesTurned, shiftLocalDate, type ReadingDay } from '@glosa/domain';

export interface DayActivity {
  date: string;
  pageCount: number;
}

/** Returns the `dayCount` calendar days that end with `today`, oldest first. */
export function listRecentDays(readingDays: ReadingDay[], today: string, dayCount: number): DayActivity[] {
  const pageCountsByDate = new Map(readingDays.map((day) => [day.date, countPagesTurned(day)]));
  return Array.from({ length: dayCount }, (_, index) => {
    const date = shiftLocalDate(today, index + 1 - dayCount);
    return { date, pageCount: pageCountsByDate.get(date) ?? 0 };
  });
}
