import dayjs from 'dayjs'

import { getTimestampDaysAgo } from './calendar.js'
import { MEDIA_GRADES, SLEEVE_GRADES } from './grades.js'
import { getPlaysSince } from './record-summary.js'
import { compareValues } from './text.js'

const MONTH_COUNT = 12
const MOST_PLAYED_COUNT = 10

/** Returns `{ startedAt, playCount }` for the last 12 local months, ending with the current one. */
function countPlaysByMonth ({ plays, now }) {
  const currentMonth = dayjs(now).startOf('month')
  const latestMonthsFirst = Array.from({ length: MONTH_COUNT }, (_, monthOffset) => ({
    startedAt: currentMonth.subtract(monthOffset, 'month').toISOString(),
    playCount: 0
  }))
  for (const { playedAt } of plays) {
    const month = latestMonthsFirst.find(({ startedAt }) => playedAt >= startedAt)
    if (month !== undefined) month.playCount += 1
  }
  return latestMonthsFirst.reverse()
}

function getMostPlayedRecords (recordDocuments) {
  return recordDocuments
    .filter(({ plays }) => plays.length > 0)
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
  const yearAgo = getTimestampDaysAgo({ now, dayCount: 365 })
  const monthAgo = getTimestampDaysAgo({ now, dayCount: 30 })
  // Twelve calendar months can span 366 days.
  const timestamp = getTimestampDaysAgo({ now, dayCount: 366 })
  const plays = getPlaysSince({ recordDocuments, timestamp })
  return {
    recordCount: recordDocuments.length,
    playCountIn30Days: plays.filter(({ playedAt }) => playedAt >= monthAgo).length,
    playCountIn365Days: plays.filter(({ playedAt }) => playedAt >= yearAgo).length,
    months: countPlaysByMonth({ plays, now }),
    mostPlayedRecords: getMostPlayedRecords(recordDocuments),
    mediaGrades: countGrades({ recordDocuments, fieldName: 'mediaGrade', grades: MEDIA_GRADES }),
    sleeveGrades: countGrades({ recordDocuments, fieldName: 'sleeveGrade', grades: SLEEVE_GRADES })
  }
}
