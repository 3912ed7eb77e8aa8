import type { CategoryDemonstrations } from '../categoryDemonstrations';
import { HAND_BEHIND_HEAD } from '../poses/arms';
import { STANDING } from '../poses/standing';

export const UPRIGHT_CORE_DEMONSTRATIONS = {
  'russian-twists': {
    view: { yaw: 48, pitch: 16 },
    ground: 'mat',
    fists: 'both',
    frontParts: ['rightShin', 'rightThigh'],
    keyframes: [
      {
        hip: [0, 10.5],
        torso: 124,
        spine: 8,
        head: 14,
        twist: -55,
        hands: { relativeTo: 'chest', at: [34, -18, 3], pole: [0, -1, 1] },
        feet: { at: [80, 0] },
      },
      { twist: 55 },
    ],
  },
  'seated-knee-tucks': {
    ground: 'mat',
    keyPoseIndex: 0,
    keyframes: [
      {
        hip: [0, 10.5],
        torso: 116,
        spine: 14,
        head: 10,
        hands: { at: [-30, 0, 22] },
        feet: { angle: 68, flexion: 110, endFlexion: -25 },
      },
      {
        torso: 136,
        head: 22,
        feet: { angle: 15, flexion: 5, endFlexion: -30 },
      },
    ],
  },
  'standing-side-crunches': {
    view: 'front',
    isAlternating: true,
    backParts: ['rightForearm', 'leftForearm'],
    keyframes: [
      {
        ...STANDING,
        hands: HAND_BEHIND_HEAD,
        feet: { at: [13, 0, 16] },
        durationMs: 700,
      },
      {
        hip: [1, 'auto', -12],
        sideBend: 44,
        rightFoot: { at: [12, 52, 40], turnout: 70, pitch: -35 },
        durationMs: 700,
      },
    ],
  },
} satisfies Partial<CategoryDemonstrations<'core'>>;
