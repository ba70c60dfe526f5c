import { useCallback } from 'react';
import { useStore } from 'zustand';
import { getErrorMessageKey } from '../locales/getErrorMessageKey';
import { logUnexpectedError } from '../services/logError';
import type { ToastState } from '../stores/toastStore';
import { useAppStores, useLocalization } from './contexts';

export function useShowToast(): ToastState['showToast'] {
  return useStore(useAppStores().toast, (state) => state.showToast);
}

/** Returns a rejection handler that tells the user: `updateRecord(...).catch(showError)`. */
export function useShowError(): (error: unknown) => void {
  const showToast = useShowToast();
  const { getText } = useLocalization();
  return useCallback(
    (error) => {
      logUnexpectedError(error);
      showToast({ message: getText(getErrorMessageKey(error)), isError: true });
    },
    [getText, showToast],
  );
}
