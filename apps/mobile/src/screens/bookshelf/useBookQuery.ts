import type { Book, Shelf } from '@glosa/domain';
import { useDeferredValue, useMemo, useState } from 'react';
import { useLocalization } from '../../hooks/contexts';
import { usePreference } from '../../hooks/usePreference';
import { ALL_BOOKS_FILTER, filterBooks, searchBooks, sortBooks, type BookFilter } from './bookQuery';

export interface BookQuery {
  matchingBooks: Book[];
  filter: BookFilter;
  setFilter: (filter: BookFilter) => void;
  /** Null while the search field is closed. */
  query: string | null;
  setQuery: (query: string | null) => void;
  showAllBooks: () => void;
}

export function useBookQuery(books: Book[], shelves: Shelf[]): BookQuery {
  const { language } = useLocalization();
  const [sort] = usePreference('bookshelfSort');
  const [selectedFilter, setFilter] = useState(ALL_BOOKS_FILTER);
  const [query, setQuery] = useState<string | null>(null);
  const deferredQuery = useDeferredValue(query ?? '');

  const isShelfDeleted =
    selectedFilter.type === 'shelf' && !shelves.some((shelf) => shelf.id === selectedFilter.shelfId);
  const filter = isShelfDeleted ? ALL_BOOKS_FILTER : selectedFilter;

  const sortedBooks = useMemo(() => sortBooks(books, sort, language), [books, language, sort]);
  const matchingBooks = useMemo(
    () => searchBooks(filterBooks(sortedBooks, filter), deferredQuery),
    [deferredQuery, filter, sortedBooks],
  );

  function showAllBooks(): void {
    setFilter(ALL_BOOKS_FILTER);
    setQuery(null);
  }

  return { matchingBooks, filter, setFilter, query, setQuery, showAllBooks };
}
