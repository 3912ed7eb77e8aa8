import { parseDailyTotal } from '../parseDailyTotal';

describe('parseDailyTotal', () => {
  it.each([
    ['0', 0],
    [' 023 ', 23],
    ['２３', 23],
    ['9999', 9999],
  ])('parses "%s" as %i', (text, total) => {
    expect(parseDailyTotal(text)).toEqual({ total, error: null });
  });

  it.each([
    ['', 'notInteger'],
    ['-1', 'notInteger'],
    ['2.5', 'notInteger'],
    ['1e3', 'notInteger'],
    ['10000', 'aboveLimit'],
  ])('rejects "%s" as %s', (text, expectedError) => {
    expect(parseDailyTotal(text).error).toBe(expectedError);
  });
});
