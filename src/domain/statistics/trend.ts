import {
  addDays,
  countDaysBetween,
  getMonthEnd,
  getWeekStart,
  listDates,
  type LocalDate,
  type Weekday,
} from '../localDate';
import { sumValues } from './histogram';

const MAX_DAILY_TREND_DAYS = 30;
const MAX_WEEKLY_TREND_DAYS = 26 * 7;

/** Reps on consecutive dates, the first of which is `startDate`. */
export interface DailyReps {
  startDate: LocalDate;
  repsByDay: readonly number[];
}

/** Both dates are inclusive. */
export interface TrendPeriod {
  startDate: LocalDate;
  endDate: LocalDate;
  reps: number;
}

export interface Trend {
  unit: 'day' | 'week' | 'month';
  /** The first and last week or month cover only their dates inside the range. */
  periods: readonly TrendPeriod[];
}

export function calculateTrend(
  dailyReps: DailyReps,
  firstWeekday: Weekday,
): Trend {
  const dayCount = dailyReps.repsByDay.length;
  if (dayCount <= MAX_DAILY_TREND_DAYS) {
    return { unit: 'day', periods: listDailyPeriods(dailyReps) };
  }
  if (dayCount <= MAX_WEEKLY_TREND_DAYS) {
    const getWeekEnd = (localDate: LocalDate): LocalDate =>
      addDays(getWeekStart(localDate, firstWeekday), 6);
    return { unit: 'week', periods: sumPeriods(dailyReps, getWeekEnd) };
  }
  return { unit: 'month', periods: sumPeriods(dailyReps, getMonthEnd) };
}

function listDailyPeriods({ startDate, repsByDay }: DailyReps): TrendPeriod[] {
  return listDates(startDate, addDays(startDate, repsByDay.length - 1)).map(
    (localDate, dayIndex) => ({
      startDate: localDate,
      endDate: localDate,
      reps: repsByDay[dayIndex] ?? 0,
    }),
  );
}

function sumPeriods(
  { startDate: firstDate, repsByDay }: DailyReps,
  getPeriodEnd: (localDate: LocalDate) => LocalDate,
): TrendPeriod[] {
  const lastDate = addDays(firstDate, repsByDay.length - 1);
  const periods: TrendPeriod[] = [];
  let startIndex = 0;
  while (startIndex < repsByDay.length) {
    const startDate = addDays(firstDate, startIndex);
    const periodEnd = getPeriodEnd(startDate);
    const endIndex = countDaysBetween(firstDate, periodEnd) + 1;
    periods.push({
      startDate,
      endDate: periodEnd < lastDate ? periodEnd : lastDate,
      reps: sumValues(repsByDay.slice(startIndex, endIndex)),
    });
    startIndex = endIndex;
  }
  return periods;
}
