import type { LaunchData } from '../storage/readLaunchData';
import { createBackupStore, type BackupStore } from './backupStore';
import { createCoreStores, type CoreStores } from './createCoreStores';
import { createLockStore, type LockStore } from './lockStore';
import { createReminderStore, type ReminderStore } from './reminderStore';
import { createRewardStore, type RewardStore } from './rewardStore';
import { startWidgetSync } from './startWidgetSync';
import type { StorageStatusStore } from './storageStatusStore';
import type { StoreContext } from './storeContext';
import type { ToastStore } from './toastStore';
import { deleteAllData } from './deleteAllData';

export interface AppStores extends CoreStores {
  backupStore: BackupStore;
  lockStore: LockStore;
  reminderStore: ReminderStore;
  rewardStore: RewardStore;
  storageStatusStore: StorageStatusStore;
  toastStore: ToastStore;
  /** Restarts the app as a fresh install. A failure shows a toast. */
  deleteAllData: () => Promise<void>;
}

export function createAppStores(
  context: StoreContext,
  launchData: LaunchData,
): AppStores {
  const coreStores = createCoreStores(context, launchData);
  startWidgetSync(context, coreStores);
  return {
    ...coreStores,
    backupStore: createBackupStore(context, coreStores),
    lockStore: createLockStore(context, coreStores),
    reminderStore: createReminderStore(context, coreStores),
    rewardStore: createRewardStore(context, coreStores),
    storageStatusStore: context.storageStatusStore,
    toastStore: context.toastStore,
    deleteAllData: () => deleteAllData(context),
  };
}
