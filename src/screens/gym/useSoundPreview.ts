import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { RepSoundId } from '../../domain/unlockableIds';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';

const PLAYER_COUNT = 2;

/**
 * Returns the function that plays a sound, even with the Sound setting off. At
 * most one sound is loaded, and only while the screen is visible and `isEnabled` is true.
 */
export function useSoundPreview(
  isEnabled: boolean,
): (soundId: RepSoundId) => Promise<void> {
  const { t } = useTranslation();
  const { soundPlayer } = useServices();
  const { counterSessionStore, toastStore } = useStores();
  const isAppActive = useIsAppActive();
  const loadedSoundIdRef = useRef<RepSoundId | null>(null);

  const releaseSound = useCallback(() => {
    // A Counter that opened first has already replaced the preview with its own sounds.
    if (counterSessionStore.getState().openExerciseId === null) {
      soundPlayer.releaseSounds();
    }
    loadedSoundIdRef.current = null;
  }, [counterSessionStore, soundPlayer]);

  useFocusEffect(
    useCallback(
      () => (isEnabled && isAppActive ? releaseSound : undefined),
      [isAppActive, isEnabled, releaseSound],
    ),
  );

  return useCallback(
    async soundId => {
      if (loadedSoundIdRef.current !== soundId) {
        releaseSound();
        loadedSoundIdRef.current = soundId;
      }
      try {
        await soundPlayer.loadSound(`rep_${soundId}`, PLAYER_COUNT);
        if (loadedSoundIdRef.current === soundId) {
          soundPlayer.playSound(`rep_${soundId}`);
        }
      } catch {
        toastStore.getState().showToast(t('gym.soundFailed'));
      }
    },
    [releaseSound, soundPlayer, t, toastStore],
  );
}
