import {
  createGoalRevision,
  createTrainingRecords,
} from '../../test-utils/domainFactories';
import { calculateDayProgress } from '../dayProgress';
import { getTrainingDay } from '../trainingDay';

const MONDAY = '2027-03-01';
const hundredRepGoal = createGoalRevision('a', MONDAY, { setsPerDay: 10 });

function calculateProgress(revisions, reps) {
  return calculateDayProgress(
    getTrainingDay(
      createTrainingRecords(revisions, { [MONDAY]: reps }),
      MONDAY,
    ),
    [],
  );
}

it('caps each exercise at 100% before averaging', () => {
  const revisions = [
    hundredRepGoal,
    createGoalRevision('b', MONDAY, { setsPerDay: 1 }),
  ];
  expect(calculateProgress(revisions, { a: 200 })).toMatchObject({
    percentage: 50,
    completedCount: 1,
    dueCount: 2,
  });
});

it('rounds the percentage down', () => {
  expect(
    calculateProgress([{ ...hundredRepGoal, repsPerSet: 30 }], { a: 299 })
      .percentage,
  ).toBe(99);
});

it('reports 29 of 100 as 29%', () => {
  expect(calculateProgress([hundredRepGoal], { a: 29 }).percentage).toBe(29);
});

it('gives no segment to an exercise that is not due', () => {
  expect(
    calculateProgress([{ ...hundredRepGoal, scheduledWeekdays: [2] }], {
      a: 5,
    }),
  ).toEqual({ segments: [], percentage: 0, completedCount: 0, dueCount: 0 });
});
