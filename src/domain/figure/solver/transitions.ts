import type { Demonstration, Keyframe } from '../demonstration';
import { getCyclicElement } from '../geometry/arrays';
import { mapLimbs } from './anatomy';
import { mirrorName, mirrorPose, resolveKeyframe } from './keyframes';
import { solveSkeleton, type Skeleton } from './solveSkeleton';

export interface Transition {
  from: Skeleton;
  to: Skeleton;
  /** Indices in `Demonstration.keyframes`. */
  fromIndex: number;
  toIndex: number;
  arc: NonNullable<Keyframe['arc']>;
  durationMs: number;
  /** The pause after the transition. */
  holdMs: number;
  easesIn: boolean;
  easesOut: boolean;
}

interface Step {
  index: number;
  keyframe: Keyframe;
  skeleton: Skeleton;
  isMirrored: boolean;
}

const DEFAULT_DURATION_MS = 1000;
const DEFAULT_HOLD_MS = 150;

export function solveKeyframes(demonstration: Demonstration): Skeleton[] {
  return demonstration.keyframes.map(keyframe =>
    solveSkeleton(resolveKeyframe(demonstration, keyframe)),
  );
}

function listSteps(demonstration: Demonstration): Step[] {
  const forwardSteps = solveKeyframes(demonstration).map((skeleton, index) => ({
    index,
    keyframe: getCyclicElement(demonstration.keyframes, index),
    skeleton,
    isMirrored: false,
  }));
  const steps = demonstration.isReversing
    ? [...forwardSteps, ...forwardSteps.slice(1, -1).reverse()]
    : forwardSteps;
  if (!demonstration.isAlternating) {
    return steps;
  }
  const mirroredSteps = steps.map(step => ({
    ...step,
    skeleton: solveSkeleton(mirrorPose(step.skeleton.pose)),
    isMirrored: true,
  }));
  return [...steps, ...mirroredSteps];
}

/** One loop of the movement. */
export function listTransitions(demonstration: Demonstration): Transition[] {
  const steps = listSteps(demonstration);
  return steps.map((from, stepIndex) => {
    const to = getCyclicElement(steps, stepIndex + 1);
    const isReturning = demonstration.isReversing && to.index < from.index;
    const { arc = {}, durationMs = DEFAULT_DURATION_MS } = isReturning
      ? from.keyframe
      : to.keyframe;
    const easesOut = !to.keyframe.isPassThrough;
    return {
      from: from.skeleton,
      to: to.skeleton,
      fromIndex: from.index,
      toIndex: to.index,
      arc: from.isMirrored
        ? { ...arc, ...mapLimbs(limb => arc[mirrorName(limb.name)]) }
        : arc,
      durationMs,
      holdMs: to.keyframe.holdMs ?? (easesOut ? DEFAULT_HOLD_MS : 0),
      easesIn: !from.keyframe.isPassThrough,
      easesOut,
    };
  });
}
