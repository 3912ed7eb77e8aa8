import type { Basis } from '../geometry/basis';
import type { Vector } from '../geometry/vectors';

type Side = 'right' | 'left';

export type LimbName = `${Side}${'Hand' | 'Foot'}`;

/** A hand joint is the palm or the centre of the fist; a foot joint is the ball. */
export type JointName =
  | 'hip'
  | 'chest'
  | 'head'
  | LimbName
  | `${Side}${'Shoulder' | 'Elbow' | 'Wrist' | 'Hip' | 'Knee' | 'Ankle'}`;

/** A forearm includes its hand, and a shin its foot. */
export type BodyPart =
  'torso' | 'head' | `${Side}${'UpperArm' | 'Forearm' | 'Thigh' | 'Shin'}`;

export interface Joint {
  position: Vector;
  basis: Basis;
}

export interface Limb {
  name: LimbName;
  isArm: boolean;
  side: Side;
  /** 1 on the right and -1 on the left. */
  sideSign: number;
  rootJoint: JointName;
  middleJoint: JointName;
  endJoint: JointName;
  upperPart: BodyPart;
  lowerPart: BodyPart;
  /** Distance from the spine to the shoulder or hip joint. */
  rootOffset: number;
  upperLength: number;
  lowerLength: number;
}

export const SPINE_LENGTH = 49;
/** Where the rigid torso segments meet, from the hip (0) to the chest (1). */
export const SPINE_FRACTIONS = [0, 0.22, 0.48, 0.74, 1] as const;
export const NECK_LENGTH = 9;
export const WRIST_TO_GRIP = 6;
/** Distance from a wrist or the ball of a foot to the surface under it. */
export const CONTACT_RADIUS = 3;
export const ANKLE_TO_BALL: Vector = [13, -5, 0];

function createArm(side: Side): Limb {
  return {
    name: `${side}Hand`,
    isArm: true,
    side,
    sideSign: side === 'right' ? 1 : -1,
    rootJoint: `${side}Shoulder`,
    middleJoint: `${side}Elbow`,
    endJoint: `${side}Wrist`,
    upperPart: `${side}UpperArm`,
    lowerPart: `${side}Forearm`,
    rootOffset: 17,
    upperLength: 30,
    lowerLength: 26,
  };
}

function createLeg(side: Side): Limb {
  return {
    name: `${side}Foot`,
    isArm: false,
    side,
    sideSign: side === 'right' ? 1 : -1,
    rootJoint: `${side}Hip`,
    middleJoint: `${side}Knee`,
    endJoint: `${side}Ankle`,
    upperPart: `${side}Thigh`,
    lowerPart: `${side}Shin`,
    rootOffset: 8.5,
    upperLength: 43,
    lowerLength: 42,
  };
}

export const ARMS = [createArm('right'), createArm('left')] as const;
export const LEGS = [createLeg('right'), createLeg('left')] as const;
export const LIMBS = [...ARMS, ...LEGS] as const;

export function mapLimbs<Value>(
  getValue: (limb: Limb) => Value,
): Record<LimbName, Value> {
  return {
    rightHand: getValue(ARMS[0]),
    leftHand: getValue(ARMS[1]),
    rightFoot: getValue(LEGS[0]),
    leftFoot: getValue(LEGS[1]),
  };
}
