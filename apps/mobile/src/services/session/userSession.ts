import type { AuthResponse, RecordsByType, RecordType, User } from '@glosa/domain';
import { settingsSchema } from '@glosa/domain';
import { createApiClient, type ApiClient } from '../api/apiClient';
import type { LocalBook } from '../books/bookFiles';
import type { AppDependencies } from '../dependencies';
import type { InstalledDictionary } from '../offlineDictionaries/installedDictionaries';
import { createRecordTable, type RecordTable } from '../records/recordTable';
import { loadSyncQueue, type SyncQueue } from '../records/syncQueue';
import { getUserKeyPrefix } from '../storageKeys';

export type RecordTables = { [Type in RecordType]: RecordTable<RecordsByType[Type]> };

/** Everything that belongs to the signed-in user. Nothing in it is shared with the next user. */
export interface UserSession {
  user: Pick<User, 'id' | 'email'>;
  token: string;
  deviceId: string;
  dependencies: AppDependencies;
  api: ApiClient;
  /** The synced records. Write to them with `updateRecord`. Only `word` can still be loading. */
  tables: RecordTables;
  /** The books whose files are on this device. */
  localBooks: RecordTable<LocalBook>;
  offlineDictionaries: RecordTable<InstalledDictionary>;
  syncQueue: SyncQueue;
  /** Aborted by `dispose`. */
  signal: AbortSignal;
  dispose: () => void;
}

async function loadDeviceId({ keyValueStorage, createId }: AppDependencies, userId: string): Promise<string> {
  const key = `${getUserKeyPrefix(userId)}deviceId`;
  const storedId = await keyValueStorage.getItem(key);
  if (storedId !== null) return storedId;
  const deviceId = createId();
  await keyValueStorage.setItem(key, deviceId);
  return deviceId;
}

export async function createUserSession(
  dependencies: AppDependencies,
  { token, user }: AuthResponse,
  onUnauthorized: () => void,
): Promise<UserSession> {
  function createTable<StoredRecord extends { id: string }>(type: string): RecordTable<StoredRecord> {
    return createRecordTable(dependencies.recordStorage, { userId: user.id, type });
  }

  const tables: RecordTables = {
    settings: createTable('settings'),
    shelf: createTable('shelf'),
    book: createTable('book'),
    bookmark: createTable('bookmark'),
    readingDay: createTable('readingDay'),
    word: createTable('word'),
  };
  const localBooks = createTable<LocalBook>('localBook');
  const offlineDictionaries = createTable<InstalledDictionary>('offlineDictionary');

  // Words load when something first needs them, so that the Bookshelf does not wait for them.
  const startupTables = [
    tables.settings,
    tables.shelf,
    tables.book,
    tables.bookmark,
    tables.readingDay,
    localBooks,
    offlineDictionaries,
  ];
  const [syncQueue, deviceId] = await Promise.all([
    loadSyncQueue(dependencies.keyValueStorage, user.id),
    loadDeviceId(dependencies, user.id),
    ...startupTables.map((table) => table.loadRecords()),
  ]);
  if (!tables.settings.getRecord(user.id)) await tables.settings.putRecords([settingsSchema.parse(user)]);

  const abortController = new AbortController();
  const { signal } = abortController;
  return {
    user,
    token,
    deviceId,
    dependencies,
    api: createApiClient(dependencies, { token, signal, onUnauthorized }),
    tables,
    localBooks,
    offlineDictionaries,
    syncQueue,
    signal,
    dispose: () => abortController.abort(),
  };
}
