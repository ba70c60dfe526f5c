import {
  createBook,
  createBookmark,
  createReadingDay,
  createSavedWord,
  createShelf,
  type Book,
  type CollectionType,
  type ReadingDay,
  type RecordsByType,
  type SavedWord,
  type Shelf,
} from '@glosa/domain';
import { randomUUID } from 'node:crypto';

const CREATED_AT = 1000;

export function createTestBook(userId: string, title = 'Emma'): Book {
  return createBook(
    userId,
    { title, author: 'Jane Austen', language: 'en', format: 'epub', catalogId: null, fileHash: randomUUID() },
    CREATED_AT,
  );
}

export function createTestWord(userId: string, text = 'house'): SavedWord {
  return createSavedWord(
    userId,
    {
      text,
      sourceLang: 'en',
      targetLang: 'pl',
      context: `The old ${text} stood by the river.`,
      contextRanges: [{ start: 8, end: 8 + text.length }],
      bookId: null,
      positionLocator: '',
    },
    CREATED_AT,
  );
}

export function createTestShelf(name = 'Classics'): Shelf {
  return createShelf(randomUUID(), name, CREATED_AT);
}

export function createTestReadingDay(userId: string, date = '2026-03-01'): ReadingDay {
  return { ...createReadingDay(userId, date), pagesTurnedByDevice: { [randomUUID()]: 3 } };
}

/** Each call returns a record with different content. */
export const RECORD_FACTORIES: { [Type in CollectionType]: (userId: string) => RecordsByType[Type] } = {
  book: createTestBook,
  word: (userId) => createTestWord(userId, randomUUID()),
  readingDay: createTestReadingDay,
  shelf: () => createTestShelf(randomUUID()),
  bookmark: () =>
    createBookmark(
      { id: randomUUID(), bookId: randomUUID(), positionLocator: '10/100', excerpt: 'It was' },
      CREATED_AT,
    ),
};
