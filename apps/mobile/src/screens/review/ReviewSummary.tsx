import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { useLocalization } from '../../hooks/contexts';
import { useSignedInNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

function CountCard({
  count,
  label,
  tone,
}: {
  count: number;
  label: string;
  tone: 'success' | 'warning';
}): ReactNode {
  const { colors } = useTheme();
  const { formatNumber } = useLocalization();
  return (
    <Card
      accessible
      testID="review-count"
      style={[styles.count, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <AppText variant="display" color={tone} isCentered>
        {formatNumber(count)}
      </AppText>
      <AppText variant="labelMedium" color={tone} isCentered>
        {label}
      </AppText>
    </Card>
  );
}

export function ReviewSummary({
  cardCount,
  repeatedCount,
}: {
  cardCount: number;
  repeatedCount: number;
}): ReactNode {
  const { getText } = useLocalization();
  const navigation = useSignedInNavigation();
  return (
    <EmptyState
      icon="trophy-outline"
      title={getText('dictionary.review.summaryTitle')}
      message={getText('dictionary.review.summaryMessage', { count: cardCount })}
    >
      <View style={styles.counts}>
        <CountCard
          tone="success"
          count={cardCount - repeatedCount}
          label={getText('dictionary.review.knownCount')}
        />
        <CountCard tone="warning" count={repeatedCount} label={getText('dictionary.review.repeatedCount')} />
      </View>
      <Button label={getText('common.done')} onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', gap: SPACING.md, marginBottom: SPACING.md },
  count: { flex: 1, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
});
