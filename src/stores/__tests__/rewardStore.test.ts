import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { generateSteadyHistory } from '../../../dev/scenarios/generateSteadyHistory';
import { UNLOCKABLES } from '../../data/unlockables';
import { parseLocalDate } from '../../domain/localDate';
import { serializeDocument } from '../../storage/documents';
import {
  countReps,
  flushPromises,
  launchStores,
  launchWithGoal,
  relaunchStores,
  saveGoal,
  setClock,
} from '../../test-utils/launchStores';
import { createLaunchStore } from '../launchStore';

const [, IRON_PLATES] = UNLOCKABLES.plateTheme;
const [, , BELL_SOUND] = UNLOCKABLES.sound;

async function createServicesWithHistory(extraEntries = {}) {
  const services = createFakeServices();
  await services.storageInstances.primary.setMany({
    ...generateSteadyHistory(
      { now: services.clock.getNow(), timeZone: 'UTC', seed: 1 },
      7,
    ),
    ...extraEntries,
  });
  return services;
}

async function relaunchAfterWrites(app) {
  await flushPromises();
  return relaunchStores(app);
}

function correctTotal(app, total, date = '2027-03-01') {
  return app.counterStore
    .getState()
    .correctTotal('push-ups', parseLocalDate(date), total);
}

function getRewardState(app) {
  return app.rewardStore.getState();
}

function listUncelebratedIds(app) {
  return getRewardState(app).uncelebratedRewards.map(({ id }) => id);
}

describe('check-in', () => {
  it('counts once per date', async () => {
    const app = await launchStores();
    getRewardState(app).recordCheckIn();
    getRewardState(app).recordCheckIn();
    await flushPromises();
    const values = await app.services.storageInstances.primary.getMany([
      'v1/checkIns',
    ]);
    expect(JSON.parse(values['v1/checkIns'])).toEqual([
      { localDate: '2027-03-01', at: Date.parse('2027-03-01T12:00:00Z') },
    ]);
  });

  it('counts once on a date that travel repeats', async () => {
    const app = await launchStores();
    for (const timeZone of ['UTC', 'Pacific/Kiritimati', 'Pacific/Honolulu']) {
      app.services.clock.setTimeZone(timeZone);
      getRewardState(app).recordCheckIn();
    }
    expect([
      ...getRewardState(await relaunchAfterWrites(app)).checkInDates,
    ]).toEqual(['2027-03-01', '2027-03-02']);
  });

  it('grows the mascot on the seventh date', async () => {
    const app = await launchStores();
    for (let day = 1; day <= 7; day += 1) {
      await setClock(app, `2027-03-0${day}T13:00:00Z`);
      getRewardState(app).recordCheckIn();
    }
    expect(listUncelebratedIds(app)).toEqual(['mascot-2']);
  });
});

