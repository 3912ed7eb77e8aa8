import type { i18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { findBestLanguage } from '../domain/language';
import { getLocalTime } from '../domain/localTime';
import { createI18n } from '../i18n/createI18n';
import type { Services } from '../services/Services';
import { createQueuedStorage } from '../storage/queuedStorage';
import { NewerFormatError, readLaunchData } from '../storage/readLaunchData';
import {
  activateStorage,
  findActiveStorage,
} from '../storage/storageInstances';
import { createAppStores, type AppStores } from './createAppStores';
import { createStorageStatusStore } from './storageStatusStore';
import { subscribeToValue } from './subscribeToValue';
import { createToastStore } from './toastStore';

type LaunchError = 'readFailed' | 'newerFormat';

/** Opens storage and owns the stores that are created from it. */
interface LaunchState {
  i18n: i18n;
  /** `null` until a launch has succeeded. */
  stores: AppStores | null;
  /** Increases with each new set of stores. */
  launchCount: number;
  launchError: LaunchError | null;
  /** Also the retry after an error. */
  launchApp: () => Promise<void>;
  /** Stops the stores' timers and subscriptions, and drops queued writes. */
  closeApp: () => Promise<void>;
}

export type LaunchStore = StoreApi<LaunchState>;

export function createLaunchStore(services: Services): LaunchStore {
  const { clock, passcodeStorage, storageInstances } = services;
  const translator = createI18n(
    findBestLanguage(services.deviceLocale.getLanguageTags()),
  );
  const toastStore = createToastStore();
  let cleanups: (() => unknown)[] = [];
  /** True during a restart that began unlocked, until the app enters the background. */
  let wasUnlocked = false;

  async function closeApp(): Promise<void> {
    const pendingCleanups = cleanups;
    cleanups = [];
    store.setState({ stores: null });
    // A toast's action would call into the closed stores.
    toastStore.setState({ toasts: [] });
    await Promise.all(pendingCleanups.map(cleanup => cleanup()));
  }

  /** Writes nothing until every read has succeeded. */
  async function openStores(): Promise<void> {
    const { storageName, isNameStored, isFreshInstall } =
      await findActiveStorage(storageInstances);
    const storageStatusStore = createStorageStatusStore();
    const storage = createQueuedStorage(
      storageInstances[storageName],
      hasWriteError => storageStatusStore.setState({ hasWriteError }),
    );
    const now = clock.getNow();
    const launchData = await readLaunchData(
      storage,
      getLocalTime(now, clock.getTimeZone()).localDate,
      now,
    );
    if (isFreshInstall) {
      // On iOS, a keychain item outlives the install that wrote it.
      await passcodeStorage.removePasscodeHash();
    }
    if (!isNameStored) {
      // If this write fails, the next launch infers the same name.
      await Promise.allSettled([
        activateStorage(storageInstances, storageName),
      ]);
    }
    // Two retries can overlap.
    if (store.getState().stores) {
      return;
    }

    cleanups.push(() => storage.closeQueue());
    // A retry that fails again is reported through `hasWriteError`.
    subscribeToValue(
      storageStatusStore,
      state => state.retryCount,
      () => void Promise.allSettled([storage.flushWrites()]),
    );
    const stores = createAppStores(
      {
        services,
        i18n: translator,
        toastStore,
        storageStatusStore,
        storage,
        activeStorageName: storageName,
        initialDocuments: launchData.documents,
        wasUnlocked,
        addCleanup: cleanup => cleanups.push(cleanup),
        restartApp,
      },
      launchData,
    );
    store.setState(({ launchCount }) => ({
      stores,
      launchCount: launchCount + 1,
      launchError: null,
    }));
    void stores.activityStore.getState().loadHistory();
  }

  async function launchApp(): Promise<void> {
    try {
      await openStores();
    } catch (error) {
      store.setState({
        launchError:
          error instanceof NewerFormatError ? 'newerFormat' : 'readFailed',
      });
    }
  }

  async function restartApp(changeStorage: () => Promise<void>): Promise<void> {
    wasUnlocked =
      store.getState().stores?.lockStore.getState().status === 'unlocked';
    const unsubscribe = services.appLifecycle.subscribe(lifecycleState => {
      wasUnlocked &&= lifecycleState !== 'background';
    });
    await closeApp();
    try {
      await changeStorage();
    } finally {
      await launchApp();
      unsubscribe();
      wasUnlocked = false;
    }
  }

  const store = createStore<LaunchState>(() => ({
    i18n: translator,
    stores: null,
    launchCount: 0,
    launchError: null,
    launchApp,
    closeApp,
  }));
  return store;
}
