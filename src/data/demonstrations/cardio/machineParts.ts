import type { EquipmentItem } from '../../../domain/figure/equipment/equipmentItem';

export const CRANK = [22, 27] as const;
const REAR_HUB = [-22, 34] as const;
const FRONT_HUB = [86, 34] as const;
const ELLIPTICAL_PIVOT = [58, 100] as const;

const SADDLE_AND_CRANKS: EquipmentItem[] = [
  { type: 'rectangle', at: [0, 91], width: 26, height: 6, material: 'pad' },
  {
    type: 'bar',
    from: CRANK,
    to: { joint: 'leftFoot', offset: [0, -4] },
    width: 3,
  },
  {
    type: 'bar',
    from: CRANK,
    to: { joint: 'rightFoot', offset: [0, -4] },
    width: 3,
    material: 'metal',
    layer: 'rightShin',
  },
];

export const STATIONARY_BIKE: EquipmentItem[] = [
  { type: 'bar', from: [-22, 2.5], to: [84, 2.5], width: 5 },
  { type: 'disc', at: [62, 32], radius: 22, material: 'pad' },
  { type: 'bar', from: [30, 4], to: [0, 89], width: 6 },
  { type: 'bar', from: [72, 4], to: [56, 106], width: 6 },
  { type: 'bar', from: CRANK, to: [66, 32], width: 9 },
  { type: 'bar', from: [52, 107], to: [72, 111], material: 'metal' },
  ...SADDLE_AND_CRANKS,
];

const BICYCLE_TUBES = [
  [REAR_HUB, CRANK],
  [REAR_HUB, [6, 74]],
  [CRANK, [1, 89]],
  [
    [6, 74],
    [67, 85],
  ],
  [CRANK, [70, 77]],
  [FRONT_HUB, [62, 100]],
  [
    [62, 100],
    [72, 103],
  ],
] as const;

export const BICYCLE: EquipmentItem[] = [
  ...[REAR_HUB, FRONT_HUB].map((at): EquipmentItem => ({
    type: 'disc',
    at,
    radius: 32,
    rimWidth: 4,
  })),
  ...BICYCLE_TUBES.map(([from, to]): EquipmentItem => ({
    type: 'bar',
    from,
    to,
    width: 3.5,
    material: 'pad',
    layer: 'torso',
  })),
  { type: 'disc', at: CRANK, radius: 8, material: 'pad', layer: 'torso' },
  ...SADDLE_AND_CRANKS,
];

export const HELMET: EquipmentItem = {
  type: 'polygon',
  at: { joint: 'head', isRotating: true },
  points: [
    [14, 5],
    [9, 15],
    [-4, 17],
    [-15, 11],
    [-17, 0],
  ],
  cornerRadius: 5,
  material: 'metal',
  layer: 'front',
};

export const ROWING_MACHINE: EquipmentItem[] = [
  { type: 'bar', from: [-44, 27], to: [112, 27], width: 6 },
  { type: 'bar', from: [-44, 2.5], to: [-38, 27], width: 5 },
  { type: 'bar', from: [100, 2.5], to: [126, 54], width: 5 },
  { type: 'bar', from: [142, 2.5], to: [126, 54], width: 5 },
  {
    type: 'bar',
    from: [124, 70],
    to: { joint: 'hands' },
    width: 1.4,
    material: 'metal',
    layer: 'torso',
  },
  { type: 'disc', at: [130, 52], radius: 23, material: 'pad' },
  { type: 'disc', at: [130, 52], radius: 8 },
  {
    type: 'rectangle',
    at: [77, 27],
    width: 32,
    height: 4,
    angle: 45,
    material: 'pad',
  },
  {
    type: 'rectangle',
    at: { joint: 'hip', offset: [0, -12.5] },
    width: 28,
    height: 6,
    cornerRadius: 3,
    material: 'pad',
  },
];

function createEllipticalLinkage(side: 'right' | 'left'): EquipmentItem[] {
  const foot = `${side}Foot` as const;
  const pedalFront = { joint: foot, offset: [52, -5] } as const;
  const style = {
    material: side === 'right' ? 'metal' : 'frame',
    layer: `${side}Shin`,
  } as const;
  return [
    {
      type: 'bar',
      from: { joint: foot, offset: [-22, -5] },
      to: pedalFront,
      ...style,
    },
    { type: 'bar', from: pedalFront, to: ELLIPTICAL_PIVOT, width: 3, ...style },
    {
      type: 'bar',
      from: ELLIPTICAL_PIVOT,
      to: { joint: `${side}Hand`, offset: [-2, 6] },
      width: 3,
      ...style,
    },
  ];
}

export const ELLIPTICAL: EquipmentItem[] = [
  { type: 'bar', from: [-42, 2.5], to: [96, 2.5], width: 5 },
  { type: 'bar', from: [76, 4], to: [58, 100], width: 7 },
  { type: 'bar', from: ELLIPTICAL_PIVOT, to: [72, 142], width: 5 },
  { type: 'disc', at: [70, 27], radius: 23, material: 'pad' },
  {
    type: 'rectangle',
    at: [73, 147],
    width: 24,
    height: 7,
    angle: 60,
    cornerRadius: 3,
    material: 'pad',
  },
  ...createEllipticalLinkage('left'),
  ...createEllipticalLinkage('right'),
];
