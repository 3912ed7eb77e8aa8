import { interpolateNumber } from '../../numbers';
import type { LimbAngles, LimbPose } from '../demonstration';
import { wrapAngle } from '../geometry/angles';
import { addVector, interpolateVector } from '../geometry/vectors';
import type { Limb } from './anatomy';
import { getTargetPosition, MIDDLE_ROOT_FLEXION } from './inverseKinematics';
import { isTarget } from './keyframes';
import type { Skeleton } from './solveSkeleton';
import { getRestAngle } from './solveTrunk';
import type { Transition } from './transitions';

type Angles = Required<LimbAngles>;

/** A greater sweep is the step that closes a full circle, and takes the short way. */
const MAX_SWEEP = 265;

function getAngleDifference(first: Angles, second: Angles): number {
  return (
    Math.abs(first.angle - second.angle) +
    Math.abs(first.spread - second.spread) +
    Math.abs(first.rotation - second.rotation)
  );
}

/** A free limb's angles as written; for a target, the equivalent angles nearest to `other`. */
function getAngles(limb: Limb, skeleton: Skeleton, other: Skeleton): Angles {
  const { angles } = skeleton.limbs[limb.name];
  if (!isTarget(skeleton.pose.limbs[limb.name])) {
    return angles;
  }
  const otherAngles = other.limbs[limb.name].angles;
  const otherFlexion = otherAngles.angle - getRestAngle(other.trunk, limb);
  const winding = otherFlexion - wrapAngle(otherFlexion, MIDDLE_ROOT_FLEXION);
  const direct = { ...angles, angle: angles.angle + winding };
  if (isTarget(other.pose.limbs[limb.name])) {
    return direct;
  }
  const abducted = {
    ...angles,
    angle: wrapAngle(angles.angle + 180, otherAngles.angle),
    spread: 180 - angles.spread,
    rotation: wrapAngle(angles.rotation + 180, otherAngles.rotation),
  };
  return getAngleDifference(abducted, otherAngles) <
    getAngleDifference(direct, otherAngles)
    ? abducted
    : direct;
}

/** Targets in the same coordinates move in a line. Any other pair moves by its angles. */
export function interpolateLimb(
  { from, to }: Transition,
  limb: Limb,
  progress: number,
  arcOffset: number,
): LimbPose {
  const interpolateAngle = (start = 0, end = 0): number =>
    interpolateNumber(start, end, progress);
  const fromPose = from.pose.limbs[limb.name];
  const toPose = to.pose.limbs[limb.name];

  if (
    isTarget(fromPose) &&
    isTarget(toPose) &&
    fromPose.relativeTo === toPose.relativeTo
  ) {
    const position = interpolateVector(
      getTargetPosition(limb, fromPose),
      getTargetPosition(limb, toPose),
      progress,
    );
    const fromPole = from.limbs[limb.name].pole;
    const toPole = to.limbs[limb.name].pole;
    const hasPitch = (fromPose.pitch ?? toPose.pitch) !== undefined;
    return {
      at: addVector(position, [0, arcOffset, 0]),
      relativeTo: fromPose.relativeTo,
      pitch: hasPitch
        ? interpolateAngle(fromPose.pitch, toPose.pitch)
        : undefined,
      turnout: interpolateAngle(fromPose.turnout, toPose.turnout),
      pole:
        (fromPose.pole ?? toPose.pole) && fromPole && toPole
          ? interpolateVector(fromPole, toPole, progress)
          : undefined,
    };
  }

  const start = getAngles(limb, from, to);
  const end = getAngles(limb, to, from);
  const endAngle =
    Math.abs(end.angle - start.angle) > MAX_SWEEP
      ? wrapAngle(end.angle, start.angle)
      : end.angle;
  return {
    angle: interpolateAngle(start.angle, endAngle) + arcOffset,
    spread: interpolateAngle(start.spread, end.spread),
    rotation: interpolateAngle(start.rotation, end.rotation),
    flexion: interpolateAngle(start.flexion, end.flexion),
    endFlexion: interpolateAngle(start.endFlexion, end.endFlexion),
  };
}
