import {
  checkBookFile,
  isArchiveFileName,
  listArchiveBooks,
  yieldThread,
  type ArchiveBook,
} from '@glosa/book-parser';
import type { Book } from '@glosa/domain';
import type { PickedFile } from '../dependencies';
import { logError } from '../logError';
import type { UserSession } from '../session/userSession';
import { getBookErrorCode, isBookError, type BookErrorCode } from './BookFileError';
import { importBook, type ImportOptions } from './importBook';

export type ImportOutcome =
  | { status: 'added' | 'duplicate'; fileName: string; book: Book }
  /** The book was added, but its file lacks some of its parts. */
  | { status: 'incomplete'; fileName: string; book: Book; missingPartCount: number }
  | { status: 'failed'; fileName: string; errorCode: BookErrorCode };

export interface FileProgress {
  /** The name of the current book, which in an archive is an entry's. */
  fileName: string;
  bookIndex: number;
  bookCount: number;
  /** The progress of the current book, from 0 to 1. */
  bookFraction: number;
}

interface PickedFileOptions {
  signal: AbortSignal;
  onProgress: (progress: FileProgress) => void;
}

function createFailure(fileName: string, error: unknown): ImportOutcome {
  if (!isBookError(error)) logError(error);
  return { status: 'failed', fileName, errorCode: getBookErrorCode(error) };
}

async function listBooks(file: PickedFile, signal: AbortSignal): Promise<ArchiveBook[]> {
  checkBookFile(file.fileName, file.byteCount);
  if (!isArchiveFileName(file.fileName)) return [file];
  const bytes = await file.readBytes();
  // Opening an archive blocks the thread, so the progress renders first.
  await yieldThread();
  return listArchiveBooks({ fileName: file.fileName, bytes }, { signal });
}

async function importListedBook(
  session: UserSession,
  { fileName, readBytes }: ArchiveBook,
  options: ImportOptions,
): Promise<ImportOutcome> {
  try {
    // A small book ends within one time slice, so a series of them would never yield.
    await yieldThread();
    const file = { fileName, bytes: await readBytes() };
    const { book, isDuplicate, missingPartCount } = await importBook(session, file, options);
    if (missingPartCount > 0) return { status: 'incomplete', fileName, book, missingPartCount };
    return { status: isDuplicate ? 'duplicate' : 'added', fileName, book };
  } catch (error) {
    return createFailure(fileName, error);
  }
}

/** Imports a book, or every book in an archive. It never rejects, and a canceled book has no outcome. */
export async function importPickedFile(
  session: UserSession,
  file: PickedFile,
  { signal, onProgress }: PickedFileOptions,
): Promise<ImportOutcome[]> {
  const outcomes: ImportOutcome[] = [];
  try {
    onProgress({ fileName: file.fileName, bookIndex: 0, bookCount: 1, bookFraction: 0 });
    const books = await listBooks(file, signal);
    for (const [bookIndex, book] of books.entries()) {
      if (signal.aborted) break;
      const reportProgress = (bookFraction: number): void =>
        onProgress({ fileName: book.fileName, bookIndex, bookCount: books.length, bookFraction });
      reportProgress(0);
      outcomes.push(await importListedBook(session, book, { signal, onProgress: reportProgress }));
    }
  } catch (error) {
    outcomes.push(createFailure(file.fileName, error));
  }
  return outcomes.filter((outcome) => outcome.status !== 'failed' || outcome.errorCode !== 'canceled');
}
