import { calculateTrend } from '../trend';

function createDailyReps(startDate, dayCount) {
  return { startDate, repsByDay: new Array(dayCount).fill(1) };
}

describe('calculateTrend', () => {
  it.each([
    [30, 'day'],
    [31, 'week'],
    [182, 'week'],
    [183, 'month'],
  ])('groups %i dates by %s', (dayCount, expectedUnit) => {
    expect(
      calculateTrend(createDailyReps('2027-03-03', dayCount), 0).unit,
    ).toBe(expectedUnit);
  });

  it.each([
    [0, [4, 7, 7, 7, 6]],
    [1, [5, 7, 7, 7, 5]],
    [6, [3, 7, 7, 7, 7]],
  ])('starts weeks on weekday %i', (firstWeekday, expectedReps) => {
    const { periods } = calculateTrend(
      createDailyReps('2027-03-03', 31),
      firstWeekday,
    );
    expect(periods.map(period => period.reps)).toEqual(expectedReps);
  });

  it('sums calendar months across a leap February', () => {
    const { periods } = calculateTrend(createDailyReps('2027-10-30', 190), 0);
    expect(periods.map(period => period.reps)).toEqual([
      2, 30, 31, 31, 29, 31, 30, 6,
    ]);
  });

  it('ends the last period on the last date of the range', () => {
    const { periods } = calculateTrend(createDailyReps('2027-10-30', 190), 0);
    expect(periods.at(-1)).toEqual({
      startDate: '2028-05-01',
      endDate: '2028-05-06',
      reps: 6,
    });
  });
});
