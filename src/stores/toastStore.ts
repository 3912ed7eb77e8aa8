import { createStore, type StoreApi } from 'zustand/vanilla';

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface QueuedToast {
  id: number;
  message: string;
  action?: ToastAction;
}

interface ToastState {
  /** The first is on screen. */
  toasts: readonly QueuedToast[];
  /** Replaces a queued toast that has the same `message`. */
  showToast: (message: string, action?: ToastAction) => void;
  dismissToast: () => void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  let lastId = 0;
  return createStore<ToastState>(set => ({
    toasts: [],
    showToast: (message, action) => {
      lastId += 1;
      set(({ toasts }) => ({
        toasts: [
          ...toasts.filter(toast => toast.message !== message),
          { id: lastId, message, action },
        ],
      }));
    },
    dismissToast: () => set(({ toasts }) => ({ toasts: toasts.slice(1) })),
  }));
}
