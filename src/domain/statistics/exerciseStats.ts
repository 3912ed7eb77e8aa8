import { findDayExercise, getReps } from '../daySummary';
import { countSets } from '../goal';
import { addDays, WEEKDAYS, type LocalDate } from '../localDate';
import { isExerciseMissed } from './exerciseDay';
import { addHourReps, createHistogram, HOURS_PER_DAY } from './histogram';
import {
  countRangeDays,
  sliceRecentDays,
  type StatsRange,
  type Timeline,
} from './statsRange';
import type { DailyReps } from './trend';

/** Keeps a new exercise's all-time trend from being a single bar. */
const MIN_ALL_TIME_DAY_COUNT = 7;

/** The earliest date wins a tie. */
interface RepRecord {
  reps: number;
  localDate: LocalDate;
}

/** One exercise over one range. */
export interface ExerciseStats extends DailyReps {
  /** The exercise's first date with a goal or reps, in any range. Today if there is none. */
  firstDate: LocalDate;
  totalReps: number;
  setCount: number;
  /** Dates with reps, plus missed dates. */
  averagedDayCount: number;
  /** `null` when `averagedDayCount` is 0. */
  dailyAverage: number | null;
  bestSet: RepRecord | null;
  bestDay: RepRecord | null;
  repsByHour: readonly number[];
  /** Index 0 is Sunday. */
  repsByWeekday: readonly number[];
}

export function calculateExerciseStats(
  timeline: Timeline,
  range: StatsRange,
  exerciseId: string,
): ExerciseStats {
  const todayDate = timeline.today.localDate;
  const lifetimeDayCount = countLifetimeDays(timeline, exerciseId);
  const dayCount = countRangeDays(
    range,
    Math.max(MIN_ALL_TIME_DAY_COUNT, lifetimeDayCount),
  );
  const days = sliceRecentDays(timeline, dayCount);
  const dayOffset = dayCount - days.length;
  const repsByDay = createHistogram(dayCount);
  const repsByHour = createHistogram(HOURS_PER_DAY);
  const repsByWeekday = createHistogram(WEEKDAYS.length);
  let totalReps = 0;
  let setCount = 0;
  let averagedDayCount = 0;
  let bestSet: RepRecord = { reps: 0, localDate: todayDate };
  let bestDay = bestSet;

  for (let dayIndex = 0; dayIndex < days.length; dayIndex += 1) {
    const day = days[dayIndex]!;
    const dayExercise = findDayExercise(day.summary, exerciseId);
    if (dayExercise && dayExercise.reps > 0) {
      const { reps } = dayExercise;
      totalReps += reps;
      setCount += countSets(reps, day.goals.get(exerciseId));
      averagedDayCount += 1;
      repsByDay[dayOffset + dayIndex] = reps;
      repsByWeekday[day.weekday]! += reps;
      addHourReps(repsByHour, dayExercise.repsByHour);
      if (dayExercise.bestSet > bestSet.reps) {
        bestSet = { reps: dayExercise.bestSet, localDate: day.localDate };
      }
      if (reps > bestDay.reps) {
        bestDay = { reps, localDate: day.localDate };
      }
    } else if (isExerciseMissed(day, exerciseId, todayDate)) {
      averagedDayCount += 1;
    }
  }

  return {
    firstDate: addDays(todayDate, 1 - lifetimeDayCount),
    startDate: addDays(todayDate, 1 - dayCount),
    totalReps,
    setCount,
    averagedDayCount,
    dailyAverage: averagedDayCount > 0 ? totalReps / averagedDayCount : null,
    bestSet: bestSet.reps > 0 ? bestSet : null,
    bestDay: bestDay.reps > 0 ? bestDay : null,
    repsByDay,
    repsByHour,
    repsByWeekday,
  };
}

/** From the exercise's first date with a goal or reps through today. At least 1. */
function countLifetimeDays(
  { history: { pastDays } }: Timeline,
  exerciseId: string,
): number {
  const firstIndex = pastDays.findIndex(
    day => day.goals.has(exerciseId) || getReps(day.summary, exerciseId) > 0,
  );
  return firstIndex === -1 ? 1 : pastDays.length - firstIndex + 1;
}
