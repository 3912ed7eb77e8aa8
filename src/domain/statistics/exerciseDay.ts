import { getReps } from '../daySummary';
import {
  getDailyTarget,
  isGoalCompleted,
  isGoalDue,
  listActiveGoals,
} from '../goal';
import type { LocalDate } from '../localDate';
import type { TrainingDay } from '../trainingDay';

/**
 * - `partial`: has reps, but not enough for the goal.
 * - `rest`: no reps on a rest day, or on a weekday that is not scheduled.
 * - `open`: due today or later, with no reps yet.
 */
export type ExerciseDayStatus =
  'done' | 'partial' | 'missed' | 'rest' | 'open' | 'noGoal';

/** One exercise's reps on one date, against that date's goal. */
export interface ExerciseResult {
  exerciseId: string;
  reps: number;
  /** `null` without an active goal. */
  dailyTarget: number | null;
  isDue: boolean;
  isCompleted: boolean;
}

/** For an exercise that has no reps on `day`. */
export function isExerciseMissed(
  day: TrainingDay,
  exerciseId: string,
  todayDate: LocalDate,
): boolean {
  return (
    isGoalDue(day.goals.get(exerciseId), day.weekday) &&
    day.status !== 'rest' &&
    day.localDate < todayDate
  );
}

export function getExerciseDayStatus(
  day: TrainingDay,
  exerciseId: string,
  todayDate: LocalDate,
): ExerciseDayStatus {
  const goal = day.goals.get(exerciseId);
  const reps = day.localDate > todayDate ? 0 : getReps(day.summary, exerciseId);
  if (reps > 0) {
    return isGoalCompleted(reps, goal) ? 'done' : 'partial';
  }
  if (!goal?.active) {
    return 'noGoal';
  }
  if (isExerciseMissed(day, exerciseId, todayDate)) {
    return 'missed';
  }
  return day.status === 'rest' || !isGoalDue(goal, day.weekday)
    ? 'rest'
    : 'open';
}

/** The exercises with an active goal on `day` in the trainee's order, then others that have reps. */
export function listExerciseResults(
  day: TrainingDay,
  exerciseOrder: readonly string[],
): ExerciseResult[] {
  const exerciseIds = new Set(
    [
      ...listActiveGoals(day.goals, exerciseOrder),
      ...day.summary.filter(({ reps }) => reps > 0),
    ].map(({ exerciseId }) => exerciseId),
  );
  return [...exerciseIds].map(exerciseId => {
    const revision = day.goals.get(exerciseId);
    const goal = revision?.active ? revision : undefined;
    const reps = getReps(day.summary, exerciseId);
    return {
      exerciseId,
      reps,
      dailyTarget: goal ? getDailyTarget(goal) : null,
      isDue: isGoalDue(goal, day.weekday),
      isCompleted: isGoalCompleted(reps, revision),
    };
  });
}
