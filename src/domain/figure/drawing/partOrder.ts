import { getMean } from '../../numbers';
import {
  LIMBS,
  type BodyPart,
  type JointName,
  type Limb,
} from '../solver/anatomy';

export const PROFILE_THRESHOLD = 0.6;
/** From the front, a limb covers the torso unless it is this far behind it. */
const DEPTH_BIAS = { arm: 16, leg: 8 };

/** Positive where the limb covers the torso. `profileFraction` is 1 in a pure profile. */
function getLimbDepth(
  limb: Limb,
  getJointDepth: (joint: JointName) => number,
  profileFraction: number,
): number {
  const chestDepth = getJointDepth('chest');
  const parentDepth = limb.isArm ? chestDepth : getJointDepth('hip');
  if (profileFraction > PROFILE_THRESHOLD) {
    return getJointDepth(limb.rootJoint) - parentDepth;
  }
  const joints = [limb.rootJoint, limb.middleJoint, limb.endJoint];
  const bias =
    DEPTH_BIAS[limb.isArm ? 'arm' : 'leg'] *
    (1 - profileFraction / PROFILE_THRESHOLD);
  return (
    getMean(joints.map(getJointDepth)) -
    Math.max(parentDepth, chestDepth) +
    bias
  );
}

export function sortParts(
  getJointDepth: (joint: JointName) => number,
  profileFraction: number,
): BodyPart[] {
  const trunkParts: BodyPart[] = ['torso', 'head'];
  const limbGroups = LIMBS.map(limb => ({
    parts: limb.isArm
      ? [limb.upperPart, limb.lowerPart]
      : [limb.lowerPart, limb.upperPart],
    depth: getLimbDepth(limb, getJointDepth, profileFraction),
  }));
  return [{ parts: trunkParts, depth: 0 }, ...limbGroups]
    .sort((first, second) => first.depth - second.depth)
    .flatMap(group => group.parts);
}

export function overridePartOrder(
  parts: readonly BodyPart[],
  backParts: readonly BodyPart[],
  frontParts: readonly BodyPart[],
): BodyPart[] {
  const middleParts = parts.filter(
    part => !backParts.includes(part) && !frontParts.includes(part),
  );
  return [...backParts, ...middleParts, ...frontParts];
}
