import { createEpub } from '@glosa/book-parser/test';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { countStoredBooks, createTextFile, NO_STORED_BOOKS, ONE_STORED_BOOK } from '../../../test/bookImport';
import { createTestSession } from '../../../test/testDependencies';
import type { UserSession } from '../session/userSession';
import { deleteBookDirectory } from './bookDirectory';
import { deleteBook } from './deleteBook';
import { importBook } from './importBook';

afterEach(() => vi.useRealTimers());

/** Calls `listener` after the original has been written and before each section is. */
function interceptSectionWrites({ dependencies: { fileStorage } }: UserSession, listener: () => void): void {
  const { writeFile } = fileStorage;
  fileStorage.writeFile = async (path, content) => {
    if (path.includes('/sections/')) listener();
    await writeFile(path, content);
  };
}

it('stores the record, the original and the cover of an EPUB', async () => {
  const session = await createTestSession();
  const bytes = await createEpub({ title: 'Emma', author: 'Jane Austen' });

  const { book } = await importBook(session, { fileName: 'download.EPUB', bytes });

  const { tables, localBooks } = await createTestSession(session.dependencies);
  expect(tables.book.listRecords()).toMatchObject([
    { title: 'Emma', author: 'Jane Austen', source: 'import' },
  ]);
  expect(localBooks.getRecord(book.id)).toMatchObject({
    localFilePath: expect.stringMatching(/original\.epub$/),
    coverPath: expect.stringMatching(/\.png$/),
  });
});

it('yields the thread between slow synchronous writes', async () => {
  const session = await createTestSession();
  let hasTimerRun = false;
  vi.useFakeTimers({ toFake: ['Date'] });
  interceptSectionWrites(session, () => {
    vi.advanceTimersByTime(100);
    setTimeout(() => (hasTimerRun = true), 0);
  });

  await importBook(session, createTextFile());

  expect(hasTimerRun).toBe(true);
});

describe('a known file', () => {
  it('is a duplicate under another name', async () => {
    const session = await createTestSession();
    await importBook(session, createTextFile('Emma.txt', 'Same text.'));

    const result = await importBook(session, createTextFile('Copy.txt', 'Same text.'));

    expect(result).toMatchObject({ isDuplicate: true, book: { title: 'Emma' } });
  });

  it('is added once by concurrent imports', async () => {
    const session = await createTestSession();

    const results = await Promise.all([
      importBook(session, createTextFile()),
      importBook(session, createTextFile()),
    ]);

    expect(results.map(({ isDuplicate }) => isDuplicate).sort()).toEqual([false, true]);
  });

  it('keeps its files when a concurrent import rolls back', async () => {
    const session = await createTestSession();
    vi.spyOn(session.dependencies.fileStorage, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));

    await Promise.allSettled([importBook(session, createTextFile()), importBook(session, createTextFile())]);

    expect(await countStoredBooks(session)).toEqual(ONE_STORED_BOOK);
  });

  it('attaches to the record from another device and keeps its position', async () => {
    const session = await createTestSession();
    const { book } = await importBook(session, createTextFile());
    await session.tables.book.putRecords([{ ...book, positionLocator: '5/20' }]);
    await deleteBookDirectory(session, book.id);

    const result = await importBook(session, createTextFile());

    expect(result).toMatchObject({ isDuplicate: false, book: { id: book.id, positionLocator: '5/20' } });
  });

  it('restores a deleted book with its finishedAt and the new file name', async () => {
    const session = await createTestSession();
    const { book } = await importBook(session, createTextFile('pg158.txt', 'Same text.'));
    await session.tables.book.putRecords([{ ...book, finishedAt: 7 }]);
    await deleteBook(session, book.id);

    const result = await importBook(session, createTextFile('Emma.txt', 'Same text.'));

    expect(result.book).toMatchObject({ id: book.id, title: 'Emma', finishedAt: 7, deletedAt: null });
  });
});

describe('leaves no record and no files', () => {
  it.each<[string, string, (session: UserSession, abortController: AbortController) => void]>([
    ['a cancellation', 'canceled', (_session, abortController) => abortController.abort()],
    ['a sign-out', 'canceled', (session) => session.dispose()],
    [
      'a full disk',
      'write_failed',
      ({ dependencies }) =>
        vi.spyOn(dependencies.fileStorage, 'writeFile').mockRejectedValue(new Error('ENOSPC')),
    ],
    [
      'a full database',
      'write_failed',
      ({ dependencies }) =>
        vi.spyOn(dependencies.recordStorage, 'writeRecords').mockRejectedValue(new Error('SQLITE_FULL')),
    ],
    [
      'a full sync queue',
      'write_failed',
      ({ dependencies }) =>
        vi.spyOn(dependencies.keyValueStorage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL')),
    ],
  ])('after %s during the writes', async (_description, expectedCode, injectFault) => {
    const session = await createTestSession();
    const abortController = new AbortController();
    interceptSectionWrites(session, () => injectFault(session, abortController));

    const importing = importBook(session, createTextFile(), { signal: abortController.signal });

    await expect(importing).rejects.toMatchObject({ code: expectedCode });
    expect(await countStoredBooks(session)).toEqual(NO_STORED_BOOKS);
  });

  it('for a corrupt file', async () => {
    const session = await createTestSession();

    await expect(importBook(session, createTextFile('Emma.epub'))).rejects.toMatchObject({
      code: 'corrupt_book',
    });

    expect(await countStoredBooks(session)).toEqual(NO_STORED_BOOKS);
  });
});
