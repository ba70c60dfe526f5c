import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function InlineError({ message }: { message: string }): ReactNode {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText role="alert" variant="label" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  message: { flex: 1 },
});
