import type { TFunction } from 'i18next';
import type { ChartBar } from '../../components/stats/chartLayout';
import type { ExerciseMode } from '../../domain/exercise';
import {
  addDays,
  getMonthEnd,
  getMonthStart,
  getWeekday,
  listWeekdays,
  WEEKDAYS,
  type LocalDate,
  type Weekday,
} from '../../domain/localDate';
import type { Trend, TrendPeriod } from '../../domain/statistics/trend';
import type { Formatters } from '../../i18n/createFormatters';
import { formatAmount } from '../../i18n/formatAmounts';

const HOUR_LABEL_INTERVAL = 6;
const DAY_LABEL_INTERVAL = 7;
const MONTH_LABEL_INTERVAL = 3;
/** A longer trend labels years instead of months. */
const MAX_LABELED_MONTH_COUNT = 24;

interface BarFormat {
  t: TFunction;
  formatters: Formatters;
  mode: ExerciseMode;
}

interface TrendBar extends ChartBar {
  /** The first date of the bar's period. */
  key: LocalDate;
}

export function createHourBars(
  repsByHour: readonly number[],
  { t, formatters, mode }: BarFormat,
): ChartBar[] {
  return repsByHour.map((value, hour) => {
    const title = formatters.formatHour(hour);
    return {
      key: String(hour),
      value,
      title,
      valueText: formatAmount(t, mode, value),
      axisLabel: hour % HOUR_LABEL_INTERVAL === 0 ? title : undefined,
    };
  });
}

export function createWeekdayBars(
  repsByWeekday: readonly number[],
  firstWeekday: Weekday,
  { t, formatters, mode }: BarFormat,
): ChartBar[] {
  return listWeekdays(firstWeekday).map(weekday => {
    const value = repsByWeekday[weekday] ?? 0;
    return {
      key: String(weekday),
      value,
      title: formatters.formatWeekday(weekday, 'long'),
      valueText: formatAmount(t, mode, value),
      axisLabel: formatters.formatWeekday(weekday, 'short'),
    };
  });
}

export function createTrendBars(
  trend: Trend,
  { t, formatters, mode }: BarFormat,
): TrendBar[] {
  return trend.periods.map((period, index) => ({
    key: period.startDate,
    value: period.reps,
    title: formatPeriod(trend.unit, period, formatters),
    valueText: formatAmount(t, mode, period.reps),
    axisLabel: formatAxisLabel(trend, period, index, formatters),
  }));
}

function formatPeriod(
  unit: Trend['unit'],
  { startDate, endDate }: TrendPeriod,
  formatters: Formatters,
): string {
  if (unit === 'day') {
    return formatters.formatWeekdayMonthDay(startDate);
  }
  if (unit === 'week') {
    return formatters.formatDateRange(startDate, endDate);
  }
  // A range can start inside a month, and that bar is not the month's total.
  return startDate.endsWith('-01')
    ? formatters.formatMonthYear(startDate)
    : `${formatters.formatMonthDayYear(startDate)} – ${formatters.formatMonthDayYear(endDate)}`;
}

function formatAxisLabel(
  { unit, periods }: Trend,
  { startDate, endDate }: TrendPeriod,
  index: number,
  formatters: Formatters,
): string | undefined {
  const indexFromEnd = periods.length - 1 - index;
  switch (unit) {
    case 'day':
      if (periods.length <= WEEKDAYS.length) {
        return formatters.formatWeekday(getWeekday(startDate), 'short');
      }
      return indexFromEnd % DAY_LABEL_INTERVAL === 0
        ? formatters.formatMonthDay(startDate)
        : undefined;
    case 'week': {
      const containsMonthStart = getMonthStart(endDate) >= startDate;
      const isFirstWithRoom =
        index === 0 &&
        addDays(endDate, WEEKDAYS.length) <= getMonthEnd(endDate);
      return containsMonthStart || isFirstWithRoom
        ? formatters.formatShortMonth(endDate)
        : undefined;
    }
    case 'month':
      if (periods.length > MAX_LABELED_MONTH_COUNT) {
        return startDate.endsWith('-01-01') ? startDate.slice(0, 4) : undefined;
      }
      return indexFromEnd % MONTH_LABEL_INTERVAL === 0
        ? formatters.formatShortMonth(startDate)
        : undefined;
  }
}
