import { useCallback, useEffect, useRef, useState } from 'react';
import { useSignedInNavigation } from '../navigation/routes';
import { downloadCatalogBook } from '../services/books/downloadCatalogBook';
import { useSession } from './contexts';
import { useShowBookError } from './useShowBookError';

export interface CatalogDownload {
  /** Null when no download is running. */
  activeCatalogId: string | null;
  /** An integer from 0 to 100 that covers the transfer and the import. */
  percent: number;
  /**
   * Downloads the book unless it is on this device, then opens the Reader if the screen is still focused.
   * A failure is shown as a toast. A repeated call is ignored, and a call for another book replaces the download.
   */
  openCatalogBook: (catalogId: string, previewLocator?: string) => void;
  cancelDownload: () => void;
}

/** Unmounting cancels the download. */
export function useCatalogDownload(): CatalogDownload {
  const session = useSession();
  const navigation = useSignedInNavigation();
  const showBookError = useShowBookError();
  const [activeCatalogId, setActiveCatalogId] = useState<string | null>(null);
  const [percent, setPercent] = useState(0);
  // The second tap of a double tap can arrive before the state has rendered.
  const activeDownloadRef = useRef<{ catalogId: string; abortController: AbortController } | null>(null);

  const cancelDownload = useCallback(() => {
    activeDownloadRef.current?.abortController.abort();
    activeDownloadRef.current = null;
    setActiveCatalogId(null);
  }, []);

  const openCatalogBook = useCallback(
    (catalogId: string, previewLocator?: string) => {
      if (activeDownloadRef.current?.catalogId === catalogId) return;
      cancelDownload();
      const abortController = new AbortController();
      const { signal } = abortController;
      activeDownloadRef.current = { catalogId, abortController };
      setActiveCatalogId(catalogId);
      setPercent(0);

      function showProgress(fraction: number): void {
        if (!signal.aborted) setPercent(Math.round(fraction * 100));
      }

      function finishDownload(showResult: () => void): void {
        if (signal.aborted) return;
        cancelDownload();
        showResult();
      }

      function openReader(bookId: string): void {
        if (navigation.isFocused()) navigation.navigate('Reader', { bookId, previewLocator });
      }

      downloadCatalogBook(session, catalogId, { signal, onProgress: showProgress }).then(
        (book) => finishDownload(() => openReader(book.id)),
        (error: unknown) => finishDownload(() => showBookError(error)),
      );
    },
    [cancelDownload, navigation, session, showBookError],
  );

  useEffect(() => cancelDownload, [cancelDownload]);

  return { activeCatalogId, percent, openCatalogBook, cancelDownload };
}
