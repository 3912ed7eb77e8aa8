import {
  addFailure,
  advanceLockout,
  getRemainingWaitMs,
  LOCKOUT_WAIT_MS,
  NO_LOCKOUT,
  type Lockout,
} from '../domain/lock';
import { serializeDocument } from '../storage/documents';
import type { ClockStore } from './clockStore';
import type { LockoutStatus } from './lockState';
import type { StoreContext } from './storeContext';

interface LockoutTracker {
  isWaiting(): boolean;
  recordFailure(): void;
  resetLockout(): void;
}

/** Keeps the stored failure count and wait. A change is queued for storage before `onChange` reports it. */
export function createLockoutTracker(
  { services: { clock }, storage, initialDocuments }: StoreContext,
  clockStore: ClockStore,
  onChange: (status: LockoutStatus) => void,
): LockoutTracker {
  let lockout = initialDocuments.lockoutState;
  let remainingMs = LOCKOUT_WAIT_MS;

  function setLockout(nextLockout: Lockout, now: number): void {
    if (nextLockout !== lockout) {
      lockout = nextLockout;
      storage.enqueueWrite(serializeDocument('lockoutState', lockout));
    }
    remainingMs = getRemainingWaitMs(lockout, now);
    onChange({
      failureCount: lockout.failureCount,
      waitSeconds: Math.ceil(remainingMs / 1000),
    });
  }

  function updateWait(now: number): void {
    setLockout(advanceLockout(lockout, now, remainingMs), now);
  }

  updateWait(clock.getNow());
  clockStore.subscribe(({ now }) => {
    if (remainingMs > 0) {
      updateWait(now);
    }
  });

  return {
    isWaiting: () => remainingMs > 0,
    recordFailure() {
      const now = clock.getNow();
      setLockout(addFailure(lockout, now), now);
    },
    resetLockout: () => setLockout(NO_LOCKOUT, clock.getNow()),
  };
}
