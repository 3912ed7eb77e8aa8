import type {
  Demonstration,
  Keyframe,
  LimbTarget,
  Pose,
} from '../../../domain/figure/demonstration';
import { PALMS_AT_CHEST } from '../poses/arms';
import { HIGH_PLANK, PRONE } from '../poses/floor';
import { FORWARD_FOLD, STANDING } from '../poses/standing';

const PLANTED_HAND = FORWARD_FOLD.hands;
const BACK_FOOT: LimbTarget = { at: [-112, 0], pitch: -72 };

const STEPPING_FOOT: LimbTarget = { at: [-50, 12], pitch: -95 };

/** Rolling over the toes lifts the ball of each foot. */
const TOE_ROLL_ARC = { rightFoot: 3, leftFoot: 3 };

const UPWARD_SALUTE: Keyframe = {
  hip: [7, 'auto'],
  torso: 97,
  spine: -26,
  hands: { angle: 114 },
  durationMs: 1600,
  holdMs: 300,
};

const BENT_KNEE_FOLD: Pose = {
  ...FORWARD_FOLD,
  hip: [-20, 78],
  torso: 'auto',
  spine: 25,
  head: -10,
};

const LUNGE: Pose = {
  hip: [-33, 48],
  torso: 'auto',
  spine: 14,
  head: -20,
  hands: PLANTED_HAND,
};

/** The raised hip leaves room for one foot to pass under it. */
const MID_STEP: Keyframe = {
  ...LUNGE,
  hip: [-44, 68],
  spine: 30,
  head: -5,
  feet: BACK_FOOT,
  durationMs: 600,
  isPassThrough: true,
};

const PLANK: Pose = { ...HIGH_PLANK, hands: PLANTED_HAND, feet: BACK_FOOT };

const PRONE_HANDS_PLANTED: Pose = {
  ...PRONE,
  hip: 'auto',
  torso: 3.4,
  hands: PLANTED_HAND,
  feet: { at: [-120.6, 0], pitch: -150 },
};

export const SUN_SALUTATION: Demonstration = {
  ground: 'mat',
  keyPoseIndex: 1,
  keyframes: [
    { ...STANDING, hands: PALMS_AT_CHEST, durationMs: 1300, holdMs: 700 },
    UPWARD_SALUTE,
    { ...FORWARD_FOLD, durationMs: 1800, holdMs: 300 },
    {
      hip: [-14, 91],
      torso: -4,
      spine: -6,
      hands: { at: [2, 45, 13], pitch: -100 },
      holdMs: 300,
    },
    BENT_KNEE_FOLD,
    { ...LUNGE, rightFoot: BACK_FOOT, arc: { hip: 10, rightFoot: 6 } },
    { ...MID_STEP, leftFoot: STEPPING_FOOT },
    { ...PLANK, durationMs: 600, holdMs: 400 },
    { ...PRONE_HANDS_PLANTED, arc: TOE_ROLL_ARC, durationMs: 1400 },
    {
      ...PRONE_HANDS_PLANTED,
      hip: [-22, 10.2],
      torso: 32,
      spine: -55,
      holdMs: 600,
    },
    {
      ...PLANK,
      arc: { ...TOE_ROLL_ARC, hip: 7 },
      isPassThrough: true,
    },
    {
      ...PLANK,
      hip: [-62.7, 'auto'],
      head: 5,
      feet: { ...BACK_FOOT, pitch: -18 },
      holdMs: 1000,
    },
    { ...MID_STEP, rightFoot: STEPPING_FOOT },
    { ...LUNGE, leftFoot: BACK_FOOT, durationMs: 600 },
    { ...BENT_KNEE_FOLD, arc: { hip: 10, leftFoot: 6 } },
    UPWARD_SALUTE,
  ],
};
