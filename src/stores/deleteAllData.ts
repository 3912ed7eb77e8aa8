import { clearAllStorage } from '../storage/storageInstances';
import type { StoreContext } from './storeContext';

/**
 * The restart drops the timer and queued writes. Only when both instances are
 * empty does the next launch remove the passcode, as any fresh install does;
 * its stores then cancel the reminders and reset the widget.
 */
export async function deleteAllData({
  services,
  activeStorageName,
  i18n,
  toastStore,
  restartApp,
}: StoreContext): Promise<void> {
  try {
    await restartApp(() =>
      clearAllStorage(services.storageInstances, activeStorageName),
    );
  } catch {
    toastStore.getState().showToast(i18n.t('app.deleteFailed'));
  }
}
