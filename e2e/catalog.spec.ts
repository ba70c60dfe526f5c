import type { Route } from '@playwright/test';
import type { AppDriver } from './test/appDriver';
import { EPUB_URL, getEntryRows, openBookDetail, searchCatalog } from './test/catalog';
import { fetchSyncedRecords } from './test/fetchSyncedRecords';
import { expect, test } from './test/fixtures';

const BOOK_TITLE = 'The Adventures of Buster Bear';

async function returnToBookshelf(app: AppDriver): Promise<void> {
  await app.tapButton('common.back');
  await app.openTab('bookshelf');
}

test('acceptance 10: the Catalog shows the offline message and Retry in airplane mode', async ({
  app,
  page,
  context,
}) => {
  await app.startSignedIn();
  await context.setOffline(true);

  await app.openTab('catalog');

  await expect(page.getByText('Catalog needs a connection')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

test('acceptance 11: Read opens a book and adds it to the shelf with source "catalog"', async ({
  app,
  page,
}) => {
  const account = await app.startSignedIn();
  await openBookDetail(app, BOOK_TITLE);

  await app.tapButton('catalog.detail.read');

  await expect(page.getByTestId('reader-page')).toContainText('Burgess');
  await app.tapButton('common.back');
  await expect(page.getByRole('button', { name: 'Open', exact: true })).toBeVisible();
  await returnToBookshelf(app);
  await expect(page.getByTestId('shelf-book')).toHaveAccessibleName(new RegExp(BOOK_TITLE));
  await expect
    .poll(() => fetchSyncedRecords(app, account, 'book'))
    .toMatchObject([{ title: BOOK_TITLE, source: 'catalog' }]);
});

test('a double tap on Read adds one book', async ({ app, page }) => {
  await app.startSignedIn();
  await openBookDetail(app, BOOK_TITLE);

  await page.getByRole('button', { name: 'Read', exact: true }).dblclick();

  await page.getByTestId('reader-page').waitFor();
  await app.tapButton('common.back');
  await returnToBookshelf(app);
  await expect(page.getByTestId('shelf-book')).toHaveCount(1);
});

test('a truncated download leaves the shelf empty', async ({ app, page }) => {
  await app.startSignedIn();
  await page.route(EPUB_URL, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ body: (await response.body()).subarray(0, 20_000) });
  });
  await openBookDetail(app, BOOK_TITLE);

  await app.tapButton('catalog.detail.read');

  await expect(page.getByText('Could not open this book')).toBeVisible();
  await returnToBookshelf(app);
  await expect(page.getByText('Your shelf is empty')).toBeVisible();
});

test('Cancel download aborts the request', async ({ app, page }) => {
  await app.startSignedIn();
  await page.route(EPUB_URL, () => undefined);
  await openBookDetail(app, BOOK_TITLE);
  await app.tapButton('catalog.detail.read');
  const abortedRequest = page.waitForEvent('requestfailed', (request) => EPUB_URL.test(request.url()));

  await app.tapButton('catalog.detail.cancelDownload');

  await abortedRequest;
  await expect(page.getByRole('button', { name: 'Read', exact: true })).toBeVisible();
});

test('a late response to an earlier search does not replace the results', async ({ app, page }) => {
  await app.startSignedIn();
  await app.openTab('catalog');
  const delayedRoutes: Route[] = [];
  await page.route(/q=austen/, (route) => void delayedRoutes.push(route));
  await searchCatalog(app, 'austen');
  await expect.poll(() => delayedRoutes.length).toBe(1);
  await searchCatalog(app, 'melville');
  await expect(getEntryRows(app)).toHaveCount(1);

  for (const route of delayedRoutes) await route.fulfill({ response: await route.fetch() });

  await expect(getEntryRows(app)).toHaveText([/Moby-Dick/]);
});

test("a subject in Book Detail lists that subject's books", async ({ app, page }) => {
  await app.startSignedIn();
  await openBookDetail(app, BOOK_TITLE);

  await page.getByRole('button', { name: 'Animals' }).tap();

  await expect(getEntryRows(app)).toHaveText([/Buster Bear/, /Stories to Tell/]);
});
