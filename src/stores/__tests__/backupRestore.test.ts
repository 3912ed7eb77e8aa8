import { waitForDelay } from '../../../dev/fakes/waitForDelay';
import { FROZEN_BACKUP } from '../../storage/__tests__/fixtures/frozenBackup';
import {
  exportBackupText,
  getBackupFailure,
  pickBackupText,
  restoreBackupText,
} from '../../test-utils/backupFiles';
import {
  countReps,
  flushPromises,
  getCurrentStores,
  getDayReps,
  launchStores,
  listToastMessages,
  relaunchStores,
  saveGoal,
  type TestApp,
} from '../../test-utils/launchStores';

async function launchWithOldData() {
  const app = await launchStores();
  app.services.fileTransfer.pieceLength = 200;
  saveGoal(app, 'squats');
  countReps(app, 'squats', 7);
  await flushPromises();
  return app;
}

async function launchOnSecondaryInstance() {
  const app = await launchWithOldData();
  return restoreBackupText(app, await exportBackupText(app));
}

/** The device's data before and after an uninterrupted restore. */
async function recordRestore(app: TestApp) {
  const oldText = await exportBackupText(app);
  app.services.storage.resetLog();
  const restoredApp = await restoreBackupText(app, FROZEN_BACKUP);
  const { writeCount, writtenByteCount } = app.services.storage;
  const newText = await exportBackupText(restoredApp);
  jest.clearAllTimers();
  return { oldText, newText, writeCount, writtenByteCount };
}

function runAtPercentage(
  app: TestApp,
  minPercentage: number,
  action: () => unknown,
) {
  const unsubscribe = app.backupStore.subscribe(({ percentage }) => {
    if (percentage >= minPercentage) {
      unsubscribe();
      action();
    }
  });
}

describe('the frozen backup', () => {
  describe('on a fresh install', () => {
    let app: TestApp;

    beforeEach(async () => {
      app = await restoreBackupText(await launchStores(), FROZEN_BACKUP);
    });

    it('restores the lifetime totals', () => {
      expect(app.activityStore.getState().history?.pastTotals).toEqual({
        totalReps: 142,
        activeDayCount: 2,
        currentStreak: 0,
        longestStreak: 1,
      });
    });

    it('restores the custom names', () => {
      expect(
        app.exerciseStore.getState().customExercises.map(({ name }) => name),
      ).toEqual(['Squat, "deep"', '버피']);
    });

    it('restores the check-ins', () => {
      expect([...app.rewardStore.getState().checkInDates]).toEqual([
        '2027-02-26',
        '2027-02-28',
      ]);
    });

    it('restores the settings', () => {
      expect(app.settingsStore.getState().settings.theme).toBe('dark');
    });
  });

  it('replaces the current data', async () => {
    const app = await restoreBackupText(
      await launchWithOldData(),
      FROZEN_BACKUP,
    );
    expect(getDayReps(app, 'squats')).toBe(0);
    expect([...app.services.storage.data.primary]).toEqual([
      ['activeStorageName', 'secondary'],
    ]);
  });

  it('doubles nothing when it is restored twice', async () => {
    const firstApp = await restoreBackupText(
      await launchStores(),
      FROZEN_BACKUP,
    );
    const expectedText = await exportBackupText(firstApp);
    const secondApp = await restoreBackupText(firstApp, FROZEN_BACKUP);
    expect(getDayReps(secondApp, 'push-ups', '2027-02-26')).toBe(103);
    expect(await exportBackupText(secondApp)).toBe(expectedText);
  });

  it('keeps the device’s lock state', async () => {
    const app = await launchWithOldData();
    const { primary, secondary } = app.services.storage.data;
    const lockoutText = '{"failureCount":3,"waitStartedAt":null}';
    primary.set('v1/lockoutState', lockoutText);
    await app.services.passcodeStorage.writePasscodeHash('hash');
    app.settingsStore
      .getState()
      .updateSettings({ lockOn: true, biometrics: true });
    const restoredApp = await restoreBackupText(app, FROZEN_BACKUP);
    expect(restoredApp.settingsStore.getState().settings).toMatchObject({
      lockOn: true,
      biometrics: true,
    });
    expect(secondary.get('v1/lockoutState')).toBe(lockoutText);
    expect(await app.services.passcodeStorage.readPasscodeHash()).toBe('hash');
  });
});

