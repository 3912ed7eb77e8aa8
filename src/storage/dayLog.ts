import {
  findDayExercise,
  summarizeTally,
  type DayExercise,
  type DaySummary,
} from '../domain/daySummary';
import type { Goal, GoalsInForce } from '../domain/goal';
import type { LocalDate } from '../domain/localDate';
import type { RepEvent } from '../domain/repEvent';
import {
  applyRepEvent,
  EMPTY_REP_TALLY,
  type RepTally,
} from '../domain/repTally';
import { getChunkKey, getSummaryKey, type StorageEntries } from './keys';
import { MAX_EVENTS_PER_CHUNK } from './schemas';

/** One date's event chunks in index order, by exercise id. */
export type DayChunks = ReadonlyMap<string, readonly RepEvent[][]>;

interface ExerciseLog {
  tally: RepTally;
  dayExercise: DayExercise;
  lastChunkIndex: number;
  lastChunk: readonly RepEvent[];
}

/** What it takes to append an event to a date without reading it again. */
export interface DayLog {
  localDate: LocalDate;
  exerciseLogs: ReadonlyMap<string, ExerciseLog>;
  summary: DaySummary;
}

/** `storedSummary` supplies each `bestCombo`, which a repair must not lower. */
export function createDayLog(
  localDate: LocalDate,
  dayChunks: DayChunks,
  goals: GoalsInForce,
  storedSummary: DaySummary = [],
): DayLog {
  const exerciseLogs = new Map<string, ExerciseLog>();
  for (const [exerciseId, chunks] of dayChunks) {
    const bestCombo =
      findDayExercise(storedSummary, exerciseId)?.bestCombo ?? 0;
    const tally = chunks
      .flat()
      .reduce(applyRepEvent, { ...EMPTY_REP_TALLY, bestCombo });
    exerciseLogs.set(exerciseId, {
      tally,
      dayExercise: summarizeTally(exerciseId, tally, goals.get(exerciseId)),
      lastChunkIndex: Math.max(0, chunks.length - 1),
      lastChunk: chunks.at(-1) ?? [],
    });
  }
  return assembleDayLog(localDate, exerciseLogs);
}

/**
 * Returns the new log and the entries that store it: the changed chunks and
 * the summary. With no `events`, it only applies `goal` to the summary.
 */
export function appendEvents(
  dayLog: DayLog,
  exerciseId: string,
  events: readonly RepEvent[],
  goal: Goal | undefined,
): { dayLog: DayLog; entries: StorageEntries } {
  const exerciseLog = dayLog.exerciseLogs.get(exerciseId);
  const tally = events.reduce(applyRepEvent, getTally(dayLog, exerciseId));
  const entries: StorageEntries = {};
  let lastChunkIndex = exerciseLog?.lastChunkIndex ?? 0;
  let lastChunk = exerciseLog?.lastChunk ?? [];
  let unstoredEvents = events;
  while (unstoredEvents.length > 0) {
    if (lastChunk.length === MAX_EVENTS_PER_CHUNK) {
      lastChunkIndex += 1;
      lastChunk = [];
    }
    const capacity = MAX_EVENTS_PER_CHUNK - lastChunk.length;
    lastChunk = lastChunk.concat(unstoredEvents.slice(0, capacity));
    unstoredEvents = unstoredEvents.slice(capacity);
    entries[getChunkKey(dayLog.localDate, exerciseId, lastChunkIndex)] =
      JSON.stringify(lastChunk);
  }

  const dayExercise = summarizeTally(exerciseId, tally, goal);
  const exerciseLogs = new Map(dayLog.exerciseLogs).set(exerciseId, {
    tally,
    dayExercise,
    lastChunkIndex,
    lastChunk,
  });
  const nextDayLog = assembleDayLog(dayLog.localDate, exerciseLogs);
  return {
    dayLog: nextDayLog,
    entries: { ...entries, ...serializeSummary(nextDayLog) },
  };
}

export function getTally(dayLog: DayLog, exerciseId: string): RepTally {
  return dayLog.exerciseLogs.get(exerciseId)?.tally ?? EMPTY_REP_TALLY;
}

function serializeSummary({ localDate, summary }: DayLog): StorageEntries {
  return { [getSummaryKey(localDate)]: JSON.stringify(summary) };
}

function assembleDayLog(
  localDate: LocalDate,
  exerciseLogs: ReadonlyMap<string, ExerciseLog>,
): DayLog {
  return {
    localDate,
    exerciseLogs,
    summary: Array.from(
      exerciseLogs.values(),
      ({ dayExercise }) => dayExercise,
    ),
  };
}
