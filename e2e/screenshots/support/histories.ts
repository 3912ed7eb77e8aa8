import { HistoryBuilder } from '../../../dev/scenarios/HistoryBuilder';
import { getLocalTime } from '../../../src/domain/localTime';
import type { StorageEntries } from '../../../src/storage/keys';

/** A Saturday evening. */
export const NOW = '2027-01-23T19:00:00Z';
export const TODAY_DATE = getLocalTime(Date.parse(NOW), 'UTC').localDate;

interface Workout {
  exerciseId: string;
  repsPerSet: number;
  setsPerDay: number;
  reps: number;
}

/** A history that starts today. The rewards that it earns are already celebrated. */
export function buildTodayEntries(workouts: Workout[]): StorageEntries {
  const builder = new HistoryBuilder({
    now: Date.parse(NOW),
    timeZone: 'UTC',
    seed: 1,
  });
  for (const { exerciseId, repsPerSet, setsPerDay, reps } of workouts) {
    builder.setGoal(TODAY_DATE, exerciseId, repsPerSet, setsPerDay);
    if (reps > 0) {
      builder.addWorkout(TODAY_DATE, 7, exerciseId, reps);
    }
  }
  return builder.buildEntries();
}
