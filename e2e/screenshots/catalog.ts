import { EPUB_URL, getEntryRows, openBookDetail, SEARCH_URL, searchCatalog } from '../test/catalog';
import { test } from '../test/fixtures';

test('catalog', async ({ app, page, captureScreenshot }) => {
  await app.startSignedIn();
  await app.openTab('catalog');
  await getEntryRows(app).first().waitFor();
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  await captureScreenshot('catalog-list');

  await page.getByRole('button', { name: app.getText('catalog.subjects.Children'), exact: true }).tap();
  await captureScreenshot('catalog-subject');

  await searchCatalog(app, 'dragons');
  await page.getByText(app.getText('catalog.noMatch.title')).waitFor();
  await captureScreenshot('catalog-no-match');
});

test('catalog without a connection', async ({ app, page, captureScreenshot }) => {
  await app.startSignedIn();
  await page.route(SEARCH_URL, (route) => route.abort());
  await app.openTab('catalog');
  await page.getByText(app.getText('catalog.offline.title')).waitFor();
  await captureScreenshot('catalog-offline');

  await page.route(SEARCH_URL, () => undefined);
  await app.tapButton('common.retry');
  await captureScreenshot('catalog-loading');
});

test('book detail', async ({ app, page, captureScreenshot }) => {
  await app.startSignedIn();
  await openBookDetail(app, 'Alice’s Adventures in Wonderland');
  await captureScreenshot('catalog-detail');

  await page.route(EPUB_URL, () => undefined);
  await app.tapButton('catalog.detail.read');
  await captureScreenshot('catalog-detail-downloading');
});
