import type { Pose } from '../../../domain/figure/demonstration';
import { HAND_ON_HIP } from './arms';

/** The toes are at x = 0. A numeric `torso` lowers the straight body. */
export const HIGH_PLANK = {
  hip: 'auto',
  torso: 'auto',
  head: -8,
  hands: { at: [125, 0, 21] },
  feet: { at: [0, 0], pitch: -72 },
} satisfies Pose;

/** The knees are at x = 0. */
export const ALL_FOURS = {
  hip: [0, 48.5],
  torso: 'auto',
  hands: { at: [49, 0] },
  feet: { angle: -90, flexion: 88, endFlexion: -62 },
} satisfies Pose;

/** Straight from the knees to the head at the angle `torso`, with the shins on the mat. */
export function createKneelingLean(torso: number): Pose {
  return {
    pin: { joint: 'rightKnee', at: [0, 5.5, 8.5] },
    torso,
    feet: { angle: torso - 180, flexion: torso - 2, endFlexion: -62 },
  };
}

/** Upright with straight legs, and the hip at x = 0. */
export const LONG_SITTING = {
  hip: [0, 10.5],
  torso: 90,
  hands: { angle: -78, flexion: 48, rotation: -15, endFlexion: 15 },
  feet: { angle: -3, spread: -1, endFlexion: 5 },
} satisfies Pose;

/** On the back, with the hip at x = 0 and the head toward -x. */
export const SUPINE = {
  hip: [0, 10.5],
  torso: 180,
  hands: { angle: -9, spread: 10, flexion: 5, endFlexion: 3 },
  feet: { angle: -2, endFlexion: -35 },
} satisfies Pose;

/** `SUPINE` pivoting on the chest, so that a `torso` over 180 lifts the hip. */
export const SUPINE_CHEST_PINNED = {
  ...SUPINE,
  pin: { joint: 'chest', at: [-49, 10.5] },
} satisfies Pose;

export const BRIDGE_BOTTOM = {
  ...SUPINE_CHEST_PINNED,
  feet: { at: [51, 0, 10] },
} satisfies Pose;

/** The shoulder blades are off the mat and the lower back is on it. */
export const CURLED_TRUNK: Pose = { torso: 158, spine: 48, head: 12 };

/** Face down, with the hip at x = 0 and the head toward +x. */
export const PRONE = {
  hip: [0, 10.2],
  torso: 3,
  head: -10,
  hands: { angle: -172, spread: 8 },
  feet: { angle: -174, flexion: 4, endFlexion: -62 },
} satisfies Pose;

/** On the right side and facing the side camera, with the head on the lower arm. */
export const SIDE_LYING = {
  hip: [0, 16.5],
  torso: 173,
  turn: 90,
  headTilt: 28,
  rightHand: { angle: -7, spread: 172, rotation: 90 },
  leftHand: HAND_ON_HIP,
  rightFoot: { angle: -7, spread: -6 },
  leftFoot: { angle: -7, spread: 1 },
} satisfies Pose;
