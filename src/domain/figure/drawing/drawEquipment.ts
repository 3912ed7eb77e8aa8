import type {
  DrawableItem,
  Dumbbells,
  Layer,
} from '../equipment/equipmentItem';
import { convertToRadians } from '../geometry/angles';
import { ARMS } from '../solver/anatomy';
import { isFist } from '../solver/keyframes';
import type { Skeleton } from '../solver/solveSkeleton';
import { drawHand } from './drawExtremities';
import { drawBarbell, drawDumbbell, drawKettlebell } from './drawHeldEquipment';
import { drawJumpRope } from './drawJumpRope';
import { drawArrow, drawBar, drawDisc, drawPolygon } from './drawPrimitives';
import type { Scene } from './scene';
import type { Sprite } from './sprite';

type LayeredSprites = readonly [layer: Layer, sprites: Sprite[]];

/** The layer of an item in both hands: over the body and behind the near arm. */
const GRIP_LAYER = 'rightUpperArm';

/** A second copy of the far hand, which closes over a bar that covers its arm. */
function drawFarHand(scene: Scene, skeleton: Skeleton): Sprite {
  return drawHand(scene, skeleton, ARMS[1]);
}

function drawDumbbells(
  scene: Scene,
  skeleton: Skeleton,
  item: Dumbbells,
): LayeredSprites[] {
  const arms = ARMS.filter(arm => isFist(skeleton.pose, arm));
  return arms.flatMap((arm): LayeredSprites[] => {
    const grip = skeleton.joints[arm.name];
    const { farPlate, handle, nearPlate } = drawDumbbell(scene, grip, item);
    const nearPlateLayer =
      scene.partOrder[scene.partOrder.indexOf(arm.lowerPart) + 1] ?? 'front';
    return [
      [arm.lowerPart, [handle, ...farPlate]],
      [nearPlateLayer, nearPlate],
    ];
  });
}

/** `loopFraction` is the position in the loop, from 0 to 1. */
export function drawEquipmentItem(
  scene: Scene,
  skeleton: Skeleton,
  item: DrawableItem,
  loopFraction: number,
): LayeredSprites[] {
  const oscillation = Math.cos(convertToRadians(loopFraction * 360));
  switch (item.type) {
    case 'bar': {
      const bar = drawBar(scene, skeleton, item, oscillation);
      const hands = item.isGripped ? [drawFarHand(scene, skeleton)] : [];
      return [[item.layer ?? 'back', [bar, ...hands]]];
    }
    case 'disc':
      return [[item.layer ?? 'back', [drawDisc(scene, skeleton, item)]]];
    case 'polygon':
      return [[item.layer ?? 'back', [drawPolygon(scene, skeleton, item)]]];
    case 'arrow':
      return [['front', [drawArrow(scene, item)]]];
    case 'jumpRope':
      return [['back', [drawJumpRope(scene, skeleton, oscillation)]]];
    case 'kettlebell':
      return [[GRIP_LAYER, [drawKettlebell(scene, skeleton)]]];
    case 'dumbbells':
      return drawDumbbells(scene, skeleton, item);
    case 'barbell': {
      const { farPlate, handle, nearPlate } = drawBarbell(
        scene,
        skeleton,
        item,
      );
      return [
        [item.layer ?? GRIP_LAYER, [handle, drawFarHand(scene, skeleton)]],
        ['back', farPlate],
        ['front', nearPlate],
      ];
    }
  }
}
