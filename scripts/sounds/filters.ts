import { SAMPLE_RATE, type Signal } from './signal';

type Coefficients = readonly [number, number, number];

/** A biquad in the notation of Bristow-Johnson's Audio EQ Cookbook. */
function applyBiquad(
  signal: Signal,
  frequency: number,
  qFactor: number,
  getNumerator: (cosine: number, alpha: number) => Coefficients,
): Signal {
  const omega = (2 * Math.PI * frequency) / SAMPLE_RATE;
  const cosine = Math.cos(omega);
  const alpha = Math.sin(omega) / (2 * qFactor);
  const [b0, b1, b2] = getNumerator(cosine, alpha);
  const [a0, a1, a2] = [1 + alpha, -2 * cosine, 1 - alpha];
  let [x1, x2, y1, y2] = [0, 0, 0, 0];
  return signal.map(x0 => {
    const y0 = (b0 * x0 + b1 * x1 + b2 * x2 - a1 * y1 - a2 * y2) / a0;
    [x2, x1, y2, y1] = [x1, x0, y1, y0];
    return y0;
  });
}

export function applyHighPass(signal: Signal, cutoffFrequency: number): Signal {
  return applyBiquad(signal, cutoffFrequency, Math.SQRT1_2, cosine => [
    (1 + cosine) / 2,
    -(1 + cosine),
    (1 + cosine) / 2,
  ]);
}

/** The gain at `centerFrequency` is 1. A higher `qFactor` narrows the band. */
export function applyBandPass(
  signal: Signal,
  centerFrequency: number,
  qFactor: number,
): Signal {
  return applyBiquad(signal, centerFrequency, qFactor, (_, alpha) => [
    alpha,
    0,
    -alpha,
  ]);
}
