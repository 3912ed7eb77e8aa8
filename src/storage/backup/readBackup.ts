import { MAX_BACKUP_MEGABYTES } from '../../domain/backup';
import type { PickedFile } from '../../services/FileTransfer';
import { InvalidBackupError } from './backupErrors';
import {
  BackupParser,
  type BackupContents,
  type BackupDay,
} from './BackupParser';
import type { ProgressCallback } from './transferCallbacks';

/** Decimal megabytes, as the phones' file managers show them. */
const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

/**
 * Validates the whole file, and rejects with `InvalidBackupError` at its first
 * fault. `onDays` receives the dates that each piece of the file completes.
 */
export async function readBackup(
  file: PickedFile,
  onProgress: ProgressCallback,
  onDays?: (days: BackupDay[]) => Promise<void>,
): Promise<BackupContents> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) {
    throw new InvalidBackupError('tooLarge');
  }
  const completedDays: BackupDay[] = [];
  const parser = new BackupParser(day => completedDays.push(day));
  let characterCount = 0;
  await file.readContent(async text => {
    // A character is at least one byte, and nearly all of a backup is ASCII.
    characterCount += text.length;
    onProgress(Math.min(1, characterCount / file.sizeBytes));
    parser.parseText(text);
    const days = completedDays.splice(0);
    await onDays?.(days);
  });
  const contents = parser.finishParsing();
  await onDays?.(completedDays);
  onProgress(1);
  return contents;
}
