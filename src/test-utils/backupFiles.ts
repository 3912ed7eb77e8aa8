import type { BackupFailure } from '../domain/backup';
import { flushPromises, getCurrentStores, type TestApp } from './launchStores';

export async function exportBackupText(app: TestApp): Promise<string> {
  await app.backupStore.getState().exportBackup();
  const file = app.services.fileTransfer.exportedFiles.pop();
  if (!file) {
    throw new Error('exportBackup saved no file');
  }
  return file.text;
}

export function pickBackupText(app: TestApp, text: string): Promise<void> {
  app.services.fileTransfer.fileToPick = { text };
  return app.backupStore.getState().pickBackup();
}

/** Picks and confirms `text`. Returns the current stores once their history has loaded. */
export async function restoreBackupText(
  app: TestApp,
  text: string,
): Promise<TestApp> {
  await pickBackupText(app, text);
  await app.backupStore.getState().confirmRestore();
  await flushPromises();
  return getCurrentStores(app);
}

export function getBackupFailure(app: TestApp): BackupFailure | null {
  const { status } = app.backupStore.getState();
  return status.type === 'failed' ? status.failure : null;
}
