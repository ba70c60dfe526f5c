import { getWordTranslation, type SavedWord } from '@glosa/domain';

const PRACTICE_DECK_SIZE = 20;
const CARDS_PER_MINUTE = 4;

export function hasTranslation(word: SavedWord): boolean {
  return getWordTranslation(word) !== '';
}

/** True for a flagged word, and for a known word whose scheduled time has come. */
export function isDueForReview(word: SavedWord, now: number): boolean {
  return word.needsReview || (word.dueAt !== null && word.dueAt <= now);
}

/** Scheduled words come first, so that a backlog of new words cannot delay them. */
export function buildReviewDeck(words: SavedWord[], now: number): SavedWord[] {
  const scheduledWords: SavedWord[] = [];
  const flaggedWords: SavedWord[] = [];
  words.forEach((word) => {
    if (!isDueForReview(word, now) || !hasTranslation(word)) return;
    (word.needsReview ? flaggedWords : scheduledWords).push(word);
  });
  return scheduledWords.concat(flaggedWords);
}

/** Returns the least recently reviewed words, so that consecutive practice rounds rotate through all of them. */
export function buildPracticeDeck(words: SavedWord[]): SavedWord[] {
  const candidates = words.filter(hasTranslation);
  const reviewTimes = candidates.map((word) => word.reviewEvents.at(-1)?.reviewedAt ?? 0);
  // A typed array sorts natively, without a comparator call for each pair.
  const maxReviewTime = new Float64Array(reviewTimes).sort()[PRACTICE_DECK_SIZE - 1] ?? Infinity;
  return candidates
    .filter((_, index) => (reviewTimes[index] ?? 0) <= maxReviewTime)
    .slice(0, PRACTICE_DECK_SIZE);
}

/** Returns the earliest `dueAt`, or null when no word is scheduled. */
export function findNextDueTime(words: SavedWord[]): number | null {
  const dueTime = words.reduce((earliest, word) => Math.min(earliest, word.dueAt ?? Infinity), Infinity);
  return dueTime === Infinity ? null : dueTime;
}

export function estimateReviewMinutes(cardCount: number): number {
  return Math.ceil(cardCount / CARDS_PER_MINUTE);
}
