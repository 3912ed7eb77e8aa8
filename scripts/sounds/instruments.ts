import {
  createDecayEnvelope,
  createGlide,
  createSustainEnvelope,
} from './curves';
import { renderModes, renderNoise, renderTone } from './oscillators';
import { mixTracks, type Signal } from './signal';

export const NOTE_FREQUENCIES = {
  E4: 329.63,
  G4: 392,
  B4: 493.88,
  C5: 523.25,
  E5: 659.26,
  G5: 783.99,
  A5: 880,
  C6: 1046.5,
  E6: 1318.51,
  G6: 1567.98,
  C7: 2093,
} as const;

const BRASS_HARMONICS = [0.8, 1, 0.85, 0.6, 0.45, 0.3, 0.2, 0.13, 0.08, 0.05];

/** The short noise of one object hitting another. */
export function renderImpact(
  centerFrequency: number,
  decayTime: number,
): Signal {
  return renderNoise({
    duration: decayTime * 6,
    centerFrequency,
    qFactor: 1.6,
    envelope: createDecayEnvelope(0.0003, decayTime),
  });
}

/** Higher harmonics start later and end earlier, as they do in a horn. */
export function renderBrassNote(frequency: number, duration: number): Signal {
  const getPitch = createGlide(frequency * 0.95, frequency, 0.015);
  return mixTracks(
    BRASS_HARMONICS.map((gain, index) => ({
      gain,
      signal: renderTone({
        duration,
        frequency: time => getPitch(time) * (index + 1),
        envelope: createSustainEnvelope(
          0.006 * (index + 1),
          duration * (0.35 + 0.05 * index),
          duration,
        ),
      }),
    })),
  );
}

export function renderChimeNote(frequency: number, duration: number): Signal {
  return renderModes(duration, frequency, [
    [1, 1, duration / 3.5],
    [2, 0.35, duration / 5],
    [3, 0.15, duration / 8],
    [5.4, 0.08, duration / 20],
  ]);
}
