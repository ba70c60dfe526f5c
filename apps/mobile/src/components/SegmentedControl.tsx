import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/tokens';
import { createStylesHook } from '../theme/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string; fontFamily?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map(({ value: optionValue, label, fontFamily }) => {
        const isSelected = optionValue === value;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(optionValue)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="labelMedium"
                color={isSelected ? 'text' : 'textMuted'}
                isCentered
                style={fontFamily !== undefined && { fontFamily }}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: RADII.control, backgroundColor: colors.surface },
  touchTarget: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control - TRACK_PADDING,
  },
  selectedSegment: { backgroundColor: colors.raised, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)' },
}));
