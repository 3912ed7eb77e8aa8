import type { Pose } from '../../../domain/figure/demonstration';
import type { CategoryDemonstrations } from '../categoryDemonstrations';
import { getHeelTarget } from '../poses/feet';
import {
  ALL_FOURS,
  BRIDGE_BOTTOM,
  createKneelingLean,
  SIDE_LYING,
} from '../poses/floor';
import { REVERSING_ON_MAT } from '../poses/timing';

const BRIDGE_TOP: Pose = { torso: 205.5, head: 33 };

export const FLOOR_LOWER_BODY_DEMONSTRATIONS = {
  'glute-bridges': {
    ground: 'mat',
    keyframes: [BRIDGE_BOTTOM, { ...BRIDGE_TOP, holdMs: 1000 }],
  },
  'single-leg-glute-bridges': {
    ground: 'mat',
    keyframes: [
      { ...BRIDGE_BOTTOM, leftFoot: { angle: 52, endFlexion: -15 } },
      {
        ...BRIDGE_TOP,
        leftFoot: { angle: 28, endFlexion: -15 },
        holdMs: 600,
      },
    ],
  },
  'sliding-leg-curls': {
    keyPoseIndex: 0,
    equipment: [
      {
        type: 'rectangle',
        at: { joint: 'rightFoot', offset: [-9, -14.5] },
        width: 28,
        height: 3,
        material: 'accent',
      },
    ],
    keyframes: [
      { ...BRIDGE_BOTTOM, ...BRIDGE_TOP, feet: getHeelTarget(43, 50) },
      {
        torso: 190,
        head: 13,
        feet: getHeelTarget(83, 50),
        durationMs: 1700,
      },
    ],
  },
  'donkey-kicks': {
    ground: 'mat',
    keyframes: [
      ALL_FOURS,
      { rightFoot: { angle: -176, flexion: 92 }, holdMs: 300 },
    ],
  },
  'fire-hydrants': {
    view: { yaw: -60, pitch: 14 },
    backParts: ['head'],
    ground: 'mat',
    keyframes: [
      {
        ...ALL_FOURS,
        leftFoot: { ...ALL_FOURS.feet, spread: 5, flexion: 92 },
      },
      {
        leftFoot: { ...ALL_FOURS.feet, spread: 78, flexion: 105 },
        holdMs: 500,
      },
    ],
  },
  'side-lying-leg-raises': {
    view: { yaw: 10, pitch: 15 },
    ground: 'mat',
    keyframes: [
      {
        ...SIDE_LYING,
        rightFoot: { angle: 25, spread: -7, rotation: 3, flexion: 75 },
        leftFoot: { angle: -7, spread: 6 },
        durationMs: 1400,
      },
      { leftFoot: { angle: -7, spread: 50 } },
    ],
  },
  clamshells: {
    view: { yaw: 10, pitch: 25 },
    ground: 'mat',
    keyframes: [
      {
        ...SIDE_LYING,
        rightFoot: { relativeTo: 'hip', at: [0, -60, 3], pole: [1, 0, 0.05] },
        leftFoot: { relativeTo: 'hip', at: [0, -60, 7], pole: [1, 0, -0.1] },
        durationMs: 1300,
      },
      { leftFoot: { relativeTo: 'hip', at: [0, -60, 7], pole: [1, 0, 2.2] } },
    ],
  },
  'inner-thigh-lifts': {
    view: { yaw: 10, pitch: 12 },
    ground: 'mat',
    frontParts: ['leftThigh', 'leftShin'],

    keyframes: [
      {
        ...SIDE_LYING,
        rightFoot: { angle: -7, spread: -8 },
        leftFoot: { at: [46, 0, 32], turnout: -30, pole: [0.3, 1, 0.3] },
      },
      { rightFoot: { angle: -7, spread: -25 }, holdMs: 300 },
    ],
  },
  'nordic-curls': {
    ...REVERSING_ON_MAT,
    keyPoseIndex: 1,
    equipment: [
      { type: 'bar', from: [-38, 2], to: [-38, 16], width: 5 },
      {
        type: 'disc',
        at: [-38, 15],
        radius: 7,
        material: 'metal',
        layer: 'front',
      },
    ],
    keyframes: [
      {
        ...createKneelingLean(90),
        hands: { at: [30, 84, 21], pitch: 70 },
        holdMs: 400,
      },
      {
        ...createKneelingLean(50),
        hands: { at: [82, 48, 21], pitch: 35 },
        arc: { rightHand: 6, leftHand: 6 },
        durationMs: 1600,
        isPassThrough: true,
      },
      {
        ...createKneelingLean(29),
        hands: { at: [88, 0, 21] },
        durationMs: 500,
        isPassThrough: true,
      },
      {
        ...createKneelingLean(18),
        hands: { at: [88, 0, 21] },
        durationMs: 400,
      },
    ],
  },
} satisfies Partial<CategoryDemonstrations<'lowerBody'>>;
