import { normalizeLookupKey } from '@glosa/text';
import { v5 as createUuidV5 } from 'uuid';
import { z } from 'zod';

const MAX_TRANSLATED_WORDS_PER_DAY = 20_000;
/** 48 bits: a collision among one day's words is negligible. */
const WORD_KEY_LENGTH = 12;

/** One local calendar day of activity. Both collections only grow, so merging needs no timestamps. */
export const readingDaySchema = z.object({
  id: z.uuid(),
  date: z.iso.date(),
  pagesTurnedByDevice: z.record(z.uuid(), z.int().min(0)),
  /** One hash for each distinct book and word, so that the looked-up text is not synced. */
  translatedWordKeys: z.array(z.string().length(WORD_KEY_LENGTH)).max(MAX_TRANSLATED_WORDS_PER_DAY),
});
export type ReadingDay = z.infer<typeof readingDaySchema>;

export function createReadingDay(userId: string, date: string): ReadingDay {
  return { id: createUuidV5(`day:${date}`, userId), date, pagesTurnedByDevice: {}, translatedWordKeys: [] };
}

export function countPagesTurned(day: ReadingDay): number {
  return Object.values(day.pagesTurnedByDevice).reduce((sum, pageCount) => sum + pageCount, 0);
}

export function addPageTurn(day: ReadingDay, deviceId: string): ReadingDay {
  const pageCount = (day.pagesTurnedByDevice[deviceId] ?? 0) + 1;
  return { ...day, pagesTurnedByDevice: { ...day.pagesTurnedByDevice, [deviceId]: pageCount } };
}

function mergeWordKeys(first: string[], second: string[]): string[] {
  return [...new Set([...first, ...second])].sort().slice(0, MAX_TRANSLATED_WORDS_PER_DAY);
}

/** Returns `day` itself when it already counts `text` in that book. */
export function addTranslatedWord(day: ReadingDay, bookId: string, text: string): ReadingDay {
  const wordKey = createUuidV5(normalizeLookupKey(text), bookId).slice(-WORD_KEY_LENGTH);
  if (day.translatedWordKeys.includes(wordKey)) return day;
  return { ...day, translatedWordKeys: mergeWordKeys(day.translatedWordKeys, [wordKey]) };
}

export function mergeReadingDay(first: ReadingDay, second: ReadingDay): ReadingDay {
  const pagesTurnedByDevice = { ...first.pagesTurnedByDevice };
  for (const [deviceId, pageCount] of Object.entries(second.pagesTurnedByDevice)) {
    pagesTurnedByDevice[deviceId] = Math.max(pagesTurnedByDevice[deviceId] ?? 0, pageCount);
  }
  const translatedWordKeys = mergeWordKeys(first.translatedWordKeys, second.translatedWordKeys);
  return { ...first, pagesTurnedByDevice, translatedWordKeys };
}
