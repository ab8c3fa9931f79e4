// Import this module first: lodash captures `Math.random` when it loads.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;
const SEED = 123456789;

let state = SEED;

/** The Park-Miller generator, which makes each test of random output repeatable. */
Math.random = () => {
  state = (state * MULTIPLIER) % MODULUS;
  return state / MODULUS;
};

beforeEach(() => {
  state = SEED;
});
