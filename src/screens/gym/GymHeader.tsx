import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/common/TabHeader';
import { UNLOCKABLES } from '../../data/unlockables';
import {
  calculateMascotProgress,
  MASCOT_STAGES,
} from '../../domain/rewards/mascot';
import { isRewardUnlocked } from '../../domain/rewards/reward';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';
import type { GymSection } from './gymSections';

interface GymHeaderProps {
  section: GymSection;
}

export function GymHeader({ section }: GymHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { rewardStore } = useStores();
  const unlocks = useStoreValue(rewardStore, state => state.unlocks);
  const checkInCount = useStoreValue(
    rewardStore,
    state => state.checkInDates.size,
  );
  const eyebrow =
    section === 'medal'
      ? t('gym.stageOfTotal', {
          stage: calculateMascotProgress(checkInCount).stage,
          total: MASCOT_STAGES.length,
        })
      : t('gym.unlockedOfTotal', {
          value: UNLOCKABLES[section].filter(item =>
            isRewardUnlocked(item, unlocks),
          ).length,
          total: UNLOCKABLES[section].length,
        });
  return <TabHeader eyebrow={eyebrow} title={t('navigation.myGym')} />;
}
