import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  createDictionaryServer,
  DICTIONARY_PAIR,
  encodeNouns,
  type DictionaryServer,
} from '../../test/dictionaryServer';
import { createTestDependencies, createTestSession, TEST_USER_ID } from '../../test/testDependencies';
import { saveSelection } from '../../test/translationFixtures';
import { POLL_INTERVAL_MS } from '../services/offlineDictionaries/dictionaryRequests';
import { removeDictionary } from '../services/offlineDictionaries/installedDictionaries';
import type { UserSession } from '../services/session/userSession';
import { getUserDirectory } from '../services/storageKeys';
import { lookUpText } from '../services/translation/lookUpText';
import { getDictionaryDownloadStore } from './dictionaryDownloadStore';

const DICTIONARIES_DIRECTORY = `${getUserDirectory(TEST_USER_ID)}/dictionaries`;

let server: DictionaryServer;
let session: UserSession;

const downloadDictionary = () =>
  getDictionaryDownloadStore(session).getState().downloadDictionary(DICTIONARY_PAIR);
const getDownload = () => getDictionaryDownloadStore(session).getState().downloadsByPairId['en-pl'];
const translateHouse = async () => (await lookUpText(session, DICTIONARY_PAIR, 'House,'))?.translation;
const listStoredFiles = () => session.dependencies.fileStorage.listDirectory(DICTIONARIES_DIRECTORY);

async function restartApp(): Promise<void> {
  session.dispose();
  session = await createTestSession(session.dependencies);
}

/** Sends the first half of the file. The returned function sends the rest. */
function stallResponseBody(): () => void {
  const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
  const writer = writable.getWriter();
  const middleOffset = Math.ceil(server.content.length / 2);
  server.responseBody = readable;
  void writer.write(server.content.slice(0, middleOffset));
  return () => void writer.write(server.content.slice(middleOffset)).then(() => writer.close());
}

beforeEach(async () => {
  server = createDictionaryServer();
  session = await createTestSession(createTestDependencies({ fetch: server.fetch }));
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

it('translates without the server after a restart', async () => {
  await downloadDictionary();
  await restartApp();

  expect(await translateHouse()).toBe('dom');
});

it('reports a word without an entry as not found, without the server', async () => {
  await downloadDictionary();

  expect(await lookUpText(session, DICTIONARY_PAIR, 'qzxwvk')).toBeNull();
});

it('still needs the server for another pair', async () => {
  await downloadDictionary();

  await expect(lookUpText(session, { source: 'en', target: 'cs' }, 'house')).rejects.toMatchObject({
    code: 'unreachable',
  });
});

it('keeps waiting while the server prepares the dictionary for 5 minutes', async () => {
  vi.useFakeTimers();
  server.isPreparing = true;

  const download = downloadDictionary();
  await vi.advanceTimersByTimeAsync(5 * 60_000);
  expect(getDownload()).toMatchObject({ progress: null });
  server.isPreparing = false;
  await vi.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(await download).toBe(true);
});

it('reports the progress of the transfer', async () => {
  const resumeResponseBody = stallResponseBody();

  const download = downloadDictionary();

  await expect.poll(() => getDownload()?.progress).toEqual({ percent: 50, totalByteCount: 3_200_000 });
  resumeResponseBody();
  await download;
});

it('installs nothing after a cancellation', async () => {
  const resumeResponseBody = stallResponseBody();
  const download = downloadDictionary();
  await vi.waitUntil(() => getDownload()?.progress?.percent);

  getDownload()?.cancelDownload();
  resumeResponseBody();

  expect(await download).toBe(false);
  expect(await listStoredFiles()).toEqual([]);
});

it('starts again at once after a cancellation', async () => {
  const canceledDownload = downloadDictionary();
  getDownload()?.cancelDownload();

  expect(await Promise.all([canceledDownload, downloadDictionary()])).toEqual([false, true]);
});

it('ignores a second request for a running download', async () => {
  expect(await Promise.all([downloadDictionary(), downloadDictionary()])).toEqual([true, false]);
});

it('installs nothing after a sign-out', async () => {
  const download = downloadDictionary();
  session.dispose();

  expect(await download).toBe(false);
  expect(await listStoredFiles()).toEqual([]);
});

it('fills a word that was saved without a translation', async () => {
  await saveSelection(session, 'The [house] stood.');

  await downloadDictionary();

  expect(session.tables.word.listRecords()).toMatchObject([{ text: 'house', translation: 'dom' }]);
});

it('deletes the file of a removed dictionary', async () => {
  await downloadDictionary();

  await removeDictionary(session, DICTIONARY_PAIR);

  expect(await listStoredFiles()).toEqual([]);
});

it('uses the server again after a removal', async () => {
  await downloadDictionary();

  await removeDictionary(session, DICTIONARY_PAIR);

  await expect(translateHouse()).rejects.toMatchObject({ code: 'unreachable' });
});

it('uses the server when the installed file is missing', async () => {
  vi.spyOn(console, 'error').mockReturnValue();
  await downloadDictionary();
  await session.dependencies.fileStorage.deleteDirectory(DICTIONARIES_DIRECTORY);
  await restartApp();

  await expect(translateHouse()).rejects.toMatchObject({ code: 'unreachable' });
});

describe('an update', () => {
  async function expectSingleVersion(expectedTranslation: string): Promise<void> {
    expect(getDownload()).toBeUndefined();
    expect(await translateHouse()).toBe(expectedTranslation);
    await restartApp();
    expect(await translateHouse()).toBe(expectedTranslation);
    expect(await listStoredFiles()).toHaveLength(1);
  }

  function truncateNextWrite(error?: Error): void {
    const { fileStorage } = session.dependencies;
    const { writeFile } = fileStorage;
    vi.spyOn(fileStorage, 'writeFile').mockImplementationOnce(async (path, content) => {
      await writeFile(path, content.slice(0, -1));
      if (error) throw error;
    });
  }

  beforeEach(async () => {
    await downloadDictionary();
    server.version = '2';
    server.content = encodeNouns({ house: 'budynek' });
  });

  it('replaces the installed version', async () => {
    await downloadDictionary();

    await expectSingleVersion('budynek');
  });

  it.each<[string, object, () => unknown]>([
    [
      'a changed byte',
      { code: 'checksum_mismatch' },
      () => (server.responseBody = server.content.slice().fill(1, -1)),
    ],
    [
      'an interrupted transfer',
      { code: 'unreachable' },
      () => (server.responseBody = server.content.slice(0, -1)),
    ],
    ['a newer format', { code: 'unsupported_format' }, () => server.content.set(Buffer.from('GLD2'))],
    ['a full disk', { message: 'ENOSPC' }, () => truncateNextWrite(new Error('ENOSPC'))],
    ['an unreported partial write', { code: 'truncated_file' }, () => truncateNextWrite()],
    [
      'a failed record write',
      { message: 'SQLITE_FULL' },
      () =>
        vi
          .spyOn(session.dependencies.recordStorage, 'writeRecords')
          .mockRejectedValueOnce(new Error('SQLITE_FULL')),
    ],
  ])('keeps the installed version after %s', async (_description, expectedError, injectFault) => {
    injectFault();

    await expect(downloadDictionary()).rejects.toMatchObject(expectedError);

    await expectSingleVersion('dom');
  });
});
