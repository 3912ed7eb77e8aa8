import type { GoalsInForce } from '../domain/goal';
import type { LocalDate } from '../domain/localDate';
import { createDayCache, type DayCache } from '../storage/dayCache';
import { readDay } from '../storage/readDay';
import type { LaunchData } from '../storage/readLaunchData';
import { readSummaries } from '../storage/readSummaries';
import type { Repair } from '../storage/repair';
import type { StoreContext } from './storeContext';
import { subscribeToValue } from './subscribeToValue';

const READ_RETRY_DELAY_MS = 3_000;

/** A day cache over `context.storage` that stores repairs and retries failed reads. */
export function openDayCache(
  context: StoreContext,
  launchData: LaunchData,
  getGoals: (localDate: LocalDate) => GoalsInForce,
): DayCache {
  const { i18n, services, storage, storageStatusStore, toastStore } = context;
  const { chunkKeysByDate } = launchData;
  let isDataLossReported = false;
  let isDisposed = false;
  context.addCleanup(() => {
    isDisposed = true;
  });

  function applyRepair({ entries, hasDataLoss }: Repair): void {
    storage.enqueueWrite(entries);
    if (hasDataLoss && !isDataLossReported) {
      isDataLossReported = true;
      toastStore.getState().showToast(i18n.t('app.dataRepaired'));
    }
  }

  function waitForRetry(): Promise<void> {
    return new Promise(resolve => {
      const timer = setTimeout(endWait, READ_RETRY_DELAY_MS);
      const unsubscribe = subscribeToValue(
        storageStatusStore,
        state => state.retryCount,
        endWait,
      );
      context.addCleanup(() => clearTimeout(timer));

      function endWait(): void {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      }
    });
  }

  async function readWithRetry<Result>(
    read: () => Promise<Result>,
  ): Promise<Result> {
    for (;;) {
      const [result] = await Promise.allSettled([read()]);
      if (isDisposed) {
        // Storage is being replaced, so the result would look corrupted. The load is abandoned.
        return new Promise<never>(() => undefined);
      }
      storageStatusStore.setState({
        hasReadError: result.status === 'rejected',
      });
      if (result.status === 'fulfilled') {
        return result.value;
      }
      await waitForRetry();
    }
  }

  const dayCache = createDayCache({
    chunkKeysByDate,
    readDayLog: async (localDate, chunkKeys) => {
      const { dayLog, repair } = await readWithRetry(() =>
        readDay(storage, {
          localDate,
          chunkKeys,
          goals: getGoals(localDate),
          now: services.clock.getNow(),
        }),
      );
      applyRepair(repair);
      return dayLog;
    },
    readValidSummaries: localDates =>
      readWithRetry(() => readSummaries(storage, localDates, chunkKeysByDate)),
  });
  dayCache.setDayLog(launchData.todayLog);
  launchData.repairs.forEach(applyRepair);
  return dayCache;
}
