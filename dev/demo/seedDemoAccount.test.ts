import type { BookFile } from '@glosa/book-parser';
import {
  authResponseSchema,
  bookSchema,
  calculateStats,
  formatLocalDate,
  getBookStatus,
  getWordTranslation,
  pullResponseSchema,
  readingDaySchema,
  savedWordSchema,
  shelfSchema,
} from '@glosa/domain';
import { readBundledFiles } from '@glosa/server/modules/catalog/import/loadBundledCatalog';
import { beforeAll, describe, expect, it } from 'vitest';
import type { z } from 'zod';
import { TRANSLATING_API_IMPLEMENTATIONS, type ContractApi } from '../test/apiImplementations';
import { DEMO_BOOKS } from './demoLibrary';
import { DEMO_ACCOUNT, seedDemoAccount } from './seedDemoAccount';

function isDemoBook({ fileName }: BookFile): boolean {
  return DEMO_BOOKS.some(({ query }) => fileName.includes(query.toLowerCase().replaceAll(' ', '-')));
}

describe.each(TRANSLATING_API_IMPLEMENTATIONS)('the demo account of the $name API', ({ startApi }) => {
  let api: ContractApi;
  let token: string;

  beforeAll(async () => {
    api = await startApi();
    return api.close;
  });

  beforeAll(async () => {
    for (const file of (await readBundledFiles()).filter(isDemoBook)) await api.importEdition(file);
    await seedDemoAccount(api.url);
    const { body } = await api.sendRequest('POST', '/auth/signin', { body: DEMO_ACCOUNT });
    token = authResponseSchema.parse(body).token;
  });

  async function pullRecords<Item>(path: string, schema: z.ZodType<Item>): Promise<Item[]> {
    const { body } = await api.sendRequest('GET', path, { token });
    return schema.array().parse(pullResponseSchema.parse(body).items);
  }

  it('has books of every status', async () => {
    const books = await pullRecords('/books', bookSchema);

    expect(new Set(books.map(getBookStatus))).toEqual(new Set(['unread', 'reading', 'finished']));
  });

  it('has translated words with sentences from the books', async () => {
    const words = await pullRecords('/words', savedWordSchema);

    expect(words.map((word) => [getWordTranslation(word), word.context])).toContainEqual([
      'kruk',
      expect.stringContaining('Why is a raven like a writing-desk?'),
    ]);
  });

  it('has a streak of nine days', async () => {
    const readingDays = await pullRecords('/stats', readingDaySchema);

    expect(calculateStats([], readingDays, formatLocalDate(Date.now()))).toMatchObject({
      currentStreak: 9,
      wordsTranslated: 15,
    });
  });

  it('is not seeded twice', async () => {
    await seedDemoAccount(api.url);

    expect(await pullRecords('/shelves', shelfSchema)).toHaveLength(2);
  });
});
