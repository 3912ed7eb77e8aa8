import { createRandomInteger, RANDOM_MODULUS } from '../createRandomInteger';
import { createDecayEnvelope, createSustainEnvelope } from './curves';
import { applyBandPass } from './filters';
import {
  applyEnvelope,
  mixTracks,
  renderSignal,
  SAMPLE_RATE,
  type Curve,
  type Signal,
} from './signal';

const { PI, sin } = Math;

const FADE_IN_TIME = 0.0003;
const FADE_OUT_RATIO = 0.25;
const NOISE_SEED = 123_456_788;

interface ToneOptions {
  duration: number;
  frequency: Curve;
  envelope: Curve;
  /** Gains of the harmonics, starting with the fundamental. */
  harmonics?: readonly number[];
}

interface NoiseOptions {
  duration: number;
  centerFrequency: number;
  qFactor: number;
  envelope: Curve;
}

/** One resonance of a struck or plucked object. */
type Mode = readonly [frequencyRatio: number, gain: number, decayTime: number];

/** Starts and ends `signal` at zero, because a step is heard as a click. */
function fadeEdges(signal: Signal): Signal {
  const duration = signal.length / SAMPLE_RATE;
  return applyEnvelope(
    signal,
    createSustainEnvelope(FADE_IN_TIME, duration * FADE_OUT_RATIO, duration),
  );
}

export function createSawtoothHarmonics(harmonicCount: number): number[] {
  return Array.from({ length: harmonicCount }, (_, index) => 1 / (index + 1));
}

export function renderTone({
  duration,
  frequency,
  envelope,
  harmonics = [1],
}: ToneOptions): Signal {
  let phase = 0;
  const tone = renderSignal(duration, time => {
    phase += (2 * PI * frequency(time)) / SAMPLE_RATE;
    return harmonics.reduce(
      (sum, gain, index) => sum + gain * sin(phase * (index + 1)),
      0,
    );
  });
  return fadeEdges(applyEnvelope(tone, envelope));
}

export function renderModes(
  duration: number,
  baseFrequency: number,
  modes: readonly Mode[],
): Signal {
  return mixTracks(
    modes.map(([frequencyRatio, gain, decayTime]) => ({
      gain,
      signal: renderTone({
        duration,
        frequency: () => baseFrequency * frequencyRatio,
        envelope: createDecayEnvelope(0.001, decayTime),
      }),
    })),
  );
}

/** Band-limited noise that is the same on every run. */
export function renderNoise({
  duration,
  centerFrequency,
  qFactor,
  envelope,
}: NoiseOptions): Signal {
  const getRandomInteger = createRandomInteger(NOISE_SEED);
  const whiteNoise = renderSignal(
    duration,
    () => (2 * getRandomInteger(0, RANDOM_MODULUS - 1)) / RANDOM_MODULUS - 1,
  );
  const noise = applyBandPass(whiteNoise, centerFrequency, qFactor);
  return fadeEdges(applyEnvelope(noise, envelope));
}
