import { interpolateNumber } from '../../numbers';
import { getAngle, wrapAngle } from '../geometry/angles';
import {
  addVector,
  getDirection,
  getDistance,
  getPlanarLength,
  interpolateVector,
  subtractVector,
  type Vector,
} from '../geometry/vectors';
import { ARMS, LEGS, mapLimbs, type JointName, type Limb } from './anatomy';
import { interpolateLimb } from './interpolateLimb';
import { getTargetPosition } from './inverseKinematics';
import {
  findWorldTarget,
  mapTrunkChannels,
  type ResolvedPose,
} from './keyframes';
import { findSupportingLeg } from './positionTrunk';
import { solveSkeleton, type Skeleton } from './solveSkeleton';
import type { Transition } from './transitions';

const POSITION_TOLERANCE = 0.01;
const RESTING_HIP_TOLERANCE = 2;

/** Whether the limb has the same world target at both ends of the transition. */
function isPlanted({ from, to }: Transition, limb: Limb): boolean {
  const start = findWorldTarget(from.pose, limb);
  const end = findWorldTarget(to.pose, limb);
  return (
    start !== undefined &&
    end !== undefined &&
    getDistance(getTargetPosition(limb, start), getTargetPosition(limb, end)) <
      POSITION_TOLERANCE
  );
}

function interpolateJoint(
  { from, to }: Transition,
  joint: JointName,
  progress: number,
): Vector {
  return interpolateVector(
    from.joints[joint].position,
    to.joints[joint].position,
    progress,
  );
}

/** Polar interpolation in the x-y plane, which keeps a straight limb straight. */
function orbitJoint(
  transition: Transition,
  joint: JointName,
  pivot: JointName,
  progress: number,
): Vector {
  const getOffset = ({ joints }: Skeleton): Vector =>
    subtractVector(joints[joint].position, joints[pivot].position);
  const start = getOffset(transition.from);
  const end = getOffset(transition.to);
  const startAngle = getAngle(start[0], start[1]);
  const endAngle = wrapAngle(getAngle(end[0], end[1]), startAngle);
  const [x, y] = addVector(
    interpolateJoint(transition, pivot, progress),
    getDirection(interpolateNumber(startAngle, endAngle, progress)),
    interpolateNumber(getPlanarLength(start), getPlanarLength(end), progress),
  );
  return [x, y, interpolateJoint(transition, joint, progress)[2]];
}

/** The path that disturbs the planted limbs least. */
function interpolatePin(
  transition: Transition,
  progress: number,
): { joint: JointName; at: Vector } {
  const { from, to } = transition;
  const joint = from.pose.pin?.joint;
  if (joint && joint === to.pose.pin?.joint) {
    return { joint, at: interpolateJoint(transition, joint, progress) };
  }
  const [leg, otherLeg] = LEGS.filter(limb => isPlanted(transition, limb));
  const isSplitStance =
    otherLeg &&
    getPlanarLength(
      subtractVector(
        from.joints.rightFoot.position,
        from.joints.leftFoot.position,
      ),
    ) > 1;
  if (leg && !isSplitStance) {
    return {
      joint: 'hip',
      at: orbitJoint(transition, 'hip', leg.endJoint, progress),
    };
  }
  const isOnHands = !leg && ARMS.some(limb => isPlanted(transition, limb));
  const isHipMoving =
    getDistance(from.joints.hip.position, to.joints.hip.position) >
    RESTING_HIP_TOLERANCE;
  const trunkJoint = isOnHands && isHipMoving ? 'chest' : 'hip';
  return {
    joint: trunkJoint,
    at: interpolateJoint(transition, trunkJoint, progress),
  };
}

/** The hip stays automatic where the same rule solves both keyframes. */
function findAutomaticHip(
  transition: Transition,
  progress: number,
): ResolvedPose['hip'] | undefined {
  const start = transition.from.pose;
  const end = transition.to.pose;
  if (start.pin || end.pin || transition.arc.hip) {
    return undefined;
  }
  if (start.hip === 'auto' || end.hip === 'auto') {
    const hasSameSupport = findSupportingLeg(start) === findSupportingLeg(end);
    return start.hip === end.hip && hasSameSupport ? 'auto' : undefined;
  }
  const [x, , z] = interpolateJoint(transition, 'hip', progress);
  return start.hip[1] === 'auto' && end.hip[1] === 'auto'
    ? [x, 'auto', z]
    : undefined;
}

/** `progress` runs from 0 to 1 along the path. Playback applies the easing. */
export function solveTransition(
  transition: Transition,
  progress: number,
): Skeleton {
  const { from, to, arc } = transition;
  if (progress === 0 || progress === 1) {
    return progress === 0 ? from : to;
  }
  const getArcOffset = (peak = 0): number =>
    peak * 4 * progress * (1 - progress);

  const { joint, at } = interpolatePin(transition, progress);
  const position = addVector(at, [0, getArcOffset(arc.hip), 0]);
  const automaticHip = findAutomaticHip(transition, progress);
  const pin =
    automaticHip || joint === 'hip' ? undefined : { joint, at: position };
  const isTorsoAutomatic =
    from.pose.torso === 'auto' &&
    to.pose.torso === 'auto' &&
    !arc.torso &&
    pin?.joint !== 'chest' &&
    ARMS.some(
      arm => findWorldTarget(from.pose, arm) && findWorldTarget(to.pose, arm),
    );

  return solveSkeleton({
    hip: automaticHip ?? position,
    pin,
    torso: isTorsoAutomatic
      ? 'auto'
      : interpolateNumber(from.torso, to.torso, progress) +
        getArcOffset(arc.torso),
    trunk: mapTrunkChannels(channel =>
      interpolateNumber(
        from.pose.trunk[channel],
        to.pose.trunk[channel],
        progress,
      ),
    ),
    limbs: mapLimbs(limb =>
      interpolateLimb(transition, limb, progress, getArcOffset(arc[limb.name])),
    ),
    fists: from.pose.fists,
  });
}
