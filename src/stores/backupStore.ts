import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BackupFailure, BackupOperation } from '../domain/backup';
import { classifyError } from '../storage/backup/backupErrors';
import { readBackup } from '../storage/backup/readBackup';
import type { ValidatedBackup } from '../storage/backup/stageBackup';
import { createBackupRestorer } from './backupRestorer';
import type { CoreStores } from './createCoreStores';
import { exportBackupFile, exportCsvFile } from './exportFiles';
import type { StoreContext } from './storeContext';

type BackupStatus =
  | { type: 'idle' }
  | { type: 'picking' }
  | { type: 'running'; operation: BackupOperation }
  | { type: 'confirming'; backup: ValidatedBackup }
  | { type: 'failed'; operation: BackupOperation; failure: BackupFailure };

/** One operation runs at a time. No action rejects: a failure becomes the `status`. */
interface BackupState {
  status: BackupStatus;
  /** The running operation's progress, as an integer from 0 to 100. */
  percentage: number;
  /** True from a cancel until the running operation has stopped. */
  isCancelling: boolean;
  exportBackup: () => Promise<void>;
  /** The history must have loaded. */
  exportCsv: () => Promise<void>;
  /** Opens the picker and validates the file, which then awaits `confirmRestore`. */
  pickBackup: () => Promise<void>;
  /** Replaces all data with the picked backup, and restarts the app. */
  confirmRestore: () => Promise<void>;
  /** Stops the running operation at its next step, or dismisses the confirmation or failure. */
  cancelOperation: () => void;
}

export type BackupStore = StoreApi<BackupState>;

const IDLE_STATUS: BackupStatus = { type: 'idle' };

export function createBackupStore(
  context: StoreContext,
  coreStores: CoreStores,
): BackupStore {
  const { services, i18n, toastStore } = context;
  const restorer = createBackupRestorer(context);
  let isDisposed = false;
  context.addCleanup(() => {
    isDisposed = true;
  });

  function isBusy(): boolean {
    const { type } = store.getState().status;
    return type === 'picking' || type === 'running';
  }

  function setStatus(status: BackupStatus): void {
    store.setState({ status, percentage: 0, isCancelling: false });
  }

  function reportProgress(fraction: number): void {
    const { isCancelling, percentage } = store.getState();
    if (isCancelling || isDisposed) {
      throw new Error('The operation was cancelled');
    }
    const nextPercentage = Math.floor(fraction * 100);
    if (nextPercentage !== percentage) {
      store.setState({ percentage: nextPercentage });
    }
  }

  /** `execute` resolves to the next status, which defaults to idle. */
  async function runOperation(
    operation: BackupOperation,
    execute: () => Promise<BackupStatus | void>,
  ): Promise<void> {
    if (isBusy() || isDisposed) {
      return;
    }
    setStatus({ type: 'running', operation });
    try {
      setStatus((await execute()) ?? IDLE_STATUS);
    } catch (error) {
      if (store.getState().isCancelling) {
        setStatus(IDLE_STATUS);
        toastStore.getState().showToast(i18n.t('backup.toasts.cancelled'));
      } else {
        const failure = classifyError(
          error,
          operation === 'validation' ? 'readFailed' : 'writeFailed',
        );
        setStatus({ type: 'failed', operation, failure });
      }
    }
  }

  async function pickAndValidateFile(): Promise<BackupStatus> {
    setStatus({ type: 'picking' });
    const file = await services.fileTransfer.pickFile();
    if (!file || store.getState().isCancelling) {
      return IDLE_STATUS;
    }
    setStatus({ type: 'running', operation: 'validation' });
    const contents = await readBackup(file, reportProgress);
    return { type: 'confirming', backup: { file, contents } };
  }

  const store = createStore<BackupState>((set, get) => ({
    status: IDLE_STATUS,
    percentage: 0,
    isCancelling: false,
    exportBackup: () =>
      runOperation('backup', () =>
        exportBackupFile(context, coreStores, reportProgress),
      ),
    exportCsv: () =>
      runOperation('csv', () =>
        exportCsvFile(context, coreStores, reportProgress),
      ),
    pickBackup: () => runOperation('validation', pickAndValidateFile),
    confirmRestore: async () => {
      const { status } = get();
      if (status.type === 'confirming') {
        await runOperation('restore', () =>
          restorer.restoreBackup(status.backup, reportProgress),
        );
      }
    },
    cancelOperation: () =>
      isBusy() ? set({ isCancelling: true }) : setStatus(IDLE_STATUS),
  }));
  return store;
}