describe('unlocking', () => {
  it('keeps one celebrated medal with its first time through 999, 1,000, 999, 1,000', async () => {
    const app = await launchWithGoal();
    await correctTotal(app, 999);
    countReps(app, 'push-ups', 1);
    getRewardState(app).dismissCelebration();
    app.counterStore.getState().removeRep('push-ups');
    countReps(app, 'push-ups', 1);
    expect(getRewardState(app).unlocks.get('medal-totalReps-1000')).toEqual({
      rewardId: 'medal-totalReps-1000',
      unlockedAt: Date.parse('2027-03-01T12:00:01Z'),
      localDate: '2027-03-01',
      isCelebrated: true,
    });
  });

  it('keeps an uncelebrated unlock across a kill, even if its metric fell', async () => {
    const app = await launchWithGoal();
    countReps(app, 'push-ups', 1);
    app.counterStore.getState().removeRep('push-ups');
    expect(listUncelebratedIds(await relaunchAfterWrites(app))).toEqual([
      'effect-sparks',
    ]);
  });

  it('does not repeat a dismissed celebration after a relaunch', async () => {
    const app = await launchWithGoal();
    countReps(app, 'push-ups', 1);
    getRewardState(app).dismissCelebration();
    expect(listUncelebratedIds(await relaunchAfterWrites(app))).toEqual([]);
  });

  it('counts removed exercises in the collection', async () => {
    const app = await launchStores();
    for (const exerciseId of [
      'push-ups',
      'squats',
      'crunches',
      'lunges',
      'running',
    ]) {
      saveGoal(app, exerciseId);
      app.exerciseStore.getState().removeExercise(exerciseId);
    }
    expect(listUncelebratedIds(app)).toEqual(['medal-collection-5']);
  });

  describe('after two goal days and an unfinished third', () => {
    async function launchOnThirdDay() {
      const app = await launchWithGoal();
      for (const [index, reps] of [20, 20, 10].entries()) {
        await setClock(app, `2027-03-0${index + 1}T13:00:00Z`);
        countReps(app, 'push-ups', reps);
      }
      getRewardState(app).dismissCelebration();
      return app;
    }

    it('earns the streak rewards through a goal change', async () => {
      const app = await launchOnThirdDay();
      saveGoal(app, 'push-ups', { setsPerDay: 1 });
      expect(listUncelebratedIds(app)).toEqual([
        'medal-streak-3',
        'effect-confetti',
      ]);
    });

    it('earns them through a correction after the streak has ended', async () => {
      const app = await launchOnThirdDay();
      await setClock(app, '2027-03-08T13:00:00Z');
      await correctTotal(app, 20, '2027-03-03');
      expect(listUncelebratedIds(app)).toEqual([
        'medal-streak-3',
        'effect-confetti',
      ]);
    });
  });
});

describe('a stored history', () => {
  it('is not evaluated before it has loaded', async () => {
    jest.useFakeTimers();
    const launchStore = createLaunchStore(
      await createServicesWithHistory(serializeDocument('rewards', [])),
    );
    let earlyState;
    launchStore.subscribe(({ stores }) => {
      getRewardState(stores).recordCheckIn();
      earlyState = getRewardState(stores);
    });
    await launchStore.getState().launchApp();
    expect(earlyState).toMatchObject({
      metrics: null,
      uncelebratedRewards: [],
    });
  });

  it('earns its missing rewards once it has loaded', async () => {
    const app = await launchStores(
      await createServicesWithHistory(serializeDocument('rewards', [])),
    );
    expect(listUncelebratedIds(app)).toEqual(
      expect.arrayContaining([
        'mascot-2',
        'medal-totalReps-1000',
        'medal-collection-5',
      ]),
    );
  });

  it('has nothing to celebrate when it comes from a scenario', async () => {
    const app = await launchStores(await createServicesWithHistory());
    expect(getRewardState(app)).toMatchObject({
      metrics: { totalReps: 2_100 },
      uncelebratedRewards: [],
    });
  });

  it('dates the 1,000-rep medal of a scenario on its fourth 300-rep day', async () => {
    const app = await launchStores(await createServicesWithHistory());
    expect(
      getRewardState(app).unlocks.get('medal-totalReps-1000').localDate,
    ).toBe('2027-02-25');
  });
});

describe('selectUnlockable', () => {
  it.each([
    [99, 'mint'],
    [100, 'iron'],
  ])('with the iron plates at %i reps stores %s', async (total, expectedId) => {
    const app = await launchWithGoal();
    await correctTotal(app, total);
    getRewardState(app).selectUnlockable(IRON_PLATES);
    const { settingsStore } = await relaunchAfterWrites(app);
    expect(settingsStore.getState().settings.plateThemeId).toBe(expectedId);
  });

  it('changes the sound of a Counter that is already open', async () => {
    const app = await launchWithGoal();
    await correctTotal(app, 400);
    app.counterSessionStore.getState().openCounter('push-ups');
    getRewardState(app).selectUnlockable(BELL_SOUND);
    await flushPromises();
    countReps(app, 'push-ups', 1);
    expect(app.services.soundPlayer.playedSounds).toEqual(['rep_bell']);
  });
});
