import type { CategoryDemonstrations } from '../categoryDemonstrations';
import { HAND_ON_HIP } from '../poses/arms';
import { STANDING } from '../poses/standing';

export const BAND_DEMONSTRATIONS = {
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
} satisfies Partial<CategoryDemonstrations<'upperBody'>>;
