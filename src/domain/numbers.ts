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
