import type { Keyframe } from '../../../domain/figure/demonstration';
import type { CategoryDemonstrations } from '../categoryDemonstrations';
import { CLASPED_HAND } from '../poses/arms';
import { LEG_PARTS, STANDING, STANDING_HANDS_ON_HIPS } from '../poses/standing';

const STRIDE_LENGTH = 94;
const STEP_TIMING: Keyframe = { durationMs: 700, isPassThrough: true };
const FOOT_ON_BOX = { at: [56, 34, 10] } as const;

/** The step and the descent of a forward lunge from ankles at `startX`. */
function createForwardLunge(
  frontFoot: 'rightFoot' | 'leftFoot',
  startX: number,
): Keyframe[] {
  const backFoot = frontFoot === 'rightFoot' ? 'leftFoot' : 'rightFoot';
  const frontTarget = { at: [startX + 13 + STRIDE_LENGTH, 0] };
  const backPosition = [startX + 13, 0];
  return [
    {
      hip: [startX + 50, 78],
      [frontFoot]: frontTarget,
      [backFoot]: { at: backPosition, pitch: -35 },
      arc: { [frontFoot]: 14 },
      ...STEP_TIMING,
    },
    {
      hip: [startX + 53, 52],
      [frontFoot]: frontTarget,
      [backFoot]: { at: backPosition, pitch: -75 },
      durationMs: 600,
    },
  ];
}

export const LUNGE_DEMONSTRATIONS = {
  lunges: {
    isReversing: true,
    isAlternating: true,
    keyframes: [
      { ...STANDING_HANDS_ON_HIPS, feet: { at: [13, 0] } },
      ...createForwardLunge('rightFoot', 0),
    ],
  },
  'walking-lunges': {
    keyPoseIndex: 2,
    keyframes: [
      {
        ...STANDING_HANDS_ON_HIPS,
        feet: { at: [13, 0] },
        durationMs: 0,
        holdMs: 300,
      },
      ...createForwardLunge('rightFoot', 0),
      {
        hip: [94, 91],
        torso: 86,
        rightFoot: { at: [107, 0] },
        leftFoot: { at: [92, 14], pitch: -40 },
        arc: { leftFoot: 8 },
        ...STEP_TIMING,
      },
      ...createForwardLunge('leftFoot', STRIDE_LENGTH),
      {
        hip: [189, 'auto'],
        feet: { at: [201, 0] },
        arc: { rightFoot: 14 },
        holdMs: 300,
      },
    ],
  },
  'reverse-lunges': {
    isReversing: true,
    isAlternating: true,
    keyframes: [
      STANDING_HANDS_ON_HIPS,
      {
        hip: [-26, 79],
        torso: 83,
        leftFoot: { at: [-78, 0, -10], pitch: -55 },
        arc: { leftFoot: 12 },
        ...STEP_TIMING,
      },
      {
        hip: [-37, 52],
        torso: 82,
        leftFoot: { at: [-78, 0, -10], pitch: -75 },
        durationMs: 600,
      },
    ],
  },
  'side-lunges': {
    view: 'front',
    fists: 'both',
    isReversing: true,
    isAlternating: true,
    backParts: LEG_PARTS,
    keyframes: [
      { ...STANDING, hands: CLASPED_HAND },
      {
        hip: [-6, 'auto', 38],
        torso: 78,
        rightFoot: { at: [13, 0, 80], turnout: 8 },
        arc: { rightFoot: 12 },
        ...STEP_TIMING,
      },
      {
        hip: [-25, 'auto', 63],
        torso: 55,
        head: -25,
        rightFoot: { at: [13, 0, 80], turnout: 8 },
        durationMs: 650,
      },
    ],
  },
  'curtsy-lunges': {
    view: { yaw: 84, pitch: 10 },
    isReversing: true,
    isAlternating: true,
    backParts: LEG_PARTS,
    keyframes: [
      STANDING_HANDS_ON_HIPS,
      {
        hip: [-14, 82, 4],
        torso: 82,
        leftFoot: { at: [-46, 0, 34], pitch: -55 },
        arc: { leftFoot: 10 },
        ...STEP_TIMING,
      },
      {
        hip: [-24, 60, 5],
        torso: 74,
        head: -12,
        leftFoot: { at: [-46, 0, 34], pitch: -80 },
        durationMs: 600,
      },
    ],
  },
  'jumping-lunges': {
    fists: 'both',
    isAlternating: true,
    keyPoseIndex: 0,
    keyframes: [
      {
        hip: [0, 54],
        torso: 86,
        rightHand: { angle: -135, flexion: 80 },
        leftHand: { angle: -55, flexion: 90 },
        rightFoot: { at: [52, 0] },
        leftFoot: { at: [-42, 0], pitch: -75 },
        durationMs: 320,
      },
      {
        hip: [0, 84],
        rightFoot: { at: [52, 0], pitch: -15 },
        leftFoot: { at: [-42, 0], pitch: -55 },
        durationMs: 280,
        isPassThrough: true,
      },
      {
        hip: [0, 112],
        hands: { angle: -90, flexion: 85 },
        rightFoot: { at: [-12, 22], pitch: -55 },
        leftFoot: { at: [24, 22], pitch: -30 },
        durationMs: 220,
        isPassThrough: true,
      },
      {
        hip: [0, 84],
        rightHand: { angle: -55, flexion: 90 },
        leftHand: { angle: -135, flexion: 80 },
        rightFoot: { at: [-42, 0], pitch: -55 },
        leftFoot: { at: [52, 0], pitch: -15 },
        arc: { hip: 6, rightFoot: 6, leftFoot: 6 },
        durationMs: 220,
        isPassThrough: true,
      },
    ],
  },
  'step-ups': {
    isReversing: true,
    isAlternating: true,
    keyPoseIndex: 1,
    equipment: [{ type: 'box', x: 33, width: 42, height: 34 }],
    keyframes: [
      STANDING_HANDS_ON_HIPS,
      {
        hip: [12, 'auto'],
        torso: 80,
        rightFoot: FOOT_ON_BOX,
        arc: { rightFoot: 28 },
        durationMs: 750,
        holdMs: 60,
      },
      {
        hip: [36, 122],
        torso: 80,
        rightFoot: FOOT_ON_BOX,
        leftFoot: { at: [18, 36, -10], pitch: -35 },
        durationMs: 700,
        isPassThrough: true,
      },
      {
        hip: [44, 'auto'],
        feet: FOOT_ON_BOX,
        arc: { leftFoot: 8 },
        durationMs: 450,
        holdMs: 300,
      },
    ],
  },
} satisfies Partial<CategoryDemonstrations<'lowerBody'>>;
