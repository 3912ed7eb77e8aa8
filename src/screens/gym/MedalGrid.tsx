import { useState, type ReactElement } from 'react';
import { MedalSheet } from '../../components/gym/MedalSheet';
import { MedalTile } from '../../components/gym/MedalTile';
import { RewardGrid } from '../../components/gym/RewardGrid';
import { MEDALS } from '../../data/medals';
import type { Medal } from '../../domain/rewards/reward';
import type { RewardMetrics } from '../../domain/rewards/rewardRule';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';

interface MedalGridProps {
  metrics: RewardMetrics;
  columnCount: number;
}

export function MedalGrid({
  metrics,
  columnCount,
}: MedalGridProps): ReactElement {
  const unlocks = useStoreValue(
    useStores().rewardStore,
    state => state.unlocks,
  );
  const [sheet, setSheet] = useState<{
    medal: Medal;
    isVisible: boolean;
  } | null>(null);
  return (
    <>
      <RewardGrid columnCount={columnCount}>
        {MEDALS.map(medal => (
          <MedalTile
            key={medal.id}
            medal={medal}
            metricValue={metrics[medal.rule.metric]}
            isEarned={unlocks.has(medal.id)}
            onPress={() => setSheet({ medal, isVisible: true })}
          />
        ))}
      </RewardGrid>
      {sheet && (
        <MedalSheet
          {...sheet}
          metricValue={metrics[sheet.medal.rule.metric]}
          earnedDate={unlocks.get(sheet.medal.id)?.localDate}
          onClose={() => setSheet({ ...sheet, isVisible: false })}
        />
      )}
    </>
  );
}
