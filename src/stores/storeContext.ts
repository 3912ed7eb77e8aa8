import type { i18n } from 'i18next';
import type { StorageName } from '../services/KeyValueStorage';
import type { Services } from '../services/Services';
import type { Documents } from '../storage/documents';
import type { QueuedStorage } from '../storage/queuedStorage';
import type { StorageStatusStore } from './storageStatusStore';
import type { ToastStore } from './toastStore';

/** What every store of one launch is created from. */
export interface StoreContext {
  services: Services;
  i18n: i18n;
  toastStore: ToastStore;
  storageStatusStore: StorageStatusStore;
  storage: QueuedStorage;
  activeStorageName: StorageName;
  /** The documents as they were read at the launch. */
  initialDocuments: Documents;
  /** True when `restartApp` began this launch while the app was unlocked. */
  wasUnlocked: boolean;
  /** `cleanup` runs when the stores are disposed. A restart awaits its result. */
  addCleanup: (cleanup: () => unknown) => void;
  /**
   * Disposes the stores, drops queued writes, runs `changeStorage` and launches
   * again from what is stored. If `changeStorage` fails, it rejects after that launch.
   */
  restartApp: (changeStorage: () => Promise<void>) => Promise<void>;
}
