import type { Pose } from '../../../domain/figure/demonstration';
import type { BodyPart } from '../../../domain/figure/solver/anatomy';
import { HAND_ON_HIP, RELAXED_ARM } from './arms';

/** The ankles are at x = 0. */
export const STANDING = {
  hip: [1, 'auto'],
  torso: 90,
  hands: RELAXED_ARM,
  feet: { at: [13, 0, 10] },
} satisfies Pose;

export const STANDING_HANDS_ON_HIPS: Pose = { ...STANDING, hands: HAND_ON_HIP };

export const STANDING_KNEES_FLEXED: Pose = { ...STANDING, hip: [0, 92.3] };

/** `backParts` for a torso that leans toward the viewer, with the left leg behind the right. */
export const LEG_PARTS: readonly BodyPart[] = [
  'leftShin',
  'leftThigh',
  'rightShin',
  'rightThigh',
];

/** The countermovement of a jump: a half squat with the arms behind. */
export const JUMP_CROUCH = {
  ...STANDING,
  hip: [-20, 64],
  torso: 52,
  spine: -8,
  head: -20,
  hands: { angle: -155, spread: 8, flexion: 10 },
} satisfies Pose;

export const JUMP_TAKEOFF = {
  hip: [6, 97],
  torso: 86,
  spine: 0,
  head: 0,
  hands: { angle: -20, spread: 8, flexion: 30 },
  feet: { ...STANDING.feet, pitch: -35 },
} satisfies Pose;

export const FORWARD_FOLD = {
  hip: [-11, 91],
  torso: -46,
  spine: 42,
  head: 10,
  hands: { at: [14, 0, 21] },
} satisfies Pose;
