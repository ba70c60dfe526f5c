import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../theme/themes';
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_STYLES, centered: { textAlign: 'center' } });
