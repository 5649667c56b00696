import { APP_NAME } from '#src/config.js'
import { getCalendarDate } from '#src/domain/calendar.js'

/** Returns a name such as `sidecount-records-2026-05-17.csv`, with the local date of `now`. */
export function createFileName ({ subject, extension, now }) {
  return `${APP_NAME.toLowerCase()}-${subject}-${getCalendarDate(now)}.${extension}`
}
