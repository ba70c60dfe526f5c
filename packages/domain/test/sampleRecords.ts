import { createBook, createSavedWord, type BookDetails, type WordOrigin } from '../src';

export const USER_ID = '7d3f1c52-9a41-4b6e-8c07-2e5a9b1d4f60';
export const CREATED_AT = 1000;

export const BOOK_DETAILS: BookDetails = {
  title: 'Emma',
  author: 'Jane Austen',
  language: 'en',
  format: 'epub',
  catalogId: null,
  fileHash: 'a1',
};
export const BOOK = createBook(USER_ID, BOOK_DETAILS, CREATED_AT);

export const WORD_ORIGIN: WordOrigin = {
  text: 'house',
  sourceLang: 'en',
  targetLang: 'pl',
  context: 'The old house',
  contextRanges: [{ start: 8, end: 13 }],
  bookId: BOOK.id,
  positionLocator: '',
};
export const WORD = createSavedWord(USER_ID, WORD_ORIGIN, CREATED_AT);

export function createUuid(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}
