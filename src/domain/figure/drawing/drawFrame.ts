import type { Layer } from '../equipment/equipmentItem';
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

  const layers: Layer[] = ['back', ...scene.partOrder, 'front'];
  return layers.flatMap(layer => spritesByLayer[layer] ?? []);
}
