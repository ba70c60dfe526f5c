import { offlineDictionaryStatusSchema, type LanguagePair, type OfflineDictionary } from '@glosa/domain';
import { createOfflineStore, translateText } from '@glosa/translator';
import { hash } from 'node:crypto';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import type { ApiClient, ApiResponse } from '../test/apiClient';
import { startFakeContractApi } from '../test/apiImplementations';
import { startTestServerProcess } from '../test/startServerProcess';

/** Ukrainian has the fewest headwords, so its dictionaries are the quickest to build. */
const PAIR: LanguagePair = { source: 'uk', target: 'en' };
const BUILD_TIMEOUT_MS = 300_000;

describe.each([
  { name: 'fake', startApi: startFakeContractApi, texts: ['будинок'] },
  {
    name: 'real',
    startApi: startTestServerProcess,
    texts: ['будинок', 'мріями', 'ішов', 'сім’єю', 'тому що', 'темної ночі'],
  },
])('offline dictionaries of the $name API', ({ startApi, texts }) => {
  let api: ApiClient & { close: () => Promise<void> };
  let token: string;
  let firstResponse: ApiResponse;
  let dictionary: OfflineDictionary;
  let fileHeaders: Headers;
  let content: Uint8Array;

  const sendRequest = (method: string, path: string) =>
    api.sendRequest(method, `/offline-dictionaries${path}`, { token });

  async function fetchReadyDictionary(): Promise<OfflineDictionary | false> {
    const response = offlineDictionaryStatusSchema.parse((await sendRequest('POST', '/uk/en')).body);
    return response.status === 'ready' && response.dictionary;
  }

  beforeAll(async () => {
    api = await startApi();
    return api.close;
  });

  beforeAll(async () => {
    ({ token } = await api.createAccount());
    firstResponse = await sendRequest('POST', '/uk/en');
    dictionary = await vi.waitUntil(fetchReadyDictionary, { timeout: BUILD_TIMEOUT_MS, interval: 250 });
    const { headers, body } = await sendRequest('GET', `/files/${dictionary.sha256}`);
    fileHeaders = headers;
    content = z.instanceof(Uint8Array).parse(body);
  }, BUILD_TIMEOUT_MS);

  it('answers the first request for a pair with preparing', () => {
    expect(firstResponse).toMatchObject({ status: 200, body: { status: 'preparing' } });
  });

  it('lists the built dictionary', async () => {
    expect((await sendRequest('GET', '')).body).toEqual({ version: dictionary.version, items: [dictionary] });
  });

  it('sends a file with the listed sizes and checksum', () => {
    expect(dictionary).toMatchObject({
      byteCount: content.length,
      sha256: hash('sha256', content),
      downloadByteCount: Number(fileHeaders.get('Content-Length')),
    });
  });

  it('includes the licence notices in the file', () => {
    expect(Buffer.from(content).includes('# Lexicon sources')).toBe(true);
  });

  it.each(texts)('translates %s from the file as POST /translate does', async (text) => {
    const store = createOfflineStore(PAIR, (offset, byteCount) =>
      content.subarray(offset, offset + byteCount),
    );

    const { body } = await api.sendRequest('POST', '/translate', { token, body: { text, ...PAIR } });

    expect(translateText(store, text)).toEqual(body);
  });

  it.each([
    ['equal languages', 400, 'POST', '/en/en'],
    ['an unknown language', 400, 'POST', '/ru/en'],
    ['a malformed checksum', 400, 'GET', '/files/abc'],
    ['an unknown checksum', 404, 'GET', `/files/${'0'.repeat(64)}`],
  ])('answers %s with status %i', async (_description, status, method, path) => {
    expect(await sendRequest(method, path)).toMatchObject({ status });
  });

  it('starts no build without a session', async () => {
    expect(await api.sendRequest('POST', '/offline-dictionaries/en/pl')).toMatchObject({ status: 401 });
  });
});
