import {
  countReps,
  flushPromises,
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
  await flushPromises();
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
  await flushPromises();
  const nextApp = await relaunchStores(app);
  countReps(nextApp, 'push-ups', 1);
  expect(getFeedback(nextApp).haptics).toEqual(['set']);
});

it('counts when the sounds fail to load', async () => {
  const app = await launchStores();
  app.services.soundPlayer.shouldFail = true;
  app.counterSessionStore.getState().openCounter('push-ups');
  await flushPromises();
  countReps(app, 'push-ups', 3);
  expect(getDayReps(app, 'push-ups')).toBe(3);
});
