import { describe, expect, it } from 'vitest';
import { createEpub, createImage } from '../../test';
import { describeBlocks, listBlocks, listNoteTexts, listRuns } from '../../test/bookQueries';
import { SAMPLE_IMAGE_BASE64 } from '../../test/sampleImage';
import { type BookContent, parseBook } from '..';

async function parseHtml(html: string, css = ''): Promise<BookContent> {
  return parseBook({
    fileName: 'book.epub',
    bytes: await createEpub({ css, chapters: [{ title: '?', html }] }),
  });
}

describe('HTML text', () => {
  it.each([
    ['collapses whitespace across elements', '<p> a \n <i> b </i>  c </p>', 'a b c'],
    [
      'joins a drop cap to its word',
      '<p><span style="display:block;float:left">T</span>he end</p>',
      'The end',
    ],
    ['reads a drop cap image as its letter', '<p><img src="cover.png" alt="T"/>he end</p>', 'The end'],
    ['keeps a line break', '<p>one <br/> two</p>', 'one\ntwo'],
    ['composes a combining mark given as an entity', '<p>cafe&#769;</p>', 'café'],
    ['removes invisible characters', '<p>ban&shy;quet&#8288;—&#65279;x</p>', 'banquet—x'],
    ['maps the characters that the fonts lack', '<p>a\u2011b\u202F\u2E3A↩\uFE0E</p>', 'a-b\u00A0——←'],
    [
      'drops scripts and remote images',
      '<script>run()</script><p>a<img src="https://example.com/a.png"/></p>',
      'a',
    ],
    ['reads past a self-closing title or script', '<title/><script src="a.js"/><p>a</p>', 'a'],
    ['drops hidden elements', '<p>a<span style="display: none">b</span><span hidden="">c</span></p>', 'a'],
    ['drops off-screen text', '<h1 style="position: absolute; left: -999em">b</h1><p>a</p>', 'a'],
    ['keeps slightly shifted text', '<p style="position: relative; left: -1em">a</p>', 'a'],
    ['keeps words inside a page marker', '<p>a <span epub:type="pagebreak">word</span></p>', 'a word'],
    ['drops printed page numbers', '<p>a <span class="pagenum">[12]</span>b</p>', 'a b'],
  ])('%s', async (_behavior, html, expected) => {
    expect(describeBlocks(await parseHtml(html))).toEqual([`paragraph: ${expected}`]);
  });

  it('marks right-to-left text', async () => {
    expect(listBlocks(await parseHtml('<p>«שלום עולם»</p>'))).toMatchObject([{ isRightToLeft: true }]);
  });
});

