import type { EquipmentItem } from '../../../domain/figure/equipment/equipmentItem';
import { getSurfaceHeight, type Surface } from '../poses/gaits';

export const HILL: Surface = { height: 20, slope: 11 };

export const TREADMILL_BELT: Surface = { height: 16, slope: 0 };

export const HILLSIDE: EquipmentItem = {
  type: 'polygon',
  points: [
    [-90, 0],
    [90, 0],
    [90, getSurfaceHeight(HILL, 90)],
    [-90, getSurfaceHeight(HILL, -90)],
  ],
  material: 'pad',
  opacity: 0.45,
};

export const BACKPACK: EquipmentItem = {
  type: 'rectangle',
  at: { joint: 'chest', offset: [-17, -16], isRotating: true },
  width: 21,
  height: 44,
  cornerRadius: 8,
  material: 'metal',
};

export const TREADMILL: EquipmentItem[] = [
  { type: 'bar', from: [-66, 2], to: [-66, 8], width: 6 },
  { type: 'bar', from: [70, 3], to: [84, 120], width: 6 },
  { type: 'bar', from: [82, 108], to: [44, 106] },
  {
    type: 'rectangle',
    at: [0, 10],
    width: 164,
    height: 12,
    cornerRadius: 6,
    material: 'pad',
  },
  {
    type: 'rectangle',
    at: [85, 126],
    width: 30,
    height: 8,
    angle: 55,
    cornerRadius: 3,
    material: 'metal',
  },
];

export function createConifer(x: number, height: number): EquipmentItem {
  const rightEdge = [
    [0.03, 0],
    [0.03, 0.14],
    [0.24, 0.14],
    [0.1, 0.44],
    [0.18, 0.44],
    [0.06, 0.7],
    [0.12, 0.7],
  ] as const;
  const leftEdge = rightEdge
    .map(([offsetX, y]) => [-offsetX, y] as const)
    .reverse();
  return {
    type: 'polygon',
    points: [...rightEdge, [0, 1] as const, ...leftEdge].map(([offsetX, y]) => [
      x + offsetX * height,
      y * height,
    ]),
    material: 'accent',
    opacity: 0.22,
  };
}
