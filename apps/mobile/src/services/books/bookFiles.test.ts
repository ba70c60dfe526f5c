import { createEpub, createImage } from '@glosa/book-parser/test';
import { createTestWord } from '@glosa/dev/test/recordFactories';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { countStoredBooks, NO_STORED_BOOKS, ONE_STORED_BOOK } from '../../../test/bookImport';
import { createTestSession } from '../../../test/testDependencies';
import type { FileStorage } from '../dependencies';
import type { UserSession } from '../session/userSession';
import { getBooksDirectory, resolveBookPath } from './bookDirectory';
import { deleteOrphanedBookFiles, readBookManifest, readBookSection } from './bookFiles';
import { deleteBook } from './deleteBook';
import { importBook } from './importBook';

const RECORD_WITHOUT_FILES = { ...NO_STORED_BOOKS, recordCount: 1 };

let session: UserSession;
let fileStorage: FileStorage;
let bookId: string;

beforeEach(async () => {
  vi.spyOn(console, 'error').mockImplementation(() => undefined);
  const bytes = await createEpub({
    chapters: [{ title: 'The House', html: '<p>The old house.</p><img src="map.png"/>' }],
    files: { 'OEBPS/map.png': createImage() },
  });
  session = await createTestSession();
  fileStorage = session.dependencies.fileStorage;
  bookId = (await importBook(session, { fileName: 'house.epub', bytes })).book.id;
});

function overwriteFile(relativePath: string, content: string): Promise<void> {
  return fileStorage.writeFile(resolveBookPath(session, bookId, relativePath), content);
}

describe('reading parsed content', () => {
  it.each(['', '{"charCount":1', '{}'])('rebuilds a manifest whose content is %j', async (content) => {
    await overwriteFile('manifest.json', content);

    expect(await readBookManifest(session, bookId)).toMatchObject({ toc: [{ title: 'The House' }] });
  });

  it('rebuilds a missing section', async () => {
    await fileStorage.deleteDirectory(resolveBookPath(session, bookId, 'sections'));

    expect((await readBookSection(session, bookId, 0)).blocks[0]?.text).toBe('The old house.');
  });

  it('rebuilds the missing images of a section', async () => {
    const imageDirectory = resolveBookPath(session, bookId, 'images');
    await fileStorage.deleteDirectory(imageDirectory);

    await readBookSection(session, bookId, 0);

    expect(await fileStorage.listDirectory(imageDirectory)).toHaveLength(1);
  });

  it('marks the book as not on this device when the original is corrupt too', async () => {
    await overwriteFile('manifest.json', '');
    await overwriteFile('original.epub', 'PK');

    await expect(readBookManifest(session, bookId)).rejects.toMatchObject({ code: 'file_missing' });

    expect(await countStoredBooks(session)).toEqual(RECORD_WITHOUT_FILES);
  });

  it('rebuilds on the next read after a full disk', async () => {
    await overwriteFile('manifest.json', '');
    vi.spyOn(fileStorage, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(readBookManifest(session, bookId)).rejects.toThrow('ENOSPC');

    expect(await readBookManifest(session, bookId)).toMatchObject({ sectionOffsets: [0] });
  });
});

describe('deleteOrphanedBookFiles', () => {
  it('deletes the directory of an import that was killed during the writes', async () => {
    await fileStorage.writeFile(resolveBookPath(session, 'killed-import', 'original.txt'), 'text');

    await deleteOrphanedBookFiles(session);

    expect(await countStoredBooks(session)).toEqual(ONE_STORED_BOOK);
  });

  it('deletes the files of an import that was killed before its record was stored', async () => {
    await session.tables.book.removeRecord(bookId);

    await deleteOrphanedBookFiles(session);

    expect(await countStoredBooks(session)).toEqual(NO_STORED_BOOKS);
  });

  it('marks a book without a directory as not on this device', async () => {
    await fileStorage.deleteDirectory(getBooksDirectory(session));

    await deleteOrphanedBookFiles(session);

    expect(await countStoredBooks(session)).toEqual(RECORD_WITHOUT_FILES);
  });
});

describe('deleteBook', () => {
  it('replaces the record with a tombstone and deletes the files', async () => {
    await deleteBook(session, bookId);

    expect(session.tables.book.getRecord(bookId)?.deletedAt).toEqual(expect.any(Number));
    expect(await countStoredBooks(session)).toEqual(NO_STORED_BOOKS);
  });

  it('keeps the saved words of the book', async () => {
    await session.tables.word.putRecords([{ ...createTestWord(session.user.id, 'house'), bookId }]);

    await deleteBook(session, bookId);

    expect(session.tables.word.listRecords()).toMatchObject([{ text: 'house', bookId, deletedAt: null }]);
  });
});
