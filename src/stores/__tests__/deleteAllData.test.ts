import {
  advanceClock,
  countReps,
  getCurrentStores,
  getDayReps,
  launchStores,
  relaunchStores,
  saveGoal,
} from '../../test-utils/launchStores';
import { suspendApp, turnOnLock } from '../../test-utils/lockFixtures';

let app;

/** Waits for delayed writes, retries and debounced widget updates too. */
async function deleteAllData() {
  void app.deleteAllData();
  await jest.advanceTimersByTimeAsync(10_000);
  app = getCurrentStores(app);
}

function listDataKeys() {
  const { primary, secondary } = app.services.storage.data;
  return [...primary.keys(), ...secondary.keys()].filter(
    key => key !== 'activeStorageName' && key !== 'v1/widgetSnapshot',
  );
}

beforeEach(async () => {
  app = await launchStores();
  await turnOnLock(app);
  saveGoal(app, 'push-ups');
  saveGoal(app, 'running');
  countReps(app, 'push-ups', 12);
  await app.timerStore.getState().startTimer('running');
  await advanceClock(app, 90_000);
  app.services.storage.data.secondary.set('v1/restDays', '["2027-01-01"]');
});

it('leaves no data after a relaunch, with writes queued and a timer running', async () => {
  app.services.storage.writeDelayMs = 500;
  countReps(app, 'push-ups', 5);
  await deleteAllData();
  await advanceClock(app, 300_000);
  await jest.advanceTimersByTimeAsync(10_000);
  app = await relaunchStores(app);
  expect(listDataKeys()).toEqual([]);
});

it('drops a failed write that awaits its retry', async () => {
  app.services.storage.shouldFailWrites = true;
  countReps(app, 'push-ups', 1);
  await advanceClock(app, 0);
  app.services.storage.shouldFailWrites = false;
  await deleteAllData();
  expect(listDataKeys()).toEqual([]);
});

it('cancels the pending reminders', async () => {
  const { reminders } = app.services;
  app.settingsStore.getState().updateSettings({ reminderOn: true });
  await advanceClock(app, 0);
  expect(reminders.getPendingReminders()).toHaveLength(30);
  await deleteAllData();
  expect(reminders.getPendingReminders()).toEqual([]);
});

it('clears the widget', async () => {
  const { homeWidget } = app.services;
  await jest.advanceTimersByTimeAsync(10_000);
  expect(homeWidget.getVisibleEntry().state).toBe('inProgress');
  await deleteAllData();
  expect(homeWidget.getVisibleEntry().state).toBe('noExercises');
});

it('stores only an empty widget snapshot', async () => {
  await deleteAllData();
  const { entries } = JSON.parse(
    app.services.storage.data.primary.get('v1/widgetSnapshot'),
  );
  expect(new Set(entries.map(entry => entry.state))).toEqual(
    new Set(['noExercises']),
  );
});

it('removes the keychain item', async () => {
  await deleteAllData();
  expect(app.services.passcodeStorage.passcodeHash).toBeNull();
});

it('disables the app switcher cover', async () => {
  await deleteAllData();
  expect(app.services.appSwitcherCover.isCoverEnabled).toBe(false);
});

it('opens a locked app without the device transfer notice', async () => {
  await suspendApp(app.services, 61_000);
  await deleteAllData();
  expect(app.lockStore.getState()).toMatchObject({
    status: 'unlocked',
    isLockOn: false,
    isPasscodeMissing: false,
  });
});

it.each([
  ['locked', 12, 1],
  ['unlocked', 0, 2],
])(
  'launches %s with %d reps after a kill that follows clear number %d',
  async (expectedStatus, expectedReps, writeNumber) => {
    const killPromise = app.services.storage.killProcessAtWrite(writeNumber, {
      isApplied: true,
    });
    void app.deleteAllData();
    await killPromise;
    app = await relaunchStores(app);
    expect([
      app.lockStore.getState().status,
      getDayReps(app, 'push-ups'),
    ]).toEqual([expectedStatus, expectedReps]);
  },
);

it('removes the keychain item on a retry after a keychain error', async () => {
  const { passcodeStorage } = app.services;
  passcodeStorage.shouldFail = true;
  await app.deleteAllData();
  passcodeStorage.shouldFail = false;
  await app.launchStore.getState().launchApp();
  expect(passcodeStorage.passcodeHash).toBeNull();
});

describe.each(['primary', 'secondary'])(
  'when clearing the %s instance fails',
  storageName => {
    beforeEach(() => {
      app.services.storageInstances[storageName].clear = () =>
        Promise.reject(new Error('clear failed'));
    });

    it('keeps the keychain item', async () => {
      await deleteAllData();
      expect(app.services.passcodeStorage.passcodeHash).toMatch(/^sha256:/);
    });

    it('keeps the reps', async () => {
      await deleteAllData();
      expect(getDayReps(app, 'push-ups')).toBe(12);
    });

    it('reports the failure', async () => {
      await deleteAllData();
      expect(app.toastStore.getState().toasts).toMatchObject([
        { message: 'Couldn’t delete your data. Try again.' },
      ]);
    });

    it.each([
      ['unlocked', 0],
      ['locked', 61_000],
    ])(
      'is still %s after the restart',
      async (expectedStatus, backgroundMs) => {
        await suspendApp(app.services, backgroundMs);
        await deleteAllData();
        expect(app.lockStore.getState().status).toBe(expectedStatus);
      },
    );
  },
);
