import type { Book } from '@glosa/domain';
import { useKeepAwake } from 'expo-keep-awake';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useBookLanguagePair } from '../../hooks/useBookLanguagePair';
import { usePageThemeName } from '../../hooks/useReaderAppearance';
import { useSheet } from '../../hooks/useSheet';
import { PAGE_THEMES } from '../../theme/themes';
import { ThemeContext } from '../../theme/useTheme';
import { ReadAloudPlayer } from './bars/ReadAloudPlayer';
import { ReaderFooter } from './bars/ReaderFooter';
import { ReaderTopBar } from './bars/ReaderTopBar';
import { RemotePositionBanner } from './bars/RemotePositionBanner';
import { Pager } from './page/Pager';
import { useReader } from './readerContext';
import { ReaderSheetHost } from './sheets/ReaderSheetHost';
import type { SheetRequest } from './sheets/sheetRequest';
import { TranslationSheet } from './translation/TranslationSheet';
import { useRecordOpening } from './useRecordOpening';

export const ReaderView = memo(function ReaderView({ book }: { book: Book }): ReactNode {
  // Android rejects the deactivation when its activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useRecordOpening(book.id);
  const model = useReader();
  const sourceLanguage = useBookLanguagePair(book).source;
  const [pageThemeName] = usePageThemeName();
  const isPlayerOpen = useStore(model.readAloudStore, (state) => state.language !== null);
  const selection = useStore(model.selectionStore, (state) => state.selection);
  const { clearSelection, highlightSelectionParts } = model.selectionStore.getState();
  const [translationSheetHeight, setTranslationSheetHeight] = useState(0);

  const sheetController = useSheet();
  const { openSheet } = sheetController;
  const [sheetRequest, setSheetRequest] = useState<SheetRequest | null>(null);
  const showSheet = useCallback(
    (request: SheetRequest) => {
      clearSelection();
      setSheetRequest(request);
      openSheet();
    },
    [clearSelection, openSheet],
  );

  return (
    <>
      <ReaderTopBar bookTitle={book.title} onShowSheet={showSheet} />
      <Pager
        bookLanguage={book.language}
        sourceLanguage={sourceLanguage}
        translationSheetHeight={translationSheetHeight}
        onShowSheet={showSheet}
      />
      {isPlayerOpen ? (
        <ReadAloudPlayer />
      ) : (
        <ReaderFooter isFinished={book.finishedAt !== null} onShowSheet={showSheet} />
      )}
      <ThemeContext value={PAGE_THEMES[pageThemeName].sheetTheme}>
        {!model.localLocators.has(book.positionLocator) && (
          <RemotePositionBanner key={book.positionLocator} book={book} />
        )}
        <TranslationSheet
          book={book}
          charCount={model.source.charCount}
          selection={selection}
          onClose={clearSelection}
          onHeightChange={setTranslationSheetHeight}
          onHighlightChange={highlightSelectionParts}
        />
        {sheetRequest && (
          <ReaderSheetHost
            book={book}
            request={sheetRequest}
            controller={sheetController}
            onShowSheet={showSheet}
          />
        )}
      </ThemeContext>
    </>
  );
});
