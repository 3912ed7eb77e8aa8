import type {
  Demonstration,
  Keyframe,
  LimbTarget,
  Pose,
} from '../../../domain/figure/demonstration';
import type { CategoryDemonstrations } from '../categoryDemonstrations';
import { createCycle } from '../poses/timing';
import {
  BICYCLE,
  CRANK,
  ELLIPTICAL,
  HELMET,
  ROWING_MACHINE,
  STATIONARY_BIKE,
} from './machineParts';

const MACHINE_SCENE = {
  fists: 'both',
  skippedChecks: { support: 'The seat or the pedals carry the body.' },
} satisfies Partial<Demonstration>;

const ROWING_LEGS_EXTENDED: Pose = {
  hip: [-15, 45],
  torso: 70,
  hands: { at: [59, 71] },
};
const ROWING_LAYBACK: Pose = {
  hip: [-17, 45],
  torso: 108,
  head: 10,
  hands: { at: [26, 73] },
};

function getPedalTarget(radians: number): LimbTarget {
  return {
    at: [CRANK[0] + 16 * Math.cos(radians), CRANK[1] - 16 * Math.sin(radians)],
    pitch: -18 + 10 * Math.cos(radians),
  };
}

function createPedalCycle(upperBody: Pose): Keyframe[] {
  return createCycle(1000, radians => ({
    hip: [0, 103],
    ...upperBody,
    rightFoot: getPedalTarget(radians),
    leftFoot: getPedalTarget(radians + Math.PI),
  }));
}

function getEllipticalPedalTarget(radians: number): LimbTarget {
  return { at: [12 + 22 * Math.cos(radians), 24 - 6 * Math.sin(radians)] };
}

function getEllipticalHandleTarget(radians: number): LimbTarget {
  return { at: [42 - 12 * Math.cos(radians), 139 - 4 * Math.cos(radians)] };
}

export const MACHINE_CARDIO_DEMONSTRATIONS = {
  cycling: {
    ...MACHINE_SCENE,
    keyPoseIndex: 1,
    equipment: [...BICYCLE, HELMET],
    keyframes: createPedalCycle({
      torso: 52,
      spine: 12,
      head: -30,
      hands: { at: [72, 104, 20] },
    }),
  },
  'stationary-bike': {
    ...MACHINE_SCENE,
    keyPoseIndex: 4,
    equipment: STATIONARY_BIKE,
    keyframes: createPedalCycle({
      torso: 66,
      spine: 10,
      head: -20,
      hands: { at: [70, 113, 20] },
    }),
  },
  'rowing-machine': {
    ...MACHINE_SCENE,
    keyPoseIndex: 3,
    equipment: ROWING_MACHINE,
    keyframes: [
      {
        hip: [24, 45],
        torso: 66,
        head: -16,
        hands: { at: [102, 70] },
        feet: { at: [78, 31], pitch: 42 },
        durationMs: 900,
        holdMs: 0,
      },
      { ...ROWING_LEGS_EXTENDED, durationMs: 450, isPassThrough: true },
      { ...ROWING_LAYBACK, durationMs: 250, isPassThrough: true },
      {
        ...ROWING_LAYBACK,
        hands: { at: [-10, 75], pole: [-1, -0.4, 0.3] },
        durationMs: 280,
        holdMs: 60,
      },
      { ...ROWING_LAYBACK, durationMs: 500, isPassThrough: true },
      { ...ROWING_LEGS_EXTENDED, durationMs: 500, isPassThrough: true },
    ],
  },
  elliptical: {
    ...MACHINE_SCENE,
    keyPoseIndex: 6,
    equipment: ELLIPTICAL,
    keyframes: createCycle(1400, radians => ({
      hip: [0, 109.5],
      torso: 87,
      rightHand: getEllipticalHandleTarget(radians),
      leftHand: getEllipticalHandleTarget(radians + Math.PI),
      rightFoot: getEllipticalPedalTarget(radians),
      leftFoot: getEllipticalPedalTarget(radians + Math.PI),
    })),
  },
} satisfies Partial<CategoryDemonstrations<'cardio'>>;
