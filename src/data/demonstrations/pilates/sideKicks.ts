import type { Demonstration } from '../../../domain/figure/demonstration';
import { SIDE_LYING } from '../poses/floor';
import { REVERSING_ON_MAT } from '../poses/timing';

export const SIDE_KICKS: Demonstration = {
  ...REVERSING_ON_MAT,
  view: { yaw: 10, pitch: 38 },
  keyPoseIndex: 0,
  keyframes: [
    {
      ...SIDE_LYING,
      leftHand: { at: [-42, 0, 24], turnout: -140, pole: [1, 0.5, 0.3] },
      rightFoot: { angle: 8, spread: -6 },
      leftFoot: { angle: 62, spread: 3, endFlexion: 5 },
    },
    {
      leftFoot: { angle: -28, spread: 7, endFlexion: -50 },
      durationMs: 1100,
    },
  ],
};
