import type { Demonstration } from '../../../domain/figure/demonstration';
import { PRONE } from '../poses/floor';

export const SUPERMANS: Demonstration = {
  ground: 'mat',
  keyframes: [
    { ...PRONE, hands: { angle: -8, spread: 8 } },
    {
      hip: [0, 10.6],
      torso: 10,
      spine: -24,
      head: 8,
      hands: { angle: 14, spread: 8 },
      feet: { angle: -190, endFlexion: -55 },
      holdMs: 2000,
    },
  ],
};
