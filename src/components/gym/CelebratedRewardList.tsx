import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Reward } from '../../domain/rewards/reward';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { RewardArtwork } from './RewardArtwork';
import { formatRewardName } from './rewardText';

interface CelebratedRewardListProps {
  rewards: readonly Reward[];
}

export function CelebratedRewardList({
  rewards,
}: CelebratedRewardListProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const columnCount = isLargeText || rewards.length === 2 ? 2 : 3;
  return (
    <FlatList
      // FlatList cannot change `numColumns` while mounted.
      key={columnCount}
      data={rewards}
      numColumns={columnCount}
      initialNumToRender={4}
      maxToRenderPerBatch={2}
      alwaysBounceVertical={false}
      style={styles.list}
      columnWrapperStyle={styles.row}
      renderItem={({ item: reward }) => (
        <View
          accessible
          style={[styles.item, { width: `${100 / columnCount}%` }]}
        >
          <RewardArtwork reward={reward} size={columnCount === 2 ? 88 : 64} />
          <AppText
            variant="caption"
            weight="bold"
            fontSize={12}
            maxFontScale={1.4}
            align="center"
            style={styles.name}
          >
            {formatRewardName(t, reward)}
          </AppText>
          <AppText
            variant="micro"
            tone="heroTextSecondary"
            maxFontScale={1.4}
            align="center"
          >
            {t(`rewards.kinds.${reward.kind}`)}
          </AppText>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  // Ends within the fourth row, which shows that the list scrolls.
  list: { maxHeight: 400 },
  row: { justifyContent: 'center' },
  item: { alignItems: 'center', paddingVertical: spacing.sm },
  name: { marginTop: spacing.xs },
});
