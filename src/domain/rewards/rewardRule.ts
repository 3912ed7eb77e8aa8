import type { LifetimeTotals } from '../history';

export interface RewardMetrics {
  totalReps: number;
  longestStreak: number;
  activeDayCount: number;
  checkInCount: number;
  collectionSize: number;
}
export type RewardMetric = keyof RewardMetrics;

export interface RewardRule {
  metric: RewardMetric;
  /** Inclusive. */
  threshold: number;
}

export function createRewardMetrics(
  { totalReps, longestStreak, activeDayCount }: LifetimeTotals,
  checkInCount: number,
  collectionSize: number,
): RewardMetrics {
  return {
    totalReps,
    longestStreak,
    activeDayCount,
    checkInCount,
    collectionSize,
  };
}

export function isRuleMet(rule: RewardRule, metrics: RewardMetrics): boolean {
  return metrics[rule.metric] >= rule.threshold;
}
