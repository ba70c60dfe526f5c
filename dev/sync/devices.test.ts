import { getBookStatus, markBookFinished, moveBookPosition, updateBook, type Book } from '@glosa/domain';
import { getBooksDirectory, resolveBookPath } from '@glosa/mobile/src/services/books/bookDirectory';
import type { AppDependencies } from '@glosa/mobile/src/services/dependencies';
import { changeRecord } from '@glosa/mobile/src/services/records/changeRecord';
import { updateRecord } from '@glosa/mobile/src/services/records/updateRecord';
import { beforeAll, expect, it, vi } from 'vitest';
import { createTestBook, createTestShelf } from '../test/recordFactories';
import { setSystemTime } from '../test/setSystemTime';
import { startTestServer, type TestServer } from '../test/startTestServer';
import { createTranslatedWord, startDevice, syncDevices, type TestDevice } from './test/testDevice';

const MINUTE_MS = 60_000;

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

/** Starts two devices that both have one book. Device A sends its requests through `fetchOfDeviceA`. */
async function startDevices(overridesOfDeviceA: Partial<AppDependencies> = {}) {
  const account = await server.createAccount();
  const fetchOfDeviceA = vi.fn<AppDependencies['fetch']>((url, init) => fetch(url, init));
  const deviceA = await startDevice(server.url, account, { fetch: fetchOfDeviceA, ...overridesOfDeviceA });
  const deviceB = await startDevice(server.url, account);
  const book = createTestBook(account.user.id);
  await updateRecord(deviceA.session, 'book', book);
  await syncDevices(deviceA, deviceB);
  return { deviceA, deviceB, fetchOfDeviceA, bookId: book.id, userId: account.user.id };
}

function moveToPercent(device: TestDevice, bookId: string, percent: number): Promise<void> {
  const position = { offset: percent, charCount: 100, isLastPage: false };
  return changeRecord(device.session, 'book', bookId, (book, now) => moveBookPosition(book, position, now));
}

function listBooks(...devices: TestDevice[]): Book[] {
  return devices.flatMap(({ session }) => session.tables.book.listRecords());
}

function listShelfNames({ session }: TestDevice): string[] {
  return session.tables.shelf.listRecords().map((shelf) => shelf.name);
}

it('keeps device A’s 60% when device B opens the book offline and turns no page', async () => {
  const { deviceA, deviceB, bookId } = await startDevices();
  await moveToPercent(deviceA, bookId, 60);
  await syncDevices(deviceA);

  await changeRecord(deviceB.session, 'book', bookId, (book, now) =>
    updateBook(book, { lastOpenedAt: now }, now),
  );
  await syncDevices(deviceB, deviceA);

  expect(listBooks(deviceA, deviceB).map((book) => book.progressPercent)).toEqual([60, 60]);
});

it('keeps a book finished when a stale device turns a page', async () => {
  const { deviceA, deviceB, bookId } = await startDevices();
  await changeRecord(deviceA.session, 'book', bookId, markBookFinished);
  await syncDevices(deviceA);

  await moveToPercent(deviceB, bookId, 30);
  await syncDevices(deviceB, deviceA);

  expect(listBooks(deviceA, deviceB).map(getBookStatus)).toEqual(['finished', 'finished']);
});

it('delivers a word that is saved during a slow push', async () => {
  const { deviceA, deviceB, fetchOfDeviceA, userId } = await startDevices();
  await updateRecord(deviceA.session, 'word', createTranslatedWord(userId, 'house'));
  fetchOfDeviceA.mockImplementationOnce(async (url, init) => {
    await updateRecord(deviceA.session, 'word', createTranslatedWord(userId, 'river'));
    return fetch(url, init);
  });

  await deviceA.engine.requestSync('push');
  await syncDevices(deviceA, deviceB);

  expect(deviceB.session.tables.word.listRecords().map((word) => word.text)).toEqual(['house', 'river']);
});

