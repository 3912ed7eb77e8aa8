import type { Outline } from '../geometry/outlines';
import type { Palette } from './palette';

export type PaintedOutlines = readonly (readonly [keyof Palette, Outline])[];

interface Footwear {
  /** In profile, about the ankle. */
  side: PaintedOutlines;
  /** In profile, about the ball of the foot. */
  toe: PaintedOutlines;
  /** From the front, about the ankle. */
  front: PaintedOutlines;
}

/** Points along +x from the wrist. */
// prettier-ignore
export const OPEN_HAND: PaintedOutlines = [
  ['skin', [[-1.8, 0], [0, 2.4], [5, 2.4], [10, 1.5], [14.8, -0.2], [15.2, -2.4], [9, -2.9], [2, -2.9]]],
  ['skin', [[1, 1.8], [5, 3.4], [9, 3.7], [9.4, 2.2], [6, 0]]],
];

/** Centred on the grip. */
// prettier-ignore
export const FIST: PaintedOutlines = [
  ['skin', [[-6.6, 2.3], [-2.5, 4], [2, 4.1], [4.2, 1.5], [3.8, -2.8], [0, -3.9], [-6.6, -2.3]]],
];

// prettier-ignore
export const SHOE: Footwear = {
  side: [
    ['shoe', [[-5.6, -7.5, true], [-5.8, -3], [-3.8, 1.6, true], [0, 0.6], [3.6, 2.4, true], [8, -0.4], [13.6, -2.1], [15.8, -5], [13, -7.5, true]]],
    ['top', [[-5.7, -5.2, true], [-5.6, -2.2], [-3.8, 1.6, true], [-2.2, 0.9, true], [-1, -5.4, true]]],
    ['sole', [[-5.2, -8, true], [-6.2, -6.8], [-6, -5, true], [13, -6, true], [14.6, -6.8], [13, -8, true]]],
  ],
  toe: [
    ['shoe', [[0, -2.6, true], [-2.6, 0], [0, 3], [4.6, 1.9], [7.2, -0.4], [6.2, -2.4, true]]],
    ['sole', [[0, -3, true], [-2.2, -2], [0, -1, true], [7.3, -0.7, true], [6, -2.7]]],
  ],
  front: [
    ['shoe', [[-3.4, 1, true], [0, 0.2], [3.4, 1, true], [4.9, -3], [5.1, -6], [0, -7.2], [-5.1, -6], [-4.9, -3]]],
    ['sole', [[-5.5, -5.2, true], [0, -6.4], [5.5, -5.2, true], [5.1, -7.3], [0, -8], [-5.1, -7.3]]],
  ],
};

// prettier-ignore
export const BARE_FOOT: Footwear = {
  side: [
    ['skin', [[-2.7, 1], [0, 2.6], [3, 0.8], [7, -2], [13, -4], [15, -6], [13, -8], [5, -7.3], [-2.4, -8], [-4.8, -5.6], [-3.4, -2]]],
  ],
  toe: [['skin', [[-2, -1], [0, 1], [3.6, -0.2], [6, -1.6], [4.8, -3], [0, -3]]]],
  front: [
    ['skin', [[-2.7, 1], [2.7, 1], [3.2, -3], [4.7, -6.6], [3, -8], [-3, -8], [-4.7, -6.6], [-3.2, -3]]],
  ],
};
