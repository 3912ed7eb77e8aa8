import * as z from 'zod';
import type { DaySummary } from '../domain/daySummary';
import { isLocalDate, type LocalDate } from '../domain/localDate';
import { isIntegerInRange } from '../domain/numbers';
import { MAX_DAILY_REPS, type RepEvent } from '../domain/repEvent';

export const MAX_EVENTS_PER_CHUNK = 100;

const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);
/** The earliest local date of timestamp 0. The history has an entry for every date since its first. */
const MIN_LOCAL_DATE = '1969-12-31';
const MAX_HOUR = 23;
const DELTA_BY_SOURCE = new Map<unknown, number>([
  ['tap', 1],
  ['addFive', 5],
  ['remove', -1],
  ['timer', 1],
]);

export const localDateSchema = z.custom<LocalDate>(isStorableDate);
export const exerciseIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);
export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);
export const countSchema = z.int().min(0);
const hourSchema = z.int().min(0).max(MAX_HOUR);

function isStorableDate(value: unknown): boolean {
  return isLocalDate(value) && value >= MIN_LOCAL_DATE;
}

/** A predicate, because without a JIT `z.object` takes most of a backup's time. */
const repEventSchema = z.custom<RepEvent>(value => {
  const { delta, at, hour, source } = (value ?? {}) as Record<string, unknown>;
  return (
    isIntegerInRange(delta, -MAX_DAILY_REPS, MAX_DAILY_REPS) &&
    isIntegerInRange(at, 0, MAX_TIMESTAMP) &&
    isIntegerInRange(hour, 0, MAX_HOUR) &&
    (source === 'manual' ? delta !== 0 : delta === DELTA_BY_SOURCE.get(source))
  );
});

/** A predicate too: each launch validates every check-in. The transform drops unknown keys. */
export const checkInsSchema = z
  .array(
    z.custom<{ localDate: LocalDate; at: number }>(value => {
      const { localDate, at } = (value ?? {}) as Record<string, unknown>;
      return (
        isStorableDate(localDate) && isIntegerInRange(at, 0, MAX_TIMESTAMP)
      );
    }),
  )
  .transform(checkIns =>
    checkIns.map(({ localDate, at }) => ({ localDate, at })),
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
