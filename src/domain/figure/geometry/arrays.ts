/** Indexes a non-empty array as a ring, so -1 is its last element. */
export function getCyclicElement<Element>(
  elements: readonly Element[],
  index: number,
): Element {
  const element = elements[(index + elements.length) % elements.length];
  if (element === undefined) {
    throw new RangeError(
      `index ${index} is invalid for an array of length ${elements.length}`,
    );
  }
  return element;
}

/** `intervalCount + 1` evenly spaced values from 0 to 1 inclusive. */
export function createFractions(intervalCount: number): number[] {
  return Array.from(
    { length: intervalCount + 1 },
    (_, index) => index / intervalCount,
  );
}
