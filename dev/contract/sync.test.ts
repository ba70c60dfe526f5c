import {
  COLLECTION_PATHS,
  COLLECTION_TYPES,
  reviewWord,
  updateBook,
  updateShelf,
  type ReviewEvent,
} from '@glosa/domain';
import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { API_IMPLEMENTATIONS, type ContractApi } from '../test/apiImplementations';
import {
  createTestBook,
  createTestReadingDay,
  createTestShelf,
  createTestWord,
  RECORD_FACTORIES,
} from '../test/recordFactories';
import { setSystemTime } from '../test/setSystemTime';
import { createSyncClient, type SyncClient } from '../test/syncClient';

function createReviewEvents(eventCount: number, reviewedAt = 2000): ReviewEvent[] {
  return Array.from({ length: eventCount }, () => ({
    id: randomUUID(),
    answer: 'knewIt',
    reviewedAt,
    isUndone: false,
  }));
}

describe.each(API_IMPLEMENTATIONS)('$name API', ({ startApi }) => {
  let api: ContractApi;
  let client: SyncClient;

  beforeAll(async () => {
    api = await startApi();
    return api.close;
  });

  beforeEach(async () => {
    client = await createSyncClient(api);
  });

  describe.each(COLLECTION_TYPES)('%s collection', (type) => {
    const path = COLLECTION_PATHS[type];

    it('returns a pushed record in the push result and in the next pull', async () => {
      const record = RECORD_FACTORIES[type](client.user.id);

      expect(await client.pushRecords(path, [record])).toEqual([{ status: 'merged', record }]);
      expect(await client.pullRecords(path)).toEqual({ items: [record], cursor: 1, hasMore: false });
    });

    it("neither reads nor changes another user's record with the same id", async () => {
      const owner = await createSyncClient(api);
      const ownerRecord = RECORD_FACTORIES[type](owner.user.id);
      await owner.pushRecords(path, [ownerRecord]);
      const record = { ...RECORD_FACTORIES[type](client.user.id), id: ownerRecord.id };

      expect((await client.pullRecords(path)).items).toEqual([]);
      expect(await client.pushRecords(path, [{ ...record, userId: owner.user.id }])).toEqual([
        { status: 'merged', record },
      ]);
      expect((await owner.pullRecords(path)).items).toEqual([ownerRecord]);
    });
  });

  describe('push', () => {
    it("keeps one device's page turn and another's shelf move", async () => {
      const book = createTestBook(client.user.id);
      const shelfId = randomUUID();
      await client.pushRecords('/books', [updateBook(book, { progressPercent: 60 }, 3000)]);

      const results = await client.pushRecords('/books', [updateBook(book, { shelfId }, 4000)]);

      expect(results).toMatchObject([{ record: { progressPercent: 60, shelfId } }]);
    });

    it('merges two versions of a record within one batch', async () => {
      const word = createTestWord(client.user.id);
      const versions = [2000, 3000].map((now) =>
        reviewWord(word, { id: randomUUID(), answer: 'knewIt' }, now),
      );

      await client.pushRecords('/words', versions);

      expect((await client.pullRecords('/words')).items).toMatchObject([{ reviewCount: 2 }]);
    });

    it('keeps a tombstone after a stale update', async () => {
      const shelf = createTestShelf();
      await client.pushRecords('/shelves', [updateShelf(shelf, { deletedAt: 2000 }, 2000)]);

      const results = await client.pushRecords('/shelves', [updateShelf(shelf, { name: 'Poetry' }, 3000)]);

      expect(results).toMatchObject([{ record: { deletedAt: 2000 } }]);
    });

    it('clamps a timestamp from the future', async () => {
      setSystemTime(5000);

      const results = await client.pushRecords('/shelves', [
        updateShelf(createTestShelf(), { name: 'Poetry' }, 9000),
      ]);

      expect(results).toMatchObject([{ record: { updatedAt: { metadata: 5000 } } }]);
    });

    it('assigns no revision to a replayed record', async () => {
      const word = createTestWord(client.user.id);
      await client.pushRecords('/words', [word]);

      await client.pushRecords('/words', [word]);

      expect(await client.pullRecords('/words', 1)).toEqual({ items: [], cursor: 1, hasMore: false });
    });

    it('stores the valid records of a batch that holds invalid ones', async () => {
      const shelf = createTestShelf();

      const results = await client.pushRecords('/shelves', [null, shelf, createTestShelf('x'.repeat(41))]);

      expect(results).toMatchObject([
        { status: 'rejected' },
        { status: 'merged' },
        { status: 'rejected', message: expect.stringContaining('name: ') },
      ]);
      expect((await client.pullRecords('/shelves')).items).toEqual([shelf]);
    });

    it.each([
      ['exceeds the review event limit', createReviewEvents(5000)],
      ['has no valid due date', createReviewEvents(2, 8.64e15)],
    ])('rejects only the word whose merged version %s', async (_title, reviewEvents) => {
      const word = createTestWord(client.user.id);
      await client.pushRecords('/words', [{ ...word, reviewEvents: createReviewEvents(1) }]);

      const results = await client.pushRecords('/words', [
        { ...word, reviewEvents },
        createTestWord(client.user.id, 'mill'),
      ]);

      expect(results.map(({ status }) => status)).toEqual(['rejected', 'merged']);
    });

    it.each([
      ['U+0000', 'a\u0000b'],
      ['lone surrogates', '\udc00 a \ud83d'],
      ['SQL and JSON syntax', `'); -- "\\u0000" $1 {a,b}`],
    ])('preserves text with %s', async (_title, text) => {
      await client.pushRecords('/books', [createTestBook(client.user.id, text)]);

      expect((await client.pullRecords('/books')).items).toMatchObject([{ title: text }]);
    });

    it('loses no change among parallel pushes of one record', async () => {
      const days = Array.from({ length: 12 }, () => createTestReadingDay(client.user.id));

      await Promise.all(days.map((day) => client.pushRecords('/stats', [day])));

      const pagesTurnedByDevice = Object.fromEntries(
        days.flatMap((day) => Object.entries(day.pagesTurnedByDevice)),
      );
      expect(await client.pullRecords('/stats')).toMatchObject({
        items: [{ pagesTurnedByDevice }],
        cursor: 12,
      });
    });

    it.each([
      ['more than 500 items', Array(501).fill({}), 400],
      ['a body over 4 MiB', ['x'.repeat(4 * 1024 * 1024)], 413],
    ])('refuses %s', async (_title, items, expectedStatus) => {
      const response = await api.sendRequest('PUT', '/words', { token: client.token, body: { items } });

      expect(response.status).toBe(expectedStatus);
    });
  });

  describe('pull', () => {
    it('returns only the records that changed after cursor', async () => {
      const shelf = createTestShelf();
      await client.pushRecords('/shelves', [shelf, createTestShelf()]);
      const { cursor } = await client.pullRecords('/shelves');
      const renamedShelf = updateShelf(shelf, { name: 'Poetry' }, 2000);
      await client.pushRecords('/shelves', [renamedShelf]);

      expect((await client.pullRecords('/shelves', cursor)).items).toEqual([renamedShelf]);
    });

    it('returns 1,000 records a page', async () => {
      const shelves = Array.from({ length: 1001 }, () => createTestShelf());
      for (const start of [0, 500, 1000])
        await client.pushRecords('/shelves', shelves.slice(start, start + 500));

      const firstPage = await client.pullRecords('/shelves');
      const secondPage = await client.pullRecords('/shelves', firstPage.cursor);

      expect(firstPage).toEqual({ items: shelves.slice(0, 1000), cursor: 1000, hasMore: true });
      expect(secondPage).toEqual({ items: shelves.slice(1000), cursor: 1001, hasMore: false });
    });

    it.each(['-1', 'abc', '1.5', '1e30'])('rejects cursor %s', async (cursor) => {
      const response = await api.sendRequest('GET', `/books?cursor=${cursor}`, { token: client.token });

      expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
    });
  });

  describe('GET /stats', () => {
    it('returns totals that count a deleted finished book', async () => {
      setSystemTime('2026-03-02T12:00:00Z');
      const userId = client.user.id;
      await client.pushRecords('/books', [{ ...createTestBook(userId), finishedAt: 2000, deletedAt: 3000 }]);
      await client.pushRecords('/stats', [
        createTestReadingDay(userId, '2026-02-28'),
        { ...createTestReadingDay(userId, '2026-03-01'), translatedWordKeys: ['0123456789ab'] },
      ]);

      const { body } = await api.sendRequest('GET', '/stats', { token: client.token });

      expect(body).toHaveProperty('totals', {
        booksFinished: 1,
        wordsTranslated: 1,
        currentStreak: 2,
        longestStreak: 2,
        lastReadDate: '2026-03-01',
      });
    });

    it.each([
      ['Europe/Warsaw', 0],
      ['America/Chicago', 1],
      ['Unknown/Zone', 1],
    ])('calculates the streak in time zone %s', async (timezone, expectedStreak) => {
      setSystemTime('2026-03-02T23:30:00Z');
      const { token, user } = await api.createAccount({ timezone });
      await api.sendRequest('PUT', '/stats', {
        token,
        body: { items: [createTestReadingDay(user.id, '2026-03-01')] },
      });

      const { body } = await api.sendRequest('GET', '/stats', { token });

      expect(body).toHaveProperty('totals.currentStreak', expectedStreak);
    });

    it('omits totals from an incremental pull', async () => {
      const { body } = await api.sendRequest('GET', '/stats?cursor=1', { token: client.token });

      expect(body).toEqual({ items: [], cursor: 1, hasMore: false });
    });
  });
});
