import {
  advanceClock,
  countReps,
  getDayReps,
  launchStores,
  relaunchStores,
  saveGoal,
} from '../../test-utils/launchStores';

async function openCounter({ goal, settings = {} } = {}) {
  const app = await launchStores();
  saveGoal(app, 'push-ups', goal);
  app.settingsStore.getState().updateSettings(settings);
  const closeCounter = app.counterSessionStore
    .getState()
    .openCounter('push-ups');
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...app,
    ...app.services,
    ...app.counterStore.getState(),
    closeCounter,
  };
}

const getFeedback = ({ services }) => ({
  sounds: services.soundPlayer.playedSounds,
  haptics: services.haptics.triggeredKinds,
});

it.each([
  ['a rep', 'countRep', {}, 'rep_woodblock', 'rep'],
  ['+5', 'addFiveReps', {}, 'add_five', 'addFive'],
  [
    '+5 across two sets',
    'addFiveReps',
    { repsPerSet: 2, setsPerDay: 5 },
    'set_complete',
    'set',
  ],
  [
    '+5 across the goal',
    'addFiveReps',
    { repsPerSet: 2, setsPerDay: 2 },
    'goal_complete',
    'goal',
  ],
])(
  'gives only the most important feedback for %s',
  async (_description, action, goal, sound, haptic) => {
    const app = await openCounter({ goal });
    app[action]('push-ups');
    expect(getFeedback(app)).toEqual({ sounds: [sound], haptics: [haptic] });
  },
);

it('gives a removal its own feedback', async () => {
  const app = await openCounter();
  app.countRep('push-ups');
  app.removeRep('push-ups');
  expect(getFeedback(app)).toEqual({
    sounds: ['rep_woodblock', 'remove_rep'],
    haptics: ['rep', 'remove'],
  });
});

it('plays every sound at 4 reps a second', async () => {
  const app = await openCounter();
  countReps(app, 'push-ups', 8, 250);
  expect(app.soundPlayer.playedSounds).toHaveLength(8);
});

it('plays the selected rep sound', async () => {
  const app = await openCounter({ settings: { soundId: 'bell' } });
  app.countRep('push-ups');
  expect(app.soundPlayer.playedSounds).toEqual(['rep_bell']);
});

it.each([
  [{ sound: false }, { sounds: [], haptics: ['rep'] }],
  [{ haptics: false }, { sounds: ['rep_woodblock'], haptics: [] }],
])('obeys the setting %j', async (settings, expectedFeedback) => {
  const app = await openCounter({ settings });
  app.countRep('push-ups');
  expect(getFeedback(app)).toEqual(expectedFeedback);
});

it('celebrates a goal once per date, also across a relaunch', async () => {
  const app = await openCounter();
  countReps(app, 'push-ups', 20);
  app.removeRep('push-ups');
  await jest.advanceTimersByTimeAsync(0);
  const nextApp = await relaunchStores(app);
  countReps(nextApp, 'push-ups', 1);
  expect(getFeedback(nextApp).haptics).toEqual(['set']);
});

it('counts when the sounds fail to load', async () => {
  const app = await launchStores();
  app.services.soundPlayer.shouldFail = true;
  app.counterSessionStore.getState().openCounter('push-ups');
  await jest.advanceTimersByTimeAsync(0);
  countReps(app, 'push-ups', 3);
  expect(getDayReps(app, 'push-ups')).toBe(3);
});

describe('sound players', () => {
  it('are released when the Counter closes', async () => {
    const app = await openCounter();
    app.closeCounter();
    expect(app.soundPlayer.getLoadedSounds()).toEqual([]);
  });

  it('are released in the background', async () => {
    const app = await openCounter();
    app.appLifecycle.setState('background');
    expect(app.soundPlayer.getLoadedSounds()).toEqual([]);
  });

  it('are loaded again on resume', async () => {
    const app = await openCounter();
    app.appLifecycle.setState('background');
    app.appLifecycle.setState('active');
    await jest.advanceTimersByTimeAsync(0);
    expect(app.soundPlayer.getLoadedSounds()).toHaveLength(6);
  });

  it('stay loaded when an earlier Counter closes late', async () => {
    const app = await openCounter();
    app.counterSessionStore.getState().openCounter('squats');
    app.closeCounter();
    expect(app.soundPlayer.getLoadedSounds()).toHaveLength(6);
  });
});

describe('keep-awake', () => {
  it.each([
    [599_999, true],
    [600_000, false],
  ])('after %i ms without a touch is %s', async (idleMs, isAwake) => {
    const app = await openCounter();
    await advanceClock(app, idleMs);
    expect(app.wakeLock.isKeepAwakeEnabled).toBe(isAwake);
  });

  it('resumes with the next rep', async () => {
    const app = await openCounter();
    await advanceClock(app, 600_000);
    app.countRep('push-ups');
    expect(app.wakeLock.isKeepAwakeEnabled).toBe(true);
  });

  it('ends when the Counter closes', async () => {
    const app = await openCounter();
    app.closeCounter();
    expect(app.wakeLock.isKeepAwakeEnabled).toBe(false);
  });
});
