import { useDeferredValue, type ReactElement } from 'react';
import { UnlockBanner } from '../../components/gym/UnlockBanner';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useTimeout } from '../../hooks/useTimeout';
import { durations } from '../../theme/motion';

export function UnlockNotice(): ReactElement | null {
  const { rewardStore } = useStores();
  // Deferred, so that the rep count never waits for the artwork.
  const rewards = useDeferredValue(
    useStoreValue(rewardStore, state => state.noticeRewards),
  );

  useTimeout(
    rewardStore.getState().dismissNotice,
    rewards ? durations.toast : null,
    rewards,
  );

  return rewards && <UnlockBanner rewards={rewards} />;
}
