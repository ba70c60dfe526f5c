import {
  closeSheet,
  dragSlider,
  findTouchPoint,
  waitForSheetToClose,
  waitUntilStable,
} from './test/controls';
import { fetchSyncedRecords } from './test/fetchSyncedRecords';
import { expect, test } from './test/fixtures';
import {
  chooseMenuItem,
  findWordPoint,
  getPageLine,
  openChapter,
  searchInBook,
  selectPhrase,
  startReading,
  swipePage,
  tapPageBlock,
  tapWord,
} from './test/reader';
import { READER_BOOK_TITLE } from './test/readerBook';
import { startReadingText } from './test/translation';

const ARABIC_PARAGRAPHS = ['وصلت السفينة إلى الميناء في المساء. '.repeat(60)];

test('acceptance 5: reopens the app at the middle of the book, with about 50% on the shelf', async ({
  app,
  page,
}) => {
  const account = await startReading(app);
  for (let swipeIndex = 0; swipeIndex < 6; swipeIndex += 1) await swipePage(app);
  // A position reaches the server after it has been stored on the device.
  await expect
    .poll(() => fetchSyncedRecords(app, account, 'book'))
    .toMatchObject([{ progressPercent: 46.3 }]);

  await page.reload();
  await expect(page.getByTestId('shelf-book')).toContainText('46.3%');
  await app.openBook(READER_BOOK_TITLE);

  await expect(getPageLine(app, 'logbook')).toBeInViewport();
});

test('turns the page on a tap in the side margin', async ({ app, page }) => {
  await startReading(app);

  await page.touchscreen.tap(380, 400);

  await expect(page.getByTestId('reader-page-number')).toHaveText('Page 2 of 6');
  await expect(page.getByTestId('reader-page')).toBeInViewport({ ratio: 1 });
});

test('centers the highlight on a word at the end of a justified line', async ({ app, page }) => {
  await startReading(app);

  await tapWord(app, 'harbour');

  const highlightCenter = await findTouchPoint(page.getByTestId('reader-highlight'));
  const wordCenter = await findWordPoint(app, 'harbour');
  expect(Math.abs(highlightCenter.x - wordCenter.x)).toBeLessThan(1);
});

test('selects at most 8 words across lines with a long-press and drag', async ({ app, page }) => {
  await startReading(app);

  await selectPhrase(app, 'rain', 'weathered');

  await expect(page.getByTestId('translation-source')).toHaveText(
    /^rain had thinned to a mist\.? Above the$/,
  );
});

test('shifts the page to keep a word on its last lines above the Translation Sheet', async ({
  app,
  page,
}) => {
  await startReading(app);

  await tapWord(app, 'kitchen');

  await expect(page.getByTestId('translation-sheet')).toBeInViewport({ ratio: 1 });
  await expect(async () => {
    const highlight = await page.getByTestId('reader-highlight').boundingBox();
    const sheet = await page.getByTestId('translation-sheet').boundingBox();
    expect(highlight && highlight.y + highlight.height).toBeLessThan(sheet?.y ?? 0);
  }).toPass();
});

test('keeps the position on screen after a font change and a rotation', async ({ app, page }) => {
  await startReading(app);
  await searchInBook(app, 'saw the lighthouse');
  await page.getByTestId('reader-excerpt').tap();
  await waitForSheetToClose(app);

  await app.tapButton('reader.appearance.title');
  await dragSlider(app, 'reader.appearance.fontSize', 0.99);
  await page.getByText('32 pt').waitFor();
  await closeSheet(app);
  await page.setViewportSize({ width: 844, height: 390 });

  await expect(page.getByTestId('reader-page')).toHaveCSS('width', '844px');
  await expect(getPageLine(app, 'saw')).toBeInViewport();
});

