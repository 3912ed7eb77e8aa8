import type { RepSoundId } from '../domain/unlockableIds';

/** The base name of a WAV file in `assets/sounds`. */
export type SoundName =
  | `rep_${RepSoundId}`
  | 'add_five'
  | 'remove_rep'
  | 'set_complete'
  | 'goal_complete'
  | 'rest_complete';

export interface SoundPlayer {
  /**
   * Preloads `playerCount` players, so that as many plays can overlap. Loading
   * a sound again has no effect. Rejects if the file cannot be loaded.
   */
  loadSound(soundName: SoundName, playerCount: number): Promise<void>;
  /** Returns at once and never throws. A sound that is not loaded is skipped. */
  playSound(soundName: SoundName): void;
  /** Releases every sound, including those that are still loading. */
  releaseSounds(): void;
}
