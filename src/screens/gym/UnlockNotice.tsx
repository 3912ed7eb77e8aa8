import { useDeferredValue, useEffect, type ReactElement } from 'react';
import { UnlockBanner } from '../../components/gym/UnlockBanner';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';
import { durations } from '../../theme/motion';

export function UnlockNotice(): ReactElement | null {
  const { rewardStore } = useStores();
  // Deferred, so that the rep count never waits for the artwork.
  const rewards = useDeferredValue(
    useStoreValue(rewardStore, state => state.noticeRewards),
  );

  useEffect(() => {
    if (!rewards) {
      return undefined;
    }
    const timeoutId = setTimeout(
      rewardStore.getState().dismissNotice,
      durations.toast,
    );
    return () => clearTimeout(timeoutId);
  }, [rewards, rewardStore]);

  return rewards && <UnlockBanner rewards={rewards} />;
}
