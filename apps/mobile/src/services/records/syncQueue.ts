import type { RecordType } from '@glosa/domain';
import type { KeyValueStorage, Unsubscribe } from '../dependencies';
import { getUserKeyPrefix } from '../storageKeys';

/** The records with changes that the server has not confirmed. */
export interface SyncQueue {
  addEntry: (type: RecordType, id: string) => Promise<void>;
  hasEntry: (type: RecordType, id: string) => boolean;
  listIds: (type: RecordType) => string[];
  countEntries: () => number;
  removeEntries: (type: RecordType, ids: string[]) => Promise<void>;
  /** Calls `listener` on every `addEntry`, also when the entry exists. */
  subscribeToAdditions: (listener: () => void) => Unsubscribe;
}

/** Each entry is a storage key of its own, so that adding one costs the same at any queue length. */
export async function loadSyncQueue(storage: KeyValueStorage, userId: string): Promise<SyncQueue> {
  const keyPrefix = `${getUserKeyPrefix(userId)}queue.`;
  const storedKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const writesByKey = new Map(storedKeys.map((key) => [key, Promise.resolve()]));
  const listeners = new Set<() => void>();

  function getKey(type: RecordType, id: string): string {
    return `${keyPrefix}${type}:${id}`;
  }

  async function writeKey(key: string): Promise<void> {
    try {
      await storage.setItem(key, '1');
    } catch (error) {
      writesByKey.delete(key);
      throw error;
    }
  }

  return {
    addEntry(type, id) {
      const key = getKey(type, id);
      const write = writesByKey.get(key) ?? writeKey(key);
      writesByKey.set(key, write);
      for (const listener of listeners) listener();
      return write;
    },

    hasEntry: (type, id) => writesByKey.has(getKey(type, id)),

    listIds(type) {
      const typePrefix = getKey(type, '');
      return [...writesByKey.keys()]
        .filter((key) => key.startsWith(typePrefix))
        .map((key) => key.slice(typePrefix.length));
    },

    countEntries: () => writesByKey.size,

    async removeEntries(type, ids) {
      const keys = ids.map((id) => getKey(type, id));
      for (const key of keys) writesByKey.delete(key);
      if (keys.length > 0) await storage.multiRemove(keys);
    },

    subscribeToAdditions(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
