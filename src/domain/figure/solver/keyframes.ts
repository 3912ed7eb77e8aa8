import type {
  Demonstration,
  Keyframe,
  LimbPose,
  LimbTarget,
  Pose,
  TrunkPose,
} from '../demonstration';
import { getCyclicElement } from '../geometry/arrays';
import type { Position } from '../geometry/vectors';
import {
  mapLimbs,
  type BodyPart,
  type JointName,
  type Limb,
  type LimbName,
} from './anatomy';

/** A pose with inheritance and defaults applied. */
export interface ResolvedPose
  extends Pick<Pose, 'pin'>, Required<Pick<Pose, 'hip' | 'torso'>> {
  trunk: TrunkPose;
  limbs: Record<LimbName, LimbPose>;
  fists: Demonstration['fists'];
}

const HANGING_LIMB: LimbPose = { angle: -90 };
const SIDEWAYS_CHANNELS: readonly (keyof TrunkPose)[] = [
  'turn',
  'lean',
  'sideBend',
  'twist',
  'headTurn',
  'headTilt',
];

export function mapTrunkChannels(
  getValue: (channel: keyof TrunkPose) => number,
): TrunkPose {
  return {
    turn: getValue('turn'),
    lean: getValue('lean'),
    spine: getValue('spine'),
    pelvicTilt: getValue('pelvicTilt'),
    sideBend: getValue('sideBend'),
    twist: getValue('twist'),
    head: getValue('head'),
    headTurn: getValue('headTurn'),
    headTilt: getValue('headTilt'),
    shrug: getValue('shrug'),
  };
}

export function isTarget(limbPose: LimbPose): limbPose is LimbTarget {
  return 'at' in limbPose;
}

/** The limb's target, unless the limb is free or its target moves with the body. */
export function findWorldTarget(
  pose: ResolvedPose,
  limb: Limb,
): LimbTarget | undefined {
  const limbPose = pose.limbs[limb.name];
  return isTarget(limbPose) && !limbPose.relativeTo ? limbPose : undefined;
}

export function isFist(pose: ResolvedPose, limb: Limb): boolean {
  return limb.isArm && (pose.fists === 'both' || pose.fists === limb.side);
}

export function mirrorName<Name extends JointName | BodyPart>(
  name: Name,
): Name {
  return name.replace(/^(right|left)/, side =>
    side === 'right' ? 'left' : 'right',
  ) as Name;
}

function mirrorPosition(position: Position): Position {
  const [x, y, z] = position;
  return z === undefined ? position : [x, y, -z];
}

function mirrorLimbPose(limbPose: LimbPose): LimbPose {
  return isTarget(limbPose)
    ? {
        ...limbPose,
        at: mirrorPosition(limbPose.at),
        pole: limbPose.pole && mirrorPosition(limbPose.pole),
      }
    : limbPose;
}

/** Reflects a pose in the plane z = 0. */
export function mirrorPose(pose: ResolvedPose): ResolvedPose {
  const { hip, pin, trunk, limbs } = pose;
  return {
    ...pose,
    hip: hip === 'auto' ? hip : [hip[0], hip[1], -(hip[2] ?? 0)],
    pin: pin && { joint: mirrorName(pin.joint), at: mirrorPosition(pin.at) },
    trunk: mapTrunkChannels(channel =>
      SIDEWAYS_CHANNELS.includes(channel) ? -trunk[channel] : trunk[channel],
    ),
    limbs: mapLimbs(limb => mirrorLimbPose(limbs[mirrorName(limb.name)])),
  };
}

function findLimbPose(keyframe: Keyframe, limb: Limb): LimbPose | undefined {
  const ownPose = keyframe[limb.name];
  const limbPose = ownPose ?? (limb.isArm ? keyframe.hands : keyframe.feet);
  // A pair and a body-relative target are both written for the right side.
  const isWrittenForRight =
    !ownPose || (isTarget(ownPose) && ownPose.relativeTo !== undefined);
  return limbPose && isWrittenForRight && limb.side === 'left'
    ? mirrorLimbPose(limbPose)
    : limbPose;
}

export function resolveKeyframe(
  demonstration: Demonstration,
  keyframe: Keyframe,
): ResolvedPose {
  const first = getCyclicElement(demonstration.keyframes, 0);
  const { hip = 'auto', pin } = keyframe.hip || keyframe.pin ? keyframe : first;
  return {
    hip,
    pin,
    torso: keyframe.torso ?? first.torso ?? 90,
    trunk: mapTrunkChannels(
      channel => keyframe[channel] ?? first[channel] ?? 0,
    ),
    limbs: mapLimbs(
      limb =>
        findLimbPose(keyframe, limb) ??
        findLimbPose(first, limb) ??
        HANGING_LIMB,
    ),
    fists: demonstration.fists,
  };
}
