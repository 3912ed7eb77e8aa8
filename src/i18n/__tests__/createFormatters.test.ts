import { createFormatters } from '../createFormatters';

// ICU versions differ in which space character they use.
function normalizeSpaces(text) {
  return text.replace(/\s/g, ' ');
}

describe('createFormatters', () => {
  it.each([
    ['en', 'formatNumber', [10030], '10,030'],
    ['fr', 'formatNumber', [10030], '10 030'],
    ['en', 'formatPercent', [56], '56%'],
    ['fr', 'formatPercent', [56], '56 %'],
    ['en', 'formatAverage', [84.6], '85'],
    ['en', 'formatAverage', [7.46], '7.5'],
    ['en', 'formatAverage', [9.96], '10'],
    ['es', 'formatAverage', [7.46], '7,5'],
    ['en', 'formatWeekdayMonthDay', ['2027-01-09'], 'Saturday, Jan 9'],
    ['ko', 'formatWeekdayMonthDay', ['2027-01-09'], '1월 9일 토요일'],
    ['ja', 'formatMonthDay', ['2027-01-09'], '1月9日'],
    ['en', 'formatMonthDayYear', ['2027-01-01'], 'Jan 1, 2027'],
    ['fr', 'formatMonthYear', ['2026-12-31'], 'décembre 2026'],
    ['en', 'formatShortMonth', ['2026-10-01'], 'Oct'],
    ['en', 'formatDateRange', ['2027-01-03', '2027-01-09'], 'Jan 3 – Jan 9'],
    ['en', 'formatDateRange', ['2027-01-09', '2027-01-09'], 'Jan 9'],
    ['en', 'formatWeekday', [0, 'long'], 'Sunday'],
    ['en', 'formatWeekday', [6, 'short'], 'Sat'],
    ['ko', 'formatWeekday', [3, 'narrow'], '수'],
    ['en', 'formatHour', [0], '12 AM'],
    ['en', 'formatHour', [19], '7 PM'],
    ['fr', 'formatHour', [0], '0 h'],
    ['fr', 'formatHour', [7], '7 h'],
    ['fr', 'formatHour', [19], '19 h'],
    ['en', 'formatDuration', [170_999], '02:50'],
    ['en', 'formatDuration', [3_599_999], '59:59'],
    ['en', 'formatDuration', [3_600_000], '1:00:00'],
    ['en', 'formatDuration', [90_061_000], '25:01:01'],
    ['en', 'formatDuration', [-5000], '00:00'],
  ])('in %s, %s of %j is "%s"', (language, name, parameters, expectedText) => {
    const text = createFormatters(language)[name](...parameters);
    expect(normalizeSpaces(text)).toBe(expectedText);
  });
});
