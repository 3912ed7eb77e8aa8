import { act } from '@testing-library/react-native';

const STEP_MS = 20;
/** Longer than a sheet's animation and a clock tick. */
const FLUSH_STEP_MS = 400;
/** A menu action takes three steps: the menu closes, the action runs, the next sheet opens. */
const FLUSH_STEP_COUNT = 3;

/** Advances Jest's fake timers in steps, so that a timer which a render starts on the way also fires. */
export async function advanceTimers(durationMs: number): Promise<void> {
  let remainingMs = durationMs;
  do {
    const stepMs = Math.min(STEP_MS, remainingMs);
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
    remainingMs -= stepMs;
  } while (remainingMs > 0);
}

/** Lets pending reads, ticks and sheet transitions finish. It does not move the `Clock`. */
export async function flushUpdates(): Promise<void> {
  for (let stepIndex = 0; stepIndex < FLUSH_STEP_COUNT; stepIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FLUSH_STEP_MS));
  }
}
