import type { SoundName } from '../../src/services/SoundPlayer';
import type { AudioOutput } from '../fakes/FakeSoundPlayer';
import { waitForDelay } from '../fakes/waitForDelay';

/** Plays the app's WAV files through Web Audio. */
export class BrowserAudioOutput implements AudioOutput {
  private audioContext?: AudioContext;
  private readonly buffers = new Map<SoundName, AudioBuffer>();

  async loadFile(soundName: SoundName): Promise<void> {
    if (this.buffers.has(soundName)) {
      return;
    }
    // A phone loads sounds off the JavaScript thread, so `fetch` runs outside the caller's task.
    await waitForDelay(0);
    const response = await fetch(
      new URL(`../../assets/sounds/${soundName}.wav`, import.meta.url),
    );
    const fileContent = await response.arrayBuffer();
    this.buffers.set(
      soundName,
      await this.getAudioContext().decodeAudioData(fileContent),
    );
  }

  playFile(soundName: SoundName): void {
    const audioContext = this.getAudioContext();
    // A context that was created before the first touch starts suspended.
    void audioContext.resume();
    const source = new AudioBufferSourceNode(audioContext, {
      buffer: this.buffers.get(soundName),
    });
    source.connect(audioContext.destination);
    source.start();
  }

  private getAudioContext(): AudioContext {
    this.audioContext ??= new AudioContext();
    return this.audioContext;
  }
}
