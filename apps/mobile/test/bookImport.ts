import type { BookFile } from '@glosa/book-parser';
import { createBook, type Book } from '@glosa/domain';
import { getBooksDirectory } from '../src/services/books/bookDirectory';
import type { PickedFile } from '../src/services/dependencies';
import type { UserSession } from '../src/services/session/userSession';
import { TEST_USER_ID } from './testDependencies';

export function createTextFile(fileName = 'Emma.txt', text = `The text of ${fileName}.`): BookFile {
  return { fileName, bytes: Uint8Array.from(Buffer.from(text)) };
}

export function createPickedFile(
  { fileName, bytes }: BookFile,
  overrides: Partial<PickedFile> = {},
): PickedFile {
  return {
    fileName,
    byteCount: bytes.length,
    readBytes: async () => bytes,
    deleteCopy: () => undefined,
    ...overrides,
  };
}

/** A book record without a file on the device. */
export function createBookRecord(title: string, fields: Partial<Book> = {}): Book {
  const details = {
    title,
    author: '',
    language: 'en',
    format: 'epub',
    catalogId: null,
    fileHash: title,
  } as const;
  return { ...createBook(TEST_USER_ID, { ...details, ...fields }, 1), ...fields };
}

export function listShelvedTitles({ tables }: UserSession): string[] {
  return tables.book
    .listRecords()
    .filter((book) => book.deletedAt === null)
    .map((book) => book.title);
}

/** Counts everything that an import stores. */
export async function countStoredBooks(session: UserSession): Promise<Record<string, number>> {
  const directoryNames = await session.dependencies.fileStorage.listDirectory(getBooksDirectory(session));
  return {
    recordCount: listShelvedTitles(session).length,
    localBookCount: session.localBooks.listRecords().length,
    directoryCount: directoryNames.length,
  };
}

export const NO_STORED_BOOKS = { recordCount: 0, localBookCount: 0, directoryCount: 0 };
export const ONE_STORED_BOOK = { recordCount: 1, localBookCount: 1, directoryCount: 1 };
