import { createTestShelf } from '@glosa/dev/test/recordFactories';
import { expect, it, vi } from 'vitest';
import { createTestSession } from '../../../test/testDependencies';
import { updateRecord } from './updateRecord';

const shelf = createTestShelf('Classics');

it('shows a change before it is stored', async () => {
  const session = await createTestSession();
  void updateRecord(session, 'shelf', shelf);
  expect(session.tables.shelf.listRecords()).toEqual([shelf]);
});

it('keeps the last of two quick changes and one queue entry across a restart', async () => {
  const session = await createTestSession();
  await Promise.all([
    updateRecord(session, 'shelf', shelf),
    updateRecord(session, 'shelf', { ...shelf, name: 'Gothic' }),
  ]);

  const { tables, syncQueue } = await createTestSession(session.dependencies);

  expect(tables.shelf.getRecord(shelf.id)?.name).toBe('Gothic');
  expect(syncQueue.listIds('shelf')).toEqual([shelf.id]);
});

it('rolls back and rejects when the record cannot be stored', async () => {
  const session = await createTestSession();
  await updateRecord(session, 'shelf', shelf);
  vi.spyOn(session.dependencies.recordStorage, 'writeRecords').mockRejectedValueOnce(new Error('disk full'));

  await expect(updateRecord(session, 'shelf', { ...shelf, name: 'Gothic' })).rejects.toThrow('disk full');

  expect(session.tables.shelf.getRecord(shelf.id)?.name).toBe('Classics');
});

it('stores no record whose queue entry cannot be stored', async () => {
  const session = await createTestSession();
  vi.spyOn(session.dependencies.keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

  await expect(updateRecord(session, 'shelf', shelf)).rejects.toThrow('disk full');

  expect((await createTestSession(session.dependencies)).tables.shelf.listRecords()).toEqual([]);
});
