import type {
  Keyframe,
  LimbAngles,
  LimbTarget,
  Pose,
} from '../../domain/figure/demonstration';

export const RELAXED_ARM: LimbAngles = { angle: -94, spread: 7, flexion: 12 };

export const HAND_ON_HIP: LimbTarget = {
  relativeTo: 'hip',
  at: [0, 17, 18],
  pole: [-1, 0, 1.2],
};

/** Needs both forearms in `backParts`. */
export const HAND_BEHIND_HEAD: LimbTarget = {
  relativeTo: 'head',
  at: [-5, -1, 10],
  pole: [0.5, 0.2, 1],
};

/** The ankles are at x = 0. */
export const STANDING = {
  hip: [1, 'auto'],
  torso: 90,
  hands: RELAXED_ARM,
  feet: { at: [13, 0, 10] },
} satisfies Pose;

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

/** On the back, with the hip at x = 0 and the head toward -x. */
export const SUPINE = {
  hip: [0, 10.5],
  torso: 180,
  hands: { angle: -9, spread: 10, flexion: 5, endFlexion: 3 },
  feet: { angle: -3, endFlexion: -20 },
} satisfies Pose;

export const SUPINE_KNEES_BENT = {
  ...SUPINE,
  feet: { at: [60, 0, 10] },
} satisfies Pose;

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
  rightHand: { angle: -7, spread: 172, rotation: 90 },
  leftHand: HAND_ON_HIP,
  rightFoot: { angle: -7, spread: -6 },
  leftFoot: { angle: -7, spread: 1 },
} satisfies Pose;

/** Evenly timed keyframes for a circular movement. `createPose` receives 0 up to 2π. */
export function createCycle(
  durationMs: number,
  createPose: (radians: number) => Pose,
): Keyframe[] {
  const keyframeCount = 12;
  return Array.from({ length: keyframeCount }, (_, index) => ({
    ...createPose((2 * Math.PI * index) / keyframeCount),
    durationMs: durationMs / keyframeCount,
    isPassThrough: true,
  }));
}
