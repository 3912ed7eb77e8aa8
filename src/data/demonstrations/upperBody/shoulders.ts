import type { Keyframe } from '../../../domain/figure/demonstration';
import type { EquipmentItem } from '../../../domain/figure/equipment/equipmentItem';
import type { CategoryDemonstrations } from '../categoryDemonstrations';
import { PRONE } from '../poses/floor';
import { STANDING } from '../poses/standing';
import { createCycle } from '../poses/timing';

const SHOULDER_OFFSET = 17;
/** From shoulder to wrist, just short of a straight elbow. */
const ARM_REACH = 55.9;

/** One forward circle of both wrists, with `radius` in centimetres. */
function createArmCircle(radius: number): Keyframe[] {
  const outwardOffset =
    SHOULDER_OFFSET + Math.sqrt(ARM_REACH ** 2 - radius ** 2);
  return createCycle(900, radians => ({
    ...STANDING,
    hands: {
      relativeTo: 'chest',
      at: [
        radius * Math.sin(radians),
        radius * Math.cos(radians),
        outwardOffset,
      ],
      pole: [-1, 0, 0],
    },
  }));
}

function createArmCircleArrow(z: number): EquipmentItem {
  return {
    type: 'arrow',
    points: [
      [-22, 142, z],
      [-16, 158, z],
      [0, 164, z],
      [16, 158, z],
      [22, 142, z],
      [16, 126, z],
      [0, 120, z],
      [-14, 125, z],
    ],
  };
}

export const SHOULDER_DEMONSTRATIONS = {
  'arm-circles': {
    view: { yaw: 62 },
    keyPoseIndex: 3,
    equipment: [-96, 96].map(createArmCircleArrow),
    keyframes: [8, 13, 18].flatMap(createArmCircle),
  },
  'wall-angels': {
    view: 'front',
    ground: 'none',
    keyPoseIndex: 0,
    equipment: [
      {
        type: 'rectangle',
        at: [-12, 110],
        width: 2,
        height: 220,
        depth: 150,
        opacity: 0.35,
      },
    ],
    keyframes: [
      {
        hip: [0, 89],
        hands: { angle: -90, spread: 75, rotation: 90, flexion: 103 },
        feet: { at: [32, 0, 13] },
        durationMs: 1500,
      },
      {
        shrug: 2,
        hands: { angle: -90, spread: 156, rotation: 90, flexion: 18 },
        durationMs: 1500,
      },
    ],
  },
  'prone-y-raises': {
    view: { yaw: 10, pitch: 36 },
    ground: 'mat',
    keyframes: [
      { ...PRONE, hands: { at: [92.2, 0, 51], turnout: 38 } },
      { hands: { angle: 13, spread: 38 }, holdMs: 2000 },
    ],
  },
} satisfies Partial<CategoryDemonstrations<'upperBody'>>;
