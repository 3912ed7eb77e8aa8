import { isDefaultReward } from '../../domain/rewards/reward';
import { isRuleMet } from '../../domain/rewards/rewardRule';
import { EARNABLE_REWARDS } from '../earnableRewards';
import { MEDALS } from '../medals';
import { UNLOCKABLES } from '../unlockables';

const ALL_UNLOCKABLES = Object.values(UNLOCKABLES).flat();
const ZERO_METRICS = {
  totalReps: 0,
  longestStreak: 0,
  activeDayCount: 0,
  checkInCount: 0,
  collectionSize: 0,
};

// The ids are stored on devices, so this table also guards against renaming one.
const EXPECTED_THRESHOLDS = {
  checkInCount: {
    'mascot-2': 7,
    'mascot-3': 30,
    'mascot-4': 90,
    'mascot-5': 180,
    'medal-checkIns-10': 10,
    'medal-checkIns-50': 50,
    'medal-checkIns-150': 150,
  },
  longestStreak: {
    'medal-streak-3': 3,
    'medal-streak-7': 7,
    'medal-streak-30': 30,
    'medal-streak-100': 100,
    'plateTheme-competition': 5,
    'plateTheme-marble': 60,
    'sound-drum': 7,
    'sound-clap': 21,
    'sound-guitar': 45,
    'sound-laser': 100,
    'effect-confetti': 3,
    'effect-bubbles': 10,
    'effect-lightning': 30,
    'effect-notes': 75,
  },
  totalReps: {
    'medal-totalReps-1000': 1_000,
    'medal-totalReps-10000': 10_000,
    'medal-totalReps-100000': 100_000,
    'plateTheme-iron': 100,
    'plateTheme-wood': 2_500,
    'plateTheme-watermelon': 9_000,
    'plateTheme-ice': 16_000,
    'plateTheme-galaxy': 28_000,
    'sound-bell': 400,
    'sound-coin': 1_500,
    'sound-shaker': 3_500,
    'sound-cowbell': 6_500,
    'sound-snare': 13_000,
    'sound-spring': 20_000,
    'sound-brass': 35_000,
    'effect-hearts': 600,
    'effect-petals': 5_000,
    'effect-flames': 11_000,
    'effect-leaves': 15_000,
    'effect-coins': 24_000,
    'effect-rainbow': 32_000,
  },
  activeDayCount: {
    'medal-activeDays-10': 10,
    'medal-activeDays-50': 50,
    'medal-activeDays-200': 200,
    'plateTheme-chrome': 12,
    'plateTheme-donut': 40,
    'plateTheme-neon': 120,
    'plateTheme-lava': 220,
    'plateTheme-gold': 365,
    'sound-bubble': 2,
    'sound-marimba': 28,
    'sound-typewriter': 80,
    'sound-bird': 170,
    'sound-glass': 250,
    'sound-duck': 300,
    'effect-sparks': 1,
    'effect-stars': 18,
    'effect-splash': 55,
    'effect-snow': 95,
    'effect-pixels': 140,
    'effect-orbit': 185,
    'effect-vortex': 270,
    'effect-fireworks': 335,
  },
  collectionSize: {
    'medal-collection-5': 5,
    'medal-collection-20': 20,
    'medal-collection-50': 50,
  },
};
const THRESHOLD_CASES = Object.entries(EXPECTED_THRESHOLDS).flatMap(
  ([metric, thresholds]) =>
    Object.entries(thresholds).map(([rewardId, threshold]) => ({
      rewardId,
      metric,
      threshold,
    })),
);

function listEarnedIds(metrics, rewards = EARNABLE_REWARDS) {
  return rewards
    .filter(({ rule }) => isRuleMet(rule, { ...ZERO_METRICS, ...metrics }))
    .map(({ id }) => id);
}

describe.each(THRESHOLD_CASES)(
  '$rewardId',
  ({ rewardId, metric, threshold }) => {
    it(`is locked at ${metric} ${threshold - 1}`, () => {
      expect(listEarnedIds({ [metric]: threshold - 1 })).not.toContain(
        rewardId,
      );
    });

    it(`is earned at ${metric} ${threshold}`, () => {
      expect(listEarnedIds({ [metric]: threshold })).toContain(rewardId);
    });
  },
);

describe('the reward lists', () => {
  it.each([
    [16, 'medals', MEDALS],
    [13, 'plate themes', UNLOCKABLES.plateTheme],
    [18, 'sounds', UNLOCKABLES.sound],
    [19, 'effects', UNLOCKABLES.effect],
  ])('have %i %s', (expectedLength, _name, rewards) => {
    expect(rewards).toHaveLength(expectedLength);
  });

  it('have no earnable reward outside the threshold table', () => {
    expect(EARNABLE_REWARDS).toHaveLength(THRESHOLD_CASES.length);
  });

  it('start with one unlocked item of each kind', () => {
    expect(ALL_UNLOCKABLES.filter(isDefaultReward).map(({ id }) => id)).toEqual(
      ['plateTheme-mint', 'sound-woodblock', 'effect-ripple'],
    );
  });

  it('unlock an item with the first rep', () => {
    expect(listEarnedIds({ totalReps: 1, activeDayCount: 1 })).toEqual([
      'effect-sparks',
    ]);
  });
});

describe.each([
  ['an unbroken streak', Infinity],
  ['no streak above 6 days', 6],
])('100 reps a day with %s', (_description, maxStreak) => {
  function countUnlockedItems(dayCount) {
    return listEarnedIds(
      {
        totalReps: 100 * dayCount,
        activeDayCount: dayCount,
        longestStreak: Math.min(dayCount, maxStreak),
      },
      ALL_UNLOCKABLES,
    ).length;
  }
  const unlockDays = Array.from(
    { length: 730 },
    (_, index) => index + 1,
  ).filter(day => countUnlockedItems(day) > countUnlockedItems(day - 1));

  it('unlocks its last item on day 365', () => {
    expect(unlockDays.at(-1)).toBe(365);
  });

  it('waits at most three weeks for the next item', () => {
    const gaps = unlockDays.map(
      (day, index) => day - (unlockDays[index - 1] ?? 0),
    );
    expect(Math.max(...gaps)).toBeLessThanOrEqual(21);
  });
});
