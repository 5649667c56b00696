const MODULUS = 2 ** 31 - 1
const MULTIPLIER = 48_271

/** Returns a seeded Park-Miller generator, so that sample data is the same on every run. */
export function createRandom (seed) {
  let state = seed

  /** Returns an integer from 0 to `limit` - 1. */
  function getInteger (limit) {
    state = state * MULTIPLIER % MODULUS
    return Math.floor(state / MODULUS * limit)
  }

  return { getInteger, pickItem: (items) => items[getInteger(items.length)] }
}
