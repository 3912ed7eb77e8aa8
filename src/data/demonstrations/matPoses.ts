import type {
  Demonstration,
  Keyframe,
  LimbTarget,
  Pose,
} from '../../domain/figure/demonstration';
import { SUPINE } from './basePoses';

export const REVERSING_ON_MAT = {
  ground: 'mat',
  isReversing: true,
} satisfies Partial<Demonstration>;

export const HOLD_TIMING = {
  durationMs: 1600,
  holdMs: 2500,
} satisfies Keyframe;

export const PALMS_AT_CHEST: LimbTarget = {
  relativeTo: 'chest',
  at: [19, -17, 2.5],
  pitch: 90,
  turnout: -90,
  pole: [0, -1, 0.8],
};

/** Upright with straight legs, and the hip at x = 0. */
export const LONG_SITTING = {
  hip: [0, 10.5],
  torso: 90,
  hands: { angle: -78, flexion: 48, rotation: -15, endFlexion: 15 },
  feet: { angle: -3, spread: -1, endFlexion: 5 },
} satisfies Pose;

/** `SUPINE` with the heels resting on the mat. */
export const SUPINE_LEGS_STRAIGHT = {
  ...SUPINE,
  feet: { angle: -2, endFlexion: -35 },
} satisfies Pose;

/** `SUPINE` pivoting on the chest, so that a `torso` over 180 lifts the hip. */
export const SUPINE_CHEST_PINNED = {
  ...SUPINE,
  pin: { joint: 'chest', at: [-49, 10.5] },
} satisfies Pose;
