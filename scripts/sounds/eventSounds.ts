import {
  createDecayEnvelope,
  createGlide,
  createSustainEnvelope,
} from './curves';
import {
  NOTE_FREQUENCIES,
  renderBrassNote,
  renderChimeNote,
} from './instruments';
import { renderTone } from './oscillators';
import { mixTracks, type Signal } from './signal';

// Each of these is a phrase of several notes and is longer than any rep sound.

const { G4, C5, E5, G5, A5, C6, E6, G6, C7 } = NOTE_FREQUENCIES;

/** Five short rising notes, one per rep. */
export function renderAddFive(): Signal {
  return mixTracks(
    [E5, G5, A5, C6, E6].map((frequency, index) => ({
      startTime: index * 0.062,
      signal: renderTone({
        duration: 0.16,
        frequency: createGlide(frequency * 0.9, frequency, 0.005),
        envelope: createDecayEnvelope(0.002, 0.028 + index * 0.004),
        harmonics: [1, 0.3, 0.2],
      }),
    })),
  );
}

/** Two muted notes that each slide down. */
export function renderRemoveRep(): Signal {
  const renderFallingNote = (frequency: number, duration: number): Signal =>
    renderTone({
      duration,
      frequency: createGlide(frequency, frequency * 0.7, 0.2),
      envelope: createSustainEnvelope(0.006, duration * 0.6, duration),
      harmonics: [1, 0, 0.22, 0, 0.06],
    });
  return mixTracks([
    { signal: renderFallingNote(G5, 0.13) },
    { signal: renderFallingNote(C5, 0.23), startTime: 0.15 },
  ]);
}

/** A pickup note, then a ringing major chord. */
export function renderSetComplete(): Signal {
  return mixTracks([
    { signal: renderChimeNote(G5, 0.25), gain: 1.6 },
    ...[C6, E6, G6].map(frequency => ({
      signal: renderChimeNote(frequency, 0.6),
      startTime: 0.13,
    })),
  ]);
}

/** A brass fanfare that ends on a chord with a chime above it. */
export function renderGoalComplete(): Signal {
  const chordTime = 0.66;
  return mixTracks([
    { signal: renderBrassNote(G4, 0.11) },
    { signal: renderBrassNote(C5, 0.11), startTime: 0.11 },
    { signal: renderBrassNote(E5, 0.11), startTime: 0.22 },
    { signal: renderBrassNote(G5, 0.2), startTime: 0.33 },
    { signal: renderBrassNote(E5, 0.11), startTime: 0.55 },
    ...[C5, E5, G5, C6].map(frequency => ({
      signal: renderBrassNote(frequency, 0.7),
      gain: 0.5,
      startTime: chordTime,
    })),
    { signal: renderChimeNote(C7, 0.85), gain: 0.8, startTime: chordTime },
  ]);
}

/** A start signal: two short beeps, then a long one an octave higher. */
export function renderRestComplete(): Signal {
  const renderBeep = (frequency: number, duration: number): Signal =>
    renderTone({
      duration,
      frequency: () => frequency,
      envelope: createSustainEnvelope(0.005, 0.03, duration),
      harmonics: [1, 0.12],
    });
  return mixTracks([
    { signal: renderBeep(A5, 0.11) },
    { signal: renderBeep(A5, 0.11), startTime: 0.24 },
    { signal: renderBeep(A5 * 2, 0.34), gain: 0.8, startTime: 0.48 },
  ]);
}
