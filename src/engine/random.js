const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Returns a function that yields the same numbers in [0, 1) on every platform (Park-Miller). `seed` is positive. */
export function createRandomGenerator(seed) {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
