import type { Page } from '@playwright/test';
import type {} from '../../dev/browser/createPreviewServices';
import type { LifecycleState } from '../../src/services/AppLifecycle';
import type { StorageName } from '../../src/services/KeyValueStorage';

const LAUNCH_TIMEOUT_MS = 120_000;

export interface OpenAppOptions {
  /** Without one, the app starts as a fresh install. */
  scenario?: string;
  /** The seed of the scenario's generated history. */
  seed?: number;
  /** An ISO 8601 time. Defaults to noon UTC on Monday, March 1, 2027. */
  now?: string;
  timeZone?: string;
  /** A frozen clock moves only through `advanceClock` and `setClock`. */
  isClockFrozen?: boolean;
  fontScale?: number;
  hasAd?: boolean;
}

/** Resolves when the app has hidden its launch screen. */
async function waitForLaunch(page: Page): Promise<void> {
  await page.waitForFunction(
    () => window.tallybell?.appLifecycle.isLaunchScreenVisible === false,
    undefined,
    { timeout: LAUNCH_TIMEOUT_MS },
  );
}

/** Erases the simulated device and launches the app. */
export async function openApp(
  page: Page,
  {
    scenario = '',
    seed = 1,
    now = '2027-03-01T12:00:00Z',
    timeZone = '',
    isClockFrozen = false,
    fontScale = 1,
    hasAd = true,
  }: OpenAppOptions = {},
): Promise<void> {
  const query = new URLSearchParams({
    frame: 'off',
    reset: '',
    scenario,
    seed: String(seed),
    now,
    timeZone,
    clock: isClockFrozen ? 'frozen' : 'running',
    fontScale: String(fontScale),
    ad: hasAd ? 'on' : 'off',
  });
  await page.goto(`/?${query}`);
  await waitForLaunch(page);
}

/** Waits for the writes in progress, then kills the app and launches it again. */
export async function relaunchApp(page: Page): Promise<void> {
  await page.waitForFunction(
    () => window.tallybell!.storage.pendingWriteCount === 0,
  );
  await page.reload();
  await waitForLaunch(page);
}

/** Moves the app's clock. It fires no timer and no lifecycle event. */
export function advanceClock(page: Page, durationMs: number): Promise<void> {
  return page.evaluate(
    value => window.tallybell!.clock.advanceClock(value),
    durationMs,
  );
}

/** `now` is an ISO 8601 time. */
export function setClock(page: Page, now: string): Promise<void> {
  return page.evaluate(
    value => window.tallybell!.clock.setNow(value),
    Date.parse(now),
  );
}

export function setLifecycleState(
  page: Page,
  state: LifecycleState,
): Promise<void> {
  return page.evaluate(
    value => window.tallybell!.appLifecycle.setState(value),
    state,
  );
}

/** Resolves to the parsed JSON under `key`, or to `null` if the key is missing. */
export async function readStoredValue(
  page: Page,
  key: string,
  storageName: StorageName = 'primary',
): Promise<unknown> {
  const values = await page.evaluate(
    request =>
      window.tallybell!.storageInstances[request.storageName].getMany([
        request.key,
      ]),
    { key, storageName },
  );
  return JSON.parse(values[key] ?? 'null');
}
