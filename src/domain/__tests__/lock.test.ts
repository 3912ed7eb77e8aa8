import { addFailure, advanceLockout, getRemainingWaitMs } from '../lock';

const ACTIVE_LOCKOUT = { failureCount: 0, waitStartedAt: 100_000 };

it.each([
  [0, { failureCount: 1, waitStartedAt: null }],
  [3, { failureCount: 4, waitStartedAt: null }],
  [4, { failureCount: 0, waitStartedAt: 100_000 }],
  [99, { failureCount: 0, waitStartedAt: 100_000 }],
])('adds a failure to %d earlier ones', (failureCount, expectedLockout) => {
  expect(addFailure({ failureCount, waitStartedAt: null }, 100_000)).toEqual(
    expectedLockout,
  );
});

it.each([
  [30_000, 100_000],
  [1, 129_999],
  [0, 130_000],
  [0, 900_000],
])('has %d ms left to wait at %d', (expectedMs, now) => {
  expect(getRemainingWaitMs(ACTIVE_LOCKOUT, now)).toBe(expectedMs);
});

it('returns the same lockout while the wait runs', () => {
  expect(advanceLockout(ACTIVE_LOCKOUT, 110_000, 30_000)).toBe(ACTIVE_LOCKOUT);
});

it('ends a wait that has elapsed', () => {
  expect(advanceLockout(ACTIVE_LOCKOUT, 130_000, 250).waitStartedAt).toBeNull();
});

it('keeps the remaining time when the clock is set back', () => {
  expect(advanceLockout(ACTIVE_LOCKOUT, 50_000, 10_000).waitStartedAt).toBe(
    30_000,
  );
});
