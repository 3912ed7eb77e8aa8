import type { Medal } from '../domain/rewards/reward';
import type { RewardMetric } from '../domain/rewards/rewardRule';

const FAMILY_METRICS: Record<Medal['family'], RewardMetric> = {
  streak: 'longestStreak',
  totalReps: 'totalReps',
  activeDays: 'activeDayCount',
  checkIns: 'checkInCount',
  collection: 'collectionSize',
};

function defineMedal(
  family: Medal['family'],
  tier: Medal['tier'],
  threshold: number,
): Medal {
  return {
    id: `medal-${family}-${threshold}`,
    kind: 'medal',
    family,
    tier,
    rule: { metric: FAMILY_METRICS[family], threshold },
  };
}

/** In display order. The platinum medal is last, so that each family fills a row of three. */
export const MEDALS: readonly Medal[] = [
  defineMedal('streak', 'bronze', 3),
  defineMedal('streak', 'silver', 7),
  defineMedal('streak', 'gold', 30),
  defineMedal('totalReps', 'bronze', 1_000),
  defineMedal('totalReps', 'silver', 10_000),
  defineMedal('totalReps', 'gold', 100_000),
  defineMedal('activeDays', 'bronze', 10),
  defineMedal('activeDays', 'silver', 50),
  defineMedal('activeDays', 'gold', 200),
  defineMedal('checkIns', 'bronze', 10),
  defineMedal('checkIns', 'silver', 50),
  defineMedal('checkIns', 'gold', 150),
  defineMedal('collection', 'bronze', 5),
  defineMedal('collection', 'silver', 20),
  defineMedal('collection', 'gold', 50),
  defineMedal('streak', 'platinum', 100),
];
