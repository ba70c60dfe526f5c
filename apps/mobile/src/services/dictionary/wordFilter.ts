import { LANGUAGE_PAIRS, type LanguagePair, type SavedWord } from '@glosa/domain';
import { isDueForReview } from './reviewDeck';
import { searchWords } from './searchWords';

/** A null `pair` or `bookId` matches every word. */
export interface WordFilter {
  query: string;
  pair: LanguagePair | null;
  bookId: string | null;
  isDueOnly: boolean;
}

export const EMPTY_WORD_FILTER: WordFilter = { query: '', pair: null, bookId: null, isDueOnly: false };

export function filterWords(
  words: SavedWord[],
  { query, pair, bookId, isDueOnly }: WordFilter,
  now: number,
): SavedWord[] {
  if (pair === null && bookId === null && !isDueOnly) return searchWords(words, query);
  const candidates = words.filter(
    (word) =>
      (pair === null || (word.sourceLang === pair.source && word.targetLang === pair.target)) &&
      (bookId === null || word.bookId === bookId) &&
      (!isDueOnly || isDueForReview(word, now)),
  );
  return searchWords(candidates, query);
}

/** Returns the language pairs and the books that occur in `words`. Books keep the order of their first word. */
export function listFilterValues(words: SavedWord[]): { pairs: LanguagePair[]; bookIds: string[] } {
  const pairKeys = new Set(words.map((word) => word.sourceLang + word.targetLang));
  return {
    pairs: LANGUAGE_PAIRS.filter(({ source, target }) => pairKeys.has(source + target)),
    bookIds: [...new Set(words.map((word) => word.bookId))].filter((bookId) => bookId !== null),
  };
}
