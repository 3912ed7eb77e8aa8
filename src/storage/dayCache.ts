import type { DaySummary } from '../domain/daySummary';
import type { LocalDate } from '../domain/localDate';
import { createDayLog, type DayLog } from './dayLog';
import type { ChunkKeysByDate } from './keys';
import { splitIntoBatches } from './splitIntoBatches';

/** Validating more in one task would delay touches. */
const MAX_DATES_PER_READ = 30;

/** Neither read may reject: the caller retries until it succeeds. */
interface DayCacheSource {
  /** As of the launch. It stays valid for every date that is not loaded, because a write needs a load. */
  chunkKeysByDate: ChunkKeysByDate;
  readDayLog: (
    localDate: LocalDate,
    chunkKeys: readonly string[],
  ) => Promise<DayLog>;
  readValidSummaries: (
    localDates: readonly LocalDate[],
  ) => Promise<ReadonlyMap<LocalDate, DaySummary>>;
}

export interface DayCache {
  /** Complete once `loadAllSummaries` has resolved. */
  readonly summaries: ReadonlyMap<LocalDate, DaySummary>;
  /** Runs `action` once the date's events are loaded: at once if they are, and always in call order. */
  runWithDay(localDate: LocalDate, action: () => void): void;
  loadDay(localDate: LocalDate): Promise<void>;
  /** Throws unless the date is loaded, because appending to an unread date would overwrite it. */
  getDayLog(localDate: LocalDate): DayLog;
  setDayLog(dayLog: DayLog): void;
  loadAllSummaries(): Promise<void>;
}

export function createDayCache(source: DayCacheSource): DayCache {
  const dayLogs = new Map<LocalDate, DayLog>();
  const summaries = new Map<LocalDate, DaySummary>();
  const pendingActionsByDate = new Map<LocalDate, (() => void)[]>();

  function setDayLog(dayLog: DayLog): void {
    dayLogs.set(dayLog.localDate, dayLog);
    if (dayLog.summary.length > 0) {
      summaries.set(dayLog.localDate, dayLog.summary);
    }
  }

  function runWithDay(localDate: LocalDate, action: () => void): void {
    const chunkKeys = source.chunkKeysByDate.get(localDate);
    const pendingActions = pendingActionsByDate.get(localDate);
    if (dayLogs.has(localDate)) {
      action();
    } else if (!chunkKeys) {
      setDayLog(createDayLog(localDate, new Map(), new Map()));
      action();
    } else if (pendingActions) {
      pendingActions.push(action);
    } else {
      pendingActionsByDate.set(localDate, [action]);
      void source.readDayLog(localDate, chunkKeys).then(handleDayLoaded);
    }
  }

  function handleDayLoaded(dayLog: DayLog): void {
    setDayLog(dayLog);
    pendingActionsByDate.get(dayLog.localDate)?.forEach(action => action());
    pendingActionsByDate.delete(dayLog.localDate);
  }

  function loadDay(localDate: LocalDate): Promise<void> {
    return new Promise(resolve => runWithDay(localDate, resolve));
  }

  function getDayLog(localDate: LocalDate): DayLog {
    const dayLog = dayLogs.get(localDate);
    if (!dayLog) {
      throw new Error(
        `localDate ${localDate} must be loaded before it is used`,
      );
    }
    return dayLog;
  }

  async function loadAllSummaries(): Promise<void> {
    const unloadedDates = [...source.chunkKeysByDate.keys()].filter(
      localDate => !dayLogs.has(localDate),
    );
    for (const localDates of splitIntoBatches(
      unloadedDates,
      MAX_DATES_PER_READ,
    )) {
      const validSummaries = await source.readValidSummaries(localDates);
      for (const localDate of localDates) {
        const summary = validSummaries.get(localDate);
        if (!summary) {
          await loadDay(localDate);
        } else if (!dayLogs.has(localDate)) {
          summaries.set(localDate, summary);
        }
      }
    }
  }

  return {
    summaries,
    runWithDay,
    loadDay,
    getDayLog,
    setDayLog,
    loadAllSummaries,
  };
}
