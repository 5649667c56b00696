import { normalizeText } from '#src/domain/text.js'

const MONTH_NAMES = [
  ['january', 'enero', 'janeiro', 'janvier', 'januar'],
  ['february', 'febrero', 'fevereiro', 'fevrier', 'februar'],
  ['march', 'marzo', 'marco', 'mars', 'marz'],
  ['april', 'abril', 'avril'],
  ['may', 'mayo', 'maio', 'mai'],
  ['june', 'junio', 'junho', 'juin', 'juni'],
  ['july', 'julio', 'julho', 'juillet', 'juli'],
  ['august', 'agosto', 'aout'],
  ['september', 'septiembre', 'setembro', 'septembre'],
  ['october', 'octubre', 'outubro', 'octobre', 'oktober'],
  ['november', 'noviembre', 'novembro', 'novembre'],
  ['december', 'diciembre', 'dezembro', 'decembre', 'dezember']
]

// A date without a time is read as local noon, which is the same date in nearby time zones.
const DEFAULT_TIME = '12:00:00'

const TIME_PATTERN = /[t\s](\d{1,2}):(\d{2})(:\d{2}(?:\.\d{3})?)?[.\d]*\s?([ap]m)?\s?(z|utc|[+-]\d{2}:?\d{2})?$/
// Weekdays, ordinal suffixes and connecting words: "Monday, 1st of May", "1 de mayo de 2020".
const FILLER_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(?:st|nd|rd|th|er)\b|\b(?:of|de)\b/g
const SEPARATOR_PATTERN = /[\s,./-]+/
const ISO_DATE_PATTERN = /^(\d{4})-([01]\d)-([0-3]\d)$/
const YEAR_PATTERN = /^\d{4}$/
const DAY_PATTERN = /^([0-2]?\d|3[01])$/
const MONTH_PATTERN = /^(0?\d|1[0-2])$/

/** Returns 1 to 12 for a month name or its abbreviation, and 0 for any other `token`. */
function getMonthNumber (token) {
  if (token.length < 3) return 0
  return MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(token))) + 1
}

/**
 * Returns `{ year, month, day }` for a normalised date without its time, or undefined when `text`
 * is not a date. Only `year` is set when the day is absent or its order is ambiguous.
 */
function parseDateParts (text) {
  // Saves tokenising the form that every row of a Discogs export has.
  const isoMatch = ISO_DATE_PATTERN.exec(text)
  if (isoMatch !== null) return { year: isoMatch[1], month: isoMatch[2], day: isoMatch[3] }

  const tokens = text.replace(FILLER_PATTERN, '').split(SEPARATOR_PATTERN).filter(Boolean)
  const yearIndex = tokens.findIndex((token) => YEAR_PATTERN.test(token))
  if (yearIndex === -1 || tokens.length < 2 || tokens.length > 3) return undefined

  const year = tokens[yearIndex]
  const [first, second] = tokens.filter((token, index) => index !== yearIndex)
  if (second === undefined) {
    return MONTH_PATTERN.test(first) || getMonthNumber(first) > 0 ? { year } : undefined
  }
  if (DAY_PATTERN.test(first) && DAY_PATTERN.test(second)) {
    return yearIndex === 0 ? { year, month: first, day: second } : { year }
  }
  const month = getMonthNumber(first) || getMonthNumber(second)
  const day = [first, second].find((token) => DAY_PATTERN.test(token))
  return month > 0 && day !== undefined ? { year, month, day } : undefined
}

function padDigits (value) {
  return String(value).padStart(2, '0')
}

/** Returns the ISO 8601 time, with its offset if any, for a TIME_PATTERN match. */
function formatIsoTime ([, hourText, minutes, seconds = ':00', meridiem, zone]) {
  const meridiemOffset = meridiem === 'pm' ? 12 : 0
  const hours = meridiem === undefined ? hourText : (Number(hourText) % 12) + meridiemOffset
  const offset = zone?.replace(/z|utc/, 'Z').replace(/(\d{2})(\d{2})/, '$1:$2') ?? ''
  return `${padDigits(hours)}:${minutes}${seconds}${offset}`
}

/** Returns the four-digit year of a year or a date, or undefined. A range of years is neither. */
export function parseYear (cell) {
  if (YEAR_PATTERN.test(cell)) return cell
  return parseDateParts(normalizeText(cell).replace(TIME_PATTERN, ''))?.year
}

/**
 * Returns the ISO timestamp of a date in ISO order or with a month name, and undefined for any
 * other `cell`. A time without an offset is local.
 */
export function parseTimestamp (cell) {
  const text = normalizeText(cell)
  const timeMatch = TIME_PATTERN.exec(text)
  const { year, month, day } = parseDateParts(text.slice(0, timeMatch?.index)) ?? {}
  // The Date constructor turns 30 February into a day in March.
  const isCalendarDate = new Date(year, month - 1, day).getMonth() === month - 1
  if (!isCalendarDate) return undefined

  const time = timeMatch === null ? DEFAULT_TIME : formatIsoTime(timeMatch)
  const date = new Date(`${year}-${padDigits(month)}-${padDigits(day)}T${time}`)
  return Number.isNaN(date.getTime()) ? undefined : date.toISOString()
}
