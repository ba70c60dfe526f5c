import type { Book } from '@glosa/domain';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAppStores, useSession } from '../../hooks/contexts';
import { useCatalogDownload, type CatalogDownload } from '../../hooks/useCatalogDownload';
import { useSheet, type SheetController } from '../../hooks/useSheet';
import { useSignedInNavigation } from '../../navigation/routes';

export interface BookActions {
  /** Opens the Reader. Without the file, it downloads a catalog book and asks for an imported one. */
  openBook: (book: Book) => void;
  openMenu: (book: Book) => void;
  /** The subject of both sheets, as it was when one opened, so that a sheet does not change while it closes. */
  selectedBook: Book | null;
  menuSheet: SheetController;
  missingFileSheet: SheetController;
  download: CatalogDownload;
}

/** `openBook` and `openMenu` are stable, so that the memoized cells do not render again. */
export function useBookActions(): BookActions {
  const { localBooks } = useSession();
  const { toast } = useAppStores();
  const navigation = useSignedInNavigation();
  const [selectedBook, setSelectedBook] = useState<Book | null>(null);
  const download = useCatalogDownload();
  const menuSheet = useSheet();
  const missingFileSheet = useSheet();
  const { openCatalogBook } = download;
  const { openSheet: openMenuSheet } = menuSheet;
  const { openSheet: openMissingFileSheet } = missingFileSheet;

  const openBook = useCallback(
    (book: Book) => {
      Keyboard.dismiss();
      // The toast of an earlier action would cover the page.
      toast.getState().hideToast();
      if (localBooks.getRecord(book.id)) return navigation.navigate('Reader', { bookId: book.id });
      if (book.catalogId !== null) return openCatalogBook(book.catalogId);
      setSelectedBook(book);
      openMissingFileSheet();
    },
    [localBooks, navigation, openCatalogBook, openMissingFileSheet, toast],
  );

  const openMenu = useCallback(
    (book: Book) => {
      Keyboard.dismiss();
      setSelectedBook(book);
      openMenuSheet();
    },
    [openMenuSheet],
  );

  return { openBook, openMenu, selectedBook, menuSheet, missingFileSheet, download };
}
