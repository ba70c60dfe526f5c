import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../theme/themes';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentContainer', foreground: 'accent' },
  neutral: { background: 'surface', foreground: 'text' },
  text: { background: null, foreground: 'accent' },
  success: { background: 'success', foreground: 'onAccent' },
  successTonal: { background: 'successContainer', foreground: 'success' },
  warningTonal: { background: 'warningContainer', foreground: 'warning' },
  danger: { background: 'danger', foreground: 'onAccent' },
  dangerTonal: { background: 'surface', foreground: 'danger' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** A pill for headers and banners. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isBusy,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={isCompact ? 18 : 20} color={foreground} />}
      <AppText
        variant={isCompact ? 'labelStrong' : 'bodyStrong'}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, gap: SPACING.xs, borderRadius: RADII.full },
  label: { flexShrink: 1 },
});
