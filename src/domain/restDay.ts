import { addDays, type LocalDate } from './localDate';

export const REST_DAY_LOOKBACK_DAYS = 14;

export function canMarkRestDay(
  localDate: LocalDate,
  todayDate: LocalDate,
): boolean {
  return localDate >= addDays(todayDate, -REST_DAY_LOOKBACK_DAYS);
}
