import type { TrunkPose } from '../demonstration';
import { getAngle, wrapAngle } from '../geometry/angles';
import { convertToLocalVector } from '../geometry/basis';
import { LIMBS, type Limb } from '../solver/anatomy';
import { MIDDLE_ROOT_FLEXION } from '../solver/inverseKinematics';
import type { Skeleton } from '../solver/solveSkeleton';
import { getLimbRoot } from '../solver/solveTrunk';
import type { Measurement, Range } from './measurement';

type LimbLimits = Record<
  'root' | 'middle' | 'end',
  Pick<Measurement, 'check' | 'range'>
>;

const TRUNK_LIMITS: readonly (readonly [keyof TrunkPose, Range])[] = [
  ['spine', [-85, 95]],
  ['pelvicTilt', [-30, 35]],
  ['sideBend', [-55, 55]],
  ['twist', [-90, 90]],
  ['head', [-55, 70]],
  ['headTurn', [-90, 90]],
  ['headTilt', [-45, 45]],
  ['shrug', [-5, 9]],
];
const ARM_LIMITS: LimbLimits = {
  root: { check: 'shoulderLimit', range: [-95, 215] },
  middle: { check: 'elbowLimit', range: [0, 160] },
  end: { check: 'wristLimit', range: [-100, 115] },
};
const LEG_LIMITS: LimbLimits = {
  root: { check: 'hipLimit', range: [-55, 165] },
  middle: { check: 'kneeLimit', range: [0, 165] },
  end: { check: 'ankleLimit', range: [-85, 45] },
};
/** Flexion is ill-defined for a bone that points mostly sideways. */
const MAX_SIDEWAYS_COMPONENT = 0.6;

function measureLimb(skeleton: Skeleton, limb: Limb): Measurement[] {
  const { root, angles } = skeleton.limbs[limb.name];
  const limits = limb.isArm ? ARM_LIMITS : LEG_LIMITS;
  const [forward, up, right] = convertToLocalVector(
    getLimbRoot(skeleton.trunk, limb).basis,
    root.basis.up,
  );
  const rootFlexion =
    Math.abs(right) > MAX_SIDEWAYS_COMPONENT
      ? 0
      : wrapAngle(getAngle(up, -forward), MIDDLE_ROOT_FLEXION);
  return [
    { ...limits.root, subject: limb.rootJoint, value: rootFlexion },
    { ...limits.middle, subject: limb.middleJoint, value: angles.flexion },
    { ...limits.end, subject: limb.endJoint, value: angles.endFlexion },
  ];
}

export function measureJointAngles(skeleton: Skeleton): Measurement[] {
  return [
    ...TRUNK_LIMITS.map(([subject, range]): Measurement => ({
      check: 'trunkLimit',
      subject,
      value: skeleton.pose.trunk[subject],
      range,
    })),
    ...LIMBS.flatMap(limb => measureLimb(skeleton, limb)),
  ];
}
