import type {
  Keyframe,
  LimbAngles,
  LimbTarget,
} from '../../../domain/figure/demonstration';
import type { CategoryDemonstrations } from '../categoryDemonstrations';
import { STANDING } from '../poses/standing';
import { createCycle } from '../poses/timing';

const GUARD_HAND: LimbTarget = {
  relativeTo: 'head',
  at: [19, -9, 10],
  pole: [0, -1, 0.1],
};
const STRAIGHT_PUNCH: LimbTarget = {
  relativeTo: 'head',
  at: [66, -11, 3],
  pole: [0, -1, 0.5],
};
const PUNCH_TIMING: Keyframe = { durationMs: 240, holdMs: 50 };
/** Inherits the whole pose of keyframe 0. */
const RETURN_TO_GUARD: Keyframe = { durationMs: 260, holdMs: 60 };

const KICK_CHAMBER: Keyframe = {
  torso: 94,
  rightFoot: { at: [34, 48, 10], pitch: -40 },
  isPassThrough: true,
};

/** Front crawl: the hand pulls under the chest from 0 to π, then recovers beside the body. */
function getStrokeTarget(radians: number): LimbTarget {
  const pull = Math.max(0, Math.sin(radians));
  const recovery = Math.max(0, -Math.sin(radians));
  return {
    relativeTo: 'chest',
    at: [
      3 + 44 * pull + 4 * recovery,
      55 * Math.cos(radians),
      19 + 30 * recovery,
    ],
    pole: [-1, 0, 0.8],
  };
}

/** Three kicks per leg in each stroke cycle. */
function getFlutterKick(radians: number): LimbAngles {
  return {
    angle: -167 + 9 * Math.sin(3 * radians),
    flexion: 14 + 12 * Math.cos(3 * radians),
    endFlexion: -62,
  };
}

export const SPORT_DEMONSTRATIONS = {
  swimming: {
    ground: 'none',
    isBarefoot: true,
    keyPoseIndex: 10,
    skippedChecks: { support: 'The body floats.' },
    equipment: [
      {
        type: 'rectangle',
        at: [8, 38],
        width: 250,
        height: 76,
        cornerRadius: 8,
        material: 'water',
        opacity: 0.28,
        layer: 'front',
      },
    ],
    keyframes: createCycle(2200, radians => ({
      hip: [0, 68],
      torso: 4,
      head: -8,
      turn: -12 * Math.sin(radians),
      twist: -22 * Math.sin(radians),
      headTurn: 34 * Math.abs(Math.sin(radians)),
      rightHand: getStrokeTarget(radians),
      leftHand: getStrokeTarget(radians + Math.PI),
      rightFoot: getFlutterKick(radians),
      leftFoot: getFlutterKick(radians + Math.PI),
    })),
  },
  shadowboxing: {
    view: { yaw: 14 },
    fists: 'both',
    keyPoseIndex: 3,
    keyframes: [
      {
        hip: [0, 86],
        torso: 84,
        turn: 25,
        head: 6,
        headTurn: -25,
        hands: GUARD_HAND,
        rightFoot: { at: [-18, 0, 18], pitch: -18, turnout: 35 },
        leftFoot: { at: [36, 0, -10], turnout: -12 },
        durationMs: 300,
        holdMs: 300,
      },
      {
        hip: [4, 86],
        twist: 20,
        headTurn: -45,
        leftHand: STRAIGHT_PUNCH,
        ...PUNCH_TIMING,
      },
      RETURN_TO_GUARD,
      {
        hip: [8, 86],
        torso: 80,
        turn: -10,
        twist: -25,
        head: 0,
        headTurn: 35,
        rightHand: STRAIGHT_PUNCH,
        rightFoot: { at: [-18, 0, 18], pitch: -52 },
        ...PUNCH_TIMING,
      },
      RETURN_TO_GUARD,
      {
        turn: 35,
        twist: 25,
        headTurn: -55,
        leftHand: { relativeTo: 'head', at: [42, -10, -16], pole: [0.6, 0, 1] },
        leftFoot: { at: [36, 0, -10], pitch: -18, turnout: -40 },
        ...PUNCH_TIMING,
      },
    ],
  },
  'front-kicks': {
    fists: 'both',
    isReversing: true,
    isAlternating: true,
    keyframes: [
      { ...STANDING, hip: [1, 92], hands: GUARD_HAND },
      { ...KICK_CHAMBER, durationMs: 380 },
      {
        hip: [5, 92],
        torso: 103,
        head: 12,
        rightFoot: { angle: 10, flexion: 14, endFlexion: -25 },
        durationMs: 230,
        holdMs: 80,
      },
    ],
  },
  dancing: {
    view: 'front',
    isAlternating: true,
    keyframes: [
      {
        hip: [-4, 83],
        hands: { angle: -80, spread: 35, rotation: 30, flexion: 110 },
        feet: { at: [13, 0, 30], turnout: 18 },
        arc: { leftFoot: 6 },
        durationMs: 420,
        isPassThrough: true,
      },
      {
        hip: [0, 90, 24],
        lean: -5,
        sideBend: 16,
        headTilt: 6,
        rightHand: { angle: -90, spread: 150, rotation: 90, flexion: 12 },
        leftHand: { angle: -85, spread: 45, rotation: -60, flexion: 90 },
        leftFoot: { at: [16, 0, 2], pitch: -45, turnout: 25 },
        arc: { leftFoot: 6 },
        durationMs: 420,
        holdMs: 80,
      },
    ],
  },
} satisfies Partial<CategoryDemonstrations<'cardio'>>;
