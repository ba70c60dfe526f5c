import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { useLocalization } from '../../hooks/contexts';
import { SPACING } from '../../theme/tokens';

interface TotalCardProps {
  label: string;
  value: number;
  icon: IconName;
  testID: string;
}

export function TotalCard({ label, value, icon, testID }: TotalCardProps): ReactNode {
  const { formatNumber } = useLocalization();
  return (
    <Card accessible style={styles.card}>
      <View style={styles.row}>
        <AppText
          testID={testID}
          variant="display"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.value}
        >
          {formatNumber(value)}
        </AppText>
        <Icon name={icon} size={22} color="accent" />
      </View>
      <AppText variant="label" color="textMuted" style={styles.label}>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1, fontSize: 28, lineHeight: 34 },
  // The Polish "Przetłumaczone" needs part of the card's padding on a 320 pt phone.
  label: { marginRight: -SPACING.md },
});
