import { getReps } from './daySummary';
import { isGoalDue, listActiveGoals } from './goal';
import { getMean, getWholePercentage } from './numbers';
import { calculateSetProgress } from './setProgress';
import type { TrainingDay } from './trainingDay';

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
  const fractions = segments.map(({ fraction }) => fraction);
  return {
    segments,
    percentage:
      segments.length === 0 ? 0 : getWholePercentage(getMean(fractions)),
    completedCount: segments.filter(({ fraction }) => fraction === 1).length,
    dueCount: segments.length,
  };
}
