declare const localDateBrand: unique symbol;

/** A calendar date as `YYYY-MM-DD`, with no time zone. String order is date order. */
export type LocalDate = string & { readonly [localDateBrand]: true };

/** 0 is Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const DAY_MS = 86_400_000;
const LOCAL_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

// Calendar arithmetic runs on UTC midnights, where every day lasts DAY_MS.
export function formatUtcDate(timestamp: number): LocalDate {
  return new Date(timestamp).toISOString().slice(0, 10) as LocalDate;
}

export function isLocalDate(value: unknown): value is LocalDate {
  // A day past the month's end parses as invalid or overflows into the next month.
  return (
    typeof value === 'string' &&
    LOCAL_DATE_PATTERN.test(value) &&
    new Date(value).getUTCDate() === Number(value.slice(-2))
  );
}

export function parseLocalDate(text: string): LocalDate {
  if (!isLocalDate(text)) {
    throw new RangeError(`text must be a YYYY-MM-DD date, received "${text}"`);
  }
  return text;
}

export function addDays(localDate: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(Date.parse(localDate) + dayCount * DAY_MS);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(
  startDate: LocalDate,
  endDate: LocalDate,
): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function getWeekday(localDate: LocalDate): Weekday {
  return new Date(localDate).getUTCDay() as Weekday;
}

/** Both bounds are inclusive. */
export function listDates(
  startDate: LocalDate,
  endDate: LocalDate,
): LocalDate[] {
  const endTimestamp = Date.parse(endDate);
  const localDates: LocalDate[] = [];
  for (
    let timestamp = Date.parse(startDate);
    timestamp <= endTimestamp;
    timestamp += DAY_MS
  ) {
    localDates.push(formatUtcDate(timestamp));
  }
  return localDates;
}

export function getWeekStart(
  localDate: LocalDate,
  firstWeekday: Weekday,
): LocalDate {
  return addDays(localDate, -((getWeekday(localDate) - firstWeekday + 7) % 7));
}

export function listWeekdays(firstWeekday: Weekday): Weekday[] {
  return [...WEEKDAYS.slice(firstWeekday), ...WEEKDAYS.slice(0, firstWeekday)];
}

/** The first date of the month that is `monthOffset` months from `localDate`. */
export function getMonthStart(
  localDate: LocalDate,
  monthOffset = 0,
): LocalDate {
  const date = new Date(localDate);
  return formatUtcDate(
    Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthOffset, 1),
  );
}

export function getMonthEnd(localDate: LocalDate): LocalDate {
  return addDays(getMonthStart(localDate, 1), -1);
}
