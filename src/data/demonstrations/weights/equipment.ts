import type { EquipmentItem } from '../../../domain/figure/equipment/equipmentItem';

export const FLAT_BENCH: EquipmentItem = {
  type: 'bench',
  x: -84,
  width: 102,
  height: 42,
};

/** One dumbbell that hangs upright from both hands, which cup its upper plate. */
export const CUPPED_DUMBBELL: EquipmentItem[] = [
  {
    type: 'rectangle',
    at: { joint: 'hands', offset: [-3, -5] },
    width: 3.2,
    height: 31,
    material: 'metal',
    layer: 'rightForearm',
  },
  ...[5, -15].map((y): EquipmentItem => ({
    type: 'rectangle',
    at: { joint: 'hands', offset: [-3, y] },
    width: 17,
    height: 7,
    material: 'pad',
    layer: 'rightForearm',
  })),
];
