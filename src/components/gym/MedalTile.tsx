import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Medal } from '../../domain/rewards/reward';
import { useFormatters } from '../../hooks/useFormatters';
import { MedalArtwork } from '../artwork/MedalArtwork';
import { formatRewardName, formatRuleProgress } from './rewardText';
import { RewardTile } from './RewardTile';

/** Above it, the ratio is too wide for a tile and shows as a percentage. */
const MAX_RATIO_THRESHOLD = 1_000;

interface MedalTileProps {
  medal: Medal;
  metricValue: number;
  isEarned: boolean;
  onPress: () => void;
}

export function MedalTile({
  medal,
  metricValue,
  isEarned,
  onPress,
}: MedalTileProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { family, tier, rule } = medal;
  const name = formatRewardName(t, medal);
  const progress =
    rule.threshold > MAX_RATIO_THRESHOLD
      ? formatPercent(Math.floor((100 * metricValue) / rule.threshold))
      : formatRuleProgress(t, rule, metricValue);
  const status = isEarned ? t('gym.earned') : progress;

  return (
    <RewardTile
      aria-label={(isEarned
        ? [name, status]
        : [name, t('gym.locked'), status]
      ).join(', ')}
      renderArtwork={size => (
        <MedalArtwork
          family={family}
          tier={isEarned ? tier : 'locked'}
          size={size}
        />
      )}
      name={name}
      status={status}
      onPress={onPress}
    />
  );
}
