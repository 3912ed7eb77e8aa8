import type { TrunkPose } from '../demonstration';
import {
  addLocalVector,
  pitchBasis,
  rollBasis,
  WORLD_BASIS,
  yawBasis,
  type Basis,
} from '../geometry/basis';
import { addVector, type Vector } from '../geometry/vectors';
import {
  NECK_LENGTH,
  SPINE_FRACTIONS,
  SPINE_LENGTH,
  type Joint,
  type Limb,
} from './anatomy';

export interface Bone {
  start: Vector;
  end: Vector;
  basis: Basis;
}

export interface Trunk {
  hip: Joint;
  chest: Joint;
  head: Joint;
  /** From the hip to the chest. */
  spine: Bone[];
  neck: Bone;
  /** Directions of the spine's ends in the x-y plane, before sideways rotations. */
  hipAngle: number;
  chestAngle: number;
  shrug: number;
}

const CHEST_TO_NECK = 4;
const NECK_FORWARD_TILT = 6;
const NECK_TO_HEAD: Vector = [0.8, 7.5, 0];

export function solveTrunk(pose: TrunkPose, torso: number, hip: Vector): Trunk {
  const bodyBasis = yawBasis(
    rollBasis(pitchBasis(WORLD_BASIS, torso - 90), pose.lean),
    pose.turn,
  );
  const getPitch = (fraction: number): number =>
    pose.spine * (0.5 - fraction) +
    pose.pelvicTilt * Math.max(0, 1 - 2 * fraction);
  const getBasis = (fraction: number): Basis =>
    yawBasis(
      rollBasis(
        pitchBasis(bodyBasis, getPitch(fraction)),
        pose.sideBend * fraction,
      ),
      pose.twist * fraction,
    );

  const spine: Bone[] = [];
  let start = hip;
  let startFraction = 0;
  for (const endFraction of SPINE_FRACTIONS.slice(1)) {
    const basis = getBasis((startFraction + endFraction) / 2);
    const length = (endFraction - startFraction) * SPINE_LENGTH;
    const end = addVector(start, basis.up, length);
    spine.push({ start, end, basis });
    start = end;
    startFraction = endFraction;
  }

  const chest = { position: start, basis: getBasis(1) };
  return {
    hip: { position: hip, basis: getBasis(0) },
    chest,
    ...solveHead(pose, chest),
    spine,
    hipAngle: torso + getPitch(0),
    chestAngle: torso + getPitch(1),
    shrug: pose.shrug,
  };
}

function solveHead(
  pose: TrunkPose,
  chest: Joint,
): Pick<Trunk, 'neck' | 'head'> {
  const neckBasis = rollBasis(
    pitchBasis(chest.basis, -pose.head * 0.6 - NECK_FORWARD_TILT),
    pose.headTilt * 0.6,
  );
  const headBasis = yawBasis(
    rollBasis(pitchBasis(chest.basis, -pose.head), pose.headTilt),
    pose.headTurn,
  );
  const start = addVector(chest.position, chest.basis.up, CHEST_TO_NECK);
  const end = addVector(start, neckBasis.up, NECK_LENGTH);
  return {
    neck: { start, end, basis: neckBasis },
    head: {
      position: addLocalVector(end, headBasis, NECK_TO_HEAD),
      basis: headBasis,
    },
  };
}

/** The shoulder or hip joint, oriented as the chest or pelvis. */
export function getLimbRoot(trunk: Trunk, limb: Limb): Joint {
  const { position, basis } = limb.isArm ? trunk.chest : trunk.hip;
  const offset: Vector = [
    0,
    limb.isArm ? trunk.shrug : 0,
    limb.sideSign * limb.rootOffset,
  ];
  return { position: addLocalVector(position, basis, offset), basis };
}

/** The `angle` of a limb that hangs along the trunk. */
export function getRestAngle(trunk: Trunk, limb: Limb): number {
  return (limb.isArm ? trunk.chestAngle : trunk.hipAngle) - 180;
}
