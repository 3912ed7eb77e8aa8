import type { Curve } from './signal';

// Bound once: a global lookup per sample is slow inside a Jest sandbox.
const { cos, exp, min, PI } = Math;

/** A raised cosine from 0 at `time` 0 to 1 at `rampTime` and after. */
function getRampGain(time: number, rampTime: number): number {
  return 0.5 - 0.5 * cos(PI * min(time / rampTime, 1));
}

/** `decayTime` is the time constant: the gain falls by 8.7 dB in that time. */
export function createDecayEnvelope(
  attackTime: number,
  decayTime: number,
): Curve {
  return time => getRampGain(time, attackTime) * exp(-time / decayTime);
}

/** The release ends at `duration`. */
export function createSustainEnvelope(
  attackTime: number,
  releaseTime: number,
  duration: number,
): Curve {
  return time =>
    getRampGain(time, attackTime) * getRampGain(duration - time, releaseTime);
}

/** Approaches `endFrequency` exponentially with time constant `glideTime`. */
export function createGlide(
  startFrequency: number,
  endFrequency: number,
  glideTime: number,
): Curve {
  return time =>
    endFrequency + (startFrequency - endFrequency) * exp(-time / glideTime);
}
