import type { CategoryDemonstrations } from '../categoryDemonstrations';
import { CROSSED_ARM, HAND_ON_HIP } from '../poses/arms';
import { getHeelTarget } from '../poses/feet';
import {
  STANDING,
  STANDING_HANDS_ON_HIPS,
  STANDING_KNEES_FLEXED,
} from '../poses/standing';
import { HOLD_TIMING } from '../poses/timing';

export const STANDING_LOWER_BODY_DEMONSTRATIONS = {
  'calf-raises': {
    equipment: [{ type: 'wall', x: 50 }],
    keyframes: [
      { ...STANDING, hands: { at: [50, 134], pitch: 90 }, durationMs: 2000 },
      {
        hip: [8, 'auto'],
        feet: { ...STANDING.feet, pitch: -45 },
        durationMs: 800,
        holdMs: 600,
      },
    ],
  },
  'single-leg-deadlifts': {
    keyframes: [
      {
        ...STANDING_KNEES_FLEXED,
        hands: { angle: -85, flexion: 5 },
        leftFoot: { angle: -95, flexion: 32, endFlexion: 5 },
        durationMs: 1200,
      },
      {
        hip: [-12, 90],
        torso: 8,
        spine: -5,
        hands: { angle: -90 },
        leftFoot: { angle: -172 },
        durationMs: 1500,
        holdMs: 300,
      },
    ],
  },
  'good-mornings': {
    keyframes: [
      { ...STANDING_KNEES_FLEXED, hands: CROSSED_ARM },
      { hip: [-21, 88], torso: 18, spine: -6, head: -5, durationMs: 1400 },
    ],
  },
  'leg-swings': {
    view: { yaw: 25 },
    equipment: [
      {
        type: 'rectangle',
        at: [-16, 95, -64],
        width: 130,
        height: 190,
        material: 'pad',
        opacity: 0.2,
      },
    ],
    isReversing: true,
    keyframes: [
      {
        ...STANDING,
        torso: 86,
        rightHand: HAND_ON_HIP,
        leftHand: {
          at: [14, 134, -64],
          pitch: 90,
          turnout: 90,
          pole: [0, -1, 0],
        },
        rightFoot: { angle: -122, spread: 5, flexion: 18, endFlexion: -5 },
        holdMs: 0,
      },
      {
        torso: 89,
        rightFoot: { angle: -74, spread: 8, flexion: 34, endFlexion: 12 },
        durationMs: 300,
        isPassThrough: true,
      },
      {
        torso: 92,
        rightFoot: { angle: -22, spread: 5, flexion: 5 },
        durationMs: 380,
        holdMs: 0,
      },
    ],
  },
  'standing-leg-curls': {
    fists: 'both',
    equipment: [{ type: 'chair', x: 40 }],
    keyframes: [
      {
        ...STANDING,
        torso: 85,
        hands: { at: [38, 93] },
        rightFoot: { angle: -87, flexion: 24, endFlexion: 14 },
        durationMs: 1300,
      },
      {
        rightFoot: { angle: -91, flexion: 118, endFlexion: -5 },
        holdMs: 400,
      },
    ],
  },
  'single-leg-balance': {
    equipment: [{ type: 'wall', x: 66 }],
    keyframes: [
      STANDING_HANDS_ON_HIPS,
      {
        hip: [1, 92.5, -5],
        rightFoot: { at: [28, 24, 6], pitch: -30 },
        ...HOLD_TIMING,
      },
    ],
  },
  'tibialis-raises': {
    equipment: [{ type: 'wall', x: -41 }],
    keyframes: [
      {
        hip: [-29, 'auto'],
        torso: 92,
        hands: { angle: -90, spread: 7, flexion: 10 },
        feet: getHeelTarget(-3, 0),
      },
      { feet: getHeelTarget(-3, 40), durationMs: 700, holdMs: 400 },
    ],
  },
} satisfies Partial<CategoryDemonstrations<'lowerBody'>>;
