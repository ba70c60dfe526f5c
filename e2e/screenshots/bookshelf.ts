import { createEpub, createZip } from '@glosa/book-parser/test';
import { createTestShelf } from '@glosa/dev/test/recordFactories';
import type { AppDriver } from '../test/appDriver';
import {
  blockFileRead,
  openBookMenu,
  openMoveToShelfSheet,
  startWithLibrary,
  type BookSeed,
} from '../test/bookshelf';
import { test } from '../test/fixtures';

const GOTHIC_SHELF = createTestShelf('Gothic');
const LONG_SHELF_NAME = 'Nineteenth-century adventures to re-read';
const CHAPTERS = [53, 54, 55].map((chapterNumber) => ({
  title: `Chapter ${chapterNumber}`,
  html: '<p>The old house stood by the river.</p>'.repeat(500),
}));

const LOCAL_BOOKS: BookSeed[] = [
  {
    title: 'Moby-Dick',
    author: 'Herman Melville',
    progressPercent: 42.5,
    positionLocator: '425/1000',
    lastOpenedAt: 9000,
  },
  {
    title: 'Pride and Prejudice',
    author: 'Jane Austen',
    progressPercent: 100,
    lastOpenedAt: 8000,
    finishedAt: 8000,
  },
  {
    title: 'Dracula',
    author: 'Bram Stoker',
    progressPercent: 67.9,
    lastOpenedAt: 7000,
    shelfId: GOTHIC_SHELF.id,
  },
  {
    title: 'The Life and Strange Surprizing Adventures of Robinson Crusoe, of York, Mariner',
    author: '',
    addedAt: 6000,
  },
];
const REMOTE_BOOKS: BookSeed[] = [
  { title: 'The Time Machine', author: 'H. G. Wells', progressPercent: 18.2, lastOpenedAt: 5000 },
  { title: 'Frankenstein', author: 'Mary Shelley', catalogId: 'frankenstein', shelfId: GOTHIC_SHELF.id },
];

async function startWithSampleLibrary(app: AppDriver): Promise<void> {
  const localBooks = await Promise.all(
    LOCAL_BOOKS.map(async (seed) => ({
      ...seed,
      file: await createEpub({ ...seed, hasCover: false, chapters: CHAPTERS }),
    })),
  );
  await startWithLibrary(app, [...localBooks, ...REMOTE_BOOKS], [GOTHIC_SHELF]);
  await app.importFiles(Object.fromEntries(localBooks.map(({ title, file }) => [`${title}.epub`, file])));
  await app.page.getByRole('alert').waitFor();
  await app.page.getByRole('alert').waitFor({ state: 'hidden' });
}

test('bookshelf views', async ({ app, page, captureScreenshot }) => {
  await startWithSampleLibrary(app);
  await captureScreenshot('bookshelf-grid');
  await app.tapButton('bookshelf.showList');
  await captureScreenshot('bookshelf-list');
  await page.getByRole('button', { name: app.getText('bookshelf.sort.heading') }).tap();
  await captureScreenshot('bookshelf-sort');
  await app.tapButton('common.close');
  await app.tapButton('bookshelf.showGrid');
  await app.tapButton('bookshelf.search');
  await page.getByRole('textbox').fill('en');
  await captureScreenshot('bookshelf-search');
  await page.getByRole('textbox').fill('Ulysses');
  await captureScreenshot('bookshelf-no-match');
});

test('bookshelf sheets', async ({ app, page, captureScreenshot }) => {
  await startWithSampleLibrary(app);
  await openBookMenu(app, 'Dracula');
  await captureScreenshot('bookshelf-menu');
  await openMoveToShelfSheet(app);
  await page.getByRole('radio').first().waitFor();
  await captureScreenshot('bookshelf-move');
  await app.tapButton('common.close');
  await openBookMenu(app, 'Dracula');
  await app.tapButton('common.delete');
  await page.getByText(app.getText('bookshelf.menu.deleteTitle')).waitFor();
  await captureScreenshot('bookshelf-delete');
  await app.tapButton('common.cancel');
  await app.openBook('The Time Machine');
  await captureScreenshot('bookshelf-missing-file');
  await app.tapButton('common.cancel');
  await page.route('**/catalog/*/epub', () => undefined);
  await app.openBook('Frankenstein');
  await captureScreenshot('bookshelf-downloading');
});

