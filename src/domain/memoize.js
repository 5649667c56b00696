// Single-argument memoisers for functions that run once a record or a cell, where the cache node
// that reselect's `weakMapMemoize` allocates for each argument is too costly.
// `compute` must never return undefined.

function memoizeWithCache (compute, cache) {
  return (argument) => {
    let result = cache.get(argument)
    if (result === undefined) {
      result = compute(argument)
      cache.set(argument, result)
    }
    return result
  }
}

/** For a primitive argument. */
export function memoizeByValue (compute) {
  return memoizeWithCache(compute, new Map())
}

/** For an immutable object. The result is freed with the object. */
export function memoizeByReference (compute) {
  return memoizeWithCache(compute, new WeakMap())
}
