import { useCallback } from 'react';
import { useStore } from 'zustand';
import { getErrorMessageKey } from '../locales/getErrorMessageKey';
import { ApiError } from '../services/api/ApiError';
import { logError } from '../services/logError';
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
      if (!(error instanceof ApiError)) logError(error);
      showToast({ message: getText(getErrorMessageKey(error)), isError: true });
    },
    [getText, showToast],
  );
}
