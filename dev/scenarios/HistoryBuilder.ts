import {
  createRandomInteger,
  type RandomInteger,
} from '../../scripts/createRandomInteger';
import type { DaySummary } from '../../src/domain/daySummary';
import {
  applyGoalRevision,
  getGoalsInForce,
  type GoalRevision,
} from '../../src/domain/goal';
import { WEEKDAYS, type LocalDate } from '../../src/domain/localDate';
import { getTimestamp, HOUR_MS, MINUTE_MS } from '../../src/domain/localTime';
import type { RepEvent } from '../../src/domain/repEvent';
import { findBuiltInExercise } from '../../src/data/catalog/builtInExercises';
import {
  appendEvents,
  createDayLog,
  type DayLog,
} from '../../src/storage/dayLog';
import { serializeDocument, type Documents } from '../../src/storage/documents';
import {
  ACTIVE_STORAGE_KEY,
  type StorageEntries,
} from '../../src/storage/keys';
import { listPastUnlocks } from './listPastUnlocks';

export interface HistoryOptions {
  now: number;
  timeZone: string;
  seed: number;
}

/** Produces a history's storage entries through the app's own domain and storage code. */
export class HistoryBuilder {
  readonly getRandomInteger: RandomInteger;
  private readonly now: number;
  private readonly timeZone: string;
  private readonly entries: StorageEntries = {};
  private readonly summaries = new Map<LocalDate, DaySummary>();
  private readonly restDates = new Set<LocalDate>();
  private readonly checkIns: Documents['checkIns'] = [];
  private goalRevisions: GoalRevision[] = [];
  private lastDayLog: DayLog | undefined;

  constructor({ now, timeZone, seed }: HistoryOptions) {
    this.now = now;
    this.timeZone = timeZone;
    this.getRandomInteger = createRandomInteger(seed);
  }

  setGoal(
    effectiveDate: LocalDate,
    exerciseId: string,
    repsPerSet: number,
    setsPerDay: number,
  ): void {
    this.goalRevisions = applyGoalRevision(this.goalRevisions, {
      exerciseId,
      effectiveDate,
      repsPerSet,
      setsPerDay,
      scheduledWeekdays: WEEKDAYS,
      active: true,
    });
  }

  /** Counts `reps` from the start of `hour`, with a rest after each set. Add a date's workouts consecutively. */
  addWorkout(
    localDate: LocalDate,
    hour: number,
    exerciseId: string,
    reps: number,
  ): void {
    const goals = getGoalsInForce(this.goalRevisions, localDate);
    const goal = goals.get(exerciseId);
    const isTimed = findBuiltInExercise(exerciseId)?.mode === 'timed';
    const startedAt = getTimestamp({ localDate, hour }, this.timeZone);
    const setSize = Math.round(
      ((goal?.repsPerSet ?? reps) * this.getRandomInteger(90, 160)) / 100,
    );
    const events: RepEvent[] = [];
    let at = startedAt;
    for (let repIndex = 0; repIndex < reps; repIndex += 1) {
      const tapGapMs =
        repIndex % setSize === 0
          ? this.getRandomInteger(45_000, 120_000)
          : this.getRandomInteger(900, 1_520);
      at += isTimed ? MINUTE_MS : tapGapMs;
      events.push({
        delta: 1,
        at,
        hour: Math.min(23, hour + Math.floor((at - startedAt) / HOUR_MS)),
        source: isTimed ? 'timer' : 'tap',
      });
    }

    const currentLog =
      this.lastDayLog?.localDate === localDate
        ? this.lastDayLog
        : createDayLog(localDate, new Map(), goals);
    const { dayLog, entries } = appendEvents(
      currentLog,
      exerciseId,
      events,
      goal,
    );
    this.lastDayLog = dayLog;
    this.summaries.set(localDate, dayLog.summary);
    Object.assign(this.entries, entries);
  }

  addCheckIn(localDate: LocalDate): void {
    this.checkIns.push({
      localDate,
      at: getTimestamp({ localDate, hour: 8 }, this.timeZone),
    });
  }

  addRestDate(localDate: LocalDate): void {
    this.restDates.add(localDate);
  }

  /** The entries of the primary storage instance. */
  buildEntries(): StorageEntries {
    const { goalRevisions, restDates, summaries, now, timeZone } = this;
    const unlocks = listPastUnlocks(
      { goalRevisions, restDates, summaries },
      this.checkIns.map(checkIn => checkIn.localDate),
      { now, timeZone },
    );
    return {
      ...this.entries,
      ...serializeDocument('goalRevisions', this.goalRevisions),
      ...serializeDocument('restDays', [...this.restDates]),
      ...serializeDocument('checkIns', this.checkIns),
      ...serializeDocument('rewards', unlocks),
      [ACTIVE_STORAGE_KEY]: 'primary',
    };
  }
}
