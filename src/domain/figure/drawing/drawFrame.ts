import type { Layer } from '../equipment/equipmentItem';
import { getCyclicElement } from '../geometry/arrays';
import { LIMBS } from '../solver/anatomy';
import type { Skeleton } from '../solver/solveSkeleton';
import { drawEquipmentItem } from './drawEquipment';
import { drawHead } from './drawHead';
import { drawLowerLimb, drawUpperLimb } from './drawLimb';
import { drawTorso } from './drawTorso';
import type { Scene } from './scene';
import type { Sprite } from './sprite';

/** The sprites of one frame, from back to front. */
export function drawFrame(
  scene: Scene,
  skeleton: Skeleton,
  loopFraction: number,
): Sprite[] {
  const spritesByLayer: Partial<Record<Layer, Sprite[]>> = {};
  const addSprites = (layer: Layer, sprites: Sprite[]): void => {
    spritesByLayer[layer] = spritesByLayer[layer]?.concat(sprites) ?? sprites;
  };

  scene.equipment
    .flatMap(item => drawEquipmentItem(scene, skeleton, item, loopFraction))
    .forEach(layeredSprites => addSprites(...layeredSprites));
  addSprites('torso', drawTorso(scene, skeleton.trunk));
  addSprites('head', [drawHead(scene, skeleton.trunk.head)]);
  for (const limb of LIMBS) {
    addSprites(limb.upperPart, drawUpperLimb(scene, skeleton, limb));
    addSprites(limb.lowerPart, drawLowerLimb(scene, skeleton, limb));
  }

  const listSprites = (layer: Layer, isHidden = false): Sprite[] =>
    (spritesByLayer[layer] ?? []).map(sprite =>
      isHidden ? { ...sprite, isHidden } : sprite,
    );
  // Every frame lists the same sprites, so an index whose part changes lists both and hides one.
  const isSecondHalf = loopFraction >= 0.5;
  const partSprites = scene.partOrder.flatMap((part, index) => {
    const secondHalfPart = getCyclicElement(scene.secondHalfPartOrder, index);
    return part === secondHalfPart
      ? listSprites(part)
      : [
          ...listSprites(part, isSecondHalf),
          ...listSprites(secondHalfPart, !isSecondHalf),
        ];
  });
  return [...listSprites('back'), ...partSprites, ...listSprites('front')];
}
