import {
  createDecayEnvelope,
  createGlide,
  createSustainEnvelope,
} from './curves';
import { applyBandPass } from './filters';
import { NOTE_FREQUENCIES } from './instruments';
import { createSawtoothHarmonics, renderTone } from './oscillators';
import { mixTracks, type Signal } from './signal';

export function renderBubble(): Signal {
  return renderTone({
    duration: 0.12,
    frequency: time => 430 * 2 ** (time / 0.05),
    envelope: createDecayEnvelope(0.004, 0.035),
  });
}

export function renderCoin(): Signal {
  const renderSquareNote = (frequency: number, duration: number): Signal =>
    renderTone({
      duration,
      frequency: () => frequency,
      envelope: createDecayEnvelope(0.001, 0.06),
      harmonics: [1, 0, 0.3, 0, 0.14, 0, 0.06],
    });
  return mixTracks([
    { signal: renderSquareNote(NOTE_FREQUENCIES.C6, 0.05) },
    { signal: renderSquareNote(NOTE_FREQUENCIES.G6, 0.2), startTime: 0.045 },
  ]);
}

export function renderLaser(): Signal {
  return renderTone({
    duration: 0.16,
    frequency: createGlide(3000, 420, 0.035),
    envelope: createDecayEnvelope(0.002, 0.07),
    harmonics: [1, 0.35, 0.25, 0.1],
  });
}

export function renderBird(): Signal {
  const renderChirp = (duration: number, peakFrequency: number): Signal =>
    renderTone({
      duration,
      frequency: time =>
        peakFrequency * (0.6 + 0.4 * Math.sin((Math.PI * time) / duration)),
      envelope: createSustainEnvelope(0.008, duration / 2, duration),
      harmonics: [1, 0.05],
    });
  return mixTracks([
    { signal: renderChirp(0.05, 2900), gain: 0.7 },
    { signal: renderChirp(0.09, 3400), startTime: 0.07 },
  ]);
}

export function renderSpring(): Signal {
  const getPitch = createGlide(360, 640, 0.1);
  const getVibratoDepth = createDecayEnvelope(0.001, 0.2);
  return renderTone({
    duration: 0.28,
    frequency: time =>
      getPitch(time) *
      (1 + 0.25 * getVibratoDepth(time) * Math.sin(2 * Math.PI * 21 * time)),
    envelope: createDecayEnvelope(0.002, 0.11),
    harmonics: [1, 0.5, 0.25, 0.1],
  });
}

/** A falling sawtooth through three nasal formants. */
export function renderDuck(): Signal {
  const duration = 0.17;
  const voice = renderTone({
    duration,
    frequency: time => 270 + 500 * time - 5500 * time ** 2,
    envelope: createSustainEnvelope(0.001, 0.07, duration),
    harmonics: createSawtoothHarmonics(20),
  });
  return mixTracks([
    { signal: applyBandPass(voice, 1050, 7) },
    { signal: applyBandPass(voice, 1700, 8), gain: 1.4 },
    { signal: applyBandPass(voice, 2600, 9) },
  ]);
}
