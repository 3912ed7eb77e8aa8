import {
  createGoalRevision,
  createTrainingRecords,
} from '../../test-utils/domainFactories';
import { buildHistory, calculateLifetimeTotals } from '../history';
import { getTrainingDay } from '../trainingDay';

const getMarchDate = day => `2027-03-${String(day).padStart(2, '0')}`;
const dailyGoal = createGoalRevision('a', '2027-03-01');

function calculateTotals({
  today,
  completedDays,
  restDays = [],
  revisions = [dailyGoal],
}) {
  const repsByDate = Object.fromEntries(
    completedDays.map(day => [getMarchDate(day), { a: 20 }]),
  );
  const records = createTrainingRecords(
    revisions,
    repsByDate,
    restDays.map(getMarchDate),
  );
  return calculateLifetimeTotals(
    buildHistory(records, getMarchDate(today)),
    getTrainingDay(records, getMarchDate(today)),
  );
}

it('keeps the streak while today is unfinished', () => {
  expect(
    calculateTotals({ today: 3, completedDays: [1, 2] }).currentStreak,
  ).toBe(2);
});

it('extends the streak when today is finished', () => {
  expect(
    calculateTotals({ today: 3, completedDays: [1, 2, 3] }).currentStreak,
  ).toBe(3);
});

it('ends the streak on a missed date', () => {
  expect(calculateTotals({ today: 5, completedDays: [1, 2, 4] })).toMatchObject(
    { currentStreak: 1, longestStreak: 2 },
  );
});

it('skips dates on which nothing is scheduled', () => {
  const revisions = [{ ...dailyGoal, scheduledWeekdays: [1, 3, 5] }];
  expect(
    calculateTotals({ today: 9, completedDays: [1, 3, 5, 8], revisions })
      .currentStreak,
  ).toBe(4);
});

it('continues a streak of 22 after two rest days', () => {
  const completedDays = [
    ...Array.from({ length: 22 }, (_, index) => index + 1),
    25,
  ];
  expect(
    calculateTotals({ today: 25, completedDays, restDays: [23, 24] })
      .currentStreak,
  ).toBe(23);
});

it('counts a completed date as a goal day even if it is marked as rest', () => {
  expect(
    calculateTotals({ today: 3, completedDays: [1, 2], restDays: [2] })
      .currentStreak,
  ).toBe(2);
});

it('ends the streak on a date with no active exercise', () => {
  const revisions = [
    dailyGoal,
    createGoalRevision('a', '2027-03-03', { active: false }),
  ];
  expect(
    calculateTotals({ today: 4, completedDays: [1, 2], revisions })
      .currentStreak,
  ).toBe(0);
});

it('leaves out records dated after today', () => {
  expect(calculateTotals({ today: 2, completedDays: [1, 3] })).toMatchObject({
    totalReps: 20,
    activeDayCount: 1,
  });
});

it('reports zeros without any exercise', () => {
  expect(
    calculateTotals({ today: 8, completedDays: [], revisions: [] }),
  ).toEqual({
    totalReps: 0,
    activeDayCount: 0,
    currentStreak: 0,
    longestStreak: 0,
  });
});
