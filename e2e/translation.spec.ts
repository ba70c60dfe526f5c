import type { AppDriver } from './test/appDriver';
import { findTouchPoint, waitForSheetToClose } from './test/controls';
import { fetchSyncedRecords } from './test/fetchSyncedRecords';
import { expect, test } from './test/fixtures';
import { startReading, swipePage, tapWord } from './test/reader';
import { READER_BOOK_TITLE } from './test/readerBook';
import {
  blockLookups,
  getSourceText,
  getTranslation,
  getTranslationSheet,
  saveShownWord,
  startReadingText,
} from './test/translation';

async function openDictionary(app: AppDriver): Promise<void> {
  await app.tapButton('common.back');
  await app.openTab('dictionary');
}

test('acceptance 6: translates a tapped word and counts it once a day', async ({ app }) => {
  const account = await startReadingText(app);

  await tapWord(app, 'house');
  await expect(getTranslation(app)).toHaveText('dom');
  await app.tapButton('common.close');
  await expect(getTranslationSheet(app)).toBeHidden();
  await tapWord(app, 'house');

  await expect(getTranslation(app)).toHaveText('dom');
  await expect
    .poll(() => fetchSyncedRecords(app, account, 'readingDay'))
    .toMatchObject([{ translatedWordKeys: [expect.any(String)] }]);
});

test('acceptance 7: lists a word that was saved twice as one entry', async ({ app, page }) => {
  await startReadingText(app);
  await tapWord(app, 'house');
  await expect(getTranslation(app)).toHaveText('dom');
  await saveShownWord(app);

  await page.getByRole('button', { name: 'budynek' }).tap();
  await saveShownWord(app);
  await openDictionary(app);

  await expect(page.getByText('budynek', { exact: true })).toBeVisible();
  await expect(page.getByText('house', { exact: true })).toHaveCount(1);
});

test('speaks and saves a word, and keeps it and the page after a restart', async ({ app, page }) => {
  await startReading(app);
  await swipePage(app);
  await expect(page.getByText(/^Page 2 of/)).toBeVisible();

  await tapWord(app, 'house');
  await expect(getTranslation(app)).toHaveText('dom');
  await app.tapButton('common.pronounce', { text: 'house' });
  await expect.poll(() => app.getSpokenTexts()).toEqual(['house']);
  await saveShownWord(app);
  await openDictionary(app);
  await expect(page.getByText('dom', { exact: true })).toBeVisible();
  await page.reload();
  await app.openBook(READER_BOOK_TITLE);

  await expect(page.getByText(/^Page 2 of/)).toBeVisible();
  await tapWord(app, 'house');
  await expect(page.getByRole('button', { name: 'Saved ✓' })).toBeVisible();
});

test('fills in a word that was saved offline when the connection returns', async ({ app, page, context }) => {
  const account = await startReadingText(app);
  await context.setOffline(true);
  await tapWord(app, 'house');
  await expect(page.getByText('Translation unavailable — retry')).toBeVisible();
  await saveShownWord(app);

  await context.setOffline(false);

  await expect(getTranslation(app)).toHaveText('dom');
  await expect
    .poll(() => fetchSyncedRecords(app, account, 'word'))
    .toMatchObject([{ text: 'house', translation: 'dom' }]);
});

test('shows a split expression first, and the tapped word after one more tap', async ({ app }) => {
  await startReadingText(app);

  await tapWord(app, 'up');
  await expect(getSourceText(app)).toHaveText('gave up');
  await app.tapButton('translation.singleWord', { text: 'up' });

  await expect(getSourceText(app)).toHaveText('up');
});

test('keeps its height when the result arrives', async ({ app }) => {
  const getHeight = (): Promise<number> => getTranslationSheet(app).evaluate((sheet) => sheet.clientHeight);
  await startReadingText(app);
  const releaseLookups = await blockLookups(app, 'saw');
  await tapWord(app, 'saw');
  const loadingHeight = await getHeight();

  releaseLookups();
  await getTranslation(app).waitFor();

  expect(await getHeight()).toBe(loadingHeight);
});

test('closes on a swipe down', async ({ app }) => {
  await startReadingText(app);
  await tapWord(app, 'house');
  const start = await findTouchPoint(getSourceText(app));

  await app.dragTouch(start, { x: start.x, y: start.y + 150 });

  await expect(getTranslationSheet(app)).toBeHidden();
});

test('asks for another target in a book of the target language', async ({ app, page }) => {
  await startReadingText(app, ['Nad rzeką stał stary dom, w którym mieszkała moja ciotka.'], 'pl');
  await tapWord(app, 'dom');

  await app.tapButton('translation.chooseLanguage');
  await page.getByRole('group', { name: 'Translate to' }).getByRole('button', { name: 'German' }).tap();
  await app.tapButton('common.done');
  await waitForSheetToClose(app);

  await expect(getTranslation(app)).toHaveText('Haus');
});
