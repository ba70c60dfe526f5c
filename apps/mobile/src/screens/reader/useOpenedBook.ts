import { updateBook } from '@glosa/domain';
import { useCallback, useEffect, useState } from 'react';
import { useSession } from '../../hooks/contexts';
import { useShowError } from '../../hooks/useToast';
import { logError } from '../../services/logError';
import { openBook, type OpenedBook } from '../../services/reader/openBook';
import { changeRecord } from '../../services/records/changeRecord';

type OpeningState = { status: 'loading' | 'failed' } | { status: 'opened'; openedBook: OpenedBook };

interface BookOpening {
  state: OpeningState;
  reportReadError: (error: unknown) => void;
  retryOpening: () => void;
}

export function useOpenedBook(bookId: string, previewLocator: string | undefined): BookOpening {
  const session = useSession();
  const showError = useShowError();
  const [state, setState] = useState<OpeningState>({ status: 'loading' });

  const reportReadError = useCallback((error: unknown) => {
    logError(error);
    setState({ status: 'failed' });
  }, []);

  const loadBook = useCallback(() => {
    const locator = previewLocator ?? session.tables.book.getRecord(bookId)?.positionLocator ?? '';
    openBook(session, bookId, locator).then((openedBook) => {
      setState({ status: 'opened', openedBook });
      changeRecord(session, 'book', bookId, (book, now) =>
        updateBook(book, { lastOpenedAt: now }, now),
      ).catch(showError);
    }, reportReadError);
  }, [bookId, previewLocator, reportReadError, session, showError]);
  useEffect(loadBook, [loadBook]);

  function retryOpening(): void {
    setState({ status: 'loading' });
    loadBook();
  }

  return { state, reportReadError, retryOpening };
}
