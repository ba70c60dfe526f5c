import type { RecordsByType, RecordType } from '@glosa/domain';
import { deleteBookDirectory } from '../books/bookDirectory';
import type { UserSession } from '../session/userSession';
import { userDirectoryMutex } from '../userDirectoryMutex';

async function deleteTombstonedBookFiles(session: UserSession, books: { id: string }[]): Promise<void> {
  function isTombstone(bookId: string): boolean {
    return session.tables.book.getRecord(bookId)?.deletedAt !== null;
  }

  for (const { id } of books) {
    if (!isTombstone(id) || !session.localBooks.getRecord(id)) continue;
    await userDirectoryMutex.runExclusive(async () => {
      // An import that held the mutex can have restored the book.
      if (isTombstone(id)) await deleteBookDirectory(session, id);
    });
  }
}

/** Stores the server's version of `records`, without adding them to the sync queue. */
export async function adoptRecords<Type extends RecordType>(
  session: UserSession,
  type: Type,
  records: RecordsByType[Type][],
): Promise<void> {
  if (records.length === 0 || session.signal.aborted) return;
  await session.tables[type].putRecords(records);
  if (type === 'book') await deleteTombstonedBookFiles(session, records);
}
