import { addDays, getMonthStart, listDates } from '../../src/domain/localDate';
import { getLocalTime } from '../../src/domain/localTime';
import type { StorageEntries } from '../../src/storage/keys';
import { HistoryBuilder, type HistoryOptions } from './HistoryBuilder';

export const FIVE_YEARS_DAY_COUNT = 1_826;
export const STEADY_EXERCISE_IDS = [
  'push-ups',
  'squats',
  'crunches',
  'lunges',
  'jumping-jacks',
  'bench-press',
];

const BASE_DAILY_REPS = 50;

/**
 * The `dayCount` dates before today, each with 300 reps over six exercises and
 * a check-in, and new goals each month. Today has no reps yet.
 */
export function generateSteadyHistory(
  options: HistoryOptions,
  dayCount: number,
): StorageEntries {
  const builder = new HistoryBuilder(options);
  const { getRandomInteger } = builder;
  const todayDate = getLocalTime(options.now, options.timeZone).localDate;
  const firstDate = addDays(todayDate, -dayCount);

  for (const localDate of listDates(firstDate, addDays(todayDate, -1))) {
    // Half of the exercises gain what the other half loses, so that the total is constant.
    const repShift =
      getRandomInteger(0, 150) === 0 ? 30 : getRandomInteger(-8, 8);
    STEADY_EXERCISE_IDS.forEach((exerciseId, exerciseIndex) => {
      if (localDate === firstDate || localDate === getMonthStart(localDate)) {
        builder.setGoal(
          localDate,
          exerciseId,
          getRandomInteger(8, 10),
          getRandomInteger(3, 4),
        );
      }
      const reps =
        BASE_DAILY_REPS + (exerciseIndex % 2 === 0 ? repShift : -repShift);
      builder.addWorkout(localDate, getRandomInteger(6, 21), exerciseId, reps);
    });
    builder.addCheckIn(localDate);
  }
  return builder.buildEntries();
}
