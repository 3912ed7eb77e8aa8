import { SUPINE } from './basePoses';
import type { CategoryDemonstrations } from './categoryDemonstrations';

export const PILATES_DEMONSTRATIONS: CategoryDemonstrations<'pilates'> = {
  teaser: {
    ground: 'mat',
    isReversing: true,
    keyframes: [
      {
        ...SUPINE,
        hands: { angle: 160 },
        feet: { angle: 45, spread: -2, endFlexion: -55 },
      },
      {
        torso: 128,
        spine: 12,
        head: 15,
        hands: { angle: 32 },
        durationMs: 1600,
        holdMs: 700,
      },
    ],
  },
};
