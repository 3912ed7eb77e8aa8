import { act } from '@testing-library/react-native';

const STEP_MS = 20;
/** Longer than a sheet's animation and a clock tick. */
const FLUSH_STEP_MS = 400;
/** A menu action takes three steps: the menu closes, the action runs, the next sheet opens. */
const FLUSH_STEP_COUNT = 3;

/** Advances Jest's fake timers in steps, so that a timer which a render starts on the way also fires. */
export async function advanceTimers(durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    await act(() =>
      jest.advanceTimersByTimeAsync(Math.min(STEP_MS, durationMs - elapsedMs)),
    );
  }
}

/** Lets pending reads, ticks and sheet transitions finish. It does not move the `Clock`. */
export async function flushUpdates(): Promise<void> {
  for (let stepIndex = 0; stepIndex < FLUSH_STEP_COUNT; stepIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FLUSH_STEP_MS));
  }
}
