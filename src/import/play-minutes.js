import { MAX_MINUTES_PER_PLAY } from '#src/domain/field-schemas.js'
import { parseFormat } from '#src/domain/record-format.js'

const SEVEN_INCH_MINUTES = 6
const LARGE_SINGLE_MINUTES = 15
const LARGE_SINGLE_DISC_TYPES = ['10"', '12"']

const LENGTH_PATTERN = /^(?:(\d{1,2}):)?(\d{1,3}):([0-5]\d)$/
// A spreadsheet takes 42:27 for hours and minutes, and saves it as 42:27:00.
const SPREADSHEET_LENGTH_PATTERN = /^([1-9]\d:\d{2}):00$/
const MINUTES_PATTERN = /^(\d+) ?min[a-z]*\.?$/i

/** Returns the whole minutes of `m:ss`, `h:mm:ss` or "42 min", from 1 to 120, or undefined. */
export function parseLength (cell) {
  const length = cell.replace(SPREADSHEET_LENGTH_PATTERN, '$1').replace(MINUTES_PATTERN, '$1:00')
  const match = LENGTH_PATTERN.exec(length)
  if (match === null) return undefined
  const [, hours = 0, minutes, seconds] = match
  const totalMinutes = Math.round(Number(hours) * 60 + Number(minutes) + Number(seconds) / 60)
  return Math.min(Math.max(totalMinutes, 1), MAX_MINUTES_PER_PLAY)
}

function getDiscMinutes ({ medium, defaultMinutesPerPlay }) {
  if (medium.discType === '7"') return SEVEN_INCH_MINUTES
  const isLargeSingle = LARGE_SINGLE_DISC_TYPES.includes(medium.discType) && !medium.isAlbum
  return isLargeSingle ? LARGE_SINGLE_MINUTES : defaultMinutesPerPlay
}

/** Returns the minutes per play implied by the vinyl discs in `format`, which may be null. */
export function estimatePlayMinutes ({ format, defaultMinutesPerPlay }) {
  const vinylMedia = parseFormat(format).filter((medium) => medium.isVinyl)
  if (vinylMedia.length === 0) return defaultMinutesPerPlay
  const totalMinutes = vinylMedia.reduce(
    (total, medium) => total + medium.count * getDiscMinutes({ medium, defaultMinutesPerPlay }),
    0
  )
  return Math.min(totalMinutes, MAX_MINUTES_PER_PLAY)
}
