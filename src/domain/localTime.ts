import { DAY_MS, formatUtcDate, type LocalDate } from './localDate';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

interface LocalTime {
  localDate: LocalDate;
  /** 0 to 23. */
  hour: number;
}

// Constructing an Intl.DateTimeFormat costs far more than using one.
const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getDateTimeFormat(timeZone: string): Intl.DateTimeFormat {
  let format = formatsByTimeZone.get(timeZone);
  if (!format) {
    // The locale is fixed: the trainee's may use another calendar or field order.
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    formatsByTimeZone.set(timeZone, format);
  }
  return format;
}

/** The clock reading in `timeZone` at `timestamp`, to the minute, encoded as a UTC timestamp. */
function getWallClock(timestamp: number, timeZone: string): number {
  const text = getDateTimeFormat(timeZone).format(timestamp);
  const [month, day, year, hour, minute] = text.split(/\D+/);
  // `hour12: false` formats midnight as hour 24 in some engines.
  return Date.UTC(
    Number(year),
    Number(month) - 1,
    Number(day),
    Number(hour) % 24,
    Number(minute),
  );
}

export function getLocalTime(timestamp: number, timeZone: string): LocalTime {
  const wallClock = getWallClock(timestamp, timeZone);
  return {
    localDate: formatUtcDate(wallClock),
    hour: new Date(wallClock).getUTCHours(),
  };
}

/**
 * The instant at which `localTime` begins in `timeZone`. A repeated hour gives
 * its first occurrence, and a skipped hour gives the instant of the transition.
 */
export function getTimestamp(
  { localDate, hour }: LocalTime,
  timeZone: string,
): number {
  const wallClock = Date.parse(localDate) + hour * HOUR_MS;
  const applyOffsetAt = (timestamp: number): number =>
    wallClock - (getWallClock(timestamp, timeZone) - timestamp);
  const withEarlierOffset = applyOffsetAt(wallClock - DAY_MS);
  if (getWallClock(withEarlierOffset, timeZone) === wallClock) {
    return withEarlierOffset;
  }
  const withLaterOffset = applyOffsetAt(wallClock + DAY_MS);
  return getWallClock(withLaterOffset, timeZone) === wallClock
    ? withLaterOffset
    : withEarlierOffset;
}
