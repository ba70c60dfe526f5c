import Slider, { type SliderProps } from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

const THUMB_SIZE = 24;

export function AppSlider(sliderProps: Omit<SliderProps, 'ref' | 'style'>): ReactNode {
  const { colors } = useTheme();
  return (
    <Slider
      tapToSeek
      thumbSize={THUMB_SIZE}
      thumbTintColor={colors.accent}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.border}
      style={styles.slider}
      {...sliderProps}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_SIZE } });
