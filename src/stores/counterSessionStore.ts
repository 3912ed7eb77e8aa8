import { createStore, type StoreApi } from 'zustand/vanilla';
import { MINUTE_MS } from '../domain/localTime';
import type { ClockStore } from './clockStore';
import type { FeedbackPlayer } from './feedbackPlayer';
import type { SettingsStore } from './settingsStore';
import type { StoreContext } from './storeContext';
import { subscribeToValue } from './subscribeToValue';

const IDLE_TIMEOUT_MS = 10 * MINUTE_MS;

/** The open Counter's hold on the screen and the sound players. */
interface CounterSessionState {
  openExerciseId: string | null;
  /** True from opening the Counter until leaving it, or 10 minutes without a touch. */
  isInUse: boolean;
  /** Returns the function that closes it. That function does nothing once another Counter has opened. */
  openCounter: (exerciseId: string) => () => void;
  registerTouch: () => void;
}

export type CounterSessionStore = StoreApi<CounterSessionState>;

interface CounterSessionDependencies {
  clockStore: ClockStore;
  settingsStore: SettingsStore;
  feedbackPlayer: FeedbackPlayer;
}

export function createCounterSessionStore(
  { services, addCleanup }: StoreContext,
  { clockStore, settingsStore, feedbackPlayer }: CounterSessionDependencies,
): CounterSessionStore {
  let lastTouchAt = 0;
  let openCount = 0;

  const store = createStore<CounterSessionState>((set, get) => ({
    openExerciseId: null,
    isInUse: false,
    openCounter: exerciseId => {
      openCount += 1;
      const openIndex = openCount;
      lastTouchAt = services.clock.getNow();
      set({ openExerciseId: exerciseId, isInUse: true });
      return () => {
        if (openIndex === openCount) {
          closeCounter();
        }
      };
    },
    registerTouch: () => {
      lastTouchAt = services.clock.getNow();
      if (get().openExerciseId !== null && !get().isInUse) {
        set({ isInUse: true });
      }
    },
  }));

  function closeCounter(): void {
    store.setState({ openExerciseId: null, isInUse: false });
  }

  // Sounds are released in the background because iOS replays the last one when an interruption ends.
  function syncSounds(): void {
    if (
      store.getState().openExerciseId !== null &&
      clockStore.getState().isForeground
    ) {
      feedbackPlayer.loadSounds();
    } else {
      feedbackPlayer.releaseSounds();
    }
  }

  subscribeToValue(store, state => state.openExerciseId !== null, syncSounds);
  subscribeToValue(clockStore, state => state.isForeground, syncSounds);
  subscribeToValue(settingsStore, state => state.settings.sound, syncSounds);
  // With no Counter open, a release would cut off the gallery's preview of the selected sound.
  subscribeToValue(
    settingsStore,
    state => state.settings.soundId,
    () => {
      if (store.getState().openExerciseId !== null) {
        feedbackPlayer.loadSounds();
      }
    },
  );
  subscribeToValue(
    store,
    state => state.isInUse,
    isInUse => services.wakeLock.setKeepAwake(isInUse),
  );
  clockStore.subscribe(({ now }) => {
    lastTouchAt = Math.min(lastTouchAt, now);
    if (store.getState().isInUse && now - lastTouchAt >= IDLE_TIMEOUT_MS) {
      store.setState({ isInUse: false });
    }
  });
  addCleanup(closeCounter);
  return store;
}
