import { addDays, type LocalDate } from './localDate';
import type { TrainingDay } from './trainingDay';

export const REST_DAY_LOOKBACK_DAYS = 14;

/** True when a date was missed since the last goal day, and all of those dates can still be marked as rest. */
export function canRestDaysRestoreStreak(
  pastDays: readonly TrainingDay[],
): boolean {
  const statuses = pastDays
    .slice(-REST_DAY_LOOKBACK_DAYS - 1)
    .map(day => day.status);
  const lastGoalIndex = statuses.lastIndexOf('goal');
  return lastGoalIndex !== -1 && statuses.includes('incomplete', lastGoalIndex);
}

export function canMarkRestDay(
  localDate: LocalDate,
  todayDate: LocalDate,
): boolean {
  return localDate >= addDays(todayDate, -REST_DAY_LOOKBACK_DAYS);
}
