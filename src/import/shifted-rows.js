// An unquoted delimiter inside a cell, as in `Roe, Marr & Lane`, shifts the row's later cells.

import { countFilledCells } from './csv-header.js'

function getFilledWidth (cells) {
  return cells.findLastIndex(Boolean) + 1
}

function getMinimum (values) {
  return values.reduce((minimum, value) => Math.min(minimum, value), values[0] ?? 0)
}

function getMedian (values) {
  return Uint32Array.from(values).sort()[Math.floor(values.length / 2)] ?? 0
}

/**
 * Returns `{ width, filledWidth }`: the cell count of a regular row, with and without its trailing
 * empty cells. Both extend beyond the header where every row does.
 */
export function measureTable ({ headerCells, dataRows }) {
  // A row with one cell is a heading or a footer, and says nothing about the columns.
  const cellRows = dataRows.filter((row) => countFilledCells(row) > 1).map((row) => row.cells)
  const widths = cellRows.map((cells) => cells.length)
  if (headerCells.length === 0) {
    const width = getMedian(widths)
    return { width, filledWidth: width }
  }
  return {
    width: Math.max(headerCells.length, getMinimum(widths)),
    filledWidth: Math.max(getFilledWidth(headerCells), getMinimum(cellRows.map(getFilledWidth)))
  }
}

/** A space follows a comma in prose, whereas a file pads all of its delimiters or none. */
function hasMixedPadding (rawCells) {
  const laterCells = rawCells.slice(1).filter((cell) => cell.trim() !== '')
  const paddedCount = laterCells.filter((cell) => cell.startsWith(' ')).length
  return paddedCount > 0 && paddedCount < laterCells.length
}

/**
 * A row that is only longer may just end with a delimiter, and one that is only filled further may
 * have a remark in an unnamed column. Their padding decides.
 */
export function isRowShifted ({ row: { cells, rawCells }, tableWidths }) {
  const isLonger = cells.length > tableWidths.width
  const isFilledFurther = getFilledWidth(cells) > tableWidths.filledWidth
  if (isLonger && isFilledFurther) return true
  return (isLonger || isFilledFurther) && hasMixedPadding(rawCells)
}
