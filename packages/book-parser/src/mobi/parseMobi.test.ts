import { describe, expect, it } from 'vitest';
import { createImage, createMobi, MOBI_HTML_PREFIX, type MobiOptions } from '../../test';
import { describeBlocks, listBlocks, listNoteTexts } from '../../test/bookQueries';
import { createHuffmanRecords, createPalmDatabase } from '../../test/mobiRecords';
import { type BookContent, parseBook } from '..';
import { HuffCdicDecoder } from './huffCdic';
import { PalmDatabase } from './palmDatabase';
import { decompressPalmDoc } from './palmDoc';

function parseSample(options: MobiOptions = {}): Promise<BookContent> {
  return parseBook({ fileName: 'book.mobi', bytes: createMobi(options) });
}

describe('MOBI', () => {
  it.each(['utf-8', 'windows-1252'] as const)('reads metadata and text in %s', async (encoding) => {
    const metadata = { title: 'L’Œuvre', author: 'Émile Zola', language: 'fr' };
    const book = await parseSample({ ...metadata, encoding, html: '<p>“Déjà”</p>' });
    expect(book.metadata).toMatchObject(metadata);
    expect(describeBlocks(book)).toEqual(['paragraph: “Déjà”']);
  });

  it.each(['none', 'palmDoc', 'huffCdic'] as const)(
    'joins a character across records with compression %s',
    async (compression) => {
      const text = 'ї'.repeat(5_000);
      expect(describeBlocks(await parseSample({ compression, html: `<p>${text}</p>` }))).toEqual([
        `paragraph: ${text}`,
      ]);
    },
  );

  it('reads the cover', async () => {
    expect((await parseSample()).cover).toEqual({ name: 'cover.png', bytes: createImage() });
  });

  it.each([6, 8] as const)(
    'converts the byte positions of the version %i contents to offsets',
    async (version) => {
      const toc = [
        { title: 'First', markup: '<p>Один' },
        { title: 'Second', markup: '<p>Два' },
      ];
      expect((await parseSample({ version, toc, html: '<p>Один<p>Два' })).toc).toEqual([
        { title: 'First', offset: 0, depth: 0 },
        { title: 'Second', offset: 5, depth: 0 },
      ]);
    },
  );

  it.each([
    [6, `filepos=${MOBI_HTML_PREFIX.length + 96}`],
    [8, 'href="kindle:pos:fid:0000:off:0000000030"'],
  ] as const)('resolves a version %i note link', async (version, attribute) => {
    const html = `${`<p>Word<a ${attribute}>[1]</a></p><p>Text.</p>`.padEnd(96)}<p>The note.</p>`;
    expect(listNoteTexts(await parseSample({ version, html }))).toEqual(['The note.']);
  });

  it.each([
    [6, '<img recindex="00001">'],
    [8, '<img src="kindle:embed:0001?mime=image/png"/>'],
  ] as const)('reads a version %i image', async (version, html) => {
    expect(listBlocks(await parseSample({ version, html }))).toMatchObject([{ type: 'image', width: 60 }]);
  });

  it('reads more unclosed paragraphs than the depth limit', async () => {
    const book = await parseSample({ html: '<mbp:pagebreak><p><font size="3">Text.'.repeat(600) });
    expect(listBlocks(book)).toHaveLength(600);
  });

  it('rejects an encrypted book as DRM', async () => {
    await expect(parseSample({ isEncrypted: true })).rejects.toMatchObject({ code: 'drm_protected' });
  });
});

describe('decompressPalmDoc', () => {
  it.each([
    ['a literal run', [0x02, 0xc3, 0xa9], 'é'],
    ['a space and a letter', [0x61, 0xe2], 'a b'],
    ['an overlapping back reference', [0x61, 0x62, 0x80, 0x12], 'abababa'],
  ])('expands %s', (_name, input, expected) => {
    expect(new TextDecoder().decode(decompressPalmDoc(Uint8Array.from(input)))).toBe(expected);
  });
});

describe('HuffCdicDecoder', () => {
  function createDecoder(compressedPhrase: number[]): HuffCdicDecoder {
    const records = createHuffmanRecords([
      { bytes: [1, 2], isLiteral: true },
      { bytes: compressedPhrase, isLiteral: false },
    ]);
    return new HuffCdicDecoder(new PalmDatabase(createPalmDatabase(records)), 0, 2);
  }

  it('expands a phrase that is compressed in turn', () => {
    expect([...createDecoder([255, 255]).decompressBytes(Uint8Array.of(254))]).toEqual([1, 2, 1, 2]);
  });

  it('rejects a phrase that contains itself', () => {
    expect(() => createDecoder([254]).decompressBytes(Uint8Array.of(254))).toThrow('contains itself');
  });
});
