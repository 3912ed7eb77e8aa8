import type {
  Keyframe,
  LimbAngles,
  LimbTarget,
} from '../../../domain/figure/demonstration';
import type { CategoryDemonstrations } from '../categoryDemonstrations';
import { createArmSwing } from '../poses/gaits';
import { STANDING } from '../poses/standing';

const FOREFOOT_CONTACT: LimbTarget = { at: [11, 0], pitch: -20 };
const RAISED_ROPE_ARM: LimbAngles = { angle: -35, flexion: 55 };
const LOWERED_ROPE_ARM: LimbAngles = { angle: -78, flexion: 35 };
const STAIRS = {
  type: 'stairs',
  x: 24,
  stepCount: 4,
  rise: 17,
  run: 30,
} as const;

/** `stepIndex` 0 is the floor. */
function getStairTarget(stepIndex: number): LimbTarget {
  return { at: [13 + stepIndex * STAIRS.run, stepIndex * STAIRS.rise] };
}

/** The leading foot lands on `stepIndex`, with the other foot one step below. */
function createStairStep(stepIndex: number): Keyframe {
  const isRightLeading = stepIndex % 2 === 1;
  return {
    hip: [stepIndex * STAIRS.run - 20, 'auto'],
    torso: 81,
    ...createArmSwing(isRightLeading ? -24 : 24, 55),
    rightFoot: getStairTarget(isRightLeading ? stepIndex : stepIndex - 1),
    leftFoot: getStairTarget(isRightLeading ? stepIndex - 1 : stepIndex),
    arc: isRightLeading ? { rightFoot: 16 } : { leftFoot: 16 },
    durationMs: 650,
    isPassThrough: true,
  };
}

export const DRILL_DEMONSTRATIONS = {
  'high-knees': {
    fists: 'both',
    isAlternating: true,
    keyframes: [
      {
        hip: [2, 100],
        ...createArmSwing(0),
        feet: { at: [12, 7], pitch: -28 },
        durationMs: 180,
        isPassThrough: true,
      },
      {
        hip: [2, 95.5],
        ...createArmSwing(-45),
        rightFoot: { at: [46, 46], pitch: -25 },
        leftFoot: FOREFOOT_CONTACT,
        durationMs: 200,
        holdMs: 0,
      },
    ],
  },
  'butt-kicks': {
    fists: 'both',
    isAlternating: true,
    keyframes: [
      {
        hip: [2, 100],
        torso: 86,
        ...createArmSwing(0),
        feet: { angle: -80, flexion: 28, endFlexion: -5 },
        durationMs: 180,
        isPassThrough: true,
      },
      {
        hip: [2, 95],
        ...createArmSwing(30),
        rightFoot: { angle: -88, flexion: 142, endFlexion: -30 },
        leftFoot: FOREFOOT_CONTACT,
        durationMs: 200,
        holdMs: 0,
      },
    ],
  },
  'marching-in-place': {
    fists: 'both',
    isAlternating: true,
    keyframes: [
      {
        ...STANDING,
        ...createArmSwing(0, 65),
        durationMs: 320,
        isPassThrough: true,
      },
      {
        ...createArmSwing(-32, 65),
        rightFoot: { at: [40, 26, 10], pitch: -15 },
        durationMs: 340,
        holdMs: 0,
      },
    ],
  },
  'stair-climbing': {
    fists: 'both',
    keyPoseIndex: 2,
    equipment: [
      { type: 'bar', from: [34, 17, -27], to: [34, 105, -27], width: 3 },
      { type: 'bar', from: [132, 68, -27], to: [132, 160, -27], width: 3 },
      { type: 'bar', from: [25, 100, -27], to: [141, 165, -27] },
      STAIRS,
    ],
    keyframes: [
      { ...STANDING, feet: getStairTarget(0), durationMs: 0, holdMs: 300 },
      ...[1, 2, 3, 4].map(createStairStep),
      {
        hip: [121, 'auto'],
        feet: getStairTarget(4),
        arc: { rightFoot: 16 },
        durationMs: 700,
        holdMs: 300,
      },
    ],
  },
  'battle-ropes': {
    fists: 'both',
    equipment: [
      {
        type: 'bar',
        from: [190, 6],
        to: { joint: 'leftHand' },
        waveAmplitude: -22,
        width: 3.5,
      },
      {
        type: 'bar',
        from: [190, 6],
        to: { joint: 'rightHand' },
        waveAmplitude: 22,
        width: 3.5,
        material: 'metal',
        layer: 'rightForearm',
      },
      {
        type: 'bar',
        from: [190, 4],
        to: [190, 24],
        width: 8,
        material: 'pad',
        layer: 'front',
      },
    ],
    keyframes: [
      {
        hip: [-17, 75],
        torso: 66,
        head: -16,
        rightHand: RAISED_ROPE_ARM,
        leftHand: LOWERED_ROPE_ARM,
        feet: { at: [13, 0, 22], turnout: 10 },
        durationMs: 280,
        holdMs: 0,
      },
      {
        rightHand: LOWERED_ROPE_ARM,
        leftHand: RAISED_ROPE_ARM,
        durationMs: 280,
        holdMs: 0,
      },
    ],
  },
} satisfies Partial<CategoryDemonstrations<'cardio'>>;
