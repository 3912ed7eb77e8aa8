import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Skeleton } from '../../components/common/Skeleton';
import { RewardGrid } from '../../components/gym/RewardGrid';
import { UnlockableTile } from '../../components/gym/UnlockableTile';
import { UNLOCKABLES } from '../../data/unlockables';
import type { Unlockable } from '../../domain/rewards/reward';
import type { RewardMetrics } from '../../domain/rewards/rewardRule';
import { radii } from '../../theme/radii';
import type { GymSection } from './gymSections';
import { MedalGrid } from './MedalGrid';
import { useUnlockableStatus } from './useUnlockableStatus';

const SKELETON_ROW_COUNT = 3;

interface SectionGridProps {
  section: GymSection;
  /** `null` shows placeholders. */
  metrics: RewardMetrics | null;
  columnCount: number;
  previewedItem: Unlockable | undefined;
  onItemPress: (unlockable: Unlockable) => void;
}

function SectionGridView({
  section,
  metrics,
  columnCount,
  previewedItem,
  onItemPress,
}: SectionGridProps): ReactElement {
  const { t } = useTranslation();
  const getStatus = useUnlockableStatus();

  if (!metrics) {
    return (
      <RewardGrid columnCount={columnCount}>
        {Array.from(
          { length: SKELETON_ROW_COUNT * columnCount },
          (_, index) => (
            <Skeleton key={index} height={132} borderRadius={radii.card} />
          ),
        )}
      </RewardGrid>
    );
  }
  if (section === 'medal') {
    return <MedalGrid metrics={metrics} columnCount={columnCount} />;
  }
  return (
    <RewardGrid
      role="radiogroup"
      aria-label={t(`gym.sections.${section}`)}
      columnCount={columnCount}
    >
      {UNLOCKABLES[section].map(unlockable => (
        <UnlockableTile
          key={unlockable.id}
          unlockable={unlockable}
          status={getStatus(unlockable)}
          metricValue={metrics[unlockable.rule.metric]}
          isPreviewed={unlockable === previewedItem}
          onPress={onItemPress}
        />
      ))}
    </RewardGrid>
  );
}

export const SectionGrid = memo(SectionGridView);
