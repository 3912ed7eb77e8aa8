import type { Vector } from '../geometry/vectors';
import type { EquipmentItem, Platform } from './equipmentItem';

/** An axis-aligned box that can carry the figure. */
export interface Solid {
  minimum: Vector;
  maximum: Vector;
}

export const PAD_THICKNESS = 7;
export const DEFAULT_DEPTH = { box: 56, bench: 30 };
const CHAIR_SEAT = { width: 42, height: 45, depth: 44 };

export function getSolid(platform: Platform): Solid {
  const { type, x, width, height, depth = DEFAULT_DEPTH[type] } = platform;
  const z = platform.z ?? 0;
  return {
    minimum: [x, type === 'box' ? 0 : height - PAD_THICKNESS, z - depth / 2],
    maximum: [x + width, height, z + depth / 2],
  };
}

export function listPlatforms(item: EquipmentItem): Platform[] {
  switch (item.type) {
    case 'box':
    case 'bench':
      return [item];
    case 'chair':
      return [{ type: 'bench', x: item.x, ...CHAIR_SEAT }];
    case 'inclineBench':
      return [{ type: 'bench', x: item.x, width: 38, height: item.height }];
    case 'stairs':
      return Array.from({ length: item.stepCount }, (_, index) => ({
        type: 'box',
        x: item.x + index * item.run,
        width: (item.stepCount - index) * item.run,
        height: (index + 1) * item.rise,
      }));
    default:
      return [];
  }
}

export function listSolids(items: readonly EquipmentItem[] = []): Solid[] {
  return items.flatMap(listPlatforms).map(getSolid);
}
