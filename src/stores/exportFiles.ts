import { resolveExercise } from '../data/resolveExercise';
import { writeBackup } from '../storage/backup/writeBackup';
import type { ProgressCallback } from '../storage/backup/transferCallbacks';
import { writeDailyTotalsCsv } from '../storage/backup/writeDailyTotalsCsv';
import type { CoreStores } from './createCoreStores';
import type { StoreContext } from './storeContext';

export async function exportBackupFile(
  { services, storage, i18n, toastStore }: StoreContext,
  { activityStore }: CoreStores,
  onProgress: ProgressCallback,
): Promise<void> {
  const result = await services.fileTransfer.exportFile({
    fileName: `tallybell-backup-${activityStore.getState().today.localDate}.jsonl`,
    // JSON Lines has no registered type, and Android appends the extension of a type that it knows.
    mimeType: 'application/octet-stream',
    writeContent: appendText =>
      writeBackup(storage, services.clock.getNow(), { appendText, onProgress }),
  });
  if (result === 'saved') {
    toastStore.getState().showToast(i18n.t('backup.toasts.backupSaved'));
  }
}

/** The history must have loaded. */
export async function exportCsvFile(
  { services, i18n: { t }, toastStore }: StoreContext,
  { activityStore, exerciseStore, settingsStore }: CoreStores,
  onProgress: ProgressCallback,
): Promise<void> {
  const { history, today } = activityStore.getState();
  const { customExercises } = exerciseStore.getState();
  const { language } = settingsStore.getState();
  if (!history) {
    throw new Error('history must be loaded before a CSV export');
  }
  const result = await services.fileTransfer.exportFile({
    fileName: `tallybell-daily-totals-${today.localDate}.csv`,
    mimeType: 'text/csv',
    writeContent: appendText =>
      writeDailyTotalsCsv(
        [...history.pastDays, today],
        {
          t,
          localeTag: services.deviceLocale.getLanguageTags()[0],
          getExercise: exerciseId =>
            resolveExercise(exerciseId, customExercises, { t, language }),
        },
        { appendText, onProgress },
      ),
  });
  if (result === 'saved') {
    toastStore.getState().showToast(t('backup.toasts.csvSaved'));
  }
}
