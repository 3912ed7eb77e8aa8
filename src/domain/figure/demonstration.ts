import type { EquipmentItem } from './equipment/equipmentItem';
import type { Position } from './geometry/vectors';
import type { BodyPart, JointName, LimbName } from './solver/anatomy';

/** A free limb, posed by forward kinematics. It moves in arcs. */
export interface LimbAngles {
  /** Direction of the upper arm or thigh in the x-y plane: -90 is down, 0 is +x. */
  angle: number;
  /** Abduction out of that plane: 90 points straight out to the limb's own side. */
  spread?: number;
  /** External rotation about the upper arm or thigh. */
  rotation?: number;
  /** Elbow or knee flexion: 0 is straight. */
  flexion?: number;
  /** Wrist or ankle flexion: -55 points the toes. */
  endFlexion?: number;
}

/** A limb that reaches a position, posed by inverse kinematics. */
export interface LimbTarget {
  /** The contact point under the palm or the ball of the foot, or the centre of a fist. */
  at: Position;
  /**
   * Makes `at` and `pole` [forward, up, outward] offsets from this joint, and
   * `at` the position of the wrist, fist or ankle.
   */
  relativeTo?: 'hip' | 'chest' | 'head';
  /** Direction of the fingers or toes: 0 is flat, -70 raises the heel. */
  pitch?: number;
  /** Rotates the fingers or toes outward about the vertical axis. */
  turnout?: number;
  /** The direction in which the elbow or knee points. */
  pole?: Position;
}

export type LimbPose = LimbAngles | LimbTarget;

/** Sideways angles are positive toward the figure's right. All default to 0. */
export interface TrunkPose {
  /** Rotates the whole body about its long axis. */
  turn: number;
  /** Tilts the whole body sideways. */
  lean: number;
  /** Spine flexion: positive rounds the back. */
  spine: number;
  /** Positive tucks the tailbone. */
  pelvicTilt: number;
  sideBend: number;
  /** Rotates the chest against the pelvis. */
  twist: number;
  /** Neck flexion: positive lowers the chin. */
  head: number;
  headTurn: number;
  headTilt: number;
  /** Shoulder elevation, in centimetres. */
  shrug: number;
}

export interface Pose
  extends Partial<TrunkPose>, Partial<Record<LimbName, LimbPose>> {
  /**
   * `'auto'` puts a straight supporting leg in line with the torso.
   * `[x, 'auto']` is the greatest height at which the feet reach their targets.
   */
  hip?: 'auto' | readonly [x: number, y: number | 'auto', z?: number];
  /** Replaces `hip`: positions the body by a joint of the trunk or of a free limb. */
  pin?: { joint: JointName; at: Position };
  /** Direction from hip to chest: 90 is upright. `'auto'` straightens the arms. */
  torso?: number | 'auto';
  /** The right hand, mirrored for the left. */
  hands?: LimbPose;
  /** The right foot, mirrored for the left. */
  feet?: LimbPose;
}

/** Its pose inherits from the first keyframe. Its timing does not. */
export interface Keyframe extends Pose {
  /** Duration of the transition into this keyframe. 0 cuts to it. */
  durationMs?: number;
  holdMs?: number;
  /** The movement continues through this keyframe without slowing. */
  isPassThrough?: boolean;
  /**
   * Offsets at the middle of the transition into this keyframe: height for
   * the hip and targets, degrees for the torso and free limbs.
   */
  arc?: Partial<Record<LimbName | 'hip' | 'torso', number>>;
}

export interface CameraAngles {
  /** 0 faces the figure's right side and 90 its front. */
  yaw: number;
  /** 0 is level and 90 looks straight down. */
  pitch?: number;
}

export type SkippableCheck = 'sliding' | 'support';

/** The pose format. docs/figure.md is its reference. */
export interface Demonstration {
  keyframes: readonly Keyframe[];
  /** Returns through the keyframes in reverse, instead of from the last to the first. */
  isReversing?: boolean;
  /** Repeats the movement with left and right swapped, also in `backParts` and `frontParts`. */
  isAlternating?: boolean;
  /** The keyframe of the thumbnail and the end pose. Defaults to the last. */
  keyPoseIndex?: number;
  view?: 'side' | 'front' | 'back' | 'top' | CameraAngles;
  ground?: 'floor' | 'mat' | 'none';
  equipment?: readonly EquipmentItem[];
  fists?: 'both' | 'right';
  /** Overrides the category's footwear. */
  isBarefoot?: boolean;
  /** Parts drawn behind all others, from back to front. */
  backParts?: readonly BodyPart[];
  /** Parts drawn over all others, from back to front. */
  frontParts?: readonly BodyPart[];
  /** Each value is the reason that the movement cannot pass the check. */
  skippedChecks?: Partial<Record<SkippableCheck, string>>;
}
