import {
  createGoalRevision,
  createTrainingRecords,
} from '../../../test-utils/domainFactories';
import { createTimeline } from '../../../test-utils/statisticsFactories';
import { calculateExerciseStats } from '../exerciseStats';

/** Exercise `a` is added on Thursday, March 4, two months after `b`. */
function calculateStats(
  repsByDate,
  { range = 'last7Days', todayDate = '2027-03-07', restDates = [] } = {},
) {
  const records = createTrainingRecords(
    [
      createGoalRevision('b', '2027-01-01'),
      createGoalRevision('a', '2027-03-04'),
    ],
    repsByDate,
    restDates,
  );
  return calculateExerciseStats(createTimeline(records, todayDate), range, 'a');
}

describe('calculateExerciseStats', () => {
  it('averages 100 for an exercise added on Thursday with 100 a day through Sunday', () => {
    expect(
      calculateStats({
        '2027-03-04': { a: 100 },
        '2027-03-05': { a: 100 },
        '2027-03-06': { a: 100 },
        '2027-03-07': { a: 100 },
      }),
    ).toMatchObject({ dailyAverage: 100, averagedDayCount: 4 });
  });

  it('averages over missed dates, but not over an empty today', () => {
    expect(calculateStats({ '2027-03-04': { a: 90 } }).dailyAverage).toBe(30);
  });

  it('does not average over rest days', () => {
    expect(
      calculateStats({ '2027-03-04': { a: 90 } }, { restDates: ['2027-03-05'] })
        .dailyAverage,
    ).toBe(45);
  });

  it('has no average or record before the first rep on the first date', () => {
    expect(calculateStats({}, { todayDate: '2027-03-04' })).toMatchObject({
      dailyAverage: null,
      bestSet: null,
      bestDay: null,
    });
  });

  it('counts manual reps for the best day', () => {
    expect(calculateStats({ '2027-03-05': { a: 23 } }).bestDay).toEqual({
      reps: 23,
      localDate: '2027-03-05',
    });
  });

  it('excludes manual reps from the best set', () => {
    expect(calculateStats({ '2027-03-05': { a: 23 } }).bestSet).toBeNull();
  });

  it.each([
    ['allTime', '2027-04-30', '2027-03-04'],
    ['allTime', '2027-03-04', '2027-02-26'],
    ['lastYear', '2027-03-07', '2026-03-08'],
  ])(
    'starts the %s range that ends on %s on %s',
    (range, todayDate, expectedDate) => {
      expect(calculateStats({}, { range, todayDate })).toMatchObject({
        startDate: expectedDate,
        firstDate: '2027-03-04',
      });
    },
  );
});
