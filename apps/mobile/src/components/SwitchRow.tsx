import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Android's default is the teal accent of the AppCompat theme. */
const THUMB_COLOR = '#FFFFFF';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, because a native switch is lower than `MIN_TOUCH_SIZE`. */
export function SwitchRow({ label, value, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <AppText variant="labelStrong" style={styles.label}>
        {label}
      </AppText>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          thumbColor={THUMB_COLOR}
          trackColor={{ true: colors.accent, false: colors.border }}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
