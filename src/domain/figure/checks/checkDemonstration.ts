import type { Demonstration } from '../demonstration';
import { getClearance } from '../equipment/clearance';
import { listSolids, type Solid } from '../equipment/solids';
import { createFractions } from '../geometry/arrays';
import { getDistance, type Vector } from '../geometry/vectors';
import { CONTACT_RADIUS, LIMBS, type LimbName } from '../solver/anatomy';
import type { Skeleton } from '../solver/solveSkeleton';
import { solveTransition } from '../solver/solveTransition';
import { listTransitions } from '../solver/transitions';
import { listBodyClearances } from './bodyClearances';
import { measureJointAngles } from './jointLimits';
import type { CheckName, Measurement } from './measurement';

interface Violation {
  check: CheckName;
  message: string;
}

interface Sample {
  skeleton: Skeleton;
  location: string;
  /** The pose follows a cut, so it need not continue the previous sample. */
  isCut: boolean;
}

type LocatedMeasurement = Measurement & Pick<Sample, 'location'>;

const INTERVALS_PER_TRANSITION = 32;
// Tolerances, in centimetres.
const MAX_PENETRATION = 1.5;
const MAX_SUPPORT_GAP = 1.5;
const MAX_REACH_ERROR = 0.5;
const MAX_SLIDE = 1.5;
const MAX_JOINT_STEP = 14;
const MAX_CONTACT_GAP = 0.2;

function sampleMovement(demonstration: Demonstration): Sample[] {
  return listTransitions(demonstration).flatMap(transition => {
    const isCut = transition.durationMs === 0;
    const fractions = isCut ? [1] : createFractions(INTERVALS_PER_TRANSITION);
    return fractions.map(progress => ({
      skeleton: solveTransition(transition, progress),
      location: `${Math.round(progress * 100)}% from keyframe ${transition.fromIndex} to ${transition.toIndex}`,
      isCut,
    }));
  });
}

function measurePose(
  skeleton: Skeleton,
  previous: Skeleton,
  solids: readonly Solid[],
): Measurement[] {
  return [
    ...listBodyClearances(skeleton, solids).map(
      ({ name, clearance }): Measurement => ({
        check: 'penetration',
        subject: name,
        value: clearance,
        range: [-MAX_PENETRATION, Infinity],
      }),
    ),
    ...measureJointAngles(skeleton),
    ...LIMBS.flatMap(({ name, middleJoint }): Measurement[] => [
      {
        check: 'reach',
        subject: name,
        value: skeleton.limbs[name].reachError,
        range: [0, MAX_REACH_ERROR],
      },
      {
        check: 'discontinuity',
        subject: middleJoint,
        value: getDistance(
          previous.joints[middleJoint].position,
          skeleton.joints[middleJoint].position,
        ),
        range: [0, MAX_JOINT_STEP],
      },
    ]),
  ];
}

/** How far each wrist or ball of a foot has moved since it touched a surface. */
function measureSliding(
  samples: readonly Sample[],
  solids: readonly Solid[],
): LocatedMeasurement[] {
  const origins = new Map<LimbName, Vector>();
  return samples.flatMap(({ skeleton, location, isCut }) =>
    LIMBS.flatMap(({ name, isArm, endJoint }): LocatedMeasurement[] => {
      const { position } = skeleton.joints[isArm ? endJoint : name];
      const gap = getClearance(solids, position) - CONTACT_RADIUS;
      if (gap > MAX_CONTACT_GAP) {
        origins.delete(name);
        return [];
      }
      const origin = isCut ? position : (origins.get(name) ?? position);
      origins.set(name, origin);
      return [
        {
          check: 'sliding',
          subject: name,
          value: Math.hypot(position[0] - origin[0], position[2] - origin[2]),
          range: [0, MAX_SLIDE],
          location,
        },
      ];
    }),
  );
}

function measureSupport(
  samples: readonly Sample[],
  solids: readonly Solid[],
): LocatedMeasurement {
  const gaps = samples.map(({ skeleton }) =>
    Math.min(
      ...listBodyClearances(skeleton, solids).map(part => part.clearance),
    ),
  );
  return {
    check: 'support',
    subject: 'body',
    value: Math.min(...gaps),
    range: [-Infinity, MAX_SUPPORT_GAP],
    location: 'its lowest',
  };
}

function getExcess({ value, range }: Measurement): number {
  return Number.isNaN(value)
    ? Infinity
    : Math.max(range[0] - value, value - range[1]);
}

function isCheckSkipped(
  demonstration: Demonstration,
  check: CheckName,
): boolean {
  const { equipment = [], skippedChecks = {} } = demonstration;
  const isHanging = equipment.some(
    ({ type }) => type === 'pullUpBar' || type === 'dipBars',
  );
  return check in skippedChecks || (check === 'support' && isHanging);
}

/** The worst violation of each check by each joint over one loop. */
export function checkDemonstration(demonstration: Demonstration): Violation[] {
  const solids = listSolids(demonstration.equipment);
  const samples = sampleMovement(demonstration);
  const failures = [
    ...samples.flatMap(({ skeleton, location, isCut }, index) => {
      const previous = isCut ? undefined : samples[index - 1]?.skeleton;
      return measurePose(skeleton, previous ?? skeleton, solids)
        .filter(measurement => getExcess(measurement) > 0)
        .map(measurement => ({ ...measurement, location }));
    }),
    ...measureSliding(samples, solids),
    measureSupport(samples, solids),
  ].filter(({ check }) => !isCheckSkipped(demonstration, check));

  const worstByKey = new Map<string, LocatedMeasurement>();
  for (const failure of failures) {
    const key = `${failure.check} ${failure.subject}`;
    const worst = worstByKey.get(key);
    if (getExcess(failure) > (worst ? getExcess(worst) : 0) + 1e-6) {
      worstByKey.set(key, failure);
    }
  }
  return [...worstByKey].map(([key, { check, value, range, location }]) => ({
    check,
    message: `${key}: ${value.toFixed(1)} is outside [${range.join(', ')}] at ${location}`,
  }));
}
