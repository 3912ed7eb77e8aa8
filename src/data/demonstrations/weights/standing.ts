import type { CategoryDemonstrations } from '../categoryDemonstrations';
import { GAIT_LOOP } from '../poses/gaits';
import { STANDING } from '../poses/standing';
import { CUPPED_DUMBBELL } from './equipment';
import { BENT_OVER, SQUAT_STANCE } from './poses';

export const STANDING_WEIGHTS_DEMONSTRATIONS = {
  'biceps-curls': {
    view: { yaw: 40 },
    fists: 'both',
    equipment: [{ type: 'dumbbells' }],
    keyframes: [
      {
        ...STANDING,
        hands: { angle: -88, spread: 7, rotation: 10, flexion: 12 },
        durationMs: 1600,
      },
      {
        hands: { angle: -85, spread: 7, rotation: 10, flexion: 132 },
        holdMs: 300,
      },
    ],
  },
  'hammer-curls': {
    view: { yaw: 35 },
    fists: 'both',
    equipment: [{ type: 'dumbbells', axis: 'neutral' }],
    keyframes: [
      {
        ...STANDING,
        hands: { angle: -90, spread: 7, flexion: 5 },
        durationMs: 1400,
      },
      { hands: { angle: -88, spread: 7, flexion: 125 }, holdMs: 300 },
    ],
  },
  'shoulder-press': {
    view: 'front',
    fists: 'both',
    isReversing: true,
    keyPoseIndex: 0,
    equipment: [{ type: 'dumbbells' }],
    keyframes: [
      {
        ...STANDING,
        hands: { at: [12, 153, 38], pole: [0.4, -1, 0.6] },
        feet: { at: [13, 0, 15] },
      },
      {
        hands: { at: [12, 181, 40], pole: [0.4, -0.6, 1] },
        durationMs: 600,
        isPassThrough: true,
      },
      {
        shrug: 2,
        hands: { at: [3, 205.5, 21], pole: [0.6, -0.3, 1] },
        durationMs: 600,
      },
    ],
  },
  'lateral-raises': {
    view: { yaw: 78 },
    fists: 'both',
    equipment: [{ type: 'dumbbells', axis: 'x' }],
    keyframes: [
      {
        ...STANDING,
        hands: { angle: -90, spread: 9, flexion: 15 },
        durationMs: 2200,
      },
      { hands: { angle: -80, spread: 86, flexion: 20 }, holdMs: 300 },
    ],
  },
  'front-raises': {
    fists: 'both',
    equipment: [{ type: 'dumbbells' }],
    keyframes: [
      { ...STANDING, hands: { angle: -80, flexion: 8 }, durationMs: 1600 },
      { hands: { angle: -4, flexion: 8 }, holdMs: 300 },
    ],
  },
  'reverse-flyes': {
    view: { yaw: 62, pitch: 6 },
    fists: 'both',
    equipment: [{ type: 'dumbbells', axis: 'x' }],
    keyframes: [
      {
        ...BENT_OVER,
        hands: { angle: -88, spread: 5, rotation: -90, flexion: 15 },
        durationMs: 1400,
      },
      {
        hands: { angle: -88, spread: 92, rotation: -90, flexion: 15 },
        holdMs: 300,
      },
    ],
  },
  'goblet-squats': {
    view: { yaw: 30 },
    fists: 'both',
    frontParts: ['rightShin', 'rightThigh'],
    equipment: CUPPED_DUMBBELL,
    keyframes: [
      {
        ...SQUAT_STANCE,
        hands: { relativeTo: 'chest', at: [19, -3, 4], pole: [0, -1, 0.1] },
      },
      { hip: [-16, 38], torso: 62, spine: -6, head: -14, durationMs: 1400 },
    ],
  },
  thrusters: {
    fists: 'both',
    isReversing: true,
    keyPoseIndex: 0,
    equipment: [{ type: 'dumbbells', axis: 'x' }],
    keyframes: [
      {
        ...SQUAT_STANCE,
        hip: [-17, 44],
        torso: 66,
        spine: -8,
        head: -12,
        hands: { angle: -52, spread: 8, flexion: 156 },
      },
      {
        hip: [0, 92],
        torso: 89,
        spine: 0,
        head: 0,
        durationMs: 750,
        isPassThrough: true,
      },
      {
        ...SQUAT_STANCE,
        spine: 0,
        head: 0,
        shrug: 2,
        hands: { angle: 88, spread: 4, flexion: 3 },
        durationMs: 650,
        holdMs: 350,
      },
    ],
  },
  'kettlebell-swings': {
    fists: 'both',
    isReversing: true,
    equipment: [{ type: 'kettlebell' }],
    frontParts: ['rightShin', 'rightThigh'],
    keyframes: [
      {
        hip: [-24, 82],
        torso: 25,
        spine: -6,
        head: -18,
        hands: { angle: -132, spread: -12 },
        feet: { at: [13, 0, 22] },
        holdMs: 0,
      },
      {
        hip: [-4, 91],
        torso: 80,
        spine: 0,
        head: -4,
        hands: { angle: -70, spread: -12 },
        durationMs: 400,
        isPassThrough: true,
      },
      {
        hip: [1, 'auto'],
        torso: 92,
        spine: 0,
        head: 0,
        hands: { angle: -8, spread: -12 },
        durationMs: 400,
        holdMs: 0,
      },
    ],
  },
  'overhead-triceps-extensions': {
    fists: 'both',
    equipment: CUPPED_DUMBBELL,
    keyframes: [
      { ...STANDING, hands: { angle: 92, spread: -10, flexion: 6 } },
      {
        hands: { angle: 92, spread: -4, rotation: -20, flexion: 118 },
        durationMs: 1400,
      },
    ],
  },
  shrugs: {
    view: { yaw: 75 },
    fists: 'both',
    isReversing: true,
    equipment: [{ type: 'dumbbells', axis: 'x' }],
    keyframes: [
      { ...STANDING, shrug: -1, hands: { angle: -90, spread: 9 } },
      { shrug: 7, durationMs: 700, holdMs: 1000 },
    ],
  },
  'farmers-carry': {
    ...GAIT_LOOP,
    view: { yaw: 25 },
    fists: 'both',
    keyPoseIndex: 0,
    equipment: [{ type: 'dumbbells', axis: 'x' }],
    keyframes: [
      {
        hip: [0, 90],
        hands: { angle: -90, spread: 11 },
        rightFoot: { at: [34, 4], pitch: 14 },
        leftFoot: { at: [-18, 0], pitch: -22 },
        durationMs: 230,
        isPassThrough: true,
      },
      {
        hip: [0, 91.5],
        rightFoot: { at: [24, 0] },
        leftFoot: { at: [-28, 1], pitch: -55 },
        durationMs: 120,
        isPassThrough: true,
      },
      {
        hip: [0, 92.3],
        rightFoot: { at: [4, 0] },
        leftFoot: { at: [6, 5], pitch: -18 },
        durationMs: 220,
        isPassThrough: true,
      },
    ],
  },
} satisfies Partial<CategoryDemonstrations<'weights'>>;
