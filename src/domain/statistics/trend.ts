import {
  addDays,
  countDaysBetween,
  getMonthStart,
  getWeekStart,
  listDates,
  type LocalDate,
  type Weekday,
} from '../localDate';
import { sumValues } from '../numbers';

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
    const getNextWeekStart = (localDate: LocalDate): LocalDate =>
      addDays(getWeekStart(localDate, firstWeekday), 7);
    return { unit: 'week', periods: sumPeriods(dailyReps, getNextWeekStart) };
  }
  const getNextMonthStart = (localDate: LocalDate): LocalDate =>
    getMonthStart(localDate, 1);
  return { unit: 'month', periods: sumPeriods(dailyReps, getNextMonthStart) };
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
  getNextPeriodStart: (localDate: LocalDate) => LocalDate,
): TrendPeriod[] {
  const periods: TrendPeriod[] = [];
  let startDate = firstDate;
  let startIndex = 0;
  while (startIndex < repsByDay.length) {
    const nextStartDate = getNextPeriodStart(startDate);
    const endIndex = Math.min(
      repsByDay.length,
      countDaysBetween(firstDate, nextStartDate),
    );
    periods.push({
      startDate,
      endDate: addDays(firstDate, endIndex - 1),
      reps: sumValues(repsByDay.slice(startIndex, endIndex)),
    });
    startDate = nextStartDate;
    startIndex = endIndex;
  }
  return periods;
}
