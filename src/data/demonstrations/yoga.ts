import { ALL_FOURS, PRONE, SUPINE } from './basePoses';
import type { CategoryDemonstrations } from './categoryDemonstrations';

export const YOGA_DEMONSTRATIONS: CategoryDemonstrations<'yoga'> = {
  'downward-dog': {
    ground: 'mat',
    isReversing: true,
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
        head: 8,
        feet: { at: [-44, 0], pitch: -12 },
        durationMs: 1600,
        holdMs: 2500,
      },
    ],
  },
  'cat-cow': {
    ground: 'mat',
    isReversing: true,
    keyframes: [
      { ...ALL_FOURS, spine: -42, head: -22, holdMs: 500 },
      { spine: 62, head: 30, durationMs: 1800, holdMs: 500 },
    ],
  },
  'cobra-pose': {
    ground: 'mat',
    isReversing: true,
    keyframes: [
      { ...PRONE, hands: { at: [40, 0, 24] } },
      { torso: 32, spine: -55, head: 0, durationMs: 1600, holdMs: 2500 },
    ],
  },
  'warrior-2': {
    view: 'front',
    ground: 'mat',
    isReversing: true,
    keyframes: [
      {
        hip: [0, 'auto'],
        hands: { angle: -90, spread: 20 },
        rightFoot: { at: [13, 0, 52] },
        leftFoot: { at: [0, 0, -66], turnout: 90 },
      },
      {
        hip: [0, 'auto', -16],
        headTurn: -85,
        hands: { angle: -90, spread: 90 },
        durationMs: 1600,
        holdMs: 2500,
      },
    ],
  },
  'supine-twist': {
    view: 'top',
    ground: 'mat',
    isAlternating: true,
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
        durationMs: 1600,
        holdMs: 2000,
      },
    ],
  },
  'easy-pose': {
    view: { yaw: 90, pitch: 14 },
    ground: 'mat',
    frontParts: ['leftShin', 'rightShin', 'rightForearm', 'leftForearm'],
    equipment: [
      {
        type: 'arrow',
        points: [
          [0, 62, -38],
          [0, 88, -38],
        ],
      },
    ],
    keyframes: [
      {
        hip: [0, 10.5],
        hands: { at: [22, 20, 33], pitch: -20, turnout: 30 },
        rightFoot: {
          relativeTo: 'hip',
          at: [34, -3, -8],
          pole: [0.3, 0.25, 1],
        },
        leftFoot: { relativeTo: 'hip', at: [22, -3, 8], pole: [0.6, 0.25, -1] },
      },
    ],
  },
};
