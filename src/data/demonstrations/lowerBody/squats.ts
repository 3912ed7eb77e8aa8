import type { Keyframe } from '../../../domain/figure/demonstration';
import type { CategoryDemonstrations } from '../categoryDemonstrations';
import { CLASPED_HAND, HAND_ON_HIP } from '../poses/arms';
import { JUMP_CROUCH, JUMP_TAKEOFF, STANDING } from '../poses/standing';

/** A quarter squat centred between feet at `leftZ` and `rightZ`. */
function createBandWalkStance(leftZ: number, rightZ: number): Keyframe {
  return {
    hip: [-16, 75, (leftZ + rightZ) / 2],
    torso: 64,
    head: -20,
    hands: CLASPED_HAND,
    rightFoot: { at: [13, 0, rightZ], turnout: 14, pole: [1, 0, 0.45] },
    leftFoot: { at: [13, 0, leftZ], turnout: 14, pole: [1, 0, -0.45] },
    durationMs: 550,
    holdMs: 60,
  };
}

export const SQUAT_DEMONSTRATIONS = {
  squats: {
    keyframes: [
      { ...STANDING, feet: { at: [13, 0, 18], turnout: 12 } },
      {
        hip: [-22, 46],
        torso: 53,
        spine: -10,
        head: -20,
        hands: { angle: -3, flexion: 5 },
      },
    ],
  },
  'bulgarian-split-squats': {
    equipment: [{ type: 'bench', x: -116, width: 36, height: 42, depth: 60 }],
    keyframes: [
      {
        ...STANDING,
        hip: [-20, 89.5],
        torso: 84,
        hands: HAND_ON_HIP,
        leftFoot: { at: [-92, 42], pitch: -155 },
      },
      { hip: [-34, 55], torso: 76, head: -8, durationMs: 1300 },
    ],
  },
  'sumo-squats': {
    view: 'front',
    fists: 'both',
    keyframes: [
      {
        ...STANDING,
        hands: CLASPED_HAND,
        feet: { at: [10, 0, 49], turnout: 42 },
      },
      { hip: [-14, 53], torso: 74, head: -12, durationMs: 1200 },
    ],
  },
  'jump-squats': {
    keyPoseIndex: 0,
    isReversing: true,
    keyframes: [
      { ...JUMP_CROUCH, holdMs: 80 },
      { ...JUMP_TAKEOFF, durationMs: 380, isPassThrough: true },
      {
        ...JUMP_TAKEOFF,
        hip: [7, 127],
        torso: 90,
        hands: { angle: 62, spread: 10, flexion: 10 },
        feet: { at: [12, 27, 10], pitch: -50 },
        durationMs: 280,
        holdMs: 0,
      },
    ],
  },
  'sit-to-stands': {
    isReversing: true,
    keyPoseIndex: 2,
    equipment: [{ type: 'chair', x: -64 }],
    keyframes: [
      {
        ...STANDING,
        hip: [-34, 55],
        hands: { angle: -78, flexion: 48 },
        holdMs: 300,
      },
      {
        torso: 58,
        head: -15,
        hands: { angle: -5 },
        durationMs: 700,
        isPassThrough: true,
      },
      {
        hip: [-23, 66],
        torso: 54,
        head: -18,
        hands: { angle: -3 },
        durationMs: 350,
        isPassThrough: true,
      },
      { hip: STANDING.hip, hands: { angle: -5 }, durationMs: 750, holdMs: 300 },
    ],
  },
  'pistol-squats': {
    keyframes: [
      {
        ...STANDING,
        hands: { angle: -3 },
        leftFoot: { angle: -55, endFlexion: -10 },
      },
      {
        hip: [-19, 31],
        torso: 54,
        spine: 16,
        head: -30,
        leftFoot: { angle: -2, endFlexion: -10 },
        arc: { leftFoot: 6 },
        durationMs: 1500,
      },
    ],
  },
  'lateral-band-walks': {
    view: { yaw: 80, pitch: 6 },
    fists: 'both',
    isReversing: true,
    keyPoseIndex: 1,
    equipment: [
      {
        type: 'bar',
        from: { joint: 'rightKnee', offset: [-5, 7, 5] },
        to: { joint: 'leftKnee', offset: [-5, 7, -5] },
        width: 4.5,
        material: 'rubber',
        layer: 'front',
      },
    ],
    keyframes: [
      createBandWalkStance(-17, 17),
      { ...createBandWalkStance(-17, 41), arc: { rightFoot: 7 } },
      { ...createBandWalkStance(7, 41), arc: { leftFoot: 7 } },
      { ...createBandWalkStance(7, 65), arc: { rightFoot: 7 } },
      { ...createBandWalkStance(31, 65), arc: { leftFoot: 7 } },
    ],
  },
} satisfies Partial<CategoryDemonstrations<'lowerBody'>>;
