const STAGGER_INTERVAL_MS = 90;
/** Shortens the interval when many plates move, as after a typed goal change. */
const MAX_STAGGER_DURATION_MS = 450;

interface PlateTransition {
  fromCount: number;
  toCount: number;
}

/** Returns the time until every moving plate has started, when the collar follows. */
export function calculateStaggerDuration({
  fromCount,
  toCount,
}: PlateTransition): number {
  return Math.min(
    MAX_STAGGER_DURATION_MS,
    Math.abs(toCount - fromCount) * STAGGER_INTERVAL_MS,
  );
}

/** Plates load innermost first and unload outermost first. A static plate has no delay. */
export function calculatePlateDelay(
  plateIndex: number,
  transition: PlateTransition,
): number {
  const { fromCount, toCount } = transition;
  const movingCount = Math.abs(toCount - fromCount);
  const staggerIndex =
    toCount > fromCount ? plateIndex - fromCount : fromCount - 1 - plateIndex;
  const isMoving = staggerIndex >= 0 && staggerIndex < movingCount;

  return isMoving
    ? (staggerIndex * calculateStaggerDuration(transition)) / movingCount
    : 0;
}