describe('HTML blocks', () => {
  it.each([
    ['unclosed paragraphs', '<p>a<p>b', ['paragraph: a', 'paragraph: b']],
    ['two line breaks in a row', '<div>a<br/> <br/>b</div>', ['paragraph: a', 'paragraph: b']],
    ['a spacer paragraph', '<p>a</p><p>&nbsp;</p>', ['paragraph: a']],
    ['a quotation', '<blockquote><p>a</p></blockquote>', ['quote: a']],
    ['asterisks', '<p>a</p><p>* * *</p>', ['paragraph: a', 'separator']],
    ['consecutive rules', '<p>a</p><hr/><hr/>', ['paragraph: a', 'separator']],
    ['lines split by br', '<p>a<br/>b<br/>c</p>', ['verse: a\nb\nc']],
    [
      'stanzas as paragraphs',
      '<div epub:type="z3998:poem"><p>a<br/>b</p><p>c<br/>d</p></div>',
      ['verse: a\nb', 'verse: c\nd'],
    ],
    [
      'lines as elements',
      '<div class="stanza"><div>a</div><div>b</div></div><p>c</p>',
      ['verse: a\nb', 'paragraph: c'],
    ],
    [
      'lines as styled paragraphs',
      '<p class="Verse">a</p><p class="Verse">b</p><p>c</p>',
      ['verse: a\nb', 'paragraph: c'],
    ],
    ['preformatted text', '<pre>a\nb\n\nc</pre>', ['verse: a\nb', 'verse: c']],
    ['preformatted text with CR line endings', '<pre>a\rb</pre>', ['verse: a\nb']],
    [
      'a data table',
      '<table><tr><td/><td>b</td></tr><tr><td>c</td><td><p>d</p><p>e</p></td></tr></table>',
      ['table: \tb\nc\td e'],
    ],
    ['a layout table', '<table><tr><td><p>a</p><p>b</p></td></tr></table>', ['paragraph: a', 'paragraph: b']],
  ])('converts %s', async (_name, html, expected) => {
    expect(describeBlocks(await parseHtml(html))).toEqual(expected);
  });

  it('joins hard-wrapped prose in preformatted text', async () => {
    const line = 'The old house stood by the river, and nobody in the village could';
    expect(listBlocks(await parseHtml(`<pre>${line}\nremember it.</pre>`))).toMatchObject([
      { text: `${line} remember it.` },
    ]);
  });

  it('splits a long table between rows', async () => {
    const book = await parseHtml(`<table>${'<tr><td>a</td><td>b</td></tr>'.repeat(1_002)}</table>`);
    expect(describeBlocks(book)).toEqual([`table: ${'a\tb\n'.repeat(1_000).trim()}`, 'table: a\tb\na\tb']);
  });

  it('numbers and nests list items', async () => {
    const book = await parseHtml('<ol start="3"><li>a<ul><li>b</li></ul></li><li>\n<p>c</p></li></ol>');
    expect(listBlocks(book)).toMatchObject([
      { text: 'a', marker: '3.', level: 1 },
      { text: 'b', marker: '•', level: 2 },
      { text: 'c', marker: '4.', level: 1 },
    ]);
  });
});

describe('HTML images', () => {
  it.each([
    ['base64', `<img src="data:image/png;base64,${SAMPLE_IMAGE_BASE64}"/>`],
    ['wrapped base64', `<img src="DATA:;base64,${SAMPLE_IMAGE_BASE64.replace(/.{70}/g, '$&\n')}"/>`],
    ['percent-encoded base64', `<img src="data:;base64,${SAMPLE_IMAGE_BASE64.replace(/.{70}/g, '$&%0A')}"/>`],
    ['an SVG wrapper', `<svg><rect/><image xlink:href="data:;base64,${SAMPLE_IMAGE_BASE64}"/></svg>`],
  ])('decodes a data URL with %s', async (_name, html) => {
    expect((await parseHtml(html)).images).toEqual([{ name: '0.png', bytes: createImage() }]);
  });

  it('decodes a data URL with percent-encoded SVG', async () => {
    const book = await parseHtml(`<img src="data:image/svg+xml,%3Csvg viewBox='0 0 8 4'/%3E"/>`);
    expect(listBlocks(book)).toMatchObject([{ imageName: '0.svg', width: 8, height: 4 }]);
  });

  it('converts a damaged data URL to a separator', async () => {
    expect(describeBlocks(await parseHtml('<p>a</p><img src="data:"/>'))).toEqual([
      'paragraph: a',
      'separator',
    ]);
  });

  it.each([
    ['<svg viewBox="0 0 80 40"><title>A map</title><path/></svg>', 80, 40],
    ['<svg:svg width="1in" height="2in"><svg:desc>A map</svg:desc><svg:path/></svg:svg>', 96, 192],
    ['<svg aria-label="A map"><svg><path/></svg></svg>', 300, 150],
  ])('converts %s to an image of %i by %i pixels', async (html, width, height) => {
    expect(listBlocks(await parseHtml(html))).toMatchObject([
      { imageName: '0.svg', width, height, description: 'A map' },
    ]);
  });

  it('stores an inline drawing as a standalone SVG file', async () => {
    const book = await parseHtml(
      '<svg xmlns="x" viewBox="0 0 8 4" epub:type="map" onload="run()"><clipPath/><rect width="100%" id="%41&amp;"/></svg>',
    );
    expect(new TextDecoder().decode(book.images[0]?.bytes)).toBe(
      '<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" viewBox="0 0 8 4">' +
        '<clipPath></clipPath><rect width="100%" id="%41&#38;"></rect></svg>',
    );
  });

  it.each([
    ['a drawing with a label', '<svg><path/><text>b</text></svg>', ['paragraph: b', 'image']],
    ['a drawing of text only', '<svg><text>b</text></svg>', ['paragraph: b']],
    ['a drawing of definitions only', '<svg><defs><path/></defs></svg>', []],
    ['a hidden drawing', '<svg style="display: none"><path/></svg>', []],
  ])('converts %s', async (_name, html, expected) => {
    expect(describeBlocks(await parseHtml(`<p>a</p>${html}`))).toEqual(['paragraph: a', ...expected]);
  });
});

