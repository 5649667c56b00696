import { getStartOfDayTimestamp } from './calendar.js'
import { getPlaysSince, summarizeRecordDocument } from './record-summary.js'
import { compareValues } from './text.js'

/**
 * Returns the start of a day since which there are at least `minPlayCount` plays, or '' for the
 * start of the history. It reads one timestamp a record, so that older plays are never sorted.
 */
function findCutoffTimestamp ({ recordDocuments, minPlayCount }) {
  const timestamps = recordDocuments
    .map((recordDocument) => summarizeRecordDocument(recordDocument).lastPlayedAt)
    .filter((timestamp) => timestamp !== null)
  if (timestamps.length < minPlayCount) return ''
  const timesMs = Float64Array.from(timestamps, (timestamp) => Date.parse(timestamp)).sort()
  return getStartOfDayTimestamp(timesMs[timesMs.length - minPlayCount])
}

/**
 * Returns the latest local days as `{ startedAt, minutes, plays }`, latest first: as many whole
 * days as it takes to include `minPlayCount` plays.
 */
export function getPlayHistory ({ recordDocuments, minPlayCount }) {
  const timestamp = findCutoffTimestamp({ recordDocuments, minPlayCount })
  const plays = getPlaysSince({ recordDocuments, timestamp })
    .sort((first, second) => compareValues(second.playedAt, first.playedAt))

  const days = []
  let day = null
  for (const [playIndex, play] of plays.entries()) {
    if (day === null || play.playedAt < day.startedAt) {
      if (playIndex >= minPlayCount) break
      day = { startedAt: getStartOfDayTimestamp(play.playedAt), minutes: 0, plays: [] }
      days.push(day)
    }
    day.minutes += play.minutes
    day.plays.push(play)
  }
  return days
}

/** Merges `plays` and `cleanings` into `{ id, timestamp, play?, cleaning? }`, latest first. */
export function getRecordHistory ({ plays, cleanings }) {
  const entries = [
    ...cleanings.map((cleaning) => ({ id: cleaning.id, timestamp: cleaning.cleanedAt, cleaning })),
    ...plays.map((play) => ({ id: play.id, timestamp: play.playedAt, play }))
  ]
  return entries.sort((first, second) => compareValues(second.timestamp, first.timestamp))
}
