import type { Appearance } from './artwork/appearance';
import type { Demonstration } from './demonstration';
import { drawFrame } from './drawing/drawFrame';
import { createPicture, type Picture } from './drawing/picture';
import { createScene } from './drawing/scene';
import { transformOutline, type Shape, type Sprite } from './drawing/sprite';
import { getCyclicElement } from './geometry/arrays';
import { mergeBounds } from './geometry/outlines';
import { resolveKeyframe } from './solver/keyframes';
import { solveSkeleton } from './solver/solveSkeleton';
import { solveTransition } from './solver/solveTransition';
import { listTransitions } from './solver/transitions';

function flattenSprites(sprites: Sprite[], hasDetails: boolean): Shape[] {
  return sprites
    .filter(sprite => !sprite.isHidden)
    .flatMap(sprite =>
      sprite
        .createShapes()
        .filter(shape => hasDetails || !shape.isDetail)
        .map(shape => ({
          ...shape,
          outline: transformOutline(shape.outline, sprite.transform),
        })),
    );
}

function getKeyPoseIndex(demonstration: Demonstration): number {
  return demonstration.keyPoseIndex ?? demonstration.keyframes.length - 1;
}

/**
 * One picture per phase, all with the same bounds. Phase 1 is keyframe 1, and
 * phase 1.5 is halfway through the transition that follows it.
 */
export function drawStills(
  demonstration: Demonstration,
  appearance: Appearance,
  phases: readonly number[],
): Picture[] {
  const transitions = listTransitions(demonstration);
  const keyPoses = transitions.map(transition => transition.from);
  const scene = createScene(demonstration, appearance, keyPoses);
  const pictures = phases.map(phase => {
    const transition = getCyclicElement(transitions, Math.floor(phase));
    const skeleton = solveTransition(transition, phase % 1);
    const sprites = drawFrame(scene, skeleton, phase / transitions.length);
    return createPicture(flattenSprites(sprites, true));
  });
  const bounds = mergeBounds(pictures.map(picture => picture.bounds));
  return pictures.map(picture => ({ ...picture, bounds }));
}

/** Keyframe 0 and the key pose, or the last keyframe where `keyPoseIndex` is 0. */
export function drawStartAndEnd(
  demonstration: Demonstration,
  appearance: Appearance,
): Picture[] {
  const endIndex =
    getKeyPoseIndex(demonstration) || demonstration.keyframes.length - 1;
  return drawStills(demonstration, appearance, [0, endIndex]);
}

/** The key pose alone. It omits the ground, which would shrink the figure, and fine details. */
export function drawThumbnail(
  demonstration: Demonstration,
  appearance: Appearance,
): Picture {
  const index = getKeyPoseIndex(demonstration);
  const keyframe = getCyclicElement(demonstration.keyframes, index);
  const skeleton = solveSkeleton(resolveKeyframe(demonstration, keyframe));
  // From above, only the mat shows that the figure is lying down.
  const ground = demonstration.view === 'top' ? demonstration.ground : 'none';
  const scene = createScene({ ...demonstration, ground }, appearance, [
    skeleton,
  ]);
  const loopFraction = index / demonstration.keyframes.length;
  return createPicture(
    flattenSprites(drawFrame(scene, skeleton, loopFraction), false),
  );
}
