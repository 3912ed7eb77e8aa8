import { convertToRadians, getAngle } from '../geometry/angles';
import type { Outline } from '../geometry/outlines';
import type { Vector } from '../geometry/vectors';

export interface Shape {
  outline: Outline;
  color: string;
  /** Strokes the outline instead of filling it. */
  strokeWidth?: number;
  isOpen?: boolean;
  opacity?: number;
  /** Too small to show in a thumbnail. */
  isDetail?: boolean;
}

/**
 * Scales, rotates, then translates. Scales are positive and there is no skew,
 * because Android decomposes a view's matrix and supports neither zero nor skew.
 */
export interface Transform {
  x: number;
  y: number;
  angle: number;
  scaleX: number;
  scaleY: number;
}

/** A rigid picture in one frame. Every frame lists the same sprites in the same order. */
export interface Sprite {
  transform: Transform;
  /** Identifies the result of `createShapes` among this sprite's pictures. */
  variant?: number | string;
  isHidden?: boolean;
  createShapes: () => Shape[];
}

const MIN_SCALE = 0.02;

export function createTransform(
  position: Vector,
  angle = 0,
  scaleX = 1,
  scaleY = 1,
): Transform {
  return {
    x: position[0],
    y: position[1],
    angle,
    scaleX: Math.max(scaleX, MIN_SCALE),
    scaleY: Math.max(scaleY, MIN_SCALE),
  };
}

/** Maps the x axis, from 0 to `length`, onto the line between two projected points. */
export function createSpanTransform(
  start: Vector,
  end: Vector,
  length: number,
  scaleY = 1,
): Transform {
  const x = end[0] - start[0];
  const y = end[1] - start[1];
  return createTransform(
    start,
    getAngle(x, y),
    Math.hypot(x, y) / length,
    scaleY,
  );
}

/** The component of a projected vector along the y axis of a sprite at `angle`. */
export function getCrossComponent(vector: Vector, angle: number): number {
  const radians = convertToRadians(angle);
  return vector[1] * Math.cos(radians) - vector[0] * Math.sin(radians);
}

export function transformOutline(
  outline: Outline,
  { x, y, angle, scaleX, scaleY }: Transform,
): Outline {
  const cosine = Math.cos(convertToRadians(angle));
  const sine = Math.sin(convertToRadians(angle));
  return outline.map(point => [
    x + point[0] * scaleX * cosine - point[1] * scaleY * sine,
    y + point[0] * scaleX * sine + point[1] * scaleY * cosine,
    point[2],
  ]);
}

export function mirrorShapes(
  shapes: Shape[],
  signX: number,
  signY: number,
): Shape[] {
  return shapes.map(shape => ({
    ...shape,
    outline: shape.outline.map(point => [
      point[0] * signX,
      point[1] * signY,
      point[2],
    ]),
  }));
}
