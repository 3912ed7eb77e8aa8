import type { LimbRow } from '../artwork/bodyStyles';
import { getCyclicElement } from '../geometry/arrays';
import type { Outline, OutlinePoint } from '../geometry/outlines';
import { getDirection } from '../geometry/vectors';

/** A cross-section of a sprite that runs along +x. Both half-widths are positive. */
export interface Section {
  x: number;
  upper: number;
  lower: number;
}

/** From the front, the thighs must fit side by side within the pelvis. */
const MAX_FRONT_HALF_WIDTH = 8.5;
const CONTOUR_WIDTH = 0.7;
const ROUND_CAP = [45, 0, -45].map(getDirection);
/** Its extra points keep the curve from bulging where it leaves the edge. */
const FLATTENED_CAP = [68, 40, 0, -40, -68].map(getDirection);

/** With `profileSign` 1 the front of the limb is +y, with -1 it is -y, and with 0 it faces the viewer. */
export function getLimbSections(
  rows: readonly LimbRow[],
  length: number,
  profileSign: number,
): Section[] {
  return rows.map(row => {
    const x = row[0] * length;
    if (profileSign === 0) {
      const radius = Math.min((row[1] + row[2]) / 2, MAX_FRONT_HALF_WIDTH);
      return { x, upper: radius, lower: radius };
    }
    return profileSign > 0
      ? { x, upper: row[1], lower: row[2] }
      : { x, upper: row[2], lower: row[1] };
  });
}

export function getRadius({ upper, lower }: Section): number {
  return (upper + lower) / 2;
}

/** Half an ellipse from the upper edge to the lower. A negative `length` points to -x. */
function createCap(section: Section, length: number): OutlinePoint[] {
  if (length === 0) {
    return [];
  }
  const radius = getRadius(section);
  const middle = section.upper - radius;
  const extent = Math.sign(length) * Math.min(radius, Math.abs(length));
  const unitCap = Math.abs(extent) < radius ? FLATTENED_CAP : ROUND_CAP;
  return unitCap.map(point => [
    section.x + extent * point[0],
    middle + radius * point[1],
  ]);
}

/** Each end is rounded by at most its cap length, or cut square where that is 0. */
export function createBoneOutline(
  sections: readonly Section[],
  startCapLength = Infinity,
  endCapLength = Infinity,
): Outline {
  const first = getCyclicElement(sections, 0);
  const last = getCyclicElement(sections, -1);
  const isCorner = (section: Section): boolean =>
    (section === first && startCapLength === 0) ||
    (section === last && endCapLength === 0);
  const upperEdge = sections.map((section): OutlinePoint => [
    section.x,
    section.upper,
    isCorner(section),
  ]);
  const lowerEdge = sections.map((section): OutlinePoint => [
    section.x,
    -section.lower,
    isCorner(section),
  ]);
  return [
    ...upperEdge,
    ...createCap(last, endCapLength),
    ...lowerEdge.reverse(),
    ...createCap(first, -startCapLength).reverse(),
  ];
}

/** A thin strip inside the upper (1) or lower (-1) edge that tapers to both ends. */
export function createEdgeShadeOutline(
  sections: readonly Section[],
  edgeSign: number,
  widthRatio: number,
): Outline {
  const getEdge = (section: Section): number =>
    edgeSign > 0 ? section.upper : -section.lower;
  const outerEdge = sections.map((section, index): OutlinePoint => [
    section.x,
    getEdge(section),
    index === 0 || index === sections.length - 1,
  ]);
  const innerEdge = sections
    .slice(1, -1)
    .map((section): OutlinePoint => [
      section.x,
      getEdge(section) * (1 - widthRatio) - edgeSign * CONTOUR_WIDTH,
    ]);
  return [...outerEdge, ...innerEdge.reverse()];
}
