import { COLLECTION_TYPES, RECORD_DEFINITIONS, type CollectionType, type RecordType } from '@glosa/domain';
import { logError } from '../logError';
import type { UserSession } from '../session/userSession';
import { getUserKeyPrefix } from '../storageKeys';
import { adoptRecords } from './adoptRecords';
import { fetchChangePage } from './syncRequests';

/** Skips a record that has a pending change: the response to its push includes the server's changes. */
export function adoptPulledItems<Type extends RecordType>(
  session: UserSession,
  type: Type,
  items: unknown[],
): Promise<void> {
  const records = items.flatMap((item) => {
    const result = RECORD_DEFINITIONS[type].schema.safeParse(item);
    if (!result.success) logError(result.error);
    return result.success && !session.syncQueue.hasEntry(type, result.data.id) ? [result.data] : [];
  });
  return adoptRecords(session, type, records);
}

async function pullCollection(session: UserSession, type: CollectionType): Promise<void> {
  const { keyValueStorage } = session.dependencies;
  const cursorKey = `${getUserKeyPrefix(session.user.id)}cursor.${type}`;
  let cursor = Number((await keyValueStorage.getItem(cursorKey)) ?? 0);
  let hasMore = true;
  while (hasMore) {
    const page = await fetchChangePage(session.api, type, cursor);
    await adoptPulledItems(session, type, page.items);
    if (session.signal.aborted) return;
    // The cursor is stored after the records, so that a process killed in between pulls the page again.
    if (page.cursor !== cursor) await keyValueStorage.setItem(cursorKey, String(page.cursor));
    ({ cursor, hasMore } = page);
  }
}

/** Downloads the collections' records that have changed on the server since the last pull. */
export async function pullChanges(session: UserSession): Promise<void> {
  for (const type of COLLECTION_TYPES) await pullCollection(session, type);
}
