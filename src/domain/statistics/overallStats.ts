import type { ExerciseMode } from '../exercise';
import { countSets } from '../goal';
import { calculateLifetimeTotals } from '../history';
import { addDays, type LocalDate } from '../localDate';
import { sumValues } from '../numbers';
import type { TrainingDay } from '../trainingDay';
import { addHourReps, createHistogram, HOURS_PER_DAY } from './histogram';
import {
  countRangeDays,
  sliceRecentDays,
  type StatsRange,
  type Timeline,
} from './statsRange';
import type { DailyReps } from './trend';

export interface ExerciseTotal {
  exerciseId: string;
  reps: number;
  setCount: number;
}

interface SummaryTotals {
  /** The exercises that have reps in the range, highest total first. */
  exerciseTotals: readonly ExerciseTotal[];
  repsByHour: readonly number[];
  /** The earliest date wins a tie. */
  bestCombo: { combo: number; localDate: LocalDate } | null;
}

/** All exercises over one range. The streaks ignore the range. */
export interface OverallStats extends DailyReps, SummaryTotals {
  dayCount: number;
  totalReps: number;
  /** The part of `totalReps` that comes from timed exercises. */
  timedMinutes: number;
  /** The unit of the totals: `timed` when they consist of minutes only. */
  mode: ExerciseMode;
  setCount: number;
  goalDayCount: number;
  /** The dates that were or could have been goal days, today included. */
  dueDayCount: number;
  restDayCount: number;
  activeDayCount: number;
  /** Against the preceding `dayCount` dates. `null` for today, and if those dates have no reps. */
  changePercentage: number | null;
  currentStreak: number;
  longestStreak: number;
}

export function calculateOverallStats(
  timeline: Timeline,
  range: StatsRange,
  getMode: (exerciseId: string) => ExerciseMode,
): OverallStats {
  const { history, today } = timeline;
  const dayCount = countRangeDays(range, history.pastDays.length + 1);
  const days = sliceRecentDays(timeline, dayCount);
  const previousDays = sliceRecentDays(timeline, 2 * dayCount).slice(
    0,
    -dayCount,
  );
  const repsByDay = createHistogram(dayCount - days.length).concat(
    days.map(day => day.totalReps),
  );
  const totalReps = sumValues(repsByDay);
  const previousReps = sumValues(previousDays.map(day => day.totalReps));
  const { exerciseTotals, repsByHour, bestCombo } = sumSummaries(days);
  const timedMinutes = sumValues(
    exerciseTotals
      .filter(total => getMode(total.exerciseId) === 'timed')
      .map(total => total.reps),
  );
  const { currentStreak, longestStreak } = calculateLifetimeTotals(
    history,
    today,
  );

  return {
    startDate: addDays(today.localDate, 1 - dayCount),
    dayCount,
    repsByDay,
    repsByHour,
    exerciseTotals,
    bestCombo,
    totalReps,
    timedMinutes,
    mode: totalReps > 0 && timedMinutes === totalReps ? 'timed' : 'reps',
    setCount: sumValues(exerciseTotals.map(total => total.setCount)),
    goalDayCount: days.filter(day => day.status === 'goal').length,
    dueDayCount: days.filter(
      ({ status }) => status === 'goal' || status === 'incomplete',
    ).length,
    restDayCount: days.filter(day => day.status === 'rest').length,
    activeDayCount: days.filter(day => day.totalReps > 0).length,
    changePercentage:
      range === 'today' || previousReps === 0
        ? null
        : Math.round((100 * totalReps) / previousReps) - 100,
    currentStreak,
    longestStreak,
  };
}

/** The exercises that have reps on any of `days`, in order of their first rep. */
export function listTrainedExerciseIds(days: readonly TrainingDay[]): string[] {
  const exerciseIds = new Set<string>();
  for (const { summary } of days) {
    for (const { exerciseId, reps } of summary) {
      if (reps > 0) {
        exerciseIds.add(exerciseId);
      }
    }
  }
  return [...exerciseIds];
}

/** Appends a total of 0 for each of `exerciseIds` that `exerciseTotals` lacks. */
export function appendZeroTotals(
  exerciseTotals: readonly ExerciseTotal[],
  exerciseIds: readonly string[],
): ExerciseTotal[] {
  const listedIds = new Set(exerciseTotals.map(total => total.exerciseId));
  return exerciseTotals.concat(
    exerciseIds
      .filter(exerciseId => !listedIds.has(exerciseId))
      .map(exerciseId => ({ exerciseId, reps: 0, setCount: 0 })),
  );
}

function sumSummaries(days: readonly TrainingDay[]): SummaryTotals {
  const totalsById = new Map<string, ExerciseTotal>();
  const repsByHour = createHistogram(HOURS_PER_DAY);
  let bestCombo: SummaryTotals['bestCombo'] = null;
  for (const { localDate, goals, summary } of days) {
    for (const dayExercise of summary) {
      const { exerciseId, reps, bestCombo: combo } = dayExercise;
      let total = totalsById.get(exerciseId);
      if (!total) {
        total = { exerciseId, reps: 0, setCount: 0 };
        totalsById.set(exerciseId, total);
      }
      total.reps += reps;
      total.setCount += countSets(reps, goals.get(exerciseId));
      addHourReps(repsByHour, dayExercise.repsByHour);
      if (combo > (bestCombo?.combo ?? 0)) {
        bestCombo = { combo, localDate };
      }
    }
  }
  const exerciseTotals = [...totalsById.values()]
    .filter(total => total.reps > 0)
    .sort((first, second) => second.reps - first.reps);
  return { exerciseTotals, repsByHour, bestCombo };
}
