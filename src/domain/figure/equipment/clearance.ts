import type { Vector } from '../geometry/vectors';
import type { Solid } from './solids';

/** Height of `point` over the floor or the solid under it; negative inside either. */
export function getClearance(solids: readonly Solid[], point: Vector): number {
  let surfaceHeight = 0;
  for (const { minimum, maximum } of solids) {
    const isOverSolid =
      point[0] >= minimum[0] &&
      point[0] <= maximum[0] &&
      point[2] >= minimum[2] &&
      point[2] <= maximum[2] &&
      point[1] >= minimum[1];
    if (isOverSolid) {
      surfaceHeight = Math.max(surfaceHeight, maximum[1]);
    }
  }
  return point[1] - surfaceHeight;
}
