import { createTestShelf } from '@glosa/dev/test/recordFactories';
import { expect, it } from 'vitest';
import { createTestSession } from '../../../test/testDependencies';
import { changeRecord } from './changeRecord';

const SHELF = createTestShelf('Classics');

it('applies a change to the current version of the record', async () => {
  const session = await createTestSession();
  await session.tables.shelf.putRecords([{ ...SHELF, name: 'Gothic' }]);

  await changeRecord(session, 'shelf', SHELF.id, (shelf) => ({ ...shelf, deletedAt: 5 }));

  expect(session.tables.shelf.getRecord(SHELF.id)).toMatchObject({ name: 'Gothic', deletedAt: 5 });
});

it('rejects an unknown id', async () => {
  const session = await createTestSession();

  await expect(changeRecord(session, 'shelf', 'unknown', (shelf) => shelf)).rejects.toThrow(
    'id must identify a loaded shelf record, received unknown',
  );
});
