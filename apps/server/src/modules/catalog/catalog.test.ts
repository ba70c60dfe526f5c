import type { BookFile } from '@glosa/book-parser';
import { createCatalogFile } from '@glosa/dev/test/createCatalogFile';
import { startTestServer, type TestServer } from '@glosa/dev/test/startTestServer';
import { catalogPageSchema, type CatalogEntry } from '@glosa/domain';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import sharp from 'sharp';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { DatabaseService } from '../../database/database.service';
import { CatalogService } from './catalog.service';
import { createEditionId } from './import/editionKeys';
import { listEpubPaths } from './import/epubFiles';
import { importEdition } from './import/importEdition';
import { importOperatorFiles } from './import/importOperatorFiles';

let server: TestServer;
let database: DatabaseService;

beforeAll(async () => {
  server = await startTestServer();
  database = server.app.get(DatabaseService);
  return server.close;
});

async function searchEntries(query: string): Promise<CatalogEntry[]> {
  return catalogPageSchema.parse((await server.sendRequest('GET', `/catalog?q=${query}`)).body).items;
}

/** Returns the edition's id. */
async function importFile(file: BookFile, origin: 'bundled' | 'operator' = 'operator'): Promise<string> {
  await importEdition(database, file, origin);
  return createEditionId(file.bytes);
}

async function downloadFile(path: string): Promise<Buffer> {
  return Buffer.from(await (await fetch(server.url + path)).arrayBuffer());
}

describe('importEdition', () => {
  it('lists a file once when two imports of it run together', async () => {
    const file = await createCatalogFile({ title: 'Dracula' });

    const outcomes = await Promise.all([
      importEdition(database, file, 'bundled'),
      importEdition(database, file, 'bundled'),
    ]);

    expect(outcomes.sort()).toEqual(['added', 'unchanged']);
    expect(await searchEntries('Dracula')).toHaveLength(1);
  });

  it('gives the row of a listed title to another edition', async () => {
    await importFile(await createCatalogFile({ title: 'Moby-Dick' }), 'bundled');

    const id = await importFile(await createCatalogFile({ title: 'Moby Dick' }));

    expect(await searchEntries('Moby')).toMatchObject([{ id, title: 'Moby Dick' }]);
  });

  it('keeps a replaced edition downloadable', async () => {
    const file = await createCatalogFile({ title: 'Emma' });
    const id = await importFile(file);

    await importFile(await createCatalogFile({ title: 'Emma', text: 'Revised.' }));

    expect((await downloadFile(`/catalog/${id}/epub`)).equals(file.bytes)).toBe(true);
  });

  it("keeps the publication year when the new edition has only the e-book's date", async () => {
    await importFile(await createCatalogFile({ title: 'Kim', date: '1901' }));

    await importFile(await createCatalogFile({ title: 'Kim', date: '2014-05-25' }));

    expect(await searchEntries('Kim')).toMatchObject([{ publicationYear: 1901 }]);
  });

  it("does not replace an operator's edition with a bundled one", async () => {
    const id = await importFile(await createCatalogFile({ title: 'Persuasion' }));

    await importFile(await createCatalogFile({ title: 'Persuasion', text: 'Rebuilt.' }), 'bundled');

    expect(await searchEntries('Persuasion')).toMatchObject([{ id }]);
  });

  it('refuses a book that lacks a chapter', async () => {
    const file = await createCatalogFile({ chapters: [{ title: 'One', html: null }] });

    await expect(importFile(file)).rejects.toThrow("The archive lacks 1 of the spine's documents");
  });

  it('typesets a cover for a book without one', async () => {
    const id = await importFile(await createCatalogFile({ title: 'Walden', hasCover: false }));

    const cover = await downloadFile(`/catalog/${id}/cover`);

    expect(await sharp(cover).metadata()).toMatchObject({ format: 'jpeg', width: 600, height: 900 });
  });
});

describe('importOperatorFiles', () => {
  it('reports a corrupt file and continues', async () => {
    const directory = await mkdtemp(join(tmpdir(), 'glosa-catalog-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    await writeFile(join(directory, 'a.epub'), 'not a ZIP archive');
    await writeFile(join(directory, 'b.EPUB'), (await createCatalogFile({ title: 'Ivanhoe' })).bytes);
    await writeFile(join(directory, '._b.epub'), 'macOS metadata');
    const lines: string[] = [];

    await importOperatorFiles(database, await listEpubPaths(directory), (line) => lines.push(line));

    expect(lines).toEqual([
      expect.stringMatching(/^\[1\/2] failed .*a\.epub \(corrupt_book: /),
      `[2/2] added ${join(directory, 'b.EPUB')}`,
    ]);
  });
});

describe('catalog files', () => {
  it('streams an EPUB of several chunks unchanged', async () => {
    const file = await createCatalogFile({ title: 'Atlas', files: { 'map.bin': randomBytes(1_200_000) } });
    const id = await importFile(file);

    expect((await downloadFile(`/catalog/${id}/epub`)).equals(file.bytes)).toBe(true);
  });

  it.each(['epub', 'cover'])('marks the %s as immutable', async (fileType) => {
    const id = await importFile(await createCatalogFile({ title: 'Candide' }));

    const { headers } = await server.sendRequest('GET', `/catalog/${id}/${fileType}`);

    expect(headers.get('Cache-Control')).toBe('public, max-age=31536000, immutable');
  });

  it("omits the file's cache headers from the error of a failed stream", async () => {
    const id = await importFile(await createCatalogFile({ title: 'Erewhon' }));
    const stream: Readable = new Readable({
      read: () => stream.destroy(new Error('The chunk query failed')),
    });
    vi.spyOn(server.app.get(CatalogService), 'createFileStream').mockReturnValueOnce(stream);

    const { body, headers } = await server.sendRequest('GET', `/catalog/${id}/epub`);

    expect(body).toMatchObject({ code: 'internal_error' });
    expect([headers.get('Cache-Control'), headers.get('ETag')?.includes(id)]).toEqual(['no-store', false]);
  });

  it('answers 304 to a matching If-None-Match', async () => {
    const id = await importFile(await createCatalogFile({ title: 'Utopia' }));
    // Without a Cache-Control header, fetch adds `no-cache` to a conditional request.
    const headers = { 'If-None-Match': `"${id}"`, 'Cache-Control': 'max-age=0' };

    expect((await server.sendRequest('GET', `/catalog/${id}/epub`, { headers })).status).toBe(304);
  });
});
