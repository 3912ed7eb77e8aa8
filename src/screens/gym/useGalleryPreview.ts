import { useCallback, useState } from 'react';
import { UNLOCKABLES } from '../../data/unlockables';
import type { Unlockable } from '../../domain/rewards/reward';
import { useStores } from '../../hooks/useStores';
import type { GymSection } from './gymSections';
import { useSoundPreview } from './useSoundPreview';
import { useUnlockableStatus } from './useUnlockableStatus';

interface GalleryPreview {
  /** The section's last pressed item, or else the one in use. Medals have none. */
  previewedItem: Unlockable | undefined;
  playCount: number;
  /** Previews the item, and selects it if it is unlocked. */
  chooseItem: (unlockable: Unlockable) => void;
}

export function useGalleryPreview(section: GymSection): GalleryPreview {
  const { rewardStore } = useStores();
  const getStatus = useUnlockableStatus();
  const playSound = useSoundPreview(section === 'sound');
  const [pressedItem, setPressedItem] = useState<Unlockable>();
  const [playCount, setPlayCount] = useState(0);
  const items = section === 'medal' ? [] : UNLOCKABLES[section];

  const chooseItem = useCallback(
    (unlockable: Unlockable) => {
      if (unlockable.kind === 'sound') {
        void playSound(unlockable.itemId);
      }
      rewardStore.getState().selectUnlockable(unlockable);
      setPressedItem(unlockable);
      setPlayCount(count => count + 1);
    },
    [playSound, rewardStore],
  );

  return {
    previewedItem:
      pressedItem?.kind === section
        ? pressedItem
        : items.find(item => getStatus(item) === 'inUse'),
    playCount,
    chooseItem,
  };
}
