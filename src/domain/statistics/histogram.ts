import type { HourReps } from '../daySummary';

export const HOURS_PER_DAY = 24;

export function createHistogram(binCount: number): number[] {
  return new Array<number>(binCount).fill(0);
}

export function addHourReps(
  histogram: number[],
  repsByHour: readonly HourReps[],
): void {
  // Destructuring a tuple allocates an iterator, which is slow without a JIT.
  for (let index = 0; index < repsByHour.length; index += 1) {
    const hourReps = repsByHour[index]!;
    histogram[hourReps[0]]! += hourReps[1];
  }
}

/** The first of the highest bins, or `null` if every bin is 0. */
export function findPeakIndex(histogram: readonly number[]): number | null {
  const maxValue = Math.max(...histogram);
  return maxValue > 0 ? histogram.indexOf(maxValue) : null;
}
