import {
  createHistoryOverview,
  type BackupFailureReason,
  type DayTotal,
  type HistoryOverview,
} from '../../domain/backup';
import type { LocalDate } from '../../domain/localDate';
import { MAX_DAILY_REPS, type RepEvent } from '../../domain/repEvent';
import { parseJson } from '../schemas';
import { InvalidBackupError } from './backupErrors';
import {
  BACKUP_FORMAT_NAME,
  BACKUP_VERSION,
  backupDocumentsSchema,
  headerSchema,
  recordSchema,
  signatureSchema,
  type BackupDocuments,
  type BackupHeader,
  type ChunkRecord,
  type DocumentRecord,
  type EndRecord,
} from './backupFormat';

const HEADER_PREFIX = `{"format":"${BACKUP_FORMAT_NAME}"`;
/** Rejects a foreign file at its first piece even if it has no line break. */
const MAX_HEADER_LENGTH = 1_024;
/** A line becomes one stored value, and Android cannot read one above 2 MB. */
const MAX_LINE_LENGTH = 2_000_000;

interface BackupExercise {
  chunks: RepEvent[][];
  reps: number;
  bestCombo: number;
  firstLineNumber: number;
}

export interface BackupDay {
  localDate: LocalDate;
  exercisesById: Map<string, BackupExercise>;
}

/** Everything in a valid file except its events. */
export interface BackupContents {
  createdAt: number;
  documents: BackupDocuments;
  overview: HistoryOverview;
}

/**
 * Validates a backup incrementally, holding one date's events at a time.
 * Its methods throw `InvalidBackupError` at the first fault.
 */
export class BackupParser {
  private readonly onDay: (day: BackupDay) => void;
  private readonly documents = new Map<string, unknown>();
  private readonly dayTotals: DayTotal[] = [];
  private header: BackupHeader | undefined;
  private currentDay: BackupDay | undefined;
  private partialLine = '';
  private lineNumber = 1;
  private lastRecordLineNumber = 0;
  private chunkCount = 0;
  private eventCount = 0;
  private hasEndRecord = false;

  constructor(onDay: (day: BackupDay) => void) {
    this.onDay = onDay;
  }

  /** `text` can end inside a line. */
  parseText(text: string): void {
    const lines = (this.partialLine + text).split('\n');
    this.partialLine = lines.pop() ?? '';
    for (const line of lines) {
      this.assertLineLength(line);
      this.parseLine(line, 'invalidLine');
      this.lineNumber += 1;
    }
    this.assertLineLength(this.partialLine);
  }

  finishParsing(): BackupContents {
    this.parseLine(
      this.partialLine,
      this.hasEndRecord ? 'invalidLine' : 'truncated',
    );
    if (!this.header) {
      throw new InvalidBackupError('empty');
    }
    if (!this.hasEndRecord) {
      throw new InvalidBackupError('truncated', this.lastRecordLineNumber);
    }
    const documents = Object.fromEntries(this.documents) as BackupDocuments;
    return {
      createdAt: this.header.createdAt,
      documents,
      overview: createHistoryOverview(this.dayTotals, documents.goalRevisions),
    };
  }

  private rejectLine(reason: BackupFailureReason): never {
    throw new InvalidBackupError(reason, this.lineNumber);
  }

  private assertLineLength(line: string): void {
    if (!this.header && line.length > MAX_HEADER_LENGTH) {
      throw new InvalidBackupError('foreignFormat');
    }
    if (line.length > MAX_LINE_LENGTH) {
      this.rejectLine('invalidLine');
    }
  }

  private parseLine(rawLine: string, invalidReason: BackupFailureReason): void {
    // `trim` also removes a byte order mark and a carriage return.
    const line = rawLine.trim();
    if (line === '') {
      return;
    }
    this.lastRecordLineNumber = this.lineNumber;
    if (!this.header) {
      assertSupportedFormat(line);
      this.header =
        parseJson(line, headerSchema) ?? this.rejectLine(invalidReason);
      return;
    }

    const record = parseJson(line, recordSchema);
    if (!record) {
      this.rejectLine(
        parseJson(line, headerSchema) ? 'duplicateLine' : invalidReason,
      );
    } else if (this.hasEndRecord) {
      this.rejectLine(
        record.type === 'end' ? 'duplicateLine' : 'unorderedLine',
      );
    } else if (record.type === 'chunk') {
      this.addChunk(record);
    } else if (record.type === 'document') {
      this.addDocument(record);
    } else {
      this.addEndRecord(record);
    }
  }

  private addChunk(record: ChunkRecord): void {
    const { localDate, exerciseId, chunkIndex, bestCombo, events } = record;
    const { exercisesById } = this.openDay(localDate);
    const exercise = exercisesById.get(exerciseId) ?? {
      chunks: [],
      reps: 0,
      bestCombo,
      firstLineNumber: this.lineNumber,
    };
    if (chunkIndex !== exercise.chunks.length) {
      this.rejectLine(
        chunkIndex < exercise.chunks.length ? 'duplicateLine' : 'missingLine',
      );
    }
    exercise.chunks.push(events);
    exercise.reps = events.reduce(
      (reps, { delta }) => Math.max(0, reps + delta),
      exercise.reps,
    );
    exercisesById.set(exerciseId, exercise);
    this.chunkCount += 1;
    this.eventCount += events.length;
  }

  private openDay(localDate: LocalDate): BackupDay {
    if (this.currentDay && localDate < this.currentDay.localDate) {
      this.rejectLine('unorderedLine');
    }
    if (this.currentDay?.localDate !== localDate) {
      this.closeDay();
      this.currentDay = { localDate, exercisesById: new Map() };
    }
    return this.currentDay;
  }

  private closeDay(): void {
    if (!this.currentDay) {
      return;
    }
    const { localDate, exercisesById } = this.currentDay;
    let totalReps = 0;
    for (const { reps, firstLineNumber } of exercisesById.values()) {
      if (reps > MAX_DAILY_REPS) {
        throw new InvalidBackupError('invalidLine', firstLineNumber);
      }
      totalReps += reps;
    }
    this.dayTotals.push({ localDate, totalReps });
    this.onDay(this.currentDay);
  }

  private addDocument({ name, value }: DocumentRecord): void {
    if (this.documents.has(name)) {
      this.rejectLine('duplicateLine');
    }
    const { data } = backupDocumentsSchema.shape[name].safeParse(value);
    this.documents.set(name, data ?? this.rejectLine('invalidLine'));
  }

  private addEndRecord(record: EndRecord): void {
    this.closeDay();
    if (
      this.chunkCount < record.chunkCount ||
      this.documents.size < record.documentCount
    ) {
      this.rejectLine('missingLine');
    }
    if (
      this.chunkCount !== record.chunkCount ||
      this.eventCount !== record.eventCount
    ) {
      this.rejectLine('countMismatch');
    }
    this.hasEndRecord = true;
  }
}

/** Accepts a truncated or corrupted header of this format, which is not a foreign file. */
function assertSupportedFormat(headerLine: string): void {
  const signature = parseJson(headerLine, signatureSchema);
  if (signature && signature.version > BACKUP_VERSION) {
    throw new InvalidBackupError('newerVersion');
  }
  if (!signature && !headerLine.startsWith(HEADER_PREFIX)) {
    throw new InvalidBackupError('foreignFormat');
  }
}
