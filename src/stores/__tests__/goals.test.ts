import {
  countReps,
  getDayReps,
  launchWithGoal,
  saveGoal,
  setClock,
} from '../../test-utils/launchStores';

let app;

beforeEach(async () => {
  app = await launchWithGoal();
});

const getDay = localDate => app.activityStore.getState().getDay(localDate);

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
