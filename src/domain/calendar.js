import dayjs from 'dayjs'

export const MS_PER_DAY = 86_400_000

/** Returns the local calendar date of `time` as `YYYY-MM-DD`. */
export function getCalendarDate (time) {
  return dayjs(time).format('YYYY-MM-DD')
}

/** Returns the ISO timestamp of the same local time `dayCount` days before `now`. */
export function getTimestampDaysAgo ({ now, dayCount }) {
  return dayjs(now).subtract(dayCount, 'day').toISOString()
}

/** Returns the ISO timestamp of local midnight at the start of the day of `time`. */
export function getStartOfDayTimestamp (time) {
  return dayjs(time).startOf('day').toISOString()
}
