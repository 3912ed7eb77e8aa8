import type { RunningGait } from '../poses/gaits';

export const JOG: RunningGait = {
  hipHeight: 90,
  torso: 85,
  armSwing: 24,
  stepMs: 420,
  footStrike: [
    [26, 0, 0],
    [-42, 18, -85],
  ],
  toeOff: [
    [-26, 0, -42],
    [22, 13, -18],
  ],
};

export const RUN: RunningGait = {
  hipHeight: 89.5,
  torso: 81,
  armSwing: 42,
  stepMs: 390,
  footStrike: [
    [30, 0, 0],
    [-58, 38, -120],
  ],
  toeOff: [
    [-38, 0, -58],
    [28, 28, -32],
  ],
};

export const SPRINT: RunningGait = {
  hipHeight: 89,
  torso: 74,
  armSwing: 66,
  stepMs: 290,
  footStrike: [
    [26, 0, -15],
    [-44, 60, -150],
  ],
  toeOff: [
    [-43, 0, -68],
    [36, 42, -28],
  ],
};

export const UPHILL_RUN: RunningGait = {
  hipHeight: 84,
  torso: 75,
  armSwing: 52,
  stepMs: 390,
  footStrike: [
    [30, 0, -12],
    [-52, 32, -115],
  ],
  toeOff: [
    [-37, 0, -66],
    [40, 26, -32],
  ],
};
