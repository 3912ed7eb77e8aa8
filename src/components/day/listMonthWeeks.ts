import {
  getMonthEnd,
  getWeekday,
  listDates,
  listWeekdays,
  WEEKDAYS,
  type LocalDate,
  type Weekday,
} from '../../domain/localDate';

/** Rows of seven cells. A cell outside the month is `null`. */
export function listMonthWeeks(
  monthStart: LocalDate,
  firstWeekday: Weekday,
): (LocalDate | null)[][] {
  const localDates = listDates(monthStart, getMonthEnd(monthStart));
  const firstColumnIndex = listWeekdays(firstWeekday).indexOf(
    getWeekday(monthStart),
  );
  const weekCount = Math.ceil(
    (firstColumnIndex + localDates.length) / WEEKDAYS.length,
  );
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    WEEKDAYS.map(
      columnIndex =>
        localDates[
          weekIndex * WEEKDAYS.length + columnIndex - firstColumnIndex
        ] ?? null,
    ),
  );
}
