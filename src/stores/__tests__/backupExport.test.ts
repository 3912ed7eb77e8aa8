import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { loadScenario } from '../../../dev/scenarios/loadScenario';
import { DAY_MS } from '../../domain/localDate';
import {
  exportBackupText,
  getBackupFailure,
  restoreBackupText,
} from '../../test-utils/backupFiles';
import {
  advanceClock,
  countReps,
  flushPromises,
  getDayReps,
  launchStores,
  listToastMessages,
  relaunchStores,
  saveGoal,
} from '../../test-utils/launchStores';

async function launchWithSampleHistory() {
  const services = createFakeServices();
  await loadScenario('sample', services);
  return launchStores(services);
}

async function launchWithRunningTimer(elapsedMs: number) {
  const app = await launchStores();
  saveGoal(app, 'running');
  await app.timerStore.getState().startTimer('running');
  await advanceClock(app, elapsedMs);
  return app;
}

describe('saving', () => {
  it('saves one dated file for two quick presses', async () => {
    const app = await launchStores();
    const { exportBackup } = app.backupStore.getState();
    await Promise.all([exportBackup(), exportBackup()]);
    expect(app.services.fileTransfer.exportedFiles).toMatchObject([
      { fileName: 'tallybell-backup-2027-03-01.jsonl' },
    ]);
    expect(listToastMessages(app)).toEqual(['Backup saved']);
  });

  it('shows nothing when the save dialog is cancelled', async () => {
    const app = await launchStores();
    app.services.fileTransfer.shouldCancelExport = true;
    await app.backupStore.getState().exportBackup();
    expect(app.backupStore.getState().status).toEqual({ type: 'idle' });
    expect(listToastMessages(app)).toEqual([]);
  });

  it('saves no file after a cancel', async () => {
    const app = await launchStores();
    const exportPromise = app.backupStore.getState().exportBackup();
    app.backupStore.getState().cancelOperation();
    await exportPromise;
    expect(app.services.fileTransfer.exportedFiles).toEqual([]);
  });

  it.each([
    [{ message: 'write failed: ENOSPC (No space left on device)' }, 'diskFull'],
    [
      { code: 'ENSCOCOAERRORDOMAIN640', message: '공간이 부족합니다' },
      'diskFull',
    ],
    [{ message: 'Permission denied' }, 'writeFailed'],
  ])('reports %j as %s', async (error, reason) => {
    const app = await launchStores();
    app.services.fileTransfer.exportFile = () => Promise.reject(error);
    await app.backupStore.getState().exportBackup();
    expect(getBackupFailure(app)).toEqual({ reason });
  });

  it('appends pieces of at most 65,536 characters', async () => {
    const app = await launchWithSampleHistory();
    const pieceLengths: number[] = [];
    app.services.fileTransfer.exportFile = async ({ writeContent }) => {
      await writeContent(async text => void pieceLengths.push(text.length));
      return 'saved';
    };
    await app.backupStore.getState().exportBackup();
    expect(pieceLengths.length).toBeGreaterThan(5);
    expect(Math.max(...pieceLengths)).toBeLessThanOrEqual(65_536);
  });

  it('reports progress by date', async () => {
    const app = await launchStores();
    countReps(app, 'squats', 4, DAY_MS);
    const percentages: number[] = [];
    app.backupStore.subscribe(({ percentage }) => percentages.push(percentage));
    await app.backupStore.getState().exportBackup();
    expect(percentages).toEqual([0, 25, 50, 75, 100, 0]);
  });
});

describe('the content', () => {
  it('omits the lock', async () => {
    const app = await launchStores();
    app.settingsStore
      .getState()
      .updateSettings({ lockOn: true, biometrics: true });
    expect(await exportBackupText(app)).not.toMatch(
      /lockOn|biometrics|lockout|passcode/,
    );
  });

  it('includes reps that the disk refuses to store', async () => {
    const app = await launchStores();
    app.services.storage.shouldFailWrites = true;
    saveGoal(app, 'squats');
    countReps(app, 'squats', 12);
    const text = await exportBackupText(app);
    const restoredApp = await restoreBackupText(await launchStores(), text);
    expect(getDayReps(restoredApp, 'squats')).toBe(12);
  });

  it.each([
    ['an earlier launch', true],
    ['the backup itself', false],
  ])(
    'keeps the best combo of a chunk repaired by %s',
    async (_, shouldRelaunch) => {
      let app = await launchStores();
      saveGoal(app, 'squats');
      countReps(app, 'squats', 130);
      await flushPromises();
      app.services.storage.data.primary.set(
        'v1/repEvents/2027-03-01/squats/0',
        '{',
      );
      if (shouldRelaunch) {
        app = await relaunchStores(app);
      }
      app = await restoreBackupText(app, await exportBackupText(app));
      expect(listToastMessages(app)).toEqual(['Backup restored']);
      expect(app.activityStore.getState().today.summary).toMatchObject([
        { reps: 130, bestCombo: 130 },
      ]);
    },
  );

  it('holds a running timer as paused at its elapsed time', async () => {
    const app = await launchWithRunningTimer(170_000);
    const text = await exportBackupText(app);
    await advanceClock(app, 3_600_000);
    const restoredApp = await restoreBackupText(app, text);
    await advanceClock(restoredApp, 600_000);
    expect(getDayReps(restoredApp, 'running')).toBe(2);
    expect(restoredApp.timerStore.getState().sessions).toMatchObject([
      { state: 'paused', accumulatedMs: 170_000 },
    ]);
  });

  it('omits the uncredited minutes of a forgotten timer', async () => {
    const app = await launchWithRunningTimer(5 * 3_600_000);
    const restoredApp = await restoreBackupText(
      app,
      await exportBackupText(app),
    );
    await restoredApp.timerStore.getState().startTimer('running');
    await advanceClock(restoredApp, 60_000);
    expect(getDayReps(restoredApp, 'running')).toBe(1);
  });
});
