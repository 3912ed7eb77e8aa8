// Keeps a floating-point result such as 28.999… from rounding down to 28.
const ROUNDING_TOLERANCE = 1e-9;

/** Rounds down, so that 100 means complete. `fraction` is from 0 to 1. */
export function getWholePercentage(fraction: number): number {
  return Math.floor(100 * fraction + ROUNDING_TOLERANCE);
}

/** Both bounds are inclusive. */
export function isIntegerInRange(
  value: unknown,
  minimum: number,
  maximum: number,
): boolean {
  return (
    typeof value === 'number' &&
    Number.isInteger(value) &&
    value >= minimum &&
    value <= maximum
  );
}

export function clampNumber(
  value: number,
  minimum: number,
  maximum: number,
): number {
  return Math.max(minimum, Math.min(maximum, value));
}

export function interpolateNumber(
  from: number,
  to: number,
  progress: number,
): number {
  return from + (to - from) * progress;
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values: readonly number[]): number {
  return sumValues(values) / values.length;
}
