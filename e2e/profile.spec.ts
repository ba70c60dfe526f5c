import { seedRecords } from '@glosa/dev/test/seedRecords';
import { createReadingHistory, openSettings } from './test/account';
import type { AppDriver } from './test/appDriver';
import { waitUntilStable, selectOption, tapRow } from './test/controls';
import { expect, test } from './test/fixtures';
import { getPageLine, swipePage } from './test/reader';
import { createReaderBook, READER_BOOK_TITLE } from './test/readerBook';

async function startWithHistory(app: AppDriver, pageCounts: number[]): Promise<void> {
  const account = await app.createAccount();
  await seedRecords(app.api, account.token, 'readingDay', createReadingHistory(account.user.id, pageCounts));
  await app.startSignedIn(account);
  await app.openTab('profile');
  await app.page.getByText('Synced just now').waitFor();
}

async function readOnePage(app: AppDriver): Promise<void> {
  await app.openTab('bookshelf');
  await app.importFiles({ 'book.epub': await createReaderBook() });
  await app.openBook(READER_BOOK_TITLE);
  await waitUntilStable(getPageLine(app, 'ferry'));
  await swipePage(app);
  await expect(app.page.getByTestId('reader-page-number')).toHaveText(/^Page 2 of/);
  await app.tapButton('common.back');
  await app.openTab('profile');
}

test('acceptance 8: a page turn extends a streak of 3 that ended yesterday to 4', async ({ app, page }) => {
  await startWithHistory(app, [5, 5, 5, 0]);
  await expect(page.getByTestId('current-streak')).toHaveText('3 days');

  await readOnePage(app);

  await expect(page.getByTestId('current-streak')).toHaveText('4 days');
});

test('acceptance 9: a streak of 5 that ended 3 days ago shows 0, and 1 after a page turn', async ({
  app,
  page,
}) => {
  await startWithHistory(app, [5, 5, 5, 5, 5, 0, 0, 0]);
  await expect(page.getByTestId('current-streak')).toHaveText('0 days');

  await readOnePage(app);

  await expect(page.getByTestId('current-streak')).toHaveText('1 day');
  await expect(page.getByTestId('longest-streak')).toHaveText('5');
});

test('acceptance 12: choosing Czech translates all tab labels', async ({ app, page }) => {
  await app.startSignedIn();
  await openSettings(app);

  await tapRow(app, 'settings.uiLanguage');
  await selectOption(app, 'Čeština');
  await page.getByRole('button', { name: 'Zpět' }).tap();

  await expect(page.getByRole('tab')).toContainText(['Knihovna', 'Katalog', 'Slovník', 'Profil']);
});
