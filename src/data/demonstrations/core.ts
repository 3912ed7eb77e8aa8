import {
  HAND_BEHIND_HEAD,
  HAND_ON_HIP,
  STANDING,
  SUPINE_KNEES_BENT,
} from './basePoses';
import type { CategoryDemonstrations } from './categoryDemonstrations';

export const CORE_DEMONSTRATIONS: CategoryDemonstrations<'core'> = {
  plank: {
    ground: 'mat',
    fists: 'both',
    keyframes: [
      {
        pin: { joint: 'chest', at: [128, 34] },
        torso: 8,
        head: -3,
        hands: { at: [165, 4, 15], pole: [0, -1, 0] },
        feet: { at: [0, 0], pitch: -78 },
      },
      { pin: { joint: 'chest', at: [134.8, 34] }, torso: 7.4, holdMs: 2500 },
    ],
  },
  crunches: {
    ground: 'mat',
    keyframes: [
      { ...SUPINE_KNEES_BENT, head: 6, hands: { angle: 16, flexion: 4 } },
      { torso: 158, spine: 48, head: 12, hands: { angle: 12, flexion: 4 } },
    ],
  },
  'side-plank': {
    view: { yaw: 0, pitch: 10 },
    ground: 'mat',
    fists: 'right',
    keyframes: [
      {
        pin: { joint: 'rightElbow', at: [-50, 4] },
        torso: 154,
        turn: 90,
        sideBend: -25,
        rightHand: { angle: -26, spread: 39, rotation: -35, flexion: 90 },
        leftHand: HAND_ON_HIP,
        rightFoot: { angle: -26, spread: -24 },
        leftFoot: { angle: -26, spread: 20 },
      },
      {
        torso: 163,
        sideBend: 0,
        rightHand: { angle: -17, spread: 73, rotation: -35, flexion: 90 },
        rightFoot: { angle: -17, spread: -2 },
        leftFoot: { angle: -17, spread: -2 },
        holdMs: 2500,
      },
    ],
  },
  'russian-twists': {
    view: { yaw: 62, pitch: 18 },
    ground: 'mat',
    fists: 'both',
    frontParts: ['rightShin', 'rightThigh'],
    keyframes: [
      {
        hip: [0, 10.5],
        torso: 120,
        spine: 12,
        head: 14,
        twist: -55,
        hands: { relativeTo: 'chest', at: [34, -18, 3], pole: [0, -1, 1] },
        feet: { at: [80, 0] },
      },
      { twist: 55 },
    ],
  },
  'standing-side-crunches': {
    view: 'front',
    isAlternating: true,
    backParts: ['rightForearm', 'leftForearm'],
    keyframes: [
      { ...STANDING, hands: HAND_BEHIND_HEAD, durationMs: 700 },
      {
        hip: [1, 'auto', -5],
        sideBend: 48,
        rightFoot: { at: [12, 56, 44], turnout: 70, pitch: -35 },
        durationMs: 700,
      },
    ],
  },
};
