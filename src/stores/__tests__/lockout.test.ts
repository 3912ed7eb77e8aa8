import { TEST_PASSCODE } from '../../../dev/testPasscode';
import {
  advanceClock,
  launchStores,
  relaunchStores,
} from '../../test-utils/launchStores';
import {
  submitWrongPasscodes,
  turnOnLock,
  WRONG_PASSCODE,
} from '../../test-utils/lockFixtures';

let app;
const getLockState = () => app.lockStore.getState();

beforeEach(async () => {
  app = await launchStores();
  await turnOnLock(app);
  app = await relaunchStores(app);
});

it.each([
  [0, 4],
  [30, 5],
])('waits %d s after %d wrong passcodes', (expectedSeconds, attemptCount) => {
  submitWrongPasscodes(app, attemptCount);
  expect(getLockState().waitSeconds).toBe(expectedSeconds);
});

it('gives an error haptic for a wrong passcode', () => {
  submitWrongPasscodes(app, 1);
  expect(app.services.haptics.triggeredKinds).toEqual(['error']);
});

it('starts writing a failure before the state reports it', () => {
  const storedTexts = [];
  app.lockStore.subscribe(() =>
    storedTexts.push(app.services.storage.data.primary.get('v1/lockoutState')),
  );
  submitWrongPasscodes(app, 1);
  expect(storedTexts).toEqual(['{"failureCount":1,"waitStartedAt":null}']);
});

it('keeps the failure count across a relaunch', async () => {
  submitWrongPasscodes(app, 4);
  await advanceClock(app, 0);
  app = await relaunchStores(app);
  submitWrongPasscodes(app, 1);
  expect(getLockState().waitSeconds).toBe(30);
});

it('resets the failure count on the right passcode', () => {
  submitWrongPasscodes(app, 4);
  getLockState().unlockWithPasscode(TEST_PASSCODE);
  expect(getLockState().failureCount).toBe(0);
});

it('shares the failure count with a verification in Settings', () => {
  submitWrongPasscodes(app, 4);
  getLockState().verifyPasscode(WRONG_PASSCODE);
  expect(getLockState().waitSeconds).toBe(30);
});

it('starts the wait when the stored lockout is unreadable', async () => {
  app.services.storage.data.primary.set('v1/lockoutState', '{"failureC');
  app = await relaunchStores(app);
  expect(getLockState().waitSeconds).toBe(30);
});

it('notifies no subscriber on a tick without a wait', async () => {
  const listener = jest.fn();
  app.lockStore.subscribe(listener);
  await advanceClock(app, 1_000);
  expect(listener).not.toHaveBeenCalled();
});

describe('20 s into the wait', () => {
  beforeEach(async () => {
    submitWrongPasscodes(app, 5);
    await advanceClock(app, 20_000);
  });

  it.each([
    ['locked', 9_999],
    ['unlocked', 10_000],
  ])(
    'is %s after the right passcode %d ms later',
    async (expectedStatus, durationMs) => {
      await advanceClock(app, durationMs);
      getLockState().unlockWithPasscode(TEST_PASSCODE);
      expect(getLockState().status).toBe(expectedStatus);
    },
  );

  it('ignores further wrong passcodes', () => {
    submitWrongPasscodes(app, 5);
    expect(getLockState()).toMatchObject({ failureCount: 0, waitSeconds: 10 });
  });

  it('continues after a relaunch', async () => {
    app = await relaunchStores(app);
    expect(getLockState().waitSeconds).toBe(10);
  });

  it('keeps counting down when the clock is set back', async () => {
    await advanceClock(app, -3_600_000);
    await advanceClock(app, 4_000);
    expect(getLockState().waitSeconds).toBe(6);
  });

  it('ends 30 s after a launch with the clock set back', async () => {
    app.services.clock.advanceClock(-3_600_000);
    app = await relaunchStores(app);
    const initialSeconds = getLockState().waitSeconds;
    await advanceClock(app, 30_000);
    expect([initialSeconds, getLockState().waitSeconds]).toEqual([30, 0]);
  });

  it('does not return when the clock is set back after its end', async () => {
    await advanceClock(app, 10_000);
    await advanceClock(app, -25_000);
    app = await relaunchStores(app);
    expect(getLockState().waitSeconds).toBe(0);
  });

  it('starts again after its end and five more wrong passcodes', async () => {
    await advanceClock(app, 10_000);
    submitWrongPasscodes(app, 5);
    expect(getLockState().waitSeconds).toBe(30);
  });
});
