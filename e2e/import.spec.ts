import { createEpub, createZip } from '@glosa/book-parser/test';
import { getShelfBook, getShelfBooks, sendIncomingFile, startWithLibrary } from './test/bookshelf';
import { expect, test } from './test/fixtures';
import { getPageLine } from './test/reader';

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
  await expect(getPageLine(app, 'handsome')).toBeVisible();
});

test('a book from another device asks for its file and then opens', async ({ app }) => {
  const file = 'She was handsome and clever.';
  await startWithLibrary(app, [{ title: 'Emma', format: 'txt', file }]);
  await expect(getShelfBook(app, 'Emma')).toContainText('On another device');

  await app.openBook('Emma');
  await app.importFiles({ 'pg158.txt': file }, 'bookshelf.missingFile.chooseFile');

  await expect(getPageLine(app, 'handsome')).toBeVisible();
});

test('a file opened with Glosa in the Reader is imported on the Bookshelf', async ({ app }) => {
  await app.startSignedIn();
  await app.importFiles({ 'Emma.txt': 'She was handsome and clever.' });
  await app.openBook('Emma');
  await getPageLine(app, 'handsome').waitFor();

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
