import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreStores } from './createCoreStores';
import type { StoreContext } from './storeContext';

export type ReminderStore = StoreApi<object>;

export const createReminderStore: (
  context: StoreContext,
  coreStores: CoreStores,
) => ReminderStore = () => createStore(() => ({}));
