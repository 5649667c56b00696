import dayjs from 'dayjs'

import { getTimestampDaysAgo } from './calendar.js'
import { MEDIA_GRADES, SLEEVE_GRADES } from './grades.js'
import { summarizeRecordDocument } from './record-summary.js'
import { compareValues } from './text.js'

const MONTH_COUNT = 12
const MOST_PLAYED_COUNT = 10

/** Returns the number of plays at or after each of `timestamps`, which must be ascending. */
function countPlaysSince ({ recordDocuments, timestamps }) {
  const startTimesMs = timestamps.map((timestamp) => Date.parse(timestamp))
  const playCounts = timestamps.map(() => 0)
  recordDocuments.forEach((recordDocument) => {
    for (const timeMs of summarizeRecordDocument(recordDocument).playTimesMs) {
      for (let index = 0; index < playCounts.length && timeMs >= startTimesMs[index]; index += 1) {
        playCounts[index] += 1
      }
    }
  })
  return playCounts
}

/** Returns `{ startedAt, playCount }` for the last 12 local months, ending with the current one. */
function countPlaysByMonth ({ recordDocuments, now }) {
  const firstMonth = dayjs(now).startOf('month').subtract(MONTH_COUNT - 1, 'month')
  const timestamps = Array.from(
    { length: MONTH_COUNT },
    (_, index) => firstMonth.add(index, 'month').toISOString()
  )
  const playCounts = countPlaysSince({ recordDocuments, timestamps })
  return timestamps.map((startedAt, index) => ({
    startedAt,
    playCount: playCounts[index] - (playCounts[index + 1] ?? 0)
  }))
}

function getMostPlayedRecords (recordDocuments) {
  // A native sort of the counts finds the few records that need a comparator.
  const playCounts = Uint32Array.from(recordDocuments, ({ plays }) => plays.length).sort()
  const minPlayCount = Math.max(1, playCounts[playCounts.length - MOST_PLAYED_COUNT] ?? 0)
  return recordDocuments
    .filter(({ plays }) => plays.length >= minPlayCount)
    .map(({ record, plays }) => ({ record, playCount: plays.length }))
    .sort((first, second) =>
      second.playCount - first.playCount || compareValues(first.record.title, second.record.title)
    )
    .slice(0, MOST_PLAYED_COUNT)
}

/** Returns `{ grade, recordCount }` for each of `grades` in use, then for null (not graded). */
function countGrades ({ recordDocuments, fieldName, grades }) {
  const countsByGrade = new Map([...grades, null].map((grade) => [grade, 0]))
  for (const { record } of recordDocuments) {
    countsByGrade.set(record[fieldName], countsByGrade.get(record[fieldName]) + 1)
  }
  return [...countsByGrade]
    .map(([grade, recordCount]) => ({ grade, recordCount }))
    .filter(({ recordCount }) => recordCount > 0)
}

export function calculateStatistics ({ recordDocuments, now }) {
  const [playCountIn365Days, playCountIn30Days] = countPlaysSince({
    recordDocuments,
    timestamps: [365, 30].map((dayCount) => getTimestampDaysAgo({ now, dayCount }))
  })
  return {
    recordCount: recordDocuments.length,
    playCountIn30Days,
    playCountIn365Days,
    months: countPlaysByMonth({ recordDocuments, now }),
    mostPlayedRecords: getMostPlayedRecords(recordDocuments),
    mediaGrades: countGrades({ recordDocuments, fieldName: 'mediaGrade', grades: MEDIA_GRADES }),
    sleeveGrades: countGrades({ recordDocuments, fieldName: 'sleeveGrade', grades: SLEEVE_GRADES })
  }
}
