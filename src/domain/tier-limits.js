export const FREE_LIMITS = { records: 25, wantItems: 5 }

/** Returns how many more entries of `collectionName` (a key of FREE_LIMITS) may be added. */
export function getRemainingCapacity ({ collectionName, savedCount, isPro }) {
  if (isPro) return Infinity
  return Math.max(0, FREE_LIMITS[collectionName] - savedCount)
}
