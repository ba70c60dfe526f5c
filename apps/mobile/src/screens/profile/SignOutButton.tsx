import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { useAppStores, useLocalization, useSyncEngine } from '../../hooks/contexts';
import { useSheet } from '../../hooks/useSheet';
import { useShowError } from '../../hooks/useToast';

export function SignOutButton(): ReactNode {
  const { getText } = useLocalization();
  const { auth } = useAppStores();
  const syncEngine = useSyncEngine();
  const hasPendingChanges = useStore(syncEngine.store, (state) => state.pendingCount > 0);
  const showError = useShowError();
  const sheet = useSheet();
  return (
    <>
      <Button
        label={getText('profile.signOut')}
        icon="log-out-outline"
        variant="dangerTonal"
        onPress={() => {
          // The push runs while the user reads the confirmation.
          void syncEngine.requestSync('push');
          sheet.openSheet();
        }}
      />
      <ConfirmSheet
        controller={sheet}
        title={getText('profile.signOutTitle')}
        message={getText(hasPendingChanges ? 'profile.signOutPendingMessage' : 'profile.signOutMessage')}
        confirmLabel={getText('profile.signOut')}
        isDestructive
        onConfirm={() => void auth.getState().endSession().catch(showError)}
      />
    </>
  );
}
