import iconv from 'iconv-lite';
import { beforeAll, describe, expect, it } from 'vitest';
import { describeBlocks, getBookText, listBlocks, listRuns, listTocTitles } from '../../test/bookQueries';
import { type BookContent, parseBook } from '..';

const WRAPPED_LINES = [
  'The old house stood by the river, and nobody in the village could',
  'remember who had built it. The miller said that it was there before',
  'London had a bridge, and that its first owner had gone away to the',
  'sea.',
];
const PROSE = WRAPPED_LINES.join('\n');
const PROSE_BLOCK = `paragraph: ${WRAPPED_LINES.join(' ')}`;

const POLISH =
  'Śród takich pól przed laty, nad brzegiem ruczaju, stał dwór szlachecki i świeciły się z daleka pobielane ściany.';
const UKRAINIAN =
  'Реве та стогне Дніпр широкий, сердитий вітер завива, додолу верби гне високі, горами хвилю підійма.';
const FRENCH =
  'Il y a sept ou huit ans, un pauvre ouvrier vivait à Paris avec sa maîtresse, près d’une très belle forêt.';

function parseText(text: string, encoding = 'utf-8'): Promise<BookContent> {
  return parseBook({ fileName: 'My Notes.TXT', bytes: iconv.encode(text, encoding) });
}

describe('TXT encodings', () => {
  it.each([
    ['utf-8', UKRAINIAN],
    ['utf-16', UKRAINIAN],
    ['utf-16le', UKRAINIAN],
    ['utf-16be', POLISH],
    ['windows-1250', POLISH],
    ['iso-8859-2', POLISH],
    ['windows-1251', UKRAINIAN],
    ['windows-1252', FRENCH],
  ])('decodes %s', async (encoding, sentence) => {
    const text = `${sentence}\n`.repeat(10);
    expect(getBookText(await parseText(text, encoding))).toBe(text);
  });

  it.each([
    ['windows-1250', 'Zażółć gęślą jaźń'],
    ['windows-1250', 'Příliš žluťoučký kůň úpěl ďábelské ódy'],
    ['windows-1251', 'Привіт, світе'],
  ])('decodes a short text in %s', async (encoding, text) => {
    expect(getBookText(await parseText(text, encoding))).toBe(`${text}\n`);
  });

  it.each([
    ['windows-1251', ''],
    ['utf-8', '\uFEFF'],
  ])('decodes %s after a long ASCII header', async (encoding, byteOrderMark) => {
    const book = await parseText(
      byteOrderMark + `${PROSE}\n\n`.repeat(100) + `${UKRAINIAN}\n\n`.repeat(10),
      encoding,
    );
    expect(listBlocks(book).at(-1)?.text).toBe(UKRAINIAN);
  });

  it('keeps UTF-8 that has one damaged byte', async () => {
    const bytes = Uint8Array.of(0xff, ...new TextEncoder().encode(UKRAINIAN));
    expect(getBookText(await parseBook({ fileName: 'a.txt', bytes }))).toBe(`\uFFFD${UKRAINIAN}\n`);
  });
});

describe('TXT metadata', () => {
  it('takes the title from the file name', async () => {
    expect((await parseText(UKRAINIAN)).metadata).toMatchObject({ title: 'My Notes', author: '' });
  });

  it('detects the language from the text', async () => {
    expect((await parseText(UKRAINIAN)).metadata.language).toBe('uk');
  });
});

describe('TXT paragraphs', () => {
  it.each(['\n', '\r\n', '\r', '\r\r\n', '\n\n', '\v'])(
    'joins prose that is wrapped with %j',
    async (lineEnding) => {
      const book = await parseText(`${PROSE}\n\n${PROSE}\n`.replaceAll('\n', lineEnding));
      expect(describeBlocks(book)).toEqual([PROSE_BLOCK, PROSE_BLOCK]);
    },
  );

  it.each(['    ', '\t', ''])('separates paragraphs with the indent %j and no blank line', async (indent) => {
    const book = await parseText(`${indent}${PROSE}\r\n`.repeat(300));
    expect(describeBlocks(book)).toEqual(Array.from({ length: 300 }, () => PROSE_BLOCK));
  });

  it('keeps each line of unwrapped text as a paragraph', async () => {
    const book = await parseText(`${FRENCH}\n— Oui.\n— Non.`);
    expect(describeBlocks(book)).toEqual([`paragraph: ${FRENCH}`, 'paragraph: — Oui.', 'paragraph: — Non.']);
  });

  it('keeps the lines of a poem inside prose', async () => {
    const book = await parseText(
      `${PROSE}\n\n  How doth the little crocodile\n    Improve his shining tail\n\n${PROSE}`,
    );
    expect(describeBlocks(book)[1]).toBe('verse: How doth the little crocodile\nImprove his shining tail');
  });

  it('keeps lines of verse that start in lower case', async () => {
    const stanza =
      'Nel mezzo del cammin di nostra vita\nmi ritrovai per una selva oscura,\nché la diritta via era smarrita.';
    expect(describeBlocks(await parseText(stanza))).toEqual([`verse: ${stanza}`]);
  });

  it('keeps a stanza of free verse that has a very long line', async () => {
    const stanza = `I sing the river,\nThe mill${', the bridge and the barge'.repeat(5)},\nThe sea.`;
    expect(describeBlocks(await parseText(stanza))).toEqual([`verse: ${stanza}`]);
  });

  it('joins a short wrapped paragraph whose lines all start with a capital', async () => {
    const lines = WRAPPED_LINES.map((line) => line.charAt(0).toUpperCase() + line.slice(1));
    const book = await parseText(`${PROSE}\n\n${lines.join('\n')}`);
    expect(describeBlocks(book)).toEqual([PROSE_BLOCK, `paragraph: ${lines.join(' ')}`]);
  });

  it('rejoins words that the wrapping hyphenated', async () => {
    const book = await parseText(PROSE.replace('\nremember', ' re-\nmember').replace('\nsea', ' s-\nea'));
    expect(describeBlocks(book)).toEqual([PROSE_BLOCK]);
  });

  it('splits a text without line breaks between sentences', async () => {
    const book = await parseText('It rained. '.repeat(5_000));
    expect(listBlocks(book).map((block) => block.text.length)).toEqual([19_997, 19_997, 15_003]);
  });

  it('converts underscores around words to italics, across lines', async () => {
    const book = await parseText(
      `${PROSE.replace('could\nremember', '_could\nremember_')} See file_name_here.`,
    );
    expect(listRuns(book)).toMatchObject([{ text: 'could remember', isItalic: true }]);
  });
});

