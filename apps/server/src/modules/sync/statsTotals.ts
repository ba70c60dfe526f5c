import {
  bookSchema,
  calculateStats,
  pullResponseSchema,
  readingDaySchema,
  type CollectionType,
  type Stats,
} from '@glosa/domain';
import { z } from 'zod';

const totalsSchema: z.ZodType<Stats> = z.object({
  booksFinished: z.int(),
  wordsTranslated: z.int(),
  currentStreak: z.int(),
  longestStreak: z.int(),
  lastReadDate: z.iso.date().nullable(),
});

export const statsResponseSchema = pullResponseSchema.extend({ totals: totalsSchema.optional() });
export type StatsResponse = z.infer<typeof statsResponseSchema>;

/** Returns `YYYY-MM-DD`, which is the Swedish date format. */
function formatDateInTimeZone(timestamp: number, timeZone: string): string {
  try {
    return new Date(timestamp).toLocaleDateString('sv-SE', { timeZone });
  } catch (error) {
    // A phone can report a time zone that this runtime does not know.
    if (error instanceof RangeError) return formatDateInTimeZone(timestamp, 'UTC');
    throw error;
  }
}

/** Totals read every book and reading day, so an incremental pull omits them. */
export function shouldIncludeTotals(type: CollectionType, cursor: number): boolean {
  return type === 'readingDay' && cursor === 0;
}

export function calculateTotals(books: unknown[], readingDays: unknown[], timeZone: string): Stats {
  return calculateStats(
    books.map((book) => bookSchema.parse(book)),
    readingDays.map((day) => readingDaySchema.parse(day)),
    formatDateInTimeZone(Date.now(), timeZone),
  );
}
