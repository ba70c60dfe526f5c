import type { Book } from '@glosa/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ShelvedBookCover } from '../../components/ShelvedBookCover';
import { useLocalization } from '../../hooks/contexts';
import { useLocalBook } from '../../hooks/useRecords';
import { DARK_THEME } from '../../theme/themes';
import { RADII, SPACING } from '../../theme/tokens';
import { ThemeContext } from '../../theme/useTheme';

const MIN_LABELED_WIDTH = 96;

/** A book's cover, marked when its file is on another device. A catalog book gets only an icon: a tap downloads it. */
export function AvailabilityCover({ book, width }: { book: Book; width: number }): ReactNode {
  const { getText } = useLocalization();
  const localBook = useLocalBook(book.id);
  const isImported = book.catalogId === null;
  const hasLabel = isImported && width >= MIN_LABELED_WIDTH;
  return (
    <View>
      <ShelvedBookCover book={book} width={width} />
      {!localBook && (
        <ThemeContext value={DARK_THEME}>
          <View style={[styles.marker, hasLabel && styles.labeledMarker]}>
            <Icon name={isImported ? 'phone-portrait-outline' : 'cloud-download-outline'} size={16} />
            {hasLabel && (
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
    right: SPACING.xs,
    bottom: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: 'rgba(17, 24, 39, 0.85)',
  },
  labeledMarker: { left: SPACING.xs, borderRadius: SPACING.xs },
  label: { flexShrink: 1 },
});
