import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreStores } from './createCoreStores';
import type { StoreContext } from './storeContext';

export type LockStore = StoreApi<{ status: 'locked' | 'unlocked' }>;

export const createLockStore: (
  context: StoreContext,
  coreStores: CoreStores,
) => LockStore = () =>
  createStore<{ status: 'locked' | 'unlocked' }>(() => ({
    status: 'unlocked',
  }));
