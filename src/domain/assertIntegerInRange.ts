/** Both bounds are inclusive. */
export function assertIntegerInRange(
  parameterName: string,
  value: number,
  minimum: number,
  maximum: number,
): void {
  if (!Number.isInteger(value) || value < minimum || value > maximum) {
    throw new RangeError(
      `${parameterName} must be an integer from ${minimum} to ${maximum}, received ${value}`,
    );
  }
}
