import { relaunchFakeServices } from '../../../dev/fakes/createFakeServices';
import { TEST_PASSCODE } from '../../../dev/testPasscode';
import {
  exportBackupText,
  restoreBackupText,
} from '../../test-utils/backupFiles';
import {
  advanceClock,
  getDayReps,
  launchStores,
  relaunchStores,
  saveGoal,
} from '../../test-utils/launchStores';
import {
  NEW_PASSCODE,
  suspendApp,
  turnOnLock,
} from '../../test-utils/lockFixtures';

let app;
const getLockState = () => app.lockStore.getState();

beforeEach(async () => {
  app = await launchStores();
});

describe('with the lock off', () => {
  it('is unlocked at the launch', () => {
    expect(getLockState()).toMatchObject({
      status: 'unlocked',
      isLockOn: false,
    });
  });

  it('does not change its status during an hour in the background', async () => {
    const statuses = new Set();
    app.lockStore.subscribe(state => statuses.add(state.status));
    await suspendApp(app.services, 3_600_000);
    expect([...statuses]).toEqual(['unlocked']);
  });

  it('stays off when the keychain write fails', async () => {
    app.services.passcodeStorage.shouldFail = true;
    await expect(turnOnLock(app)).rejects.toThrow('writePasscodeHash');
    expect(getLockState().isLockOn).toBe(false);
  });

  it('stays hidden when the keychain read fails', async () => {
    app.services.passcodeStorage.shouldFail = true;
    app = await relaunchStores(app);
    expect(getLockState().status).toBe('readFailed');
  });
});

