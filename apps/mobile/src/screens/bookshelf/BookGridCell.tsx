import type { Book } from '@glosa/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useLocalization } from '../../hooks/contexts';
import { SPACING } from '../../theme/tokens';
import { AvailabilityCover } from './AvailabilityCover';
import { BookPercent, BookProgressBar, BookStatusBadge } from './BookStatus';
import { BookTouchable, type BookHandlers } from './BookTouchable';

/** Fits the longest status badge beside the percentage. In a narrower cell the percentage joins the bar. */
const MIN_WIDE_CELL_WIDTH = 110;

interface BookGridCellProps extends BookHandlers {
  book: Book;
  width: number;
}

export const BookGridCell = memo(function BookGridCell({
  book,
  width,
  ...handlers
}: BookGridCellProps): ReactNode {
  const { getText } = useLocalization();
  const isWide = width >= MIN_WIDE_CELL_WIDTH;
  return (
    <BookTouchable book={book} style={{ width }} {...handlers}>
      <AvailabilityCover book={book} width={width} />
      <View style={styles.progress}>
        <BookProgressBar book={book} style={styles.progressBar} />
        {!isWide && <BookPercent book={book} />}
      </View>
      <AppText variant="labelStrong" numberOfLines={1}>
        {book.title}
      </AppText>
      <AppText variant="caption" color="textMuted" numberOfLines={1}>
        {book.author || getText('bookshelf.unknownAuthor')}
      </AppText>
      <View style={styles.status}>
        <BookStatusBadge book={book} />
        {isWide && <BookPercent book={book} />}
      </View>
    </BookTouchable>
  );
});

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: SPACING.sm,
    marginBottom: SPACING.xs,
  },
  progressBar: { flex: 1 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: SPACING.xs,
  },
});
