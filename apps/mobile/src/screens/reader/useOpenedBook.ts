import { useCallback, useEffect, useState } from 'react';
import { useSession } from '../../hooks/contexts';
import { logError } from '../../services/logError';
import { openBook, type OpenedBook } from '../../services/reader/openBook';

type OpeningState = { status: 'loading' | 'failed' } | { status: 'opened'; openedBook: OpenedBook };

interface BookOpening {
  state: OpeningState;
  reportReadError: (error: unknown) => void;
  retryOpening: () => void;
}

export function useOpenedBook(bookId: string, previewLocator: string | undefined): BookOpening {
  const session = useSession();
  const [state, setState] = useState<OpeningState>({ status: 'loading' });

  const reportReadError = useCallback((error: unknown) => {
    logError(error);
    setState({ status: 'failed' });
  }, []);

  const loadBook = useCallback(() => {
    const locator = previewLocator ?? session.tables.book.getRecord(bookId)?.positionLocator ?? '';
    openBook(session, bookId, locator).then(
      (openedBook) => setState({ status: 'opened', openedBook }),
      reportReadError,
    );
  }, [bookId, previewLocator, reportReadError, session]);
  useEffect(loadBook, [loadBook]);

  function retryOpening(): void {
    setState({ status: 'loading' });
    loadBook();
  }

  return { state, reportReadError, retryOpening };
}
