import type { Clock } from '../../src/services/Clock';
import type { SoundName, SoundPlayer } from '../../src/services/SoundPlayer';
import { FailingFake } from './FailingFake';
import { waitForDelay } from './waitForDelay';

/** How long a play occupies its player, by the clock. */
const SOUND_DURATION_MS = 300;

/** Makes the fake audible. */
export interface AudioOutput {
  loadFile(soundName: SoundName): Promise<void>;
  playFile(soundName: SoundName): void;
}

interface PlayerPool {
  isLoaded: boolean;
  /** Per player, the clock time at which its last play started. */
  startTimestamps: number[];
}

export class FakeSoundPlayer extends FailingFake implements SoundPlayer {
  /** Every `playSound` call. */
  readonly requestedSounds: SoundName[] = [];
  /** The requests that were audible: the sound was loaded and had an idle player. */
  readonly playedSounds: SoundName[] = [];
  /** 0 starts no timer. */
  loadDelayMs = 0;
  private readonly clock: Pick<Clock, 'getNow'>;
  private readonly audioOutput?: AudioOutput;
  private readonly pools = new Map<SoundName, PlayerPool>();

  constructor(clock: Pick<Clock, 'getNow'>, audioOutput?: AudioOutput) {
    super();
    this.clock = clock;
    this.audioOutput = audioOutput;
  }

  loadSound(soundName: SoundName, playerCount: number): Promise<void> {
    return this.runOperation('loadSound', async () => {
      const pool = this.pools.get(soundName) ?? {
        isLoaded: false,
        startTimestamps: new Array<number>(playerCount).fill(-Infinity),
      };
      this.pools.set(soundName, pool);
      if (this.loadDelayMs > 0) {
        await waitForDelay(this.loadDelayMs);
      }
      await this.audioOutput?.loadFile(soundName);
      pool.isLoaded = true;
    });
  }

  playSound(soundName: SoundName): void {
    this.requestedSounds.push(soundName);
    const pool = this.pools.get(soundName);
    if (!pool?.isLoaded) {
      return;
    }
    const now = this.clock.getNow();
    const idleIndex = pool.startTimestamps.findIndex(
      timestamp => Math.abs(now - timestamp) >= SOUND_DURATION_MS,
    );
    if (idleIndex >= 0) {
      pool.startTimestamps[idleIndex] = now;
      this.playedSounds.push(soundName);
      this.audioOutput?.playFile(soundName);
    }
  }

  releaseSounds(): void {
    this.pools.clear();
  }

  getLoadedSounds(): SoundName[] {
    return [...this.pools]
      .filter(([, pool]) => pool.isLoaded)
      .map(([soundName]) => soundName);
  }
}
