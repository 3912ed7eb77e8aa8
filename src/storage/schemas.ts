import * as z from 'zod';
import type { DaySummary } from '../domain/daySummary';
import { isLocalDate, type LocalDate } from '../domain/localDate';
import { MAX_DAILY_REPS, REP_SOURCES, type RepEvent } from '../domain/repEvent';

export const MAX_EVENTS_PER_CHUNK = 100;

const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);
const DELTA_BY_SOURCE = { tap: 1, addFive: 5, remove: -1, timer: 1 };

export const localDateSchema = z.custom<LocalDate>(isLocalDate);
export const exerciseIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);
export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);
export const countSchema = z.int().min(0);
const hourSchema = z.int().min(0).max(23);

const repEventSchema = z
  .object({
    delta: z.int().min(-MAX_DAILY_REPS).max(MAX_DAILY_REPS),
    at: timestampSchema,
    hour: hourSchema,
    source: z.enum(REP_SOURCES),
  })
  .refine(({ delta, source }) =>
    source === 'manual' ? delta !== 0 : delta === DELTA_BY_SOURCE[source],
  );

/** A chunk is empty only where a repair found no difference to record. */
export const eventChunkSchema: z.ZodType<RepEvent[]> = z
  .array(repEventSchema)
  .max(MAX_EVENTS_PER_CHUNK);

export const daySummarySchema: z.ZodType<DaySummary> = z.array(
  z.object({
    exerciseId: exerciseIdSchema,
    reps: countSchema.max(MAX_DAILY_REPS),
    setsDone: countSchema,
    goalReps: countSchema,
    goalSets: countSchema,
    completed: z.boolean(),
    bestCombo: countSchema,
    bestSet: countSchema,
    eventCount: countSchema,
    repsByHour: z.array(z.tuple([hourSchema, countSchema])),
  }),
);

/** Returns `undefined` when `text` is missing, is not JSON or does not match `schema`. */
export function parseJson<Value>(
  text: string | null | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  if (typeof text !== 'string') {
    return undefined;
  }
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}
