import type { LaunchData } from '../storage/readLaunchData';
import { createActivityStore, type ActivityStore } from './activityStore';
import { createClockStore, type ClockStore } from './clockStore';
import {
  createCounterSessionStore,
  type CounterSessionStore,
} from './counterSessionStore';
import { createCounterStore, type CounterStore } from './counterStore';
import { createExerciseStore, type ExerciseStore } from './exerciseStore';
import { createFeedbackPlayer, type FeedbackPlayer } from './feedbackPlayer';
import { createRestTimerStore, type RestTimerStore } from './restTimerStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import type { StoreContext } from './storeContext';
import { createTimerStore, type TimerStore } from './timerStore';

/** The stores that counting needs. The other features subscribe to them. */
export interface CoreStores {
  activityStore: ActivityStore;
  clockStore: ClockStore;
  counterSessionStore: CounterSessionStore;
  counterStore: CounterStore;
  exerciseStore: ExerciseStore;
  feedbackPlayer: FeedbackPlayer;
  restTimerStore: RestTimerStore;
  settingsStore: SettingsStore;
  timerStore: TimerStore;
}

export function createCoreStores(
  context: StoreContext,
  launchData: LaunchData,
): CoreStores {
  const settingsStore = createSettingsStore(context);
  const clockStore = createClockStore(context);
  const feedbackPlayer = createFeedbackPlayer(context.services, settingsStore);
  const activityStore = createActivityStore(context, clockStore, launchData);
  const baseStores = {
    settingsStore,
    clockStore,
    feedbackPlayer,
    activityStore,
  };
  const counterSessionStore = createCounterSessionStore(context, baseStores);
  const counterStore = createCounterStore(context, {
    ...baseStores,
    counterSessionStore,
  });
  const timerStore = createTimerStore(context, { ...baseStores, counterStore });
  const restTimerStore = createRestTimerStore({
    ...baseStores,
    counterStore,
    timerStore,
  });
  const exerciseStore = createExerciseStore(context, {
    activityStore,
    timerStore,
  });
  return {
    ...baseStores,
    counterSessionStore,
    counterStore,
    restTimerStore,
    timerStore,
    exerciseStore,
  };
}
