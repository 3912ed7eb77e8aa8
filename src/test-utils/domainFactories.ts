import { summarizeTally, type DaySummary } from '../domain/daySummary';
import type { GoalRevision } from '../domain/goal';
import { parseLocalDate, WEEKDAYS } from '../domain/localDate';
import type { RepEvent } from '../domain/repEvent';
import { applyRepEvent, EMPTY_REP_TALLY } from '../domain/repTally';
import type { TrainingRecords } from '../domain/trainingDay';

/** Defaults to a tap at hour 12. */
export function createRepEvent(fields: Partial<RepEvent> = {}): RepEvent {
  return { delta: 1, at: 0, hour: 12, source: 'tap', ...fields };
}

/** Defaults to an active 10×2 goal on every weekday. */
export function createGoalRevision(
  exerciseId: string,
  effectiveDate: string,
  fields: Partial<GoalRevision> = {},
): GoalRevision {
  return {
    exerciseId,
    effectiveDate: parseLocalDate(effectiveDate),
    repsPerSet: 10,
    setsPerDay: 2,
    scheduledWeekdays: WEEKDAYS,
    active: true,
    ...fields,
  };
}

/** `repsByDate` maps a date to its reps by exercise id. */
export function createTrainingRecords(
  goalRevisions: GoalRevision[],
  repsByDate: Record<string, Record<string, number>> = {},
  restDates: string[] = [],
): TrainingRecords {
  return {
    goalRevisions,
    restDates: new Set(restDates.map(parseLocalDate)),
    summaries: new Map(
      Object.entries(repsByDate).map(([date, repsByExercise]) => [
        parseLocalDate(date),
        createSummary(repsByExercise),
      ]),
    ),
  };
}

function createSummary(repsByExercise: Record<string, number>): DaySummary {
  return Object.entries(repsByExercise).map(([exerciseId, delta]) =>
    summarizeTally(
      exerciseId,
      applyRepEvent(
        EMPTY_REP_TALLY,
        createRepEvent({ delta, source: 'manual' }),
      ),
      undefined,
    ),
  );
}
