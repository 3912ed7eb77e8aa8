import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreStores } from './createCoreStores';
import type { StoreContext } from './storeContext';

export type BackupStore = StoreApi<object>;

export const createBackupStore: (
  context: StoreContext,
  coreStores: CoreStores,
) => BackupStore = () => createStore(() => ({}));
