import type { TestAccount } from '@glosa/dev/test/apiClient';
import { seedRecords } from '@glosa/dev/test/seedRecords';
import { bookSchema, type Book } from '@glosa/domain';
import { expect, type Locator } from '@playwright/test';
import type { AppDriver } from './appDriver';
import { fetchSyncedRecords } from './fetchSyncedRecords';

/** Changes the account's only book, as another device does. */
export async function changeBookOnServer(
  app: AppDriver,
  account: TestAccount,
  changeBook: (book: Book, now: number) => Book,
): Promise<void> {
  await expect.poll(() => fetchSyncedRecords(app, account, 'book')).toHaveLength(1);
  const [book] = await fetchSyncedRecords(app, account, 'book');
  await seedRecords(app.api, account.token, 'book', [changeBook(bookSchema.parse(book), Date.now())]);
}

/** The app syncs when it returns to the foreground. */
export async function syncUntilVisible({ page }: AppDriver, locator: Locator): Promise<void> {
  await expect(async () => {
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await locator.waitFor({ timeout: 2000 });
  }).toPass();
}
