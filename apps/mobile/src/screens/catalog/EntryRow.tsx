import type { CatalogEntry } from '@glosa/domain';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge, type BadgeTone } from '../../components/Badge';
import { calculateCoverHeight } from '../../components/BookCover';
import { CatalogCover } from '../../components/CatalogCover';
import { Icon } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { Touchable } from '../../components/Touchable';
import { useLocalization } from '../../hooks/contexts';
import { formatReadingTime } from '../../locales/formatReadingTime';
import { joinDetails } from '../../locales/formatWord';
import { useSignedInNavigation } from '../../navigation/routes';
import { SCREEN_PADDING, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

const COVER_WIDTH = 56;
const DIFFICULTY_TONES: Record<CatalogEntry['difficulty'], BadgeTone> = {
  easy: 'success',
  medium: 'accent',
  hard: 'warning',
};

export const EntryRow = memo(function EntryRow({ entry }: { entry: CatalogEntry }): ReactNode {
  const styles = useStyles();
  const navigation = useSignedInNavigation();
  const { getText } = useLocalization();
  const difficulty = getText(`catalog.difficulties.${entry.difficulty}`);
  const readingTime = getText('catalog.approximateTime', {
    time: formatReadingTime(entry.readingMinutes, getText),
  });
  return (
    <Touchable
      testID="catalog-entry"
      aria-label={joinDetails([entry.title, entry.author, difficulty, readingTime])}
      onPress={() => navigation.navigate('BookDetail', { entry })}
      style={styles.row}
    >
      <CatalogCover entry={entry} width={COVER_WIDTH} />
      <View style={styles.details}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {entry.title}
        </AppText>
        <AppText variant="label" color="textMuted" numberOfLines={1}>
          {entry.author}
        </AppText>
        <View style={styles.facts}>
          <Badge label={difficulty} tone={DIFFICULTY_TONES[entry.difficulty]} />
          <AppText variant="caption" color="textMuted">
            {readingTime}
          </AppText>
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
});

export function EntryRowSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Skeleton width={COVER_WIDTH} height={calculateCoverHeight(COVER_WIDTH)} />
      <View style={styles.skeletonDetails}>
        <Skeleton width="70%" height={16} />
        <Skeleton width="45%" height={12} />
        <Skeleton width="35%" height={14} />
      </View>
    </View>
  );
}

export function EntrySeparator(): ReactNode {
  return <View style={useStyles().separator} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 10,
  },
  details: { flex: 1, gap: 2 },
  skeletonDetails: { flex: 1, gap: SPACING.sm },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  separator: { height: 1, marginHorizontal: SCREEN_PADDING, backgroundColor: colors.border },
}));
