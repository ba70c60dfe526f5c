import iconv from 'iconv-lite';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createEpub, createFb2, createZip } from '../../test';
import { type ArchiveBook, listArchiveBooks } from '..';
import { LIMITS } from '../limits';

async function listBooks(files: Record<string, string | Uint8Array>): Promise<ArchiveBook[]> {
  return listArchiveBooks({ fileName: 'books.zip', bytes: await createZip(files) });
}

afterEach(() => vi.restoreAllMocks());

describe('listArchiveBooks', () => {
  it('lists the supported files at any depth, without hidden ones', async () => {
    const paths = ['a.txt', 'x/y/B.FB2', 'x\\c.epub', '__MACOSX/a.txt', '._a.txt', '.trash/d.txt', 'e.pdf'];
    const books = await listBooks(Object.fromEntries(paths.map((path) => [path, 'text'])));
    expect(books.map((book) => book.fileName)).toEqual(['a.txt', 'B.FB2', 'c.epub']);
  });

  it('unpacks a .fb2.zip inside the archive', async () => {
    const [book] = await listBooks({ 'library/a.fb2.zip': await createZip({ '123.fb2': createFb2() }) });
    expect({ fileName: book?.fileName, bytes: await book?.readBytes() }).toEqual({
      fileName: 'a.fb2',
      bytes: createFb2(),
    });
  });

  it('lists an EPUB that was renamed to .zip as one book', async () => {
    const books = await listArchiveBooks({
      fileName: 'Emma.epub.zip',
      bytes: await createEpub({ files: { 'OFL.txt': 'Licence' } }),
    });
    expect(books.map((book) => book.fileName)).toEqual(['Emma.epub']);
  });

  it.each([
    ['utf-8', 'Кобзар'],
    ['cp866', 'Война и мир'],
    ['cp852', 'Książę'],
    ['cp850', 'Bohème'],
  ])('decodes an unflagged %s entry name', async (encoding, name) => {
    const encodedName = iconv.encode(name, encoding).toString('latin1');
    const placeholder = 'Q'.repeat(encodedName.length);
    const archive = Buffer.from(await createZip({ [`${placeholder}.txt`]: 'text' })).toString('latin1');
    const bytes = Buffer.from(archive.replaceAll(placeholder, encodedName), 'latin1');
    expect(await listArchiveBooks({ fileName: 'books.zip', bytes })).toMatchObject([
      { fileName: `${name}.txt` },
    ]);
  });

  it('reads the other books when one entry is damaged', async () => {
    const bytes = await createZip({ 'a.txt': 'first '.repeat(50), 'b.txt': 'second' });
    const firstEntryDataOffset = 35;
    bytes.fill(0xff, firstEntryDataOffset, firstEntryDataOffset + 4);
    const [damagedBook, intactBook] = await listArchiveBooks({ fileName: 'books.zip', bytes });
    await expect(damagedBook?.readBytes()).rejects.toMatchObject({ code: 'corrupt_book' });
    expect(new TextDecoder().decode(await intactBook?.readBytes())).toBe('second');
  });

  it('rejects an archive without a book', async () => {
    await expect(listBooks({ 'style.css': '' })).rejects.toMatchObject({ code: 'no_book_in_archive' });
  });

  it.each(['inflatedEntryByteCount', 'inflatedArchiveByteCount'] as const)(
    'stops inflating at %s',
    async (limitName) => {
      vi.spyOn(LIMITS, limitName, 'get').mockReturnValue(50_000);
      const [book] = await listBooks({ 'large.txt': new Uint8Array(50_001) });
      await expect(book?.readBytes()).rejects.toMatchObject({ code: 'limit_exceeded' });
    },
  );

  it('counts nested archives towards inflatedArchiveByteCount', async () => {
    vi.spyOn(LIMITS, 'inflatedArchiveByteCount', 'get').mockReturnValue(50_000);
    const nestedArchive = await createZip({ 'a.fb2': new Uint8Array(30_000) });
    const [firstBook, secondBook] = await listBooks({
      'a.fb2.zip': nestedArchive,
      'b.fb2.zip': nestedArchive,
    });
    await firstBook?.readBytes();
    await expect(secondBook?.readBytes()).rejects.toMatchObject({ code: 'limit_exceeded' });
  });

  it('rejects more entries than archiveEntryCount', async () => {
    vi.spyOn(LIMITS, 'archiveEntryCount', 'get').mockReturnValue(1);
    await expect(listBooks({ 'a.txt': 'a', 'b.txt': 'b' })).rejects.toMatchObject({ code: 'limit_exceeded' });
  });
});
