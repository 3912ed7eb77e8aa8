import * as z from 'zod';
import { countUncreditedMinutes } from '../../domain/timer';
import { documentsSchema } from '../documents';
import {
  countSchema,
  eventChunkSchema,
  exerciseIdSchema,
  localDateSchema,
  timestampSchema,
} from '../schemas';

// docs/backup.md describes this format. A change that makes an existing file
// invalid, a change to `documentsSchema` included, needs a new version.
export const BACKUP_FORMAT_NAME = 'tallybell-backup';
export const BACKUP_VERSION = 1;

/** The lock belongs to the device, and the widget snapshot is derived. */
export const backupDocumentsSchema = documentsSchema
  .omit({ lockoutState: true, widgetSnapshot: true })
  .extend({
    settings: documentsSchema.shape.settings.omit({
      lockOn: true,
      biometrics: true,
    }),
    timerSessions: documentsSchema.shape.timerSessions.refine(sessions =>
      sessions.every(
        session =>
          session.state === 'paused' &&
          countUncreditedMinutes(session, session.startedAt) === 0,
      ),
    ),
  });

export type BackupDocuments = z.infer<typeof backupDocumentsSchema>;

export const BACKUP_DOCUMENT_NAMES = backupDocumentsSchema.keyof().options;

/** The header fields that every version must keep. */
export const signatureSchema = z.object({
  format: z.literal(BACKUP_FORMAT_NAME),
  version: z.number(),
});

export const headerSchema = signatureSchema.extend({
  version: z.literal(BACKUP_VERSION),
  createdAt: timestampSchema,
});

const chunkRecordSchema = z.object({
  type: z.literal('chunk'),
  localDate: localDateSchema,
  exerciseId: exerciseIdSchema,
  chunkIndex: countSchema,
  /** Of the exercise on that date. After a repair it can exceed what the events give. */
  bestCombo: countSchema,
  events: eventChunkSchema,
});

const documentRecordSchema = z.object({
  type: z.literal('document'),
  name: z.enum(BACKUP_DOCUMENT_NAMES),
  value: z.unknown(),
});

const endRecordSchema = z.object({
  type: z.literal('end'),
  chunkCount: countSchema,
  eventCount: countSchema,
  documentCount: z.literal(BACKUP_DOCUMENT_NAMES.length),
});

/** Any line after the header. */
export const recordSchema = z.discriminatedUnion('type', [
  chunkRecordSchema,
  documentRecordSchema,
  endRecordSchema,
]);

export type BackupHeader = z.infer<typeof headerSchema>;
export type BackupRecord = z.infer<typeof recordSchema>;
export type ChunkRecord = z.infer<typeof chunkRecordSchema>;
export type DocumentRecord = z.infer<typeof documentRecordSchema>;
export type EndRecord = z.infer<typeof endRecordSchema>;
