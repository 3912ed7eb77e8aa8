import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import type { SoundName, SoundPlayer } from '../SoundPlayer';
import { SoundPool } from './SoundPool';

/** Selects the category in which other apps' audio keeps playing. */
function configureAudioMixing(): void {
  if (Platform.OS === 'ios') {
    // Ambient always mixes. `true` adds a Bluetooth option that can make the call fail silently.
    Sound.setCategory('Ambient', false);
  } else {
    // Ambient is the notification stream here, and `false` takes the audio focus from the music.
    Sound.setCategory('Playback', true);
  }
}

export function createDeviceSoundPlayer(): SoundPlayer {
  const pools = new Map<SoundName, SoundPool>();
  // Loading a player applies the category, so it is set before the first load.
  configureAudioMixing();

  return {
    loadSound: async (soundName, playerCount) => {
      const pool =
        pools.get(soundName) ?? new SoundPool(`${soundName}.wav`, playerCount);
      pools.set(soundName, pool);
      try {
        await pool.loadPromise;
      } catch (error) {
        pool.releasePlayers();
        // A later call retries. After a release, the entry may belong to a newer load.
        if (pools.get(soundName) === pool) {
          pools.delete(soundName);
        }
        throw error;
      }
    },
    playSound: soundName => pools.get(soundName)?.playNextPlayer(),
    releaseSounds: () => {
      pools.forEach(pool => pool.releasePlayers());
      pools.clear();
    },
  };
}
