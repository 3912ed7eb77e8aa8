import { isIntegerInRange } from './numbers';

/** Both bounds are inclusive. */
export function assertIntegerInRange(
  parameterName: string,
  value: number,
  minimum: number,
  maximum: number,
): void {
  if (!isIntegerInRange(value, minimum, maximum)) {
    throw new RangeError(
      `${parameterName} must be an integer from ${minimum} to ${maximum}, received ${value}`,
    );
  }
}
