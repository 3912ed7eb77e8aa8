import { formatPath, PATH_UNITS_PER_CENTIMETRE } from '../geometry/formatPath';
import { getBounds, isClockwise, type Bounds } from '../geometry/outlines';
import type { Shape } from './sprite';

/** The attributes of an SVG path. */
interface PicturePath {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
}

export interface Picture {
  paths: PicturePath[];
  bounds: Bounds;
}

/** Covers strokes, and the bulge of a curve beyond its points. */
const MIN_PADDING = 2;

function createPath(shape: Shape): PicturePath {
  const { outline, color, strokeWidth, isOpen, opacity } = shape;
  if (strokeWidth) {
    return {
      d: formatPath(outline, isOpen),
      fill: 'none',
      stroke: color,
      strokeWidth: strokeWidth * PATH_UNITS_PER_CENTIMETRE,
      opacity,
    };
  }
  // Overlapping subpaths of opposite winding would cancel when merged.
  const points = isClockwise(outline) ? outline : [...outline].reverse();
  return { d: formatPath(points), fill: color, opacity };
}

function isOpaqueFill(path: PicturePath): boolean {
  return path.stroke === undefined && path.opacity === undefined;
}

/** Merges each run of shapes with one fill into a single path. */
export function createPicture(shapes: readonly Shape[]): Picture {
  const paths: PicturePath[] = [];
  for (const path of shapes.map(createPath)) {
    const previous = paths.at(-1);
    if (previous?.fill === path.fill && [previous, path].every(isOpaqueFill)) {
      previous.d += path.d;
    } else {
      paths.push(path);
    }
  }
  const padding =
    MIN_PADDING +
    Math.max(...shapes.map(shape => (shape.strokeWidth ?? 0) / 2));
  const points = shapes.flatMap(shape => shape.outline);
  return { paths, bounds: getBounds(points, padding) };
}
