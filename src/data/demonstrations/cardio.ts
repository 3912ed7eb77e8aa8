import type { LimbTarget, Pose } from '../../domain/figure/demonstration';
import { createCycle, HIGH_PLANK, RELAXED_ARM } from './basePoses';
import type { CategoryDemonstrations } from './categoryDemonstrations';

const BURPEE_STAND: Pose = {
  hip: [76, 'auto'],
  torso: 90,
  hands: RELAXED_ARM,
  feet: { at: [88, 0] },
};
const BURPEE_CROUCH: Pose = {
  hip: [69, 42],
  torso: 'auto',
  spine: 32,
  head: -30,
  hands: HIGH_PLANK.hands,
  feet: { at: [88, 0], pitch: -42 },
};
const BURPEE_HOP = { torso: -42, rightFoot: 20, leftFoot: 20 };

const CRANK = [22, 32] as const;

function getPedalTarget(radians: number): LimbTarget {
  return {
    at: [CRANK[0] + 16 * Math.cos(radians), CRANK[1] - 16 * Math.sin(radians)],
    pitch: -18 + 10 * Math.cos(radians),
  };
}

export const CARDIO_DEMONSTRATIONS: CategoryDemonstrations<'cardio'> = {
  'jumping-jacks': {
    view: 'front',
    isReversing: true,
    keyframes: [
      {
        hip: [0, 'auto'],
        hands: { angle: -90, spread: 9, rotation: 90 },
        feet: { at: [13, 0] },
        holdMs: 40,
      },
      {
        hands: { angle: -90, spread: 155, rotation: 90, flexion: 38 },
        feet: { at: [13, 0, 44], turnout: 15 },
        arc: { rightFoot: 10, leftFoot: 10 },
        durationMs: 450,
        holdMs: 40,
      },
    ],
  },
  burpees: {
    keyPoseIndex: 1,
    keyframes: [
      { ...BURPEE_STAND, durationMs: 350 },
      { ...BURPEE_CROUCH, durationMs: 650, holdMs: 0 },
      { ...HIGH_PLANK, arc: BURPEE_HOP, durationMs: 550 },
      { ...BURPEE_CROUCH, arc: BURPEE_HOP, durationMs: 550, holdMs: 0 },
      {
        ...BURPEE_STAND,
        hands: { angle: -10 },
        durationMs: 450,
        isPassThrough: true,
      },
      {
        hip: [79, 118],
        spine: -8,
        hands: { angle: 72, flexion: 8 },
        feet: { at: [86, 18], pitch: -45 },
        durationMs: 280,
        holdMs: 0,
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
  'stationary-bike': {
    fists: 'both',
    keyPoseIndex: 4,
    skippedChecks: ['support'],
    equipment: [
      { type: 'bar', from: [-22, 2.5], to: [84, 2.5], width: 5 },
      { type: 'disc', at: [62, 32], radius: 22, material: 'pad' },
      { type: 'bar', from: [32, 4], to: [0, 84], width: 6 },
      { type: 'bar', from: [72, 4], to: [56, 106], width: 6 },
      { type: 'bar', from: CRANK, to: [66, 32], width: 9 },
      { type: 'bar', from: [52, 107], to: [72, 111], material: 'metal' },
      { type: 'rectangle', at: [0, 86], width: 26, height: 6, material: 'pad' },
      {
        type: 'bar',
        from: CRANK,
        to: { joint: 'rightFoot', offset: [0, -4] },
        width: 3,
        material: 'metal',
        layer: 'rightShin',
      },
    ],
    keyframes: createCycle(1200, radians => ({
      hip: [0, 98],
      torso: 66,
      spine: 10,
      head: -20,
      hands: { at: [70, 113, 20] },
      rightFoot: getPedalTarget(radians),
      leftFoot: getPedalTarget(radians + Math.PI),
    })),
  },
};
