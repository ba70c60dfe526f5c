import { createShelf, updateShelf, type Shelf } from '@glosa/domain';
import { changeRecord } from '../records/changeRecord';
import { updateRecord } from '../records/updateRecord';
import type { UserSession } from '../session/userSession';

function normalizeShelfName(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

/** Ignores letter case, deleted shelves and the shelf that is being renamed. */
export function isShelfNameTaken(session: UserSession, name: string, renamedShelfId?: string): boolean {
  return session.tables.shelf
    .listRecords()
    .filter((shelf) => shelf.deletedAt === null && shelf.id !== renamedShelfId)
    .some((shelf) => normalizeShelfName(shelf.name) === normalizeShelfName(name));
}

export async function addShelf(session: UserSession, name: string): Promise<Shelf> {
  const { createId, getCurrentTime } = session.dependencies;
  const shelf = createShelf(createId(), name, getCurrentTime());
  await updateRecord(session, 'shelf', shelf);
  return shelf;
}

export function renameShelf(session: UserSession, shelfId: string, name: string): Promise<void> {
  return changeRecord(session, 'shelf', shelfId, (shelf, now) => updateShelf(shelf, { name }, now));
}

/** The shelf's books keep their `shelfId`, and a book whose shelf is a tombstone counts as unshelved. */
export function deleteShelf(session: UserSession, shelfId: string): Promise<void> {
  return changeRecord(session, 'shelf', shelfId, (shelf, now) => updateShelf(shelf, { deletedAt: now }, now));
}
