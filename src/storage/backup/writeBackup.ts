import { MINUTE_MS } from '../../domain/localTime';
import {
  countUncreditedMinutes,
  pauseSession,
  type TimerSession,
} from '../../domain/timer';
import { getTally } from '../dayLog';
import { groupChunkKeysByDate } from '../keys';
import type { StorageReader } from '../queuedStorage';
import { readDay, type StoredDay } from '../readDay';
import { readDocuments } from '../readDocuments';
import {
  BACKUP_DOCUMENT_NAMES,
  BACKUP_FORMAT_NAME,
  BACKUP_VERSION,
  backupDocumentsSchema,
  type BackupDocuments,
  type BackupHeader,
  type BackupRecord,
  type ChunkRecord,
  type DocumentRecord,
} from './backupFormat';
import type { ExportCallbacks } from './transferCallbacks';

/** The file library encodes each piece in JavaScript, so this bounds one task's duration. */
const PIECE_LENGTH = 65_536;

/** Writes the backup one date at a time. It includes repairs, and does not store them. */
export async function writeBackup(
  reader: StorageReader,
  now: number,
  { appendText, onProgress }: ExportCallbacks,
): Promise<void> {
  let bufferedText = '';
  let chunkCount = 0;
  let eventCount = 0;

  async function writeLine(record: BackupHeader | BackupRecord): Promise<void> {
    const line = `${JSON.stringify(record)}\n`;
    if (bufferedText.length + line.length > PIECE_LENGTH) {
      await appendText(bufferedText);
      bufferedText = '';
    }
    bufferedText += line;
  }

  await writeLine({
    format: BACKUP_FORMAT_NAME,
    version: BACKUP_VERSION,
    createdAt: now,
  });

  const chunkKeysByDate = groupChunkKeysByDate(await reader.readAllKeys());
  const localDates = [...chunkKeysByDate.keys()].sort();
  for (const [dateIndex, localDate] of localDates.entries()) {
    onProgress(dateIndex / localDates.length);
    const storedDay = await readDay(reader, {
      localDate,
      chunkKeys: chunkKeysByDate.get(localDate) ?? [],
      // Goals affect only the summary, which a restore rebuilds.
      goals: new Map(),
      now,
    });
    for (const record of listChunkRecords(storedDay)) {
      chunkCount += 1;
      eventCount += record.events.length;
      await writeLine(record);
    }
  }

  // Documents are read after the events, so that the timer session has credited every exported minute.
  const documentRecords = await readDocumentRecords(reader, now);
  for (const record of documentRecords) {
    await writeLine(record);
  }
  await writeLine({
    type: 'end',
    chunkCount,
    eventCount,
    documentCount: documentRecords.length,
  });
  await appendText(bufferedText);
  onProgress(1);
}

function listChunkRecords({ dayLog, dayChunks }: StoredDay): ChunkRecord[] {
  return [...dayChunks].flatMap(([exerciseId, chunks]) =>
    chunks.map((events, chunkIndex) => ({
      type: 'chunk' as const,
      localDate: dayLog.localDate,
      exerciseId,
      chunkIndex,
      bestCombo: getTally(dayLog, exerciseId).bestCombo,
      events,
    })),
  );
}

async function readDocumentRecords(
  reader: StorageReader,
  now: number,
): Promise<DocumentRecord[]> {
  const { documents } = await readDocuments(reader, now);
  const backupDocuments: BackupDocuments = {
    ...documents,
    // Parsing strips the lock's fields.
    settings: backupDocumentsSchema.shape.settings.parse(documents.settings),
    timerSessions: documents.timerSessions.map(session =>
      pauseSessionForBackup(session, now),
    ),
  };
  return BACKUP_DOCUMENT_NAMES.map(name => ({
    type: 'document',
    name,
    value: backupDocuments[name],
  }));
}

/** Drops uncredited minutes, which a resume would credit to the wrong date. */
function pauseSessionForBackup(
  session: TimerSession,
  now: number,
): TimerSession {
  const pausedSession = pauseSession(session, now);
  return countUncreditedMinutes(pausedSession, now) > 0
    ? { ...pausedSession, accumulatedMs: session.creditedMinutes * MINUTE_MS }
    : pausedSession;
}
