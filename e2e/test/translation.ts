import { createEpub } from '@glosa/book-parser/test';
import type { TestAccount } from '@glosa/dev/test/apiClient';
import type { Locator } from '@playwright/test';
import type { AppDriver } from './appDriver';

const BOOK_TITLE = 'The Ferry';

const ENGLISH_PARAGRAPHS = [
  'Above the harbour stood the house, its shutters closed against the wind.',
  'I gave it up. She saw the saw by the river.',
  'A moss-covered wall hid two houses from Zyxwq.',
];

/** Signs in, imports a book of one page and opens it. */
export async function startReadingText(
  app: AppDriver,
  paragraphs = ENGLISH_PARAGRAPHS,
  language = 'en',
): Promise<TestAccount> {
  const html = paragraphs.map((paragraph) => `<p>${paragraph}</p>`).join('');
  const account = await app.startSignedIn();
  await app.importFiles({
    'book.epub': await createEpub({
      title: BOOK_TITLE,
      language,
      hasCover: false,
      chapters: [{ title: BOOK_TITLE, html }],
    }),
  });
  await app.openBook(BOOK_TITLE);
  await app.page.getByTestId('reader-page').waitFor();
  return account;
}

export function getTranslationSheet({ page }: AppDriver): Locator {
  return page.getByTestId('translation-sheet');
}

export function getSourceText({ page }: AppDriver): Locator {
  return page.getByTestId('translation-source');
}

export function getTranslation({ page }: AppDriver): Locator {
  return page.getByTestId('translation-result');
}

export async function saveShownWord(app: AppDriver): Promise<void> {
  await app.tapButton('translation.save');
  await app.page.getByRole('button', { name: app.getText('translation.saved') }).waitFor();
}

/** Holds the look-ups of `text` until the returned function is called. */
export async function blockLookups({ page }: AppDriver, text: string): Promise<() => void> {
  let releaseLookups = (): void => undefined;
  const release = new Promise<void>((resolve) => (releaseLookups = resolve));
  await page.route('**/translate', async (route) => {
    if (route.request().postDataJSON().text === text) await release;
    await route.fallback();
  });
  return releaseLookups;
}
