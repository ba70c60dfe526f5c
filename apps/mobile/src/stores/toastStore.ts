import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export interface ToastState {
  toast: Toast | null;
  /** The height of the visible `InlineSheet`, which a toast must not cover, or 0. */
  inlineSheetHeight: number;
  showToast: (toast: Toast) => void;
  hideToast: () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore((setState) => ({
    toast: null,
    inlineSheetHeight: 0,
    showToast: (toast) => setState({ toast }),
    hideToast: () => setState({ toast: null }),
  }));
}
