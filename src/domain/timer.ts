import type { LocalDate } from './localDate';
import { getLocalTime, MINUTE_MS } from './localTime';
import type { RepEvent } from './repEvent';

/** An idle or stopped timer has no session. */
export interface TimerSession {
  exerciseId: string;
  state: 'running' | 'paused';
  /** The last start, in epoch milliseconds. */
  startedAt: number;
  /** The elapsed time before the last start. */
  accumulatedMs: number;
  creditedMinutes: number;
}

export function startSession(
  exerciseId: string,
  pausedSession: TimerSession | undefined,
  now: number,
): TimerSession {
  return {
    exerciseId,
    state: 'running',
    startedAt: now,
    accumulatedMs: pausedSession?.accumulatedMs ?? 0,
    creditedMinutes: pausedSession?.creditedMinutes ?? 0,
  };
}

export function pauseSession(session: TimerSession, now: number): TimerSession {
  return {
    ...session,
    state: 'paused',
    accumulatedMs: getElapsedMs(session, now),
  };
}

export function findRunningSession(
  sessions: readonly TimerSession[],
): TimerSession | undefined {
  return sessions.find(session => session.state === 'running');
}

/** Never less than the time already accumulated or credited, whatever the clock says. */
export function getElapsedMs(session: TimerSession, now: number): number {
  return Math.max(
    getWallElapsedMs(session, now),
    session.accumulatedMs,
    session.creditedMinutes * MINUTE_MS,
  );
}

/**
 * Restarts a session from `now` if the clock was set back, so that it keeps
 * counting instead of waiting for the clock. Otherwise returns `session`.
 */
export function rebaseSession(
  session: TimerSession,
  now: number,
): TimerSession {
  const elapsedMs = getElapsedMs(session, now);
  return elapsedMs > getWallElapsedMs(session, now)
    ? { ...session, startedAt: now, accumulatedMs: elapsedMs }
    : session;
}

export function countUncreditedMinutes(
  session: TimerSession,
  now: number,
): number {
  return (
    Math.floor(getElapsedMs(session, now) / MINUTE_MS) - session.creditedMinutes
  );
}

/** The instant at which a running session completes `minuteCount` more minutes than it has credited. */
export function getMinuteEnd(
  session: TimerSession,
  minuteCount: number,
): number {
  return (
    session.startedAt -
    session.accumulatedMs +
    (session.creditedMinutes + minuteCount) * MINUTE_MS
  );
}

/** Of the next `minuteCount` uncredited minutes, those that end on the same date as the first. */
export function listNextMinuteEvents(
  session: TimerSession,
  minuteCount: number,
  timeZone: string,
): { localDate: LocalDate; events: RepEvent[] } {
  const { localDate } = getLocalTime(getMinuteEnd(session, 1), timeZone);
  const events: RepEvent[] = [];
  while (events.length < minuteCount) {
    const at = getMinuteEnd(session, events.length + 1);
    const localTime = getLocalTime(at, timeZone);
    if (localTime.localDate !== localDate) {
      break;
    }
    events.push({ delta: 1, at, hour: localTime.hour, source: 'timer' });
  }
  return { localDate, events };
}

function getWallElapsedMs(session: TimerSession, now: number): number {
  return (
    session.accumulatedMs +
    (session.state === 'running' ? now - session.startedAt : 0)
  );
}
