import { getMaterialColor } from '../artwork/palette';
import { resolveAnchor } from '../equipment/anchors';
import { convertToRadians } from '../geometry/angles';
import { createFractions } from '../geometry/arrays';
import type { OutlinePoint } from '../geometry/outlines';
import { getDistance } from '../geometry/vectors';
import type { Skeleton } from '../solver/solveSkeleton';
import { createCurve } from './drawPrimitives';
import { projectVector, type Scene } from './scene';
import { createTransform, type Sprite } from './sprite';

const ROPE_SIZE = { halfWidth: 36, height: 100 };

/** `oscillation` is 1 with the rope overhead and -1 with it under the feet. */
export function drawJumpRope(
  scene: Scene,
  skeleton: Skeleton,
  oscillation: number,
): Sprite {
  const { rightHand, leftHand } = skeleton.joints;
  const { position } = resolveAnchor(skeleton, { joint: 'hands' });
  const halfWidth = getDistance(rightHand.position, leftHand.position) / 2;
  const sign = oscillation < 0 ? -1 : 1;
  const getPoint = (fraction: number): OutlinePoint => {
    const radians = convertToRadians(fraction * 180);
    const bulge = 1 + 0.25 * Math.sin(radians);
    return [
      ROPE_SIZE.halfWidth * Math.cos(radians) * bulge,
      sign * ROPE_SIZE.height * Math.sin(radians),
    ];
  };
  return {
    transform: createTransform(
      projectVector(scene, position),
      0,
      halfWidth / ROPE_SIZE.halfWidth,
      Math.abs(oscillation),
    ),
    variant: sign,
    createShapes: () => [
      createCurve(
        createFractions(12).map(getPoint),
        getMaterialColor('metal', scene.palette),
        1.6,
      ),
    ],
  };
}
