import type { Book } from '@glosa/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useLocalization } from '../../hooks/contexts';
import { SPACING } from '../../theme/tokens';
import { AvailabilityCover } from './AvailabilityCover';
import { BookPercent, BookProgressBar, BookStatusBadge } from './BookStatus';
import { BookTouchable, type BookHandlers } from './BookTouchable';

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
  return (
    <BookTouchable book={book} style={{ width }} {...handlers}>
      <AvailabilityCover book={book} width={width} />
      <BookProgressBar book={book} style={styles.progressBar} />
      <AppText variant="labelStrong" numberOfLines={1}>
        {book.title}
      </AppText>
      <AppText variant="caption" color="textMuted" numberOfLines={1}>
        {book.author || getText('bookshelf.unknownAuthor')}
      </AppText>
      <View style={styles.status}>
        <BookStatusBadge book={book} />
        <BookPercent book={book} />
      </View>
    </BookTouchable>
  );
});

const styles = StyleSheet.create({
  progressBar: { marginTop: SPACING.sm, marginBottom: SPACING.xs },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: SPACING.xs,
  },
});
