import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Reward } from '../../domain/rewards/reward';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../common/AppText';
import { RewardArtwork } from './RewardArtwork';
import { RewardRays } from './RewardRays';
import { formatRewardRule } from './rewardText';
import { ScaleIn } from './ScaleIn';

const MAX_RAYS_SIZE = 260;
const MAX_WINDOW_HEIGHT_RATIO = 0.3;

interface CelebratedRewardProps {
  reward: Reward;
}

export function CelebratedReward({
  reward,
}: CelebratedRewardProps): ReactElement {
  const { t } = useTranslation();
  const size = Math.min(
    MAX_RAYS_SIZE,
    useLayout().height * MAX_WINDOW_HEIGHT_RATIO,
  );
  return (
    <ScrollView alwaysBounceVertical={false}>
      <View style={[styles.artwork, { height: size }]}>
        <RewardRays />
        <ScaleIn>
          <RewardArtwork
            reward={reward}
            size={size * (reward.kind === 'mascot' ? 0.85 : 0.56)}
          />
        </ScaleIn>
      </View>
      <AppText tone="heroTextSecondary" align="center" maxFontScale={1.5}>
        {formatRewardRule(t, reward)}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center', justifyContent: 'center' },
});
