import { parseBook, type BookFile } from '@glosa/book-parser';
import type { UserSession } from '../session/userSession';
import { deleteBookDirectory, listContentFiles, writePendingFiles } from './bookDirectory';
import { BookFileError } from './BookFileError';

async function readIntactOriginal(session: UserSession, bookId: string): Promise<BookFile | null> {
  const { fileStorage, hashBytes } = session.dependencies;
  const path = session.localBooks.getRecord(bookId)?.localFilePath;
  if (path === undefined || !(await fileStorage.hasFile(path))) return null;
  const bytes = await fileStorage.readBytes(path);
  const isIntact = (await hashBytes(bytes)) === session.tables.book.getRecord(bookId)?.fileHash;
  return isIntact ? { fileName: path, bytes } : null;
}

/**
 * Parses a book's original again. Without an intact original it deletes the book's directory, so that the
 * Bookshelf asks for the file. The caller must hold `userDirectoryMutex`.
 */
export async function rebuildBookContent(session: UserSession, bookId: string): Promise<void> {
  const original = await readIntactOriginal(session, bookId);
  if (!original) {
    await deleteBookDirectory(session, bookId);
    throw new BookFileError('file_missing', `the original of book ${bookId} is missing or corrupt`);
  }
  const options = { signal: session.signal };
  await writePendingFiles(session, bookId, listContentFiles(await parseBook(original, options)), options);
}
