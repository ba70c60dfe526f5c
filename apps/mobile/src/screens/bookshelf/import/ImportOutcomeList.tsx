import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon, type IconName } from '../../../components/Icon';
import { useLocalization } from '../../../hooks/contexts';
import type { ImportOutcome } from '../../../services/books/importPickedFile';
import type { ColorName } from '../../../theme/themes';
import { SCREEN_PADDING, SPACING } from '../../../theme/tokens';
import { describeImportOutcome } from './describeImportOutcome';

/** Failures have the lowest `rank`, because they are what the user can act on. */
const STATUS_STYLES: Record<ImportOutcome['status'], { rank: number; icon: IconName; color: ColorName }> = {
  failed: { rank: 0, icon: 'alert-circle', color: 'danger' },
  incomplete: { rank: 1, icon: 'alert-circle', color: 'warning' },
  duplicate: { rank: 2, icon: 'copy-outline', color: 'textMuted' },
  added: { rank: 3, icon: 'checkmark-circle', color: 'success' },
};

interface ImportOutcomeListProps {
  outcomes: ImportOutcome[];
  onDone: () => void;
}

function OutcomeRow({ outcome }: { outcome: ImportOutcome }): ReactNode {
  const { getText } = useLocalization();
  const { icon, color } = STATUS_STYLES[outcome.status];
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} size={24} color={color} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {outcome.status === 'added' ? outcome.book.title : outcome.fileName}
        </AppText>
        <AppText variant="label" color="textMuted">
          {describeImportOutcome(outcome, getText)}
        </AppText>
      </View>
    </View>
  );
}

export function ImportOutcomeList({ outcomes, onDone }: ImportOutcomeListProps): ReactNode {
  const { getText } = useLocalization();
  const sortedOutcomes = [...outcomes].sort(
    (left, right) => STATUS_STYLES[left.status].rank - STATUS_STYLES[right.status].rank,
  );
  return (
    <>
      <FlatList
        data={sortedOutcomes}
        renderItem={({ item }) => <OutcomeRow outcome={item} />}
        style={styles.list}
      />
      <Button label={getText('common.done')} onPress={onDone} style={styles.doneButton} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
  doneButton: { margin: SCREEN_PADDING },
});
