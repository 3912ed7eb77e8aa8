import type { EquipmentItem } from '../../../domain/figure/equipment/equipmentItem';
import type { CategoryDemonstrations } from '../categoryDemonstrations';
import { STANDING, STANDING_KNEES_FLEXED } from '../poses/standing';
import { FLAT_BENCH } from './equipment';
import { BENT_OVER, LYING_ON_BENCH, SQUAT_STANCE } from './poses';

/** Along the bar, so that the translucent near plate is concentric with the far one. */
const PROFILE_VIEW = { yaw: 0 };

const BENCH_RACK = [-40, 40].flatMap((z): EquipmentItem[] => [
  { type: 'bar', from: [-78, 2.5, z], to: [-78, 114, z], width: 5 },
  { type: 'bar', from: [-78, 100, z], to: [-68, 103, z], width: 3 },
]);

export const BARBELL_DEMONSTRATIONS = {
  'bench-press': {
    view: { yaw: 50, pitch: 20 },
    ground: 'none',
    fists: 'both',
    keyPoseIndex: 0,
    equipment: [
      ...BENCH_RACK,
      FLAT_BENCH,
      { type: 'barbell', plateRadius: 16 },
    ],
    keyframes: [
      {
        ...LYING_ON_BENCH,
        hands: { at: [-48, 112, 32], pole: [0.7, -1, 0.8] },
      },
      { hands: { at: [-34, 68, 32], pole: [0.7, -1, 0.8] }, durationMs: 1400 },
    ],
  },
  'barbell-squats': {
    view: { yaw: 52 },
    fists: 'both',
    equipment: [{ type: 'barbell', plateRadius: 20, layer: 'torso' }],
    keyframes: [
      {
        ...SQUAT_STANCE,
        hip: [4, 'auto'],
        torso: 84,
        head: -4,
        hands: { relativeTo: 'chest', at: [-9, 2, 36], pole: [-0.4, -1, 0] },
        holdMs: 400,
      },
      { hip: [-17, 46], torso: 54, spine: -8, head: -16, durationMs: 1400 },
    ],
  },
  deadlifts: {
    view: PROFILE_VIEW,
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
        holdMs: 400,
      },
    ],
  },
  'romanian-deadlifts': {
    view: PROFILE_VIEW,
    fists: 'both',
    isReversing: true,
    equipment: [{ type: 'barbell', plateRadius: 18 }],
    keyframes: [
      {
        ...STANDING_KNEES_FLEXED,
        hands: { angle: -79, spread: 5 },
        holdMs: 300,
      },
      {
        hip: [-17, 89.7],
        torso: 54,
        spine: -4,
        head: -5,
        hands: { angle: -94, spread: 5 },
        durationMs: 700,
        isPassThrough: true,
      },
      {
        hip: [-27, 87],
        torso: 18,
        spine: -6,
        head: -10,
        hands: { angle: -102, spread: 5 },
        durationMs: 700,
      },
    ],
  },
  'barbell-rows': {
    view: PROFILE_VIEW,
    fists: 'both',
    equipment: [{ type: 'barbell', plateRadius: 16 }],
    keyframes: [
      { ...BENT_OVER, hands: { at: [14, 47.2, 25] }, durationMs: 1300 },
      { hands: { at: [1, 84, 25] }, durationMs: 900, holdMs: 300 },
    ],
  },
  'hip-thrusts': {
    view: PROFILE_VIEW,
    fists: 'both',
    equipment: [
      { type: 'bench', x: -79, width: 40, height: 39, depth: 80 },
      { type: 'barbell', plateRadius: 18 },
    ],
    keyframes: [
      {
        pin: { joint: 'chest', at: [-38, 50] },
        torso: 136,
        head: 10,
        hands: { relativeTo: 'hip', at: [13, 2, 30] },
        feet: { at: [56, 0, 15] },
        durationMs: 1300,
      },
      {
        pin: { joint: 'chest', at: [-49, 48] },
        torso: 180,
        head: 38,
        holdMs: 1000,
      },
    ],
  },
} satisfies Partial<CategoryDemonstrations<'weights'>>;
