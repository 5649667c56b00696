/**
 * Matches a cell that a spreadsheet would evaluate. It also matches such a cell behind apostrophes,
 * so that `=A` and `'=A` stay distinct once escaped, while `'Round Midnight` needs no escape.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r＝＋－＠]/

/** Removes the apostrophe that the CSV export puts before a FORMULA_PATTERN match. */
export function unescapeFormula (cell) {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell
}
