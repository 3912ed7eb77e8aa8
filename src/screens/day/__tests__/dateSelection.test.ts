import { applyDatePress } from '../dateSelection';

describe('applyDatePress', () => {
  it.each([
    ['one date for one press', ['2027-03-10'], '2027-03-10', '2027-03-10'],
    [
      'a range for two presses',
      ['2027-03-10', '2027-04-02'],
      '2027-03-10',
      '2027-04-02',
    ],
    [
      'a range for two presses in reverse order',
      ['2027-03-10', '2027-03-08'],
      '2027-03-08',
      '2027-03-10',
    ],
    [
      'one date again for a third press',
      ['2027-03-10', '2027-03-12', '2027-03-20'],
      '2027-03-20',
      '2027-03-20',
    ],
  ])('selects %s', (_description, pressedDates, startDate, endDate) => {
    expect(pressedDates.reduce(applyDatePress, null)).toEqual({
      startDate,
      endDate,
    });
  });
});
