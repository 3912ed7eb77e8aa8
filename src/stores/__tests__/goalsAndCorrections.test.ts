import { calculateLifetimeTotals } from '../../domain/history';
import {
  advanceClock,
  countReps,
  getDayReps,
  launchStores,
  relaunchStores,
  saveGoal,
  setClock,
} from '../../test-utils/launchStores';

let app;

beforeEach(async () => {
  app = await launchStores();
  saveGoal(app, 'push-ups');
});

const getDay = localDate => app.activityStore.getState().getDay(localDate);

function getCurrentStreak() {
  const { history, today } = app.activityStore.getState();
  return calculateLifetimeTotals(history, today).currentStreak;
}

it('keeps a past goal day when the goal is raised', async () => {
  countReps(app, 'push-ups', 20);
  await setClock(app, '2027-03-02T12:00:00Z');
  saveGoal(app, 'push-ups', { setsPerDay: 5 });
  expect(getDay('2027-03-01').status).toBe('goal');
});

it('applies a raised goal to the summary of today', () => {
  countReps(app, 'push-ups', 20);
  saveGoal(app, 'push-ups', { setsPerDay: 5 });
  expect(getDay('2027-03-01').summary).toMatchObject([
    { goalSets: 5, completed: false },
  ]);
});

it('takes a removed exercise out of the requirement of today', () => {
  saveGoal(app, 'squats');
  countReps(app, 'push-ups', 20);
  app.exerciseStore.getState().removeExercise('squats');
  expect(getDay('2027-03-01').status).toBe('goal');
});

it('restores the reps of an exercise that is added again', () => {
  countReps(app, 'push-ups', 7);
  app.exerciseStore.getState().removeExercise('push-ups');
  saveGoal(app, 'push-ups');
  expect(getDayReps(app, 'push-ups')).toBe(7);
});

it('keeps the position of an exercise whose goal changes', () => {
  saveGoal(app, 'squats');
  saveGoal(app, 'push-ups', { setsPerDay: 5 });
  expect(app.exerciseStore.getState().exerciseOrder).toEqual([
    'push-ups',
    'squats',
  ]);
});

it('marks rest days from 14 days ago onward', () => {
  expect(
    app.activityStore
      .getState()
      .setRestDates(['2027-02-14', '2027-02-15', '2027-03-09'], true),
  ).toEqual(['2027-02-15', '2027-03-09']);
});

it('rejects a correction above the daily limit', async () => {
  await expect(
    app.counterStore.getState().correctTotal('push-ups', '2027-03-01', 10_000),
  ).rejects.toThrow('total must be an integer from 0 to 9999, received 10000');
});

describe('with the goal met on Mar 1 to 16 and 18', () => {
  beforeEach(async () => {
    for (let day = 1; day <= 18; day += 1) {
      countReps(app, 'push-ups', day === 17 ? 0 : 20);
      await advanceClock(app, day === 18 ? 0 : 86_400_000);
    }
    app = await relaunchStores(app);
  });

  it('has a streak of 1', () => {
    expect(getCurrentStreak()).toBe(1);
  });

  it('has a streak of 18 once Mar 17 is corrected', async () => {
    await app.counterStore
      .getState()
      .correctTotal('push-ups', '2027-03-17', 20);
    expect(getCurrentStreak()).toBe(18);
  });

  it('gives corrected reps no combo, sequence or hour', async () => {
    await app.counterStore
      .getState()
      .correctTotal('push-ups', '2027-03-17', 20);
    expect(getDay('2027-03-17').summary).toMatchObject([
      { reps: 20, bestCombo: 0, bestSet: 0, repsByHour: [] },
    ]);
  });

  it('appends a correction to the stored events of its date', async () => {
    await app.counterStore
      .getState()
      .correctTotal('push-ups', '2027-03-02', 23);
    expect(getDay('2027-03-02').summary).toMatchObject([
      { reps: 23, eventCount: 21 },
    ]);
  });
});
