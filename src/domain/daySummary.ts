import { countSets, isGoalCompleted, type Goal } from './goal';
import type { RepGroup, RepTally } from './repTally';

export type HourReps = readonly [hour: number, reps: number];

/**
 * One exercise's figures on one date: a cache of its events and goal.
 * Calculations take the goal from the revisions, which stay correct when a
 * revision is replaced after travel.
 */
export interface DayExercise {
  exerciseId: string;
  reps: number;
  setsDone: number;
  /** The goal's reps per set, or 0 without a goal. */
  goalReps: number;
  goalSets: number;
  completed: boolean;
  bestCombo: number;
  bestSet: number;
  eventCount: number;
  /** Only hours that have reps. Manual reps belong to no hour. */
  repsByHour: readonly HourReps[];
}

/** One entry per exercise that has events on the date. */
export type DaySummary = readonly DayExercise[];

export function summarizeTally(
  exerciseId: string,
  tally: RepTally,
  goal: Goal | undefined,
): DayExercise {
  return {
    exerciseId,
    reps: tally.reps,
    setsDone: countSets(tally.reps, goal),
    goalReps: goal?.repsPerSet ?? 0,
    goalSets: goal?.setsPerDay ?? 0,
    completed: isGoalCompleted(tally.reps, goal),
    bestCombo: tally.bestCombo,
    bestSet: findBestSet(tally.repGroups),
    eventCount: tally.eventCount,
    repsByHour: sumRepsByHour(tally.repGroups),
  };
}

export function findDayExercise(
  summary: DaySummary,
  exerciseId: string,
): DayExercise | undefined {
  return summary.find(dayExercise => dayExercise.exerciseId === exerciseId);
}

export function getReps(summary: DaySummary, exerciseId: string): number {
  return findDayExercise(summary, exerciseId)?.reps ?? 0;
}

function findBestSet(repGroups: readonly RepGroup[]): number {
  let bestSet = 0;
  let sequenceReps = 0;
  let currentSequenceIndex = -1;
  for (const { reps, sequenceIndex } of repGroups) {
    if (sequenceIndex !== null) {
      sequenceReps =
        sequenceIndex === currentSequenceIndex ? sequenceReps + reps : reps;
      currentSequenceIndex = sequenceIndex;
      bestSet = Math.max(bestSet, sequenceReps);
    }
  }
  return bestSet;
}

function sumRepsByHour(repGroups: readonly RepGroup[]): HourReps[] {
  const repsByHour = new Map<number, number>();
  for (const { reps, hour } of repGroups) {
    if (hour !== null) {
      repsByHour.set(hour, (repsByHour.get(hour) ?? 0) + reps);
    }
  }
  return [...repsByHour];
}
