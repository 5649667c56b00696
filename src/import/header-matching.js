import { parseFormat } from '#src/domain/record-format.js'
import { normalizeText, removePunctuation } from '#src/domain/text.js'

import { parseYear } from './date-parsers.js'
import { parseGrade } from './grade-spellings.js'
import { AMBIGUOUS_HEADER_NAMES, HEADER_NAMES } from './header-names.js'

const CONNECTING_WORD_PATTERN = /[\s_](?:of|de|del|der|do|da|du|la)(?=[\s_])/g
const BRACKETED_SUFFIX_PATTERN = /[([][^([]*[)\]]$/
// Added to the rank of an inexact match, so that every exact match precedes it.
const INEXACT_RANK_OFFSET = 1000

const CELL_PREDICATES = {
  mediaGrade: (cell) => parseGrade(cell) !== undefined,
  sleeveGrade: (cell) => parseGrade(cell) !== undefined,
  format: (cell) => parseFormat(cell).some((medium) => medium.isVinyl || medium.isOtherMedium),
  year: (cell) => parseYear(cell) !== undefined
}

/** Returns a key that is equal for every spelling of the column name `name`. */
export function getHeaderKey (name) {
  return removePunctuation(normalizeText(name).replace(CONNECTING_WORD_PATTERN, ''))
}

function indexHeaderNames () {
  const matchesByKey = new Map()
  for (const [field, names] of Object.entries(HEADER_NAMES)) {
    names.forEach((name, rank) => {
      const reversedName = name.split(/[ /]/).reverse().join(' ')
      matchesByKey.set(getHeaderKey(name), { field, rank })
      matchesByKey.set(getHeaderKey(reversedName), { field, rank })
    })
  }
  return matchesByKey
}

const MATCHES_BY_KEY = indexHeaderNames()

/** Returns `{ field, rank }` for the column name `name`, or undefined. The lowest rank is best. */
export function matchHeaderName (name) {
  const exactMatch = MATCHES_BY_KEY.get(getHeaderKey(name))
  if (exactMatch !== undefined || !BRACKETED_SUFFIX_PATTERN.test(name)) return exactMatch
  const match = MATCHES_BY_KEY.get(getHeaderKey(name.replace(BRACKETED_SUFFIX_PATTERN, '')))
  return match && { field: match.field, rank: match.rank + INEXACT_RANK_OFFSET }
}

/** Like `matchHeaderName`, but resolves an ambiguous `name` from the majority of `sampleCells`. */
export function matchColumn ({ name, sampleCells }) {
  if (name === null) return undefined
  const key = getHeaderKey(name)
  const field = Object.keys(AMBIGUOUS_HEADER_NAMES).find((candidate) =>
    AMBIGUOUS_HEADER_NAMES[candidate].map(getHeaderKey).includes(key) &&
    sampleCells.filter(CELL_PREDICATES[candidate]).length > sampleCells.length / 2
  )
  return field === undefined ? matchHeaderName(name) : { field, rank: INEXACT_RANK_OFFSET }
}
