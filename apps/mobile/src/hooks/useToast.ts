import { useCallback } from 'react';
import { useStore } from 'zustand';
import { getErrorMessageKey } from '../locales/getErrorMessageKey';
import type { MessageKey } from '../locales/messages';
import { logUnexpectedError } from '../services/logError';
import type { ToastState } from '../stores/toastStore';
import { useAppStores, useLocalization } from './contexts';

export function useShowToast(): ToastState['showToast'] {
  return useStore(useAppStores().toast, (state) => state.showToast);
}

/** Returns a rejection handler that shows a toast: `messageKey`, or else the message for the error. */
export function useShowError(messageKey?: MessageKey): (error: unknown) => void {
  const showToast = useShowToast();
  const { getText } = useLocalization();
  return useCallback(
    (error) => {
      logUnexpectedError(error);
      showToast({ message: getText(messageKey ?? getErrorMessageKey(error)), isError: true });
    },
    [getText, messageKey, showToast],
  );
}
