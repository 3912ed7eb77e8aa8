import {
  createGoalRevision,
  createTrainingRecords,
} from '../../../test-utils/domainFactories';
import { getTrainingDay } from '../../trainingDay';
import { getExerciseDayStatus, listExerciseResults } from '../exerciseDay';

const records = createTrainingRecords(
  [
    createGoalRevision('a', '2027-03-01', {
      scheduledWeekdays: [1, 2, 3, 4, 5],
    }),
    createGoalRevision('b', '2027-03-01'),
    createGoalRevision('c', '2027-03-01', { active: false }),
    createGoalRevision('b', '2027-03-07', { setsPerDay: 5 }),
  ],
  {
    '2027-03-01': { a: 20 },
    '2027-03-02': { a: 19 },
    '2027-03-06': { b: 20, c: 4 },
    '2027-03-09': { a: 20 },
  },
  ['2027-03-04'],
);

describe('getExerciseDayStatus', () => {
  it.each([
    ['noGoal', 'before the exercise was added', '2027-02-26'],
    ['done', 'at the goal', '2027-03-01'],
    ['partial', 'below the goal', '2027-03-02'],
    ['missed', 'on a due date without reps', '2027-03-03'],
    ['rest', 'on a marked date', '2027-03-04'],
    ['rest', 'on an unscheduled weekday', '2027-03-06'],
    ['open', 'today without reps', '2027-03-08'],
    ['open', 'on a future date that has reps', '2027-03-09'],
  ])('is %s %s', (expectedStatus, _description, localDate) => {
    expect(
      getExerciseDayStatus(
        getTrainingDay(records, localDate),
        'a',
        '2027-03-08',
      ),
    ).toBe(expectedStatus);
  });
});

describe('listExerciseResults', () => {
  it("compares each exercise with that date's goal", () => {
    expect(
      listExerciseResults(getTrainingDay(records, '2027-03-06'), ['b', 'a']),
    ).toEqual([
      {
        exerciseId: 'b',
        reps: 20,
        dailyTarget: 20,
        isDue: true,
        isCompleted: true,
      },
      {
        exerciseId: 'a',
        reps: 0,
        dailyTarget: 20,
        isDue: false,
        isCompleted: false,
      },
      {
        exerciseId: 'c',
        reps: 4,
        dailyTarget: null,
        isDue: false,
        isCompleted: false,
      },
    ]);
  });

  it('keeps an exercise completed when it is removed on the same date', () => {
    const removedRecords = createTrainingRecords(
      [createGoalRevision('a', '2027-03-01', { active: false })],
      { '2027-03-01': { a: 20 } },
    );
    expect(
      listExerciseResults(getTrainingDay(removedRecords, '2027-03-01'), []),
    ).toMatchObject([{ isCompleted: true }]);
  });

  it('leaves out a removed exercise without reps', () => {
    const results = listExerciseResults(
      getTrainingDay(records, '2027-03-05'),
      [],
    );
    expect(results.map(result => result.exerciseId)).toEqual(['a', 'b']);
  });
});
