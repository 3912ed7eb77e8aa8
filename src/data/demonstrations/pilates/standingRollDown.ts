import type { Demonstration } from '../../../domain/figure/demonstration';
import { STANDING_KNEES_FLEXED } from '../poses/standing';
import { REVERSING_ON_MAT } from '../poses/timing';

export const STANDING_ROLL_DOWN: Demonstration = {
  ...REVERSING_ON_MAT,
  keyPoseIndex: 2,
  keyframes: [
    { ...STANDING_KNEES_FLEXED, holdMs: 600 },
    {
      torso: 82,
      spine: 22,
      head: 40,
      hands: { angle: -90, flexion: 6 },
      isPassThrough: true,
    },
    {
      hip: [-7, 92],
      torso: 35,
      spine: 85,
      head: 35,
      hands: { angle: -92, flexion: 6 },
      durationMs: 1200,
      isPassThrough: true,
    },
    {
      hip: [-12, 90.5],
      torso: -18,
      spine: 85,
      head: 25,
      hands: { angle: -94, flexion: 8 },
      durationMs: 1400,
      holdMs: 1000,
    },
  ],
};
