import type { LimbTarget, Pose } from '../../domain/figure/demonstration';
import { addVector, getDirection } from '../../domain/figure/geometry/vectors';
import { STANDING } from './basePoses';

const HEEL_TO_BALL = 16;

/** Needs `fists: 'both'`. */
export const CLASPED_HAND: LimbTarget = {
  relativeTo: 'chest',
  at: [26, -6, 3],
  pole: [0, -1, 0.5],
};

export const CROSSED_ARM: LimbTarget = {
  relativeTo: 'chest',
  at: [14, -8, -3],
  pole: [0.5, -1, 0.4],
};

/** The countermovement of a jump: a half squat with the arms behind. */
export const JUMP_CROUCH = {
  ...STANDING,
  hip: [-20, 64],
  torso: 52,
  spine: -8,
  head: -20,
  hands: { angle: -155, spread: 8, flexion: 10 },
} satisfies Pose;

export const JUMP_TAKEOFF = {
  hip: [6, 97],
  torso: 86,
  spine: 0,
  head: 0,
  hands: { angle: -20, spread: 8, flexion: 30 },
  feet: { ...STANDING.feet, pitch: -35 },
} satisfies Pose;

/** A foot whose heel is on the floor at `heelX`, with its toes raised by `pitch`. */
export function getHeelTarget(heelX: number, pitch: number): LimbTarget {
  const [x, y] = addVector([heelX, 0, 0], getDirection(pitch), HEEL_TO_BALL);
  return { at: [x, y], pitch };
}
