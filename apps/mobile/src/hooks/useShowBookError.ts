import { useCallback } from 'react';
import { getBookErrorMessageKey } from '../locales/getBookErrorMessageKey';
import { getErrorMessageKey } from '../locales/getErrorMessageKey';
import type { MessageKey } from '../locales/messages';
import { ApiError } from '../services/api/ApiError';
import { getBookErrorCode, isBookError } from '../services/books/BookFileError';
import { logError } from '../services/logError';
import { useLocalization } from './contexts';
import { useShowToast } from './useToast';

function getMessageKey(error: unknown): MessageKey {
  if (!(error instanceof ApiError)) return getBookErrorMessageKey(getBookErrorCode(error));
  return error.code === 'not_found' ? 'bookshelf.errors.notInCatalog' : getErrorMessageKey(error);
}

/** Returns a rejection handler that tells the user why a book could not be downloaded or opened. */
export function useShowBookError(): (error: unknown) => void {
  const showToast = useShowToast();
  const { getText } = useLocalization();
  return useCallback(
    (error) => {
      if (!(error instanceof ApiError) && !isBookError(error)) logError(error);
      showToast({ message: getText(getMessageKey(error)), isError: true });
    },
    [getText, showToast],
  );
}
