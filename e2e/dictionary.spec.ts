import { createTestBook } from '@glosa/dev/test/recordFactories';
import { seedRecords } from '@glosa/dev/test/seedRecords';
import { catalogPageSchema, createBook, updateBook } from '@glosa/domain';
import { readFile } from 'node:fs/promises';
import { selectSheetOption } from './test/controls';
import {
  answerCard,
  getReviewCard,
  getWordRows,
  searchDictionary,
  startDictionary,
  swipeWordRow,
} from './test/dictionary';
import { fetchSyncedRecords } from './test/fetchSyncedRecords';
import { expect, test } from './test/fixtures';
import { startReading, swipePage, tapWord } from './test/reader';
import { READER_BOOK_TITLE } from './test/readerBook';
import { getTranslation, getTranslationSheet, saveShownWord } from './test/translation';

const HOUSE = { text: 'house', translation: 'dom' };
const TURTLE = { text: 'turtle', translation: 'żółw' };

test('presents a card as text and speech, without its translation', async ({ app }) => {
  await startDictionary(app, [HOUSE]);

  await app.tapButton('dictionary.banner.start');

  await expect(getReviewCard(app)).toContainText('The house is here.');
  await expect(getReviewCard(app)).not.toContainText('dom');
  await app.tapButton('common.pronounce', { text: 'house' });
  await expect.poll(() => app.getSpokenTexts()).toEqual(['house']);
});

test('completes a review round that repeats a card answered with Again', async ({ app, page }) => {
  const account = await startDictionary(app, [HOUSE, TURTLE]);
  await app.tapButton('dictionary.banner.start');

  await answerCard(app, 'again');
  await answerCard(app, 'knewIt');
  await expect(page.getByRole('heading', { name: '2 of 2' })).toBeVisible();
  await expect(getReviewCard(app)).toContainText('house');
  await answerCard(app, 'knewIt');

  await expect(page.getByTestId('review-count')).toHaveText(['1Knew at once', '1Took another try']);
  await app.tapButton('common.done');
  await expect(page.getByText('Nothing to review')).toBeVisible();
  const expectedWord = { needsReview: false, reviewCount: 1 };
  await expect
    .poll(() => fetchSyncedRecords(app, account, 'word'))
    .toMatchObject([expectedWord, expectedWord]);
});

test('practices only the filtered words when none of them is due', async ({ app, page }) => {
  await startDictionary(app, [TURTLE, { text: 'Haus', sourceLang: 'de', knownAt: Date.now() }]);
  await app.tapButton('dictionary.filters.pair');
  await selectSheetOption(app, 'German → Polish');

  await app.tapButton('dictionary.review.practice');

  await expect(page.getByRole('heading', { name: '1 of 1' })).toBeVisible();
  await expect(getReviewCard(app)).toContainText('Haus');
});

test('counts the reviews that two devices made offline', async ({ app, otherApp }) => {
  const account = await startDictionary(app, [HOUSE]);
  await startDictionary(otherApp, [], account);
  for (const device of [app, otherApp]) {
    await device.page.context().setOffline(true);
    await device.tapButton('dictionary.banner.start');
    await answerCard(device, 'knewIt');
    await device.tapButton('common.done');
  }

  for (const device of [app, otherApp]) await device.page.context().setOffline(false);

  await expect.poll(() => fetchSyncedRecords(app, account, 'word')).toMatchObject([{ reviewCount: 2 }]);
});

test('restores a word that was deleted by a swipe', async ({ app, page }) => {
  await startDictionary(app, [HOUSE, TURTLE]);
  await swipeWordRow(app, 'house');
  await page.getByTestId('dictionary-delete').first().tap();
  await expect(getWordRows(app)).toHaveText([/turtle/]);

  await app.tapButton('common.undo');

  await expect(getWordRows(app)).toHaveText([/house/, /turtle/]);
});

test('keeps edits when the app ends while a field has the focus', async ({ app, page }) => {
  await startDictionary(app, [HOUSE]);
  await page.route('**/words*', (route) => route.abort());
  await getWordRows(app).tap();
  await page.getByRole('textbox', { name: 'Translation', exact: true }).fill('chałupa');
  await page.getByRole('textbox', { name: 'Note', exact: true }).pressSequentially('wooden', { delay: 100 });

  await page.reload();
  await app.openTab('dictionary');
  await searchDictionary(app, 'wood');

  await expect(getWordRows(app)).toHaveText([/chałupa/]);
});

test('shows a word in its book without moving the reading position', async ({ app, page }) => {
  await startReading(app);
  await swipePage(app);
  await page.getByText(/^Page 2 of/).waitFor();
  await tapWord(app, 'house');
  await getTranslation(app).waitFor();
  await saveShownWord(app);
  await app.tapButton('common.close');
  await getTranslationSheet(app).waitFor({ state: 'hidden' });
  await swipePage(app);
  await page.getByText(/^Page 3 of/).waitFor();
  await app.tapButton('common.back');
  await app.openTab('dictionary');
  await getWordRows(app).tap();

  await page.getByText('Show in book').tap();
  await expect(page.getByText(/^Page 2 of/)).toBeVisible();
  await app.tapButton('common.back');
  await app.tapButton('common.back');
  await app.openTab('bookshelf');
  await app.openBook(READER_BOOK_TITLE);

  await expect(page.getByText(/^Page 3 of/)).toBeVisible();
});

test('downloads a deleted catalog book to show a word in it', async ({ app, page }) => {
  const account = await app.createAccount();
  const { body } = await app.api.sendRequest('GET', '/catalog?q=wonderland', { token: account.token });
  const details = {
    ...createTestBook(account.user.id),
    catalogId: catalogPageSchema.parse(body).items[0]?.id ?? null,
  };
  const book = updateBook(createBook(account.user.id, details, 1), { deletedAt: 2 }, 2);
  await seedRecords(app.api, account.token, 'book', [book]);
  await startDictionary(app, [{ ...HOUSE, bookId: book.id, positionLocator: '55/100' }], account);
  await getWordRows(app).tap();

  await page.getByText('Download and show in book').tap();

  await expect(page.getByText(/5[45](\.\d)?%/).filter({ visible: true })).toBeVisible();
});

test('mounts only the rows near the viewport of a long list', async ({ app, page }) => {
  await startDictionary(
    app,
    Array.from({ length: 500 }, (_, index) => ({ text: `word${index}` })),
  );
  await page.getByPlaceholder('Search 500 words').waitFor();

  await page.getByTestId('dictionary-list').evaluate((list) => (list.scrollTop = list.scrollHeight));

  await expect(getWordRows(app, 'word499')).toBeInViewport();
  expect(await getWordRows(app).count()).toBeLessThan(70);
});

test('shares the matching words as a CSV file', async ({ app, page }) => {
  await startDictionary(app, [HOUSE, TURTLE]);
  await searchDictionary(app, 'zolw');
  await app.tapButton('dictionary.export.action');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByText('Spreadsheet (CSV)').tap(),
  ]);

  expect(download.suggestedFilename()).toBe('glosa-words.csv');
  expect((await readFile(await download.path(), 'utf8')).split('\r\n')).toEqual([
    expect.stringMatching(/^\uFEFF"Word","Translation",/),
    expect.stringMatching(/^"turtle","żółw",/),
  ]);
});
