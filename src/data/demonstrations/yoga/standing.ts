import type { LimbTarget, Pose } from '../../../domain/figure/demonstration';
import type { CategoryDemonstrations } from '../categoryDemonstrations';
import { ABDUCTED_ARM, PALMS_AT_CHEST } from '../poses/arms';
import {
  FORWARD_FOLD,
  STANDING,
  STANDING_HANDS_ON_HIPS,
  STANDING_KNEES_FLEXED,
} from '../poses/standing';
import { HOLD_TIMING, REVERSING_ON_MAT } from '../poses/timing';

/** For the front view, with the left foot turned out. */
const WIDE_STANCE: Pose = {
  hip: [0, 'auto'],
  hands: ABDUCTED_ARM,
  rightFoot: { at: [13, 0, 61] },
  leftFoot: { at: [0, 0, -74], turnout: 90 },
};

const WARRIOR_2: Pose = {
  hip: [0, 'auto', -12],
  headTurn: -85,
  hands: ABDUCTED_ARM,
};

const WARRIOR_1_BACK_FOOT: LimbTarget = { at: [-95, 0, -18], turnout: 45 };

const TREE: Pose = {
  hip: [1, 'auto', -5],
  hands: PALMS_AT_CHEST,
  rightFoot: { at: [3, 53, -5], turnout: 80, pitch: -90 },
};

export const STANDING_YOGA_DEMONSTRATIONS = {
  'warrior-1': {
    ...REVERSING_ON_MAT,
    keyframes: [
      STANDING,
      {
        hip: [-48, 'auto'],
        leftFoot: WARRIOR_1_BACK_FOOT,
        arc: { leftFoot: 6 },
        durationMs: 1300,
      },
      {
        hip: [-39, 'auto'],
        spine: -10,
        head: 4,
        hands: { angle: 97 },
        leftFoot: WARRIOR_1_BACK_FOOT,
        ...HOLD_TIMING,
      },
    ],
  },
  'warrior-2': {
    ...REVERSING_ON_MAT,
    view: 'front',
    keyframes: [
      { ...WIDE_STANCE, hands: { angle: -90, spread: 20 } },
      { ...WARRIOR_2, ...HOLD_TIMING },
    ],
  },
  'tree-pose': {
    ...REVERSING_ON_MAT,
    view: 'front',
    keyframes: [
      { ...STANDING_HANDS_ON_HIPS, feet: { at: [13, 0, 7] } },
      {
        hip: TREE.hip,
        rightFoot: { at: [4, 0, 12], turnout: 70, pitch: -55 },
        arc: { rightFoot: 4 },
      },
      { ...TREE, durationMs: 1400, holdMs: 600 },
      {
        ...TREE,
        hands: { ...PALMS_AT_CHEST, at: [12, 48, 2.5], pole: [0.6, -0.2, 1] },
        ...HOLD_TIMING,
      },
    ],
  },
  'triangle-pose': {
    ...REVERSING_ON_MAT,
    view: 'front',
    keyframes: [
      {
        ...WIDE_STANCE,
        rightFoot: { at: [13, 0, 48] },
        leftFoot: { at: [0, 0, -61], turnout: 90 },
      },
      {
        hip: [0, 'auto', 11.5],
        lean: -52,
        sideBend: -18,
        headTurn: 45,
        rightHand: { angle: -90, spread: 110 },
        leftHand: { angle: -90, spread: 66 },
        ...HOLD_TIMING,
      },
    ],
  },
  'standing-forward-fold': {
    ground: 'mat',
    keyPoseIndex: 2,
    keyframes: [
      { ...STANDING_KNEES_FLEXED, holdMs: 500 },
      {
        hip: [-14, 90],
        torso: 15,
        hands: { angle: -90 },
        isPassThrough: true,
      },
      {
        ...FORWARD_FOLD,
        arc: { rightHand: 4, leftHand: 4 },
        ...HOLD_TIMING,
      },
      {
        hip: [-15, 89],
        torso: 22,
        hands: { at: [4, 64, 12], pitch: -65 },
        durationMs: 1500,
      },
    ],
  },
  'chair-pose': {
    ...REVERSING_ON_MAT,
    keyframes: [
      { ...STANDING, feet: { at: [13, 0, 6] } },
      { hands: { angle: 82 }, durationMs: 1200 },
      {
        hip: [-24, 65],
        torso: 58,
        spine: -8,
        head: -8,
        hands: { angle: 58 },
        ...HOLD_TIMING,
      },
    ],
  },
  'warrior-3': {
    ...REVERSING_ON_MAT,
    keyframes: [
      {
        ...STANDING,
        hip: [-14, 86],
        torso: 84,
        hands: PALMS_AT_CHEST,
        leftFoot: { at: [-58, 0], pitch: -50 },
      },
      {
        hip: [-6, 90],
        torso: 48,
        leftFoot: { angle: -136 },
        isPassThrough: true,
      },
      {
        hip: [-5, 92.7],
        torso: 2,
        head: -4,
        hands: { angle: 3 },
        leftFoot: { angle: -180 },
        ...HOLD_TIMING,
      },
    ],
  },
  'extended-side-angle': {
    ...REVERSING_ON_MAT,
    view: 'front',
    keyframes: [
      WIDE_STANCE,
      WARRIOR_2,
      {
        hip: [0, 'auto', -11],
        lean: -38,
        sideBend: -6,
        headTurn: 35,
        rightHand: { angle: -90, spread: 192 },
        leftHand: { angle: -90, spread: 52, rotation: -50, flexion: 100 },
        ...HOLD_TIMING,
      },
    ],
  },
} satisfies Partial<CategoryDemonstrations<'yoga'>>;
