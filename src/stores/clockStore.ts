import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LifecycleState } from '../services/AppLifecycle';
import type { StoreContext } from './storeContext';

export const TICK_INTERVAL_MS = 250;

interface ClockState {
  /** Wall time at the last tick. An action reads the `Clock` service instead. */
  now: number;
  /** False in the background, where there are no ticks. */
  isForeground: boolean;
}

/** Notifies on every tick and on resume. Select a derived value to render less often. */
export type ClockStore = StoreApi<ClockState>;

export function createClockStore({
  services,
  addCleanup,
}: StoreContext): ClockStore {
  const { appLifecycle, clock } = services;
  const store = createStore<ClockState>(() => ({
    now: clock.getNow(),
    isForeground: true,
  }));
  let tickTimer: ReturnType<typeof setInterval> | undefined;

  function handleLifecycleState(lifecycleState: LifecycleState): void {
    const isForeground = lifecycleState !== 'background';
    clearInterval(tickTimer);
    if (isForeground) {
      tickTimer = setInterval(
        () => store.setState({ now: clock.getNow() }),
        TICK_INTERVAL_MS,
      );
    }
    store.setState({ now: clock.getNow(), isForeground });
  }

  handleLifecycleState(appLifecycle.getState());
  addCleanup(appLifecycle.subscribe(handleLifecycleState));
  addCleanup(() => clearInterval(tickTimer));
  return store;
}
