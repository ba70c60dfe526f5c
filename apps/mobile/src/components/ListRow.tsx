import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  value?: string;
  onPress?: () => void;
  hasChevron?: boolean;
  /** Makes the row a radio option. */
  isChecked?: boolean;
  isDestructive?: boolean;
  /** A control at the end of the row, such as a switch. */
  accessory?: ReactNode;
}

export function ListRow({
  label,
  description,
  icon,
  value,
  onPress,
  hasChevron,
  isChecked,
  isDestructive,
  accessory,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'accent'} />}
      <View style={styles.texts}>
        <View style={styles.labelAndValue}>
          <AppText color={isDestructive ? 'danger' : 'text'} style={styles.shrinkable}>
            {label}
          </AppText>
          {value !== undefined && (
            <AppText color="textMuted" style={styles.shrinkable}>
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="label" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {accessory}
      {isChecked && <Icon name="checkmark" size={22} color="accent" />}
      {hasChevron && <Icon name="chevron-forward" size={16} color="textMuted" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  texts: { flex: 1, paddingVertical: SPACING.sm },
  // A value that does not fit beside its label moves to a second line.
  labelAndValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  shrinkable: { maxWidth: '100%', flexShrink: 1 },
});
