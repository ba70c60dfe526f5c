import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createEpub, createFb2, createMobi, createZip } from '../test';
import { listBlocks, listRuns } from '../test/bookQueries';
import {
  type BookContent,
  type BookFile,
  BookParseError,
  isArchiveFileName,
  listArchiveBooks,
  parseBook,
} from '.';

const PARAMETERS = { seed: 20_270_108, numRuns: 150 };

const HTML = `<style>.c > i { font-weight: bold }</style><h1 id="top">Title</h1><img src="cover.png" recindex="1"/>
<p class="c">Één <i>two</i><a href="#n">[1]</a><br/>three &amp; <a href="#top" filepos=12>four</a></p><hr/>
<svg viewBox="0 0 8 4"><title>Map</title><path/></svg><img src="data:,%3Csvg viewBox='0 0 8 4'/>"/>
<ol><li>Item</li></ol><table><tr><td id="cell">a</td><td><a href="#cell">b</a></td></tr></table><p id="n">A note.</p>`;
const FB2_BODY = `<section><title><p>Title</p></title><image l:href="#image.png"/>
<poem><stanza><v>One<a l:href="#n" type="note">1</a></v><v><emphasis>Two</emphasis></v></stanza></poem></section>`;
const TEXT =
  'CHAPTER I.\r\nДім\r\n\r\nThe _old_ house stood by the river, and nobody in the village\r\nknew why.\r\n\r\n* * *\r\n';
const TOC = [
  { title: 'Title', markup: '<h1' },
  { title: 'Notes', markup: '<p id' },
];

const SAMPLE_FILES: BookFile[] = [
  { fileName: 'book.epub', bytes: await createEpub({ chapters: [{ title: 'Title', html: HTML }] }) },
  {
    fileName: 'book.fb2',
    bytes: createFb2({ body: FB2_BODY, notes: '<section id="n"><p>A note.</p></section>' }),
  },
  { fileName: 'palm-doc.mobi', bytes: createMobi({ html: HTML, toc: TOC, compression: 'palmDoc' }) },
  { fileName: 'huff-cdic.mobi', bytes: createMobi({ html: HTML, toc: TOC, compression: 'huffCdic' }) },
  { fileName: 'kf8.mobi', bytes: createMobi({ html: HTML, toc: TOC, version: 8 }) },
  { fileName: 'book.txt', bytes: new TextEncoder().encode(TEXT.repeat(3)) },
  { fileName: 'books.zip', bytes: await createZip({ 'a.txt': TEXT, 'b/Книга.fb2': createFb2() }) },
];

function createDamageArbitrary(bytes: Uint8Array): fc.Arbitrary<Uint8Array> {
  const offset = fc.noBias(fc.nat(bytes.length - 1));
  const byte = fc.oneof(fc.nat(0xff), fc.constantFrom(0, 0x7f, 0x80, 0xff));
  const mutations = fc.array(fc.tuple(offset, byte), { minLength: 1, maxLength: 8 });
  return fc.oneof(
    offset.map((length) => bytes.slice(0, length)),
    mutations.map((changes) => {
      const mutatedBytes = bytes.slice();
      for (const [index, value] of changes) mutatedBytes[index] = value;
      return mutatedBytes;
    }),
  );
}

function expectConsistentBook(book: BookContent): void {
  let offset = 0;
  for (const block of listBlocks(book)) {
    expect(block.offset).toBe(offset);
    expect(block.text).not.toBe('');
    const runEdges = ('runs' in block ? (block.runs ?? []) : []).flatMap((run) => [run.start, run.end]);
    const edges = [0, ...runEdges, block.text.length];
    expect(edges).toEqual([...edges].sort((first, second) => first - second));
    if (block.type === 'image') expect(book.images.map((image) => image.name)).toContain(block.imageName);
    offset += block.text.length + 1;
  }
  expect(book.charCount).toBe(offset);
  const links = listRuns(book).flatMap(({ link }) => (link && link.type !== 'external' ? link : []));
  for (const target of [...book.toc, ...links]) expect(target.offset).toBeLessThan(book.charCount);
}

async function expectBookOrTypedError(file: BookFile): Promise<void> {
  try {
    if (!isArchiveFileName(file.fileName)) return expectConsistentBook(await parseBook(file));
    for (const { fileName, readBytes } of await listArchiveBooks(file)) {
      await expectBookOrTypedError({ fileName, bytes: await readBytes() });
    }
  } catch (error) {
    if (!(error instanceof BookParseError)) throw error;
  }
}

describe('truncated or mutated input', () => {
  it.each(SAMPLE_FILES)(
    'of $fileName ends in a consistent book or a typed error',
    async ({ fileName, bytes }) => {
      const property = fc.asyncProperty(createDamageArbitrary(bytes), (damagedBytes) =>
        expectBookOrTypedError({ fileName, bytes: damagedBytes }),
      );
      await fc.assert(property, PARAMETERS);
    },
  );

  it('of a document inside an intact EPUB ends in a consistent book or a typed error', async () => {
    const property = fc.asyncProperty(
      createDamageArbitrary(new TextEncoder().encode(HTML)),
      async (damagedBytes) =>
        expectBookOrTypedError({
          fileName: 'book.epub',
          bytes: await createEpub({ files: { 'OEBPS/chapter1.xhtml': damagedBytes } }),
        }),
    );
    await fc.assert(property, PARAMETERS);
  });
});
