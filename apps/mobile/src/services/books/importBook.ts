import { parseBook, type BookFile, type ParseOptions } from '@glosa/book-parser';
import { createBook, updateBook, type Book } from '@glosa/domain';
import { updateRecord } from '../records/updateRecord';
import type { UserSession } from '../session/userSession';
import { deleteBookFiles, writeBookFiles } from './bookFiles';

export interface ImportOptions extends ParseOptions {
  catalogId?: string;
}

export interface ImportResult {
  book: Book;
  /** True when the book and its file were on this device already. */
  isDuplicate: boolean;
}

function findBookByHash(session: UserSession, fileHash: string): Book | undefined {
  return session.tables.book
    .listRecords()
    .find((book) => book.fileHash === fileHash && book.deletedAt === null);
}

/** A book that was deleted, or added on another device, keeps its position, shelf and `finishedAt`. */
function restoreKnownBook(session: UserSession, newBook: Book): Book {
  const knownBook = session.tables.book.getRecord(newBook.id);
  return knownBook ? updateBook(knownBook, { deletedAt: null }, newBook.addedAt) : newBook;
}

/** Adds one book file to the shelf. When it rejects, it leaves no record and no files. */
export async function importBook(
  session: UserSession,
  file: BookFile,
  options: ImportOptions = {},
): Promise<ImportResult> {
  const { hashBytes, getCurrentTime } = session.dependencies;
  const fileHash = await hashBytes(file.bytes);
  const shelvedBook = findBookByHash(session, fileHash);
  if (shelvedBook && session.localBooks.getRecord(shelvedBook.id))
    return { book: shelvedBook, isDuplicate: true };

  const content = await parseBook(file, options);
  const details = {
    ...content.metadata,
    format: content.format,
    catalogId: options.catalogId ?? null,
    fileHash,
  };
  const newBook = shelvedBook ?? createBook(session.user.id, details, getCurrentTime());
  try {
    await writeBookFiles(session, newBook.id, file.bytes, content);
    const book = restoreKnownBook(session, newBook);
    await updateRecord(session, 'book', book);
    return { book, isDuplicate: false };
  } catch (error) {
    await deleteBookFiles(session, newBook.id);
    throw error;
  }
}
