/** Returns an integer from `minimum` to `maximum` inclusive. */
export type RandomInteger = (minimum: number, maximum: number) => number;

export const RANDOM_MODULUS = 2_147_483_647;
const RANDOM_MULTIPLIER = 48_271;

/** A Lehmer generator: equal seeds give equal sequences. */
export function createRandomInteger(seed: number): RandomInteger {
  let state = (Math.abs(seed) % (RANDOM_MODULUS - 1)) + 1;
  return (minimum, maximum) => {
    state = (state * RANDOM_MULTIPLIER) % RANDOM_MODULUS;
    return minimum + (state % (maximum - minimum + 1));
  };
}
