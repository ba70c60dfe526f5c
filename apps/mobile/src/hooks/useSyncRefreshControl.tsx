import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { useSession, useSyncEngine } from './contexts';
import { useShowError } from './useToast';

/** Returns the `refreshControl` of a list that syncs on pull to refresh. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const { signal } = useSession();
  const syncEngine = useSyncEngine();
  const { colors } = useTheme();
  const showError = useShowError();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshRecords(): Promise<void> {
    setIsRefreshing(true);
    await syncEngine.requestSync();
    setIsRefreshing(false);
    const { failure } = syncEngine.store.getState();
    if (failure && !signal.aborted) showError(failure.error);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refreshRecords()}
      tintColor={colors.textMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
