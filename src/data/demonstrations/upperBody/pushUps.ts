import type { LimbTarget, Pose } from '../../../domain/figure/demonstration';
import type { CategoryDemonstrations } from '../categoryDemonstrations';
import { HIGH_PLANK } from '../poses/floor';
import { STANDING } from '../poses/standing';

const PUSH_UP_BOTTOM = {
  torso: 4,
  feet: { at: [0, 0], pitch: -86 },
} satisfies Pose;

/** Shows the distance between the hands. */
const OBLIQUE_VIEW = { yaw: 46, pitch: 22 };

const RIGHT_PALM: LimbTarget = { at: [127, 0, 20] };
const LEFT_PALM: LimbTarget = { at: [127, 0, -20] };

export const PUSH_UP_DEMONSTRATIONS = {
  'push-ups': {
    keyPoseIndex: 0,
    keyframes: [{ ...HIGH_PLANK, hands: { at: [122, 0, 24] } }, PUSH_UP_BOTTOM],
  },
  'knee-push-ups': {
    ground: 'mat',
    keyPoseIndex: 0,
    keyframes: [
      {
        pin: { joint: 'rightKnee', at: [0, 5.5] },
        torso: 'auto',
        head: -8,
        hands: { at: [75, 0, 23] },
        feet: { angle: -145, flexion: 68, endFlexion: -40 },
      },
      { torso: 12, feet: { angle: -168, flexion: 52, endFlexion: -40 } },
    ],
  },
  'diamond-push-ups': {
    view: OBLIQUE_VIEW,
    keyPoseIndex: 0,
    keyframes: [
      { ...HIGH_PLANK, hands: { at: [120, 0, 8], turnout: -30 } },
      { ...PUSH_UP_BOTTOM, torso: 5 },
    ],
  },
  'wide-push-ups': {
    view: OBLIQUE_VIEW,
    keyPoseIndex: 0,
    keyframes: [
      {
        ...HIGH_PLANK,
        hands: { at: [124, 0, 38], turnout: 20, pole: [-0.8, 0.4, 1] },
      },
      PUSH_UP_BOTTOM,
    ],
  },
  'incline-push-ups': {
    keyPoseIndex: 0,
    equipment: [{ type: 'bench', x: 107, width: 40, height: 42, depth: 70 }],
    keyframes: [
      {
        ...HIGH_PLANK,
        hands: { at: [112, 42, 23] },
        feet: { at: [0, 0], pitch: -56 },
      },
      { torso: 23, feet: { at: [0, 0], pitch: -68 } },
    ],
  },
  'decline-push-ups': {
    keyPoseIndex: 0,
    equipment: [{ type: 'bench', x: -28, width: 40, height: 36, depth: 70 }],
    keyframes: [
      {
        ...HIGH_PLANK,
        hands: { at: [131, 0, 23] },
        feet: { at: [0, 36], pitch: -78 },
      },
      { torso: -10, head: -18, feet: { at: [0, 36], pitch: -100 } },
    ],
  },
  'wall-push-ups': {
    equipment: [{ type: 'wall', x: 76 }],
    keyframes: [
      {
        ...STANDING,
        hip: 'auto',
        torso: 'auto',
        hands: { at: [76, 130, 20], pitch: 90 },
      },
      { torso: 69, head: -6 },
    ],
  },
  'pike-push-ups': {
    keyframes: [
      {
        hip: [26, 'auto'],
        torso: 'auto',
        hands: { at: [76, 0, 22] },
        feet: { at: [0, 0], pitch: -45 },
      },
      { hip: [57, 'auto'], torso: -57, feet: { at: [0, 0], pitch: -68 } },
    ],
  },
  'hindu-push-ups': {
    keyframes: [
      {
        hip: [43, 'auto'],
        torso: 'auto',
        hands: { at: [111, 0, 24], pole: [-1, 0, 0.6] },
        feet: { at: [0, 0, 22], pitch: -40 },
        durationMs: 1200,
      },
      {
        hip: [73, 'auto'],
        torso: -35,
        spine: -10,
        head: -25,
        feet: { at: [0, 0, 22], pitch: -64 },
        durationMs: 800,
        isPassThrough: true,
      },
      {
        hip: [85, 32],
        torso: -8,
        spine: -25,
        head: -15,
        feet: { at: [0, 0, 22], pitch: -80 },
        durationMs: 450,
        isPassThrough: true,
      },
      {
        hip: [87, 20],
        spine: -45,
        head: 0,
        feet: { at: [0, 0, 22], pitch: -83 },
        durationMs: 800,
        holdMs: 300,
      },
    ],
  },
  'clap-push-ups': {
    view: { yaw: 35, pitch: 10 },
    keyPoseIndex: 3,
    keyframes: [
      { ...HIGH_PLANK, durationMs: 600, holdMs: 400 },
      { ...PUSH_UP_BOTTOM, durationMs: 600, holdMs: 0 },
      { torso: 17, durationMs: 280, isPassThrough: true },
      {
        torso: 28,
        hands: { at: [130, 38, 3], pitch: -25, turnout: -10 },
        durationMs: 240,
        holdMs: 0,
      },
      { torso: 16, durationMs: 240, isPassThrough: true },
      { torso: 10, durationMs: 250, holdMs: 0 },
    ],
  },
  'plank-up-downs': {
    view: { yaw: 25, pitch: 8 },
    ground: 'mat',
    isAlternating: true,
    keyPoseIndex: 1,
    keyframes: [
      {
        ...HIGH_PLANK,
        torso: 7.3,
        hands: { at: [160, 0, 15] },
        feet: { at: [0, 0, 18], pitch: -78 },
        durationMs: 600,
        arc: { leftHand: 7 },
      },
      {
        torso: 9.5,
        twist: 18,
        rightHand: RIGHT_PALM,
        durationMs: 600,
        holdMs: 0,
        arc: { rightHand: 7 },
      },
      {
        torso: 'auto',
        hands: RIGHT_PALM,
        durationMs: 700,
        arc: { leftHand: 9 },
      },
      {
        torso: 9.5,
        twist: -18,
        leftHand: LEFT_PALM,
        durationMs: 700,
        holdMs: 0,
        arc: { rightHand: 9 },
      },
    ],
  },
} satisfies Partial<CategoryDemonstrations<'upperBody'>>;
