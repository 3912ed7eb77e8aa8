import { countSets, getDailyTarget, isGoalCompleted, type Goal } from './goal';
import { clampNumber } from './numbers';

export interface SetProgress {
  dailyTarget: number;
  /** Of `dailyTarget`, from 0 to 1. */
  fraction: number;
  /** Finished sets, capped at `setsPerDay`. */
  plateCount: number;
  /** From 1 to `setsPerDay`. */
  currentSet: number;
  remainingRepsInSet: number;
  isCompleted: boolean;
}

export function calculateSetProgress(reps: number, goal: Goal): SetProgress {
  const dailyTarget = getDailyTarget(goal);
  const setsDone = countSets(reps, goal);
  return {
    dailyTarget,
    fraction: Math.min(1, reps / dailyTarget),
    plateCount: Math.min(setsDone, goal.setsPerDay),
    currentSet: Math.min(setsDone + 1, goal.setsPerDay),
    remainingRepsInSet: goal.repsPerSet - (reps % goal.repsPerSet),
    isCompleted: isGoalCompleted(reps, goal),
  };
}

/** How much of each of the goal's sets is done, from 0 to 1. */
export function listSetFractions(reps: number, goal: Goal): number[] {
  return Array.from({ length: goal.setsPerDay }, (_, setIndex) =>
    clampNumber(reps / goal.repsPerSet - setIndex, 0, 1),
  );
}
