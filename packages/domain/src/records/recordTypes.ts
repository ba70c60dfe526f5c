import type { z } from 'zod';
import { bookSchema, clampBook, mergeBook, type Book } from './book';
import { bookmarkSchema, clampBookmark, mergeBookmark, type Bookmark } from './bookmark';
import { mergeReadingDay, readingDaySchema, type ReadingDay } from './readingDay';
import { clampSavedWord, mergeSavedWord, savedWordSchema, type SavedWord } from './savedWord';
import { clampSettings, mergeSettings, settingsSchema, type Settings } from './settings';
import { clampShelf, mergeShelf, shelfSchema, type Shelf } from './shelf';

export interface RecordsByType {
  settings: Settings;
  shelf: Shelf;
  book: Book;
  bookmark: Bookmark;
  readingDay: ReadingDay;
  word: SavedWord;
}
export type RecordType = keyof RecordsByType;

/** In sync order: the Bookshelf's records precede the far more numerous words. */
export const RECORD_TYPES: readonly RecordType[] = [
  'settings',
  'shelf',
  'book',
  'bookmark',
  'readingDay',
  'word',
];

interface RecordDefinition<SyncedRecord> {
  schema: z.ZodType<SyncedRecord>;
  merge: (first: SyncedRecord, second: SyncedRecord) => SyncedRecord;
  clamp: (record: SyncedRecord, now: number) => SyncedRecord;
}

export const RECORD_DEFINITIONS: { [Type in RecordType]: RecordDefinition<RecordsByType[Type]> } = {
  settings: { schema: settingsSchema, merge: mergeSettings, clamp: clampSettings },
  shelf: { schema: shelfSchema, merge: mergeShelf, clamp: clampShelf },
  book: { schema: bookSchema, merge: mergeBook, clamp: clampBook },
  bookmark: { schema: bookmarkSchema, merge: mergeBookmark, clamp: clampBookmark },
  readingDay: { schema: readingDaySchema, merge: mergeReadingDay, clamp: (day) => day },
  word: { schema: savedWordSchema, merge: mergeSavedWord, clamp: clampSavedWord },
};

/** The server's rule for a pushed record: clamp its timestamps to `now`, then merge it with the stored one. */
export function mergePushedRecord<Type extends RecordType>(
  type: Type,
  storedRecord: RecordsByType[Type] | undefined,
  pushedRecord: RecordsByType[Type],
  now: number,
): RecordsByType[Type] {
  const { merge, clamp } = RECORD_DEFINITIONS[type];
  const clampedRecord = clamp(pushedRecord, now);
  return storedRecord ? merge(storedRecord, clampedRecord) : clampedRecord;
}
