import { parseBook, type BookContent } from '@glosa/book-parser';
import { calculateVocabularyScore, getDifficulty } from '@glosa/server/modules/catalog/difficulty';
import { readEpubFile } from '@glosa/server/modules/catalog/import/epubFiles';
import { CATALOG_DIRECTORY } from '@glosa/server/paths';
import { join } from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import { readBookDefinition } from './bookDefinition';
import { buildEpub } from './epub/buildEpub';

/** Boilerplate, typewriter punctuation and undecoded bytes. */
const SOURCE_ARTIFACT = /Gutenberg|\betext|\[Illustration|["'`\uFFFD]|--|_\p{L}/iu;

function getEpubPath(bookName: string): string {
  return join(CATALOG_DIRECTORY, `${bookName}.epub`);
}

describe.each([
  ['alices-adventures-in-wonderland', /^Chapter/, 12, 'easy'],
  ['emma', /^Chapter/, 55, 'medium'],
  ['leaves-of-grass', /^(?!Title Page)/, 404, 'hard'],
  ['moby-dick', /^Chapter/, 135, 'hard'],
  ['paradise-lost', /^Book/, 12, 'hard'],
  ['persuasion', /^Chapter/, 24, 'medium'],
  ['sense-and-sensibility', /^Chapter/, 50, 'medium'],
  ['songs-of-innocence-and-of-experience', /^(?!Title Page)/, 52, 'medium'],
  ['stories-to-tell-to-children', /^(?!Title Page)/, 53, 'easy'],
  ['the-adventures-of-buster-bear', /^[IVX]+\./, 23, 'easy'],
  ['the-adventures-of-sherlock-holmes', /^[IVX]+\./, 12, 'medium'],
  ['the-ball-and-the-cross', /^[IVX]+\./, 20, 'medium'],
  ['the-man-who-was-thursday', /^Chapter/, 15, 'medium'],
  ['the-parents-assistant', /^(?!Title Page|Chapter)/, 16, 'medium'],
  ['the-sonnets', /^Sonnet/, 154, 'hard'],
  ['the-wisdom-of-father-brown', /^[IVX]+\./, 12, 'medium'],
  ['war-and-peace', /^Chapter/, 365, 'medium'],
])('%s', (bookName, chapterPattern, expectedChapterCount, expectedDifficulty) => {
  let book: BookContent;
  let paragraphs: string[];

  beforeAll(async () => {
    book = await parseBook(await readEpubFile(getEpubPath(bookName)));
    paragraphs = book.sections.flatMap(({ blocks }) => blocks.map((block) => block.text));
  }, 60_000);

  it(`has ${expectedChapterCount} chapters`, () => {
    expect(book.toc.filter(({ title }) => chapterPattern.test(title))).toHaveLength(expectedChapterCount);
  });

  it('has no artifact of its source', () => {
    expect(paragraphs.filter((text) => SOURCE_ARTIFACT.test(text))).toEqual([]);
  });

  it(`is rated ${expectedDifficulty}`, () => {
    expect(getDifficulty(calculateVocabularyScore(paragraphs))).toBe(expectedDifficulty);
  });
});

it('builds the same bytes again', async () => {
  const bookName = 'the-adventures-of-buster-bear';
  const { bytes } = await readEpubFile(getEpubPath(bookName));

  expect((await buildEpub(readBookDefinition(bookName))).equals(bytes)).toBe(true);
});
