import { createTestShelf } from '@glosa/dev/test/recordFactories';
import {
  getShelfBook,
  getShelfBooks,
  openBookMenu,
  openMoveToShelfSheet,
  startWithLibrary,
} from './test/bookshelf';
import { expect, test } from './test/fixtures';

const BOOKS = [
  { title: 'Emma', author: 'Jane Austen', lastOpenedAt: 3000 },
  { title: 'Dracula', author: 'Bram Stoker' },
];

test('acceptance 1: an empty shelf offers Import and Browse catalog', async ({ app, page }) => {
  await app.startSignedIn();

  await expect(page.getByRole('heading', { name: 'Your shelf is empty' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import' })).toBeVisible();
  await page.getByRole('button', { name: 'Browse catalog' }).tap();
  await expect(page.getByRole('tab', { name: 'Catalog', selected: true })).toBeVisible();
});

test('the view and the sort order persist across a restart', async ({ app, page }) => {
  await startWithLibrary(app, BOOKS);
  await app.tapButton('bookshelf.showList');
  await page.getByRole('button', { name: 'Sort by' }).tap();
  await page.getByRole('radio', { name: 'Title' }).tap();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });

  await page.reload();

  await expect(getShelfBooks(app)).toHaveText([/Dracula/, /Emma/]);
  await expect(page.getByRole('button', { name: 'Show as a grid' })).toBeVisible();
});

test('deleting a book asks for confirmation', async ({ app, page }) => {
  await startWithLibrary(app, BOOKS);

  await openBookMenu(app, 'Dracula');
  await app.tapButton('common.delete');
  await expect(page.getByText('“Dracula” leaves your shelf on every device.')).toBeVisible();
  await app.tapButton('common.delete');

  await expect(getShelfBooks(app)).toHaveText([/Emma/]);
});

test('a book moves to a shelf that is created from its menu', async ({ app, page }) => {
  await startWithLibrary(app, BOOKS);

  await openBookMenu(app, 'Dracula');
  await openMoveToShelfSheet(app);
  await app.tapButton('bookshelf.shelves.new');
  await page.getByLabel('Shelf name').fill('Gothic');
  await app.tapButton('bookshelf.shelves.create');
  await page.getByRole('button', { name: 'Gothic' }).tap();

  await expect(getShelfBooks(app)).toHaveText([/Dracula/]);
});

test('deleting the selected shelf keeps its books', async ({ app, page }) => {
  const shelf = createTestShelf('Gothic');
  await startWithLibrary(app, [...BOOKS, { title: 'Carmilla', shelfId: shelf.id }], [shelf]);
  await page.getByRole('button', { name: 'Gothic' }).tap();

  await app.tapButton('bookshelf.shelves.manage');
  await app.tapButton('bookshelf.shelves.delete', { name: 'Gothic' });
  await app.tapButton('common.delete');
  await page.getByText('No shelves yet').waitFor();
  await app.tapButton('common.back');

  await expect(getShelfBooks(app)).toHaveCount(3);
});

test('a shelf of 1,000 books mounts only the rows near the viewport', async ({ app, page }) => {
  await startWithLibrary(
    app,
    Array.from({ length: 1000 }, (_, index) => ({ title: `Volume ${index + 1}`, addedAt: index })),
  );

  await expect(async () => {
    await page.getByTestId('book-list').evaluate((list) => (list.scrollTop += list.clientHeight));
    await expect(getShelfBook(app, 'Volume 930')).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [0] });

  expect(await getShelfBooks(app).count()).toBeLessThan(50);
});
