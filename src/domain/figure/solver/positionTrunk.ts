import { getAngle, getTriangleAngle, wrapAngle } from '../geometry/angles';
import {
  addVector,
  getDirection,
  getPlanarLength,
  ORIGIN,
  subtractVector,
  type Vector,
} from '../geometry/vectors';
import { ARMS, LEGS, type Limb } from './anatomy';
import { getEffectorPosition, getReach } from './inverseKinematics';
import { findWorldTarget, isFist, type ResolvedPose } from './keyframes';
import { getLimbRoot, solveTrunk, type Trunk } from './solveTrunk';

interface Support {
  limb: Limb;
  effector: Vector;
  reach: number;
  contactHeight: number;
}

const UPRIGHT = 90;
/** Keeps a solved limb just short of straight, where its bend plane is defined. */
const REACH_MARGIN = 0.02;

/** The limbs that have world targets: the lowest first, then the rearmost. */
function listSupports(pose: ResolvedPose, limbs: readonly Limb[]): Support[] {
  return limbs
    .flatMap(limb => {
      const target = findWorldTarget(pose, limb);
      return target
        ? {
            limb,
            effector: getEffectorPosition(limb, target, isFist(pose, limb)),
            reach: getReach(limb, isFist(pose, limb)) - REACH_MARGIN,
            contactHeight: target.at[1],
          }
        : [];
    })
    .sort(
      (first, second) =>
        first.contactHeight - second.contactHeight ||
        first.effector[0] - second.effector[0],
    );
}

export function findSupportingLeg(pose: ResolvedPose): Limb | undefined {
  return listSupports(pose, LEGS)[0]?.limb;
}

function getSupport(pose: ResolvedPose, field: 'hip' | 'torso'): Support {
  const [support] = listSupports(pose, field === 'hip' ? LEGS : ARMS);
  if (!support) {
    throw new RangeError(
      `${field}: 'auto' requires a ${field === 'hip' ? 'foot' : 'hand'} with a world target`,
    );
  }
  return support;
}

/** The length in the x-y plane of the straight limb from its root to its target. */
function getPlanarReach(support: Support, trunk: Trunk): number {
  const root = getLimbRoot(trunk, support.limb).position;
  const depth = support.effector[2] - root[2];
  return Math.sqrt(Math.max(0, support.reach ** 2 - depth ** 2));
}

function getMaximumHipHeight(support: Support, trunkAtFloor: Trunk): number {
  const root = getLimbRoot(trunkAtFloor, support.limb).position;
  const [x, y, z] = subtractVector(support.effector, root);
  return y + Math.sqrt(Math.max(0, support.reach ** 2 - x ** 2 - z ** 2));
}

function solveHip(pose: ResolvedPose, torso: number): Vector {
  if (pose.hip === 'auto') {
    const support = getSupport(pose, 'hip');
    return addVector(
      [support.effector[0], support.effector[1], 0],
      getDirection(torso),
      getPlanarReach(support, solveTrunk(pose.trunk, torso, ORIGIN)),
    );
  }
  const [x, y, z = 0] = pose.hip;
  if (y !== 'auto') {
    return [x, y, z];
  }
  const trunk = solveTrunk(pose.trunk, torso, [x, 0, z]);
  const supports = [getSupport(pose, 'hip'), ...listSupports(pose, LEGS)];
  const heights = supports.map(support => getMaximumHipHeight(support, trunk));
  return [x, Math.min(...heights), z];
}

/**
 * Treats the body and a straight arm as a two-bone chain to the hand, from the
 * hip or, where the legs are in line with the torso, from the ankle.
 */
function solveTorsoAngle(pose: ResolvedPose, pinnedHip?: Vector): number {
  const hand = getSupport(pose, 'torso');
  const hip = pinnedHip ?? solveHip(pose, UPRIGHT);
  const trunk = solveTrunk(pose.trunk, UPRIGHT, hip);
  const pivot =
    pose.hip === 'auto' && !pinnedHip ? getSupport(pose, 'hip').effector : hip;
  const toShoulder = subtractVector(
    getLimbRoot(trunk, hand.limb).position,
    pivot,
  );
  const toHand = subtractVector(hand.effector, pivot);
  const elevation = getTriangleAngle(
    getPlanarLength(toShoulder),
    getPlanarLength(toHand),
    getPlanarReach(hand, trunk),
  );
  const shoulderAngle =
    getAngle(toHand[0], toHand[1]) + (toHand[0] < 0 ? -elevation : elevation);
  return wrapAngle(
    UPRIGHT + shoulderAngle - getAngle(toShoulder[0], toShoulder[1]),
    UPRIGHT,
  );
}

/** Resolves `hip: 'auto'` and `torso: 'auto'`. `pinnedHip` replaces `pose.hip`. */
export function positionTrunk(
  pose: ResolvedPose,
  pinnedHip?: Vector,
): { torso: number; hip: Vector } {
  const torso =
    pose.torso === 'auto' ? solveTorsoAngle(pose, pinnedHip) : pose.torso;
  return { torso, hip: pinnedHip ?? solveHip(pose, torso) };
}
