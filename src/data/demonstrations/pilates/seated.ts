import type {
  Keyframe,
  LimbTarget,
  Pose,
} from '../../../domain/figure/demonstration';
import type { CategoryDemonstrations } from '../categoryDemonstrations';
import { ABDUCTED_ARM } from '../poses/arms';
import { LONG_SITTING } from '../poses/floor';
import { REVERSING_ON_MAT } from '../poses/timing';

const MERMAID_SUPPORTING_HAND: LimbTarget = {
  at: [2, 0, 48],
  turnout: 80,
  pole: [-1, -0.3, 0.3],
};
const SAW_TWIST: Keyframe = { twist: -55, durationMs: 900, holdMs: 0 };

/** The same tuck at any `rollAngle`, in degrees backward from the balance point. */
function createTuck(rollAngle: number): Pose {
  return {
    torso: 118 + rollAngle,
    spine: 70,
    head: 35,
    hands: { relativeTo: 'hip', at: [28, -5, 14], pole: [-0.5, 0, 1] },
    feet: { angle: 76 + rollAngle, flexion: 130, endFlexion: -50 },
  };
}

export const SEATED_PILATES_DEMONSTRATIONS = {
  'rolling-like-a-ball': {
    ...REVERSING_ON_MAT,
    keyPoseIndex: 0,
    keyframes: [
      { ...createTuck(0), hip: [0, 10.5], holdMs: 700 },
      {
        ...createTuck(36),
        hip: [-7, 10.5],
        durationMs: 500,
        isPassThrough: true,
      },
      {
        ...createTuck(60),
        hip: [-12, 16.5],
        durationMs: 220,
        isPassThrough: true,
      },
      { ...createTuck(82), hip: [-19, 27.5], durationMs: 450, holdMs: 0 },
    ],
  },
  'spine-stretch-forward': {
    ...REVERSING_ON_MAT,
    view: { yaw: 14, pitch: 10 },
    keyframes: [
      {
        ...LONG_SITTING,
        hands: { angle: 0 },
        feet: { ...LONG_SITTING.feet, spread: 14 },
        holdMs: 500,
      },
      { torso: 83, spine: 22, head: 35, durationMs: 800, isPassThrough: true },
      {
        torso: 56,
        spine: 76,
        head: 12,
        hands: { angle: -14 },
        durationMs: 1200,
        holdMs: 600,
      },
    ],
  },
  saw: {
    view: { yaw: 25, pitch: 18 },
    ground: 'mat',
    isAlternating: true,
    keyPoseIndex: 2,
    keyframes: [
      {
        ...LONG_SITTING,
        hands: ABDUCTED_ARM,
        feet: { ...LONG_SITTING.feet, spread: 22 },
        durationMs: 800,
      },
      SAW_TWIST,
      {
        torso: 52,
        spine: 45,
        twist: -60,
        sideBend: -35,
        head: 15,
        rightHand: { at: [80, 19, -43], turnout: -35 },
        leftHand: { angle: -150, spread: 70 },
        holdMs: 500,
      },
      SAW_TWIST,
    ],
  },
  mermaid: {
    ...REVERSING_ON_MAT,
    view: { yaw: 82, pitch: 16 },
    keyframes: [
      {
        ...LONG_SITTING,
        rightHand: { ...MERMAID_SUPPORTING_HAND, at: [2, 11, 44], pitch: -40 },
        leftHand: { angle: -80, spread: 28, flexion: 10 },
        rightFoot: { relativeTo: 'hip', at: [28, -4, -16], pole: [1, 0, 1] },
        leftFoot: { relativeTo: 'hip', at: [0, -4, 42], pole: [1, 0, 0] },
      },
      {
        sideBend: 22,
        rightHand: MERMAID_SUPPORTING_HAND,
        leftHand: { angle: -90, spread: 110 },
        isPassThrough: true,
      },
      {
        sideBend: 50,
        headTilt: 5,
        rightHand: MERMAID_SUPPORTING_HAND,
        leftHand: { angle: -90, spread: 175, rotation: 90, flexion: 30 },
        durationMs: 1200,
        holdMs: 800,
      },
    ],
  },
  'spine-twist': {
    view: { yaw: 32, pitch: 14 },
    ground: 'mat',
    isAlternating: true,
    keyframes: [
      { ...LONG_SITTING, hands: ABDUCTED_ARM },
      { twist: 62, headTurn: 20, holdMs: 400 },
    ],
  },
} satisfies Partial<CategoryDemonstrations<'pilates'>>;
