import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { useLocalization } from '../../../hooks/contexts';
import { useBookmarks } from '../useBookmarks';
import { ExcerptRow } from './ExcerptRow';

export function BookmarkList({ onSelect }: { onSelect: (offset: number) => void }): ReactNode {
  const { getText } = useLocalization();
  const { bookmarks, togglePageBookmark, removeBookmark } = useBookmarks();
  if (bookmarks.length === 0) {
    return (
      <EmptyState
        icon="bookmark-outline"
        title={getText('reader.bookmarks.emptyTitle')}
        message={getText('reader.bookmarks.emptyMessage')}
      >
        <Button label={getText('reader.bookmarks.add')} onPress={togglePageBookmark} />
      </EmptyState>
    );
  }
  return (
    <FlatList
      data={bookmarks}
      renderItem={({ item }) => (
        <ExcerptRow
          offset={item.offset}
          onPress={() => onSelect(item.offset)}
          accessory={
            <IconButton
              icon="trash-outline"
              iconSize={20}
              color="textMuted"
              label={getText('reader.bookmarks.remove')}
              onPress={() => removeBookmark(item)}
            />
          }
        >
          {item.excerpt || getText('reader.image')}
        </ExcerptRow>
      )}
    />
  );
}
