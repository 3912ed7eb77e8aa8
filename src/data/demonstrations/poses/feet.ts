import type { LimbTarget } from '../../../domain/figure/demonstration';
import {
  addVector,
  getDirection,
} from '../../../domain/figure/geometry/vectors';

const HEEL_TO_BALL = 16;

/** A foot whose heel is on the floor at `heelX`, with its toes raised by `pitch`. */
export function getHeelTarget(heelX: number, pitch: number): LimbTarget {
  const [x, y] = addVector([heelX, 0, 0], getDirection(pitch), HEEL_TO_BALL);
  return { at: [x, y], pitch };
}
