import { describe, expect, it } from 'vitest';
import { createEpub, createImage, type EpubOptions } from '../../test';
import { describeBlocks, listBlocks, listNoteTexts } from '../../test/bookQueries';
import { type BookContent, parseBook } from '..';

async function parseSample(options: EpubOptions = {}): Promise<BookContent> {
  return parseBook({ fileName: 'My Book.epub', bytes: await createEpub(options) });
}

function createPackage({
  metadata = '',
  manifest = '',
  chapterHref = 'chapter1.xhtml',
}): Record<string, string> {
  return {
    'OEBPS/content.opf': `<opf:package><opf:metadata>${metadata}</opf:metadata>
      <opf:manifest><opf:item id="c" href="${chapterHref}" media-type="application/xhtml+xml"/>${manifest}</opf:manifest>
      <opf:spine><opf:itemref idref="c"/></opf:spine></opf:package>`,
  };
}

function createEncryptionFile(uri: string, algorithm: string): Record<string, string> {
  return {
    'META-INF/encryption.xml': `<encryption><enc:EncryptedData><enc:EncryptionMethod Algorithm="${algorithm}"/>
      <enc:CipherData><enc:CipherReference URI="${uri}"/></enc:CipherData></enc:EncryptedData></encryption>`,
  };
}

describe('EPUB metadata', () => {
  it('reads the title, the author and the language', async () => {
    const { metadata } = await parseSample({
      title: 'Lalka & inne',
      author: 'Bolesław Prus',
      language: 'pol',
    });
    expect(metadata).toMatchObject({ title: 'Lalka & inne', author: 'Bolesław Prus', language: 'pl' });
  });

  it('takes a missing title from the file name', async () => {
    expect((await parseSample({ title: '' })).metadata.title).toBe('My Book');
  });

  it('prefers the author to a translator who is listed first', async () => {
    const metadata =
      '<dc:creator opf:role="trl">Maude</dc:creator><dc:creator opf:role="aut">Tolstoy</dc:creator>';
    expect((await parseSample({ files: createPackage({ metadata }) })).metadata.author).toBe('Tolstoy');
  });

  it('removes the HTML from a description', async () => {
    const metadata = '<dc:description>&lt;p&gt;One.&lt;/p&gt;&lt;p&gt;Two.&lt;/p&gt;</dc:description>';
    expect((await parseSample({ files: createPackage({ metadata }) })).metadata.description).toBe(
      'One. Two.',
    );
  });

  it.each(['', 'en'])('detects German in a book whose language tag is "%s"', async (language) => {
    const html =
      '<p>Als er eines Morgens aus unruhigen Träumen erwachte, fand er sich in seinem Bett verwandelt.</p>';
    const book = await parseSample({ language, chapters: [{ title: 'Eins', html: html.repeat(20) }] });
    expect(book.metadata.language).toBe('de');
  });
});

describe('EPUB cover', () => {
  const imageItem = '<item id="art" href="art.png" media-type="image/png"/>';
  const svgWrapper = '<svg viewBox="0 0 60 90"><image xlink:href="art.png"/></svg>';

  it.each<[string, EpubOptions]>([
    ['the cover-image property', { hasCover: true }],
    [
      'the cover meta element',
      { files: createPackage({ metadata: '<meta name="cover" content="art"/>', manifest: imageItem }) },
    ],
    ['an SVG wrapper on the first page', { chapters: [{ title: 'Cover', html: svgWrapper }] }],
    [
      'an SVG file that wraps an image',
      {
        files: {
          ...createPackage({ manifest: '<item id="svg" href="art.svg" properties="cover-image"/>' }),
          'OEBPS/art.svg': svgWrapper,
        },
      },
    ],
  ])('is found through %s', async (_source, options) => {
    const book = await parseSample({
      hasCover: false,
      ...options,
      files: { ...options.files, 'OEBPS/art.png': createImage() },
    });
    expect(book.cover).toEqual({ name: 'cover.png', bytes: createImage() });
  });

  it('is null when the declared image is damaged', async () => {
    expect((await parseSample({ files: { 'OEBPS/cover.png': 'damaged' } })).cover).toBeNull();
  });
});

