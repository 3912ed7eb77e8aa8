import type {
  Demonstration,
  Keyframe,
  LimbTarget,
} from '../../../domain/figure/demonstration';
import { HIGH_PLANK } from '../poses/floor';

const RIGHT_HAND_STEP = {
  durationMs: 500,
  holdMs: 0,
  arc: { rightHand: 5 },
} satisfies Keyframe;

const LEFT_HAND_STEP = {
  ...RIGHT_HAND_STEP,
  arc: { leftHand: 5 },
} satisfies Keyframe;

/** Toes on a wall at x = -7. The foot rotates as the body inverts. */
function createWallFoothold(height: number, pitch: number): LimbTarget {
  return { at: [-3, height], pitch };
}

export const WALL_HANDSTAND: Demonstration = {
  isReversing: true,
  equipment: [{ type: 'wall', x: -7, height: 215 }],
  keyframes: [
    { ...HIGH_PLANK, hands: { at: [125, 0] }, holdMs: 500 },
    {
      pin: { joint: 'chest', at: [125, 59] },
      torso: 3,
      rightFoot: createWallFoothold(50, -90),
      durationMs: 500,
      holdMs: 0,
    },
    {
      pin: { joint: 'chest', at: [124, 59] },
      torso: -20,
      rightFoot: createWallFoothold(50, -95),
      leftFoot: createWallFoothold(85, -90),
      durationMs: 500,
      holdMs: 0,
    },
    {
      ...RIGHT_HAND_STEP,
      pin: { joint: 'chest', at: [112, 57.5] },
      torso: -36,
      rightHand: { at: [100, 0] },
      rightFoot: createWallFoothold(122, -115),
      leftFoot: createWallFoothold(85, -115),
    },
    {
      ...LEFT_HAND_STEP,
      pin: { joint: 'chest', at: [88, 57.5] },
      torso: -50,
      rightHand: { at: [100, 0] },
      leftHand: { at: [75, 0] },
      rightFoot: createWallFoothold(122, -145),
      leftFoot: createWallFoothold(152, -135),
    },
    {
      ...RIGHT_HAND_STEP,
      pin: { joint: 'chest', at: [63, 57.5] },
      torso: -63,
      rightHand: { at: [50, 0] },
      leftHand: { at: [75, 0] },
      rightFoot: createWallFoothold(180, -170),
      leftFoot: createWallFoothold(152, -170),
    },
    {
      ...LEFT_HAND_STEP,
      pin: { joint: 'chest', at: [44, 60.5] },
      shrug: 2,
      torso: -74,
      rightHand: { at: [50, 0] },
      leftHand: { at: [38, 0] },
      rightFoot: createWallFoothold(180, -182),
      leftFoot: createWallFoothold(195, -200),
    },
    {
      ...RIGHT_HAND_STEP,
      pin: { joint: 'chest', at: [37, 60.9] },
      torso: -78,
      hands: { at: [38, 0] },
      feet: createWallFoothold(195, -185),
      shrug: 2,
      holdMs: 3000,
    },
  ],
};
