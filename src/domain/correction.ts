import { getReps } from './daySummary';
import { getDailyTarget } from './goal';
import type { LocalDate } from './localDate';
import type { TrainingDay } from './trainingDay';

const CONFIRMATION_GOAL_MULTIPLE = 3;

export function canCorrectTotal(
  day: TrainingDay,
  exerciseId: string,
  todayDate: LocalDate,
): boolean {
  const hasActiveGoal = day.goals.get(exerciseId)?.active ?? false;
  return (
    day.localDate <= todayDate &&
    (hasActiveGoal || getReps(day.summary, exerciseId) > 0)
  );
}

/** True when `total` is high enough to be a typing mistake. */
export function needsCorrectionConfirmation(
  day: TrainingDay,
  exerciseId: string,
  total: number,
): boolean {
  const goal = day.goals.get(exerciseId);
  return (
    goal !== undefined &&
    total > CONFIRMATION_GOAL_MULTIPLE * getDailyTarget(goal)
  );
}
