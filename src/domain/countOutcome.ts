import { countSets, isGoalCompleted, type Goal } from './goal';
import type { RepSource } from './repEvent';

export type CountOutcome = 'goal' | 'set' | 'rep' | 'addFive' | 'remove';

interface CountChange {
  previousReps: number;
  reps: number;
  source: RepSource;
  goal: Goal | undefined;
  /** True when the goal was already celebrated for this exercise and date. */
  isStampShown: boolean;
}

/** The most important result of one action, which decides its one sound and haptic. */
export function getCountOutcome({
  previousReps,
  reps,
  source,
  goal,
  isStampShown,
}: CountChange): CountOutcome {
  if (reps < previousReps) {
    return 'remove';
  }
  if (
    !isStampShown &&
    isGoalCompleted(reps, goal) &&
    !isGoalCompleted(previousReps, goal)
  ) {
    return 'goal';
  }
  if (countSets(reps, goal) > countSets(previousReps, goal)) {
    return 'set';
  }
  return source === 'addFive' ? 'addFive' : 'rep';
}
