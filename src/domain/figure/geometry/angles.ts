import { clampNumber } from '../../numbers';

/** Every angle in the figure modules is in degrees. */
const RADIANS_PER_DEGREE = Math.PI / 180;

export function convertToRadians(degrees: number): number {
  return degrees * RADIANS_PER_DEGREE;
}

/** The direction of (x, y): 0 is +x and 90 is +y. */
export function getAngle(x: number, y: number): number {
  return Math.atan2(y, x) / RADIANS_PER_DEGREE;
}

export function getArcsine(sine: number): number {
  return Math.asin(clampNumber(sine, -1, 1)) / RADIANS_PER_DEGREE;
}

/** The equivalent angle within 180 degrees of `center`. */
export function wrapAngle(angle: number, center = 0): number {
  return angle - 360 * Math.round((angle - center) / 360);
}

/** The angle between two sides of a triangle; 0 or 180 if the sides cannot meet. */
export function getTriangleAngle(
  firstSide: number,
  secondSide: number,
  oppositeSide: number,
): number {
  const cosine =
    (firstSide ** 2 + secondSide ** 2 - oppositeSide ** 2) /
    (2 * firstSide * secondSide);
  return 90 - getArcsine(cosine);
}
