import type { LimbAngles } from '../../../domain/figure/demonstration';
import type { CategoryDemonstrations } from '../categoryDemonstrations';
import { CROSSED_ARM, HAND_BEHIND_HEAD } from '../poses/arms';
import { CURLED_TRUNK, SUPINE, SUPINE_CHEST_PINNED } from '../poses/floor';
import { HOLD_TIMING, REVERSING_ON_MAT } from '../poses/timing';

const TABLETOP_LEG: LimbAngles = { angle: 90, flexion: 90, endFlexion: -15 };
const TUCKED_LEG: LimbAngles = { angle: 112, flexion: 112, endFlexion: -25 };
const OVERHEAD_ARM: LimbAngles = { angle: 178, spread: 6 };

function createStraightLeg(angle: number): LimbAngles {
  return { angle, endFlexion: -35 };
}

export const SUPINE_CORE_DEMONSTRATIONS = {
  crunches: {
    ground: 'mat',
    keyframes: [
      {
        ...SUPINE,
        head: 6,
        hands: { angle: 16, flexion: 4 },
        feet: { at: [60, 0, 10] },
      },
      { ...CURLED_TRUNK, hands: { angle: 12, flexion: 4 } },
    ],
  },
  'sit-ups': {
    ...REVERSING_ON_MAT,
    keyframes: [
      { ...SUPINE, hands: CROSSED_ARM, feet: { at: [72, 0, 10] } },
      { torso: 152, spine: 56, head: 16, durationMs: 550, isPassThrough: true },
      { torso: 88, spine: 22, durationMs: 750 },
    ],
  },
  'leg-raises': {
    ground: 'mat',
    keyframes: [
      { ...SUPINE, feet: createStraightLeg(6), durationMs: 1700 },
      { feet: createStraightLeg(88), durationMs: 1200 },
    ],
  },
  'bicycle-crunches': {
    view: { yaw: 20, pitch: 14 },
    keyPoseIndex: 0,
    ground: 'mat',
    keyframes: [
      {
        ...SUPINE,
        ...CURLED_TRUNK,
        torso: 153,
        twist: 38,
        hands: { ...HAND_BEHIND_HEAD, at: [-7, -4, 14], pole: [0.3, 0, 1] },
        rightFoot: TUCKED_LEG,
        leftFoot: createStraightLeg(20),
        durationMs: 800,
      },
      {
        twist: -38,
        rightFoot: createStraightLeg(20),
        leftFoot: TUCKED_LEG,
        durationMs: 800,
      },
    ],
  },
  'dead-bugs': {
    ground: 'mat',
    isAlternating: true,
    keyframes: [
      { ...SUPINE, hands: { angle: 90 }, feet: TABLETOP_LEG },
      {
        leftHand: { angle: 168 },
        rightFoot: createStraightLeg(8),
        durationMs: 1400,
      },
    ],
  },
  'reverse-crunches': {
    ground: 'mat',
    keyframes: [
      { ...SUPINE_CHEST_PINNED, feet: TABLETOP_LEG, durationMs: 1300 },
      {
        torso: 200,
        spine: 42,
        pelvicTilt: 10,
        feet: { ...TABLETOP_LEG, angle: 152, flexion: 100 },
      },
    ],
  },
  'flutter-kicks': {
    ground: 'mat',
    keyframes: [
      {
        ...SUPINE,
        hands: { at: [-2, 0, 12], pole: [0, 0, 1] },
        rightFoot: createStraightLeg(9),
        leftFoot: createStraightLeg(27),
        durationMs: 300,
        holdMs: 0,
      },
      {
        rightFoot: createStraightLeg(27),
        leftFoot: createStraightLeg(9),
        durationMs: 300,
        holdMs: 0,
      },
    ],
  },
  'v-ups': {
    ground: 'mat',
    keyframes: [
      { ...SUPINE, hands: OVERHEAD_ARM },
      {
        torso: 126,
        spine: 22,
        head: 8,
        hands: { angle: 28 },
        feet: createStraightLeg(60),
        durationMs: 800,
        holdMs: 300,
      },
    ],
  },
  'hollow-hold': {
    ...REVERSING_ON_MAT,
    keyframes: [
      SUPINE,
      { ...CURLED_TRUNK, hands: { angle: 8 }, feet: createStraightLeg(17) },
      {
        torso: 163,
        spine: 38,
        head: 12,
        hands: { angle: 152 },
        feet: createStraightLeg(17),
        ...HOLD_TIMING,
      },
    ],
  },
  'heel-touches': {
    view: { yaw: 18, pitch: 16 },
    ground: 'mat',
    keyframes: [
      {
        ...SUPINE,
        ...CURLED_TRUNK,
        sideBend: -32,
        rightHand: { angle: -14, spread: 2 },
        leftHand: { angle: -13, spread: 18 },
        feet: { at: [43, 0, 17] },
        durationMs: 700,
      },
      {
        sideBend: 32,
        rightHand: { angle: -13, spread: 18 },
        leftHand: { angle: -14, spread: 2 },
        durationMs: 700,
      },
    ],
  },
  'toe-touches': {
    ground: 'mat',
    keyframes: [
      { ...SUPINE, hands: { angle: 72 }, feet: { angle: 90, endFlexion: -5 } },
      {
        ...CURLED_TRUNK,
        torso: 150,
        spine: 58,
        head: 0,
        hands: { angle: 64, spread: -5 },
      },
    ],
  },
} satisfies Partial<CategoryDemonstrations<'core'>>;
