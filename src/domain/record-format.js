import { normalizeText } from './text.js'

const SIDES_PER_DISC = 2

/** Matches a diameter with its unit, or as the whole text. */
function createSizePattern (inches) {
  return new RegExp(`(?<!\\d)${inches}\\s*(?:"|''|′′|-?\\s*in(?:ch)?\\b)|^${inches}$`)
}

const LP_PATTERN = /(?:\b|\d|\dx)d?lp(?:s|x\d+)?\b/

/** In order of precedence: a 10" LP is a 10", a 12" LP is an LP, and a 12" 45 is a 12". */
const DISC_TYPE_PATTERNS = [
  { discType: '7"', pattern: createSizePattern(7) },
  { discType: '10"', pattern: createSizePattern(10) },
  { discType: 'LP', pattern: LP_PATTERN },
  { discType: '12"', pattern: createSizePattern(12) },
  { discType: '7"', pattern: /^45(?:s|\s*rpm)?(?:,? single)?$/ }
]
const VINYL_PATTERN = /vin[iy]l|schallplatte|flexi|shellac|acetate|lathe/

// Full names, and the abbreviations in a Discogs export.
const OTHER_MEDIA = [
  'cd[rsv]?', 'hdcd', 'sacd', 'vcd', 'compact dis[ck]', 'dvd[ra]?', 'blu.?ray', 'laserdisc',
  'mini.?disc', 'md', '[ck]ass?ett?e[sn]?', 'cass', 'k7', 'mc', 'fita', 'tapes?',
  '[48].?tr(?:ac)?k', 'reel', 'dat', 'dcc', 'vhs', 'files?', 'digital', 'download', 'mp3', 'flac',
  'usb', 'memory stick', 'm/stick', 'floppy'
]
const OTHER_MEDIUM_PATTERN = new RegExp(`(?:\\b|\\d|\\dx)(?:${OTHER_MEDIA.join('|')})\\b`)

// "2xLP", "2 × Vinyl", "2LP", "Vinyl 2-LP" or "LP x2"
const MEDIUM_COUNT_PATTERN = /(?<!\d)([1-9]\d?)\s*[x×]|(?<![\d/⁄])([1-9])[\s-]*lp|[x×]\s*([1-9])\s*$/
const DOUBLE_PATTERN = /\b(?:double|doble|duplo|doppel)[\s-]*(?:lp|vin|album|\d)|\bdlp\b|\blp (?:doble|duplo)/
const TRIPLE_PATTERN = /\btripl[eo][\s-]*(?:lp|vin|album|\d)/

function parseMediumCount (text) {
  const match = MEDIUM_COUNT_PATTERN.exec(text)
  if (match !== null) return Number(match[1] ?? match[2] ?? match[3])
  if (DOUBLE_PATTERN.test(text)) return 2
  return TRIPLE_PATTERN.test(text) ? 3 : 1
}

function parseMedium (text) {
  const discType = DISC_TYPE_PATTERNS.find(({ pattern }) => pattern.test(text))?.discType ?? null
  const isVinyl = discType !== null || VINYL_PATTERN.test(text)
  return {
    count: parseMediumCount(text),
    discType,
    isVinyl,
    isOtherMedium: !isVinyl && OTHER_MEDIUM_PATTERN.test(text),
    isAlbum: /\balbum\b/.test(text) || LP_PATTERN.test(text)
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
