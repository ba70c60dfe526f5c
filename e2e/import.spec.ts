import { createEpub, createZip } from '@glosa/book-parser/test';
import {
  blockFileRead,
  getShelfBook,
  getShelfBooks,
  sendIncomingFile,
  startWithLibrary,
} from './test/bookshelf';
import { expect, test } from './test/fixtures';

test('acceptance 2: an imported EPUB appears with its title, author, cover and 0%', async ({ app }) => {
  await app.startSignedIn();

  await app.importFiles({ 'download.epub': await createEpub({ title: 'Emma', author: 'Jane Austen' }) });

  await expect(getShelfBooks(app)).toHaveText(['Emma Jane Austen Unread 0%'], { useInnerText: true });
  await expect(getShelfBook(app, 'Emma').locator('img')).toHaveJSProperty('naturalWidth', 60);
});

test('acceptance 3: a ZIP with two TXT files adds two books', async ({ app }) => {
  await app.startSignedIn();

  await app.importFiles({
    'books.zip': await createZip({ 'Lalka.txt': 'Rok 1878.', 'en/Emma.txt': 'Emma Woodhouse.' }),
  });

  await expect(getShelfBooks(app)).toHaveText([/Emma/, /Lalka/]);
});

test('acceptance 4: a PDF is refused and leaves the shelf unchanged', async ({ app, page }) => {
  await startWithLibrary(app, [{ title: 'Emma' }]);

  await app.importFiles({ 'paper.pdf': '%PDF-1.7' });

  await expect(page.getByRole('alert')).toHaveText('PDF support is coming soon');
  await expect(getShelfBooks(app)).toHaveText([/Emma/]);
});

test('a duplicate opens the existing book', async ({ app, page }) => {
  await app.startSignedIn();
  await app.importFiles({ 'Emma.txt': 'She was handsome and clever.' });
  await getShelfBook(app, 'Emma').waitFor();

  await app.importFiles({ 'Copy.TXT': 'She was handsome and clever.' });

  await expect(page.getByRole('alert')).toHaveText('Already on your shelf');
  await expect(page.getByText('handsome', { exact: true })).toBeVisible();
});

test('the summary names the cause for each file that was not added', async ({ app, page }) => {
  await app.startSignedIn();

  await app.importFiles({ 'truncated.epub': 'PK', 'Emma.txt': 'Same text.', 'Copy.txt': 'Same text.' });
  await page.getByText('Added: 1 · Already there: 1 · Not added: 1').tap();

  await expect(page.getByRole('dialog')).toContainText(
    /truncated\.epub.*Could not open this book.*Copy\.txt.*Already on your shelf/,
  );
});

test('Cancel ends an import and keeps the complete books', async ({ app, page }) => {
  await app.startSignedIn();
  await blockFileRead(app, 'Lalka.txt');
  await app.importFiles({ 'Emma.txt': 'Emma Woodhouse.', 'Lalka.txt': 'Rok 1878.' });
  await page.getByText('Importing 2 of 2').waitFor();

  await app.tapButton('common.cancel');

  await expect(page.getByText('Importing 2 of 2')).toBeHidden();
  await expect(getShelfBooks(app)).toHaveText([/Emma/]);
});

test('a book from another device asks for its file and then opens', async ({ app, page }) => {
  const file = 'She was handsome and clever.';
  await startWithLibrary(app, [{ title: 'Emma', format: 'txt', file }]);
  await expect(getShelfBook(app, 'Emma')).toContainText('On another device');

  await app.openBook('Emma');
  await app.importFiles({ 'pg158.txt': file }, 'bookshelf.missingFile.chooseFile');

  await expect(page.getByText('handsome', { exact: true })).toBeVisible();
});

test('a file opened with Glosa in the Reader is imported on the Bookshelf', async ({ app, page }) => {
  await app.startSignedIn();
  await app.importFiles({ 'Emma.txt': 'She was handsome and clever.' });
  await app.openBook('Emma');
  await page.getByText('handsome', { exact: true }).waitFor();

  await sendIncomingFile(app, 'Lalka.txt', 'Rok 1878.');

  await expect(getShelfBook(app, 'Lalka')).toBeVisible();
});

test('a file opened with Glosa while signed out is imported after the sign-in', async ({ app, page }) => {
  const { email, password } = await app.createAccount();
  await page.goto('/');
  await page.getByLabel('E-mail').fill(email);
  await sendIncomingFile(app, 'Emma.txt', 'Emma Woodhouse.');
  await expect(page.getByRole('alert')).toHaveText('Sign in, and this file will be added to your shelf');

  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).tap();

  await expect(getShelfBooks(app)).toHaveText([/Emma/]);
});
