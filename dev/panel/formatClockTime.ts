import type { Clock } from '../../src/services/Clock';

/** Formats `timestamp` in the zone of `clock`, such as "Mon 1 Mar, 21:00". */
export function formatDateTime(timestamp: number, clock: Clock): string {
  return new Date(timestamp).toLocaleString('en-GB', {
    timeZone: clock.getTimeZone(),
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });
}

export function formatClockTime(clock: Clock): string {
  return new Date(clock.getNow()).toLocaleTimeString('en-GB', {
    timeZone: clock.getTimeZone(),
    timeStyle: 'short',
  });
}
