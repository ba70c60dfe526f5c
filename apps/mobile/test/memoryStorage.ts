import type { FileStorage, KeyValueStorage, RecordScope, RecordStorage } from '../src/services/dependencies';

function deleteKeys(entries: Map<string, unknown>, keyPrefix: string): void {
  for (const key of entries.keys()) if (key.startsWith(keyPrefix)) entries.delete(key);
}

export function createMemoryKeyValueStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

export function createMemoryRecordStorage(): RecordStorage {
  const tables = new Map<string, Map<string, string>>();

  function getTable({ userId, type }: RecordScope): Map<string, string> {
    const table = tables.get(`${userId}/${type}`) ?? new Map<string, string>();
    tables.set(`${userId}/${type}`, table);
    return table;
  }

  return {
    async readRecords(scope, afterId, limit) {
      const table = getTable(scope);
      const ids = [...table.keys()].filter((id) => id > afterId).sort();
      return ids.slice(0, limit).flatMap((id) => table.get(id) ?? []);
    },
    writeRecords: async (scope, records) =>
      records.forEach((record) => getTable(scope).set(record.id, JSON.stringify(record))),
    deleteRecord: async (scope, id) => void getTable(scope).delete(id),
    deleteUserRecords: async (userId) => deleteKeys(tables, `${userId}/`),
  };
}

export function createMemoryFileStorage(): FileStorage {
  const files = new Map<string, Uint8Array>();

  async function readBytes(path: string): Promise<Uint8Array> {
    const bytes = files.get(path);
    if (!bytes) throw new Error(`file ${path} does not exist`);
    return bytes;
  }

  return {
    readBytes,
    async openFile(path) {
      const bytes = await readBytes(path);
      return {
        readRange: (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
        close: () => undefined,
      };
    },
    hasFile: async (path) => files.has(path),
    readText: async (path) => Buffer.from(await readBytes(path)).toString(),
    writeFile: async (path, content) =>
      void files.set(path, typeof content === 'string' ? Buffer.from(content) : content),
    async listDirectory(path) {
      const descendants = [...files.keys()].filter((filePath) => filePath.startsWith(`${path}/`));
      return [...new Set(descendants.map((filePath) => filePath.slice(path.length + 1).replace(/\/.*/, '')))];
    },
    deleteDirectory: async (path) => deleteKeys(files, `${path}/`),
    getUri: (path) => `file:///${path}`,
  };
}
