import type { ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useSession, useSyncEngine } from './contexts';
import { useRefreshControl } from './useRefreshControl';
import { useShowError } from './useToast';

/** Returns the `refreshControl` of a list that syncs on pull to refresh. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const { signal } = useSession();
  const syncEngine = useSyncEngine();
  const showError = useShowError();

  return useRefreshControl(async () => {
    await syncEngine.requestSync();
    const { failure } = syncEngine.store.getState();
    if (failure && !signal.aborted) showError(failure.error);
  });
}
