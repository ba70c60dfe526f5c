import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export interface ToastState {
  toast: Toast | null;
  showToast: (toast: Toast) => void;
  hideToast: () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore((setState) => ({
    toast: null,
    showToast: (toast) => setState({ toast }),
    hideToast: () => setState({ toast: null }),
  }));
}
