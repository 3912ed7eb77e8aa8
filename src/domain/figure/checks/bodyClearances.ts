import { getClearance } from '../equipment/clearance';
import type { Solid } from '../equipment/solids';
import { addLocalVector } from '../geometry/basis';
import { interpolateVector, type Vector } from '../geometry/vectors';
import {
  CONTACT_RADIUS,
  LIMBS,
  type Joint,
  type Limb,
} from '../solver/anatomy';
import { isFist } from '../solver/keyframes';
import type { Skeleton } from '../solver/solveSkeleton';

type Sphere = readonly [name: string, center: Vector, radius: number];

const ANKLE_TO_HEEL: Vector = [-3, -5, 0];
const WRIST_TO_FINGERTIPS: Vector = [14, -1, 0];
const TORSO_HALF_DEPTH = 10;

/** The vertical radius of an ellipsoid that is `halfWidth` wide and round in profile. */
function getTorsoRadius(
  { basis }: Pick<Joint, 'basis'>,
  halfWidth: number,
): number {
  const sideways = basis.right[1] ** 2;
  return Math.sqrt(
    halfWidth ** 2 * sideways + TORSO_HALF_DEPTH ** 2 * (1 - sideways),
  );
}

function listLimbSpheres(skeleton: Skeleton, limb: Limb): Sphere[] {
  const { root, middle, end } = skeleton.limbs[limb.name];
  const extremity = skeleton.joints[limb.name].position;
  const offsetEnd = (offset: Vector): Vector =>
    addLocalVector(end.position, end.basis, offset);
  if (limb.isArm) {
    return [
      [limb.rootJoint, root.position, 5],
      [limb.middleJoint, middle.position, 3.6],
      [limb.endJoint, end.position, CONTACT_RADIUS],
      isFist(skeleton.pose, limb)
        ? [limb.name, extremity, 4]
        : [limb.name, offsetEnd(WRIST_TO_FINGERTIPS), 1],
    ];
  }
  return [
    [limb.upperPart, interpolateVector(root.position, middle.position, 0.5), 7],
    [limb.middleJoint, middle.position, 5.3],
    [`${limb.side}Heel`, offsetEnd(ANKLE_TO_HEEL), CONTACT_RADIUS],
    [limb.name, extremity, CONTACT_RADIUS],
  ];
}

/** Height over the supporting surface of each sphere that approximates the body. */
export function listBodyClearances(
  skeleton: Skeleton,
  solids: readonly Solid[],
): { name: string; clearance: number }[] {
  const { hip, chest, head, spine } = skeleton.trunk;
  const spheres: Sphere[] = [
    ['hip', hip.position, getTorsoRadius(hip, 16.5)],
    ['chest', chest.position, getTorsoRadius(chest, 18) - 1],
    ['head', head.position, 9.5],
    ...spine
      .slice(1)
      .map((bone): Sphere => [
        'back',
        bone.start,
        getTorsoRadius(bone, 15) - 1,
      ]),
    ...LIMBS.flatMap(limb => listLimbSpheres(skeleton, limb)),
  ];
  return spheres.map(([name, center, radius]) => ({
    name,
    clearance: getClearance(solids, center) - radius,
  }));
}
