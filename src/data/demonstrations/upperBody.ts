import type { Keyframe, LimbTarget } from '../../domain/figure/demonstration';
import type { EquipmentItem } from '../../domain/figure/equipment/equipmentItem';
import {
  createCycle,
  HAND_ON_HIP,
  HIGH_PLANK,
  PRONE,
  STANDING,
} from './basePoses';
import type { CategoryDemonstrations } from './categoryDemonstrations';
import { PULL_UP_DEMONSTRATIONS } from './upperBodyPullUps';
import { PUSH_UP_DEMONSTRATIONS } from './upperBodyPushUps';

const SHOULDER_OFFSET = 17;
/** From shoulder to wrist, just short of a straight elbow. */
const ARM_REACH = 55.9;

const RIGHT_HAND_STEP = {
  durationMs: 500,
  holdMs: 0,
  arc: { rightHand: 5 },
} satisfies Keyframe;
const LEFT_HAND_STEP = {
  ...RIGHT_HAND_STEP,
  arc: { leftHand: 5 },
} satisfies Keyframe;

/** Toes on a wall at x = -7. The foot rotates as the body inverts. */
function createWallFoothold(height: number, pitch: number): LimbTarget {
  return { at: [-3, height], pitch };
}

/** One forward circle of both wrists, with `radius` in centimetres. */
function createArmCircle(radius: number): Keyframe[] {
  const outwardOffset =
    SHOULDER_OFFSET + Math.sqrt(ARM_REACH ** 2 - radius ** 2);
  return createCycle(900, radians => ({
    ...STANDING,
    hands: {
      relativeTo: 'chest',
      at: [
        radius * Math.sin(radians),
        radius * Math.cos(radians),
        outwardOffset,
      ],
      pole: [-1, 0, 0],
    },
  }));
}

function createArmCircleArrow(z: number): EquipmentItem {
  return {
    type: 'arrow',
    points: [
      [-22, 142, z],
      [-16, 158, z],
      [0, 164, z],
      [16, 158, z],
      [22, 142, z],
      [16, 126, z],
      [0, 120, z],
      [-14, 125, z],
    ],
  };
}

