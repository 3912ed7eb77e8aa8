import { getReps } from './daySummary';
import { addDays, type LocalDate } from './localDate';
import {
  listTrainingDays,
  type TrainingDay,
  type TrainingRecords,
} from './trainingDay';

export interface LifetimeTotals {
  totalReps: number;
  activeDayCount: number;
  currentStreak: number;
  longestStreak: number;
}

/** Everything before today. It is computed once, so that a rep only touches today. */
export interface History {
  /** Consecutive dates from the first goal or rep through yesterday. */
  pastDays: readonly TrainingDay[];
  pastTotals: LifetimeTotals;
}

const EMPTY_TOTALS: LifetimeTotals = {
  totalReps: 0,
  activeDayCount: 0,
  currentStreak: 0,
  longestStreak: 0,
};

export function buildHistory(
  records: TrainingRecords,
  todayDate: LocalDate,
): History {
  let firstDate = records.goalRevisions[0]?.effectiveDate ?? todayDate;
  for (const localDate of records.summaries.keys()) {
    if (localDate < firstDate) {
      firstDate = localDate;
    }
  }
  const pastDays = listTrainingDays(records, firstDate, addDays(todayDate, -1));
  return {
    pastDays,
    pastTotals: pastDays.reduce(addDayToTotals, EMPTY_TOTALS),
  };
}

/** The totals through today, in constant time. An unfinished today does not end the streak. */
export function calculateLifetimeTotals(
  { pastTotals }: History,
  today: TrainingDay,
): LifetimeTotals {
  const totals = addDayToTotals(pastTotals, today);
  return today.status === 'goal'
    ? totals
    : { ...totals, currentStreak: pastTotals.currentStreak };
}

/** True when the exercise has no reps and no past goal, so that deleting it changes no record. */
export function isExerciseUnused(
  { pastDays }: History,
  today: TrainingDay,
  exerciseId: string,
): boolean {
  return (
    getReps(today.summary, exerciseId) === 0 &&
    pastDays.every(
      day =>
        !day.goals.get(exerciseId)?.active &&
        getReps(day.summary, exerciseId) === 0,
    )
  );
}

function addDayToTotals(
  totals: LifetimeTotals,
  day: TrainingDay,
): LifetimeTotals {
  const currentStreak = advanceStreak(totals.currentStreak, day);
  return {
    totalReps: totals.totalReps + day.totalReps,
    activeDayCount: totals.activeDayCount + (day.totalReps > 0 ? 1 : 0),
    currentStreak,
    longestStreak: Math.max(totals.longestStreak, currentStreak),
  };
}

function advanceStreak(streak: number, { status }: TrainingDay): number {
  if (status === 'goal') {
    return streak + 1;
  }
  return status === 'rest' ? streak : 0;
}