describe('TXT headings', () => {
  it.each([
    ['CHAPTER I.\nDown the Rabbit-Hole', 'CHAPTER I. Down the Rabbit-Hole'],
    ['CHAPTER 1\n\nLoomings.', 'CHAPTER 1. Loomings.'],
    ["STAVE I:  MARLEY'S GHOST", "STAVE I: MARLEY'S GHOST"],
    ['Chapter Twenty-One', 'Chapter Twenty-One'],
    ['Chapter 1001', 'Chapter 1001'],
    ['Chapter CXC', 'Chapter CXC'],
    ['Chapter CC', 'Chapter CC'],
    ['Розділ перший', 'Розділ перший'],
    ['Erstes Kapitel', 'Erstes Kapitel'],
    ['II.', 'II.'],
    ['IV. The Man in the Passage', 'IV. The Man in the Passage'],
    ['Epilogue', 'Epilogue'],
    ['\nTHE ORPHANS', 'THE ORPHANS'],
  ])('lists %j in the contents', async (heading, expected) => {
    expect(listTocTitles(await parseText(`${PROSE}\n\n${heading}\n\n${PROSE}`))).toEqual([expected]);
  });

  it.each([
    'Chapter 2 describes the river',
    'Part of it was true.',
    'I did',
    '"NEVER!"',
    '2. Add the flour',
    '1914',
  ])('does not take %j for a heading', async (line) => {
    expect((await parseText(`${PROSE}\n\n${line}\n\n${PROSE}`)).toc).toEqual([]);
  });

  it('finds chapters in a text without blank lines', async () => {
    const book = await parseText(`Chapter 1\n${PROSE}\nChapter 2\n${PROSE}`);
    expect(listTocTitles(book)).toEqual(['Chapter 1', 'Chapter 2']);
  });

  it('nests chapters in parts', async () => {
    const book = await parseText(`PART ONE\n\nChapter 1\n\n${PROSE}\n\nPART TWO\n\nChapter 1\n\n${PROSE}`);
    expect(listTocTitles(book)).toEqual(['PART ONE', '  Chapter 1', 'PART TWO', '  Chapter 1']);
  });

  it.each(['\n', '\n\n'])('ignores a printed table of contents whose lines end in %j', async (separator) => {
    const book = await parseText(
      `Chapter 1. Rain${separator}Chapter 2. Snow\n\nChapter 1\n\n${PROSE}\n\nChapter 2\n\n${PROSE}`,
    );
    expect(listTocTitles(book)).toEqual(['Chapter 1', 'Chapter 2']);
  });
});

describe('a TXT of several batches', () => {
  const chapterNumbers = Array.from({ length: 2_600 }, (_, index) => index + 1);
  const paragraphs = [PROSE, PROSE, PROSE, PROSE];
  let book: BookContent;

  beforeAll(async () => {
    const chapters = chapterNumbers.flatMap((number) => [`Chapter ${number}`, 'Rain', ...paragraphs]);
    book = await parseText(['PART ONE', ...chapters].join('\n\n'));
  });

  it('has every heading and paragraph once', () => {
    const chapterBlocks = chapterNumbers.flatMap((number) => [
      `heading: Chapter ${number}\nRain`,
      ...paragraphs.map(() => PROSE_BLOCK),
    ]);
    expect(describeBlocks(book)).toEqual(['heading: PART ONE', ...chapterBlocks]);
  });

  it('nests its last chapter in the part that its first batch opens', () => {
    expect(listTocTitles(book).at(-1)).toBe('  Chapter 2600. Rain');
  });
});
