import type { Demonstration, Pose } from '../../../domain/figure/demonstration';

export const BAR_HEIGHT = 220;

export const HANGING = {
  pin: { joint: 'chest', at: [-1, 155] },
  shrug: 4,
  hands: { at: [0, BAR_HEIGHT, 27] },
  feet: { angle: -86, spread: -1, flexion: 10, endFlexion: -25 },
} satisfies Pose;

export const HANGING_SCENE = {
  ground: 'none',
  fists: 'both',
  equipment: [
    {
      type: 'pullUpBar',
      x: 0,
      height: BAR_HEIGHT,
      isCropped: true,
      layer: 'rightForearm',
    },
  ],
} satisfies Partial<Demonstration>;
