import type { Pose } from '../../../domain/figure/demonstration';
import { STANDING } from '../poses/standing';

/** On `FLAT_BENCH`, with the hip at x = 0 and the head toward -x. */
export const LYING_ON_BENCH = {
  hip: [0, 52],
  torso: 180,
  feet: { at: [54, 0, 24], turnout: 12 },
} satisfies Pose;

export const SQUAT_STANCE = {
  ...STANDING,
  feet: { at: [13, 0, 22], turnout: 24 },
} satisfies Pose;

/** A hip hinge with a flat back and bent knees. */
export const BENT_OVER = {
  ...STANDING,
  hip: [-26, 84],
  torso: 30,
  spine: -6,
  head: -8,
} satisfies Pose;