describe.each([
  ['primary', launchWithOldData],
  ['secondary', launchOnSecondaryInstance],
])('a restore over the %s instance', (_, launchApp) => {
  it.each([true, false])(
    'leaves all the old or all the new data after a kill at any write (isApplied: %s)',
    async isApplied => {
      const { oldText, newText, writeCount } = await recordRestore(
        await launchApp(),
      );
      const resultTexts = new Set<string>();
      for (let writeNumber = 1; writeNumber <= writeCount; writeNumber += 1) {
        const app = await launchApp();
        await pickBackupText(app, FROZEN_BACKUP);
        app.services.storage.resetLog();
        void app.services.storage.killProcessAtWrite(writeNumber, {
          isApplied,
        });
        void app.backupStore.getState().confirmRestore();
        await flushPromises();
        expect(app.services.storage.writeCount).toBe(writeNumber);
        resultTexts.add(await exportBackupText(await relaunchStores(app)));
      }
      expect([...resultTexts]).toEqual([oldText, newText]);
    },
  );

  it('leaves all the old or all the new data at any disk capacity', async () => {
    const { oldText, newText, writtenByteCount } = await recordRestore(
      await launchApp(),
    );
    const resultTexts = new Set<string>();
    // The step is smaller than any transaction that fills the inactive instance.
    const stepBytes = 100;
    for (
      let freeBytes = 0;
      freeBytes < writtenByteCount + stepBytes;
      freeBytes += stepBytes
    ) {
      const app = await launchApp();
      const { storage } = app.services;
      storage.capacityBytes = storage.getStoredByteCount() + freeBytes;
      await restoreBackupText(app, FROZEN_BACKUP);
      resultTexts.add(await exportBackupText(await relaunchStores(app)));
    }
    expect([...resultTexts]).toEqual([oldText, newText]);
  });
});

describe('an unfinished restore', () => {
  it('frees its space after reporting a full disk', async () => {
    const app = await launchWithOldData();
    const { storage } = app.services;
    storage.capacityBytes = storage.getStoredByteCount() + 8_000;
    await restoreBackupText(app, FROZEN_BACKUP);
    expect(getBackupFailure(app)).toEqual({ reason: 'diskFull' });
    expect(storage.data.secondary.size).toBe(0);
  });

  it('keeps the old data if the disk fills at the switch', async () => {
    const app = await launchWithOldData();
    const { storage } = app.services;
    app.launchStore.subscribe(() => {
      storage.capacityBytes = storage.getStoredByteCount();
    });
    const nextApp = await restoreBackupText(app, FROZEN_BACKUP);
    expect(getDayReps(nextApp, 'squats')).toBe(7);
    expect(listToastMessages(nextApp)).toEqual([
      'Backup not restored: your device’s storage is full.',
    ]);
  });

  it.each([1, 90, 100])(
    'changes nothing if it is cancelled at %i percent',
    async percentage => {
      const app = await launchWithOldData();
      await pickBackupText(app, FROZEN_BACKUP);
      runAtPercentage(
        app,
        percentage,
        app.backupStore.getState().cancelOperation,
      );
      await app.backupStore.getState().confirmRestore();
      expect(getDayReps(getCurrentStores(app), 'squats')).toBe(7);
      expect(app.services.storage.data.secondary.size).toBe(0);
      expect(listToastMessages(app)).toEqual([
        'Canceled. Your data was not changed.',
      ]);
    },
  );

  it('leaves nothing behind when Delete all interrupts it', async () => {
    const app = await launchWithOldData();
    await pickBackupText(app, FROZEN_BACKUP);
    app.services.storage.writeDelayMs = 50;
    runAtPercentage(app, 100, app.deleteAllData);
    void app.backupStore.getState().confirmRestore();
    await jest.advanceTimersByTimeAsync(2_000);
    expect(
      getCurrentStores(app).activityStore.getState().goalRevisions,
    ).toEqual([]);
    expect(app.services.storage.data.secondary.size).toBe(0);
  });

  it('is erased by the next launch after a kill', async () => {
    const app = await launchWithOldData();
    app.services.storage.data.secondary.set('v1/daySummaries/2027-02-26', '[]');
    await relaunchStores(app);
    expect(app.services.storage.data.secondary.size).toBe(0);
  });

  it('reports a file that changed after its validation', async () => {
    const app = await launchWithOldData();
    const texts = [
      FROZEN_BACKUP,
      FROZEN_BACKUP.replace('"delta":23', '"delta":24'),
    ];
    app.services.fileTransfer.pickFile = async () => ({
      sizeBytes: FROZEN_BACKUP.length,
      readContent: onText => onText(texts.shift()!),
    });
    await restoreBackupText(app, FROZEN_BACKUP);
    expect(getBackupFailure(app)).toEqual({ reason: 'fileChanged' });
  });
});

describe('erasing the old instance', () => {
  /** Restores while the old instance's second `removeMany` takes one second. */
  async function restoreWithSlowErase() {
    const app = await launchWithOldData();
    const oldText = await exportBackupText(app);
    const { primary } = app.services.storageInstances;
    const { removeMany } = primary;
    jest
      .spyOn(primary, 'removeMany')
      .mockImplementationOnce(removeMany)
      .mockImplementationOnce(async keys => {
        await waitForDelay(1_000);
        await removeMany(keys);
      });
    return { app: await restoreBackupText(app, FROZEN_BACKUP), oldText };
  }

  it('does not delay the restart', async () => {
    const { app } = await restoreWithSlowErase();
    expect(getDayReps(app, 'push-ups', '2027-02-26')).toBe(103);
    expect(
      app.services.storage.data.primary.has('v1/daySummaries/2027-03-01'),
    ).toBe(true);
  });

  it('does not remove the data of a second restore', async () => {
    const { app, oldText } = await restoreWithSlowErase();
    await pickBackupText(app, oldText);
    void app.backupStore.getState().confirmRestore();
    await jest.advanceTimersByTimeAsync(2_000);
    expect(getDayReps(await relaunchStores(app), 'squats')).toBe(7);
  });
});
