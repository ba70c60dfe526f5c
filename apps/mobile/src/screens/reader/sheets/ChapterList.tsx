import type { TocEntry } from '@glosa/book-parser';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Touchable } from '../../../components/Touchable';
import { useLocalization } from '../../../hooks/contexts';
import { useFontScale } from '../../../hooks/useFontScale';
import { findChapterIndex } from '../../../services/reader/bookSource';
import { RADII, SCREEN_PADDING, SPACING } from '../../../theme/tokens';
import { createStylesHook } from '../../../theme/useTheme';
import { useReader, useReaderState } from '../readerContext';
import { useFormatOffset } from '../useFormatOffset';

/** Fits two lines. A fixed height lets the list open at the current chapter. */
const ROW_HEIGHT = 54;
const MAX_INDENTED_DEPTH = 4;
const ROWS_ABOVE_CURRENT = 3;

interface ChapterListProps {
  onSelect: (offset: number) => void;
  onShowSlider: () => void;
}

export function ChapterList({ onSelect, onShowSlider }: ChapterListProps): ReactNode {
  const styles = useStyles();
  const { getText } = useLocalization();
  const formatOffset = useFormatOffset();
  const { source } = useReader();
  const currentIndex = useReaderState(({ page }) => findChapterIndex(source, page.start));
  const { height: windowHeight } = useWindowDimensions();
  const rowHeight = Math.round(ROW_HEIGHT * useFontScale());
  const visibleRowCount = Math.ceil(windowHeight / rowHeight);

  if (source.toc.length === 0) {
    return (
      <EmptyState
        icon="list-outline"
        title={getText('reader.contents.emptyTitle')}
        message={getText('reader.contents.emptyMessage')}
      >
        <Button label={getText('reader.position.title')} onPress={onShowSlider} />
      </EmptyState>
    );
  }

  function renderEntry({ title, offset, depth }: TocEntry, isCurrent: boolean): ReactElement {
    const paddingLeft = SPACING.md + Math.min(depth, MAX_INDENTED_DEPTH) * SPACING.lg;
    return (
      <Touchable
        aria-label={title}
        aria-selected={isCurrent}
        onPress={() => onSelect(offset)}
        style={[styles.row, isCurrent && styles.currentRow, { height: rowHeight, paddingLeft }]}
      >
        <AppText
          variant={isCurrent ? 'bodyStrong' : 'body'}
          color={isCurrent ? 'accent' : 'text'}
          numberOfLines={2}
          style={styles.fill}
        >
          {title}
        </AppText>
        <AppText variant="label" color={isCurrent ? 'accent' : 'textMuted'}>
          {formatOffset(offset)}
        </AppText>
      </Touchable>
    );
  }

  // The rows before `initialScrollIndex` stay blank in a list that cannot scroll that far.
  const maxScrollIndex = source.toc.length - visibleRowCount + ROWS_ABOVE_CURRENT;
  return (
    <FlatList
      data={source.toc}
      keyExtractor={(_entry, index) => String(index)}
      renderItem={({ item, index }) => renderEntry(item, index === currentIndex)}
      getItemLayout={(_entries, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      initialScrollIndex={Math.max(0, Math.min(currentIndex - ROWS_ABOVE_CURRENT, maxScrollIndex))}
      initialNumToRender={visibleRowCount}
      style={styles.fill}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SCREEN_PADDING,
    paddingRight: SPACING.md,
    borderRadius: RADII.control,
  },
  currentRow: { backgroundColor: colors.accentContainer },
  fill: { flex: 1 },
}));
