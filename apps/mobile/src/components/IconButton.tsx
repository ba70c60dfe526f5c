import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../theme/themes';
import { MIN_TOUCH_SIZE, RADII } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  background,
  iconSize = 24,
  isDisabled,
  style,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
