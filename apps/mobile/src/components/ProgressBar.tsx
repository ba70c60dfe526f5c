import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../theme/themes';
import { RADII } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface ProgressBarProps {
  /** From 0 to 100. */
  percent: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ percent, color = 'accent', style }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={100}
      // The native accessibility value is an integer.
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { backgroundColor: colors.border }, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: RADII.full, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADII.full },
});
