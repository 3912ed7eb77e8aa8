import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clampNumber } from '../../domain/numbers';
import type { Reward } from '../../domain/rewards/reward';
import { useLayout } from '../../hooks/useLayout';
import { Badge } from '../common/Badge';
import { ModalScrollView } from '../common/ModalScrollView';
import { RewardArtwork } from './RewardArtwork';
import { RewardRays } from './RewardRays';
import { formatRewardRule } from './rewardText';
import { ScaleIn } from './ScaleIn';

const MAX_RAYS_SIZE = 260;
const MIN_RAYS_SIZE = 96;
/** What the dialog's texts, buttons and margins need at the largest text size. */
const RESERVED_HEIGHT = 400;

interface CelebratedRewardProps {
  reward: Reward;
}

export function CelebratedReward({
  reward,
}: CelebratedRewardProps): ReactElement {
  const { t } = useTranslation();
  const size = clampNumber(
    useLayout().height - RESERVED_HEIGHT,
    MIN_RAYS_SIZE,
    MAX_RAYS_SIZE,
  );
  return (
    <ModalScrollView>
      <View style={[styles.centered, { height: size }]}>
        <RewardRays />
        <ScaleIn>
          <RewardArtwork
            reward={reward}
            size={size * (reward.kind === 'mascot' ? 0.85 : 0.56)}
          />
        </ScaleIn>
      </View>
      <View style={styles.centered}>
        <Badge icon={Check} label={formatRewardRule(t, reward)} />
      </View>
    </ModalScrollView>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
