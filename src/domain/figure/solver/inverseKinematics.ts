import type { LimbAngles, LimbTarget } from '../demonstration';
import {
  getAngle,
  getArcsine,
  getTriangleAngle,
  wrapAngle,
} from '../geometry/angles';
import {
  addLocalVector,
  convertToLocalVector,
  pitchBasis,
  WORLD_BASIS,
  yawBasis,
  type Basis,
} from '../geometry/basis';
import {
  addVector,
  convertToVector,
  getCrossProduct,
  getDistance,
  normalizeVector,
  ORIGIN,
  scaleVector,
  subtractVector,
  type Vector,
} from '../geometry/vectors';
import {
  ANKLE_TO_BALL,
  CONTACT_RADIUS,
  WRIST_TO_GRIP,
  type Limb,
} from './anatomy';
import {
  getLowerBasis,
  getNeutralEndBasis,
  getSwingBasis,
  type SolvedLimb,
} from './forwardKinematics';
import { getLimbRoot, getRestAngle, type Trunk } from './solveTrunk';

/** The middle of the range through which a shoulder or hip flexes. */
export const MIDDLE_ROOT_FLEXION = 60;
const ELBOW_FLARE = 0.25;

function getTargetBasis(limb: Limb, target: LimbTarget, space: Basis): Basis {
  return pitchBasis(
    yawBasis(space, limb.sideSign * (target.turnout ?? 0)),
    target.pitch ?? 0,
  );
}

export function getTargetPosition(limb: Limb, target: LimbTarget): Vector {
  return convertToVector(target.at, limb.sideSign * limb.rootOffset);
}

/** Where a world target puts the wrist, the centre of the fist or the ankle. */
export function getEffectorPosition(
  limb: Limb,
  target: LimbTarget,
  isFist: boolean,
): Vector {
  const position = getTargetPosition(limb, target);
  if (isFist) {
    return position;
  }
  const basis = getTargetBasis(limb, target, WORLD_BASIS);
  if (limb.isArm) {
    return addVector(position, basis.up, CONTACT_RADIUS);
  }
  const ball = addVector(position, WORLD_BASIS.up, CONTACT_RADIUS);
  return addLocalVector(ball, basis, scaleVector(ANKLE_TO_BALL, -1));
}

/** Distance from the root to the effector of a straight limb. */
export function getReach(limb: Limb, isFist: boolean): number {
  return limb.upperLength + limb.lowerLength + (isFist ? WRIST_TO_GRIP : 0);
}

/** A knee tracks its toes. An elbow points back and slightly outward. */
function getDefaultPole(
  limb: Limb,
  target: LimbTarget,
  rootBasis: Basis,
  axis: Vector,
): Vector {
  if (limb.isArm) {
    return addVector(
      getCrossProduct(axis, rootBasis.right),
      rootBasis.right,
      limb.sideSign * ELBOW_FLARE,
    );
  }
  const space = target.relativeTo ? rootBasis : WORLD_BASIS;
  return getCrossProduct(getTargetBasis(limb, target, space).right, axis);
}

function getRootAngles(
  trunk: Trunk,
  limb: Limb,
  upperBasis: Basis,
): Required<Pick<LimbAngles, 'angle' | 'spread' | 'rotation'>> {
  const up = convertToLocalVector(
    getLimbRoot(trunk, limb).basis,
    upperBasis.up,
  );
  const spread = getArcsine(-limb.sideSign * up[2]);
  const angle =
    getRestAngle(trunk, limb) +
    wrapAngle(getAngle(up[1], -up[0]), MIDDLE_ROOT_FLEXION);
  const forward = convertToLocalVector(
    getSwingBasis(trunk, limb, angle, spread),
    upperBasis.forward,
  );
  const rotation = limb.sideSign * getAngle(forward[0], forward[2]);
  return { angle, spread, rotation };
}

export function solveTargetedLimb(
  trunk: Trunk,
  limb: Limb,
  target: LimbTarget,
  isFist: boolean,
): SolvedLimb {
  const root = getLimbRoot(trunk, limb);
  const parent = target.relativeTo && trunk[target.relativeTo];
  const space = parent?.basis ?? WORLD_BASIS;
  const effector = parent
    ? addLocalVector(parent.position, space, getTargetPosition(limb, target))
    : getEffectorPosition(limb, target, isFist);
  const distance = getDistance(root.position, effector);
  const axis = normalizeVector(subtractVector(effector, root.position));
  const pole = target.pole
    ? addLocalVector(ORIGIN, space, convertToVector(target.pole))
    : getDefaultPole(limb, target, root.basis, axis);

  const bendSign = limb.isArm ? -1 : 1;
  const up = scaleVector(axis, -1);
  const right = scaleVector(
    normalizeVector(getCrossProduct(axis, pole)),
    bendSign,
  );
  const reach = getReach(limb, isFist);
  const lowerLength = reach - limb.upperLength;
  const upperBasis = pitchBasis(
    { forward: getCrossProduct(up, right), up, right },
    bendSign * getTriangleAngle(limb.upperLength, distance, lowerLength),
  );
  const flexion =
    180 - getTriangleAngle(limb.upperLength, lowerLength, distance);
  const lowerBasis = getLowerBasis(limb, upperBasis, flexion);
  const middle = addVector(root.position, upperBasis.up, -limb.upperLength);

  const neutralBasis = getNeutralEndBasis(limb, lowerBasis);
  const isNeutral = isFist || (parent && target.pitch === undefined);
  const endBasis = isNeutral
    ? neutralBasis
    : getTargetBasis(limb, target, space);
  const endDirection = convertToLocalVector(neutralBasis, endBasis.forward);
  return {
    root: { position: root.position, basis: upperBasis },
    middle: { position: middle, basis: lowerBasis },
    end: {
      position: addVector(middle, lowerBasis.up, -limb.lowerLength),
      basis: endBasis,
    },
    angles: {
      ...getRootAngles(trunk, limb, upperBasis),
      flexion,
      endFlexion: getAngle(endDirection[0], endDirection[1]),
    },
    pole: normalizeVector(convertToLocalVector(space, pole)),
    reachError: Math.max(0, distance - reach),
  };
}
