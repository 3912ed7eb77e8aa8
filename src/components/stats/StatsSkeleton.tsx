import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/radii';
import { sizes, spacing } from '../../theme/spacing';
import { Skeleton } from '../common/Skeleton';
import { StatGrid } from './StatGrid';

const TILE_COUNT = 4;

interface StatsSkeletonProps {
  chartPosition: 'aboveTiles' | 'belowTiles';
}

export function StatsSkeleton({
  chartPosition,
}: StatsSkeletonProps): ReactElement {
  const { t } = useTranslation();
  const chart = <Skeleton height={290} borderRadius={radii.card} />;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      aria-busy
      style={styles.frame}
    >
      <View aria-hidden style={styles.column}>
        <Skeleton height={sizes.control} borderRadius={radii.control} />
        {chartPosition === 'aboveTiles' && chart}
        <StatGrid>
          {Array.from({ length: TILE_COUNT }, (_, index) => (
            <View key={index} style={styles.tile}>
              <Skeleton height={90} borderRadius={radii.card} />
            </View>
          ))}
        </StatGrid>
        {chartPosition === 'belowTiles' && chart}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  column: { gap: spacing.cardGap, paddingHorizontal: spacing.gutter },
  tile: { flexGrow: 1, flexBasis: '40%' },
});
