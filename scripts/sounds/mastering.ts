import { applyBandPass, applyHighPass } from './filters';
import { countSamples, mixTracks, type Signal } from './signal';

const TARGET_LOUDNESS_DB = -14;
const LOUDNESS_WINDOW_TIME = 0.1;
const SPEAKER_CUTOFF_FREQUENCY = 300;
const PRESENCE_FREQUENCY = 3500;
const DC_CUTOFF_FREQUENCY = 120;
const LIMITER_THRESHOLD = 0.6;
const LIMITER_CEILING = 0.89;
const GAIN_ITERATION_COUNT = 6;

/**
 * Returns the RMS level, in dBFS, of the loudest 100 ms. The weighting removes
 * the bass that a phone speaker cannot play and adds 4 dB around 3.5 kHz, where
 * hearing is most sensitive.
 */
export function measureLoudness(signal: Signal): number {
  const speakerOutput = applyHighPass(signal, SPEAKER_CUTOFF_FREQUENCY);
  const weighted = mixTracks([
    { signal: speakerOutput },
    {
      signal: applyBandPass(speakerOutput, PRESENCE_FREQUENCY, 0.4),
      gain: 0.6,
    },
  ]);
  const windowLength = countSamples(LOUDNESS_WINDOW_TIME);
  let windowEnergy = 0;
  let maxEnergy = 0;
  weighted.forEach((sample, index) => {
    windowEnergy += sample ** 2 - (weighted[index - windowLength] ?? 0) ** 2;
    maxEnergy = Math.max(maxEnergy, windowEnergy);
  });
  return 10 * Math.log10(maxEnergy / windowLength);
}

/** Linear up to the threshold; above it, approaches the ceiling smoothly. */
function limitSample(sample: number): number {
  const excess = Math.abs(sample) - LIMITER_THRESHOLD;
  if (excess <= 0) {
    return sample;
  }
  const headroom = LIMITER_CEILING - LIMITER_THRESHOLD;
  return (
    Math.sign(sample) *
    (LIMITER_THRESHOLD + headroom * Math.tanh(excess / headroom))
  );
}

/** Removes DC and brings `signal` to the common loudness, under -1 dBFS. */
export function masterSignal(signal: Signal): Signal {
  const filtered = applyHighPass(signal, DC_CUTOFF_FREQUENCY);
  let output = filtered;
  let gain = 1;
  // Limiting lowers the loudness, so the gain is found iteratively.
  for (let iteration = 0; iteration < GAIN_ITERATION_COUNT; iteration++) {
    gain *= 10 ** ((TARGET_LOUDNESS_DB - measureLoudness(output)) / 20);
    output = filtered.map(sample => limitSample(sample * gain));
  }
  return output;
}
