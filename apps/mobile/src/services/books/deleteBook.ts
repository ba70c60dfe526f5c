import { updateBook } from '@glosa/domain';
import { updateRecord } from '../records/updateRecord';
import type { UserSession } from '../session/userSession';
import { userDirectoryMutex } from '../userDirectoryMutex';
import { deleteBookDirectory } from './bookDirectory';

/** Replaces a book with a tombstone, which syncs, and deletes its files. Its saved words stay. */
export function deleteBook(session: UserSession, bookId: string): Promise<void> {
  return userDirectoryMutex.runExclusive(async () => {
    const book = session.tables.book.getRecord(bookId);
    const now = session.dependencies.getCurrentTime();
    // The files do not wait for the tombstone: on a full disk, storing it needs the space that they free.
    await Promise.all([
      deleteBookDirectory(session, bookId),
      book && updateRecord(session, 'book', updateBook(book, { deletedAt: now }, now)),
    ]);
  });
}
