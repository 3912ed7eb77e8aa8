import type { Pose } from '../../domain/figure/demonstration';
import type { EquipmentItem } from '../../domain/figure/equipment/equipmentItem';
import { STANDING } from './basePoses';
import type { CategoryDemonstrations } from './categoryDemonstrations';

const FLAT_BENCH: EquipmentItem = {
  type: 'bench',
  x: -88,
  width: 106,
  height: 42,
};

const LYING_ON_BENCH: Pose = {
  hip: [0, 52],
  torso: 180,
  feet: { at: [54, 0, 24], turnout: 12 },
};

export const WEIGHTS_DEMONSTRATIONS: CategoryDemonstrations<'weights'> = {
  deadlifts: {
    fists: 'both',
    isReversing: true,
    keyPoseIndex: 0,
    equipment: [{ type: 'barbell' }],
    keyframes: [
      {
        ...STANDING,
        hip: [-33, 64],
        torso: 'auto',
        spine: -6,
        head: -14,
        hands: { at: [11, 22.5, 22] },
      },
      {
        hip: [-25, 84],
        hands: { at: [11, 51, 22] },
        durationMs: 600,
        isPassThrough: true,
      },
      {
        hip: [0, 'auto'],
        spine: 0,
        head: 0,
        hands: { at: [11, 81.2, 22] },
        durationMs: 600,
      },
    ],
  },
  'shoulder-press': {
    view: 'front',
    fists: 'both',
    keyPoseIndex: 0,
    equipment: [{ type: 'dumbbells' }],
    keyframes: [
      {
        ...STANDING,
        hands: { angle: -90, spread: 55, rotation: 85, flexion: 128 },
        feet: { at: [13, 0, 15] },
      },
      { hands: { angle: -90, spread: 168, rotation: 90, flexion: 14 } },
    ],
  },
  'kettlebell-swings': {
    fists: 'both',
    isReversing: true,
    equipment: [{ type: 'kettlebell', layer: 'rightUpperArm' }],
    frontParts: ['rightShin', 'rightThigh'],
    keyframes: [
      {
        hip: [-24, 80],
        torso: 25,
        spine: -6,
        head: -18,
        hands: { angle: -122, spread: -12 },
        feet: { at: [13, 0, 22] },
        holdMs: 0,
      },
      {
        hip: [1, 'auto'],
        torso: 92,
        spine: 0,
        head: 0,
        hands: { angle: -3, spread: -12 },
        durationMs: 700,
        holdMs: 0,
      },
    ],
  },
  'incline-dumbbell-press': {
    fists: 'both',
    equipment: [
      { type: 'inclineBench', x: -6, height: 42, angle: 30 },
      { type: 'dumbbells' },
    ],
    keyframes: [
      {
        ...LYING_ON_BENCH,
        hip: [-2, 52],
        torso: 150,
        hands: { at: [-34, 92, 38], pole: [0.4, -1, 0.6] },
      },
      { hands: { at: [-43, 138, 19], pole: [0.4, -1, 0.6] } },
    ],
  },
  'triceps-pushdowns': {
    fists: 'both',
    keyPoseIndex: 0,
    equipment: [
      { type: 'bar', from: [66, 3], to: [66, 196], width: 7 },
      { type: 'bar', from: [66, 196], to: [42, 196], width: 7 },
      { type: 'cable', from: [42, 190], to: { joint: 'hands' } },
    ],
    keyframes: [
      {
        ...STANDING,
        hip: [-4, 91],
        torso: 80,
        hands: { angle: -88, flexion: 112 },
      },
      { hands: { angle: -84, flexion: 4 } },
    ],
  },
  'dumbbell-flyes': {
    view: { yaw: 50, pitch: 28 },
    ground: 'none',
    fists: 'both',
    equipment: [FLAT_BENCH, { type: 'dumbbells', axis: 'x' }],
    keyframes: [
      {
        ...LYING_ON_BENCH,
        hands: { angle: 90, spread: 6, rotation: -90, flexion: 18 },
      },
      {
        hands: { angle: 90, spread: 92, rotation: -90, flexion: 28 },
        durationMs: 1400,
      },
    ],
  },
  shrugs: {
    view: 'front',
    fists: 'both',
    isReversing: true,
    equipment: [{ type: 'dumbbells', axis: 'x' }],
    keyframes: [
      { ...STANDING, shrug: -1, hands: { angle: -90, spread: 9 } },
      { shrug: 7, durationMs: 700, holdMs: 800 },
    ],
  },
};
