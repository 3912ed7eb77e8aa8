import type { Keyframes, Range } from '../../data/touchEffects/types';

export function interpolateRange(range: Range, fraction: number): number {
  'worklet';
  return range[0] + (range[1] - range[0]) * fraction;
}

/** `fraction` must be from 0 to 1. */
export function interpolateKeyframes(
  keyframes: Keyframes,
  fraction: number,
): number {
  'worklet';
  const position = fraction * (keyframes.length - 1);
  const index = Math.floor(position);
  const start = keyframes[index] ?? 0;
  return interpolateRange(
    [start, keyframes[index + 1] ?? start],
    position - index,
  );
}
