import { useEffect, type ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useTheme } from '../theme/useTheme';

const PULSE_DURATION_MS = 800;
const MIN_OPACITY = 0.45;
const REPEAT_FOREVER = -1;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

/** A pulsing placeholder. Reanimated stops the pulse when the system reduces motion. */
export function Skeleton({ width = '100%', height, borderRadius = 6 }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), REPEAT_FOREVER, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      aria-hidden
      style={[{ width, height, borderRadius, backgroundColor: colors.border }, pulseStyle]}
    />
  );
}
