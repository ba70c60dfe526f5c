import { getBookStatus, type Book, type BookStatus } from '@glosa/domain';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge, type BadgeTone } from '../../components/Badge';
import { ProgressBar } from '../../components/ProgressBar';
import { useLocalization } from '../../hooks/contexts';

const TONES_BY_STATUS: Record<BookStatus, BadgeTone> = {
  unread: 'neutral',
  reading: 'accent',
  finished: 'success',
};

export function BookStatusBadge({ book }: { book: Book }): ReactNode {
  const { getText } = useLocalization();
  const status = getBookStatus(book);
  return <Badge label={getText(`bookshelf.status.${status}`)} tone={TONES_BY_STATUS[status]} />;
}

export function BookProgressBar({ book, style }: { book: Book; style: StyleProp<ViewStyle> }): ReactNode {
  const color = getBookStatus(book) === 'finished' ? 'success' : 'accent';
  return <ProgressBar percent={book.progressPercent} color={color} style={style} />;
}

export function BookPercent({ book }: { book: Book }): ReactNode {
  const { formatPercent } = useLocalization();
  return (
    <AppText variant="caption" color="textMuted">
      {formatPercent(book.progressPercent)}
    </AppText>
  );
}
