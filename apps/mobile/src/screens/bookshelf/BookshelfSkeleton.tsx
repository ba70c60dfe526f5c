import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateCoverHeight } from '../../components/BookCover';
import { Skeleton } from '../../components/Skeleton';
import { useLocalization } from '../../hooks/contexts';
import { RADII, SCREEN_PADDING, SPACING } from '../../theme/tokens';
import { GRID_GAP } from './gridLayout';
import { useGridLayout } from './useGridLayout';

const CHIP_WIDTHS = [46, 82, 84];

function SkeletonGridRow(): ReactNode {
  const { columnCount, cellWidth } = useGridLayout();
  return (
    <View style={styles.row}>
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          <Skeleton height={calculateCoverHeight(cellWidth)} />
          <Skeleton width="85%" height={14} />
          <Skeleton width="60%" height={12} />
        </View>
      ))}
    </View>
  );
}

export function BookshelfSkeleton(): ReactNode {
  const { getText } = useLocalization();
  return (
    <View
      accessible
      aria-label={getText('common.loading')}
      testID="bookshelf-skeleton"
      style={styles.container}
    >
      <View style={styles.row}>
        {CHIP_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={34} borderRadius={RADII.full} />
        ))}
      </View>
      <SkeletonGridRow />
      <SkeletonGridRow />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    gap: SPACING.xl,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.xs,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', gap: GRID_GAP },
  cell: { flex: 1, gap: SPACING.sm },
});
