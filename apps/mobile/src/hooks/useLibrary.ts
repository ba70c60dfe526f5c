import type { Book, Shelf } from '@glosa/domain';
import { useMemo } from 'react';
import { useRecordList } from './useRecords';

/** The user's books, without tombstones. */
export function useBooks(): Book[] {
  const { records } = useRecordList('book');
  return useMemo(() => records.filter((book) => book.deletedAt === null), [records]);
}

/** The user's shelves in order of creation, without tombstones. */
export function useShelves(): Shelf[] {
  const { records } = useRecordList('shelf');
  return useMemo(
    () =>
      records
        .filter((shelf) => shelf.deletedAt === null)
        .sort((left, right) => left.createdAt - right.createdAt),
    [records],
  );
}
