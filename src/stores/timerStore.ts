import { createStore, type StoreApi } from 'zustand/vanilla';
import { assertIntegerInRange } from '../domain/assertIntegerInRange';
import {
  countUncreditedMinutes,
  findRunningSession,
  getMinuteEnd,
  listNextMinuteEvents,
  pauseSession,
  rebaseSession,
  startSession,
  type TimerSession,
} from '../domain/timer';
import { serializeDocument } from '../storage/documents';
import type { ActivityStore } from './activityStore';
import type { ClockStore } from './clockStore';
import type { CounterStore } from './counterStore';
import type { StoreContext } from './storeContext';

/** With more uncredited minutes than this, the timer may have been forgotten. */
const MAX_UNCONFIRMED_MINUTES = 180;

interface ForgottenTimer {
  exerciseId: string;
  uncreditedMinutes: number;
}

interface TimerState {
  /** At most one is running. */
  sessions: readonly TimerSession[];
  /** It follows the clock until it is answered. Meanwhile nothing is credited. */
  forgottenTimer: ForgottenTimer | null;
  /** Starts or resumes, and pauses any other timer. */
  startTimer: (exerciseId: string) => Promise<void>;
  pauseTimer: () => Promise<void>;
  /** Discards the partial minute. */
  stopTimer: (exerciseId: string) => Promise<void>;
  /** Credits `minuteCount` of the forgotten minutes. Fewer than all also stops the timer. */
  resolveForgottenTimer: (minuteCount: number) => Promise<void>;
}

export type TimerStore = StoreApi<TimerState>;

interface TimerDependencies {
  activityStore: ActivityStore;
  clockStore: ClockStore;
  counterStore: CounterStore;
}

export function createTimerStore(
  { services: { clock }, storage, initialDocuments }: StoreContext,
  { activityStore, clockStore, counterStore }: TimerDependencies,
): TimerStore {
  // Crediting can wait for a read. Operations run one at a time, so that no minute is credited twice.
  let lastOperation: Promise<unknown> = Promise.resolve();
  let pendingOperationCount = 0;

  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    pendingOperationCount += 1;
    const result = lastOperation.then(operation).finally(() => {
      pendingOperationCount -= 1;
    });
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  function getRunningSession(): TimerSession | undefined {
    return findRunningSession(store.getState().sessions);
  }

  function listOtherSessions(exerciseId: string): TimerSession[] {
    return store
      .getState()
      .sessions.filter(session => session.exerciseId !== exerciseId);
  }

  function saveSessions(sessions: TimerSession[]): void {
    storage.enqueueWrite(serializeDocument('timerSessions', sessions));
    store.setState({ sessions });
  }

  /** Each date's minutes are stored in one transaction with the session that has credited them. */
  async function creditMinutesUntil(timestamp: number): Promise<void> {
    let session = getRunningSession();
    while (session && countUncreditedMinutes(session, timestamp) > 0) {
      const { exerciseId, creditedMinutes } = session;
      const { localDate, events } = listNextMinuteEvents(
        session,
        countUncreditedMinutes(session, timestamp),
        clock.getTimeZone(),
      );
      await activityStore.getState().loadDay(localDate);
      session = {
        ...session,
        creditedMinutes: creditedMinutes + events.length,
      };
      const sessions = [...listOtherSessions(exerciseId), session];
      const sessionEntries = serializeDocument('timerSessions', sessions);
      store.setState({ sessions });
      if (
        !counterStore
          .getState()
          .applyEvents(localDate, exerciseId, events, sessionEntries)
      ) {
        storage.enqueueWrite(sessionEntries);
      }
    }
  }

  /** Credits what has elapsed, then runs `changeSessions` unless the trainee must be asked first. */
  function updateTimer(
    changeSessions?: (now: number) => TimerSession[],
  ): Promise<void> {
    const now = clock.getNow();
    return enqueueOperation(async () => {
      const session = getRunningSession();
      const uncreditedMinutes = session
        ? countUncreditedMinutes(session, now)
        : 0;
      if (session && uncreditedMinutes > MAX_UNCONFIRMED_MINUTES) {
        store.setState({
          forgottenTimer: { exerciseId: session.exerciseId, uncreditedMinutes },
        });
        return;
      }
      store.setState({ forgottenTimer: null });
      await creditMinutesUntil(now);
      if (changeSessions) {
        saveSessions(changeSessions(now));
      }
    });
  }

  const store = createStore<TimerState>((set, get) => ({
    sessions: initialDocuments.timerSessions,
    forgottenTimer: null,

    startTimer: exerciseId =>
      updateTimer(now => {
        const sessions = get().sessions.map(session =>
          pauseSession(session, now),
        );
        const pausedSession = sessions.find(
          session => session.exerciseId === exerciseId,
        );
        return [
          ...sessions.filter(session => session !== pausedSession),
          startSession(exerciseId, pausedSession, now),
        ];
      }),
    pauseTimer: () =>
      updateTimer(now =>
        get().sessions.map(session => pauseSession(session, now)),
      ),
    stopTimer: exerciseId => updateTimer(() => listOtherSessions(exerciseId)),

    resolveForgottenTimer: minuteCount =>
      enqueueOperation(async () => {
        const { forgottenTimer } = get();
        const session = getRunningSession();
        if (forgottenTimer && session) {
          assertIntegerInRange(
            'minuteCount',
            minuteCount,
            0,
            forgottenTimer.uncreditedMinutes,
          );
          await creditMinutesUntil(getMinuteEnd(session, minuteCount));
          if (minuteCount < forgottenTimer.uncreditedMinutes) {
            saveSessions(listOtherSessions(session.exerciseId));
          }
        }
        set({ forgottenTimer: null });
      }),
  }));

  function handleTick({ now }: { now: number }): void {
    const session = getRunningSession();
    if (!session || pendingOperationCount > 0) {
      return;
    }
    const questionedMinutes =
      store.getState().forgottenTimer?.uncreditedMinutes ?? 0;
    const rebasedSession = rebaseSession(session, now);
    if (rebasedSession !== session) {
      saveSessions([...listOtherSessions(session.exerciseId), rebasedSession]);
    } else if (countUncreditedMinutes(session, now) !== questionedMinutes) {
      void updateTimer();
    }
  }

  clockStore.subscribe(handleTick);
  handleTick(clockStore.getState());
  return store;
}
