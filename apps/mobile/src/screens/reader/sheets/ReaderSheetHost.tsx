import type { Book } from '@glosa/domain';
import { useState, type ReactNode } from 'react';
import { ReaderAppearanceControls } from '../../../components/ReaderAppearanceControls';
import { Sheet } from '../../../components/sheet/Sheet';
import { ContentsSheet } from './ContentsSheet';
import { ExternalLinkSheet } from './ExternalLinkSheet';
import { ImageViewer } from './ImageViewer';
import { MenuSheet } from './MenuSheet';
import { NoteSheet } from './NoteSheet';
import { PositionSheet } from './PositionSheet';
import { SearchSheet } from './SearchSheet';
import type { ReaderSheetProps, SheetRequest, ShowSheet } from './sheetRequest';
import { TableSheet } from './TableSheet';
import { useBookSearch } from './useBookSearch';

interface ReaderSheetHostProps extends ReaderSheetProps {
  book: Book;
  request: SheetRequest;
  onShowSheet: ShowSheet;
}

/** Mounts only the sheet that was requested last. */
export function ReaderSheetHost({ book, request, controller, onShowSheet }: ReaderSheetHostProps): ReactNode {
  // The query and its results outlive their sheet, so that the user can return for the next result.
  const [query, setQuery] = useState('');
  const search = useBookSearch(query);
  const replaceSheet: ShowSheet = (nextRequest) => controller.closeSheetThen(() => onShowSheet(nextRequest));
  switch (request.type) {
    case 'appearance':
      return (
        <Sheet controller={controller} isBackdropClear>
          <ReaderAppearanceControls />
        </Sheet>
      );
    case 'contents':
      return <ContentsSheet controller={controller} onReplaceSheet={replaceSheet} />;
    case 'menu':
      return <MenuSheet controller={controller} book={book} onReplaceSheet={replaceSheet} />;
    case 'position':
      return <PositionSheet controller={controller} />;
    case 'search':
      return <SearchSheet controller={controller} query={query} search={search} onChangeQuery={setQuery} />;
    case 'note':
      return (
        <NoteSheet
          key={request.offset}
          controller={controller}
          start={request.offset}
          end={request.endOffset}
        />
      );
    case 'external':
      return <ExternalLinkSheet controller={controller} url={request.url} />;
    case 'image':
      return controller.isVisible && <ImageViewer controller={controller} block={request.block} />;
    case 'table':
      return <TableSheet controller={controller} block={request.block} />;
  }
}
