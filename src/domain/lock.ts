export const PASSCODE_LENGTH = 4;
export const MAX_FAILURE_COUNT = 5;
export const LOCKOUT_WAIT_MS = 30_000;
const BACKGROUND_TIMEOUT_MS = 60_000;

export interface Lockout {
  /** Wrong passcodes since the last success or the start of the last wait. */
  failureCount: number;
  waitStartedAt: number | null;
}

export const NO_LOCKOUT: Lockout = { failureCount: 0, waitStartedAt: null };

/** A negative duration means that the clock was set back, so the real one is unknown. */
export function shouldLockOnResume(backgroundDurationMs: number): boolean {
  return (
    backgroundDurationMs < 0 || backgroundDurationMs > BACKGROUND_TIMEOUT_MS
  );
}

export function addFailure({ failureCount }: Lockout, now: number): Lockout {
  return failureCount + 1 >= MAX_FAILURE_COUNT
    ? { failureCount: 0, waitStartedAt: now }
    : { failureCount: failureCount + 1, waitStartedAt: null };
}

export function getRemainingWaitMs(
  { waitStartedAt }: Lockout,
  now: number,
): number {
  return waitStartedAt === null
    ? 0
    : Math.max(0, waitStartedAt + LOCKOUT_WAIT_MS - now);
}

/**
 * Ends a wait that has elapsed. If the clock was set back, it moves the wait's
 * start so that `maxRemainingMs` is left. Otherwise it returns `lockout` itself.
 */
export function advanceLockout(
  lockout: Lockout,
  now: number,
  maxRemainingMs: number,
): Lockout {
  if (lockout.waitStartedAt === null) {
    return lockout;
  }
  const remainingMs = getRemainingWaitMs(lockout, now);
  if (remainingMs === 0) {
    return NO_LOCKOUT;
  }
  return remainingMs > maxRemainingMs
    ? { ...lockout, waitStartedAt: now + maxRemainingMs - LOCKOUT_WAIT_MS }
    : lockout;
}
