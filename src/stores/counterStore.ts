import { createStore, type StoreApi } from 'zustand/vanilla';
import { assertIntegerInRange } from '../domain/assertIntegerInRange';
import { canCorrectTotal } from '../domain/correction';
import { getCountOutcome, type CountOutcome } from '../domain/countOutcome';
import { getReps } from '../domain/daySummary';
import { addDays, type LocalDate } from '../domain/localDate';
import { getLocalTime } from '../domain/localTime';
import {
  MAX_DAILY_REPS,
  type RepEvent,
  type RepSource,
} from '../domain/repEvent';
import { serializeDocument } from '../storage/documents';
import type { StorageEntries } from '../storage/keys';
import type { ActivityStore } from './activityStore';
import type { CounterSessionStore } from './counterSessionStore';
import type { FeedbackPlayer } from './feedbackPlayer';
import type { StoreContext } from './storeContext';

const SINGLE_TOUCH_DEBOUNCE_MS = 400;
/** Travel can repeat a date up to two dates back. */
const SHOWN_STAMP_RETENTION_DAYS = 2;

/** What one action did to a count, for animations and announcements. */
export interface CountResult {
  /** Increases with each result. */
  id: number;
  exerciseId: string;
  source: RepSource;
  outcome: CountOutcome;
  reps: number;
  combo: number;
  at: number;
}

interface CounterState {
  lastResult: CountResult | null;
  countRep: (exerciseId: string) => void;
  /** Counts a rep unless a touch counted one in the last 400 ms. Returns whether it did. */
  countSingleTouch: (exerciseId: string) => boolean;
  addFiveReps: (exerciseId: string) => void;
  removeRep: (exerciseId: string) => void;
  /** Stores one `manual` event with the difference to `total`. */
  correctTotal: (
    exerciseId: string,
    localDate: LocalDate,
    total: number,
  ) => Promise<void>;
  /**
   * Stores the events of one action on a loaded date, with their feedback.
   * Returns false, and stores nothing, if the count would leave 0 to 9,999.
   */
  applyEvents: (
    localDate: LocalDate,
    exerciseId: string,
    events: readonly RepEvent[],
    extraEntries?: StorageEntries,
  ) => boolean;
}

export type CounterStore = StoreApi<CounterState>;

interface CounterDependencies {
  activityStore: ActivityStore;
  counterSessionStore: CounterSessionStore;
  feedbackPlayer: FeedbackPlayer;
}

export function createCounterStore(
  { services: { clock }, i18n, toastStore, initialDocuments }: StoreContext,
  { activityStore, counterSessionStore, feedbackPlayer }: CounterDependencies,
): CounterStore {
  const { getDay, loadDay, recordEvents, runOnToday } =
    activityStore.getState();
  let { shownStamps } = initialDocuments;
  let lastSingleTouchAt = -Infinity;

  function recordShownStamp(
    localDate: LocalDate,
    exerciseId: string,
  ): StorageEntries {
    const oldestDate = addDays(localDate, -SHOWN_STAMP_RETENTION_DAYS);
    shownStamps = [
      ...shownStamps.filter(stamp => stamp.localDate >= oldestDate),
      { localDate, exerciseId },
    ];
    return serializeDocument('shownStamps', shownStamps);
  }

  /** Timer minutes and corrections are silent unless the Counter shows their count. */
  function shouldGiveFeedback(
    localDate: LocalDate,
    exerciseId: string,
    source: RepSource,
  ): boolean {
    const isCountOnScreen =
      counterSessionStore.getState().openExerciseId === exerciseId &&
      activityStore.getState().today.localDate === localDate;
    return isCountOnScreen || (source !== 'timer' && source !== 'manual');
  }

  /** It covers the buttons too, which a chin can touch together with the card. */
  function isWithinTouchDebounce(): boolean {
    return (
      Math.abs(clock.getNow() - lastSingleTouchAt) < SINGLE_TOUCH_DEBOUNCE_MS
    );
  }

  function countNow(
    exerciseId: string,
    delta: number,
    source: RepSource,
  ): void {
    if (isWithinTouchDebounce()) {
      return;
    }
    const at = clock.getNow();
    const { localDate, hour } = getLocalTime(at, clock.getTimeZone());
    runOnToday(localDate, () =>
      store
        .getState()
        .applyEvents(localDate, exerciseId, [{ delta, at, hour, source }]),
    );
    counterSessionStore.getState().registerTouch();
  }

  const store = createStore<CounterState>((set, get) => ({
    lastResult: null,
    countRep: exerciseId => countNow(exerciseId, 1, 'tap'),
    addFiveReps: exerciseId => countNow(exerciseId, 5, 'addFive'),
    removeRep: exerciseId => countNow(exerciseId, -1, 'remove'),

    countSingleTouch: exerciseId => {
      if (isWithinTouchDebounce()) {
        return false;
      }
      get().countRep(exerciseId);
      lastSingleTouchAt = clock.getNow();
      return true;
    },

    correctTotal: async (exerciseId, localDate, total) => {
      assertIntegerInRange('total', total, 0, MAX_DAILY_REPS);
      await loadDay(localDate);
      const day = getDay(localDate);
      if (
        !canCorrectTotal(
          day,
          exerciseId,
          activityStore.getState().today.localDate,
        )
      ) {
        throw new RangeError(
          `localDate ${localDate} is in the future, or has no active goal or reps for exerciseId "${exerciseId}"`,
        );
      }
      const delta = total - getReps(day.summary, exerciseId);
      const at = clock.getNow();
      const { hour } = getLocalTime(at, clock.getTimeZone());
      if (delta !== 0) {
        get().applyEvents(localDate, exerciseId, [
          { delta, at, hour, source: 'manual' },
        ]);
      }
    },

    applyEvents: (localDate, exerciseId, events, extraEntries = {}) => {
      const day = getDay(localDate);
      const previousReps = getReps(day.summary, exerciseId);
      const reps = events.reduce((sum, { delta }) => sum + delta, previousReps);
      const lastEvent = events.at(-1);
      if (!lastEvent || reps < 0) {
        return false;
      }
      if (reps > MAX_DAILY_REPS) {
        feedbackPlayer.playFeedback('error');
        toastStore
          .getState()
          .showToast(i18n.t('counter.limitReached', { limit: MAX_DAILY_REPS }));
        return false;
      }
      const { source, at } = lastEvent;
      if (!shouldGiveFeedback(localDate, exerciseId, source)) {
        recordEvents(localDate, exerciseId, events, extraEntries);
        return true;
      }

      const isStampShown = shownStamps.some(
        stamp =>
          stamp.localDate === localDate && stamp.exerciseId === exerciseId,
      );
      const outcome = getCountOutcome({
        previousReps,
        reps,
        source,
        goal: day.goals.get(exerciseId),
        isStampShown,
      });
      feedbackPlayer.playFeedback(outcome);
      const stampEntries =
        outcome === 'goal' ? recordShownStamp(localDate, exerciseId) : {};
      const { combo } = recordEvents(localDate, exerciseId, events, {
        ...extraEntries,
        ...stampEntries,
      });
      const id = (get().lastResult?.id ?? 0) + 1;
      set({ lastResult: { id, exerciseId, source, outcome, reps, combo, at } });
      return true;
    },
  }));
  return store;
}
