import type { TestAccount } from '@glosa/dev/test/apiClient';
import type { MessageKey } from '@glosa/mobile/src/locales/messages';
import type { Locator } from '@playwright/test';
import type { AppDriver, Point } from './appDriver';
import { createReaderBook, READER_BOOK_TITLE } from './readerBook';

const LONG_PRESS_MS = 700;

/** Signs in, imports the sample book and opens it. */
export async function startReading(app: AppDriver, account?: TestAccount): Promise<TestAccount> {
  const signedInAccount = await app.startSignedIn(account);
  await app.importFiles({ 'book.epub': await createReaderBook() });
  await app.openBook(READER_BOOK_TITLE);
  await app.page.getByTestId('reader-page').waitFor();
  return signedInAccount;
}

/** Locates the first occurrence of `word` on the current page, with any punctuation around it. */
export function getPageWord(app: AppDriver, word: string): Locator {
  return app.page
    .getByTestId('reader-page')
    .getByText(new RegExp(`^\\W*${word}\\W*$`))
    .first();
}

/** Waits until the element is still, and returns a point at `widthRatio` of its width. */
export async function findTouchPoint(locator: Locator, widthRatio = 0.5): Promise<Point> {
  await (await locator.elementHandle())?.waitForElementState('stable');
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width * widthRatio, y: box.y + box.height / 2 };
}

/** The boxes of adjacent words overlap, so this taps a point rather than an element. */
export async function tapWord(app: AppDriver, word: string): Promise<void> {
  const { x, y } = await findTouchPoint(getPageWord(app, word));
  await app.page.touchscreen.tap(x, y);
}

export async function selectPhrase(app: AppDriver, firstWord: string, lastWord: string): Promise<void> {
  const start = await findTouchPoint(getPageWord(app, firstWord));
  await app.dragTouch(start, await findTouchPoint(getPageWord(app, lastWord)), LONG_PRESS_MS);
}

export async function swipePage(app: AppDriver, direction: 'next' | 'previous' = 'next'): Promise<void> {
  const [left, right] = [
    { x: 60, y: 200 },
    { x: 280, y: 200 },
  ];
  await (direction === 'next' ? app.dragTouch(right, left) : app.dragTouch(left, right));
}

export async function waitForSheetToClose(app: AppDriver): Promise<void> {
  await app.page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function closeSheet(app: AppDriver): Promise<void> {
  await app.tapButton('common.close');
  await waitForSheetToClose(app);
}

export async function openChapter(app: AppDriver, title: string): Promise<void> {
  await app.tapButton('reader.contents.title');
  await app.page.getByRole('button', { name: title, exact: true }).tap();
  await waitForSheetToClose(app);
}

export async function chooseMenuItem(app: AppDriver, labelKey: MessageKey): Promise<void> {
  await app.tapButton('reader.more');
  await app.tapButton(labelKey);
}

export async function searchInBook(app: AppDriver, query: string): Promise<void> {
  await chooseMenuItem(app, 'reader.search.title');
  await app.page.getByPlaceholder(app.getText('reader.search.title')).fill(query);
}

export async function dragSlider(app: AppDriver, labelKey: MessageKey, ratio: number): Promise<void> {
  const slider = app.page.getByRole('slider', { name: app.getText(labelKey) });
  await app.dragTouch(await findTouchPoint(slider, 0.3), await findTouchPoint(slider, ratio));
}

/** Taps the center of the paragraph, table or image whose accessibility label contains `label`. */
export async function tapPageBlock(app: AppDriver, label: string): Promise<void> {
  // The labelled element lies under the drawn content.
  await app.page.getByTestId('reader-page').getByLabel(label).tap({ force: true });
}
