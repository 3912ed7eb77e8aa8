import {
  createFakeServices,
  relaunchFakeServices,
} from '../../../dev/fakes/createFakeServices';
import { TEST_PASSCODE } from '../../../dev/testPasscode';
import { FROZEN_BACKUP } from '../../storage/__tests__/fixtures/frozenBackup';
import {
  countReps,
  flushPromises,
  getDayReps,
  launchStores,
  relaunchStores,
  saveGoal,
  setClock,
} from '../../test-utils/launchStores';
import { createLaunchStore } from '../launchStore';

it('stores the active storage name on a fresh install', async () => {
  const app = await launchStores();
  expect(app.services.storage.data.primary.get('activeStorageName')).toBe(
    'primary',
  );
});

it('removes the passcode of an earlier install on a fresh install', async () => {
  const services = createFakeServices();
  services.passcodeStorage.passcodeHash = 'stale';
  await launchStores(services);
  expect(services.passcodeStorage.passcodeHash).toBeNull();
});

it('locks when the app enters the background during the restart of a restore', async () => {
  const app = await launchStores();
  const { appLifecycle, fileTransfer } = app.services;
  await app.lockStore.getState().savePasscode(TEST_PASSCODE);
  fileTransfer.fileToPick = { text: FROZEN_BACKUP };
  await app.backupStore.getState().pickBackup();
  app.launchStore.subscribe(() => appLifecycle.setState('background'));
  await app.backupStore.getState().confirmRestore();
  await jest.advanceTimersByTimeAsync(0);
  appLifecycle.setState('active');
  expect(app.launchStore.getState().stores.lockStore.getState().status).toBe(
    'locked',
  );
});

describe('with 20 reps stored yesterday', () => {
  let app;
  let storage;

  beforeEach(async () => {
    app = await launchStores();
    storage = app.services.storage;
    saveGoal(app, 'push-ups');
    countReps(app, 'push-ups', 20);
    await setClock(app, '2027-03-02T12:00:00Z');
    storage.resetLog();
  });

  function createNextLaunchStore() {
    jest.clearAllTimers();
    return createLaunchStore(relaunchFakeServices(app.services));
  }

  it('reads no past date before the stores are ready', async () => {
    const launchStore = createNextLaunchStore();
    const readKeys = await new Promise(resolve => {
      launchStore.subscribe(() => resolve([...storage.readKeys]));
      void launchStore.getState().launchApp();
    });
    expect(readKeys.filter(key => key.includes('2027-03-01'))).toEqual([]);
  });

  it.each([
    ['readFailed', () => Object.assign(storage, { shouldFailReads: true })],
    ['newerFormat', () => storage.data.primary.set('v2/settings', '{}')],
  ])(
    'writes nothing when the launch ends with %s',
    async (launchError, injectFault) => {
      injectFault();
      const launchStore = createNextLaunchStore();
      await launchStore.getState().launchApp();
      expect({
        ...launchStore.getState(),
        writeCount: storage.writeCount,
      }).toMatchObject({ stores: null, launchError, writeCount: 0 });
    },
  );

  it('opens on a retry after a failed read', async () => {
    storage.shouldFailReads = true;
    const launchStore = createNextLaunchStore();
    await launchStore.getState().launchApp();
    storage.shouldFailReads = false;
    await launchStore.getState().launchApp();
    expect(
      launchStore.getState().stores.activityStore.getState().goalRevisions,
    ).toHaveLength(1);
  });

  it.each(['[{"exer', '42', '[]'])(
    'restores goals stored as %s from their replica',
    async text => {
      storage.data.primary.set('v1/goalRevisions', text);
      const nextApp = await relaunchStores(app);
      expect(nextApp.activityStore.getState().goalRevisions).toMatchObject([
        { exerciseId: 'push-ups' },
      ]);
    },
  );

  it('shows no message for a repair that loses nothing', async () => {
    storage.data.primary.set('v1/goalRevisions', 'x');
    expect((await relaunchStores(app)).toastStore.getState().toasts).toEqual(
      [],
    );
  });

  it('reports lost data at one launch only', async () => {
    storage.data.primary
      .set('v1/goalRevisions', 'x')
      .set('v1/replicas/goalRevisions', 'x');
    const firstApp = await relaunchStores(app);
    const secondApp = await relaunchStores(firstApp);
    expect(
      [firstApp, secondApp].map(
        ({ toastStore }) => toastStore.getState().toasts.length,
      ),
    ).toEqual([1, 0]);
  });

  it.each(['x', '[]'])('rebuilds a past summary stored as %s', async text => {
    storage.data.primary.set('v1/daySummaries/2027-03-01', text);
    expect(
      getDayReps(await relaunchStores(app), 'push-ups', '2027-03-01'),
    ).toBe(20);
  });

  it('finds data in the secondary instance when the active name is corrupted', async () => {
    storage.data.primary.forEach((value, key) =>
      storage.data.secondary.set(key, value),
    );
    storage.data.primary.clear();
    storage.data.primary.set('activeStorageName', 'seco');
    expect(
      getDayReps(await relaunchStores(app), 'push-ups', '2027-03-01'),
    ).toBe(20);
  });

  it('reports no data loss when Delete all interrupts the history load', async () => {
    const launchStore = createNextLaunchStore();
    const unsubscribe = launchStore.subscribe(({ stores }) => {
      unsubscribe();
      storage.data.primary.clear();
      void stores.deleteAllData();
    });
    await launchStore.getState().launchApp();
    await flushPromises();
    expect(launchStore.getState().stores.toastStore.getState().toasts).toEqual(
      [],
    );
  });

  it('leaves the history unloaded while its read fails', async () => {
    const launchStore = createNextLaunchStore();
    launchStore.subscribe(() =>
      Object.assign(storage, { shouldFailReads: true }),
    );
    await launchStore.getState().launchApp();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(
      launchStore.getState().stores.activityStore.getState().history,
    ).toBeNull();
  });
});
