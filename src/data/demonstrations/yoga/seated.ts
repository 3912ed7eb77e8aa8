import type { CameraAngles } from '../../../domain/figure/demonstration';
import type { CategoryDemonstrations } from '../categoryDemonstrations';
import { LONG_SITTING } from '../poses/floor';
import { HOLD_TIMING, REVERSING_ON_MAT } from '../poses/timing';

const ELEVATED_FRONT_VIEW: CameraAngles = { yaw: 82, pitch: 14 };

export const SEATED_YOGA_DEMONSTRATIONS = {
  'seated-forward-fold': {
    ...REVERSING_ON_MAT,
    keyframes: [
      LONG_SITTING,
      { spine: -6, hands: { angle: 88 }, durationMs: 1200 },
      {
        torso: 44,
        spine: 24,
        hands: { at: [80, 13, 14], pitch: -5 },
        ...HOLD_TIMING,
      },
    ],
  },
  'butterfly-pose': {
    ...REVERSING_ON_MAT,
    view: ELEVATED_FRONT_VIEW,
    fists: 'both',
    frontParts: [
      'leftShin',
      'rightShin',
      'rightUpperArm',
      'leftUpperArm',
      'rightForearm',
      'leftForearm',
    ],
    keyframes: [
      {
        ...LONG_SITTING,
        torso: 80,
        spine: 20,
        hands: { relativeTo: 'hip', at: [27, 1, 15] },
        feet: { relativeTo: 'hip', at: [28, -3, 8], pole: [0, 1, 0.8] },
      },
      {
        torso: 88,
        spine: 4,
        feet: { relativeTo: 'hip', at: [28, -3, 8], pole: [0, 0.35, 1] },
        ...HOLD_TIMING,
      },
    ],
  },
  'boat-pose': {
    ...REVERSING_ON_MAT,
    keyframes: [
      {
        ...LONG_SITTING,
        torso: 98,
        hands: { at: [17, 29, 17], pitch: -35 },
        feet: { angle: 48, flexion: 103, endFlexion: -35 },
      },
      {
        torso: 120,
        head: 15,
        hands: { at: [14, 30, 17], pitch: -25 },
        feet: { angle: 52, flexion: 52, endFlexion: -40 },
        durationMs: 1400,
        holdMs: 600,
      },
      {
        torso: 124,
        spine: -4,
        head: 18,
        hands: { angle: 0 },
        feet: { angle: 48, endFlexion: -45 },
        ...HOLD_TIMING,
      },
    ],
  },
  'easy-pose': {
    ...REVERSING_ON_MAT,
    view: ELEVATED_FRONT_VIEW,
    frontParts: ['leftShin', 'rightShin', 'rightForearm', 'leftForearm'],
    keyframes: [
      {
        ...LONG_SITTING,
        torso: 74,
        spine: 32,
        head: -14,
        hands: { at: [22, 18, 13], pitch: -10, turnout: -60 },
        rightFoot: {
          relativeTo: 'hip',
          at: [32, -3, -6],
          pole: [0.3, 0.25, 1],
        },
        leftFoot: { relativeTo: 'hip', at: [24, -3, -6], pole: [0.3, 0.25, 1] },
      },
      {
        torso: 90,
        spine: 0,
        head: 0,
        hands: { at: [18, 22, 31], pitch: -15, turnout: 30 },
        arc: { rightHand: 4, leftHand: 4 },
        durationMs: 2000,
        holdMs: 5000,
      },
    ],
  },
} satisfies Partial<CategoryDemonstrations<'yoga'>>;
