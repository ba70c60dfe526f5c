import type { RecordStorage } from '@glosa/mobile/src/services/dependencies';
import { openDB, type DBSchema } from 'idb';

const MAX_KEY_PART = '\uFFFF';

interface RecordDatabase extends DBSchema {
  records: { key: [userId: string, type: string, id: string]; value: string };
}

export async function createRecordStorage(): Promise<RecordStorage> {
  const database = await openDB<RecordDatabase>('glosa-records', 1, {
    upgrade: (newDatabase) => void newDatabase.createObjectStore('records'),
  });
  return {
    readRecords: ({ userId, type }, afterId, limit) =>
      database.getAll(
        'records',
        IDBKeyRange.bound([userId, type, afterId], [userId, type, MAX_KEY_PART], true),
        limit,
      ),

    async writeRecords({ userId, type }, records) {
      const { store, done } = database.transaction('records', 'readwrite');
      await Promise.all([
        ...records.map((record) => store.put(JSON.stringify(record), [userId, type, record.id])),
        done,
      ]);
    },

    deleteRecord: ({ userId, type }, id) => database.delete('records', [userId, type, id]),
    deleteUserRecords: (userId) =>
      database.delete('records', IDBKeyRange.bound([userId], [userId, MAX_KEY_PART])),
  };
}
