import type { Language } from '../domain/language';
import { DAY_MS, type LocalDate, type Weekday } from '../domain/localDate';
import { HOUR_MS, MINUTE_MS } from '../domain/localTime';
import {
  getDateFormat,
  getNumberFormat,
  type DateFormatName,
} from './intlFormats';

/** Shown instead of a figure that does not exist. */
export const MISSING_VALUE = '–';

const SUNDAY_TIMESTAMP = Date.parse('2023-01-01');

/** The examples are in English. */
export interface Formatters {
  /** "1,322". */
  formatNumber: (value: number) => string;
  /** 56 gives "56%". */
  formatPercent: (percentage: number) => string;
  /** "85", or "7.5" below 10. */
  formatAverage: (average: number) => string;
  /** "Saturday, Jan 9". */
  formatWeekdayMonthDay: (localDate: LocalDate) => string;
  /** "Jan 9". */
  formatMonthDay: (localDate: LocalDate) => string;
  /** "Jan 9, 2027". */
  formatMonthDayYear: (localDate: LocalDate) => string;
  /** "January 2027". */
  formatMonthYear: (localDate: LocalDate) => string;
  /** "Jan". */
  formatShortMonth: (localDate: LocalDate) => string;
  /** "Jan 3 – Jan 9", or "Jan 9" when both dates are equal. */
  formatDateRange: (startDate: LocalDate, endDate: LocalDate) => string;
  /** "Sunday", "Sun" or "S". */
  formatWeekday: (
    weekday: Weekday,
    width: 'long' | 'short' | 'narrow',
  ) => string;
  /** 19 gives "7 PM". */
  formatHour: (hour: number) => string;
  /** "02:50", or "1:02:50" from one hour on. Rounds down, and is never negative. */
  formatDuration: (durationMs: number) => string;
}

function formatDuration(durationMs: number): string {
  const clampedMs = Math.max(0, durationMs);
  const hourCount = Math.floor(clampedMs / HOUR_MS);
  const minutesAndSeconds = [clampedMs / MINUTE_MS, clampedMs / 1000]
    .map(value => String(Math.floor(value) % 60).padStart(2, '0'))
    .join(':');
  return hourCount > 0
    ? `${hourCount}:${minutesAndSeconds}`
    : minutesAndSeconds;
}

export function createFormatters(language: Language): Formatters {
  const createDateFormatter =
    (name: DateFormatName) =>
    (localDate: LocalDate): string =>
      getDateFormat(language, name).format(Date.parse(localDate));
  // Spanish formats an hour alone as a bare number.
  const hourFormatName = language === 'es' ? 'hourMinute' : 'hour';
  const formatMonthDay = createDateFormatter('monthDay');

  return {
    formatNumber: value => getNumberFormat(language, 'decimal').format(value),
    formatPercent: percentage =>
      getNumberFormat(language, 'percent').format(percentage / 100),
    formatAverage: average =>
      getNumberFormat(language, average < 10 ? 'decimal' : 'integer').format(
        average,
      ),
    formatWeekdayMonthDay: createDateFormatter('weekdayMonthDay'),
    formatMonthDay,
    formatMonthDayYear: createDateFormatter('monthDayYear'),
    formatMonthYear: createDateFormatter('monthYear'),
    formatShortMonth: createDateFormatter('shortMonth'),
    formatDateRange: (startDate, endDate) =>
      startDate === endDate
        ? formatMonthDay(endDate)
        : `${formatMonthDay(startDate)} – ${formatMonthDay(endDate)}`,
    formatWeekday: (weekday, width) =>
      getDateFormat(language, `${width}Weekday`).format(
        SUNDAY_TIMESTAMP + weekday * DAY_MS,
      ),
    // Intl pads a French hour, as in "07 h".
    formatHour: hour =>
      getDateFormat(language, hourFormatName)
        .format(SUNDAY_TIMESTAMP + hour * HOUR_MS)
        .replace(/^0(?=\d)/, ''),
    formatDuration,
  };
}
