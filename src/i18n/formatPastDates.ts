import { countDaysBetween, type LocalDate } from '../domain/localDate';
import type { Formatters } from './createFormatters';

/** An older date is ambiguous without its year. */
const MAX_DAYS_WITHOUT_YEAR = 270;

function needsYear(localDate: LocalDate, todayDate: LocalDate): boolean {
  return countDaysBetween(localDate, todayDate) > MAX_DAYS_WITHOUT_YEAR;
}

/** "Jan 6", or "Jan 6, 2025" for an old date. */
export function formatPastDate(
  formatters: Formatters,
  localDate: LocalDate,
  todayDate: LocalDate,
): string {
  return needsYear(localDate, todayDate)
    ? formatters.formatMonthDayYear(localDate)
    : formatters.formatMonthDay(localDate);
}

/** "Wednesday, Jan 6", or "Jan 6, 2025" for an old date. */
export function formatDayTitle(
  formatters: Formatters,
  localDate: LocalDate,
  todayDate: LocalDate,
): string {
  return needsYear(localDate, todayDate)
    ? formatters.formatMonthDayYear(localDate)
    : capitalizeText(formatters.formatWeekdayMonthDay(localDate));
}

/** French and Spanish weekdays and months are in lower case, except at the start of a title. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
