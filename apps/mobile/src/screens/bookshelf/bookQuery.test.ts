import type { Book } from '@glosa/domain';
import { expect, it } from 'vitest';
import { createBookRecord } from '../../../test/bookImport';
import {
  filterBooks,
  findCurrentBook,
  searchBooks,
  sortBooks,
  type BookFilter,
  type BookSort,
} from './bookQuery';

const BOOKS = [
  createBookRecord('Żółw', { author: 'Jan Brzechwa', lastOpenedAt: 20, progressPercent: 60 }),
  createBookRecord('Part 10', { lastOpenedAt: 50, finishedAt: 50, progressPercent: 100, shelfId: 'gothic' }),
  createBookRecord('part 2', { addedAt: 40 }),
  createBookRecord('Emma', { author: 'Jane Austen', lastOpenedAt: 30, progressPercent: 5 }),
];

function listTitles(books: Book[]): string[] {
  return books.map((book) => book.title);
}

it.each<[BookSort, string[]]>([
  ['lastOpened', ['Part 10', 'part 2', 'Emma', 'Żółw']],
  ['title', ['Emma', 'part 2', 'Part 10', 'Żółw']],
  ['progress', ['Part 10', 'Żółw', 'Emma', 'part 2']],
])('sorts by %s', (sort, expectedTitles) => {
  expect(listTitles(sortBooks(BOOKS, sort, 'en'))).toEqual(expectedTitles);
});

it('sorts ch after h in Czech', () => {
  const books = ['Chata', 'Hora', 'Čas'].map((title) => createBookRecord(title));
  expect(listTitles(sortBooks(books, 'title', 'cs'))).toEqual(['Čas', 'Hora', 'Chata']);
});

it.each<[BookFilter, string[]]>([
  [{ type: 'reading' }, ['Żółw', 'Emma']],
  [{ type: 'finished' }, ['Part 10']],
  [{ type: 'shelf', shelfId: 'gothic' }, ['Part 10']],
])('filters by %j', (filter, expectedTitles) => {
  expect(listTitles(filterBooks(BOOKS, filter))).toEqual(expectedTitles);
});

it.each([
  ['ZOLW', ['Żółw']],
  [' austen  emm', ['Emma']],
  ['.*', []],
  [' ', ['Żółw', 'Part 10', 'part 2', 'Emma']],
])('searches titles and authors for %j', (query, expectedTitles) => {
  expect(listTitles(searchBooks(BOOKS, query))).toEqual(expectedTitles);
});

it('continues with the unfinished book that was opened last', () => {
  expect(findCurrentBook(BOOKS)?.title).toBe('Emma');
});
