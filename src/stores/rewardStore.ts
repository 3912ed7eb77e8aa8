import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreStores } from './createCoreStores';
import type { StoreContext } from './storeContext';

export type RewardStore = StoreApi<object>;

export const createRewardStore: (
  context: StoreContext,
  coreStores: CoreStores,
) => RewardStore = () => createStore(() => ({}));
