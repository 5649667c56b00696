import { memoizeByReference } from './memoize.js'

function getLaterTimestamp (first, second) {
  return first === null || second > first ? second : first
}

/**
 * Returns the figures derived from one record document. Documents are immutable, so the result is
 * memoised by reference and a change to one record recalculates only that record.
 */
export const summarizeRecordDocument = memoizeByReference(({ plays, cleanings }) => {
  let lastCleanedAt = null
  for (const { cleanedAt } of cleanings) {
    lastCleanedAt = getLaterTimestamp(lastCleanedAt, cleanedAt)
  }

  let lastPlayedAt = null
  let playCountSinceCleaning = 0
  const minutesByStylusId = {}
  for (const { playedAt, stylusId, minutes } of plays) {
    lastPlayedAt = getLaterTimestamp(lastPlayedAt, playedAt)
    if (lastCleanedAt === null || playedAt > lastCleanedAt) playCountSinceCleaning += 1
    if (stylusId !== null) {
      minutesByStylusId[stylusId] = (minutesByStylusId[stylusId] ?? 0) + minutes
    }
  }

  const playTimesMs = plays.map(({ playedAt }) => Date.parse(playedAt))
  return { lastPlayedAt, lastCleanedAt, playCountSinceCleaning, minutesByStylusId, playTimesMs }
})

export function isCleaningDue ({ recordDocument, cleanThresholdPlays }) {
  return summarizeRecordDocument(recordDocument).playCountSinceCleaning >= cleanThresholdPlays
}

/** Returns the plays of `recordDocuments` whose `playedAt` is at or after `timestamp`. */
export function getPlaysSince ({ recordDocuments, timestamp }) {
  return recordDocuments
    .filter((recordDocument) => {
      const { lastPlayedAt } = summarizeRecordDocument(recordDocument)
      return lastPlayedAt !== null && lastPlayedAt >= timestamp
    })
    .flatMap(({ plays }) => plays.filter((play) => play.playedAt >= timestamp))
}
