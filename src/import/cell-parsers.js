// Converts a cell into the input of its field's schema. A cell that a parser does not recognise is
// passed on unchanged, so the schema alone decides what is valid.

import { parseTimestamp, parseYear } from './date-parsers.js'
import { parseGrade } from './grade-spellings.js'
import { parseLength } from './play-minutes.js'
import { parseAmount } from './price-parsers.js'

const PLACEHOLDER_PATTERN = /^(?:\[?none\]?|#?n\/a|null|nan|unknown|not graded|ungraded|[-–—?]+)$/i
// Year 0, date 0000-00-00 or length 0:00.
const ZERO_PATTERN = /^0[0\s:.-]*$/
// Discogs numbers the artists and labels that share a name: "Nirvana (2)".
const DISAMBIGUATION_PATTERN = / \(\d{1,3}\)/g
const IRREGULAR_SPACE_PATTERN = /\s{2,}|[^\S ]/g
// The two ways to make a spreadsheet keep digits as text: ="0123" and '0123.
const TEXT_GUARD_PATTERN = /^="(.*)"$|^'(\d+)$/
const DISCOGS_DEFAULT_FOLDER = 'uncategorized'

export function isPlaceholder (cell) {
  return PLACEHOLDER_PATTERN.test(cell)
}

function collapseSpaces (cell) {
  return cell.replace(IRREGULAR_SPACE_PATTERN, ' ')
}

function removeDisambiguation (cell) {
  return collapseSpaces(cell).replace(DISAMBIGUATION_PATTERN, '')
}

function removeTextGuard (cell) {
  return cell.replace(TEXT_GUARD_PATTERN, '$1$2')
}

function removePlaceholder (cell) {
  return isPlaceholder(cell) ? '' : cell
}

/** Discogs lists one label and one catalogue number a credit, with repeats and "none". */
function deduplicateList (cell) {
  if (!cell.includes(', ')) return removePlaceholder(cell)
  const items = cell.split(', ').map((item) => item.trim())
  return [...new Set(items)].filter((item) => !isPlaceholder(item)).join(', ')
}

function createValueParser (parseValue) {
  return (cell) => parseValue(cell) ?? removePlaceholder(cell)
}

function createNonZeroValueParser (parseValue) {
  return createValueParser((cell) => ZERO_PATTERN.test(cell) ? '' : parseValue(cell))
}

/** These leave every value that our export writes unchanged, so they apply to every source. */
const VALUE_PARSERS = {
  year: createNonZeroValueParser(parseYear),
  barcode: (cell) => removePlaceholder(removeTextGuard(cell)),
  mediaGrade: (cell) => isPlaceholder(cell) ? '' : parseGrade(cell) ?? cell,
  sleeveGrade: createValueParser(parseGrade),
  minutesPerPlay: createNonZeroValueParser(parseLength),
  targetPrice: (cell) => parseAmount(removePlaceholder(cell)),
  createdAt: createNonZeroValueParser(parseTimestamp)
}

const TEXT_CLEANERS = {
  title: collapseSpaces,
  artist: removeDisambiguation,
  label: (cell) => deduplicateList(removeDisambiguation(cell)),
  catalogNumber: (cell) => deduplicateList(collapseSpaces(removeTextGuard(cell))),
  matrix: removePlaceholder,
  format: (cell) => removePlaceholder(collapseSpaces(cell)),
  location: (cell) => cell.toLowerCase() === DISCOGS_DEFAULT_FOLDER ? '' : removePlaceholder(cell)
}

/** Returns the parser for the cells of `field` in a table from `source`. '' means no value. */
export function getCellParser ({ source, field }) {
  const parsers = source === 'sidecount' ? VALUE_PARSERS : { ...VALUE_PARSERS, ...TEXT_CLEANERS }
  return parsers[field] ?? ((cell) => cell)
}
