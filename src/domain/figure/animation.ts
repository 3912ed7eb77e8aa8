import { clampNumber } from '../numbers';
import type { Appearance } from './artwork/appearance';
import type { Demonstration } from './demonstration';
import { drawFrame } from './drawing/drawFrame';
import { createPicture, type Picture } from './drawing/picture';
import { createScene } from './drawing/scene';
import {
  transformOutline,
  type Sprite,
  type Transform,
} from './drawing/sprite';
import { wrapAngle } from './geometry/angles';
import { createFractions, getCyclicElement } from './geometry/arrays';
import {
  getBounds,
  listCorners,
  mergeBounds,
  type Bounds,
} from './geometry/outlines';
import { getDistance } from './geometry/vectors';
import { createTrack, type TimelineStep, type Track } from './playback';
import type { JointName } from './solver/anatomy';
import { solveTransition } from './solver/solveTransition';
import { listTransitions, type Transition } from './solver/transitions';

/** A picture that is drawn once, and its movement. */
export interface AnimationLayer {
  picture: Picture;
  track: Track;
  /** Encloses the picture in every frame that shows it. */
  sweptBounds: Bounds;
}

export interface FigureAnimation {
  /** From back to front. */
  layers: AnimationLayer[];
  timeline: TimelineStep[];
  durationMs: number;
  /** Encloses the whole movement. */
  bounds: Bounds;
}

/** Playback blends frames linearly, which parts the joints by under 1 cm at this spacing. */
const CENTIMETRES_PER_FRAME = 10;
const MIN_FRAME_COUNT = 2;
const MIN_ARC_FRAME_COUNT = 6;
const MAX_FRAME_COUNT = 12;
// Either amount of work takes about 10 ms without a JIT.
const FRAMES_PER_SLICE = 16;
const TRANSFORMS_PER_SLICE = 800;

function countFrames({ from, to, arc, durationMs }: Transition): number {
  if (durationMs === 0) {
    return 1;
  }
  const distances = (Object.keys(from.joints) as JointName[]).map(name =>
    getDistance(from.joints[name].position, to.joints[name].position),
  );
  return clampNumber(
    Math.ceil(Math.max(...distances) / CENTIMETRES_PER_FRAME) + 1,
    Object.values(arc).some(Boolean) ? MIN_ARC_FRAME_COUNT : MIN_FRAME_COUNT,
    MAX_FRAME_COUNT,
  );
}

/** Removes the jumps of 360 degrees, which blending would play as a spin. */
function unwrapAngles(sprites: readonly Sprite[]): Transform[] {
  let angle = 0;
  return sprites.map(({ transform }) => {
    angle = wrapAngle(transform.angle, angle);
    return angle === transform.angle ? transform : { ...transform, angle };
  });
}

/** One layer per picture that the sprite shows. `sprites` is one sprite in every frame. */
function createLayers(sprites: readonly Sprite[]): AnimationLayer[] {
  const spritesByVariant = new Map<Sprite['variant'], Sprite>();
  for (const sprite of sprites) {
    if (!sprite.isHidden) {
      spritesByVariant.set(sprite.variant, sprite);
    }
  }
  const transforms = unwrapAngles(sprites);
  return [...spritesByVariant.values()].map(({ variant, createShapes }) => {
    const picture = createPicture(createShapes());
    const visibility = sprites.map(
      sprite => !sprite.isHidden && sprite.variant === variant,
    );
    const corners = listCorners(picture.bounds);
    const sweptPoints = transforms
      .filter((_, frameIndex) => visibility[frameIndex])
      .flatMap(transform => transformOutline(corners, transform));
    return {
      picture,
      track: createTrack(transforms, visibility),
      sweptBounds: getBounds(sweptPoints, 0),
    };
  });
}

/**
 * Solves every frame of one loop; the last repeats the first pose. It yields
 * between slices of work, so that the caller can spread them over several tasks.
 */
export function* sampleAnimation(
  demonstration: Demonstration,
  appearance: Appearance,
): Generator<void, FigureAnimation> {
  const transitions = listTransitions(demonstration);
  const keyPoses = transitions.map(transition => transition.from);
  const scene = createScene(demonstration, appearance, keyPoses);

  const firstFrame = drawFrame(scene, getCyclicElement(keyPoses, 0), 0);
  const frames = [firstFrame];
  const timeline: TimelineStep[] = [];
  let startMs = 0;
  for (const [index, transition] of transitions.entries()) {
    const { durationMs, holdMs, easesIn, easesOut } = transition;
    const frameCount = countFrames(transition);
    const startFrame = frames.length - 1;
    timeline.push({
      startMs,
      durationMs,
      startFrame,
      frameCount,
      easesIn,
      easesOut,
    });
    startMs += durationMs + holdMs;
    for (const progress of createFractions(frameCount).slice(1)) {
      const loopFraction = (index + progress) / transitions.length;
      frames.push(
        drawFrame(scene, solveTransition(transition, progress), loopFraction),
      );
      if (frames.length % FRAMES_PER_SLICE === 0) {
        yield;
      }
    }
  }

  const layers: AnimationLayer[] = [];
  const spritesPerSlice = Math.ceil(TRANSFORMS_PER_SLICE / frames.length);
  for (const spriteIndex of firstFrame.keys()) {
    if (spriteIndex % spritesPerSlice === 0) {
      yield;
    }
    const sprites = frames.map(frame => getCyclicElement(frame, spriteIndex));
    layers.push(...createLayers(sprites));
  }
  return {
    layers,
    timeline,
    durationMs: startMs,
    bounds: mergeBounds(layers.map(layer => layer.sweptBounds)),
  };
}
