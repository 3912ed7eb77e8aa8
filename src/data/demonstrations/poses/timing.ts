import type {
  Demonstration,
  Keyframe,
  Pose,
} from '../../../domain/figure/demonstration';

export const REVERSING_ON_MAT = {
  ground: 'mat',
  isReversing: true,
} satisfies Partial<Demonstration>;

export const HOLD_TIMING = {
  durationMs: 1600,
  holdMs: 2500,
} satisfies Keyframe;

/** Evenly timed keyframes for a circular movement. `createPose` receives 0 up to 2π. */
export function createCycle(
  durationMs: number,
  createPose: (radians: number) => Pose,
): Keyframe[] {
  const keyframeCount = 12;
  return Array.from({ length: keyframeCount }, (_, index) => ({
    ...createPose((2 * Math.PI * index) / keyframeCount),
    durationMs: durationMs / keyframeCount,
    isPassThrough: true,
  }));
}
