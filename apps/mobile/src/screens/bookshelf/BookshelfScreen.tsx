import type { Book } from '@glosa/domain';
import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import type { FlatList } from 'react-native';
import { Screen } from '../../components/Screen';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { useLocalization } from '../../hooks/contexts';
import { useBooks, useShelves } from '../../hooks/useLibrary';
import { BookList } from './BookList';
import { BookListToolbar } from './BookListToolbar';
import { BookMenuSheet } from './BookMenuSheet';
import { findCurrentBook } from './bookQuery';
import { BookshelfHeader } from './BookshelfHeader';
import { BookshelfSkeleton } from './BookshelfSkeleton';
import { ContinueReadingCard } from './ContinueReadingCard';
import { EmptyBookshelf } from './EmptyBookshelf';
import { FilterChips } from './FilterChips';
import { ImportProgressBar } from './import/ImportProgressBar';
import { ImportSummaryBar } from './import/ImportSummaryBar';
import { useBookImport } from './import/useBookImport';
import { NoMatchingBooks } from './NoMatchingBooks';
import { TaskProgressBar } from './TaskProgressBar';
import { useBookActions } from './useBookActions';
import { useBookQuery } from './useBookQuery';
import { useIsLibraryLoading } from './useIsLibraryLoading';
import { useLayoutResourcePreload } from './useLayoutResourcePreload';

export function BookshelfScreen(): ReactNode {
  const { getText } = useLocalization();
  const books = useBooks();
  const shelves = useShelves();
  const isLoading = useIsLibraryLoading();
  const { matchingBooks, filter, setFilter, query, setQuery, showAllBooks } = useBookQuery(books, shelves);
  const { openBook, openMenu, selectedBook, menuSheet, missingFileSheet, download } = useBookActions();
  const listRef = useRef<FlatList<Book[]>>(null);
  useScrollToTop(listRef);

  function scrollToTop(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  // A filter, a search or the scroll position could hide the new books.
  const {
    store: importStore,
    summary,
    dismissSummary,
    openPicker,
  } = useBookImport(() => {
    showAllBooks();
    scrollToTop();
  });

  const hasBooks = books.length > 0;
  const currentBook = query === null ? findCurrentBook(books) : undefined;
  useLayoutResourcePreload(currentBook ?? books[0]);
  const downloadingBook = books.find(({ catalogId }) => catalogId && catalogId === download.activeCatalogId);
  const listHeader = (
    <>
      {currentBook && <ContinueReadingCard book={currentBook} onOpenBook={openBook} />}
      <FilterChips shelves={shelves} filter={filter} onChange={setFilter} />
      <BookListToolbar bookCount={matchingBooks.length} />
    </>
  );

  return (
    <Screen isFullWidth>
      <BookshelfHeader
        hasActions={hasBooks || isLoading}
        query={query}
        onChangeQuery={(newQuery) => {
          setQuery(newQuery);
          scrollToTop();
        }}
        onImport={openPicker}
      />
      {hasBooks && (
        <BookList
          ref={listRef}
          books={matchingBooks}
          header={listHeader}
          emptyState={<NoMatchingBooks filter={filter} query={query} onShowAll={showAllBooks} />}
          onOpenBook={openBook}
          onOpenMenu={openMenu}
        />
      )}
      {!hasBooks && (isLoading ? <BookshelfSkeleton /> : <EmptyBookshelf onImport={openPicker} />)}

      <ImportProgressBar store={importStore} />
      {summary && <ImportSummaryBar report={summary} onDismiss={dismissSummary} />}
      {downloadingBook && (
        <TaskProgressBar
          title={getText('bookshelf.downloading')}
          subject={downloadingBook.title}
          percent={download.percent}
          onCancel={download.cancelDownload}
        />
      )}

      {selectedBook && (
        <>
          <BookMenuSheet
            controller={menuSheet}
            book={selectedBook}
            // A download that went on would restore the deleted book.
            onDelete={selectedBook.id === downloadingBook?.id ? download.cancelDownload : undefined}
          />
          <ConfirmSheet
            controller={missingFileSheet}
            title={getText('bookshelf.missingFile.title')}
            message={getText('bookshelf.missingFile.message', {
              title: selectedBook.title,
              format: selectedBook.format.toUpperCase(),
            })}
            confirmLabel={getText('bookshelf.missingFile.chooseFile')}
            onConfirm={() => openPicker(selectedBook.id)}
          />
        </>
      )}
    </Screen>
  );
}
