import {
  createFakeServices,
  relaunchFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from '../../dev/fakes/createFakeServices';
import { getReps } from '../domain/daySummary';
import type { Goal } from '../domain/goal';
import { parseLocalDate, WEEKDAYS } from '../domain/localDate';
import { TICK_INTERVAL_MS } from '../stores/clockStore';
import type { AppStores } from '../stores/createAppStores';
import { createLaunchStore, type LaunchStore } from '../stores/launchStore';

/** The app's real stores over fake services, without a user interface. */
export interface TestApp extends AppStores {
  services: FakeServices;
  launchStore: LaunchStore;
}

/** Switches to fake timers, launches and waits for the history. */
export async function launchStores(
  services: FakeServices = createFakeServices(),
): Promise<TestApp> {
  jest.useFakeTimers();
  const launchStore = createLaunchStore(services);
  void launchStore.getState().launchApp();
  await jest.advanceTimersByTimeAsync(services.storage.writeDelayMs);
  return getCurrentStores({ services, launchStore });
}

/** The stores that replaced `app`'s after a restore or Delete all. */
export function getCurrentStores({
  services,
  launchStore,
}: Pick<TestApp, 'services' | 'launchStore'>): TestApp {
  const { stores, launchError } = launchStore.getState();
  if (!stores) {
    throw new Error(
      `The launch did not succeed: launchError is ${launchError}`,
    );
  }
  return { ...stores, services, launchStore };
}

/** Kills the process, with its timers and unfinished writes, and launches again on the same device. */
export function relaunchStores(
  app: Pick<TestApp, 'services'>,
): Promise<TestApp> {
  jest.clearAllTimers();
  return launchStores(relaunchFakeServices(app.services));
}

/** Settles the pending promises, such as a write without a delay. It runs no tick. */
export function flushPromises(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

/** Moves the clock by `durationMs` in one step, then runs one tick. */
export async function advanceClock(
  app: Pick<TestApp, 'services'>,
  durationMs: number,
): Promise<void> {
  app.services.clock.advanceClock(durationMs);
  await jest.advanceTimersByTimeAsync(TICK_INTERVAL_MS);
}

/** Sets the clock to an ISO 8601 instant, then runs one tick. */
export function setClock(
  app: Pick<TestApp, 'services'>,
  instant: string,
): Promise<void> {
  return advanceClock(app, Date.parse(instant) - app.services.clock.getNow());
}

/** The goal defaults to 10×2 on every weekday. */
export function saveGoal(
  stores: AppStores,
  exerciseId: string,
  goal: Partial<Goal> = {},
): void {
  stores.exerciseStore.getState().saveGoal(exerciseId, {
    repsPerSet: 10,
    setsPerDay: 2,
    scheduledWeekdays: WEEKDAYS,
    ...goal,
  });
}

/** Launches with a stored 10×2 goal for push-ups. */
export async function launchWithGoal(
  options?: FakeServicesOptions,
): Promise<TestApp> {
  const app = await launchStores(createFakeServices(options));
  saveGoal(app, 'push-ups');
  await flushPromises();
  return app;
}

/** Advances the clock by `gapMs` before each rep. */
export function countReps(
  app: AppStores & Pick<TestApp, 'services'>,
  exerciseId: string,
  repCount: number,
  gapMs = 1_000,
): void {
  for (let repIndex = 0; repIndex < repCount; repIndex += 1) {
    app.services.clock.advanceClock(gapMs);
    app.counterStore.getState().countRep(exerciseId);
  }
}

/** `date` is `YYYY-MM-DD` and defaults to today. */
export function getDayReps(
  stores: AppStores,
  exerciseId: string,
  date?: string,
): number {
  const { today, getDay } = stores.activityStore.getState();
  return getReps(
    (date ? getDay(parseLocalDate(date)) : today).summary,
    exerciseId,
  );
}

export function listToastMessages(app: TestApp): string[] {
  return app.toastStore.getState().toasts.map(toast => toast.message);
}
