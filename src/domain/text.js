const NON_ASCII_PATTERN = /[\u0080-\uffff]/
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g
// Whitespace, ASCII and Latin-1 symbols, general punctuation and CJK punctuation.
const PUNCTUATION_PATTERN = /[\s!-/:-@[-`{-~\u00a1-\u00bf\u2000-\u206f\u2212\u3000-\u3003\u30fb]/g

// Characters that Unicode normalisation leaves without a plain equivalent.
const PLAIN_EQUIVALENTS = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '‐': '-',
  '–': '-',
  '—': '-'
}
const REPLACEABLE_PATTERN = new RegExp(`[${Object.keys(PLAIN_EQUIVALENTS).join('')}]`, 'g')

/** Returns `text` in lower case, without accents or typographic quotes and dashes. */
export function normalizeText (text) {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase()
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(REPLACEABLE_PATTERN, (character) => PLAIN_EQUIVALENTS[character])
}

/** Returns `text` without whitespace or punctuation. */
export function removePunctuation (text) {
  return text.replace(PUNCTUATION_PATTERN, '')
}

/** Orders two strings by code unit, or two numbers. ISO timestamps order chronologically. */
export function compareValues (first, second) {
  if (first === second) return 0
  return first < second ? -1 : 1
}
