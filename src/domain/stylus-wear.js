import dayjs from 'dayjs'

import { getCalendarDate, getTimestampDaysAgo, MS_PER_DAY } from './calendar.js'
import { getPlaysSince, summarizeRecordDocument } from './record-summary.js'

const STYLUS_DUE_PERCENT = 10
const PLAY_RATE_WINDOW_DAYS = 30
const SECONDS_PER_HOUR = 3600

/** Returns `{ usedHours, remainingHours, isDue }` from the plays linked to `stylus`. */
export function calculateStylusWear ({ stylus, recordDocuments }) {
  let playedMinutes = 0
  for (const recordDocument of recordDocuments) {
    playedMinutes += summarizeRecordDocument(recordDocument).minutesByStylusId[stylus.id] ?? 0
  }

  // Integer seconds keep the due boundary and the zero boundary exact.
  const ratedSeconds = Math.round(stylus.ratedHours * SECONDS_PER_HOUR)
  const usedSeconds = Math.round(stylus.initialHours * SECONDS_PER_HOUR) + playedMinutes * 60
  const remainingSeconds = Math.max(0, ratedSeconds - usedSeconds)
  return {
    usedHours: usedSeconds / SECONDS_PER_HOUR,
    remainingHours: remainingSeconds / SECONDS_PER_HOUR,
    isDue: remainingSeconds * 100 <= ratedSeconds * STYLUS_DUE_PERCENT
  }
}

/** Returns the play rate of `stylus` in hours a day. */
export function calculatePlayRate ({ stylus, recordDocuments, now }) {
  const timestamp = getTimestampDaysAgo({ now, dayCount: PLAY_RATE_WINDOW_DAYS })
  const recentMinutes = getPlaysSince({ recordDocuments, timestamp })
    .filter((play) => play.stylusId === stylus.id)
    .reduce((total, play) => total + play.minutes, 0)
  // Date-only strings parse as UTC, where every day has the same length.
  const daysSinceInstall =
    (Date.parse(getCalendarDate(now)) - Date.parse(stylus.installedAt)) / MS_PER_DAY
  const dayCount = Math.min(Math.max(daysSinceInstall, 1), PLAY_RATE_WINDOW_DAYS)
  return recentMinutes / 60 / dayCount
}

/**
 * Returns `{ weekCount, endDate }`: the whole weeks until `remainingHours` are used at
 * `hoursPerDay`, and that calendar date. Returns null when either value is 0.
 */
export function projectStylusEnd ({ remainingHours, hoursPerDay, now }) {
  if (remainingHours === 0 || hoursPerDay === 0) return null
  const weekCount = Math.round(remainingHours / hoursPerDay / 7)
  return { weekCount, endDate: getCalendarDate(dayjs(now).add(weekCount, 'week')) }
}
