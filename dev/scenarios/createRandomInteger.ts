/** Returns an integer from `minimum` to `maximum` inclusive. */
export type RandomInteger = (minimum: number, maximum: number) => number;

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator: equal seeds give equal sequences. */
export function createRandomInteger(seed: number): RandomInteger {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;
  return (minimum, maximum) => {
    state = (state * MULTIPLIER) % MODULUS;
    return minimum + (state % (maximum - minimum + 1));
  };
}
