import {
  advanceClock,
  countReps,
  launchStores,
  saveGoal,
} from '../../test-utils/launchStores';

async function countWithRestTimer(repCount, restTimerSeconds = 60) {
  const app = await launchStores();
  saveGoal(app, 'push-ups');
  app.settingsStore.getState().updateSettings({ restTimerSeconds });
  countReps(app, 'push-ups', repCount);
  return app;
}

it('starts after a set', async () => {
  const app = await countWithRestTimer(10);
  expect(app.restTimerStore.getState().restInterval.endsAt).toBe(
    Date.parse('2027-03-01T12:01:10Z'),
  );
});

it.each([
  ['when it is off', 10, 0],
  ['after the next rep', 11, 60],
  ['after the last set', 20, 60],
  ['after a set beyond the goal', 30, 60],
])('does not run %s', async (_description, repCount, restTimerSeconds) => {
  const app = await countWithRestTimer(repCount, restTimerSeconds);
  expect(app.restTimerStore.getState().restInterval).toBeNull();
});

describe('after a timed set', () => {
  let app;

  beforeEach(async () => {
    app = await countWithRestTimer(0);
    saveGoal(app, 'plank', { repsPerSet: 1, setsPerDay: 3 });
    app.counterSessionStore.getState().openCounter('plank');
    await app.timerStore.getState().startTimer('plank');
    await advanceClock(app, 65_000);
  });

  it('does not run while the timer runs', () => {
    expect(app.restTimerStore.getState().restInterval).toBeNull();
  });

  it('does not start again when another timer is paused', async () => {
    const { pauseTimer, startTimer } = app.timerStore.getState();
    await pauseTimer();
    await startTimer('running');
    await pauseTimer();
    expect(app.restTimerStore.getState().restInterval).toBeNull();
  });

  it('starts on a pause', async () => {
    await app.timerStore.getState().pauseTimer();
    expect(app.restTimerStore.getState().restInterval.endsAt).toBe(
      Date.parse('2027-03-01T12:02:05Z'),
    );
  });
});

it('ends with its own feedback', async () => {
  const app = await countWithRestTimer(10);
  await advanceClock(app, 60_000);
  const { soundPlayer, haptics } = app.services;
  expect([
    soundPlayer.requestedSounds.at(-1),
    haptics.triggeredKinds.at(-1),
  ]).toEqual(['rest_complete', 'restEnd']);
});

it('ends silently when it expired long ago', async () => {
  const app = await countWithRestTimer(10);
  await advanceClock(app, 300_000);
  expect(app.services.haptics.triggeredKinds).not.toContain('restEnd');
});
