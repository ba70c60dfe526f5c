import { moveBookPosition } from '@glosa/domain';
import { closeSheet, dragSlider } from '../test/controls';
import { test } from '../test/fixtures';
import {
  chooseMenuItem,
  openChapter,
  searchInBook,
  selectPhrase,
  startReading,
  swipePage,
  tapPageBlock,
  tapWord,
} from '../test/reader';
import { changeBookOnServer, syncUntilVisible } from '../test/remoteChanges';

test('reader pages and appearance', async ({ app, page, captureScreenshot }) => {
  await startReading(app);
  await captureScreenshot('reader-chapter-opening');
  await selectPhrase(app, 'rain', 'Above');
  await captureScreenshot('reader-phrase');
  await app.tapButton('common.close');
  await swipePage(app);
  await captureScreenshot('reader-page');
  await app.tapButton('reader.appearance.title');
  await page.getByRole('radio', { name: app.getText('reader.appearance.sepia') }).tap();
  await captureScreenshot('reader-appearance');
  await page.getByRole('radio', { name: 'Inter' }).tap();
  await dragSlider(app, 'reader.appearance.fontSize', 0.6);
  await closeSheet(app);
  await captureScreenshot('reader-large-sans');
});

test('reader navigation', async ({ app, page, captureScreenshot }) => {
  await startReading(app);
  await app.tapButton('reader.contents.title');
  await captureScreenshot('reader-contents');
  await page.getByRole('radio', { name: app.getText('reader.bookmarks.title') }).tap();
  await captureScreenshot('reader-bookmarks-empty');
  await app.tapButton('reader.bookmarks.add');
  await captureScreenshot('reader-bookmarks');
  await closeSheet(app);
  await page.getByTestId('reader-footer').tap();
  await dragSlider(app, 'reader.position.slider', 0.7);
  await captureScreenshot('reader-position');
  await closeSheet(app);
  await searchInBook(app, '');
  await captureScreenshot('reader-search-empty');
  await page.getByPlaceholder(app.getText('reader.search.title')).fill('zeppelin');
  await captureScreenshot('reader-search-no-match');
  await page.getByPlaceholder(app.getText('reader.search.title')).fill('harbour');
  await captureScreenshot('reader-search');
  await page.getByPlaceholder(app.getText('reader.search.title')).fill('harbourmaster');
  await page.getByTestId('reader-excerpt').tap();
  await captureScreenshot('reader-search-result');
  await swipePage(app);
  await captureScreenshot('reader-finished');
});

test('reader notes, links, tables and images', async ({ app, page, captureScreenshot }) => {
  await startReading(app);
  await openChapter(app, 'II. The Logbook');
  await captureScreenshot('reader-blocks');
  await tapWord(app, '1');
  await captureScreenshot('reader-note');
  await closeSheet(app);
  await tapWord(app, 'almanac');
  await captureScreenshot('reader-external-link');
  await closeSheet(app);
  if ((await page.getByLabel('Northwesterly').count()) === 0) await swipePage(app);
  await page.getByText(app.getText('reader.table.open')).tap();
  await captureScreenshot('reader-table');
  await closeSheet(app);
  await openChapter(app, 'III. The Chart');
  await captureScreenshot('reader-image');
  await tapPageBlock(app, 'A chart of the coast');
  await captureScreenshot('reader-image-viewer');
});

test('reader saved words and landscape', async ({ app, page, viewport, captureScreenshot }) => {
  await startReading(app);
  await tapWord(app, 'shutters');
  await app.tapButton('translation.save');
  await app.tapButton('common.close');
  await captureScreenshot('reader-saved-word');
  if (viewport) await page.setViewportSize({ width: viewport.height, height: viewport.width });
  await captureScreenshot('reader-landscape');
  await tapWord(app, 'house');
  await captureScreenshot('reader-landscape-word');
});

test('reader position from another device', async ({ app, page, captureScreenshot }) => {
  const account = await startReading(app);
  const position = { offset: 64, charCount: 100, isLastPage: false };
  await changeBookOnServer(app, account, (book, now) => moveBookPosition(book, position, now));
  await syncUntilVisible(app, page.getByRole('button', { name: app.getText('reader.position.jump') }));
  await captureScreenshot('reader-other-device');
});

test('reader read aloud', async ({ app, captureScreenshot }) => {
  await startReading(app);
  await chooseMenuItem(app, 'reader.readAloud.start');
  await app.tapButton('reader.readAloud.next');
  await captureScreenshot('reader-read-aloud');
  await app.tapButton('reader.more');
  await captureScreenshot('reader-menu');
});
