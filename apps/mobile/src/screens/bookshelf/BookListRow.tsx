import type { Book } from '@glosa/domain';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useLocalization } from '../../hooks/contexts';
import { joinDetails } from '../../locales/formatWord';
import { SCREEN_PADDING, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { AvailabilityCover } from './AvailabilityCover';
import { BookPercent, BookProgressBar, BookStatusBadge } from './BookStatus';
import { BookTouchable, type BookHandlers } from './BookTouchable';

const COVER_WIDTH = 60;

export const BookListRow = memo(function BookListRow({
  book,
  ...handlers
}: BookHandlers & { book: Book }): ReactNode {
  const styles = useStyles();
  const { getText } = useLocalization();
  return (
    <View style={styles.row}>
      <BookTouchable book={book} style={styles.book} {...handlers}>
        <AvailabilityCover book={book} width={COVER_WIDTH} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {book.title}
          </AppText>
          <AppText variant="label" color="textMuted" numberOfLines={1}>
            {book.author || getText('bookshelf.unknownAuthor')}
          </AppText>
          <View style={styles.status}>
            <BookStatusBadge book={book} />
            <BookProgressBar book={book} style={styles.progressBar} />
            <BookPercent book={book} />
          </View>
        </View>
      </BookTouchable>
      <IconButton
        icon="ellipsis-horizontal"
        iconSize={18}
        color="textMuted"
        label={joinDetails([getText('bookshelf.menu.open'), book.title])}
        onPress={() => handlers.onOpenMenu(book)}
        style={styles.menuButton}
      />
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SCREEN_PADDING,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  book: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 11 },
  texts: { flex: 1, gap: 2 },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.xs },
  progressBar: { flex: 1 },
  menuButton: { marginRight: -SPACING.md },
}));
