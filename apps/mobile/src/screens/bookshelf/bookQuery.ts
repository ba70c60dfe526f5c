import { getBookStatus, type Book } from '@glosa/domain';
import { foldSearchText } from '@glosa/text';
import type { Preferences } from '../../stores/preferencesStore';

export type BookFilter = { type: 'all' | 'reading' | 'finished' } | { type: 'shelf'; shelfId: string };
export type BookSort = Preferences['bookshelfSort'];

export const ALL_BOOKS_FILTER: BookFilter = { type: 'all' };

/** Adding a book counts as opening it, so that a new book appears at the top. */
function getLastActivityTime({ addedAt, lastOpenedAt }: Book): number {
  return Math.max(addedAt, lastOpenedAt ?? 0);
}

function compareByLastActivity(left: Book, right: Book): number {
  return getLastActivityTime(right) - getLastActivityTime(left) || (left.id < right.id ? -1 : 1);
}

/** Titles follow the alphabet of `language`, with `Part 2` before `Part 10`. */
export function sortBooks(books: Book[], sort: BookSort, language: string): Book[] {
  const collator = new Intl.Collator(language, { numeric: true });
  const comparators: Record<BookSort, (left: Book, right: Book) => number> = {
    lastOpened: compareByLastActivity,
    title: (left, right) => collator.compare(left.title, right.title),
    progress: (left, right) => right.progressPercent - left.progressPercent,
  };
  return [...books].sort(
    (left, right) => comparators[sort](left, right) || compareByLastActivity(left, right),
  );
}

export function filterBooks(books: Book[], filter: BookFilter): Book[] {
  if (filter.type === 'all') return books;
  if (filter.type === 'shelf') return books.filter((book) => book.shelfId === filter.shelfId);
  return books.filter((book) => getBookStatus(book) === filter.type);
}

/** Keeps the books that have every word of `query` in their title or author, ignoring case and accents. */
export function searchBooks(books: Book[], query: string): Book[] {
  const terms = foldSearchText(query).match(/\S+/g);
  if (!terms) return books;
  return books.filter(({ title, author }) => {
    const searchText = foldSearchText(`${title} ${author}`);
    return terms.every((term) => searchText.includes(term));
  });
}

/** Returns the unfinished book that was opened last. */
export function findCurrentBook(books: Book[]): Book | undefined {
  return filterBooks(books, { type: 'reading' }).sort(
    (left, right) => (right.lastOpenedAt ?? 0) - (left.lastOpenedAt ?? 0),
  )[0];
}
