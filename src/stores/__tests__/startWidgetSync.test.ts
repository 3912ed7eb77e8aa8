import { readWidgetSnapshot } from '../../storage/readWidgetSnapshot';
import {
  countReps,
  flushPromises,
  getDayReps,
  launchStores,
  relaunchStores,
  saveGoal,
} from '../../test-utils/launchStores';

const waitForDebounce = () => jest.advanceTimersByTimeAsync(5_000);

/** Starts at noon on Monday, March 1, with two 10×2 goals. */
async function launchWithGoals(goal = {}) {
  const app = await launchStores();
  saveGoal(app, 'push-ups', goal);
  saveGoal(app, 'squats', goal);
  await waitForDebounce();
  return { app, ...app.services };
}

async function setLifecycleState({ services }, lifecycleState) {
  services.appLifecycle.setState(lifecycleState);
  await flushPromises();
}

it('asks for an exercise on a fresh install', async () => {
  const { services } = await launchStores();
  await jest.advanceTimersByTimeAsync(1);
  expect(services.homeWidget.getVisibleEntry()).toMatchObject({
    state: 'noExercises',
    summaryText: 'Add an exercise',
  });
});

it('shows the progress of today in the order of the list', async () => {
  const { app, homeWidget } = await launchWithGoals();
  countReps(app, 'push-ups', 25);
  countReps(app, 'squats', 5);
  app.exerciseStore.getState().setExerciseOrder(['squats', 'push-ups']);
  await waitForDebounce();
  expect(homeWidget.getVisibleEntry()).toEqual({
    localDate: '2027-03-01',
    state: 'inProgress',
    percentage: 62,
    percentageText: '62%',
    summaryText: '1 of 2 done',
    segments: [
      { category: 'lowerBody', fraction: 0.25 },
      { category: 'upperBody', fraction: 1 },
    ],
  });
});

it('resets a finished day at midnight with no launch', async () => {
  const { app, clock, homeWidget } = await launchWithGoals();
  countReps(app, 'push-ups', 20);
  countReps(app, 'squats', 20);
  await setLifecycleState(app, 'background');
  expect(homeWidget.getVisibleEntry()).toMatchObject({
    state: 'allDone',
    percentageText: '100%',
    summaryText: '2 of 2 done',
  });
  clock.setNow(Date.parse('2027-03-02T00:00Z'));
  expect(homeWidget.getVisibleEntry()).toMatchObject({
    state: 'inProgress',
    percentageText: '0%',
    summaryText: '0 of 2 done',
  });
});

it('shows a rest day on a date with nothing due', async () => {
  const { homeWidget } = await launchWithGoals({ scheduledWeekdays: [2] });
  expect(homeWidget.getVisibleEntry()).toMatchObject({
    state: 'restDay',
    summaryText: 'Rest day',
  });
});

it('follows a language change', async () => {
  const { app, homeWidget } = await launchWithGoals();
  app.settingsStore.getState().updateSettings({ language: 'ko' });
  await waitForDebounce();
  expect(homeWidget.snapshots.at(-1).title).toBe('오늘');
  expect(homeWidget.getVisibleEntry().summaryText).toBe('2개 중 0개 완료');
});

it('updates once for 100 quick reps', async () => {
  const { app, homeWidget } = await launchWithGoals({ repsPerSet: 100 });
  homeWidget.snapshots.length = 0;
  for (let repIndex = 0; repIndex < 100; repIndex += 1) {
    countReps(app, 'push-ups', 1);
    await jest.advanceTimersByTimeAsync(1_000);
  }
  await waitForDebounce();
  expect(homeWidget.snapshots).toHaveLength(1);
});

it('skips a snapshot that reps beyond the goal leave unchanged', async () => {
  const { app, homeWidget } = await launchWithGoals();
  countReps(app, 'push-ups', 20);
  await waitForDebounce();
  homeWidget.snapshots.length = 0;
  countReps(app, 'push-ups', 1);
  await waitForDebounce();
  expect(homeWidget.snapshots).toEqual([]);
});

it.each(['inactive', 'background'])(
  'stores the snapshot without a delay in the %s state',
  async lifecycleState => {
    const { app, storageInstances } = await launchWithGoals();
    countReps(app, 'push-ups', 10);
    await setLifecycleState(app, lifecycleState);
    const snapshot = await readWidgetSnapshot(storageInstances);
    expect(snapshot.entries[0].percentage).toBe(25);
  },
);

it('does not store an unchanged snapshot at launch', async () => {
  const { app, storage } = await launchWithGoals();
  storage.resetLog();
  await relaunchStores(app);
  await waitForDebounce();
  expect(storage.writtenKeys).not.toContain('v1/widgetSnapshot');
});

it('clears the widget after Delete all with an update waiting', async () => {
  const { app, homeWidget } = await launchWithGoals();
  countReps(app, 'push-ups', 10);
  homeWidget.snapshots.length = 0;
  await app.deleteAllData();
  await waitForDebounce();
  expect(homeWidget.snapshots.map(({ entries }) => entries[0].state)).toEqual([
    'noExercises',
  ]);
});

it('keeps counting while updates fail', async () => {
  const { app, homeWidget } = await launchWithGoals();
  homeWidget.shouldFail = true;
  countReps(app, 'push-ups', 1);
  await waitForDebounce();
  countReps(app, 'push-ups', 1);
  expect(getDayReps(app, 'push-ups')).toBe(2);
});

it('retries a failed update on entering the background', async () => {
  const { app, homeWidget } = await launchWithGoals();
  homeWidget.shouldFail = true;
  countReps(app, 'push-ups', 10);
  await waitForDebounce();
  homeWidget.shouldFail = false;
  await setLifecycleState(app, 'background');
  expect(homeWidget.getVisibleEntry().percentage).toBe(25);
});

it('covers 35 dates in under 20 KB with 50 exercises', async () => {
  const app = await launchStores();
  for (let exerciseIndex = 0; exerciseIndex < 50; exerciseIndex += 1) {
    saveGoal(app, `exercise-${exerciseIndex}`);
  }
  await waitForDebounce();
  const snapshot = app.services.homeWidget.snapshots.at(-1);
  expect(snapshot.entries[0].segments).toHaveLength(50);
  expect(snapshot.entries.at(-1)).toMatchObject({
    localDate: '2027-04-04',
    summaryText: '0 of 50 done',
  });
  expect(JSON.stringify(snapshot).length).toBeLessThan(20_000);
});