describe('EPUB contents', () => {
  const chapters = [{ title: 'Start', html: '<h1>One</h1><p>Text.</p><h2 id="two">Two</h2>' }];
  const nestedToc = [
    { title: 'First', offset: 0, depth: 0 },
    { title: 'Second', offset: 10, depth: 1 },
  ];

  it('reads nested and fragment entries of the navigation document', async () => {
    const nav = `<nav epub:type="landmarks"><ol><li><a href="chapter1.xhtml">Landmark</a></li></ol></nav>
      <nav epub:type="toc"><ol><li><a href="chapter1.xhtml">First</a>
      <ol><li><a href="chapter1.xhtml#two">Second</a></li></ol></li></ol></nav>`;
    expect((await parseSample({ chapters, files: { 'OEBPS/nav.xhtml': nav } })).toc).toEqual(nestedToc);
  });

  it('reads nested and fragment entries of the NCX', async () => {
    const ncx = `<ncx><navMap><navPoint><navLabel><text>First</text></navLabel><content src="chapter1.xhtml"/>
      <navPoint><navLabel><text>Second</text></navLabel><content src="chapter1.xhtml#two"/></navPoint>
      </navPoint></navMap></ncx>`;
    const manifest = '<item id="ncx" href="toc.ncx" media-type="application/x-dtbncx+xml"/>';
    const book = await parseSample({
      chapters,
      files: { ...createPackage({ manifest }), 'OEBPS/toc.ncx': ncx },
    });
    expect(book.toc).toEqual(nestedToc);
  });

  it('gives a label without a link the position of its first child', async () => {
    const nav =
      '<nav><ol><li><span>Group</span><ol><li><a href="chapter1.xhtml#two">Second</a></li></ol></li></ol></nav>';
    const book = await parseSample({ chapters, files: { 'OEBPS/nav.xhtml': nav } });
    expect(book.toc[0]).toEqual({ title: 'Group', offset: 10, depth: 0 });
  });

  it('replaces a single "Start" entry with the headings', async () => {
    expect((await parseSample({ chapters })).toc.map((entry) => entry.title)).toEqual(['One', 'Two']);
  });

  it('starts a section at each entry', async () => {
    expect((await parseSample({ chapters })).sections.map((section) => section.offset)).toEqual([0, 10]);
  });

  it('splits a long chapter between paragraphs', async () => {
    const html = `<p>${'x'.repeat(999)}</p>`.repeat(120);
    const book = await parseSample({ chapters: [{ title: 'Long', html }] });
    expect(book.sections.map((section) => section.offset)).toEqual([0, 50_000, 100_000]);
  });

  it('turns a paragraph that repeats its entry into a heading', async () => {
    const book = await parseSample({
      chapters: [{ title: 'The Storm', html: '<p class="ct">THE STORM</p>' }],
    });
    expect(describeBlocks(book)).toEqual(['heading: THE STORM']);
  });
});

describe('EPUB references', () => {
  it.each([
    ['Text/my%20chapter.xhtml', 'OEBPS/Text/my chapter.xhtml'],
    ['text/CHAPTER.xhtml', 'OEBPS/Text/chapter.xhtml'],
    ['../100%.xhtml', '100%.xhtml'],
    ['%C3%A9.xhtml', 'OEBPS/e\u0301.xhtml'],
  ])('resolves %s to the entry %s', async (chapterHref, path) => {
    const book = await parseSample({ files: { ...createPackage({ chapterHref }), [path]: '<p>Found.</p>' } });
    expect(describeBlocks(book)).toEqual(['paragraph: Found.']);
  });

  it('reads the documents of the archive when the spine names none of them', async () => {
    const book = await parseSample({ files: createPackage({ chapterHref: 'missing.xhtml' }) });
    expect(describeBlocks(book)).toContain('paragraph: The old house stood by the river.');
  });

  it('resolves a note in another document', async () => {
    const book = await parseSample({
      chapters: [
        { title: 'Text', html: '<p>Word<a epub:type="noteref" href="chapter2.xhtml#n">1</a></p>' },
        { title: 'Notes', html: '<aside id="n"><p>First.</p><p>Second.</p></aside><p>Other.</p>' },
      ],
    });
    expect(listNoteTexts(book)).toEqual(['First.\nSecond.']);
  });

  it('stores an image that is used twice once', async () => {
    const book = await parseSample({
      chapters: [{ title: 'Art', html: '<img src="cover.png" alt="A field"/>'.repeat(2) }],
    });
    expect(book.images.map((image) => image.name)).toEqual(['0.png']);
  });

  it('reads the size and the description of an image', async () => {
    const book = await parseSample({
      chapters: [{ title: 'Art', html: '<img src="cover.png" alt="A field"/>' }],
    });
    expect(listBlocks(book)[0]).toMatchObject({
      imageName: '0.png',
      width: 60,
      height: 90,
      description: 'A field',
    });
  });
});

describe('EPUB with missing files', () => {
  const missingChapter = { title: 'Lost', html: null };

  it('reads the chapters that it has and counts the others', async () => {
    const book = await parseSample({
      chapters: [missingChapter, { title: 'Two', html: 'Found.' }, missingChapter],
    });
    expect(describeBlocks(book)).toEqual(['paragraph: Found.']);
    expect(book.missingPartCount).toBe(2);
  });

  it.each<[string, EpubOptions, number]>([
    ['only its navigation document', { chapters: [missingChapter] }, 1],
    ['its chapter under another name', { files: createPackage({ chapterHref: 'missing.xhtml' }) }, 0],
    ['no file for a font', { files: createPackage({ manifest: '<item id="font" href="font.otf"/>' }) }, 0],
  ])('counts the missing parts of a book that has %s', async (_name, options, expectedCount) => {
    expect((await parseSample(options)).missingPartCount).toBe(expectedCount);
  });
});

describe('EPUB encryption', () => {
  it('rejects encrypted text as DRM', async () => {
    const files = createEncryptionFile('OEBPS/chapter1.xhtml', 'http://www.w3.org/2001/04/xmlenc#aes128-cbc');
    await expect(parseSample({ files })).rejects.toMatchObject({ code: 'drm_protected' });
  });

  it('opens a book with obfuscated fonts', async () => {
    const files = {
      ...createEncryptionFile('OEBPS/font.dat', 'http://www.idpf.org/2008/embedding'),
      'OEBPS/font.dat': 'font',
    };
    expect((await parseSample({ files })).metadata.title).toBe('Test Book');
  });
});
