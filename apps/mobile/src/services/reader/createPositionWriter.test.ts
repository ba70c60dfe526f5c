import { expect, it } from 'vitest';
import { createBookRecord } from '../../../test/bookImport';
import { createTestSession } from '../../../test/testDependencies';
import { createPositionWriter } from './createPositionWriter';

const MIDDLE_PAGE = { offset: 50, charCount: 100, isLastPage: false };
const LAST_PAGE = { offset: 90, charCount: 100, isLastPage: true };

async function openTestBook(finishedAt: number | null = null) {
  const session = await createTestSession();
  const book = { ...createBookRecord('Emma'), finishedAt };
  await session.tables.book.putRecords([book]);
  return {
    writePosition: createPositionWriter(session, book.id),
    getFinishedAt: () => session.tables.book.getRecord(book.id)?.finishedAt,
  };
}

it('finishes the book on a jump to the last page', async () => {
  const { writePosition, getFinishedAt } = await openTestBook();

  await writePosition(LAST_PAGE, 'jump');

  expect(getFinishedAt()).toEqual(expect.any(Number));
});

it('reverts that finish when the user goes back', async () => {
  const { writePosition, getFinishedAt } = await openTestBook();
  await writePosition(LAST_PAGE, 'jump');

  await writePosition(MIDDLE_PAGE, 'jump');

  expect(getFinishedAt()).toBeNull();
});

it('keeps a finish that a page turn confirmed', async () => {
  const { writePosition, getFinishedAt } = await openTestBook();
  await writePosition(LAST_PAGE, 'jump');
  await writePosition(LAST_PAGE, 'turn');

  await writePosition(MIDDLE_PAGE, 'jump');

  expect(getFinishedAt()).toEqual(expect.any(Number));
});

it('keeps a finish that preceded the jump', async () => {
  const { writePosition, getFinishedAt } = await openTestBook(5);
  await writePosition(LAST_PAGE, 'jump');

  await writePosition(MIDDLE_PAGE, 'jump');

  expect(getFinishedAt()).toBe(5);
});
