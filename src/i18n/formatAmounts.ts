import type { TFunction } from 'i18next';
import type { ExerciseMode } from '../domain/exercise';

/** "20 reps", or "20 min" for a timed exercise. */
export function formatAmount(
  t: TFunction,
  mode: ExerciseMode,
  count: number,
): string {
  return t(mode === 'timed' ? 'common.minutesShort' : 'common.reps', { count });
}

/** "20 reps × 5 sets", or "20 min × 1 set" for a timed exercise. */
export function formatGoal(
  t: TFunction,
  mode: ExerciseMode,
  goal: { repsPerSet: number; setsPerDay: number },
): string {
  return t('common.goalSummary', {
    amount: formatAmount(t, mode, goal.repsPerSet),
    sets: t('common.sets', { count: goal.setsPerDay }),
  });
}
