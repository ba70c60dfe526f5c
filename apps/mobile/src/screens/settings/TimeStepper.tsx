import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useLocalization } from '../../hooks/contexts';
import type { TimeOfDay } from '../../services/dependencies';
import { RADII, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

const TIME_SEPARATOR = ':';
const UNITS = {
  hour: { step: 1, modulus: 24, nextKey: 'nextHour', previousKey: 'previousHour' },
  minute: { step: 15, modulus: 60, nextKey: 'nextMinute', previousKey: 'previousMinute' },
} as const;

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function formatTimeOfDay({ hour, minute }: TimeOfDay): string {
  return [hour, minute].map(formatTwoDigits).join(TIME_SEPARATOR);
}

interface TimeStepperProps {
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
}

export function TimeStepper({ value, onChange }: TimeStepperProps): ReactNode {
  const styles = useStyles();
  const { getText } = useLocalization();

  function renderColumn(unit: keyof TimeOfDay): ReactNode {
    const { step, modulus, nextKey, previousKey } = UNITS[unit];
    function shiftValue(offset: number): void {
      const time = { ...value, [unit]: (value[unit] + offset + modulus) % modulus };
      AccessibilityInfo.announceForAccessibility(formatTimeOfDay(time));
      onChange(time);
    }
    return (
      <View style={styles.column}>
        <IconButton
          icon="chevron-up"
          color="accent"
          label={getText(`settings.reminder.${nextKey}`)}
          onPress={() => shiftValue(step)}
          style={styles.button}
        />
        <AppText variant="display">{formatTwoDigits(value[unit])}</AppText>
        <IconButton
          icon="chevron-down"
          color="accent"
          label={getText(`settings.reminder.${previousKey}`)}
          onPress={() => shiftValue(-step)}
          style={styles.button}
        />
      </View>
    );
  }

  return (
    <View style={styles.row}>
      {renderColumn('hour')}
      <AppText variant="display" aria-hidden>
        {TIME_SEPARATOR}
      </AppText>
      {renderColumn('minute')}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  column: { alignItems: 'center', borderRadius: RADII.card, backgroundColor: colors.surface },
  button: { width: 96 },
}));
