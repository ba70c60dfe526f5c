import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { createFb2, createImage, type Fb2Options } from '../../test';
import { describeBlocks, listNoteTexts, listRuns, listTocTitles } from '../../test/bookQueries';
import { type BookContent, parseBook } from '..';

function parseSample(options: Fb2Options = {}): Promise<BookContent> {
  return parseBook({ fileName: 'book.fb2', bytes: createFb2(options) });
}

describe('FB2', () => {
  it.each(['utf-8', 'windows-1251', 'koi8-u', 'utf-16'])('reads metadata in %s', async (encoding) => {
    const metadata = { title: 'Лісова пісня', author: 'Леся Українка', language: 'uk' };
    expect((await parseSample({ ...metadata, encoding })).metadata).toMatchObject(metadata);
  });

  it('reads a file that was saved as UTF-8 under its old declaration', async () => {
    const xml = iconv.decode(createFb2({ title: 'Кобзар', encoding: 'windows-1251' }), 'windows-1251');
    const book = await parseBook({ fileName: 'book.fb2', bytes: new TextEncoder().encode(xml) });
    expect(book.metadata.title).toBe('Кобзар');
  });

  it('counts no missing part in a complete file', async () => {
    expect((await parseSample()).missingPartCount).toBe(0);
  });

  it.each(['the river', 'content-type'])(
    'counts a missing part in a file that ends before "%s"',
    async (text) => {
      const bytes = Buffer.from(createFb2());
      const book = await parseBook({ fileName: 'book.fb2', bytes: bytes.subarray(0, bytes.indexOf(text)) });
      expect(book.missingPartCount).toBe(1);
    },
  );

  it('decodes the cover', async () => {
    expect((await parseSample()).cover).toEqual({ name: 'cover.png', bytes: createImage() });
  });

  it('builds the contents from nested sections, without the notes', async () => {
    const book = await parseSample({
      body: '<section><title><p>Part 1</p><p>Home</p></title><section><title><p>Rain</p></title></section></section>',
      notes: '<section id="n"><title><p>1</p></title><p>A note.</p></section>',
    });
    expect(listTocTitles(book)).toEqual(['Part 1. Home', '  Rain']);
  });

  it.each([
    [
      'a poem',
      '<poem><stanza><v>a</v><v>b</v></stanza><stanza><v>c</v></stanza></poem>',
      ['verse: a\nb', 'verse: c'],
    ],
    ['an epigraph', '<epigraph><p>a</p><text-author>b</text-author></epigraph>', ['quote: a', 'quote: b']],
    ['an image', '<image l:href="#image.png"/>', ['image']],
    ['a table', '<table><tr><td>a</td><td>b</td></tr></table>', ['table: a\tb']],
    ['HTML entities and a bare ampersand', '<p>a&mdash;b & c &amp;lt;</p>', ['paragraph: a—b & c &lt;']],
    ['an empty line after each paragraph', '<p>a</p><empty-line/><p>b</p>', ['paragraph: a', 'paragraph: b']],
  ])('converts %s', async (_name, content, expected) => {
    expect(describeBlocks(await parseSample({ body: `<section>${content}</section>` }))).toEqual(expected);
  });

  it('converts an empty line after several paragraphs to a separator', async () => {
    const book = await parseSample({
      body: '<section><p>a</p><p>b</p><p>c</p><empty-line/><p>d</p></section>',
    });
    expect(describeBlocks(book).slice(2)).toEqual(['paragraph: c', 'separator', 'paragraph: d']);
  });

  it('reads emphasis', async () => {
    const book = await parseSample({ body: '<p><emphasis>a</emphasis> <strong>b</strong></p>' });
    expect(listRuns(book)).toMatchObject([
      { text: 'a', isItalic: true },
      { text: 'b', isBold: true },
    ]);
  });

  it('resolves a link into the notes body as a note', async () => {
    const book = await parseSample({
      body: '<p>Word<a l:href="#n1">1</a></p>',
      notes: '<section id="n1"><p>First.</p><p>More.</p></section><section id="n2"><p>Second.</p></section>',
    });
    expect(listNoteTexts(book)).toEqual(['First.\nMore.']);
  });
});
