import type { CategoryDemonstrations } from '../categoryDemonstrations';
import { BRIDGE_BOTTOM, PRONE, SUPINE } from '../poses/floor';
import { HOLD_TIMING, REVERSING_ON_MAT } from '../poses/timing';

export const LYING_YOGA_DEMONSTRATIONS = {
  'cobra-pose': {
    ...REVERSING_ON_MAT,
    keyframes: [
      { ...PRONE, hands: { at: [43, 0, 24] } },
      { torso: 36, spine: -60, head: -4, ...HOLD_TIMING },
    ],
  },
  'upward-dog': {
    ...REVERSING_ON_MAT,
    keyframes: [
      {
        ...PRONE,
        hands: { at: [30, 0, 22] },
        feet: { at: [-98.6, 0], pitch: -150 },
      },
      { hip: [-2.4, 26], torso: 'auto', spine: -64, head: -12, ...HOLD_TIMING },
    ],
  },
  'bow-pose': {
    ...REVERSING_ON_MAT,
    fists: 'both',
    keyframes: [
      {
        ...PRONE,
        torso: 6,
        spine: -10,
        hands: { angle: -194, spread: -5 },
        feet: { angle: -174, flexion: 150, endFlexion: -40 },
      },
      {
        torso: 33,
        spine: -62,
        hands: { angle: -206, spread: -5 },
        feet: { angle: -204, flexion: 100, endFlexion: -45 },
        ...HOLD_TIMING,
      },
    ],
  },
  'bridge-pose': {
    ...REVERSING_ON_MAT,
    keyframes: [
      BRIDGE_BOTTOM,
      {
        pin: { joint: 'chest', at: [-50, 13] },
        torso: 214,
        spine: -24,
        head: 56,
        hands: { angle: -16, spread: -15, flexion: 13, endFlexion: 3 },
        ...HOLD_TIMING,
      },
    ],
  },
  'supine-twist': {
    view: 'top',
    ground: 'mat',
    isAlternating: true,
    frontParts: ['rightShin', 'rightThigh', 'leftShin', 'leftThigh'],
    keyframes: [
      {
        ...SUPINE,
        hands: { angle: -90, spread: 84 },
        feet: { angle: 95, spread: -2, flexion: 100, endFlexion: -40 },
        durationMs: 1400,
      },
      {
        hip: [0, 16],
        turn: 70,
        twist: -70,
        headTurn: -65,
        rightFoot: { angle: 80, spread: 18, flexion: 90, endFlexion: -30 },
        leftFoot: { angle: 72, spread: -28, flexion: 90, endFlexion: -30 },
        ...HOLD_TIMING,
      },
    ],
  },
  'happy-baby': {
    ...REVERSING_ON_MAT,
    keyframes: [
      { ...SUPINE, feet: { angle: 105, flexion: 115, endFlexion: -20 } },
      {
        hands: { angle: 76, spread: 14 },
        feet: { angle: 152, spread: 24, rotation: -10, flexion: 64 },
        ...HOLD_TIMING,
      },
    ],
  },
  'legs-up-the-wall': {
    isReversing: true,
    // `ground: 'mat'` would extend through the wall.
    ground: 'none',
    equipment: [
      {
        type: 'rectangle',
        at: [-33, -1.5],
        width: 114,
        height: 3,
        cornerRadius: 1.5,
        material: 'mat',
        opacity: 0.36,
      },
      { type: 'wall', x: 17, height: 120 },
    ],
    keyframes: [
      {
        ...SUPINE,
        hands: { ...SUPINE.hands, spread: 34 },
        feet: { angle: 135, flexion: 115, endFlexion: -20 },
      },
      {
        hands: { angle: -12, spread: 50, flexion: 3 },
        feet: { angle: 83, endFlexion: -12 },
        ...HOLD_TIMING,
      },
    ],
  },
  'corpse-pose': {
    ...REVERSING_ON_MAT,
    view: 'top',
    keyframes: [
      { ...SUPINE, feet: { ...SUPINE.feet, spread: 2, rotation: 30 } },
      {
        hands: { ...SUPINE.hands, spread: 20, rotation: 40 },
        feet: { ...SUPINE.feet, spread: 8, rotation: 50 },
        durationMs: 2000,
        holdMs: 5000,
      },
    ],
  },
} satisfies Partial<CategoryDemonstrations<'yoga'>>;
