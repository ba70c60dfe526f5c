import type { SavedWord } from '@glosa/domain';
import { findPartitionIndex } from '@glosa/text';
import type { RecordTableState } from '../records/recordTable';

/** Above this number of changed records, sorting again is faster than moving each one. */
const MAX_INCREMENTAL_CHANGE_COUNT = 1000;

interface Snapshot {
  /** In the table's order, tombstones included. */
  records: SavedWord[];
  sortedWords: SavedWord[];
}

const snapshotsByTable = new WeakMap<ReadonlyMap<string, SavedWord>, Snapshot>();

function compareByRecency(left: SavedWord, right: SavedWord): number {
  return right.createdAt - left.createdAt || (left.id < right.id ? -1 : 1);
}

function sortWords(records: SavedWord[]): SavedWord[] {
  return records.filter((word) => word.deletedAt === null).sort(compareByRecency);
}

function findInsertionIndex(sortedWords: SavedWord[], word: SavedWord): number {
  return findPartitionIndex(sortedWords.length, (index) => {
    const listedWord = sortedWords[index];
    return listedWord !== undefined && compareByRecency(listedWord, word) < 0;
  });
}

/** A write replaces a record at its index or appends one, so comparing references finds the changes. */
function updateSortedWords(snapshot: Snapshot, records: SavedWord[]): SavedWord[] {
  const removedRecords = snapshot.records.filter((record, index) => record !== records[index]);
  const addedRecords = records.filter((record, index) => record !== snapshot.records[index]);
  if (Math.max(removedRecords.length, addedRecords.length) > MAX_INCREMENTAL_CHANGE_COUNT)
    return sortWords(records);

  const words = snapshot.sortedWords.slice();
  for (const record of removedRecords) {
    if (record.deletedAt === null) words.splice(words.indexOf(record), 1);
  }
  for (const record of addedRecords) {
    if (record.deletedAt === null) words.splice(findInsertionIndex(words, record), 0, record);
  }
  return words;
}

/** Returns the words without tombstones, newest first. It updates the table's previous result instead of sorting. */
export function listSavedWords({ recordsById }: RecordTableState<SavedWord>): SavedWord[] {
  const records = [...recordsById.values()];
  const snapshot = snapshotsByTable.get(recordsById);
  const sortedWords = snapshot ? updateSortedWords(snapshot, records) : sortWords(records);
  snapshotsByTable.set(recordsById, { records, sortedWords });
  return sortedWords;
}
