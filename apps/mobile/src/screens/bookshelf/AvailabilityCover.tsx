import type { Book } from '@glosa/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ShelvedBookCover } from '../../components/ShelvedBookCover';
import { useLocalization } from '../../hooks/contexts';
import { useLocalBook } from '../../hooks/useRecords';
import { DARK_THEME } from '../../theme/themes';
import { SPACING } from '../../theme/tokens';
import { ThemeContext } from '../../theme/useTheme';

const MIN_LABELLED_WIDTH = 96;

/** A book's cover, marked when its file is on another device. */
export function AvailabilityCover({ book, width }: { book: Book; width: number }): ReactNode {
  const { getText } = useLocalization();
  const localBook = useLocalBook(book.id);
  return (
    <View>
      <ShelvedBookCover book={book} width={width} />
      {!localBook && (
        <ThemeContext value={DARK_THEME}>
          <View style={styles.marker}>
            <Icon
              name={book.catalogId === null ? 'phone-portrait-outline' : 'cloud-download-outline'}
              size={16}
            />
            {width >= MIN_LABELLED_WIDTH && (
              <AppText variant="badge" numberOfLines={2} maxFontSizeMultiplier={1} style={styles.label}>
                {getText('bookshelf.missingFile.label')}
              </AppText>
            )}
          </View>
        </ThemeContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    left: SPACING.xs,
    right: SPACING.xs,
    bottom: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: SPACING.xs,
    backgroundColor: 'rgba(17, 24, 39, 0.85)',
  },
  label: { flexShrink: 1 },
});
