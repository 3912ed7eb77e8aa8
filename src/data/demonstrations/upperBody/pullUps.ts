import type { Pose } from '../../../domain/figure/demonstration';
import type { CategoryDemonstrations } from '../categoryDemonstrations';
import { BAR_HEIGHT, HANGING, HANGING_SCENE } from '../poses/hanging';

/** Within reach from the floor. */
const LOW_BAR_HEIGHT = 203;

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

const BENT_LEG = { angle: -84, spread: -2, flexion: 88, endFlexion: -30 };

export const PULL_UP_DEMONSTRATIONS = {
  'pull-ups': {
    ...HANGING_SCENE,
    view: { yaw: 60 },
    keyframes: [
      {
        ...HANGING,
        shrug: 4.7,
        hands: { at: [0, BAR_HEIGHT, 31], pole: [0.5, -1, 0.8] },
        feet: BENT_LEG,
        durationMs: 1400,
      },
      CHIN_OVER_BAR,
    ],
  },
  'chin-ups': {
    ...HANGING_SCENE,
    view: { yaw: 35 },
    keyframes: [
      {
        ...HANGING,
        shrug: 3.1,
        hands: { at: [0, BAR_HEIGHT, 18], pole: [1, -1, 0.05] },
        feet: BENT_LEG,
        durationMs: 2000,
      },
      CHIN_OVER_BAR,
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
    ...HANGING_SCENE,
    view: 'back',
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
      {
        type: 'pullUpBar',
        x: 0,
        height: LOW_BAR_HEIGHT,
        layer: 'rightUpperArm',
      },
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
    ...HANGING_SCENE,
    view: { yaw: 35 },
    isReversing: true,
    keyPoseIndex: 3,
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
        feet: { angle: -74, flexion: 6, endFlexion: -30 },
        durationMs: 650,
        holdMs: 500,
      },
    ],
  },
} satisfies Partial<CategoryDemonstrations<'upperBody'>>;
