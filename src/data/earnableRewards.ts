import { MASCOT_STAGES } from '../domain/rewards/mascot';
import {
  isDefaultReward,
  type MascotReward,
  type Reward,
} from '../domain/rewards/reward';
import { MEDALS } from './medals';
import { UNLOCKABLES } from './unlockables';

const MASCOT_REWARDS = MASCOT_STAGES.map(
  ({ stage, threshold }): MascotReward => ({
    id: `mascot-${stage}`,
    kind: 'mascot',
    stage,
    rule: { metric: 'checkInCount', threshold },
  }),
);

/** Every reward that starts locked, in the order in which a celebration lists them. */
export const EARNABLE_REWARDS: readonly Reward[] = [
  ...MASCOT_REWARDS,
  ...MEDALS,
  ...Object.values(UNLOCKABLES).flat(),
].filter(reward => !isDefaultReward(reward));
