import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useLocalization } from '../../hooks/contexts';

export function RecoveryScreen({ onRestart }: { onRestart: () => void }): ReactNode {
  const { getText } = useLocalization();
  return (
    <Screen>
      <EmptyState
        icon="construct-outline"
        title={getText('common.recovery.title')}
        message={getText('common.recovery.message')}
      >
        <Button icon="refresh" label={getText('common.recovery.restart')} onPress={onRestart} />
      </EmptyState>
    </Screen>
  );
}
