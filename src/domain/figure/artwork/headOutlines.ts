import { createEllipse, type Outline } from '../geometry/outlines';

/** Heads are centred on the origin and face +x or the viewer. */
export type HeadView = 'front' | 'threeQuarter' | 'profile';

interface Face {
  outline: Outline;
  eyeXs: readonly number[];
  earXs: readonly number[];
  nose?: Outline;
  mouth: Outline;
}

/** `back` is drawn behind the face and `cap` over it. */
export type HairStyle = Record<HeadView, { cap: Outline; back?: Outline }>;

// prettier-ignore
export const FACES: Record<HeadView, Face> = {
  front: {
    outline: [[0, 11], [6.4, 8.4], [8.2, 1], [6.8, -6.4], [2.8, -10.6], [-2.8, -10.6], [-6.8, -6.4], [-8.2, 1], [-6.4, 8.4]],
    eyeXs: [-3.3, 3.3],
    earXs: [-8.5, 8.5],
    nose: [[-1.3, -3, true], [1.3, -3, true], [0, -4]],
    mouth: [[-2.4, -6, true], [0, -6.5], [2.4, -6, true], [0, -7.4]],
  },
  threeQuarter: {
    outline: [[0, 11], [6.8, 8.4], [8.7, 1], [8, -6], [5.4, -10.8], [0, -10.2], [-5.4, -6.4], [-8.6, 0], [-6.8, 8.4]],
    eyeXs: [0.8, 6.4],
    earXs: [-6.2],
    nose: [[4.4, -0.6, true], [6.2, -3.9], [3.4, -4.6, true]],
    mouth: [[1.4, -6.1, true], [3.8, -6.7], [6, -6.3, true], [3.8, -7.6]],
  },
  profile: {
    outline: [
      [0, 11], [7, 8.6], [9.4, 3], [9.5, 0.6], [11.2, -3], [9.5, -4.4], [9, -7.5], [7.4, -10.8], [2, -10],
      [-3, -6.5], [-8, -3], [-9, 4], [-6, 9],
    ],
    eyeXs: [6.6],
    earXs: [-1.4],
    mouth: [[6.2, -5.8, true], [9.2, -6.3, true], [9.1, -7.1, true], [7.4, -6.8]],
  },
};

// prettier-ignore
export const SHORT_HAIR: HairStyle = {
  front: {
    cap: [[8.1, 0, true], [9, 6.5], [5.5, 12], [-2, 13], [-8.4, 8.6], [-8.1, 0, true], [-5.8, 5.8, true], [0, 5.4], [5.4, 6.8, true]],
  },
  threeQuarter: {
    cap: [
      [8.5, 4.6, true], [8.8, 9.6], [3.5, 13], [-4, 12.2], [-9.2, 6.6], [-8.4, -3, true], [-6, 1.4], [-3.8, 0, true],
      [-2, 5.6, true], [3.5, 5.8],
    ],
  },
  profile: {
    cap: [
      [8.8, 5.8, true], [9.4, 10], [4, 12.8], [-4, 12], [-9.6, 6.5], [-9.9, -1], [-6.4, -7, true], [-3.6, -2.6],
      [-2, 1.2], [1.2, 0, true], [3, 5],
    ],
  },
};

// prettier-ignore
const CURLS: Outline = [
  [10.4, 7.4], [8.8, 10, true], [7.6, 13], [4.4, 13.4, true], [1.2, 15], [-2, 13.8, true], [-5.6, 13.8], [-7.4, 11, true],
  [-10.2, 9], [-10, 5.8, true], [-10.9, 3],
];

// prettier-ignore
export const CURLY_HAIR: HairStyle = {
  front: { cap: [[8.2, 0.4, true], [10.4, 2.6], [9.9, 5, true], ...CURLS, [-8.2, 0.4, true], [-5.8, 5.4], [0, 6.4], [5.8, 5.4]] },
  threeQuarter: { cap: [[8.4, 4.6, true], ...CURLS, [-8.4, -3, true], [-6, 1.4], [-3.8, 0.4, true], [-1.6, 5.6], [3.5, 6.4]] },
  profile: {
    cap: [[8.7, 5.6, true], ...CURLS, [-10, 0, true], [-9.6, -3.6], [-6, -6, true], [-3.6, -2.6], [-2, 1.2], [1.2, 0.4, true], [3.2, 5.2]],
  },
};

// prettier-ignore
export const BUN_HAIR: HairStyle = {
  front: {
    cap: [[8.2, -0.4, true], [8.7, 6.4], [4.6, 11.5], [-4.6, 11.5], [-8.7, 6.4], [-8.2, -0.4, true], [-4.4, 4.4], [1.6, 7.4, true], [5.6, 4.4]],
    back: createEllipse(0, 13.6, 4.8, 4.2),
  },
  threeQuarter: {
    cap: [[8.7, 2.6, true], [8, 8.4], [2.6, 12.1], [-5, 11.2], [-9.4, 5], [-8, -3.6, true], [-4.6, 0.2, true], [-0.4, 3.8], [5, 7.2, true]],
    back: createEllipse(-4, 13, 4.8, 4.4),
  },
  profile: {
    cap: [[9.1, 5, true], [7, 9.8], [1, 12.1], [-6, 10.4], [-9.9, 4], [-9, -2.6], [-5.4, -6.2, true], [-3, -1], [0.6, 0.8, true], [4.4, 4.6]],
    back: createEllipse(-6.4, 12, 4.7),
  },
};

// prettier-ignore
export const BOB_HAIR: HairStyle = {
  front: {
    cap: [
      [7, -9, true], [10.3, -6.6], [10, 5], [5, 11.8], [-5, 11.8], [-10, 5], [-10.3, -6.6], [-7, -9, true], [-6.9, 1.6, true],
      [-2, 4], [3, 7.2, true], [6.8, 1.6],
    ],
  },
  threeQuarter: {
    cap: [
      [9, 1.6, true], [8.4, 8.2], [2.6, 12.3], [-5.4, 11.4], [-10.2, 4.4], [-10.4, -6.4], [-7, -9.4], [-3, -9.2, true],
      [-3.2, 1.4, true], [1.4, 4], [5.8, 6.8, true],
    ],
    back: [[4, -9, true], [9.4, -7], [9.6, 3], [6, 9, true]],
  },
  profile: {
    cap: [[9.6, 3.8, true], [7.6, 9.6], [1, 12.3], [-6.4, 10.6], [-10.2, 3], [-9.6, -6.6], [-5, -9.4], [1.6, -8.8, true], [1.6, -2], [4, 3.2]],
  },
};
