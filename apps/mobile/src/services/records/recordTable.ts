import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordScope, RecordStorage } from '../dependencies';

/** Small enough that parsing one page does not delay a frame for long. */
const LOAD_PAGE_SIZE = 1000;

export interface RecordTableState<StoredRecord> {
  /** Mutated in place, so that a write costs the same at any size. The state object changes on every write. */
  recordsById: ReadonlyMap<string, StoredRecord>;
  isLoaded: boolean;
}

/** The records of one type: in memory for the screens, and written through to `RecordStorage`. */
export interface RecordTable<StoredRecord> {
  store: StoreApi<RecordTableState<StoredRecord>>;
  /** Reads the stored records on the first call. Await it before a read that a write depends on. */
  loadRecords: () => Promise<void>;
  getRecord: (id: string) => StoredRecord | undefined;
  listRecords: () => StoredRecord[];
  /**
   * Updates memory at once, and storage after `precondition` resolves. If either fails, memory is rolled back and
   * the promise rejects.
   */
  putRecords: (records: StoredRecord[], precondition?: Promise<void>) => Promise<void>;
  removeRecord: (id: string) => Promise<void>;
}

export function createRecordTable<StoredRecord extends { id: string }>(
  storage: RecordStorage,
  scope: RecordScope,
): RecordTable<StoredRecord> {
  const recordsById = new Map<string, StoredRecord>();
  const store = createStore<RecordTableState<StoredRecord>>(() => ({ recordsById, isLoaded: false }));
  let loading: Promise<void> | undefined;

  function notifySubscribers(): void {
    store.setState({ recordsById });
  }

  async function readAllPages(): Promise<void> {
    let page: StoredRecord[] = [];
    do {
      const documents = await storage.readRecords(scope, page.at(-1)?.id ?? '', LOAD_PAGE_SIZE);
      page = documents.map((json) => JSON.parse(json) as StoredRecord);
      for (const record of page) if (!recordsById.has(record.id)) recordsById.set(record.id, record);
    } while (page.length === LOAD_PAGE_SIZE);
    store.setState({ isLoaded: true });
  }

  function rollBackRecord(record: StoredRecord, previousRecord: StoredRecord | undefined): void {
    if (recordsById.get(record.id) !== record) return;
    if (previousRecord) recordsById.set(record.id, previousRecord);
    else recordsById.delete(record.id);
  }

  return {
    store,
    loadRecords: () =>
      (loading ??= readAllPages().catch((error: unknown) => {
        // The next call reads again.
        loading = undefined;
        throw error;
      })),
    getRecord: (id) => recordsById.get(id),
    listRecords: () => [...recordsById.values()],

    async putRecords(records, precondition) {
      const previousRecords = records.map((record) => recordsById.get(record.id));
      for (const record of records) recordsById.set(record.id, record);
      notifySubscribers();
      try {
        await precondition;
        // A later call can overtake this one while it waits, so the current values are written.
        await storage.writeRecords(
          scope,
          records.flatMap((record) => recordsById.get(record.id) ?? []),
        );
      } catch (error) {
        records.forEach((record, index) => rollBackRecord(record, previousRecords[index]));
        notifySubscribers();
        throw error;
      }
    },

    async removeRecord(id) {
      await storage.deleteRecord(scope, id);
      recordsById.delete(id);
      notifySubscribers();
    },
  };
}
