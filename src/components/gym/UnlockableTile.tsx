import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Unlockable } from '../../domain/rewards/reward';
import { opacities } from '../../theme/opacities';
import { RewardArtwork } from './RewardArtwork';
import {
  formatRewardName,
  formatRuleProgress,
  formatRuleTarget,
} from './rewardText';
import { RewardTile } from './RewardTile';

export type UnlockableStatus = 'inUse' | 'unlocked' | 'locked';

interface UnlockableTileProps {
  unlockable: Unlockable;
  status: UnlockableStatus;
  metricValue: number;
  isPreviewed: boolean;
  onPress: (unlockable: Unlockable) => void;
}

function UnlockableTileView({
  unlockable,
  status,
  metricValue,
  isPreviewed,
  onPress,
}: UnlockableTileProps): ReactElement {
  const { t } = useTranslation();
  const { rule } = unlockable;
  const isLocked = status === 'locked';
  const name = formatRewardName(t, unlockable);
  const statusText = isLocked ? formatRuleTarget(t, rule) : t(`gym.${status}`);
  const labelParts = isLocked
    ? [
        name,
        t('gym.locked'),
        statusText,
        formatRuleProgress(t, rule, metricValue),
      ]
    : [name, statusText];

  return (
    <RewardTile
      role="radio"
      aria-checked={status === 'inUse'}
      aria-label={labelParts.join(', ')}
      renderArtwork={size => (
        <View style={isLocked && styles.locked}>
          <RewardArtwork reward={unlockable} size={size} />
        </View>
      )}
      name={name}
      status={statusText}
      statusIcon={isLocked ? Lock : undefined}
      fraction={isLocked ? metricValue / rule.threshold : undefined}
      isSelected={status === 'inUse'}
      isHighlighted={isLocked && isPreviewed}
      onPress={() => onPress(unlockable)}
    />
  );
}

export const UnlockableTile = memo(UnlockableTileView);

const styles = StyleSheet.create({
  locked: { opacity: opacities.disabled },
});
