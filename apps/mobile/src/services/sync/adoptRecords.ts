import type { RecordsByType, RecordType } from '@glosa/domain';
import { deleteBookFiles } from '../books/bookFiles';
import type { UserSession } from '../session/userSession';

async function deleteTombstonedBookFiles(session: UserSession, books: { id: string }[]): Promise<void> {
  for (const { id } of books) {
    const isTombstone = session.tables.book.getRecord(id)?.deletedAt !== null;
    if (isTombstone && session.localBooks.getRecord(id)) await deleteBookFiles(session, id);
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
