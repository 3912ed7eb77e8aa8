import type { BackupFailure, BackupFailureReason } from '../../domain/backup';

/** SQLite's and POSIX's messages, and react-native-fs's codes for `NSFileWriteOutOfSpaceError` and `ENOSPC`. */
const DISK_FULL_PATTERN =
  /disk is full|SQLITE_FULL|ENOSPC|No space left|COCOAERRORDOMAIN640\b|POSIXERRORDOMAIN28\b/i;

export class InvalidBackupError extends Error {
  readonly failure: BackupFailure;

  constructor(reason: BackupFailureReason, lineNumber?: number) {
    super(
      `Invalid backup file: reason is ${reason}, lineNumber is ${lineNumber}`,
    );
    this.failure = { reason, lineNumber };
  }
}

export function classifyError(
  error: unknown,
  defaultReason: BackupFailureReason,
): BackupFailure {
  if (error instanceof InvalidBackupError) {
    return error.failure;
  }
  const { code, message } = Object(error) as {
    code?: string;
    message?: string;
  };
  const isDiskFull = DISK_FULL_PATTERN.test(`${code} ${message}`);
  return { reason: isDiskFull ? 'diskFull' : defaultReason };
}
