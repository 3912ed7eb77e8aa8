import { darkenColor } from '../artwork/colorMixing';
import type { Limb } from '../solver/anatomy';
import type { Skeleton } from '../solver/solveSkeleton';
import { drawBone } from './drawBone';
import { drawFoot, drawHand } from './drawExtremities';
import type { Scene } from './scene';
import type { Sprite } from './sprite';

/** In profile a sleeve lies over the top, and needs its own shade to show. */
const PROFILE_SLEEVE_SHADE = 0.14;

export function drawUpperLimb(
  scene: Scene,
  skeleton: Skeleton,
  limb: Limb,
): Sprite[] {
  const { root, middle } = skeleton.limbs[limb.name];
  const { body } = scene.appearance;
  const palette = scene.sidePalettes[limb.side];
  return drawBone(scene, {
    start: root.position,
    end: middle.position,
    length: limb.upperLength,
    style: limb.isArm ? body.upperArm : body.thigh,
    skinColor: palette.skin,
    garmentColor: limb.isArm
      ? darkenColor(palette.top, scene.profileSign ? PROFILE_SLEEVE_SHADE : 0)
      : palette.bottom,
  });
}

export function drawLowerLimb(
  scene: Scene,
  skeleton: Skeleton,
  limb: Limb,
): Sprite[] {
  const { middle, end } = skeleton.limbs[limb.name];
  const { body } = scene.appearance;
  const palette = scene.sidePalettes[limb.side];
  return drawBone(scene, {
    start: middle.position,
    end: end.position,
    length: limb.lowerLength,
    style: limb.isArm ? body.forearm : body.shin,
    skinColor: palette.skin,
    garmentColor: palette.bottom,
  }).concat(
    limb.isArm
      ? drawHand(scene, skeleton, limb)
      : drawFoot(scene, skeleton, limb),
  );
}