describe('with the lock on', () => {
  beforeEach(() => turnOnLock(app));

  it('is locked at the next launch', async () => {
    app = await relaunchStores(app);
    expect(getLockState().status).toBe('locked');
  });

  it('unlocks with the passcode', async () => {
    app = await relaunchStores(app);
    getLockState().unlockWithPasscode(TEST_PASSCODE);
    expect(getLockState().status).toBe('unlocked');
  });

  it.each([
    ['unlocked', 0],
    ['unlocked', 60_000],
    ['locked', 60_001],
    ['locked', 61_000],
    ['locked', -1],
  ])(
    'is %s after %d ms in the background',
    async (expectedStatus, durationMs) => {
      await suspendApp(app.services, durationMs);
      expect(getLockState().status).toBe(expectedStatus);
    },
  );

  it('is already covered in the background', () => {
    app.services.appLifecycle.setState('background');
    expect(getLockState().status).toBe('covered');
  });

  it('does not count inactive time toward the timeout', async () => {
    app.services.appLifecycle.setState('inactive');
    await advanceClock(app, 120_000);
    await suspendApp(app.services, 1_000);
    expect(getLockState().status).toBe('unlocked');
  });

  it('stays locked after a short time in the background', async () => {
    await suspendApp(app.services, 61_000);
    await suspendApp(app.services, 1_000);
    expect(getLockState().status).toBe('locked');
  });

  it('keeps a timer running while locked', async () => {
    saveGoal(app, 'running');
    await app.timerStore.getState().startTimer('running');
    await suspendApp(app.services, 61_000);
    await advanceClock(app, 120_000);
    expect([getLockState().status, getDayReps(app, 'running')]).toEqual([
      'locked',
      3,
    ]);
  });

  it.each([
    ['corrupted', () => '{"lockOn":'],
    ['edited', text => text.replace('"lockOn":true', '"lockOn":false')],
  ])('stays locked with %s settings', async (_, changeText) => {
    const storedValues = app.services.storage.data.primary;
    storedValues.set(
      'v1/settings',
      changeText(storedValues.get('v1/settings')),
    );
    app = await relaunchStores(app);
    expect(getLockState().status).toBe('locked');
  });

  it('keeps the passcode, its salt and its digest out of storage', async () => {
    await advanceClock(app, 0);
    const { passcodeStorage, storage } = app.services;
    const [, salt, digest] = passcodeStorage.passcodeHash.split(':');
    expect(
      JSON.stringify([...storage.data.primary, ...storage.data.secondary]),
    ).not.toMatch(new RegExp([TEST_PASSCODE, salt, digest].join('|')));
  });

  it('uses a new salt for each save', async () => {
    const firstHash = app.services.passcodeStorage.passcodeHash;
    await turnOnLock(app);
    expect(app.services.passcodeStorage.passcodeHash).not.toBe(firstHash);
  });

  it('accepts only the new passcode after a change', async () => {
    await getLockState().savePasscode(NEW_PASSCODE);
    app = await relaunchStores(app);
    expect(
      [TEST_PASSCODE, NEW_PASSCODE].map(getLockState().verifyPasscode),
    ).toEqual([false, true]);
  });

  it('keeps the old passcode when a change fails', async () => {
    app.services.passcodeStorage.shouldFail = true;
    await expect(getLockState().savePasscode(NEW_PASSCODE)).rejects.toThrow();
    expect(
      [TEST_PASSCODE, NEW_PASSCODE].map(getLockState().verifyPasscode),
    ).toEqual([true, false]);
  });

  it('launches unlocked after it is turned off', async () => {
    await getLockState().turnOffLock();
    app = await relaunchStores(app);
    expect(getLockState()).toMatchObject({
      status: 'unlocked',
      isPasscodeMissing: false,
    });
  });

  it('stays on when removing the keychain item fails', async () => {
    app.services.passcodeStorage.shouldFail = true;
    await expect(getLockState().turnOffLock()).rejects.toThrow();
    expect(getLockState().isLockOn).toBe(true);
  });

  it('enables the app switcher cover only while it is on', async () => {
    const coverStates = [app.services.appSwitcherCover.isCoverEnabled];
    app = await relaunchStores(app);
    coverStates.push(app.services.appSwitcherCover.isCoverEnabled);
    await getLockState().turnOffLock();
    coverStates.push(app.services.appSwitcherCover.isCoverEnabled);
    expect(coverStates).toEqual([true, true, false]);
  });

  it('ignores a keychain answer that arrives after the stores are closed', async () => {
    const services = relaunchFakeServices(app.services);
    let resolveRead;
    services.passcodeStorage.readPasscodeHash = () =>
      new Promise(resolve => (resolveRead = resolve));
    app = await launchStores(services);
    await app.launchStore.getState().closeApp();
    resolveRead(null);
    await advanceClock(app, 0);
    expect(getLockState().status).toBe('loading');
  });

  describe('after a restore', () => {
    beforeEach(async () => {
      const previousStore = app.lockStore;
      saveGoal(app, 'push-ups');
      app = await restoreBackupText(app, await exportBackupText(app));
      expect(app.lockStore).not.toBe(previousStore);
    });

    it('is unlocked with the lock still on', () => {
      expect(getLockState()).toMatchObject({
        status: 'unlocked',
        isLockOn: true,
      });
    });

    it('locks after 61 s in the background', async () => {
      await suspendApp(app.services, 61_000);
      expect(getLockState().status).toBe('locked');
    });
  });

  describe('after a keychain read error', () => {
    beforeEach(async () => {
      app.services.passcodeStorage.shouldFail = true;
      app = await relaunchStores(app);
      app.services.passcodeStorage.shouldFail = false;
    });

    it('refuses the passcode', () => {
      getLockState().unlockWithPasscode(TEST_PASSCODE);
      expect(getLockState().status).toBe('readFailed');
    });

    it('asks for the passcode after a retry', async () => {
      await getLockState().loadLock();
      expect(getLockState().status).toBe('locked');
    });

    it('retries on resume', async () => {
      await suspendApp(app.services, 1_000);
      expect(getLockState().status).toBe('locked');
    });
  });

  describe('after a device transfer without the keychain item', () => {
    beforeEach(async () => {
      app.services.passcodeStorage.passcodeHash = null;
      app = await relaunchStores(app);
    });

    it('turns the lock off', () => {
      expect(getLockState()).toMatchObject({
        status: 'unlocked',
        isLockOn: false,
      });
    });

    it('shows a notice', () => {
      expect(app.toastStore.getState().toasts).toMatchObject([
        {
          message: 'App lock is off: your passcode didn’t move to this device.',
        },
      ]);
    });

    it('shows no notice at the next launch', async () => {
      app = await relaunchStores(app);
      expect(app.toastStore.getState().toasts).toEqual([]);
    });
  });
});
