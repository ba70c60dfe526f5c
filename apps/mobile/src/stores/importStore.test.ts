import { createEpub, createZip } from '@glosa/book-parser/test';
import { beforeEach, expect, it, vi } from 'vitest';
import type { StoreApi } from 'zustand/vanilla';
import { createPickedFile, createTextFile, listShelvedTitles } from '../../test/bookImport';
import { createTestSession } from '../../test/testDependencies';
import type { PickedFile } from '../services/dependencies';
import type { UserSession } from '../services/session/userSession';
import { createImportStore, type ImportReport, type ImportState } from './importStore';

let session: UserSession;
let store: StoreApi<ImportState>;

beforeEach(async () => {
  session = await createTestSession();
  store = createImportStore(session);
});

function createFile(fileName: string, overrides?: Partial<PickedFile>): PickedFile {
  return createPickedFile(createTextFile(fileName), overrides);
}

async function createArchive(entries: Record<string, string>): Promise<PickedFile> {
  return createPickedFile({ fileName: 'books.ZIP', bytes: await createZip(entries) });
}

function importFiles(...files: PickedFile[]): Promise<ImportReport | null> {
  return store.getState().importFiles(files);
}

function runWhenImporting(fileName: string, action: () => void): void {
  store.subscribe(({ progress }) => progress?.fileName === fileName && action());
}

it('reports each book of an archive and continues after a corrupt one', async () => {
  const archive = await createArchive({
    'a.txt': 'Same.',
    'b.epub': 'PK',
    'c.txt': 'Same.',
    'x/d.txt': 'Other.',
  });

  expect((await importFiles(archive))?.outcomes).toMatchObject([
    { fileName: 'a.txt', status: 'added' },
    { fileName: 'b.epub', status: 'failed', errorCode: 'corrupt_book' },
    { fileName: 'c.txt', status: 'duplicate' },
    { fileName: 'd.txt', status: 'added' },
  ]);
});

it('reports an EPUB that lacks a chapter as incomplete', async () => {
  const chapters = [
    { title: 'One', html: 'Text.' },
    { title: 'Two', html: null },
  ];

  const report = await importFiles(
    createPickedFile({ fileName: 'a.epub', bytes: await createEpub({ chapters }) }),
  );

  expect(report?.outcomes).toMatchObject([{ status: 'incomplete', missingPartCount: 1 }]);
});

it('reports an archive without books', async () => {
  const report = await importFiles(await createArchive({ 'photo.jpg': 'JFIF' }));

  expect(report?.outcomes).toMatchObject([{ errorCode: 'no_book_in_archive' }]);
});

it.each([
  ['paper.PDF', 1, 'pdf_not_supported'],
  ['notes.docx', 1, 'unsupported_format'],
  ['atlas.epub', 100 * 1024 * 1024 + 1, 'file_too_large'],
])('refuses %s of %d bytes without reading it', async (fileName, byteCount, errorCode) => {
  const file = createFile(fileName, { byteCount, readBytes: () => new Promise(() => undefined) });

  expect((await importFiles(file))?.outcomes).toMatchObject([{ errorCode }]);
});

it('continues after a file that the system cannot read', async () => {
  vi.spyOn(console, 'error').mockImplementation(() => undefined);
  const unreadableFile = createFile('a.txt', { readBytes: () => Promise.reject(new Error('EACCES')) });

  const report = await importFiles(unreadableFile, createFile('b.txt'));

  expect(report?.outcomes).toMatchObject([{ errorCode: 'corrupt_book' }, { status: 'added' }]);
});

it('counts the books of an archive once it is open', async () => {
  const counters = new Set<string>();
  store.subscribe(({ progress }) =>
    counters.add(progress ? `${progress.bookNumber}/${progress.bookCount}` : 'idle'),
  );

  await importFiles(await createArchive({ 'a.txt': 'One.', 'b.txt': 'Two.' }), createFile('c.txt'));

  expect([...counters]).toEqual(['1/2', '1/3', '2/3', '3/3', 'idle']);
});

it('appends files to a running batch', async () => {
  const reports = await Promise.all([importFiles(createFile('a.txt')), importFiles(createFile('b.txt'))]);

  expect(reports).toMatchObject([{ outcomes: [{ fileName: 'a.txt' }, { fileName: 'b.txt' }] }, null]);
});

it('keeps the complete books after a cancellation', async () => {
  runWhenImporting('b.txt', store.getState().cancelImport);

  const report = await importFiles(
    await createArchive({ 'a.txt': 'One.', 'b.txt': 'Two.' }),
    createFile('c.txt'),
  );

  expect(report).toMatchObject({ isCanceled: true, outcomes: [{ fileName: 'a.txt' }] });
  expect(listShelvedTitles(session)).toEqual(['a']);
});

it('starts a new batch while a canceled one still waits for its file', async () => {
  void importFiles(createFile('a.txt', { readBytes: () => new Promise(() => undefined) }));
  store.getState().cancelImport();

  expect(await importFiles(createFile('b.txt'))).toMatchObject({
    isCanceled: false,
    outcomes: [{ status: 'added' }],
  });
});

it('stops at a sign-out', async () => {
  runWhenImporting('b.txt', session.dispose);

  await importFiles(createFile('a.txt'), createFile('b.txt'), createFile('c.txt'));

  expect(listShelvedTitles(session)).toEqual(['a']);
});

it('deletes the temporary copies of added, refused and canceled files', async () => {
  const copyNames = new Set(['a.txt', 'b.pdf', 'c.txt', 'd.txt']);
  runWhenImporting('c.txt', store.getState().cancelImport);

  await importFiles(
    ...[...copyNames].map((name) => createFile(name, { deleteCopy: () => copyNames.delete(name) })),
  );

  expect([...copyNames]).toEqual([]);
});
