import { updateBook } from '@glosa/domain';
import { test } from '../test/fixtures';
import { startReading } from '../test/reader';
import { READER_BOOK_TITLE } from '../test/readerBook';
import { changeBookOnServer, syncUntilVisible } from '../test/remoteChanges';

test.use({ expectedLogPattern: /simulated failure|BookFileError/ });

test('reader with slow storage', async ({ app, page, captureScreenshot }) => {
  await startReading(app);
  await app.tapButton('common.back');
  await page.evaluate(() => void (Blob.prototype.text = () => new Promise(() => undefined)));
  await app.openBook(READER_BOOK_TITLE);
  await captureScreenshot('reader-loading');
});

test('reader with unreadable files', async ({ app, page, captureScreenshot }) => {
  await startReading(app);
  await app.tapButton('common.back');
  await page.evaluate(() => {
    Blob.prototype.text = Blob.prototype.arrayBuffer = () => Promise.reject(new Error('simulated failure'));
  });
  await app.openBook(READER_BOOK_TITLE);
  await page.getByText(app.getText('reader.errors.unreadableTitle')).waitFor();
  await captureScreenshot('reader-unreadable');
});

test('reader with a book that another device deleted', async ({ app, page, captureScreenshot }) => {
  const account = await startReading(app);
  await changeBookOnServer(app, account, (book, now) => updateBook(book, { deletedAt: now }, now));
  await syncUntilVisible(app, page.getByText(app.getText('reader.errors.missingFileTitle')));
  await captureScreenshot('reader-missing-file');
});

test('recovery from a render error', async ({ app, page, captureScreenshot }) => {
  await app.startSignedIn();
  await page.evaluate(() => {
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', {
      get() {
        throw new Error('simulated failure');
      },
    });
  });
  await app.openTab('profile');
  await captureScreenshot('recovery');
});
