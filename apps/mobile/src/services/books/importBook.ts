import { parseBook, type BookContent, type BookFile, type ParseOptions } from '@glosa/book-parser';
import { createBook, updateBook, type Book, type BookDetails } from '@glosa/domain';
import { logError } from '../logError';
import { updateRecord } from '../records/updateRecord';
import type { UserSession } from '../session/userSession';
import { userDirectoryMutex } from '../userDirectoryMutex';
import { deleteBookDirectory, writeBookDirectory } from './bookDirectory';
import { BookFileError, isBookError } from './BookFileError';
import { scaleProgress } from './scaleProgress';

/** The progress at which parsing ends and writing starts. */
const PARSE_END_FRACTION = 0.8;

export interface ImportOptions extends ParseOptions {
  catalogId?: string;
}

export interface ImportResult {
  book: Book;
  /** True when the book and its file were on this device already. */
  isDuplicate: boolean;
  /** See `BookContent`. It is 0 for a duplicate, which is not parsed. */
  missingPartCount: number;
}

type BookIdentity = Pick<BookDetails, 'catalogId' | 'fileHash'>;

function findShelvedBook(session: UserSession, { catalogId, fileHash }: BookIdentity): Book | undefined {
  const books = session.tables.book.listRecords().filter((book) => book.deletedAt === null);
  const catalogBook = catalogId === null ? undefined : books.find((book) => book.catalogId === catalogId);
  return catalogBook ?? books.find((book) => book.fileHash === fileHash);
}

function findDuplicate(session: UserSession, identity: BookIdentity): ImportResult | null {
  const book = findShelvedBook(session, identity);
  return book && session.localBooks.getRecord(book.id)
    ? { book, isDuplicate: true, missingPartCount: 0 }
    : null;
}

/** A book that was deleted, or added on another device, keeps its position, shelf and `finishedAt`. */
function restoreBook(knownBook: Book, newBook: Book): Book {
  const { title, author, language, fileHash, addedAt } = newBook;
  const metadata = knownBook.deletedAt === null ? {} : { title, author, language, addedAt };
  return updateBook(knownBook, { ...metadata, fileHash, deletedAt: null }, addedAt);
}

async function storeBook(
  session: UserSession,
  identity: BookIdentity,
  files: { originalBytes: Uint8Array; content: BookContent },
  options: ParseOptions,
): Promise<ImportResult> {
  const details = { ...files.content.metadata, format: files.content.format, ...identity };
  const newBook = createBook(session.user.id, details, session.dependencies.getCurrentTime());
  const bookId = findShelvedBook(session, identity)?.id ?? newBook.id;
  try {
    await writeBookDirectory(session, bookId, files, options);
    const knownBook = session.tables.book.getRecord(bookId);
    const book = knownBook ? restoreBook(knownBook, newBook) : newBook;
    await updateRecord(session, 'book', book);
    return { book, isDuplicate: false, missingPartCount: files.content.missingPartCount };
  } catch (error) {
    // If the rollback fails too, `deleteOrphanedBookFiles` completes it at the next start.
    await deleteBookDirectory(session, bookId).catch(logError);
    if (isBookError(error)) throw error;
    throw new BookFileError('write_failed', `storing book ${bookId} failed`, { cause: error });
  }
}

/** Adds one book file to the shelf. A sign-out cancels it. When it rejects, it leaves no record and no files. */
export async function importBook(
  session: UserSession,
  file: BookFile,
  options: ImportOptions = {},
): Promise<ImportResult> {
  const fileHash = await session.dependencies.hashBytes(file.bytes);
  const identity = { catalogId: options.catalogId ?? null, fileHash };
  const duplicate = findDuplicate(session, identity);
  if (duplicate) return duplicate;

  const signal = options.signal ? AbortSignal.any([options.signal, session.signal]) : session.signal;
  const parseOptions = { signal, onProgress: scaleProgress(options.onProgress, 0, PARSE_END_FRACTION) };
  const writeOptions = { signal, onProgress: scaleProgress(options.onProgress, PARSE_END_FRACTION, 1) };
  const files = { originalBytes: file.bytes, content: await parseBook(file, parseOptions) };
  // A concurrent import of the same file can have finished during the parse.
  return userDirectoryMutex.runExclusive(
    () => findDuplicate(session, identity) ?? storeBook(session, identity, files, writeOptions),
  );
}
