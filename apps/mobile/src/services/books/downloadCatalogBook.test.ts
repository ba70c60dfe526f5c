import { createEpub } from '@glosa/book-parser/test';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import {
  countStoredBooks,
  createBookRecord,
  NO_STORED_BOOKS,
  ONE_STORED_BOOK,
} from '../../../test/bookImport';
import { createTestDependencies, createTestSession } from '../../../test/testDependencies';
import type { UserSession } from '../session/userSession';
import { downloadCatalogBook } from './downloadCatalogBook';

const EPUB_BYTES = await createEpub({ title: 'Emma' });

let session: UserSession;
/** The body of the latest response. */
let body: ReadableStreamDefaultController<Uint8Array>;

beforeEach(async () => {
  async function fetchEpub(_url: string, { signal }: RequestInit): Promise<Response> {
    const stream = new ReadableStream<Uint8Array>({ start: (controller) => void (body = controller) });
    signal?.addEventListener('abort', () => body.error(signal.reason));
    return new Response(stream, { headers: { 'Content-Length': String(EPUB_BYTES.length) } });
  }
  session = await createTestSession(createTestDependencies({ fetch: fetchEpub }));
});

afterEach(() => vi.useRealTimers());

function endBody(bytes: Uint8Array): void {
  body.enqueue(bytes);
  body.close();
}

it('adds the book with source "catalog"', async () => {
  const download = downloadCatalogBook(session, 'emma');
  endBody(EPUB_BYTES);

  expect(await download).toMatchObject({ title: 'Emma', source: 'catalog', catalogId: 'emma' });
});

it('reports non-decreasing progress for the transfer and the import', async () => {
  const fractions: number[] = [];
  const download = downloadCatalogBook(session, 'emma', {
    onProgress: (fraction) => fractions.push(fraction),
  });
  body.enqueue(EPUB_BYTES.subarray(0, EPUB_BYTES.length / 2));
  endBody(EPUB_BYTES.subarray(EPUB_BYTES.length / 2));
  await download;

  expect(fractions[0]).toBeCloseTo(0.3);
  expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
});

it('returns a book that is on this device without a download', async () => {
  const download = downloadCatalogBook(session, 'emma');
  endBody(EPUB_BYTES);
  await download;
  const offlineSession = await createTestSession({
    ...session.dependencies,
    fetch: createTestDependencies().fetch,
  });

  expect(await downloadCatalogBook(offlineSession, 'emma')).toMatchObject({ title: 'Emma' });
});

it('attaches a changed file to the record from another device', async () => {
  await session.tables.book.putRecords([
    createBookRecord('Emma', { catalogId: 'emma', progressPercent: 40 }),
  ]);

  const download = downloadCatalogBook(session, 'emma');
  endBody(EPUB_BYTES);

  expect(await download).toMatchObject({ progressPercent: 40 });
  expect(await countStoredBooks(session)).toEqual(ONE_STORED_BOOK);
});

it('does not time out while chunks keep arriving', async () => {
  vi.useFakeTimers();
  const download = downloadCatalogBook(session, 'emma');
  for (let offset = 0; offset < 100; offset += 1) {
    await vi.advanceTimersByTimeAsync(15_000);
    body.enqueue(EPUB_BYTES.subarray(offset, offset + 1));
  }
  vi.useRealTimers();
  endBody(EPUB_BYTES.subarray(100));

  expect(await download).toMatchObject({ title: 'Emma' });
});

it.each<[string, string, (abortController: AbortController) => unknown]>([
  ['stalls', 'unreachable', () => vi.advanceTimersByTime(20_000)],
  ['is truncated', 'unreachable', () => body.close()],
  ['loses its connection', 'unreachable', () => body.error(new TypeError('Network request failed'))],
  ['exceeds 100 MB', 'invalid_response', () => body.enqueue(new Uint8Array(100 * 1024 * 1024))],
  ['is canceled', 'canceled', (abortController) => abortController.abort()],
])('leaves nothing when the download %s', async (_description, expectedCode, injectFault) => {
  vi.useFakeTimers();
  const abortController = new AbortController();
  const download = downloadCatalogBook(session, 'emma', { signal: abortController.signal });
  body.enqueue(EPUB_BYTES.subarray(0, 100));

  injectFault(abortController);

  await expect(download).rejects.toMatchObject({ code: expectedCode });
  expect(await countStoredBooks(session)).toEqual(NO_STORED_BOOKS);
});
