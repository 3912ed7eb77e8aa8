import type {
  Demonstration,
  Keyframe,
  LimbTarget,
  Pose,
} from '../../../domain/figure/demonstration';
import { convertToRadians } from '../../../domain/figure/geometry/angles';

/** A foot's position and pitch, relative to the surface under it. */
type FootOffset = readonly [x: number, y: number, pitch: number];

export interface Surface {
  /** The height at x = 0. */
  height: number;
  /** Degrees uphill toward +x. */
  slope: number;
}

export interface RunningGait {
  hipHeight: number;
  torso: number;
  /** Degrees to each side of the middle of the swing. */
  armSwing: number;
  stepMs: number;
  footStrike: readonly [stanceFoot: FootOffset, swingFoot: FootOffset];
  toeOff: readonly [stanceFoot: FootOffset, swingFoot: FootOffset];
}

interface WalkingGait {
  torso: number;
  elbowFlexion: number;
  stepMs: number;
}

const FLOOR: Surface = { height: 0, slope: 0 };

export function getSurfaceHeight(
  { height, slope }: Surface,
  x: number,
): number {
  return height + x * Math.tan(convertToRadians(slope));
}

function positionFeet(
  surface: Surface,
  rightOffset: FootOffset,
  leftOffset: FootOffset,
): Pose {
  const getTarget = ([x, y, pitch]: FootOffset): LimbTarget => ({
    at: [x, y + getSurfaceHeight(surface, x)],
    pitch: pitch + surface.slope,
  });
  return { rightFoot: getTarget(rightOffset), leftFoot: getTarget(leftOffset) };
}

/** A positive `swing` moves the right arm forward and the left arm back. */
export function createArmSwing(swing: number, flexion = 90): Pose {
  const middleAngle = -92 - flexion / 8;
  return {
    rightHand: {
      angle: middleAngle + swing,
      spread: 6,
      rotation: -22,
      flexion: flexion + swing / 6,
    },
    leftHand: {
      angle: middleAngle - swing,
      spread: 6,
      rotation: -22,
      flexion: flexion - swing / 6,
    },
  };
}

/** One step on the right foot with the hip at x = 0, for an alternating loop. */
export function createRunningStep(
  gait: RunningGait,
  surface = FLOOR,
): Keyframe[] {
  return [
    {
      hip: [0, surface.height + gait.hipHeight],
      torso: gait.torso,
      head: (gait.torso - 90) / 2,
      ...createArmSwing(-0.8 * gait.armSwing),
      ...positionFeet(surface, ...gait.footStrike),
      arc: { hip: 4, leftFoot: 3 },
      durationMs: 0.42 * gait.stepMs,
      isPassThrough: true,
    },
    {
      ...createArmSwing(gait.armSwing),
      ...positionFeet(surface, ...gait.toeOff),
      arc: { hip: -3, leftFoot: -2 },
      durationMs: 0.58 * gait.stepMs,
      isPassThrough: true,
    },
  ];
}

/** Heel strike, foot flat and mid-stance on the right foot, for an alternating loop. */
export function createWalkingStep(
  { torso, elbowFlexion, stepMs }: WalkingGait,
  surface = FLOOR,
): Keyframe[] {
  return [
    {
      hip: [0, 'auto'],
      torso,
      ...createArmSwing(-22, elbowFlexion),
      ...positionFeet(surface, [42, 5, 18], [-25, 0, -28]),
      durationMs: 0.45 * stepMs,
      isPassThrough: true,
    },
    {
      ...createArmSwing(-17, elbowFlexion),
      ...positionFeet(surface, [30, 0, 0], [-37, 0, -58]),
      durationMs: 0.18 * stepMs,
      isPassThrough: true,
    },
    {
      ...createArmSwing(4, elbowFlexion),
      ...positionFeet(surface, [5, 0, 0], [10, 5, -14]),
      arc: { leftFoot: 3 },
      durationMs: 0.37 * stepMs,
      isPassThrough: true,
    },
  ];
}

export const GAIT_LOOP = {
  isAlternating: true,
  skippedChecks: {
    sliding: 'The camera follows the figure, so the stance foot moves back.',
  },
} satisfies Partial<Demonstration>;
