import type { TFunction } from 'i18next';
import { isDefaultReward, type Reward } from '../../domain/rewards/reward';
import type { RewardRule } from '../../domain/rewards/rewardRule';

/** "7-day streak". */
export function formatRuleTarget(t: TFunction, rule: RewardRule): string {
  return t(`rewards.targets.${rule.metric}`, { count: rule.threshold });
}

/** "21 / 30". */
export function formatRuleProgress(
  t: TFunction,
  rule: RewardRule,
  metricValue: number,
): string {
  return t('common.ratio', { value: metricValue, total: rule.threshold });
}

/** "Finish all goals 7 days in a row". */
export function formatRewardRule(t: TFunction, reward: Reward): string {
  const { metric, threshold } = reward.rule;
  return isDefaultReward(reward)
    ? t('gym.defaultItem')
    : t(`rewards.rules.${metric}`, { count: threshold });
}

export function formatRewardName(t: TFunction, reward: Reward): string {
  switch (reward.kind) {
    case 'mascot':
      return t(`rewards.mascotStages.${reward.stage}`);
    case 'medal':
      return formatRuleTarget(t, reward.rule);
    case 'plateTheme':
      return t(`rewards.plateThemes.${reward.itemId}`);
    case 'sound':
      return t(`rewards.sounds.${reward.itemId}`);
    case 'effect':
      return t(`rewards.effects.${reward.itemId}`);
  }
}

/** Names a single reward, and counts several. */
export function formatUnlockText(
  t: TFunction,
  rewards: readonly Reward[],
): { headline: string; title: string } {
  const [reward] = rewards;
  return reward && rewards.length === 1
    ? {
        headline: t(`rewards.headlines.${reward.kind}`),
        title: formatRewardName(t, reward),
      }
    : {
        headline: t('rewards.headlines.several'),
        title: t('rewards.newRewards', { count: rewards.length }),
      };
}
