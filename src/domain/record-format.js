import { normalizeText } from './text.js'

const SIDES_PER_DISC = 2

/** In order of precedence: a 10" LP is a 10", and a 12" LP is an LP. */
const DISC_TYPE_PATTERNS = {
  '7"': /(?<!\d)7\s*(?:"|''|′′|-?\s*in(?:ch)?\b)/,
  '10"': /(?<!\d)10\s*(?:"|''|′′|-?\s*in(?:ch)?\b)/,
  LP: /(?:\b|\d|\dx)lps?\b/,
  '12"': /(?<!\d)12\s*(?:"|''|′′|-?\s*in(?:ch)?\b)/
}
const VINYL_PATTERN = /vin[iy]l|flexi|shellac|acetate|lathe/
const OTHER_MEDIUM_PATTERN = /(?:\b|\d|\dx)(?:cd[rsv]?|hdcd|sacd|compact disc|dvd[ra]?|blu-?ray|cass(?:ettes?)?|kassette|casete|tape|8-tr(?:ac)?k|files?|digital|mp3|flac|minidisc|vhs)\b/
// "2xLP", "2 × Vinyl" or "2LP"
const MEDIUM_COUNT_PATTERN = /^\s*([1-9]\d?)\s*(?:[x×]|lp)/

function parseMedium (text) {
  const discType = Object.keys(DISC_TYPE_PATTERNS).find(
    (type) => DISC_TYPE_PATTERNS[type].test(text)
  )
  const isVinyl = discType !== undefined || VINYL_PATTERN.test(text)
  return {
    count: Number(MEDIUM_COUNT_PATTERN.exec(text)?.[1] ?? 1),
    discType: discType ?? null,
    isVinyl,
    isOtherMedium: !isVinyl && OTHER_MEDIUM_PATTERN.test(text),
    isAlbum: /\balbum\b/.test(text) || DISC_TYPE_PATTERNS.LP.test(text)
  }
}

/** Splits a free-text `format` such as `2xLP, Album + CD` into its media. Accepts null. */
export function parseFormat (format) {
  if (format === null) return []
  return normalizeText(format).split('+').map(parseMedium)
}

/** Returns the minutes of one side: `minutesPerPlay` over two sides a vinyl disc, at least 1. */
export function getSideMinutes ({ format, minutesPerPlay }) {
  const discCount = parseFormat(format)
    .filter((medium) => medium.isVinyl)
    .reduce((total, medium) => total + medium.count, 0)
  const sideCount = Math.max(1, discCount) * SIDES_PER_DISC
  return Math.max(1, Math.round(minutesPerPlay / sideCount))
}
