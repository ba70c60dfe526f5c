import type { Book } from '@glosa/domain';
import { useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';
import { usePreference } from '../../hooks/usePreference';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import { SCREEN_PADDING, SPACING } from '../../theme/tokens';
import { BookGridCell } from './BookGridCell';
import { BookListRow } from './BookListRow';
import type { BookHandlers } from './BookTouchable';
import { GRID_GAP, splitIntoRows } from './gridLayout';
import { useGridLayout } from './useGridLayout';

/** In screen heights: the visible one, and one on each side. */
const RENDER_WINDOW_SIZE = 3;
/** The rows that fill a phone's screen. */
const SCREEN_ROW_COUNTS = { grid: 3, list: 7 };

interface BookListProps extends BookHandlers {
  books: Book[];
  header: ReactElement;
  emptyState: ReactElement;
  ref: Ref<FlatList<Book[]>>;
}

/** Each item is a row of books, because a change of `numColumns` would remount the list and its header. */
export function BookList({ books, header, emptyState, ref, ...handlers }: BookListProps): ReactNode {
  const [view] = usePreference('bookshelfView');
  const refreshControl = useSyncRefreshControl();
  const grid = useGridLayout();
  const columnCount = view === 'grid' ? grid.columnCount : 1;
  const rows = useMemo(() => splitIntoRows(books, columnCount), [books, columnCount]);

  const renderGridRow: ListRenderItem<Book[]> = ({ item: row }) => (
    <View style={styles.gridRow}>
      {row.map((book) => (
        <BookGridCell key={book.id} book={book} width={grid.cellWidth} {...handlers} />
      ))}
    </View>
  );
  const renderListRow: ListRenderItem<Book[]> = ({ item: [book] }) =>
    book ? <BookListRow key={book.id} book={book} {...handlers} /> : null;

  return (
    <FlatList
      ref={ref}
      testID="book-list"
      data={rows}
      renderItem={view === 'grid' ? renderGridRow : renderListRow}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      refreshControl={refreshControl}
      initialNumToRender={SCREEN_ROW_COUNTS[view]}
      maxToRenderPerBatch={SCREEN_ROW_COUNTS[view]}
      windowSize={RENDER_WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SPACING.sm },
  gridRow: { flexDirection: 'row', gap: GRID_GAP, paddingHorizontal: SCREEN_PADDING, paddingBottom: 18 },
});
