import { GRADE_NAMES } from '#src/domain/grades.js'
import { normalizeText } from '#src/domain/text.js'

// Spellings besides each grade's abbreviation and its name in GRADE_NAMES. Grades of other scales
// (EX, VG++, VG-) are absent on purpose: they have no exact equivalent.
const GRADE_SPELLINGS = {
  M: [],
  NM: ['M-', 'Mint-', 'Mint Minus', 'NM or M-', 'NM/M-', 'Nr Mint'],
  'VG+': ['Very Good+', 'VG Plus'],
  VG: ['V Good'],
  'G+': ['Good+', 'G Plus'],
  G: [],
  F: [],
  P: [],
  Generic: ['Generic Cover', 'Plain', 'Plain Sleeve', 'Company Sleeve'],
  None: ['No Cover', 'No Jacket']
}

// A hyphen is significant only at the end of a word, as in "M-".
const SEPARATOR_PATTERN = /[\s._]|-(?=[a-z])/g
const BRACKETED_TEXT_PATTERN = /^[^()]*\(([^()]+)\)$/

function getSpellingKey (spelling) {
  return normalizeText(spelling).replace(SEPARATOR_PATTERN, '')
}

const GRADES_BY_KEY = new Map(
  Object.entries(GRADE_SPELLINGS).flatMap(([grade, spellings]) =>
    [grade, GRADE_NAMES[grade], ...spellings].map((spelling) => [getSpellingKey(spelling), grade])
  )
)

/** Returns the grade that `cell` spells, or undefined. An abbreviation in brackets wins. */
export function parseGrade (cell) {
  const spelling = BRACKETED_TEXT_PATTERN.exec(cell)?.[1] ?? cell
  return GRADES_BY_KEY.get(getSpellingKey(spelling))
}
