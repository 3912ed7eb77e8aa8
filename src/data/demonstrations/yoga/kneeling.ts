import type { Pose } from '../../../domain/figure/demonstration';
import type { CategoryDemonstrations } from '../categoryDemonstrations';
import { RELAXED_ARM } from '../poses/arms';
import { ALL_FOURS, createKneelingLean } from '../poses/floor';
import { HOLD_TIMING, REVERSING_ON_MAT } from '../poses/timing';

const KNEE_PIN: Pose['pin'] = { joint: 'leftKnee', at: [0, 5.5] };

const TALL_KNEELING: Pose = {
  ...createKneelingLean(90),
  hands: RELAXED_ARM,
};

const HEEL_SITTING: Pose = {
  feet: { ...ALL_FOURS.feet, angle: -24, flexion: 154 },
};

const LOW_LUNGE: Pose = {
  pin: { joint: 'leftKnee', at: [-26, 5.5] },
  rightFoot: { at: [60, 0] },
  leftFoot: { ...ALL_FOURS.feet, angle: -135, flexion: 43 },
};

const PIGEON: Pose = {
  pin: { joint: 'leftKnee', at: [-43, 5.5] },
  rightFoot: {
    angle: -17,
    spread: 12,
    rotation: 84,
    flexion: 128,
    endFlexion: -40,
  },
  leftFoot: { ...ALL_FOURS.feet, angle: -163, flexion: 15 },
};

export const KNEELING_YOGA_DEMONSTRATIONS = {
  'downward-dog': {
    ...REVERSING_ON_MAT,
    keyframes: [
      {
        ...ALL_FOURS,
        hip: [4, 48.5],
        hands: { at: [66, 0] },
        feet: { at: [-44, 0], pitch: -85 },
      },
      {
        hip: [-6, 'auto'],
        spine: -4,
        head: 4,
        feet: { at: [-44, 0], pitch: -11 },
        ...HOLD_TIMING,
      },
    ],
  },
  'childs-pose': {
    ...REVERSING_ON_MAT,
    keyframes: [
      TALL_KNEELING,
      {
        ...HEEL_SITTING,
        torso: 34,
        spine: 20,
        hands: { at: [24, 0, 19] },
        arc: { rightHand: 10, leftHand: 10 },
        durationMs: 1500,
      },
      {
        ...HEEL_SITTING,
        torso: -2,
        spine: 48,
        head: -4,
        hands: { at: [60, 0, 19] },
        arc: { rightHand: 3, leftHand: 3 },
        ...HOLD_TIMING,
      },
    ],
  },
  'cat-cow': {
    ...REVERSING_ON_MAT,
    keyframes: [
      { ...ALL_FOURS, spine: -46, pelvicTilt: -10, head: -22, holdMs: 500 },
      { spine: 62, pelvicTilt: 8, head: 30, durationMs: 1800, holdMs: 500 },
    ],
  },
  'low-lunge': {
    ...REVERSING_ON_MAT,
    skippedChecks: { sliding: 'The back leg slides into the stretch.' },
    keyframes: [
      { ...ALL_FOURS, pin: KNEE_PIN, hands: { at: [49, 0, 21] } },
      {
        spine: 30,
        rightFoot: { angle: -25, flexion: 152, endFlexion: -40 },
        durationMs: 700,
        isPassThrough: true,
      },
      {
        spine: 29,
        head: -22,
        rightFoot: LOW_LUNGE.rightFoot,
        arc: { rightFoot: 21 },
        durationMs: 700,
      },
      { ...LOW_LUNGE, spine: 15, head: -10 },
      {
        ...LOW_LUNGE,
        torso: 90,
        spine: -14,
        head: 3,
        hands: { angle: 100 },
        ...HOLD_TIMING,
      },
    ],
  },
  'pigeon-pose': {
    ...REVERSING_ON_MAT,
    view: { yaw: 160, pitch: 10 },
    keyPoseIndex: 2,
    skippedChecks: { sliding: 'The back leg slides until it is straight.' },
    keyframes: [
      { ...ALL_FOURS, pin: KNEE_PIN, hands: { at: [52, 0, 21] } },
      {
        spine: 20,
        rightFoot: {
          angle: -58,
          spread: 10,
          rotation: 48,
          flexion: 118,
          endFlexion: -70,
        },
        leftFoot: { ...ALL_FOURS.feet, angle: -112, flexion: 66 },
      },
      {
        ...PIGEON,
        torso: 70,
        spine: -36,
        head: 4,
        hands: { at: [26, 10, 27], pitch: -40 },
        arc: { rightHand: 7, leftHand: 7 },
        ...HOLD_TIMING,
      },
      {
        ...PIGEON,
        torso: 8,
        spine: 24,
        head: 10,
        hands: { at: [95, 0, 19] },
        ...HOLD_TIMING,
      },
    ],
  },
  'camel-pose': {
    ...REVERSING_ON_MAT,
    keyframes: [
      {
        ...TALL_KNEELING,
        hands: {
          relativeTo: 'hip',
          at: [-13, 15, 10],
          pitch: -75,
          pole: [-1, 0, 0.3],
        },
        feet: { angle: -90, flexion: 105, endFlexion: 20 },
      },
      { torso: 108, spine: -45, durationMs: 1400, holdMs: 400 },
      {
        torso: 133,
        spine: -70,
        head: 8,
        hands: { angle: -102, spread: -5 },
        feet: { angle: -95, flexion: 100, endFlexion: 20 },
        ...HOLD_TIMING,
      },
    ],
  },
} satisfies Partial<CategoryDemonstrations<'yoga'>>;
