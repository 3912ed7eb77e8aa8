import Sound from 'react-native-sound';

/** Players of one file, used in rotation, because `play` does nothing on a player that is playing. */
export class SoundPool {
  /** Resolves when every player has loaded, and rejects when one fails. */
  readonly loadPromise: Promise<unknown>;
  /** The loaded players, least recently played first. */
  private readonly players: Sound[] = [];
  private isReleased = false;

  constructor(fileName: string, playerCount: number) {
    this.loadPromise = Promise.all(
      Array.from({ length: playerCount }, () => this.loadPlayer(fileName)),
    );
  }

  playNextPlayer(): void {
    const player = this.players.shift();
    if (player) {
      this.players.push(player);
      // There is no completion callback: Android never calls it for a play that it drops.
      player.play();
    }
  }

  releasePlayers(): void {
    this.isReleased = true;
    this.players.splice(0).forEach(player => player.release());
  }

  private async loadPlayer(fileName: string): Promise<void> {
    const player = await new Promise<Sound>((resolve, reject) => {
      const sound = new Sound(fileName, Sound.MAIN_BUNDLE, (error: unknown) => {
        if (error) {
          reject(new Error(`failed to load ${fileName}`, { cause: error }));
        } else {
          resolve(sound);
        }
      });
    });
    // `release` does nothing before the load ends, so an earlier call would leak the native player.
    if (this.isReleased) {
      player.release();
    } else {
      this.players.unshift(player);
    }
  }
}
