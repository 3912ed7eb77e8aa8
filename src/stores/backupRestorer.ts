import { classifyError } from '../storage/backup/backupErrors';
import {
  stageBackup,
  type ValidatedBackup,
} from '../storage/backup/stageBackup';
import type { ProgressCallback } from '../storage/backup/transferCallbacks';
import { ACTIVE_STORAGE_KEY } from '../storage/keys';
import {
  activateStorage,
  eraseStorage,
  getOtherStorageName,
} from '../storage/storageInstances';
import type { StoreContext } from './storeContext';

interface BackupRestorer {
  /** Rejects, with the current data untouched, unless it reaches the restart. */
  restoreBackup(
    backup: ValidatedBackup,
    onProgress: ProgressCallback,
  ): Promise<void>;
}

/**
 * Owns the inactive storage instance for one launch. It starts by erasing, in
 * the background, what a finished or interrupted restore left there.
 */
export function createBackupRestorer(context: StoreContext): BackupRestorer {
  const { services, storage, i18n, toastStore } = context;
  const { clock, storageInstances } = services;
  const inactiveName = getOtherStorageName(context.activeStorageName);
  /** The last operation on the inactive instance. Each awaits the previous one, and it never rejects. */
  let lastOperation: Promise<unknown> = eraseLeftoverData();

  // A restart awaits each cleanup's result, so no write to this instance can reach into the next launch.
  context.addCleanup(() => lastOperation);

  async function eraseLeftoverData(): Promise<void> {
    try {
      const keys = await storageInstances[inactiveName].getAllKeys();
      if (keys.some(key => key !== ACTIVE_STORAGE_KEY)) {
        await eraseStorage(storageInstances, inactiveName);
      }
    } catch {
      // Nothing reads the leftover data, and the next launch or restore erases it.
    }
  }

  async function fillInactiveStorage(
    backup: ValidatedBackup,
    onProgress: ProgressCallback,
  ): Promise<void> {
    try {
      await eraseStorage(storageInstances, inactiveName);
      await stageBackup(backup, {
        target: storageInstances[inactiveName],
        activeReader: storage,
        now: clock.getNow(),
        onProgress,
      });
      // The restart drops queued writes, which the old data needs if the switch fails.
      await storage.flushWrites();
      onProgress(1);
    } catch (error) {
      await eraseLeftoverData();
      throw error;
    }
  }

  /** The restart replaces the stores whatever its outcome, so a toast reports it. */
  async function switchStorage(): Promise<void> {
    const { showToast } = toastStore.getState();
    try {
      await context.restartApp(() =>
        activateStorage(storageInstances, inactiveName),
      );
      showToast(i18n.t('backup.toasts.restored'));
    } catch (error) {
      const { reason } = classifyError(error, 'writeFailed');
      showToast(
        reason === 'diskFull'
          ? i18n.t('backup.toasts.diskFull')
          : i18n.t('backup.toasts.restoreFailed'),
      );
    }
  }

  return {
    async restoreBackup(backup, onProgress) {
      const fillOperation = lastOperation.then(() =>
        fillInactiveStorage(backup, onProgress),
      );
      lastOperation = Promise.allSettled([fillOperation]);
      await fillOperation;
      await switchStorage();
    },
  };
}
