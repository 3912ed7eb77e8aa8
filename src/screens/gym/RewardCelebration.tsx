import { useContext, useState, type ReactElement } from 'react';
import { ModalsHiddenContext } from '../../components/common/AppModal';
import { HasOpenModalContext } from '../../components/common/OpenModalProvider';
import { CelebrationDialog } from '../../components/gym/CelebrationDialog';
import type { Unlockable } from '../../domain/rewards/reward';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useTimeout } from '../../hooks/useTimeout';

/**
 * Outlasts a closing modal, because iOS presents one at a time, and the moment
 * in a rotation when the Counter has closed in one layout and not yet opened in the other.
 */
const PRESENTATION_DELAY_MS = 500;

export function RewardCelebration(): ReactElement {
  const { rewardStore } = useStores();
  const rewards = useStoreValue(
    rewardStore,
    state => state.uncelebratedRewards,
  );
  const isDeferred = useStoreValue(
    rewardStore,
    state => state.isCelebrationDeferred,
  );
  const hasOpenModal = useContext(HasOpenModalContext);
  const areModalsHidden = useContext(ModalsHiddenContext);
  const isAppActive = useIsAppActive();
  const [isVisible, setIsVisible] = useState(false);
  const canPresent =
    rewards.length > 0 &&
    isAppActive &&
    !isDeferred &&
    !hasOpenModal &&
    !areModalsHidden;

  useTimeout(
    () => setIsVisible(true),
    canPresent ? PRESENTATION_DELAY_MS : null,
  );

  function handleClose(): void {
    setIsVisible(false);
    rewardStore.getState().dismissCelebration();
  }

  function handleUse(unlockable: Unlockable): void {
    rewardStore.getState().selectUnlockable(unlockable);
    handleClose();
  }

  return (
    <CelebrationDialog
      isVisible={isVisible && rewards.length > 0}
      rewards={rewards}
      onUse={handleUse}
      onClose={handleClose}
    />
  );
}
