import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/themes';
import { MIN_TOUCH_SIZE, RADII, SCREEN_PADDING, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const COLORS = {
  unselected: { background: 'surface', foreground: 'textMuted' },
  filled: { background: 'accent', foreground: 'onAccent' },
  tonal: { background: 'accentContainer', foreground: 'accent' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  selectedVariant?: 'filled' | 'tonal';
  /** Drawn instead of the label, which screen readers still read. */
  icon?: IconName;
  /** Adds a chevron for a chip that opens a sheet. */
  hasMenu?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected,
  selectedVariant = 'filled',
  icon,
  hasMenu,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = COLORS[isSelected ? selectedVariant : 'unselected'];
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {icon ? (
          <Icon name={icon} size={16} color={foreground} />
        ) : (
          <AppText
            variant={isSelected ? 'labelStrong' : 'labelMedium'}
            color={foreground}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </AppText>
        )}
        {hasMenu && <Icon name="chevron-down" size={14} color={foreground} />}
      </View>
    </Touchable>
  );
}

/** A horizontally scrolling row with its own screen padding. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 260,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    borderRadius: RADII.full,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
});
