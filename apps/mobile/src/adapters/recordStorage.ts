import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { RecordStorage } from '../services/dependencies';

const SCHEMA_SQL = `
  PRAGMA journal_mode = WAL;
  CREATE TABLE IF NOT EXISTS records_v1 (
    user_id TEXT NOT NULL,
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (user_id, type, id)
  )`;

async function openDatabase(): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync('glosa.db');
  await database.execAsync(SCHEMA_SQL);
  return database;
}

export function createRecordStorage(): RecordStorage {
  let opening: Promise<SQLiteDatabase> | undefined;
  let lastWrite: Promise<unknown> = Promise.resolve();

  function getDatabase(): Promise<SQLiteDatabase> {
    return (opening ??= openDatabase().catch((error: unknown) => {
      // The next call opens again, so that the recovery screen's restart can succeed.
      opening = undefined;
      throw error;
    }));
  }

  /** expo-sqlite runs asynchronous statements concurrently, so each write waits for the one before it. */
  function runWrite(sql: string, parameters: string[]): Promise<void> {
    const write = Promise.allSettled([lastWrite]).then(async () => {
      await (await getDatabase()).runAsync(sql, parameters);
    });
    lastWrite = write;
    return write;
  }

  return {
    async readRecords({ userId, type }, afterId, limit) {
      const database = await getDatabase();
      const rows = await database.getAllAsync<{ json: string }>(
        'SELECT json FROM records_v1 WHERE user_id = ? AND type = ? AND id > ? ORDER BY id LIMIT ?',
        [userId, type, afterId, limit],
      );
      return rows.map((row) => row.json);
    },

    writeRecords: ({ userId, type }, records) =>
      runWrite(`INSERT OR REPLACE INTO records_v1 SELECT ?, ?, value ->> 'id', value FROM json_each(?)`, [
        userId,
        type,
        JSON.stringify(records),
      ]),

    deleteRecord: ({ userId, type }, id) =>
      runWrite('DELETE FROM records_v1 WHERE user_id = ? AND type = ? AND id = ?', [userId, type, id]),

    deleteUserRecords: (userId) => runWrite('DELETE FROM records_v1 WHERE user_id = ?', [userId]),
  };
}
