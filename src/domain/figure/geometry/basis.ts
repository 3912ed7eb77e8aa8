import { convertToRadians } from './angles';
import { addVector, getDotProduct, type Vector } from './vectors';

/** An orientation, as three orthonormal axes. */
export interface Basis {
  forward: Vector;
  up: Vector;
  right: Vector;
}

export const WORLD_BASIS: Basis = {
  forward: [1, 0, 0],
  up: [0, 1, 0],
  right: [0, 0, 1],
};

function rotateAxis(axis: Vector, toward: Vector, angle: number): Vector {
  if (angle === 0) {
    return axis;
  }
  const radians = convertToRadians(angle);
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  return [
    axis[0] * cosine + toward[0] * sine,
    axis[1] * cosine + toward[1] * sine,
    axis[2] * cosine + toward[2] * sine,
  ];
}

/** Rotates `forward` toward `up`. */
export function pitchBasis(basis: Basis, angle: number): Basis {
  return {
    forward: rotateAxis(basis.forward, basis.up, angle),
    up: rotateAxis(basis.up, basis.forward, -angle),
    right: basis.right,
  };
}

/** Rotates `forward` toward `right`. */
export function yawBasis(basis: Basis, angle: number): Basis {
  return {
    forward: rotateAxis(basis.forward, basis.right, angle),
    up: basis.up,
    right: rotateAxis(basis.right, basis.forward, -angle),
  };
}

/** Rotates `up` toward `right`. */
export function rollBasis(basis: Basis, angle: number): Basis {
  return {
    forward: basis.forward,
    up: rotateAxis(basis.up, basis.right, angle),
    right: rotateAxis(basis.right, basis.up, -angle),
  };
}

/** The [forward, up, right] components of a world vector. */
export function convertToLocalVector(basis: Basis, vector: Vector): Vector {
  return [
    getDotProduct(vector, basis.forward),
    getDotProduct(vector, basis.up),
    getDotProduct(vector, basis.right),
  ];
}

/** Moves `point` by a [forward, up, right] offset. */
export function addLocalVector(
  point: Vector,
  basis: Basis,
  offset: Vector,
): Vector {
  const movedForward = addVector(point, basis.forward, offset[0]);
  const movedUp = addVector(movedForward, basis.up, offset[1]);
  return addVector(movedUp, basis.right, offset[2]);
}
