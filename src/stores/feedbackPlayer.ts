import type { CountOutcome } from '../domain/countOutcome';
import type { RepSoundId } from '../domain/unlockableIds';
import type { HapticKind } from '../services/Haptics';
import type { Services } from '../services/Services';
import type { SoundName } from '../services/SoundPlayer';
import type { SettingsStore } from './settingsStore';

type AudibleKind = CountOutcome | 'restEnd';

/** A playing clip cannot restart, so a sound needs one player for each play that can overlap. */
function getSounds(
  soundId: RepSoundId,
): Record<AudibleKind, { soundName: SoundName; playerCount: number }> {
  return {
    rep: { soundName: `rep_${soundId}`, playerCount: 4 },
    addFive: { soundName: 'add_five', playerCount: 3 },
    remove: { soundName: 'remove_rep', playerCount: 2 },
    set: { soundName: 'set_complete', playerCount: 3 },
    goal: { soundName: 'goal_complete', playerCount: 1 },
    restEnd: { soundName: 'rest_complete', playerCount: 1 },
  };
}

export interface FeedbackPlayer {
  /** One sound and one haptic, each if its setting is on. `error` has no sound. */
  playFeedback(kind: HapticKind): void;
  /** Loads the Counter's sounds, if sound is on, in place of any that are loaded. */
  loadSounds(): void;
  releaseSounds(): void;
}

export function createFeedbackPlayer(
  { haptics, soundPlayer }: Services,
  settingsStore: SettingsStore,
): FeedbackPlayer {
  return {
    playFeedback(kind) {
      const { settings } = settingsStore.getState();
      if (settings.sound && kind !== 'error') {
        soundPlayer.playSound(getSounds(settings.soundId)[kind].soundName);
      }
      if (settings.haptics) {
        haptics.triggerHaptic(kind);
      }
    },

    loadSounds() {
      const { settings } = settingsStore.getState();
      soundPlayer.releaseSounds();
      if (settings.sound) {
        // A sound that fails to load stays silent, and counting continues.
        void Promise.allSettled(
          Object.values(getSounds(settings.soundId)).map(
            ({ soundName, playerCount }) =>
              soundPlayer.loadSound(soundName, playerCount),
          ),
        );
      }
    },

    releaseSounds: () => soundPlayer.releaseSounds(),
  };
}
