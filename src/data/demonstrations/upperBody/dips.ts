import type { CategoryDemonstrations } from '../categoryDemonstrations';

export const DIP_DEMONSTRATIONS = {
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
  dips: {
    fists: 'both',
    equipment: [{ type: 'dipBars', x: 0, height: 90 }],
    keyframes: [
      {
        pin: { joint: 'chest', at: [5, 152.2] },
        torso: 84,
        shrug: -1,
        hands: { at: [0, 90, 25] },
        feet: { angle: -86, flexion: 80, endFlexion: -30 },
      },
      {
        pin: { joint: 'chest', at: [22, 122] },
        torso: 64,
        head: -12,
        feet: { angle: -90, flexion: 90, endFlexion: -30 },
        durationMs: 1300,
      },
    ],
  },
} satisfies Partial<CategoryDemonstrations<'upperBody'>>;
