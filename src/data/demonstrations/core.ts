import { HAND_BEHIND_HEAD, PRONE, STANDING } from './basePoses';
import type { CategoryDemonstrations } from './categoryDemonstrations';
import { EQUIPMENT_CORE_DEMONSTRATIONS } from './coreEquipment';
import { PLANK_DEMONSTRATIONS } from './corePlanks';
import { SUPINE_CORE_DEMONSTRATIONS } from './coreSupine';

export const CORE_DEMONSTRATIONS: CategoryDemonstrations<'core'> = {
  ...PLANK_DEMONSTRATIONS,
  ...SUPINE_CORE_DEMONSTRATIONS,
  ...EQUIPMENT_CORE_DEMONSTRATIONS,
  supermans: {
    ground: 'mat',
    keyframes: [
      { ...PRONE, hands: { angle: -8, spread: 8 } },
      {
        hip: [0, 10.6],
        torso: 10,
        spine: -24,
        head: 8,
        hands: { angle: 14, spread: 8 },
        feet: { angle: -190, endFlexion: -55 },
        holdMs: 2000,
      },
    ],
  },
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
};
