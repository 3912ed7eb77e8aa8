import type {
  Anchor,
  EquipmentItem,
  Layer,
} from '../../../domain/figure/equipment/equipmentItem';
import type { Position } from '../../../domain/figure/geometry/vectors';

const PLATE_HEIGHTS = [12, 20, 28, 36, 44, 52];

export function createBeam(
  from: Anchor,
  to: Anchor,
  layer?: Layer,
): EquipmentItem {
  return { type: 'bar', from, to, width: 5, layer };
}

export function createPad(at: Anchor, width: number, angle = 0): EquipmentItem {
  return {
    type: 'rectangle',
    at,
    width,
    height: 7,
    angle,
    depth: 30,
    cornerRadius: 3,
    material: 'pad',
  };
}

/** An upright handle in the right fist. */
export function createHandle(length: number): EquipmentItem {
  return {
    type: 'rectangle',
    at: { joint: 'rightHand' },
    width: 3,
    height: length,
    material: 'metal',
    layer: 'rightForearm',
  };
}

/** A roller on an arm that rotates about `pivot`. */
export function createLever(pivot: Position, roller: Anchor): EquipmentItem[] {
  return [
    {
      type: 'bar',
      from: pivot,
      to: roller,
      width: 2.5,
      material: 'metal',
      layer: 'front',
    },
    { type: 'disc', at: pivot, radius: 3, material: 'metal', layer: 'front' },
    { type: 'disc', at: roller, radius: 6, material: 'pad', layer: 'front' },
    {
      type: 'disc',
      at: roller,
      radius: 1.8,
      material: 'metal',
      layer: 'front',
    },
  ];
}

/** A stack of plates in a frame 36 wide, centred on `x`. */
export function createWeightStack(x: number, height: number): EquipmentItem[] {
  return [
    {
      type: 'bar',
      from: [x, 4],
      to: [x, height],
      width: 1.2,
      material: 'metal',
    },
    ...[x - 18, x + 18].map(postX => createBeam([postX, 2.5], [postX, height])),
    ...[2.5, height].map(y => createBeam([x - 18, y], [x + 18, y])),
    ...PLATE_HEIGHTS.map((y): EquipmentItem => ({
      type: 'rectangle',
      at: [x, y],
      width: 25,
      height: 6.5,
      material: 'pad',
    })),
  ];
}

/** A seat and backrest for a hip at x = 0 and a torso at 100°. */
export function createSeat(height: number): EquipmentItem[] {
  return [
    createBeam([-9, 2.5], [-26, height + 55]),
    { type: 'bench', x: -14, width: 48, height },
    createPad([-19.5, height + 42], 72, 100),
  ];
}
