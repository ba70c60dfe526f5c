import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ShelvedBookCover } from '../../../components/ShelvedBookCover';
import { useLocalization } from '../../../hooks/contexts';
import { useRecord } from '../../../hooks/useRecords';
import { SPACING } from '../../../theme/tokens';
import { BookshelfButton } from '../BookshelfButton';
import { useReader } from '../readerContext';
import { usePageFrame } from '../usePageFrame';

const COVER_WIDTH = 132;
/** A phone in landscape has no room for the cover. */
const MIN_HEIGHT_WITH_COVER = 440;

export function FinishedPage(): ReactNode {
  const { getText } = useLocalization();
  const { height } = usePageFrame();
  const book = useRecord('book', useReader().bookId);
  if (!book) return null;
  return (
    <View style={styles.page}>
      {height >= MIN_HEIGHT_WITH_COVER && <ShelvedBookCover book={book} width={COVER_WIDTH} />}
      <View style={styles.column}>
        <AppText role="heading" variant="serifDisplay" isCentered>
          {getText('reader.finished.title')}
        </AppText>
        <AppText color="textMuted" numberOfLines={3} isCentered>
          {getText('reader.finished.message', { title: book.title })}
        </AppText>
      </View>
      <View style={styles.column}>
        <BookshelfButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.xl,
  },
  column: { width: '100%', maxWidth: 312, gap: SPACING.xs },
});
