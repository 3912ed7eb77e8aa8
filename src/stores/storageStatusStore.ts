import { createStore, type StoreApi } from 'zustand/vanilla';

interface StorageStatus {
  /** True while a failed write waits for its retry. */
  hasWriteError: boolean;
  /** True while a read that failed after the launch waits for its retry. */
  hasReadError: boolean;
  /** Each increment retries the failed reads and writes at once. */
  retryCount: number;
  retryNow: () => void;
}

export type StorageStatusStore = StoreApi<StorageStatus>;

export function createStorageStatusStore(): StorageStatusStore {
  return createStore<StorageStatus>(set => ({
    hasWriteError: false,
    hasReadError: false,
    retryCount: 0,
    retryNow: () => set(({ retryCount }) => ({ retryCount: retryCount + 1 })),
  }));
}