export const UPPER_BODY_DEMONSTRATIONS: CategoryDemonstrations<'upperBody'> = {
  ...PUSH_UP_DEMONSTRATIONS,
  ...PULL_UP_DEMONSTRATIONS,
  'bench-dips': {
    equipment: [{ type: 'bench', x: -48, width: 50, height: 42, depth: 60 }],
    keyframes: [
      {
        hip: [16, 52],
        torso: 104,
        head: 12,
        hands: { at: [-9, 42, 20] },
        feet: { at: [80, 0] },
      },
      { hip: [16, 31], torso: 94, head: 2 },
    ],
  },
  dips: {
    fists: 'both',
    equipment: [{ type: 'dipBars', x: 0, height: 115 }],
    keyframes: [
      {
        pin: { joint: 'chest', at: [5, 177.2] },
        torso: 84,
        shrug: -1,
        hands: { at: [0, 115, 25] },
        feet: { angle: -86, flexion: 60, endFlexion: -30 },
      },
      {
        pin: { joint: 'chest', at: [22, 147] },
        torso: 64,
        head: -12,
        feet: { angle: -90, flexion: 65, endFlexion: -30 },
        durationMs: 1300,
      },
    ],
  },
  'inverted-rows': {
    view: { yaw: 15 },
    fists: 'both',
    keyPoseIndex: 0,
    equipment: [{ type: 'pullUpBar', x: -107, height: 90 }],
    keyframes: [
      {
        hip: 'auto',
        torso: 166.6,
        hands: { at: [-107, 90, 28] },
        feet: { at: [0, 14.5], pitch: 65 },
        durationMs: 1400,
      },
      { torso: 147, holdMs: 300 },
    ],
  },
  'arm-circles': {
    view: { yaw: 62 },
    keyPoseIndex: 3,
    equipment: [-96, 96].map(createArmCircleArrow),
    keyframes: [8, 13, 18].flatMap(createArmCircle),
  },
  'band-pull-aparts': {
    view: { yaw: 48, pitch: 8 },
    fists: 'both',
    equipment: [
      {
        type: 'band',
        from: { joint: 'leftHand' },
        to: { joint: 'rightHand' },
        layer: 'rightForearm',
      },
    ],
    keyframes: [
      { ...STANDING, hands: { angle: -3, spread: 3 }, durationMs: 1400 },
      { hands: { angle: -20, spread: 78 }, holdMs: 400 },
    ],
  },
  'band-rows': {
    ground: 'mat',
    fists: 'both',
    equipment: [
      {
        type: 'band',
        from: { joint: 'leftFoot', offset: [3, -3] },
        to: { joint: 'leftHand' },
      },
      {
        type: 'band',
        from: { joint: 'rightFoot', offset: [3, -3] },
        to: { joint: 'rightHand' },
        layer: 'rightForearm',
      },
    ],
    keyframes: [
      {
        hip: [0, 10.5],
        torso: 88,
        hands: { at: [58, 35, 15] },
        feet: { angle: 6, flexion: 16, endFlexion: 4 },
        durationMs: 1400,
      },
      { torso: 92, hands: { at: [8, 35, 20] }, holdMs: 500 },
    ],
  },
  'face-pulls': {
    view: { yaw: 40, pitch: 8 },
    fists: 'both',
    equipment: [
      { type: 'bar', from: [125, 2], to: [125, 175], width: 6 },
      { type: 'band', from: [125, 144], to: { joint: 'leftHand' } },
      {
        type: 'band',
        from: [125, 144],
        to: { joint: 'rightHand' },
        layer: 'rightForearm',
      },
    ],
    keyframes: [
      {
        ...STANDING,
        hands: { at: [62.5, 144, 12], pole: [0, -0.2, 1] },
        feet: { at: [13, 0, 14] },
        durationMs: 1300,
      },
      { hands: { at: [5, 169, 34], pole: [-0.2, -0.5, 1] }, holdMs: 1000 },
    ],
  },
  'wall-angels': {
    view: 'front',
    ground: 'none',
    keyPoseIndex: 0,
    equipment: [
      {
        type: 'rectangle',
        at: [-12, 110],
        width: 2,
        height: 220,
        depth: 150,
        opacity: 0.35,
      },
    ],
    keyframes: [
      {
        hip: [0, 89],
        hands: { angle: -90, spread: 75, rotation: 90, flexion: 103 },
        feet: { at: [32, 0, 13] },
        durationMs: 1500,
      },
      {
        shrug: 2,
        hands: { angle: -90, spread: 156, rotation: 90, flexion: 18 },
        durationMs: 1500,
      },
    ],
  },
  'prone-y-raises': {
    view: { yaw: 4, pitch: 32 },
    // The automatic mat is narrower than the Y.
    ground: 'none',
    equipment: [
      {
        type: 'rectangle',
        at: [5, -1.5],
        width: 226,
        height: 3,
        depth: 136,
        cornerRadius: 6,
        material: 'mat',
        opacity: 0.36,
      },
    ],
    keyframes: [
      { ...PRONE, hands: { angle: -8, spread: 38 } },
      { hands: { angle: 13, spread: 38 }, holdMs: 2000 },
    ],
  },
  'band-external-rotations': {
    view: 'front',
    fists: 'right',
    equipment: [
      { type: 'bar', from: [22, 2, -75], to: [22, 150, -75], width: 6 },
      {
        type: 'disc',
        at: [3, 118, 14],
        radius: 4.5,
        material: 'metal',
        layer: 'rightUpperArm',
      },
      {
        type: 'band',
        from: [22, 112, -75],
        to: { joint: 'rightHand' },
        layer: 'front',
      },
    ],
    frontParts: ['rightUpperArm', 'rightForearm'],
    keyframes: [
      {
        ...STANDING,
        rightHand: { angle: -90, spread: 8, rotation: -50, flexion: 94 },
        leftHand: HAND_ON_HIP,
        feet: { at: [13, 0, 14] },
        durationMs: 1500,
      },
      {
        rightHand: { angle: -90, spread: 8, rotation: 65, flexion: 86 },
        holdMs: 400,
      },
    ],
  },
  'wall-handstand': {
    isReversing: true,
    equipment: [{ type: 'wall', x: -7, height: 215 }],
    keyframes: [
      { ...HIGH_PLANK, hands: { at: [125, 0] }, holdMs: 500 },
      {
        pin: { joint: 'chest', at: [125, 59] },
        torso: 3,
        rightFoot: createWallFoothold(50, -90),
        durationMs: 500,
        holdMs: 0,
      },
      {
        pin: { joint: 'chest', at: [124, 59] },
        torso: -20,
        rightFoot: createWallFoothold(50, -95),
        leftFoot: createWallFoothold(85, -90),
        durationMs: 500,
        holdMs: 0,
      },
      {
        ...RIGHT_HAND_STEP,
        pin: { joint: 'chest', at: [112, 57.5] },
        torso: -36,
        rightHand: { at: [100, 0] },
        rightFoot: createWallFoothold(122, -115),
        leftFoot: createWallFoothold(85, -115),
      },
      {
        ...LEFT_HAND_STEP,
        pin: { joint: 'chest', at: [88, 57.5] },
        torso: -50,
        rightHand: { at: [100, 0] },
        leftHand: { at: [75, 0] },
        rightFoot: createWallFoothold(122, -145),
        leftFoot: createWallFoothold(152, -135),
      },
      {
        ...RIGHT_HAND_STEP,
        pin: { joint: 'chest', at: [63, 57.5] },
        torso: -63,
        rightHand: { at: [50, 0] },
        leftHand: { at: [75, 0] },
        rightFoot: createWallFoothold(180, -170),
        leftFoot: createWallFoothold(152, -170),
      },
      {
        ...LEFT_HAND_STEP,
        pin: { joint: 'chest', at: [44, 60.5] },
        shrug: 2,
        torso: -74,
        rightHand: { at: [50, 0] },
        leftHand: { at: [38, 0] },
        rightFoot: createWallFoothold(180, -182),
        leftFoot: createWallFoothold(195, -200),
      },
      {
        ...RIGHT_HAND_STEP,
        pin: { joint: 'chest', at: [37, 60.9] },
        torso: -78,
        hands: { at: [38, 0] },
        feet: createWallFoothold(195, -185),
        shrug: 2,
        holdMs: 3000,
      },
    ],
  },
};
