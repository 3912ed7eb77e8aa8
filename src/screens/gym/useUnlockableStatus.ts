import type { UnlockableStatus } from '../../components/gym/UnlockableTile';
import { isRewardUnlocked, type Unlockable } from '../../domain/rewards/reward';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';

export function useUnlockableStatus(): (
  unlockable: Unlockable,
) => UnlockableStatus {
  const { rewardStore, settingsStore } = useStores();
  const unlocks = useStoreValue(rewardStore, state => state.unlocks);
  const settings = useStoreValue(settingsStore, state => state.settings);
  return unlockable => {
    if (settings[`${unlockable.kind}Id`] === unlockable.itemId) {
      return 'inUse';
    }
    return isRewardUnlocked(unlockable, unlocks) ? 'unlocked' : 'locked';
  };
}
