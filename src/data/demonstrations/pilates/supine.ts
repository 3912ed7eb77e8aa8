import type {
  Keyframe,
  LimbAngles,
  Pose,
} from '../../../domain/figure/demonstration';
import type { CategoryDemonstrations } from '../categoryDemonstrations';
import {
  BRIDGE_BOTTOM,
  CURLED_TRUNK,
  SUPINE,
  SUPINE_CHEST_PINNED,
} from '../poses/floor';
import { createCycle, REVERSING_ON_MAT } from '../poses/timing';

function createPointedLeg(angle: number, flexion = 0): LimbAngles {
  return { angle, spread: -2, flexion, endFlexion: -55 };
}

const CHEST_LIFT: Pose = { ...SUPINE, ...CURLED_TRUNK, head: 18 };

const HAND_ON_SHIN: LimbAngles = {
  angle: 0,
  spread: 14,
  rotation: -25,
  flexion: 56,
  endFlexion: -25,
};

const SCISSORS_RELEASE: Keyframe = {
  hands: { angle: 30, rotation: -15, flexion: 30 },
  rightFoot: createPointedLeg(98),
  durationMs: 220,
  holdMs: 0,
};

const SCISSORS_PULL: Keyframe = {
  ...SCISSORS_RELEASE,
  hands: { angle: 20, rotation: -12, flexion: 70 },
  rightFoot: createPointedLeg(110),
};

const LEGS_OVERHEAD: Pose = {
  pin: { joint: 'chest', at: [-49, 11.5] },
  torso: 240,
  spine: 66,
  head: 34,
  hands: { ...SUPINE.hands, angle: -13, flexion: 11 },
  feet: createPointedLeg(180),
};

const HIPS_LIFTING: Keyframe = {
  torso: 204,
  spine: 44,
  head: 4,
  feet: createPointedLeg(145),
  isPassThrough: true,
};

export const SUPINE_PILATES_DEMONSTRATIONS = {
  hundred: {
    ...REVERSING_ON_MAT,
    keyframes: [
      {
        ...CHEST_LIFT,
        hands: { angle: -14, spread: 5 },
        feet: createPointedLeg(42),
        holdMs: 0,
      },
      { hands: { angle: 2, spread: 5 }, durationMs: 280, holdMs: 0 },
    ],
  },
  'roll-up': {
    ...REVERSING_ON_MAT,
    keyPoseIndex: 2,
    keyframes: [
      { ...SUPINE, hands: { angle: 172 }, holdMs: 400 },
      {
        torso: 172,
        spine: 22,
        head: 28,
        hands: { angle: 65 },
        isPassThrough: true,
      },
      {
        torso: 125,
        spine: 72,
        head: 20,
        hands: { angle: -5 },
        isPassThrough: true,
      },
      {
        torso: 60,
        spine: 80,
        head: 8,
        hands: { angle: -14 },
        feet: { ...SUPINE.feet, endFlexion: 5 },
        durationMs: 1300,
        holdMs: 400,
      },
    ],
  },
  'single-leg-circles': {
    view: { yaw: 38, pitch: 20 },
    ground: 'mat',
    keyPoseIndex: 9,
    keyframes: createCycle(2600, radians => ({
      ...SUPINE,
      rightFoot: {
        ...createPointedLeg(74 + 16 * Math.cos(radians)),
        spread: -17 * Math.sin(radians),
      },
    })),
  },
  'single-leg-stretch': {
    ...REVERSING_ON_MAT,
    keyPoseIndex: 0,
    keyframes: [
      {
        ...CHEST_LIFT,
        hands: HAND_ON_SHIN,
        rightFoot: createPointedLeg(116, 118),
        leftFoot: createPointedLeg(22),
        holdMs: 300,
      },
      {
        rightFoot: createPointedLeg(22),
        leftFoot: createPointedLeg(116, 118),
        arc: { rightHand: 8, leftHand: 8 },
        durationMs: 850,
        holdMs: 300,
      },
    ],
  },
  'double-leg-stretch': {
    ground: 'mat',
    keyPoseIndex: 1,
    keyframes: [
      {
        ...CHEST_LIFT,
        hands: HAND_ON_SHIN,
        feet: createPointedLeg(116, 118),
        durationMs: 700,
        holdMs: 400,
      },
      {
        hands: { angle: 142 },
        feet: createPointedLeg(36),
        durationMs: 1100,
        holdMs: 400,
      },
      {
        hands: { angle: 75, spread: 75 },
        feet: createPointedLeg(70, 52),
        durationMs: 700,
        isPassThrough: true,
      },
    ],
  },
  'pelvic-curl': {
    ...REVERSING_ON_MAT,
    keyframes: [
      { ...BRIDGE_BOTTOM, holdMs: 500 },
      { torso: 190, spine: 22, pelvicTilt: 16, isPassThrough: true },
      { torso: 207, pelvicTilt: 6, head: 36, durationMs: 1200, holdMs: 900 },
    ],
  },
  'toe-taps': {
    ground: 'mat',
    isAlternating: true,
    keyframes: [
      { ...SUPINE, feet: createPointedLeg(90, 90) },
      { rightFoot: createPointedLeg(44, 90) },
    ],
  },
  scissors: {
    ground: 'mat',
    isAlternating: true,
    keyframes: [
      {
        ...CHEST_LIFT,
        ...SCISSORS_RELEASE,
        leftFoot: createPointedLeg(18),
        durationMs: 800,
      },
      SCISSORS_PULL,
      SCISSORS_RELEASE,
      SCISSORS_PULL,
    ],
  },
  teaser: {
    ...REVERSING_ON_MAT,
    keyframes: [
      { ...SUPINE, hands: { angle: 160 }, feet: createPointedLeg(45) },
      {
        ...CHEST_LIFT,
        hands: { angle: 40 },
        feet: createPointedLeg(45),
        isPassThrough: true,
      },
      { torso: 124, spine: 8, head: 12, hands: { angle: 28 }, holdMs: 900 },
    ],
  },
  'roll-over': {
    ground: 'mat',
    keyPoseIndex: 2,
    keyframes: [
      { ...SUPINE_CHEST_PINNED, feet: createPointedLeg(90), holdMs: 400 },
      HIPS_LIFTING,
      LEGS_OVERHEAD,
      { ...LEGS_OVERHEAD, feet: { angle: 180, spread: 10 }, durationMs: 600 },
      { ...HIPS_LIFTING, feet: { angle: 150, spread: 10 }, durationMs: 1600 },
    ],
  },
} satisfies Partial<CategoryDemonstrations<'pilates'>>;
