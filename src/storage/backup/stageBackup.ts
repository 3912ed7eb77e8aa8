import { summarizeTally } from '../../domain/daySummary';
import { getGoalsInForce, type GoalRevision } from '../../domain/goal';
import { EMPTY_REP_TALLY } from '../../domain/repTally';
import type { PickedFile } from '../../services/FileTransfer';
import {
  MAX_KEYS_PER_CALL,
  type KeyValueStorage,
} from '../../services/KeyValueStorage';
import { createDayLog } from '../dayLog';
import {
  DOCUMENT_NAMES,
  serializeDocument,
  type Documents,
} from '../documents';
import { getChunkKey, getSummaryKey, type StorageEntries } from '../keys';
import type { StorageReader } from '../queuedStorage';
import { readDocuments } from '../readDocuments';
import { splitIntoBatches } from '../splitIntoBatches';
import { InvalidBackupError } from './backupErrors';
import type { BackupDocuments } from './backupFormat';
import type { BackupContents, BackupDay } from './BackupParser';
import { readBackup } from './readBackup';
import type { ProgressCallback } from './transferCallbacks';

type StorageEntry = [key: string, value: string];

export interface ValidatedBackup {
  file: PickedFile;
  contents: BackupContents;
}

interface StagingOptions {
  /** The inactive instance. It must be erased. */
  target: KeyValueStorage;
  /** The active instance, which supplies the device's lock state. */
  activeReader: StorageReader;
  now: number;
  onProgress: ProgressCallback;
}

/** Reads the file again into `target`, without activating it. */
export async function stageBackup(
  { file, contents }: ValidatedBackup,
  { target, activeReader, now, onProgress }: StagingOptions,
): Promise<void> {
  const { goalRevisions } = contents.documents;
  const stagedContents = await readBackup(file, onProgress, async days => {
    const entries = days.flatMap(day => serializeDay(day, goalRevisions));
    for (const entryBatch of splitIntoBatches(entries, MAX_KEYS_PER_CALL)) {
      await target.setMany(Object.fromEntries(entryBatch));
    }
  });
  // A cloud drive can replace the file between the two reads.
  if (JSON.stringify(stagedContents) !== JSON.stringify(contents)) {
    throw new InvalidBackupError('fileChanged');
  }

  // Last and in one transaction: `findActiveStorage` takes an instance with documents as complete.
  const { documents } = await readDocuments(activeReader, now);
  await target.setMany(serializeDocuments(contents.documents, documents));
}

function serializeDay(
  { localDate, exercisesById }: BackupDay,
  goalRevisions: readonly GoalRevision[],
): StorageEntry[] {
  const exercises = [...exercisesById];
  const { summary } = createDayLog(
    localDate,
    new Map(exercises.map(([exerciseId, { chunks }]) => [exerciseId, chunks])),
    getGoalsInForce(goalRevisions, localDate),
    exercises.map(([exerciseId, { bestCombo }]) =>
      summarizeTally(exerciseId, { ...EMPTY_REP_TALLY, bestCombo }, undefined),
    ),
  );
  const chunkEntries = exercises.flatMap(([exerciseId, { chunks }]) =>
    chunks.map<StorageEntry>((events, chunkIndex) => [
      getChunkKey(localDate, exerciseId, chunkIndex),
      JSON.stringify(events),
    ]),
  );
  return [...chunkEntries, [getSummaryKey(localDate), JSON.stringify(summary)]];
}

function serializeDocuments(
  backupDocuments: BackupDocuments,
  { settings: { lockOn, biometrics }, lockoutState }: Documents,
): StorageEntries {
  const documents: Documents = {
    ...backupDocuments,
    settings: { ...backupDocuments.settings, lockOn, biometrics },
    lockoutState,
    widgetSnapshot: null,
  };
  return Object.fromEntries(
    DOCUMENT_NAMES.flatMap(name =>
      Object.entries(serializeDocument(name, documents[name])),
    ),
  );
}
