import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  applyGoalRevision,
  getGoalsInForce,
  type GoalRevision,
} from '../domain/goal';
import { buildHistory, type History } from '../domain/history';
import type { LocalDate } from '../domain/localDate';
import { getLocalTime } from '../domain/localTime';
import type { RepEvent } from '../domain/repEvent';
import type { RepTally } from '../domain/repTally';
import { canMarkRestDay } from '../domain/restDay';
import {
  getTrainingDay,
  listTrainingDays,
  type TrainingDay,
  type TrainingRecords,
} from '../domain/trainingDay';
import { appendEvents, getTally } from '../storage/dayLog';
import { serializeDocument } from '../storage/documents';
import type { StorageEntries } from '../storage/keys';
import type { LaunchData } from '../storage/readLaunchData';
import type { ClockStore } from './clockStore';
import { openDayCache } from './openDayCache';
import type { StoreContext } from './storeContext';

/** What was trained on each date, against which goals. */
interface ActivityState {
  /** The only value that a rep replaces. */
  today: TrainingDay;
  /** `null` until the earlier summaries have loaded. */
  history: History | null;
  goalRevisions: readonly GoalRevision[];
  /** The dates that the trainee marked as rest. */
  restDates: ReadonlySet<LocalDate>;
  /** Any date, future ones too. Reps of dates other than today need `history`. */
  getDay: (localDate: LocalDate) => TrainingDay;
  /** `getDay` for an inclusive range. */
  listDays: (startDate: LocalDate, endDate: LocalDate) => TrainingDay[];
  loadHistory: () => Promise<void>;
  /** Moves `today` to `localDate` and runs `action`: at once, unless the date must be read first. */
  runOnToday: (localDate: LocalDate, action: () => void) => void;
  loadDay: (localDate: LocalDate) => Promise<void>;
  /** The date must be loaded. `extraEntries` join the events' transaction. */
  recordEvents: (
    localDate: LocalDate,
    exerciseId: string,
    events: readonly RepEvent[],
    extraEntries: StorageEntries,
  ) => RepTally;
  /** Applies from today. `extraEntries` join the revision's transaction. */
  reviseGoal: (
    revision: Omit<GoalRevision, 'effectiveDate'>,
    extraEntries: StorageEntries,
  ) => void;
  /** Skips dates that are too old. Returns the dates that changed, which an undo passes back. */
  setRestDates: (
    localDates: readonly LocalDate[],
    isRest: boolean,
  ) => LocalDate[];
}

export type ActivityStore = StoreApi<ActivityState>;

export function createActivityStore(
  context: StoreContext,
  clockStore: ClockStore,
  launchData: LaunchData,
): ActivityStore {
  const { services, storage, initialDocuments } = context;
  const dayCache = openDayCache(context, launchData, localDate =>
    getGoalsInForce(records.goalRevisions, localDate),
  );
  const records: TrainingRecords = {
    goalRevisions: initialDocuments.goalRevisions,
    restDates: new Set(initialDocuments.restDays),
    summaries: dayCache.summaries,
  };

  const store = createStore<ActivityState>((set, get) => ({
    today: getTrainingDay(records, launchData.todayLog.localDate),
    history: null,
    goalRevisions: records.goalRevisions,
    restDates: records.restDates,
    getDay: localDate =>
      localDate === get().today.localDate
        ? get().today
        : getTrainingDay(records, localDate),
    listDays: (startDate, endDate) =>
      listTrainingDays(records, startDate, endDate),
    loadDay: localDate => dayCache.loadDay(localDate),

    loadHistory: async () => {
      await dayCache.loadAllSummaries();
      set({ history: buildHistory(records, get().today.localDate) });
    },

    runOnToday: (localDate, action) =>
      dayCache.runWithDay(localDate, () => {
        if (localDate !== get().today.localDate) {
          set(recalculateDays(localDate));
        }
        action();
      }),

    recordEvents: (localDate, exerciseId, events, extraEntries) => {
      const { today, getDay } = get();
      const { goals } = getDay(localDate);
      const { dayLog, entries } = appendEvents(
        dayCache.getDayLog(localDate),
        exerciseId,
        events,
        goals.get(exerciseId),
      );
      dayCache.setDayLog(dayLog);
      storage.enqueueWrite({ ...entries, ...extraEntries });
      set(
        localDate === today.localDate
          ? { today: getTrainingDay(records, localDate, goals) }
          : recalculateDays(today.localDate),
      );
      return getTally(dayLog, exerciseId);
    },

    reviseGoal: (undatedRevision, extraEntries) => {
      const { localDate } = get().today;
      const revision = { ...undatedRevision, effectiveDate: localDate };
      const goalRevisions = applyGoalRevision(records.goalRevisions, revision);
      records.goalRevisions = goalRevisions;
      storage.enqueueWrite({
        ...serializeDocument('goalRevisions', goalRevisions),
        ...updateCachedGoal(revision),
        ...extraEntries,
      });
      set({ goalRevisions, today: getTrainingDay(records, localDate) });
    },

    setRestDates: (localDates, isRest) => {
      const todayDate = get().today.localDate;
      const restDates = new Set(records.restDates);
      const changedDates = localDates.filter(
        localDate =>
          canMarkRestDay(localDate, todayDate) &&
          restDates.has(localDate) !== isRest,
      );
      changedDates.forEach(localDate =>
        isRest ? restDates.add(localDate) : restDates.delete(localDate),
      );
      records.restDates = restDates;
      storage.enqueueWrite(
        serializeDocument('restDays', [...restDates].sort()),
      );
      set({ restDates, ...recalculateDays(todayDate) });
      return changedDates;
    },
  }));

  function recalculateDays(
    todayDate: LocalDate,
  ): Pick<ActivityState, 'today' | 'history'> {
    return {
      today: getTrainingDay(records, todayDate),
      history: store.getState().history && buildHistory(records, todayDate),
    };
  }

  /** Returns the entries that bring the day's summary in line with `revision`. */
  function updateCachedGoal(revision: GoalRevision): StorageEntries {
    const currentLog = dayCache.getDayLog(revision.effectiveDate);
    if (!currentLog.exerciseLogs.has(revision.exerciseId)) {
      return {};
    }
    const { dayLog, entries } = appendEvents(
      currentLog,
      revision.exerciseId,
      [],
      revision,
    );
    dayCache.setDayLog(dayLog);
    return entries;
  }

  let isDateChanging = false;
  clockStore.subscribe(({ now }) => {
    const { today, runOnToday } = store.getState();
    const { localDate } = getLocalTime(now, services.clock.getTimeZone());
    if (localDate !== today.localDate && !isDateChanging) {
      isDateChanging = true;
      runOnToday(localDate, () => {
        isDateChanging = false;
      });
    }
  });
  return store;
}