test('goes back after a jump with the slider', async ({ app, page }) => {
  await startReading(app);
  await page.getByTestId('reader-footer').tap();
  await dragSlider(app, 'reader.position.slider', 0.75);
  await closeSheet(app);
  await expect(page.getByTestId('reader-chapter')).toHaveText('IV. The Island');

  await app.tapButton('reader.backTo', { percent: '0%' });

  await expect(page.getByTestId('reader-chapter')).toHaveText('I. The Harbour');
});

test('ignores a tap on the slider while its sheet slides in', async ({ app, page }) => {
  await startReading(app);
  const startTime = Date.now();
  // The sheet's animation reads the clock, so a fixed time holds it just before its end.
  await page.clock.setFixedTime(startTime);
  await page.getByTestId('reader-footer').tap();
  await waitUntilStable(page.getByRole('slider'));
  await page.clock.setFixedTime(startTime + 210);
  await expect(page.getByRole('slider')).toBeInViewport();

  const { x, y } = await findTouchPoint(page.getByRole('slider'), 0.9);
  await page.touchscreen.tap(x, y);

  await page.clock.setSystemTime(startTime + 1000);
  await closeSheet(app);
  await expect(page.getByTestId('reader-percent')).toHaveText('0%');
});

test('returns to a bookmarked page', async ({ app, page }) => {
  await startReading(app);
  await swipePage(app);
  await chooseMenuItem(app, 'reader.bookmarks.add');
  await waitForSheetToClose(app);
  await openChapter(app, 'III. The Chart');

  await app.tapButton('reader.contents.title');
  await page.getByRole('radio', { name: 'Bookmarks' }).tap();
  await page.getByTestId('reader-excerpt').tap();

  await expect(page.getByTestId('reader-page-number')).toHaveText('Page 2 of 6');
});

test('shows a note in a sheet', async ({ app, page }) => {
  await startReading(app);
  await openChapter(app, 'II. The Logbook');

  await tapWord(app, '1');

  await expect(page.getByRole('dialog')).toContainText('Kept by the harbourmaster since 1871.');
});

test('follows an internal link', async ({ app, page }) => {
  await startReading(app);
  await openChapter(app, 'II. The Logbook');

  await tapWord(app, 'island');

  await expect(page.getByTestId('reader-chapter')).toHaveText('IV. The Island');
});

test('zooms an enlarged image with a double tap', async ({ app, page }) => {
  await startReading(app);
  await openChapter(app, 'III. The Chart');
  await tapPageBlock(app, 'A chart of the coast');
  const image = page.getByRole('dialog').getByRole('img', { name: 'A chart of the coast' });
  const { x, y } = await findTouchPoint(image);

  await page.touchscreen.tap(x, y);
  await page.touchscreen.tap(x, y);

  await expect.poll(() => image.boundingBox()).toMatchObject({ width: 975 });
});

test('turns the page of an Arabic book with a swipe to the right', async ({ app, page }) => {
  await startReadingText(app, ARABIC_PARAGRAPHS, 'ar');

  await app.dragTouch({ x: 60, y: 200 }, { x: 280, y: 200 });

  await expect(page.getByTestId('reader-page-number')).toHaveText(/^Page 2 of/);
});

test('says that the language is not supported on a tap on Arabic text', async ({ app, page }) => {
  await startReadingText(app, ARABIC_PARAGRAPHS, 'ar');

  await page.touchscreen.tap(200, 200);

  await expect(page.getByText('This language is not supported')).toBeVisible();
});

test('asks before it opens an external link', async ({ app, page }) => {
  await startReading(app);
  await openChapter(app, 'II. The Logbook');

  await tapWord(app, 'almanac');

  await expect(page.getByRole('dialog')).toContainText('Open this link?https://example.com/almanac');
});

test('pauses reading aloud on a tap on a word', async ({ app, page }) => {
  await startReading(app);
  await chooseMenuItem(app, 'reader.readAloud.start');
  await page.getByRole('button', { name: 'Pause' }).waitFor();

  await tapWord(app, 'house');

  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeAttached();
});
