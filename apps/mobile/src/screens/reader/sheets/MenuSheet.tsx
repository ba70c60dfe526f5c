import type { Book } from '@glosa/domain';
import type { ReactNode } from 'react';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/sheet/Sheet';
import { useLocalization } from '../../../hooks/contexts';
import { useBookLanguagePair } from '../../../hooks/useBookLanguagePair';
import { useShowToast } from '../../../hooks/useToast';
import { useReader } from '../readerContext';
import { useBookmarks } from '../useBookmarks';
import type { ReaderSheetProps, ShowSheet } from './sheetRequest';

interface MenuSheetProps extends ReaderSheetProps {
  book: Book;
  onReplaceSheet: ShowSheet;
}

export function MenuSheet({ controller, book, onReplaceSheet }: MenuSheetProps): ReactNode {
  const { getText } = useLocalization();
  const showToast = useShowToast();
  const { readAloudStore } = useReader();
  const { isPageBookmarked, togglePageBookmark } = useBookmarks();
  const language = useBookLanguagePair(book).source;

  function startReadingAloud(): void {
    if (language) readAloudStore.getState().startReading(language);
    else showToast({ message: getText('reader.readAloud.unsupported'), isError: true });
  }

  return (
    <Sheet controller={controller}>
      <ListGroup>
        <ListRow
          icon="search-outline"
          label={getText('reader.search.title')}
          onPress={() => onReplaceSheet({ type: 'search' })}
        />
        <ListRow
          icon={isPageBookmarked ? 'bookmark' : 'bookmark-outline'}
          label={getText(isPageBookmarked ? 'reader.bookmarks.remove' : 'reader.bookmarks.add')}
          onPress={() => controller.closeSheetThen(togglePageBookmark)}
        />
        <ListRow
          icon="headset-outline"
          label={getText('reader.readAloud.start')}
          onPress={() => controller.closeSheetThen(startReadingAloud)}
        />
        <ListRow
          icon="swap-horizontal-outline"
          label={getText('reader.position.title')}
          onPress={() => onReplaceSheet({ type: 'position' })}
        />
      </ListGroup>
    </Sheet>
  );
}
