import { getCyclicElement } from './arrays';
import { getDirection } from './vectors';

/** A point in the picture, y up. An outline curves through every point that is not a corner. */
export type OutlinePoint = readonly [x: number, y: number, isCorner?: boolean];

export type Outline = readonly OutlinePoint[];

export interface Bounds {
  left: number;
  right: number;
  bottom: number;
  top: number;
}

const CIRCLE_POINT_COUNT = 10;

export function createEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY = radiusX,
): Outline {
  return Array.from({ length: CIRCLE_POINT_COUNT }, (_, index) => {
    const direction = getDirection((360 * index) / CIRCLE_POINT_COUNT);
    return [x + radiusX * direction[0], y + radiusY * direction[1]];
  });
}

export function getPointDistance(from: OutlinePoint, to: OutlinePoint): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

/** The radius shrinks at a corner whose edges are too short for it. */
export function roundCorners(polygon: Outline, radius: number): Outline {
  return polygon.flatMap((corner, index): Outline => {
    const previous = getCyclicElement(polygon, index - 1);
    const next = getCyclicElement(polygon, index + 1);
    const inset = Math.min(
      radius,
      getPointDistance(corner, previous) / 2,
      getPointDistance(corner, next) / 2,
    );
    const getInsetPoint = (neighbor: OutlinePoint): OutlinePoint => {
      const scale = inset / (getPointDistance(corner, neighbor) || 1);
      return [
        corner[0] + (neighbor[0] - corner[0]) * scale,
        corner[1] + (neighbor[1] - corner[1]) * scale,
        true,
      ];
    };
    const start = getInsetPoint(previous);
    const end = getInsetPoint(next);
    const middle: OutlinePoint = [
      0.42 * corner[0] + 0.29 * (start[0] + end[0]),
      0.42 * corner[1] + 0.29 * (start[1] + end[1]),
    ];
    return [start, middle, end];
  });
}

/** Symmetric about the x axis. */
export function createRoundedStrip(
  left: number,
  right: number,
  halfHeight: number,
  radius = halfHeight,
): Outline {
  return roundCorners(
    [
      [left, -halfHeight],
      [right, -halfHeight],
      [right, halfHeight],
      [left, halfHeight],
    ],
    radius,
  );
}

export function isClockwise(outline: Outline): boolean {
  let area = 0;
  let previous = getCyclicElement(outline, -1);
  for (const point of outline) {
    area += previous[0] * point[1] - point[0] * previous[1];
    previous = point;
  }
  return area < 0;
}

export function getBounds(points: Outline, padding: number): Bounds {
  const xValues = points.map(point => point[0]);
  const yValues = points.map(point => point[1]);
  return {
    left: Math.min(...xValues) - padding,
    right: Math.max(...xValues) + padding,
    bottom: Math.min(...yValues) - padding,
    top: Math.max(...yValues) + padding,
  };
}

export function listCorners({ left, right, bottom, top }: Bounds): Outline {
  return [
    [left, bottom],
    [right, bottom],
    [right, top],
    [left, top],
  ];
}

export function mergeBounds(boundsList: readonly Bounds[]): Bounds {
  return getBounds(boundsList.flatMap(listCorners), 0);
}

export function measureBounds({ left, right, bottom, top }: Bounds): {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
} {
  return {
    centerX: (left + right) / 2,
    centerY: (bottom + top) / 2,
    width: right - left,
    height: top - bottom,
  };
}
