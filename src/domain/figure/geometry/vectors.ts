import { interpolateNumber } from '../../numbers';
import { convertToRadians } from './angles';

/** Centimetres. A standing figure faces +x, +y is up and +z is its right side. */
export type Vector = readonly [x: number, y: number, z: number];

/** A vector as pose data writes it. */
export type Position = readonly [x: number, y: number, z?: number];

export const ORIGIN: Vector = [0, 0, 0];

export function convertToVector(position: Position, defaultZ = 0): Vector {
  return [position[0], position[1], position[2] ?? defaultZ];
}

/** The unit vector at `angle` in the x-y plane. */
export function getDirection(angle: number): Vector {
  const radians = convertToRadians(angle);
  return [Math.cos(radians), Math.sin(radians), 0];
}

/** `point + offset * scale`. */
export function addVector(point: Vector, offset: Vector, scale = 1): Vector {
  return [
    point[0] + offset[0] * scale,
    point[1] + offset[1] * scale,
    point[2] + offset[2] * scale,
  ];
}

export function subtractVector(point: Vector, offset: Vector): Vector {
  return addVector(point, offset, -1);
}

export function scaleVector(vector: Vector, scale: number): Vector {
  return addVector(ORIGIN, vector, scale);
}

export function getDotProduct(first: Vector, second: Vector): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

export function getCrossProduct(first: Vector, second: Vector): Vector {
  return [
    first[1] * second[2] - first[2] * second[1],
    first[2] * second[0] - first[0] * second[2],
    first[0] * second[1] - first[1] * second[0],
  ];
}

export function getDistance(from: Vector, to: Vector): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1], to[2] - from[2]);
}

/** The length in the x-y plane. */
export function getPlanarLength(vector: Vector): number {
  return Math.hypot(vector[0], vector[1]);
}

/** The zero vector stays zero. */
export function normalizeVector(vector: Vector): Vector {
  return scaleVector(vector, 1 / (getDistance(ORIGIN, vector) || 1));
}

export function interpolateVector(
  from: Vector,
  to: Vector,
  progress: number,
): Vector {
  return [
    interpolateNumber(from[0], to[0], progress),
    interpolateNumber(from[1], to[1], progress),
    interpolateNumber(from[2], to[2], progress),
  ];
}
