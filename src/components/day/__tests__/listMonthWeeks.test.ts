import { listMonthWeeks } from '../listMonthWeeks';

describe('listMonthWeeks', () => {
  it.each([
    [0, 1],
    [1, 0],
    [6, 2],
  ])(
    'with firstWeekday %i puts Monday, March 1 in column %i',
    (firstWeekday, expectedIndex) => {
      expect(
        listMonthWeeks('2027-03-01', firstWeekday)[0].indexOf('2027-03-01'),
      ).toBe(expectedIndex);
    },
  );

  it.each([
    ['2027-02-01', 4],
    ['2027-05-01', 6],
  ])(
    'lays out the month of %s in %i weeks from Monday',
    (monthStart, expectedWeekCount) => {
      expect(listMonthWeeks(monthStart, 1)).toHaveLength(expectedWeekCount);
    },
  );
});
