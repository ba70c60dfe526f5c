import { updateBook } from '@glosa/domain';
import { useEffect } from 'react';
import { useSession } from '../../hooks/contexts';
import { useShowError } from '../../hooks/useToast';
import { changeRecord } from '../../services/records/changeRecord';

/** Sets the book's `lastOpenedAt`. */
export function useRecordOpening(bookId: string): void {
  const session = useSession();
  const showError = useShowError();
  useEffect(() => {
    changeRecord(session, 'book', bookId, (book, now) => updateBook(book, { lastOpenedAt: now }, now)).catch(
      showError,
    );
  }, [bookId, session, showError]);
}
