import { addLocalVector } from '../geometry/basis';
import {
  convertToVector,
  ORIGIN,
  subtractVector,
  type Vector,
} from '../geometry/vectors';
import {
  ANKLE_TO_BALL,
  LIMBS,
  mapLimbs,
  WRIST_TO_GRIP,
  type Joint,
  type JointName,
  type LimbName,
} from './anatomy';
import { solveFreeLimb, type SolvedLimb } from './forwardKinematics';
import { solveTargetedLimb } from './inverseKinematics';
import { isFist, isTarget, type ResolvedPose } from './keyframes';
import { positionTrunk } from './positionTrunk';
import { solveTrunk, type Trunk } from './solveTrunk';

export interface Skeleton {
  pose: ResolvedPose;
  /** `pose.torso`, with `'auto'` resolved. */
  torso: number;
  trunk: Trunk;
  limbs: Record<LimbName, SolvedLimb>;
  joints: Record<JointName, Joint>;
}

function collectJoints(
  { hip, chest, head }: Trunk,
  limbs: Skeleton['limbs'],
): Skeleton['joints'] {
  const joints: Partial<Skeleton['joints']> = { hip, chest, head };
  for (const limb of LIMBS) {
    const { root, middle, end } = limbs[limb.name];
    const offset: Vector = limb.isArm ? [WRIST_TO_GRIP, 0, 0] : ANKLE_TO_BALL;
    joints[limb.rootJoint] = root;
    joints[limb.middleJoint] = middle;
    joints[limb.endJoint] = end;
    joints[limb.name] = {
      position: addLocalVector(end.position, end.basis, offset),
      basis: end.basis,
    };
  }
  return joints as Skeleton['joints'];
}

function buildSkeleton(
  pose: ResolvedPose,
  torso: number,
  hip: Vector,
): Skeleton {
  const trunk = solveTrunk(pose.trunk, torso, hip);
  const limbs = mapLimbs(limb => {
    const limbPose = pose.limbs[limb.name];
    return isTarget(limbPose)
      ? solveTargetedLimb(trunk, limb, limbPose, isFist(pose, limb))
      : solveFreeLimb(trunk, limb, limbPose);
  });
  return { pose, torso, trunk, limbs, joints: collectJoints(trunk, limbs) };
}

function findPinnedHip(pose: ResolvedPose): Vector | undefined {
  if (!pose.pin) {
    return undefined;
  }
  // A free leg does not move with the torso, so any angle stands in for 'auto'.
  const torso = pose.torso === 'auto' ? 0 : pose.torso;
  const { joints } = buildSkeleton(pose, torso, ORIGIN);
  const { position } = joints[pose.pin.joint];
  return subtractVector(convertToVector(pose.pin.at, position[2]), position);
}

export function solveSkeleton(pose: ResolvedPose): Skeleton {
  const { torso, hip } = positionTrunk(pose, findPinnedHip(pose));
  return buildSkeleton(pose, torso, hip);
}
