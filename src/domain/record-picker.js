import { MS_PER_DAY } from './calendar.js'

const MIN_NEVER_PLAYED_DAYS = 365

/**
 * Returns one of `records`, with a probability proportional to the days since its last play, plus
 * one. A record that was never played counts as the longest unplayed, and as at least a year.
 * `randomValue` is in [0, 1).
 */
export function pickRecord ({ records, getLastPlayedAt, now, randomValue }) {
  const dayCounts = records.map((record) => {
    const lastPlayedAt = getLastPlayedAt(record)
    if (lastPlayedAt === null) return null
    return Math.max(0, (now - Date.parse(lastPlayedAt)) / MS_PER_DAY)
  })
  const neverPlayedDayCount = dayCounts.reduce(
    (max, dayCount) => Math.max(max, dayCount ?? 0),
    MIN_NEVER_PLAYED_DAYS
  )
  const weights = dayCounts.map((dayCount) => (dayCount ?? neverPlayedDayCount) + 1)
  const targetWeight = randomValue * weights.reduce((total, weight) => total + weight, 0)

  let cumulativeWeight = 0
  return records.find((record, index) => {
    cumulativeWeight += weights[index]
    return cumulativeWeight >= targetWeight
  })
}
