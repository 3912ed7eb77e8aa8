export const SAMPLE_RATE = 44_100;

/** Mono samples at `SAMPLE_RATE`. Times are in seconds, frequencies in Hz. */
export type Signal = Float64Array;

/** A gain or a frequency as a function of the time since the signal started. */
export type Curve = (time: number) => number;

interface Track {
  signal: Signal;
  gain?: number;
  startTime?: number;
}

export function countSamples(duration: number): number {
  return Math.round(duration * SAMPLE_RATE);
}

/** Calls `getSample` once per sample, in order, so it may keep state. */
export function renderSignal(duration: number, getSample: Curve): Signal {
  return new Float64Array(countSamples(duration)).map((_, index) =>
    getSample(index / SAMPLE_RATE),
  );
}

export function applyEnvelope(signal: Signal, envelope: Curve): Signal {
  return signal.map((sample, index) => sample * envelope(index / SAMPLE_RATE));
}

/** The mix ends with the track that ends last. */
export function mixTracks(tracks: readonly Track[]): Signal {
  const endIndexes = tracks.map(
    ({ signal, startTime = 0 }) => countSamples(startTime) + signal.length,
  );
  const mix = new Float64Array(Math.max(...endIndexes));
  for (const { signal, gain = 1, startTime = 0 } of tracks) {
    const offset = countSamples(startTime);
    signal.forEach((sample, index) => {
      mix[offset + index] = (mix[offset + index] ?? 0) + sample * gain;
    });
  }
  return mix;
}
