import {
  addDays,
  countDaysBetween,
  getMonthEnd,
  getMonthStart,
  getWeekday,
  getWeekStart,
  isLocalDate,
  listDates,
  listWeekdays,
  parseLocalDate,
} from '../localDate';

it.each([
  '2027-02-29',
  '2027-13-01',
  '2027-3-1',
  '2027-03-01T00:00:00Z',
  '',
  20270301,
])('rejects %p as a date', value => {
  expect(isLocalDate(value)).toBe(false);
});

it('names the invalid text in its error', () => {
  expect(() => parseLocalDate('March')).toThrow(
    'text must be a YYYY-MM-DD date, received "March"',
  );
});

it.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('moves %s by %i days to %s', (date, dayCount, expectedDate) => {
  expect(addDays(parseLocalDate(date), dayCount)).toBe(expectedDate);
});

it('counts the days between two dates', () => {
  expect(
    countDaysBetween(
      parseLocalDate('2027-03-13'),
      parseLocalDate('2027-03-15'),
    ),
  ).toBe(2);
});

it('lists both bounds of a range', () => {
  expect(
    listDates(parseLocalDate('2027-11-06'), parseLocalDate('2027-11-08')),
  ).toEqual(['2027-11-06', '2027-11-07', '2027-11-08']);
});

it('numbers Sunday as weekday 0', () => {
  expect(getWeekday(parseLocalDate('2027-03-07'))).toBe(0);
});

it.each([
  [0, '2027-03-07'],
  [1, '2027-03-01'],
  [6, '2027-03-06'],
])(
  'with first weekday %i, starts the week of Sunday Mar 7 on %s',
  (firstWeekday, expectedDate) => {
    expect(getWeekStart(parseLocalDate('2027-03-07'), firstWeekday)).toBe(
      expectedDate,
    );
  },
);

it('lists weekdays from the first weekday', () => {
  expect(listWeekdays(1)).toEqual([1, 2, 3, 4, 5, 6, 0]);
});

it('finds the start of the previous month across a year boundary', () => {
  expect(getMonthStart(parseLocalDate('2027-01-31'), -1)).toBe('2026-12-01');
});

it('ends February of a leap year on the 29th', () => {
  expect(getMonthEnd(parseLocalDate('2028-02-10'))).toBe('2028-02-29');
});
