import { createEpub } from '@glosa/book-parser/test';
import { estimateReadingMinutes, type CatalogEntry } from '@glosa/domain';

const CHAPTER_COUNT = 3;
const PARAGRAPHS_PER_CHAPTER = 20;

export interface FakeCatalogBook extends Pick<
  CatalogEntry,
  'id' | 'title' | 'author' | 'description' | 'subjects' | 'difficulty'
> {
  /** Repeated to fill the chapters. */
  paragraph: string;
}

export const FAKE_CATALOG_BOOKS: FakeCatalogBook[] = [
  {
    id: 'the-house-by-the-river',
    title: 'The House by the River',
    author: 'Ada Marsh',
    description: 'A girl, a cat and a quiet summer beside the water.',
    subjects: ['Children'],
    difficulty: 'easy',
    paragraph: 'The old house stood by the river. Every day the cat slept at the door, and Nell read a book.',
  },
  {
    id: 'a-night-at-sea',
    title: 'A Night at Sea',
    author: 'Émile Carrow',
    description: 'A small crew sails through one long storm.',
    subjects: ['Adventure'],
    difficulty: 'hard',
    paragraph: 'All night the wind drove the sea over the deck, and the water rose until the break of day.',
  },
  {
    id: 'the-locked-door',
    title: 'The Locked Door',
    author: 'Hugh Pendle',
    description: 'A rare book vanishes from a room that nobody entered.',
    subjects: ['Mystery'],
    difficulty: 'medium',
    paragraph: 'Nobody in the house had opened the door that night, yet by morning the book was gone.',
  },
];

export function createCatalogEntry({ paragraph, ...details }: FakeCatalogBook): CatalogEntry {
  return {
    ...details,
    coverUrl: `/catalog/${details.id}/cover`,
    epubUrl: `/catalog/${details.id}/epub`,
    publicationYear: null,
    readingMinutes: estimateReadingMinutes(paragraph.length * PARAGRAPHS_PER_CHAPTER * CHAPTER_COUNT),
  };
}

export function createCatalogEpub({ title, author, paragraph }: FakeCatalogBook): Promise<Uint8Array> {
  const chapters = Array.from({ length: CHAPTER_COUNT }, (_, index) => ({
    title: `Chapter ${index + 1}`,
    html: `<h1>Chapter ${index + 1}</h1>${`<p>${paragraph}</p>`.repeat(PARAGRAPHS_PER_CHAPTER)}`,
  }));
  return createEpub({ title, author, chapters });
}
