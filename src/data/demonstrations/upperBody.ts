import { HIGH_PLANK } from './basePoses';
import type { CategoryDemonstrations } from './categoryDemonstrations';

export const UPPER_BODY_DEMONSTRATIONS: CategoryDemonstrations<'upperBody'> = {
  'push-ups': {
    keyPoseIndex: 0,
    keyframes: [HIGH_PLANK, { torso: 4, feet: { at: [0, 0], pitch: -86 } }],
  },
  'pull-ups': {
    view: 'front',
    fists: 'both',
    equipment: [{ type: 'pullUpBar', x: 8, height: 216 }],
    keyframes: [
      {
        hip: [6, 107],
        hands: { at: [8, 216, 32], pole: [0.5, -1, 1] },
        feet: { angle: -88, spread: -1, flexion: 12, endFlexion: -25 },
      },
      { hip: [-6, 160] },
    ],
  },
  'bench-dips': {
    equipment: [{ type: 'bench', x: -48, width: 50, height: 42, depth: 60 }],
    keyframes: [
      {
        hip: [16, 52],
        torso: 104,
        head: 12,
        hands: { at: [-9, 42, 20] },
        feet: { at: [80, 0] },
      },
      { hip: [16, 31], torso: 94, head: 2 },
    ],
  },
};
