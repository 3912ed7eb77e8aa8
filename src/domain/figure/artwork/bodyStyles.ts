/** Half-widths of a limb, in centimetres, at a fraction of its bone. */
export type LimbRow = readonly [fraction: number, front: number, back: number];

/** Half-widths of the torso at a fraction of the spine. */
export type TorsoRow = readonly [...LimbRow, side: number];

export interface LimbStyle {
  rows: readonly LimbRow[];
  /** A sleeve or trouser leg over the bone, from its start to its hem. */
  garmentRows?: readonly LimbRow[];
  /** The whole bone has the garment's colour. */
  isCovered?: boolean;
}

export interface BodyStyle {
  /** Each list has a row at every `SPINE_FRACTIONS` value that it spans. */
  pelvisRows: readonly TorsoRow[];
  topRows: readonly TorsoRow[];
  neckRadius: number;
  extremityScale: number;
  upperArm: LimbStyle;
  forearm: LimbStyle;
  thigh: LimbStyle;
  shin: LimbStyle;
}

/** Wears a T-shirt and shorts. */
// prettier-ignore
export const BROAD_BODY: BodyStyle = {
  pelvisRows: [
    [-0.19, 2, 2, 4], [-0.12, 7, 8, 12], [0, 9.3, 10.6, 16.7], [0.12, 9.1, 10.2, 15.9], [0.22, 8.6, 9.1, 14.6],
  ],
  topRows: [
    [0.18, 9.7, 10.3, 16], [0.33, 9.3, 9, 14.6], [0.48, 9.9, 9, 14.6], [0.61, 11.1, 9.7, 15.4],
    [0.74, 12.1, 10.3, 16.6], [0.87, 11.7, 10.4, 17.8], [1, 8.8, 9.1, 19], [1.09, 5.6, 6.8, 16.5],
    [1.135, 4.2, 5.2, 10], [1.16, 3, 4, 5],
  ],
  neckRadius: 4.7,
  extremityScale: 1,
  upperArm: {
    rows: [[0, 5, 5], [0.55, 5.1, 4.7], [1, 3.7, 3.7]],
    garmentRows: [[0, 5.8, 5.8], [0.2, 6, 5.9], [0.45, 5.6, 5.3]],
  },
  forearm: { rows: [[0, 3.7, 3.7], [0.27, 4.2, 3.9], [0.7, 2.9, 2.8], [1, 2.4, 2.4]] },
  thigh: {
    rows: [[0, 8, 8], [0.35, 8.4, 7.9], [0.75, 6.7, 6.1], [1, 5.2, 5.2]],
    garmentRows: [[0, 9.2, 10.5], [0.35, 9.2, 8.9], [0.68, 8, 7.6]],
  },
  shin: { rows: [[0, 5.2, 5.2], [0.3, 4.7, 6.7], [0.58, 3.8, 4.7], [0.8, 3.1, 3.2], [1, 2.9, 2.9]] },
};

/** Wears a sleeveless top and leggings. */
// prettier-ignore
export const SLENDER_BODY: BodyStyle = {
  pelvisRows: [
    [-0.19, 2, 2, 4], [-0.12, 6.8, 8.4, 12], [0, 8.9, 10.9, 16.8], [0.12, 8.6, 10.2, 15.6], [0.22, 7.9, 8.5, 13.6],
  ],
  topRows: [
    [0.2, 8.7, 9.4, 14.7], [0.35, 8.1, 7.7, 12.3], [0.48, 8.5, 7.8, 12.1], [0.61, 10.2, 8.6, 13.2],
    [0.74, 12.6, 9.3, 14.6], [0.87, 11.2, 9.5, 15.2], [1, 7.6, 8.4, 16], [1.08, 5, 6.3, 15],
    [1.12, 3.8, 4.8, 9.5], [1.145, 2.8, 3.6, 4.6],
  ],
  neckRadius: 4,
  extremityScale: 0.92,
  upperArm: { rows: [[0, 4.7, 4.7], [0.2, 4.8, 4.7], [0.6, 4.1, 4], [1, 3.3, 3.3]] },
  forearm: { rows: [[0, 3.3, 3.3], [0.27, 3.6, 3.5], [0.7, 2.6, 2.5], [1, 2.2, 2.2]] },
  thigh: { rows: [[0, 8.9, 10.8], [0.35, 8.8, 8.5], [0.75, 6.4, 5.8], [1, 5, 5]], isCovered: true },
  shin: {
    rows: [[0, 4.4, 4.4], [0.6, 3.3, 3.8], [0.8, 2.9, 3], [1, 2.7, 2.7]],
    garmentRows: [[0, 5, 5], [0.3, 4.6, 6.3], [0.56, 3.8, 4.7], [0.74, 3.3, 3.5]],
  },
};
