import { createCatalogBookId } from '@glosa/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { useLocalization, useSession } from '../../hooks/contexts';
import { useCatalogDownload } from '../../hooks/useCatalogDownload';
import { useLocalBook, useRecord } from '../../hooks/useRecords';
import { joinDetails } from '../../locales/formatWord';
import { CONTROL_HEIGHT, RADII, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

/** Shows the download's progress in its position while the download runs. */
export function ReadButton({ catalogId }: { catalogId: string }): ReactNode {
  const styles = useStyles();
  const { getText, formatPercent } = useLocalization();
  const { activeCatalogId, percent, openCatalogBook, cancelDownload } = useCatalogDownload();
  const bookId = createCatalogBookId(useSession().user.id, catalogId);
  const isOnShelf = useRecord('book', bookId)?.deletedAt === null;
  const isOnDevice = useLocalBook(bookId) !== undefined;

  if (activeCatalogId === null || (isOnShelf && isOnDevice)) {
    return (
      <Button
        icon="book-outline"
        label={getText(isOnShelf ? 'catalog.detail.open' : 'catalog.detail.read')}
        onPress={() => openCatalogBook(catalogId)}
      />
    );
  }
  return (
    <View style={styles.download}>
      <View style={styles.progress}>
        <AppText variant="labelStrong" color="accent">
          {joinDetails([getText('bookshelf.downloading'), formatPercent(percent)])}
        </AppText>
        <ProgressBar percent={percent} style={styles.track} />
      </View>
      <IconButton
        icon="close"
        color="accent"
        label={getText('catalog.detail.cancelDownload')}
        onPress={cancelDownload}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  download: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.accentContainer,
  },
  progress: { flex: 1, gap: SPACING.xs },
  track: { backgroundColor: colors.background },
}));
