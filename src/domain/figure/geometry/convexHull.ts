import { getCyclicElement } from './arrays';
import type { Outline, OutlinePoint } from './outlines';

function isLeftTurn(chain: Outline, point: OutlinePoint): boolean {
  const first = getCyclicElement(chain, -2);
  const second = getCyclicElement(chain, -1);
  const area =
    (second[0] - first[0]) * (point[1] - first[1]) -
    (second[1] - first[1]) * (point[0] - first[0]);
  return area > 1e-6;
}

function createHullChain(sortedPoints: Outline): Outline {
  const chain: OutlinePoint[] = [];
  for (const point of sortedPoints) {
    while (chain.length >= 2 && !isLeftTurn(chain, point)) {
      chain.pop();
    }
    chain.push(point);
  }
  return chain.slice(0, -1);
}

/** Andrew's monotone chain. Rounding makes the points of an edge-on face tie. */
export function getConvexHull(points: Outline): Outline {
  const sortedPoints = points
    .map((point): OutlinePoint => [Math.round(point[0] * 100) / 100, point[1]])
    .sort((first, second) => first[0] - second[0] || first[1] - second[1]);
  return [
    ...createHullChain(sortedPoints),
    ...createHullChain(sortedPoints.reverse()),
  ];
}
