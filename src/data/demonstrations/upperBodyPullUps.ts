import type { BodyPart } from '../../domain/figure/solver/anatomy';
import type { Pose } from '../../domain/figure/demonstration';
import type { EquipmentItem } from '../../domain/figure/equipment/equipmentItem';
import type { CategoryDemonstrations } from './categoryDemonstrations';

const BAR_HEIGHT = 220;
/** Within reach from the floor. */
const LOW_BAR_HEIGHT = 203;

const HANGING = {
  pin: { joint: 'chest', at: [-1, 155] },
  shrug: 4,
  hands: { at: [0, BAR_HEIGHT, 27] },
  feet: { angle: -86, spread: -1, flexion: 10, endFlexion: -25 },
} satisfies Pose;

const UNDER_LOW_BAR = {
  hip: [-2, 'auto'],
  torso: 90,
  shrug: 0,
  hands: { at: [0, LOW_BAR_HEIGHT, 22] },
  feet: { at: [9, 0] },
} satisfies Pose;

const HANGING_FROM_LOW_BAR = {
  hip: [0, 87.2],
  torso: 90,
  shrug: 5,
  feet: { at: [-38, 22], pitch: -105 },
} satisfies Pose;

const CHIN_OVER_BAR = {
  pin: { joint: 'chest', at: [-18, 214] },
  torso: 98,
  shrug: -1,
} satisfies Pose;

const LEGS_FORWARD = { angle: -74, flexion: 6, endFlexion: -30 };

/** The bar covers the head and torso, and is directly behind `layer`. */
function createForegroundBar(height: number, layer: BodyPart): EquipmentItem[] {
  return [
    { type: 'pullUpBar', x: 0, height },
    {
      type: 'bar',
      from: { joint: 'leftHand', offset: [0, 0, 7] },
      to: [0, height, 60],
      material: 'metal',
      layer,
    },
  ];
}

export const PULL_UP_DEMONSTRATIONS: CategoryDemonstrations<'upperBody'> = {
  'pull-ups': {
    view: 'front',
    fists: 'both',
    equipment: createForegroundBar(BAR_HEIGHT, 'rightForearm'),
    frontParts: ['rightForearm', 'leftForearm'],
    keyframes: [
      {
        ...HANGING,
        shrug: 4.7,
        hands: { at: [0, BAR_HEIGHT, 31], pole: [0.5, -1, 0.8] },
        durationMs: 1400,
      },
      CHIN_OVER_BAR,
    ],
  },
  'chin-ups': {
    view: { yaw: 35 },
    fists: 'both',
    equipment: createForegroundBar(BAR_HEIGHT, 'rightUpperArm'),
    keyframes: [
      {
        ...HANGING,
        shrug: 3.1,
        hands: { at: [0, BAR_HEIGHT, 18], pole: [1, -1, 0.05] },
        feet: LEGS_FORWARD,
        durationMs: 2000,
      },
      CHIN_OVER_BAR,
    ],
  },
  'dead-hang': {
    view: { yaw: 50 },
    fists: 'both',
    equipment: [{ type: 'pullUpBar', x: 0, height: LOW_BAR_HEIGHT }],
    keyframes: [
      { ...UNDER_LOW_BAR, holdMs: 500 },
      { ...HANGING_FROM_LOW_BAR, holdMs: 3000 },
    ],
  },
  'scapular-pull-ups': {
    view: 'back',
    fists: 'both',
    equipment: [{ type: 'pullUpBar', x: 0, height: BAR_HEIGHT }],
    keyframes: [
      {
        ...HANGING,
        pin: { joint: 'chest', at: [-1, 151] },
        shrug: 8,
        durationMs: 1300,
        holdMs: 300,
      },
      {
        pin: { joint: 'chest', at: [-1, 162] },
        shrug: -3,
        durationMs: 800,
        holdMs: 800,
      },
    ],
  },
  'negative-pull-ups': {
    view: { yaw: 30 },
    fists: 'both',
    keyPoseIndex: 2,
    equipment: [
      ...createForegroundBar(LOW_BAR_HEIGHT, 'rightUpperArm'),
      { type: 'box', x: 22, width: 42, height: 53, depth: 40 },
    ],
    keyframes: [
      {
        ...UNDER_LOW_BAR,
        hip: [-5, 148],
        torso: 101,
        feet: { at: [30, 53], pitch: -30 },
        holdMs: 400,
        arc: { leftFoot: 28 },
      },
      { feet: { at: [-38, 82], pitch: -105 }, durationMs: 600 },
      { ...HANGING_FROM_LOW_BAR, durationMs: 3500, holdMs: 300 },
      { ...UNDER_LOW_BAR, durationMs: 600 },
      {
        ...UNDER_LOW_BAR,
        hip: [-8, 'auto'],
        rightFoot: { at: [30, 53], pitch: -30 },
        durationMs: 700,
        holdMs: 0,
        arc: { rightFoot: 24 },
      },
    ],
  },
  'muscle-ups': {
    view: { yaw: 25 },
    fists: 'both',
    isReversing: true,
    keyPoseIndex: 3,
    equipment: createForegroundBar(BAR_HEIGHT, 'rightUpperArm'),
    keyframes: [
      { ...HANGING, holdMs: 300 },
      {
        pin: { joint: 'chest', at: [16, 157.5] },
        spine: -20,
        feet: { angle: -106, flexion: 20, endFlexion: -40 },
        durationMs: 600,
        holdMs: 0,
      },
      {
        pin: { joint: 'chest', at: [-30, 212] },
        torso: 112,
        spine: 12,
        shrug: 0,
        feet: { angle: -42, flexion: 8, endFlexion: -40 },
        durationMs: 600,
        isPassThrough: true,
      },
      {
        pin: { joint: 'chest', at: [10, 250] },
        torso: 52,
        spine: 15,
        head: -15,
        shrug: 0,
        feet: { angle: -62, flexion: 8, endFlexion: -40 },
        durationMs: 450,
        isPassThrough: true,
        arc: { hip: 6 },
      },
      {
        pin: { joint: 'chest', at: [4, 281] },
        torso: 72,
        shrug: 0,
        feet: LEGS_FORWARD,
        durationMs: 650,
        holdMs: 500,
      },
    ],
  },
};