describe('HTML styles', () => {
  it('combines nested emphasis', async () => {
    expect(listRuns(await parseHtml('<p>a <em>b <strong>c</strong></em><sub>2</sub></p>'))).toEqual([
      { start: 2, end: 3, text: 'b', isItalic: true },
      { start: 4, end: 5, text: 'c', isItalic: true, isBold: true },
      { start: 5, end: 6, text: '2', script: 'sub' },
    ]);
  });

  it.each([
    ['.x { font-style: italic }', ['b']],
    ['/* } */ @charset "utf-8"; h1, SPAN.x { font-style: oblique !important }', ['b']],
    ['div p { font-style: italic }', ['a', 'b']],
    ['div > span { font-style: italic }', []],
    ['p { font-style: italic } .x { font-style: normal } span { font-style: italic }', ['a']],
    ['[epub|type~="letter"] span { font-style: italic }', ['b']],
    ['p:first-letter { font-style: italic }', []],
    ['@media print { p { font-style: italic } }', []],
  ])('applies %s', async (css, expected) => {
    const book = await parseHtml('<div epub:type="letter"><p>a <span class="y x">b</span></p></div>', css);
    expect(listRuns(book).map((run) => run.text)).toEqual(expected);
  });

  it('reads weight and alignment from a style element', async () => {
    const book = await parseHtml(
      '<style>.c { text-align: center; font-weight: 700 }</style><div class="c"><p>a</p></div>',
    );
    expect(listBlocks(book)).toMatchObject([{ align: 'center', runs: [{ isBold: true }] }]);
  });

  it('keeps runs on their text inside a table', async () => {
    const book = await parseHtml('<table><tr><td>a</td><td><i>b</i></td></tr></table>');
    expect(listRuns(book)).toMatchObject([{ text: 'b', isItalic: true }]);
  });
});

describe('HTML links', () => {
  it.each([
    ['#end', { type: 'internal', offset: 3 }],
    ['https://example.com/', { type: 'external', url: 'https://example.com/' }],
    ['javascript:run()', undefined],
    ['#missing', undefined],
  ])('resolves %s', async (href, expected) => {
    const book = await parseHtml(`<p><a href="${href}">go</a></p><p id="end">End</p>`);
    expect(listRuns(book)[0]?.link).toEqual(expected);
  });

  it('recognizes notes by their markers, and ends each at the next', async () => {
    const book = await parseHtml(`<p>a<a id="back" href="#n1">[1]</a> b<sup><a href="#n2">2</a></sup></p>
      <p><a name="n1" href="#back">[1]</a> First.</p><p>More.</p><p><a id="n2"/>Second.</p><p>Colophon</p>`);
    expect(listNoteTexts(book)).toEqual(['[1] First.\nMore.', 'Second.']);
  });

  it('keeps a footnote that the book hides', async () => {
    const book = await parseHtml(
      '<p><a href="#n">see</a></p><div class="notes" hidden=""><aside id="n" epub:type="footnote">A note.</aside></div>',
    );
    expect(listNoteTexts(book)).toEqual(['A note.']);
  });
});
