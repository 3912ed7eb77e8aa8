import type {
  Keyframe,
  LimbTarget,
  Pose,
} from '../../../domain/figure/demonstration';
import type { CategoryDemonstrations } from '../categoryDemonstrations';
import {
  JUMP_CROUCH,
  JUMP_TAKEOFF,
  LEG_PARTS,
  STANDING,
} from '../poses/standing';

const COUNTERMOVEMENT: Keyframe = {
  ...JUMP_CROUCH,
  durationMs: 600,
  holdMs: 0,
};
const FOOT_ON_BOX: LimbTarget = { at: [78, 36, 10] };

const LANDING: Pose = {
  torso: 58,
  head: -18,
  hands: { angle: -30, spread: 8, flexion: 35 },
};

export const JUMP_DEMONSTRATIONS = {
  'jumping-jacks': {
    view: 'front',
    isReversing: true,
    keyframes: [
      {
        hip: [0, 91.5],
        hands: { angle: -90, spread: 9, rotation: 90 },
        feet: { at: [13, 0] },
        holdMs: 40,
      },
      {
        hip: [0, 86.5],
        hands: { angle: -90, spread: 155, rotation: 90, flexion: 38 },
        feet: { at: [13, 0, 44], turnout: 24, pole: [1, 0, 0.8] },
        arc: { hip: 10, rightFoot: 10, leftFoot: 10 },
        durationMs: 450,
        holdMs: 40,
      },
    ],
  },
  'jump-rope': {
    view: 'front',
    fists: 'both',
    keyPoseIndex: 0,
    equipment: [{ type: 'jumpRope' }],
    keyframes: [
      {
        hip: [0, 92],
        hands: { angle: -95, spread: 12, rotation: 50, flexion: 50 },
        feet: { at: [13, 0, 7], pitch: -12 },
        durationMs: 330,
        holdMs: 0,
      },
      {
        hip: [0, 103],
        feet: { at: [13, 8, 7], pitch: -30 },
        durationMs: 330,
        holdMs: 0,
      },
    ],
  },
  'skater-jumps': {
    view: { yaw: 84, pitch: 8 },
    fists: 'both',
    isAlternating: true,
    keyPoseIndex: 1,
    backParts: LEG_PARTS,
    keyframes: [
      {
        hip: [-8, 86, 40],
        torso: 68,
        head: -22,
        hands: { angle: -80, spread: 15, flexion: 45 },
        rightFoot: { at: [13, 0, 58] },
        leftFoot: { at: [-22, 20, 10], pitch: -55 },
        arc: { hip: 13, rightFoot: 10, leftFoot: 10 },
        durationMs: 360,
        isPassThrough: true,
      },
      {
        hip: [-18, 70, 53],
        torso: 52,
        head: -32,
        twist: 18,
        rightHand: { angle: -140, spread: 45, flexion: 20 },
        leftHand: { angle: -65, spread: -30, rotation: -50, flexion: 35 },
        leftFoot: { at: [-56, 8, 96], pitch: -80 },
        durationMs: 280,
        holdMs: 60,
      },
      { durationMs: 280, isPassThrough: true },
    ],
  },
  'box-jumps': {
    keyPoseIndex: 4,
    equipment: [{ type: 'box', x: 54, width: 46, height: 36 }],
    keyframes: [
      { ...STANDING, arc: { rightFoot: 22 }, durationMs: 650, holdMs: 300 },
      COUNTERMOVEMENT,
      {
        ...JUMP_TAKEOFF,
        hip: [14, 96],
        torso: 78,
        durationMs: 260,
        isPassThrough: true,
      },
      {
        ...LANDING,
        hip: [33, 122],
        torso: 68,
        hands: { angle: 0, flexion: 40 },
        feet: { at: [48, 52, 10], pitch: -15 },
        arc: { hip: 5, rightFoot: 4, leftFoot: 4 },
        durationMs: 240,
        isPassThrough: true,
      },
      {
        ...LANDING,
        hip: [46, 102],
        feet: FOOT_ON_BOX,
        arc: { hip: 4, rightFoot: 2, leftFoot: 2 },
        durationMs: 280,
      },
      { hip: [66, 'auto'], feet: FOOT_ON_BOX, durationMs: 600, holdMs: 300 },
      {
        hip: [30, 93],
        torso: 76,
        rightFoot: FOOT_ON_BOX,
        leftFoot: { at: [13, 0, -10], pitch: -30 },
        arc: { leftFoot: 22 },
        durationMs: 900,
        holdMs: 0,
      },
    ],
  },
  'tuck-jumps': {
    isReversing: true,
    keyframes: [
      { ...JUMP_CROUCH, hip: [-16, 72], torso: 60, holdMs: 80 },
      {
        ...JUMP_TAKEOFF,
        hands: { angle: -60, flexion: 50 },
        durationMs: 280,
        isPassThrough: true,
      },
      {
        hip: [0, 128],
        torso: 84,
        spine: 8,
        head: -5,
        hands: { angle: -30, spread: 12, flexion: 40 },
        feet: { at: [32, 96, 10], pitch: -35 },
        arc: { hip: 6 },
        durationMs: 320,
        holdMs: 0,
      },
    ],
  },
  'broad-jumps': {
    keyPoseIndex: 2,
    keyframes: [
      { ...STANDING, durationMs: 0, holdMs: 400 },
      COUNTERMOVEMENT,
      {
        hip: [48, 88],
        torso: 56,
        head: -15,
        hands: { angle: 25, flexion: 15 },
        feet: { ...STANDING.feet, pitch: -58 },
        durationMs: 320,
        isPassThrough: true,
      },
      {
        ...LANDING,
        hip: [95, 108],
        torso: 68,
        hands: { angle: 10, flexion: 15 },
        feet: { at: [102, 40, 10], pitch: -35 },
        arc: { hip: 5, rightFoot: 8, leftFoot: 8 },
        durationMs: 210,
        isPassThrough: true,
      },
      {
        ...LANDING,
        hip: [136, 78],
        feet: { at: [178, 0, 10] },
        arc: { hip: 6, rightFoot: 10, leftFoot: 10 },
        durationMs: 210,
        isPassThrough: true,
      },
      {
        ...LANDING,
        hip: [145, 56],
        torso: 52,
        feet: { at: [178, 0, 10] },
        durationMs: 260,
        holdMs: 250,
      },
      {
        hip: [166, 'auto'],
        feet: { at: [178, 0, 10] },
        durationMs: 700,
        holdMs: 400,
      },
    ],
  },
} satisfies Partial<CategoryDemonstrations<'cardio'>>;
