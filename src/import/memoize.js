/**
 * Memoises `compute`, a function of one primitive that never returns undefined. It runs once a
 * cell, where the node that `weakMapMemoize` allocates for each argument is too costly.
 */
export function memoizeByValue (compute) {
  const results = new Map()
  return (value) => {
    let result = results.get(value)
    if (result === undefined) {
      result = compute(value)
      results.set(value, result)
    }
    return result
  }
}
