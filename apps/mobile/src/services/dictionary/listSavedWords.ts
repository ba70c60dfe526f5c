import type { SavedWord } from '@glosa/domain';
import type { RecordTableState } from '../records/recordTable';

type WordsById = ReadonlyMap<string, SavedWord>;

/** Each table's last result, tombstones included, so that Undo needs no sort either. */
const sortedWordsByTable = new WeakMap<WordsById, SavedWord[]>();

function compareByRecency(left: SavedWord, right: SavedWord): number {
  return right.createdAt - left.createdAt;
}

function findAddedWords(wordsById: WordsById, knownWords: SavedWord[]): SavedWord[] {
  if (knownWords.length === wordsById.size) return [];
  const knownWordSet = new Set(knownWords);
  return [...wordsById.values()].filter((word) => !knownWordSet.has(word));
}

/**
 * Returns the words without tombstones, newest first. It starts from the previous order, which an edit, a review,
 * a deletion and a new word all preserve, so that those cost O(n) instead of a sort.
 */
export function listSavedWords({ recordsById }: RecordTableState<SavedWord>): SavedWord[] {
  const knownWords = (sortedWordsByTable.get(recordsById) ?? [])
    .map((word) => recordsById.get(word.id))
    .filter((word) => word !== undefined);
  const words = findAddedWords(recordsById, knownWords).sort(compareByRecency).concat(knownWords);
  const isSorted = words.every((word, index) => word.createdAt >= (words[index + 1]?.createdAt ?? 0));
  if (!isSorted) words.sort(compareByRecency);
  sortedWordsByTable.set(recordsById, words);
  return words.filter((word) => word.deletedAt === null);
}