test('bookshelf import', async ({ app, page, captureScreenshot }) => {
  await page.route('**/books*', () => undefined, { times: 1 });
  await app.startSignedIn();
  await captureScreenshot('bookshelf-loading');
  await page.getByText(app.getText('bookshelf.empty.title')).waitFor();
  await captureScreenshot('bookshelf-empty');
  await app.importFiles({ 'paper.pdf': '%PDF' });
  await captureScreenshot('bookshelf-import-error');
  await app.importFiles({
    'Kobzar.txt': 'Реве та стогне Дніпр широкий.',
    'library.zip': await createZip({
      'Lalka.txt': 'W początkach roku 1878.',
      'Lalka copy.txt': 'W początkach roku 1878.',
      'truncated.epub': 'PK',
    }),
    'paper.pdf': '%PDF',
  });
  await page.getByText(app.getText('bookshelf.summary.title')).waitFor();
  await captureScreenshot('bookshelf-import-summary');
  await page.getByText(app.getText('bookshelf.summary.details')).tap();
  await captureScreenshot('bookshelf-import-details');
  await app.tapButton('common.done');
  await blockFileRead(app, 'War and Peace.epub');
  await app.importFiles({
    'Babička.txt': 'Dávno, dávno již tomu.',
    'War and Peace.epub': await createEpub(),
  });
  await page.getByText('War and Peace.epub').waitFor();
  await captureScreenshot('bookshelf-import-progress');
});

test('bookshelf incomplete import', async ({ app, page, captureScreenshot }) => {
  const chapters = [...CHAPTERS, { title: 'Chapter 56', html: null }, { title: 'Chapter 57', html: null }];
  await app.startSignedIn();
  await app.importFiles({ 'Emma.epub': await createEpub({ title: 'Emma', hasCover: false, chapters }) });
  await page.getByText(app.getText('bookshelf.importing.incomplete', { count: 2 })).waitFor();
  await captureScreenshot('bookshelf-incomplete');
  await app.importFiles({
    'Persuasion.epub': await createEpub({ title: 'Persuasion', hasCover: false, chapters }),
    'Lalka.txt': 'W początkach roku 1878.',
  });
  await page.getByText(app.getText('bookshelf.summary.title')).waitFor();
  await captureScreenshot('bookshelf-incomplete-summary');
  await page.getByText(app.getText('bookshelf.summary.details')).tap();
  await captureScreenshot('bookshelf-incomplete-details');
});

test('bookshelf shelf manager', async ({ app, page, captureScreenshot }) => {
  await startWithLibrary(app, REMOTE_BOOKS);
  await app.tapButton('bookshelf.shelves.manage');
  await captureScreenshot('shelves-empty');
  await app.tapButton('bookshelf.shelves.new');
  await app.tapButton('bookshelf.shelves.create');
  await captureScreenshot('shelves-name-error');
  await page.getByRole('textbox').fill(GOTHIC_SHELF.name);
  await app.tapButton('bookshelf.shelves.create');
  await app.tapButton('bookshelf.shelves.new');
  await page.getByRole('textbox').fill(LONG_SHELF_NAME);
  await app.tapButton('bookshelf.shelves.create');
  await captureScreenshot('shelves-list');
  await app.tapButton('bookshelf.shelves.delete', { name: LONG_SHELF_NAME });
  await captureScreenshot('shelves-delete');
  await app.tapButton('common.cancel');
  await app.tapButton('common.back');
  await page.getByRole('button', { name: GOTHIC_SHELF.name }).tap();
  await captureScreenshot('bookshelf-empty-filter');
});
