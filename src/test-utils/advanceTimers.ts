import { act } from '@testing-library/react-native';

const STEP_MS = 20;

/** Advances Jest's fake timers in steps, so that a timer which a render starts on the way also fires. */
export async function advanceTimers(durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    await act(() =>
      jest.advanceTimersByTimeAsync(Math.min(STEP_MS, durationMs - elapsedMs)),
    );
  }
}

/** Long enough for one sheet or dialog to close and the next to open. */
export function finishModalAnimations(): Promise<void> {
  return advanceTimers(1000);
}
