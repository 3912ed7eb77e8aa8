import { HAND_ON_HIP, SIDE_LYING, STANDING } from './basePoses';
import type { CategoryDemonstrations } from './categoryDemonstrations';

export const LOWER_BODY_DEMONSTRATIONS: CategoryDemonstrations<'lowerBody'> = {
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
  lunges: {
    isReversing: true,
    isAlternating: true,
    keyframes: [
      { ...STANDING, hands: HAND_ON_HIP },
      {
        hip: [50, 78],
        rightFoot: { at: [107, 0, 10] },
        leftFoot: { at: [13, 0, -10], pitch: -35 },
        arc: { rightFoot: 14 },
        durationMs: 700,
        isPassThrough: true,
      },
      {
        hip: [53, 52],
        rightFoot: { at: [107, 0, 10] },
        leftFoot: { at: [13, 0, -10], pitch: -75 },
        durationMs: 600,
      },
    ],
  },
  'glute-bridges': {
    ground: 'mat',
    keyframes: [
      {
        pin: { joint: 'chest', at: [0, 10] },
        torso: 181,
        hands: { at: [55, 0, 23], pole: [0, 0, 1] },
        feet: { at: [102, 0] },
      },
      { torso: 205.5, head: 33, holdMs: 700 },
    ],
  },
  clamshells: {
    view: { yaw: 0, pitch: 25 },
    ground: 'mat',
    keyframes: [
      {
        ...SIDE_LYING,
        rightFoot: { relativeTo: 'hip', at: [0, -60, 3], pole: [1, 0, 0.05] },
        leftFoot: { relativeTo: 'hip', at: [0, -60, 7], pole: [1, 0, 0] },
      },
      {
        leftFoot: { relativeTo: 'hip', at: [0, -60, 7], pole: [1, 0, 1.6] },
      },
    ],
  },
};
