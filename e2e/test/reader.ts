import type { TestAccount } from '@glosa/dev/test/apiClient';
import type { MessageKey } from '@glosa/mobile/src/locales/messages';
import type { Locator } from '@playwright/test';
import type { AppDriver, Point } from './appDriver';
import { waitForSheetToClose, waitUntilStable } from './controls';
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

function createWordPattern(word: string): RegExp {
  return new RegExp(`(?<!\\p{L})${word}(?!\\p{L})`, 'u');
}

/** Locates the first line of the current page that contains `word`, or the part of it that has the word's style. */
export function getPageLine(app: AppDriver, word: string): Locator {
  return app.page.getByTestId('reader-page').getByText(createWordPattern(word)).first();
}

/** Waits until the page is still, and returns the center of `word` as the browser has drawn it. */
export async function findWordPoint(app: AppDriver, word: string): Promise<Point> {
  const line = getPageLine(app, word);
  await waitUntilStable(line);
  return line.evaluate(({ firstChild }, pattern) => {
    const match = pattern.exec(firstChild?.nodeValue ?? '');
    if (!firstChild || !match) throw new Error(`line has no text node that matches ${pattern}`);
    const range = document.createRange();
    range.setStart(firstChild, match.index);
    range.setEnd(firstChild, match.index + match[0].length);
    const { x, y, width, height } = range.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  }, createWordPattern(word));
}

export async function tapWord(app: AppDriver, word: string): Promise<void> {
  const { x, y } = await findWordPoint(app, word);
  await app.page.touchscreen.tap(x, y);
}

export async function selectPhrase(app: AppDriver, firstWord: string, lastWord: string): Promise<void> {
  await app.dragTouch(await findWordPoint(app, firstWord), await findWordPoint(app, lastWord), LONG_PRESS_MS);
}

export async function swipePage(app: AppDriver, direction: 'next' | 'previous' = 'next'): Promise<void> {
  const [left, right] = [
    { x: 60, y: 200 },
    { x: 280, y: 200 },
  ];
  await (direction === 'next' ? app.dragTouch(right, left) : app.dragTouch(left, right));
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

/** Taps the center of the paragraph, table or image whose accessibility label contains `label`. */
export async function tapPageBlock(app: AppDriver, label: string): Promise<void> {
  // The labelled element lies under the drawn content.
  await app.page.getByTestId('reader-page').getByLabel(label).tap({ force: true });
}
