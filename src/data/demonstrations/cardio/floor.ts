import type {
  Keyframe,
  LimbTarget,
  Pose,
} from '../../../domain/figure/demonstration';
import type { CategoryDemonstrations } from '../categoryDemonstrations';
import { RELAXED_ARM } from '../poses/arms';
import { HIGH_PLANK } from '../poses/floor';

const BURPEE_STAND: Pose = {
  hip: [76, 'auto'],
  torso: 90,
  hands: RELAXED_ARM,
  feet: { at: [88, 0] },
};
const BURPEE_CROUCH: Pose = {
  hip: [69, 42],
  torso: 'auto',
  spine: 32,
  head: -30,
  hands: HIGH_PLANK.hands,
  feet: { at: [88, 0], pitch: -42 },
};
const BURPEE_HOP = { torso: -42, rightFoot: 20, leftFoot: 20 };

const KNEE_DRIVE_FOOT: LimbTarget = { at: [62, 7], pitch: -95 };
const CLIMBER_TIMING: Keyframe = {
  arc: { hip: 2, rightFoot: 7, leftFoot: 7 },
  durationMs: 360,
  holdMs: 30,
};

/** Feet at x = 0 and hands at their own x, partway between a forward fold and a plank. */
function createWalkoutContacts(
  rightX: number,
  leftX: number,
  footPitch: number,
): Keyframe {
  return {
    spine: 12,
    head: -18,
    rightHand: { at: [rightX, 0, 21] },
    leftHand: { at: [leftX, 0, -21] },
    feet: { at: [0, 0], pitch: footPitch },
    arc: rightX > leftX ? { rightHand: 8 } : { leftHand: 8 },
    durationMs: 450,
    holdMs: 0,
  };
}

/** Each offset is the distance that a hand and the opposite foot have advanced. */
function createCrawlStance(rightOffset: number, leftOffset: number): Keyframe {
  return {
    hip: [(rightOffset + leftOffset) / 2, 57],
    torso: 0,
    head: -12,
    rightHand: { at: [49 + rightOffset, 0] },
    leftHand: { at: [49 + leftOffset, 0] },
    rightFoot: { at: [leftOffset - 42, 0], pitch: -75 },
    leftFoot: { at: [rightOffset - 42, 0], pitch: -75 },
    durationMs: 600,
    holdMs: 40,
  };
}

const RIGHT_CRAWL_ARC = { rightHand: 7, leftFoot: 7 };
const LEFT_CRAWL_ARC = { leftHand: 7, rightFoot: 7 };

export const FLOOR_CARDIO_DEMONSTRATIONS = {
  burpees: {
    keyPoseIndex: 1,
    keyframes: [
      { ...BURPEE_STAND, durationMs: 350 },
      { ...BURPEE_CROUCH, durationMs: 650, holdMs: 0 },
      { ...HIGH_PLANK, arc: BURPEE_HOP, durationMs: 550 },
      { ...BURPEE_CROUCH, arc: BURPEE_HOP, durationMs: 550, holdMs: 0 },
      {
        ...BURPEE_STAND,
        hands: { angle: -10 },
        durationMs: 450,
        isPassThrough: true,
      },
      {
        hip: [79, 118],
        spine: -8,
        hands: { angle: 72, flexion: 8 },
        feet: { at: [86, 18], pitch: -45 },
        durationMs: 280,
        holdMs: 0,
      },
      {
        hip: [66, 80],
        torso: 74,
        hands: { angle: -55, flexion: 25 },
        durationMs: 320,
        isPassThrough: true,
      },
    ],
  },
  'mountain-climbers': {
    keyframes: [
      {
        ...HIGH_PLANK,
        hip: [77.5, 52],
        leftFoot: KNEE_DRIVE_FOOT,
        ...CLIMBER_TIMING,
      },
      {
        rightFoot: KNEE_DRIVE_FOOT,
        leftFoot: HIGH_PLANK.feet,
        ...CLIMBER_TIMING,
      },
    ],
  },
  'plank-jacks': {
    view: { yaw: 28, pitch: 30 },
    isReversing: true,
    keyframes: [
      { ...HIGH_PLANK, holdMs: 50 },
      {
        feet: { at: [4, 0, 42], pitch: -72 },
        arc: { rightFoot: 8, leftFoot: 8 },
        durationMs: 400,
        holdMs: 50,
      },
    ],
  },
  inchworms: {
    isReversing: true,
    keyPoseIndex: 3,
    keyframes: [
      {
        hip: [-12, 'auto'],
        hands: RELAXED_ARM,
        feet: { at: [0, 0] },
        holdMs: 300,
      },
      {
        hip: [-20, 84],
        torso: -36,
        spine: 34,
        head: -15,
        hands: { at: [35, 0, 21] },
        arc: { rightHand: 12, leftHand: 12 },
        durationMs: 1200,
        holdMs: 0,
      },
      { hip: [8, 91], torso: -45, ...createWalkoutContacts(58, 35, -8) },
      { hip: [27, 89], torso: -42, ...createWalkoutContacts(58, 80, -25) },
      { hip: [45, 82], torso: -32.5, ...createWalkoutContacts(103, 80, -40) },
      { hip: [64, 69.5], torso: -15, ...createWalkoutContacts(103, 125, -60) },
      { ...HIGH_PLANK, arc: { rightHand: 8 }, durationMs: 500, holdMs: 400 },
    ],
  },
  'bear-crawl': {
    isReversing: true,
    keyPoseIndex: 1,
    keyframes: [
      createCrawlStance(0, 20),
      { ...createCrawlStance(40, 20), arc: RIGHT_CRAWL_ARC },
      { ...createCrawlStance(40, 60), arc: LEFT_CRAWL_ARC },
      { ...createCrawlStance(80, 60), arc: RIGHT_CRAWL_ARC },
    ],
  },
} satisfies Partial<CategoryDemonstrations<'cardio'>>;
