import { SIDE_LYING, STANDING } from './basePoses';
import type { CategoryDemonstrations } from './categoryDemonstrations';
import { REVERSING_ON_MAT } from './matPoses';
import { PRONE_PILATES_DEMONSTRATIONS } from './pilatesProne';
import { SEATED_PILATES_DEMONSTRATIONS } from './pilatesSeated';
import { SUPINE_PILATES_DEMONSTRATIONS } from './pilatesSupine';

export const PILATES_DEMONSTRATIONS: CategoryDemonstrations<'pilates'> = {
  ...SUPINE_PILATES_DEMONSTRATIONS,
  ...SEATED_PILATES_DEMONSTRATIONS,
  ...PRONE_PILATES_DEMONSTRATIONS,
  'side-kicks': {
    ...REVERSING_ON_MAT,
    view: { yaw: 0, pitch: 42 },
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
  },
  'standing-roll-down': {
    ...REVERSING_ON_MAT,
    keyPoseIndex: 2,
    keyframes: [
      { ...STANDING, hip: [1, 92.6], holdMs: 600 },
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
  },
};
