import type {
  DrawableItem,
  Dumbbells,
  Layer,
} from '../equipment/equipmentItem';
import { toRadians } from '../geometry/angles';
import { ARMS, type Limb } from '../solver/anatomy';
import type { Skeleton } from '../solver/solveSkeleton';
import { resolveAnchor } from '../equipment/anchors';
import {
  drawBarbell,
  drawDumbbell,
  drawJumpRope,
  drawKettlebell,
} from './drawHeldEquipment';
import { drawArrow, drawBar, drawDisc, drawPolygon } from './drawPrimitives';
import type { Scene } from './scene';
import type { Sprite } from './sprite';

type LayeredSprites = readonly [layer: Layer, sprites: Sprite[]];

function getNearArm(scene: Scene): Limb {
  return scene.profileSign < 0 ? ARMS[1] : ARMS[0];
}

/** The layer of an item in both hands: behind each hand that shows, and over the body. */
function getGripLayer(scene: Scene): Layer {
  if (scene.profileSign !== 0) {
    return getNearArm(scene).upperPart;
  }
  const forearms = ARMS.map(arm => arm.lowerPart);
  return scene.partOrder.find(part => forearms.includes(part)) ?? 'front';
}

function layerDumbbells(
  scene: Scene,
  skeleton: Skeleton,
  item: Dumbbells,
): LayeredSprites[] {
  const { heldBy, layer } = item;
  const isShared = heldBy === 'shared';
  const arms = isShared
    ? [getNearArm(scene)]
    : ARMS.filter(arm => !heldBy || arm.side === heldBy);
  return arms.flatMap((arm): LayeredSprites[] => {
    const grip = resolveAnchor(skeleton, {
      joint: isShared ? 'hands' : arm.name,
      isRotating: true,
    });
    const { farPlate, handle, nearPlate } = drawDumbbell(scene, grip, item);
    const overHand =
      scene.partOrder[scene.partOrder.indexOf(arm.lowerPart) + 1] ?? 'front';
    return [
      [layer ?? arm.lowerPart, [handle, ...farPlate]],
      [layer ?? overHand, nearPlate],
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
  const oscillation = Math.cos(toRadians(loopFraction * 360));
  switch (item.type) {
    case 'bar':
      return [
        [item.layer ?? 'back', [drawBar(scene, skeleton, item, oscillation)]],
      ];
    case 'disc':
      return [[item.layer ?? 'back', [drawDisc(scene, skeleton, item)]]];
    case 'polygon':
      return [[item.layer ?? 'back', [drawPolygon(scene, skeleton, item)]]];
    case 'arrow':
      return [['front', [drawArrow(scene, item)]]];
    case 'jumpRope':
      return [['back', [drawJumpRope(scene, skeleton, oscillation)]]];
    case 'kettlebell':
      return [
        [item.layer ?? getGripLayer(scene), [drawKettlebell(scene, skeleton)]],
      ];
    case 'dumbbells':
      return layerDumbbells(scene, skeleton, item);
    case 'barbell': {
      const { farPlate, handle, nearPlate } = drawBarbell(
        scene,
        skeleton,
        item,
      );
      return [
        [item.layer ?? getGripLayer(scene), [handle]],
        [scene.profileSign === 0 ? 'front' : 'back', farPlate],
        ['front', nearPlate],
      ];
    }
  }
}
