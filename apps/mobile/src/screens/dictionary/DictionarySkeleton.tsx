import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../components/Skeleton';
import { useLocalization } from '../../hooks/contexts';
import { MIN_TOUCH_SIZE, RADII, SCREEN_PADDING, SPACING } from '../../theme/tokens';

const ROW_COUNT = 6;

export function DictionarySkeleton(): ReactNode {
  const { getText } = useLocalization();
  return (
    <View accessible role="progressbar" aria-label={getText('common.loading')} style={styles.container}>
      <Skeleton height={MIN_TOUCH_SIZE} borderRadius={RADII.control} />
      <View style={styles.chips}>
        <Skeleton width="32%" height={34} borderRadius={RADII.full} />
        <Skeleton width="38%" height={34} borderRadius={RADII.full} />
        <Skeleton width="22%" height={34} borderRadius={RADII.full} />
      </View>
      <Skeleton height={72} borderRadius={RADII.card} />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width="40%" height={18} />
          <Skeleton width="28%" height={14} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.md, paddingHorizontal: SCREEN_PADDING, overflow: 'hidden' },
  chips: { flexDirection: 'row', gap: SPACING.sm },
  row: { gap: SPACING.sm, paddingVertical: SPACING.sm },
});
