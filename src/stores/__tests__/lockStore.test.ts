import { relaunchFakeServices } from '../../../dev/fakes/createFakeServices';
import { TEST_PASSCODE } from '../../../dev/testPasscode';
import {
  advanceClock,
  getCurrentStores,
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
const getLock = () => app.lockStore.getState();

beforeEach(async () => {
  app = await launchStores();
});

describe('with the lock off', () => {
  it('is unlocked at the launch', () => {
    expect(getLock()).toMatchObject({ status: 'unlocked', isLockOn: false });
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
    expect(getLock().isLockOn).toBe(false);
  });

  it('stays hidden when the keychain read fails', async () => {
    app.services.passcodeStorage.shouldFail = true;
    app = await relaunchStores(app);
    expect(getLock().status).toBe('readFailed');
  });
});

describe('with the lock on', () => {
  beforeEach(() => turnOnLock(app));

  it('is locked at the next launch', async () => {
    app = await relaunchStores(app);
    expect(getLock().status).toBe('locked');
  });

  it('unlocks with the passcode', async () => {
    app = await relaunchStores(app);
    getLock().unlockWithPasscode(TEST_PASSCODE);
    expect(getLock().status).toBe('unlocked');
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
      expect(getLock().status).toBe(expectedStatus);
    },
  );

  it('is already covered in the background', () => {
    app.services.appLifecycle.setState('background');
    expect(getLock().status).toBe('covered');
  });

  it('does not count inactive time toward the timeout', async () => {
    app.services.appLifecycle.setState('inactive');
    await advanceClock(app, 120_000);
    await suspendApp(app.services, 1_000);
    expect(getLock().status).toBe('unlocked');
  });

  it('stays locked after a short time in the background', async () => {
    await suspendApp(app.services, 61_000);
    await suspendApp(app.services, 1_000);
    expect(getLock().status).toBe('locked');
  });

  it('keeps a timer running while locked', async () => {
    saveGoal(app, 'running');
    await app.timerStore.getState().startTimer('running');
    await suspendApp(app.services, 61_000);
    await advanceClock(app, 120_000);
    expect([getLock().status, getDayReps(app, 'running')]).toEqual([
      'locked',
      3,
    ]);
  });

  it.each([
    ['corrupted', () => '{"lockOn":'],
    ['edited', text => text.replace('"lockOn":true', '"lockOn":false')],
  ])('stays locked with %s settings', async (_, changeText) => {
    const disk = app.services.storage.data.primary;
    disk.set('v1/settings', changeText(disk.get('v1/settings')));
    app = await relaunchStores(app);
    expect(getLock().status).toBe('locked');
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
    await getLock().savePasscode(NEW_PASSCODE);
    app = await relaunchStores(app);
    expect([TEST_PASSCODE, NEW_PASSCODE].map(getLock().verifyPasscode)).toEqual(
      [false, true],
    );
  });

  it('keeps the old passcode when a change fails', async () => {
    app.services.passcodeStorage.shouldFail = true;
    await expect(getLock().savePasscode(NEW_PASSCODE)).rejects.toThrow();
    expect([TEST_PASSCODE, NEW_PASSCODE].map(getLock().verifyPasscode)).toEqual(
      [true, false],
    );
  });

  it('launches unlocked after it is turned off', async () => {
    await getLock().turnOffLock();
    app = await relaunchStores(app);
    expect(getLock()).toMatchObject({
      status: 'unlocked',
      isPasscodeMissing: false,
    });
  });

  it('stays on when removing the keychain item fails', async () => {
    app.services.passcodeStorage.shouldFail = true;
    await expect(getLock().turnOffLock()).rejects.toThrow();
    expect(getLock().isLockOn).toBe(true);
  });

  it('enables the app switcher cover only while it is on', async () => {
    const coverStates = [app.services.appSwitcherCover.isCoverEnabled];
    app = await relaunchStores(app);
    coverStates.push(app.services.appSwitcherCover.isCoverEnabled);
    await getLock().turnOffLock();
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
    expect(getLock().status).toBe('loading');
  });

  describe('after a restore', () => {
    beforeEach(async () => {
      const { fileTransfer } = app.services;
      const { confirmRestore, exportBackup, pickBackup } =
        app.backupStore.getState();
      const previousStore = app.lockStore;
      saveGoal(app, 'push-ups');
      void exportBackup().then(async () => {
        fileTransfer.fileToPick = fileTransfer.exportedFiles[0];
        await pickBackup();
        await confirmRestore();
      });
      await jest.advanceTimersByTimeAsync(1_000);
      app = getCurrentStores(app);
      expect(app.lockStore).not.toBe(previousStore);
    });

    it('is unlocked with the lock still on', () => {
      expect(getLock()).toMatchObject({ status: 'unlocked', isLockOn: true });
    });

    it('locks after 61 s in the background', async () => {
      await suspendApp(app.services, 61_000);
      expect(getLock().status).toBe('locked');
    });
  });

  describe('after a keychain read error', () => {
    beforeEach(async () => {
      app.services.passcodeStorage.shouldFail = true;
      app = await relaunchStores(app);
      app.services.passcodeStorage.shouldFail = false;
    });

    it('refuses the passcode', () => {
      getLock().unlockWithPasscode(TEST_PASSCODE);
      expect(getLock().status).toBe('readFailed');
    });

    it('asks for the passcode after a retry', async () => {
      await getLock().loadLock();
      expect(getLock().status).toBe('locked');
    });

    it('retries on resume', async () => {
      await suspendApp(app.services, 1_000);
      expect(getLock().status).toBe('locked');
    });
  });

  describe('after a device transfer without the keychain item', () => {
    beforeEach(async () => {
      app.services.passcodeStorage.passcodeHash = null;
      app = await relaunchStores(app);
    });

    it('turns the lock off', () => {
      expect(getLock()).toMatchObject({ status: 'unlocked', isLockOn: false });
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
