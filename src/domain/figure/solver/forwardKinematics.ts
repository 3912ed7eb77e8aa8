import type { LimbAngles } from '../demonstration';
import { pitchBasis, rollBasis, yawBasis, type Basis } from '../geometry/basis';
import { addVector, type Vector } from '../geometry/vectors';
import type { Joint, Limb } from './anatomy';
import { getLimbRoot, getRestAngle, type Trunk } from './solveTrunk';

/** A bone runs along `-up` of its first joint. The fingers and toes point along `end.basis.forward`. */
export interface SolvedLimb {
  root: Joint;
  middle: Joint;
  end: Joint;
  /** For a target, the angles that give the same pose. */
  angles: Required<LimbAngles>;
  /** For a target, the unit pole in the target's coordinates. */
  pole?: Vector;
  /** Distance by which the limb misses its target. */
  reachError: number;
}

/** An elbow flexes forward and a knee backward. */
export function getLowerBasis(
  limb: Limb,
  upperBasis: Basis,
  flexion: number,
): Basis {
  return pitchBasis(upperBasis, limb.isArm ? flexion : -flexion);
}

/** A hand continues the forearm; a foot is perpendicular to the shin. */
export function getNeutralEndBasis(limb: Limb, lowerBasis: Basis): Basis {
  return limb.isArm ? pitchBasis(lowerBasis, -90) : lowerBasis;
}

/** The orientation of the upper arm or thigh before its axial rotation. */
export function getSwingBasis(
  trunk: Trunk,
  limb: Limb,
  angle: number,
  spread: number,
): Basis {
  const { basis } = limb.isArm ? trunk.chest : trunk.hip;
  return rollBasis(
    pitchBasis(basis, angle - getRestAngle(trunk, limb)),
    -limb.sideSign * spread,
  );
}

export function solveFreeLimb(
  trunk: Trunk,
  limb: Limb,
  { angle, spread = 0, rotation = 0, flexion = 0, endFlexion = 0 }: LimbAngles,
): SolvedLimb {
  const upperBasis = yawBasis(
    getSwingBasis(trunk, limb, angle, spread),
    limb.sideSign * rotation,
  );
  const lowerBasis = getLowerBasis(limb, upperBasis, flexion);
  const root = getLimbRoot(trunk, limb).position;
  const middle = addVector(root, upperBasis.up, -limb.upperLength);
  return {
    root: { position: root, basis: upperBasis },
    middle: { position: middle, basis: lowerBasis },
    end: {
      position: addVector(middle, lowerBasis.up, -limb.lowerLength),
      basis: pitchBasis(getNeutralEndBasis(limb, lowerBasis), endFlexion),
    },
    angles: { angle, spread, rotation, flexion, endFlexion },
    reachError: 0,
  };
}
