import { useEffect, useState } from 'react';
import {
  foldQuery,
  MIN_QUERY_LENGTH,
  searchBook,
  type SearchResult,
} from '../../../services/reader/searchBook';
import { useReader } from '../readerContext';

const DEBOUNCE_DELAY_MS = 250;

export interface BookSearch {
  status: 'idle' | 'searching' | 'done';
  results: SearchResult[];
}

export function useBookSearch(text: string): BookSearch {
  const { source, onReadError } = useReader();
  const query = foldQuery(text);
  const [search, setSearch] = useState<BookSearch & { query: string }>();

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    const timeoutId = setTimeout(() => {
      searchBook(source, query, signal, (results) => setSearch({ query, status: 'searching', results })).then(
        (results) => {
          if (!signal.aborted) setSearch({ query, status: 'done', results });
        },
        onReadError,
      );
    }, DEBOUNCE_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      abortController.abort();
    };
  }, [onReadError, query, source]);

  if (query.length < MIN_QUERY_LENGTH) return { status: 'idle', results: [] };
  return search?.query === query ? search : { status: 'searching', results: [] };
}
