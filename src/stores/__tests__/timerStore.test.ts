import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { getElapsedMs } from '../../domain/timer';
import {
  advanceClock,
  flushPromises,
  getDayReps,
  launchStores,
  relaunchStores,
  saveGoal,
} from '../../test-utils/launchStores';

async function launchWithRunningTimer(instant = '2027-03-01T07:00:00Z') {
  const app = await launchStores(
    createFakeServices({ now: Date.parse(instant) }),
  );
  saveGoal(app, 'running', { repsPerSet: 5, setsPerDay: 1 });
  await app.timerStore.getState().startTimer('running');
  await flushPromises();
  return { ...app, ...app.timerStore.getState() };
}

it('adds up the time around a pause', async () => {
  const app = await launchWithRunningTimer();
  await advanceClock(app, 40_000);
  await app.pauseTimer();
  await advanceClock(app, 600_000);
  await app.startTimer('running');
  await advanceClock(app, 20_000);
  expect(getDayReps(app, 'running')).toBe(1);
});

it('discards the partial minute of each stopped session', async () => {
  const app = await launchWithRunningTimer();
  app.services.clock.advanceClock(170_000);
  await app.stopTimer('running');
  await app.startTimer('running');
  app.services.clock.advanceClock(170_000);
  await app.stopTimer('running');
  expect(getDayReps(app, 'running')).toBe(4);
});

it('credits each minute once across two relaunches', async () => {
  const app = await launchWithRunningTimer();
  app.services.clock.setNow(Date.parse('2027-03-01T07:32:40Z'));
  expect(
    getDayReps(await relaunchStores(await relaunchStores(app)), 'running'),
  ).toBe(32);
});

it('credits each minute to the date on which it ended', async () => {
  const app = await launchWithRunningTimer('2027-03-01T23:58:30Z');
  await advanceClock(app, 300_000);
  expect(
    ['2027-03-01', '2027-03-02'].map(date => getDayReps(app, 'running', date)),
  ).toEqual([1, 4]);
});

it('adds to the stored count of yesterday after a kill', async () => {
  const app = await launchWithRunningTimer('2027-03-01T23:50:30Z');
  await advanceClock(app, 300_000);
  app.services.clock.setNow(Date.parse('2027-03-02T00:10:00Z'));
  expect(getDayReps(await relaunchStores(app), 'running', '2027-03-01')).toBe(
    9,
  );
});

it('pauses the running timer when another starts', async () => {
  const app = await launchWithRunningTimer();
  await app.startTimer('plank');
  expect(app.timerStore.getState().sessions).toMatchObject([
    { exerciseId: 'running', state: 'paused' },
    { exerciseId: 'plank', state: 'running' },
  ]);
});

it('stops when its exercise is removed', async () => {
  const app = await launchWithRunningTimer();
  await advanceClock(app, 120_000);
  app.exerciseStore.getState().removeExercise('running');
  await advanceClock(app, 120_000);
  expect(getDayReps(app, 'running')).toBe(2);
});

it('gives feedback for a minute only while its Counter is open', async () => {
  const app = await launchWithRunningTimer();
  await advanceClock(app, 60_000);
  app.counterSessionStore.getState().openCounter('running');
  await advanceClock(app, 240_000);
  expect(app.services.haptics.triggeredKinds).toEqual(['goal']);
});

describe('when the clock is set back an hour after 10 minutes', () => {
  let app;

  beforeEach(async () => {
    app = await launchWithRunningTimer();
    await advanceClock(app, 600_000);
    await advanceClock(app, -3_600_000);
  });

  it('shows the credited time', () => {
    expect(
      getElapsedMs(
        app.timerStore.getState().sessions[0],
        app.services.clock.getNow(),
      ),
    ).toBe(600_000);
  });

  it('credits the next minute a minute later', async () => {
    await advanceClock(app, 60_000);
    expect(getDayReps(app, 'running')).toBe(11);
  });
});

it('credits 180 uncredited minutes without asking', async () => {
  const app = await launchWithRunningTimer();
  await advanceClock(app, 180 * 60_000);
  expect(getDayReps(app, 'running')).toBe(180);
});

describe('with 181 uncredited minutes', () => {
  let app;

  beforeEach(async () => {
    app = await launchWithRunningTimer();
    await advanceClock(app, 181 * 60_000);
  });

  it('asks how many to keep', () => {
    expect(app.timerStore.getState().forgottenTimer).toEqual({
      exerciseId: 'running',
      uncreditedMinutes: 181,
    });
  });

  it('credits none before the answer', async () => {
    await advanceClock(app, 60_000);
    expect(getDayReps(app, 'running')).toBe(0);
  });

  it('credits no more than the answer, however late it comes', async () => {
    await advanceClock(app, 170 * 60_000);
    await app.resolveForgottenTimer(181);
    await advanceClock(app, 60_000);
    expect(getDayReps(app, 'running')).toBe(181);
  });

  it('withdraws the question when the clock is corrected', async () => {
    await advanceClock(app, -179 * 60_000);
    expect(app.timerStore.getState().forgottenTimer).toBeNull();
  });

  it('keeps running when all are kept', async () => {
    await app.resolveForgottenTimer(181);
    await advanceClock(app, 60_000);
    expect(getDayReps(app, 'running')).toBe(182);
  });

  it.each([0, 30])('stops when %i are kept', async minuteCount => {
    await app.resolveForgottenTimer(minuteCount);
    await advanceClock(app, 60_000);
    expect(getDayReps(app, 'running')).toBe(minuteCount);
  });
});
