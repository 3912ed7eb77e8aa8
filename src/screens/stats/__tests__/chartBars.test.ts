import { calculateTrend } from '../../../domain/statistics/trend';
import { createFormatters } from '../../../i18n/createFormatters';
import { createI18n } from '../../../i18n/createI18n';
import { createTrendBars, createWeekdayBars } from '../chartBars';

const barFormat = {
  t: createI18n('en').t,
  formatters: createFormatters('en'),
  mode: 'reps',
};

function createBars(dayCount) {
  const dailyReps = {
    startDate: '2027-03-03',
    repsByDay: new Array(dayCount).fill(1),
  };
  return createTrendBars(calculateTrend(dailyReps, 0), barFormat);
}

describe('createTrendBars', () => {
  it.each([
    [7, ['Wed', 'Thu', 'Fri', 'Sat', 'Sun', 'Mon', 'Tue']],
    [30, ['Mar 4', 'Mar 11', 'Mar 18', 'Mar 25', 'Apr 1']],
    [80, ['Mar', 'Apr', 'May']],
    [365, ['Mar', 'Jun', 'Sep', 'Dec', 'Mar']],
    [1826, ['2028', '2029', '2030', '2031', '2032']],
  ])('labels the axis of %i dates', (dayCount, expectedLabels) => {
    expect(createBars(dayCount).flatMap(bar => bar.axisLabel ?? [])).toEqual(
      expectedLabels,
    );
  });

  it('titles a partial first month with its dates', () => {
    expect(
      createBars(365)
        .slice(0, 2)
        .map(bar => bar.title),
    ).toEqual(['Mar 3, 2027 – Mar 31, 2027', 'April 2027']);
  });
});

describe('createWeekdayBars', () => {
  it('starts on firstWeekday', () => {
    const bars = createWeekdayBars([10, 11, 12, 13, 14, 15, 16], 1, barFormat);
    expect(bars.map(bar => bar.value)).toEqual([11, 12, 13, 14, 15, 16, 10]);
  });
});
