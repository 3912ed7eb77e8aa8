import type { LocalDate } from '../localDate';
import type { PlateThemeId, RepSoundId, TouchEffectId } from '../unlockableIds';
import type { MascotStage } from './mascot';
import type { RewardRule } from './rewardRule';

interface RewardBase {
  /** Stored in `RewardUnlock.rewardId`, so it must never change. */
  id: string;
  rule: RewardRule;
}

export interface Medal extends RewardBase {
  kind: 'medal';
  family: 'streak' | 'totalReps' | 'activeDays' | 'checkIns' | 'collection';
  tier: 'bronze' | 'silver' | 'gold' | 'platinum';
}

export interface MascotReward extends RewardBase {
  kind: 'mascot';
  stage: MascotStage;
}

/** An item that the trainee can select for the Counter. */
export type Unlockable = RewardBase &
  (
    | { kind: 'plateTheme'; itemId: PlateThemeId }
    | { kind: 'sound'; itemId: RepSoundId }
    | { kind: 'effect'; itemId: TouchEffectId }
  );
export type UnlockableKind = Unlockable['kind'];

export type Reward = Medal | MascotReward | Unlockable;

export interface RewardUnlock {
  rewardId: string;
  unlockedAt: number;
  localDate: LocalDate;
  isCelebrated: boolean;
}

/** By reward id. An entry is never removed, even if its metric falls again. */
export type RewardUnlocks = ReadonlyMap<string, RewardUnlock>;

/** A reward with a threshold of 0 is unlocked from the start and has no `RewardUnlock`. */
export function isDefaultReward(reward: Reward): boolean {
  return reward.rule.threshold === 0;
}

export function isRewardUnlocked(
  reward: Reward,
  unlocks: RewardUnlocks,
): boolean {
  return isDefaultReward(reward) || unlocks.has(reward.id);
}
