import { getReps } from './daySummary';
import { isGoalDue, listActiveGoals } from './goal';
import { calculateSetProgress } from './setProgress';
import type { TrainingDay } from './trainingDay';

// Keeps a floating-point result such as 28.999… from rounding down to 28.
const ROUNDING_TOLERANCE = 1e-9;

interface ProgressSegment {
  exerciseId: string;
  /** From 0 to 1. */
  fraction: number;
}

export interface DayProgress {
  /** One per due exercise, in the trainee's order. */
  segments: ProgressSegment[];
  /** The mean of the segments, rounded down. It is 0 when nothing is due. */
  percentage: number;
  completedCount: number;
  dueCount: number;
}

export function calculateDayProgress(
  day: TrainingDay,
  exerciseOrder: readonly string[],
): DayProgress {
  const segments = listActiveGoals(day.goals, exerciseOrder)
    .filter(goal => isGoalDue(goal, day.weekday))
    .map(goal => ({
      exerciseId: goal.exerciseId,
      fraction: calculateSetProgress(
        getReps(day.summary, goal.exerciseId),
        goal,
      ).fraction,
    }));
  const fractionSum = segments.reduce((sum, { fraction }) => sum + fraction, 0);
  return {
    segments,
    percentage:
      segments.length === 0
        ? 0
        : Math.floor(
            (100 * fractionSum) / segments.length + ROUNDING_TOLERANCE,
          ),
    completedCount: segments.filter(({ fraction }) => fraction === 1).length,
    dueCount: segments.length,
  };
}
