import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { TEST_PASSCODE } from '../../dev/testPasscode';
import type { AppStores } from '../stores/createAppStores';
import { flushPromises } from './launchStores';

export const WRONG_PASSCODE = '0000';
export const NEW_PASSCODE = '5678';

export function turnOnLock({ lockStore }: AppStores): Promise<void> {
  return lockStore.getState().savePasscode(TEST_PASSCODE);
}

export async function turnOnBiometricLock(stores: AppStores): Promise<void> {
  await turnOnLock(stores);
  await stores.lockStore.getState().setBiometricsEnabled(true);
}

export function submitWrongPasscodes(
  { lockStore }: AppStores,
  attemptCount: number,
): void {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) {
    lockStore.getState().unlockWithPasscode(WRONG_PASSCODE);
  }
}

/** Sends the app to the background, moves the clock by `durationMs` and resumes. */
export async function suspendApp(
  { appLifecycle, clock }: FakeServices,
  durationMs: number,
): Promise<void> {
  appLifecycle.setState('background');
  clock.advanceClock(durationMs);
  appLifecycle.setState('active');
  await flushPromises();
}
