import { expect, it, vi } from 'vitest';
import { createMemoryRecordStorage } from '../../../test/memoryStorage';
import { createRecordTable } from './recordTable';

const SCOPE = { userId: 'user', type: 'note' };

async function createUnloadedTable(recordCount: number) {
  const storage = createMemoryRecordStorage();
  const records = Array.from({ length: recordCount }, (_, index) => ({ id: String(index), text: 'stored' }));
  await storage.writeRecords(SCOPE, records);
  return { storage, table: createRecordTable<{ id: string; text: string }>(storage, SCOPE) };
}

it.each([0, 1000, 2001])('loads %d stored records', async (recordCount) => {
  const { table } = await createUnloadedTable(recordCount);
  await table.loadRecords();
  expect(table.listRecords()).toHaveLength(recordCount);
});

it('keeps a record that is written while the table loads', async () => {
  const { table } = await createUnloadedTable(1);
  await Promise.all([table.loadRecords(), table.putRecords([{ id: '0', text: 'edited' }])]);
  expect(table.getRecord('0')?.text).toBe('edited');
});

it('loads again after a failed read', async () => {
  const { storage, table } = await createUnloadedTable(1);
  vi.spyOn(storage, 'readRecords').mockRejectedValueOnce(new Error('database is locked'));
  await expect(table.loadRecords()).rejects.toThrow('database is locked');

  await table.loadRecords();

  expect(table.listRecords()).toHaveLength(1);
});
