import { resolveLocator } from '@glosa/domain';
import { useMemo } from 'react';
import { useSession } from '../../hooks/contexts';
import { useRecordList } from '../../hooks/useRecords';
import { useShowError } from '../../hooks/useToast';
import { addBookmark, deleteBookmark } from '../../services/reader/bookmarks';
import { isOffsetOnPage } from '../../stores/readerStore';
import { useReader, useReaderState } from './readerContext';

export interface ResolvedBookmark {
  id: string;
  offset: number;
  excerpt: string;
}

interface Bookmarks {
  /** In reading order. */
  bookmarks: ResolvedBookmark[];
  isPageBookmarked: boolean;
  togglePageBookmark: () => void;
  removeBookmark: (bookmark: ResolvedBookmark) => void;
}

export function useBookmarks(): Bookmarks {
  const session = useSession();
  const showError = useShowError();
  const { bookId, source } = useReader();
  const page = useReaderState((state) => state.page);
  const { records } = useRecordList('bookmark');
  const bookmarks = useMemo(
    () =>
      records
        .filter((record) => record.bookId === bookId && record.deletedAt === null)
        .map(({ id, excerpt, positionLocator }) => ({
          id,
          excerpt,
          offset: resolveLocator(positionLocator, source.charCount),
        }))
        .sort((first, second) => first.offset - second.offset),
    [bookId, records, source],
  );
  const pageBookmarks = bookmarks.filter(({ offset }) => isOffsetOnPage(page, offset));

  function removeBookmark({ id }: ResolvedBookmark): void {
    deleteBookmark(session, id).catch(showError);
  }

  function togglePageBookmark(): void {
    if (pageBookmarks.length > 0) pageBookmarks.forEach(removeBookmark);
    else addBookmark(session, bookId, page, source.charCount).catch(showError);
  }

  return { bookmarks, isPageBookmarked: pageBookmarks.length > 0, togglePageBookmark, removeBookmark };
}
