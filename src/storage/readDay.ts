import {
  findDayExercise,
  type DayExercise,
  type DaySummary,
} from '../domain/daySummary';
import type { GoalsInForce } from '../domain/goal';
import type { LocalDate } from '../domain/localDate';
import type { RepEvent } from '../domain/repEvent';
import { createDayLog, type DayChunks, type DayLog } from './dayLog';
import {
  getChunkKey,
  getCorruptedKey,
  getSummaryKey,
  parseChunkKey,
} from './keys';
import type { StorageReader, StoredValues } from './queuedStorage';
import { createEmptyRepair, type Repair } from './repair';
import { daySummarySchema, eventChunkSchema, parseJson } from './schemas';

/** A corrupted or missing chunk is `undefined`. */
type ParsedChunks = (RepEvent[] | undefined)[];

interface DayQuery {
  localDate: LocalDate;
  /** Every stored chunk key of `localDate`. */
  chunkKeys: readonly string[];
  goals: GoalsInForce;
  now: number;
}

export interface StoredDay {
  dayLog: DayLog;
  /** The chunks as they are once `repair` is written. */
  dayChunks: DayChunks;
  repair: Repair;
}

/** Reads a date's events and summary, and repairs each from the other. */
export async function readDay(
  reader: StorageReader,
  { localDate, chunkKeys, goals, now }: DayQuery,
): Promise<StoredDay> {
  const summaryKey = getSummaryKey(localDate);
  const storedValues = await reader.readValues([summaryKey, ...chunkKeys]);
  const storedSummary =
    parseJson(storedValues[summaryKey], daySummarySchema) ?? [];
  const repair = createEmptyRepair();

  function replaceValue(key: string, text: string): void {
    const storedText = storedValues[key] ?? null;
    if (storedText !== text) {
      if (storedText !== null) {
        repair.entries[getCorruptedKey(key, now)] = storedText;
      }
      repair.entries[key] = text;
    }
  }

  const dayChunks = new Map<string, RepEvent[][]>();
  for (const [exerciseId, parsedChunks] of parseChunks(
    chunkKeys,
    storedValues,
    storedSummary,
  )) {
    const chunks = replaceLostChunks(
      parsedChunks,
      findDayExercise(storedSummary, exerciseId),
      now,
    );
    chunks.forEach((chunk, chunkIndex) => {
      if (chunk !== parsedChunks[chunkIndex]) {
        replaceValue(
          getChunkKey(localDate, exerciseId, chunkIndex),
          JSON.stringify(chunk),
        );
        repair.hasDataLoss = true;
      }
    });
    dayChunks.set(exerciseId, chunks);
  }

  const dayLog = createDayLog(localDate, dayChunks, goals, storedSummary);
  if (dayChunks.size > 0 || storedValues[summaryKey] !== null) {
    replaceValue(summaryKey, JSON.stringify(dayLog.summary));
  }
  return { dayLog, dayChunks, repair };
}

/** Exercises keep the summary's order, so that an intact date serializes to the stored text. */
function parseChunks(
  chunkKeys: readonly string[],
  storedValues: StoredValues,
  storedSummary: DaySummary,
): Map<string, ParsedChunks> {
  const chunksByExercise = new Map<string, ParsedChunks>(
    storedSummary.map(({ exerciseId }) => [exerciseId, []]),
  );
  for (const chunkKey of chunkKeys) {
    const { exerciseId, chunkIndex } = parseChunkKey(chunkKey);
    const chunks = chunksByExercise.get(exerciseId) ?? [];
    chunks[chunkIndex] = parseJson(storedValues[chunkKey], eventChunkSchema);
    chunksByExercise.set(exerciseId, chunks);
  }
  return chunksByExercise;
}

/**
 * Replaces lost events with one `manual` event that restores the total in
 * `dayExercise`. Chunks keep their indexes, and intact ones their identity.
 */
function replaceLostChunks(
  parsedChunks: ParsedChunks,
  dayExercise: DayExercise | undefined,
  now: number,
): RepEvent[][] {
  const chunks = Array.from(parsedChunks, chunk => chunk ?? []);
  const events = chunks.flat();
  if (!dayExercise || dayExercise.eventCount <= events.length) {
    return chunks;
  }
  const delta =
    dayExercise.reps - events.reduce((sum, event) => sum + event.delta, 0);
  // A negative difference goes last, so that the reps it cancels precede it.
  const chunkLengths = chunks.map(chunk => chunk.length);
  const lostIndex =
    delta < 0 ? chunkLengths.lastIndexOf(0) : chunkLengths.indexOf(0);
  chunks[lostIndex === -1 ? chunks.length : lostIndex] =
    delta === 0 ? [] : [{ delta, at: now, hour: 0, source: 'manual' }];
  return chunks;
}
