import { createStore, type StoreApi } from 'zustand/vanilla';
import { isGoalCompleted } from '../domain/goal';
import { findRunningSession } from '../domain/timer';
import type { ActivityStore } from './activityStore';
import type { ClockStore } from './clockStore';
import type { CounterStore, CountResult } from './counterStore';
import type { FeedbackPlayer } from './feedbackPlayer';
import type { SettingsStore } from './settingsStore';
import { subscribeToValue } from './subscribeToValue';
import type { TimerStore } from './timerStore';

/** A rest that ended longer ago than this, in the background, ends silently. */
const MAX_FEEDBACK_DELAY_MS = 2_000;

interface RestInterval {
  exerciseId: string;
  startedAt: number;
  endsAt: number;
}

interface RestTimerState {
  restInterval: RestInterval | null;
}

export type RestTimerStore = StoreApi<RestTimerState>;

interface RestTimerDependencies {
  activityStore: ActivityStore;
  clockStore: ClockStore;
  counterStore: CounterStore;
  settingsStore: SettingsStore;
  timerStore: TimerStore;
  feedbackPlayer: FeedbackPlayer;
}

export function createRestTimerStore({
  activityStore,
  clockStore,
  counterStore,
  settingsStore,
  timerStore,
  feedbackPlayer,
}: RestTimerDependencies): RestTimerStore {
  const store = createStore<RestTimerState>(() => ({ restInterval: null }));

  /** Every set but the last starts a rest, and any other count cancels it. */
  function getRestAfter({
    exerciseId,
    outcome,
    source,
    reps,
    at,
  }: CountResult): RestInterval | null {
    const { restTimerSeconds } = settingsStore.getState().settings;
    const goal = activityStore.getState().today.goals.get(exerciseId);
    const startsRest =
      restTimerSeconds > 0 &&
      outcome === 'set' &&
      source !== 'manual' &&
      !isGoalCompleted(reps, goal);
    return startsRest
      ? { exerciseId, startedAt: at, endsAt: at + restTimerSeconds * 1000 }
      : null;
  }

  counterStore.subscribe(({ lastResult }) =>
    store.setState({
      restInterval:
        lastResult && lastResult.source !== 'timer'
          ? getRestAfter(lastResult)
          : null,
    }),
  );

  let resultAtTimerStart = counterStore.getState().lastResult;
  // A timed set's rest starts when its timer stops, so that no rest is credited as exercise.
  subscribeToValue(
    timerStore,
    state => findRunningSession(state.sessions) !== undefined,
    isRunning => {
      const { lastResult } = counterStore.getState();
      const hasTimerEnded =
        !isRunning &&
        lastResult !== resultAtTimerStart &&
        lastResult?.source === 'timer';
      resultAtTimerStart = lastResult;
      store.setState({
        restInterval: hasTimerEnded
          ? getRestAfter({ ...lastResult, at: clockStore.getState().now })
          : null,
      });
    },
  );

  clockStore.subscribe(({ now }) => {
    const { restInterval } = store.getState();
    if (
      !restInterval ||
      (now >= restInterval.startedAt && now < restInterval.endsAt)
    ) {
      return;
    }
    if (Math.abs(now - restInterval.endsAt) <= MAX_FEEDBACK_DELAY_MS) {
      feedbackPlayer.playFeedback('restEnd');
    }
    store.setState({ restInterval: null });
  });
  return store;
}
