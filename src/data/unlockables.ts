import type { Unlockable, UnlockableKind } from '../domain/rewards/reward';
import type { RewardRule } from '../domain/rewards/rewardRule';
import {
  PLATE_THEME_IDS,
  REP_SOUND_IDS,
  TOUCH_EFFECT_IDS,
  type PlateThemeId,
  type RepSoundId,
  type TouchEffectId,
} from '../domain/unlockableIds';

// At 100 reps a day, these rules unlock an item on the first day, and then at
// least every three weeks until day 365.

const PLATE_THEME_RULES: Record<PlateThemeId, RewardRule> = {
  mint: { metric: 'totalReps', threshold: 0 },
  iron: { metric: 'totalReps', threshold: 100 },
  competition: { metric: 'longestStreak', threshold: 5 },
  chrome: { metric: 'activeDayCount', threshold: 12 },
  wood: { metric: 'totalReps', threshold: 2_500 },
  donut: { metric: 'activeDayCount', threshold: 40 },
  marble: { metric: 'longestStreak', threshold: 60 },
  watermelon: { metric: 'totalReps', threshold: 9_000 },
  neon: { metric: 'activeDayCount', threshold: 120 },
  ice: { metric: 'totalReps', threshold: 16_000 },
  lava: { metric: 'activeDayCount', threshold: 220 },
  galaxy: { metric: 'totalReps', threshold: 28_000 },
  gold: { metric: 'activeDayCount', threshold: 365 },
};

const SOUND_RULES: Record<RepSoundId, RewardRule> = {
  woodblock: { metric: 'totalReps', threshold: 0 },
  bubble: { metric: 'activeDayCount', threshold: 2 },
  bell: { metric: 'totalReps', threshold: 400 },
  drum: { metric: 'longestStreak', threshold: 7 },
  coin: { metric: 'totalReps', threshold: 1_500 },
  clap: { metric: 'longestStreak', threshold: 21 },
  marimba: { metric: 'activeDayCount', threshold: 28 },
  shaker: { metric: 'totalReps', threshold: 3_500 },
  guitar: { metric: 'longestStreak', threshold: 45 },
  cowbell: { metric: 'totalReps', threshold: 6_500 },
  typewriter: { metric: 'activeDayCount', threshold: 80 },
  laser: { metric: 'longestStreak', threshold: 100 },
  snare: { metric: 'totalReps', threshold: 13_000 },
  bird: { metric: 'activeDayCount', threshold: 170 },
  spring: { metric: 'totalReps', threshold: 20_000 },
  glass: { metric: 'activeDayCount', threshold: 250 },
  duck: { metric: 'activeDayCount', threshold: 300 },
  brass: { metric: 'totalReps', threshold: 35_000 },
};

const EFFECT_RULES: Record<TouchEffectId, RewardRule> = {
  ripple: { metric: 'totalReps', threshold: 0 },
  sparks: { metric: 'activeDayCount', threshold: 1 },
  confetti: { metric: 'longestStreak', threshold: 3 },
  hearts: { metric: 'totalReps', threshold: 600 },
  bubbles: { metric: 'longestStreak', threshold: 10 },
  stars: { metric: 'activeDayCount', threshold: 18 },
  lightning: { metric: 'longestStreak', threshold: 30 },
  petals: { metric: 'totalReps', threshold: 5_000 },
  splash: { metric: 'activeDayCount', threshold: 55 },
  notes: { metric: 'longestStreak', threshold: 75 },
  snow: { metric: 'activeDayCount', threshold: 95 },
  flames: { metric: 'totalReps', threshold: 11_000 },
  pixels: { metric: 'activeDayCount', threshold: 140 },
  leaves: { metric: 'totalReps', threshold: 15_000 },
  orbit: { metric: 'activeDayCount', threshold: 185 },
  coins: { metric: 'totalReps', threshold: 24_000 },
  vortex: { metric: 'activeDayCount', threshold: 270 },
  rainbow: { metric: 'totalReps', threshold: 32_000 },
  fireworks: { metric: 'activeDayCount', threshold: 335 },
};

export const UNLOCKABLES: Record<UnlockableKind, readonly Unlockable[]> = {
  plateTheme: PLATE_THEME_IDS.map(itemId => ({
    id: `plateTheme-${itemId}`,
    kind: 'plateTheme',
    itemId,
    rule: PLATE_THEME_RULES[itemId],
  })),
  sound: REP_SOUND_IDS.map(itemId => ({
    id: `sound-${itemId}`,
    kind: 'sound',
    itemId,
    rule: SOUND_RULES[itemId],
  })),
  effect: TOUCH_EFFECT_IDS.map(itemId => ({
    id: `effect-${itemId}`,
    kind: 'effect',
    itemId,
    rule: EFFECT_RULES[itemId],
  })),
};
