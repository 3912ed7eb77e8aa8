import type {
  LimbAngles,
  LimbTarget,
} from '../../../domain/figure/demonstration';

export const RELAXED_ARM: LimbAngles = { angle: -94, spread: 7, flexion: 12 };

export const ABDUCTED_ARM: LimbAngles = { angle: -90, spread: 90 };

export const HAND_ON_HIP: LimbTarget = {
  relativeTo: 'hip',
  at: [0, 17, 18],
  pole: [-1, 0, 1.2],
};

/** From the front, needs both forearms in `backParts`. */
export const HAND_BEHIND_HEAD: LimbTarget = {
  relativeTo: 'head',
  at: [-5, -1, 10],
  pole: [0.5, 0.2, 1],
};

/** Needs `fists: 'both'`. */
export const CLASPED_HAND: LimbTarget = {
  relativeTo: 'chest',
  at: [26, -6, 3],
  pole: [0, -1, 0.5],
};

export const CROSSED_ARM: LimbTarget = {
  relativeTo: 'chest',
  at: [14, -9, -3],
  pitch: 55,
  turnout: -125,
  pole: [0.5, -1, 0.4],
};

export const PALMS_AT_CHEST: LimbTarget = {
  relativeTo: 'chest',
  at: [19, -17, 2.5],
  pitch: 90,
  turnout: -90,
  pole: [0, -1, 0.8],
};