it('delivers a page turn that is made while the same book is pushed', async () => {
  const { deviceA, deviceB, fetchOfDeviceA, bookId } = await startDevices();
  await moveToPercent(deviceA, bookId, 10);
  fetchOfDeviceA.mockImplementationOnce(async (url, init) => {
    await moveToPercent(deviceA, bookId, 11);
    return fetch(url, init);
  });

  await deviceA.engine.requestSync('push');
  await syncDevices(deviceA, deviceB);

  expect(listBooks(deviceA, deviceB).map((book) => book.progressPercent)).toEqual([11, 11]);
});

it('keeps device B’s position when device A, whose clock is ahead, repeats an earlier push', async () => {
  const { deviceA, deviceB, fetchOfDeviceA, bookId } = await startDevices({
    getCurrentTime: () => Date.now() + 60 * MINUTE_MS,
  });
  await moveToPercent(deviceA, bookId, 10);
  await fetchOfDeviceA.withImplementation(
    async (url, init) => {
      const response = await fetch(url, init);
      if (init.method === 'PUT') throw new TypeError('the response was dropped');
      return response;
    },
    () => deviceA.engine.requestSync('push'),
  );
  setSystemTime(Date.now() + MINUTE_MS);
  await moveToPercent(deviceB, bookId, 60);
  await syncDevices(deviceB);

  setSystemTime(Date.now() + MINUTE_MS);
  await syncDevices(deviceA, deviceB);

  expect(listBooks(deviceA, deviceB).map((book) => book.progressPercent)).toEqual([60, 60]);
});

it('deletes the files of a book that another device has deleted', async () => {
  const { deviceA, deviceB, bookId } = await startDevices();
  const { session } = deviceB;
  const localFilePath = resolveBookPath(session, bookId, 'original.txt');
  await session.dependencies.fileStorage.writeFile(localFilePath, 'text');
  await session.localBooks.putRecords([{ id: bookId, localFilePath, coverPath: null }]);

  await changeRecord(deviceA.session, 'book', bookId, (book, now) =>
    updateBook(book, { deletedAt: now }, now),
  );
  await syncDevices(deviceA, deviceB);

  expect(await session.dependencies.fileStorage.listDirectory(getBooksDirectory(session))).toEqual([]);
  expect(session.localBooks.listRecords()).toEqual([]);
});

it('reports and keeps a rejected record, and delivers the others', async () => {
  vi.spyOn(console, 'error').mockImplementation(() => undefined);
  const { deviceA, deviceB } = await startDevices();
  await updateRecord(deviceA.session, 'shelf', createTestShelf(''));
  await updateRecord(deviceA.session, 'shelf', createTestShelf('Gothic'));

  await syncDevices(deviceA, deviceB);

  expect(deviceA.engine.store.getState()).toMatchObject({ pendingCount: 1, rejectedCount: 1 });
  expect([listShelfNames(deviceA), listShelfNames(deviceB)]).toEqual([['', 'Gothic'], ['Gothic']]);
});

it('splits a batch that a proxy refuses as too large', async () => {
  const { deviceA, deviceB, fetchOfDeviceA } = await startDevices();
  fetchOfDeviceA.mockImplementation(async (url, init) =>
    String(init.body).length > 400 ? new Response('<html>', { status: 413 }) : fetch(url, init),
  );
  for (const name of 'abcde') await updateRecord(deviceA.session, 'shelf', createTestShelf(name));

  await syncDevices(deviceA, deviceB);

  expect(listShelfNames(deviceB)).toEqual(['a', 'b', 'c', 'd', 'e']);
});

it('delivers more words than one push or one page holds', async () => {
  const { deviceA, deviceB, userId } = await startDevices();
  for (let index = 0; index < 1001; index += 1) {
    await updateRecord(deviceA.session, 'word', createTranslatedWord(userId, `word${index}`));
  }

  await syncDevices(deviceA, deviceB);

  expect(deviceB.session.tables.word.listRecords()).toHaveLength(1001);
});

it('removes a queue entry whose record was never stored', async () => {
  const { deviceA } = await startDevices();
  await deviceA.session.syncQueue.addEntry('shelf', createTestShelf().id);

  await syncDevices(deviceA);

  expect(deviceA.engine.store.getState().pendingCount).toBe(0);
});
