import path from 'node:path';
import { WaveFile } from 'wavefile';
import type { SoundName } from '../../src/services/SoundPlayer';
import {
  renderBird,
  renderBubble,
  renderCoin,
  renderDuck,
  renderLaser,
  renderSpring,
} from './cartoonSounds';
import {
  renderAddFive,
  renderGoalComplete,
  renderRemoveRep,
  renderRestComplete,
  renderSetComplete,
} from './eventSounds';
import { masterSignal } from './mastering';
import {
  renderClap,
  renderCowbell,
  renderDrum,
  renderShaker,
  renderSnare,
  renderTypewriter,
  renderWoodblock,
} from './percussionSounds';
import {
  renderBell,
  renderBrass,
  renderGlass,
  renderGuitar,
  renderMarimba,
} from './pitchedSounds';
import { SAMPLE_RATE, type Signal } from './signal';

const MAX_INT16 = 32_767;

export const SOUND_DIRECTORY = path.join(__dirname, '../../assets/sounds');

export const SOUND_RENDERERS: Record<SoundName, () => Signal> = {
  rep_woodblock: renderWoodblock,
  rep_bubble: renderBubble,
  rep_bell: renderBell,
  rep_drum: renderDrum,
  rep_coin: renderCoin,
  rep_clap: renderClap,
  rep_marimba: renderMarimba,
  rep_shaker: renderShaker,
  rep_guitar: renderGuitar,
  rep_cowbell: renderCowbell,
  rep_typewriter: renderTypewriter,
  rep_laser: renderLaser,
  rep_snare: renderSnare,
  rep_bird: renderBird,
  rep_spring: renderSpring,
  rep_glass: renderGlass,
  rep_duck: renderDuck,
  rep_brass: renderBrass,
  add_five: renderAddFive,
  remove_rep: renderRemoveRep,
  set_complete: renderSetComplete,
  goal_complete: renderGoalComplete,
  rest_complete: renderRestComplete,
};

/** Masters `signal` and returns it as a mono 16-bit WAV file. */
export function encodeSoundFile(signal: Signal): Uint8Array {
  const samples = Int16Array.from(masterSignal(signal), sample =>
    Math.round(sample * MAX_INT16),
  );
  const waveFile = new WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE, '16', samples);
  return waveFile.toBuffer();
}
