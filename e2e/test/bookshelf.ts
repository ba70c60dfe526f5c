import type { TestAccount } from '@glosa/dev/test/apiClient';
import { seedRecords } from '@glosa/dev/test/seedRecords';
import { createBook, updateBook, type Book, type Shelf } from '@glosa/domain';
import type { Locator } from '@playwright/test';
import { createHash } from 'node:crypto';
import type { AppDriver } from './appDriver';

const ADDED_AT = 1000;

export interface BookSeed extends Partial<Book> {
  title: string;
  /** The content whose import attaches the file to this book. */
  file?: Uint8Array | string;
}

export function getShelfBooks({ page }: AppDriver): Locator {
  return page.getByTestId('shelf-book');
}

export function getShelfBook(app: AppDriver, title: string): Locator {
  return getShelfBooks(app).and(app.page.getByLabel(title));
}

/** Holds a finger on the book until its menu appears. */
export async function openBookMenu(app: AppDriver, title: string): Promise<void> {
  const book = getShelfBook(app, title);
  await book.tap({ trial: true });
  const point = await book.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
  const client = await app.page.context().newCDPSession(app.page);
  await client.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });
  await app.page.getByRole('heading', { name: title }).waitFor();
  await client.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
  await client.detach();
}

export async function openMoveToShelfSheet(app: AppDriver): Promise<void> {
  await app.page.getByRole('button', { name: app.getText('bookshelf.menu.moveToShelf') }).tap();
}

function createSeededBook({ user }: TestAccount, { file, ...fields }: BookSeed): Book {
  const fileHash = createHash('sha256')
    .update(file ?? fields.title)
    .digest('hex');
  const details = {
    author: '',
    language: 'en',
    format: 'epub',
    catalogId: null,
    fileHash,
    ...fields,
  } as const;
  return updateBook(createBook(user.id, details, ADDED_AT), fields, ADDED_AT);
}

/** Starts the app with an account whose books were added on another device. */
export async function startWithLibrary(
  app: AppDriver,
  seeds: BookSeed[],
  shelves: Shelf[] = [],
): Promise<void> {
  const account = await app.createAccount();
  const books = seeds.map((seed) => createSeededBook(account, seed));
  await seedRecords(app.api, account.token, 'shelf', shelves);
  await seedRecords(app.api, account.token, 'book', books);
  await app.startSignedIn(account);
  await app.page.getByText(app.getText('bookshelf.bookCount', { count: seeds.length })).waitFor();
}

/** The preview treats a dropped file as "Open with Glosa". */
export async function sendIncomingFile({ page }: AppDriver, fileName: string, text: string): Promise<void> {
  await page.evaluate(
    (file) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([file.text], file.fileName));
      dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    { fileName, text },
  );
}

/** Makes reads of the picked file `fileName` never resolve, which keeps its import in progress. */
export async function blockFileRead({ page }: AppDriver, fileName: string): Promise<void> {
  await page.evaluate((blockedName) => {
    File.prototype.arrayBuffer = function readArrayBuffer() {
      return this.name === blockedName ? new Promise(() => undefined) : Blob.prototype.arrayBuffer.call(this);
    };
  }, fileName);
}
