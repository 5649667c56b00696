import { formatNumber } from '#src/domain/display-format.js'

import { isPlaceholder } from './cell-parsers.js'
import { includesRequiredFields } from './column-fields.js'
import { getHeaderKey, matchHeaderName } from './header-matching.js'
import { ImportError } from './import-error.js'

export const HEADER_SEARCH_ROW_COUNT = 50
const MIN_KNOWN_FIELD_COUNT = 3
const MIN_DATA_CELL_COUNT = 3

export function countFilledCells ({ cells }) {
  return cells.filter(Boolean).length
}

function getNamedField (cell) {
  return matchHeaderName(cell)?.field
}

/** Returns true when `cells` name the title and the artist, or any three fields. */
export function isKnownHeader (cells) {
  const fields = cells.map(getNamedField).filter(Boolean)
  return includesRequiredFields(fields) || new Set(fields).size >= MIN_KNOWN_FIELD_COUNT
}

/** Returns true when `name` is a field name that never recurs, or a word above only numbers. */
function isColumnName ({ name, cellsBelow }) {
  if (name === '' || isPlaceholder(name) || cellsBelow.length === 0) return false
  if (getNamedField(name) !== undefined) return !cellsBelow.includes(name)
  return cellsBelow.every((cell) => /^\d+$/.test(cell))
}

/** Returns the index of a header with mostly unknown names, as in another language, or -1. */
function findUnknownHeaderIndex (rows) {
  const index = rows.findIndex((row) => countFilledCells(row) > 1)
  if (index === -1 || rows[index].cells.some((cell) => /\d/.test(cell))) return -1
  const rowsBelow = rows.slice(index + 1)
  const hasColumnName = rows[index].cells.some((name, cellIndex) => {
    const cellsBelow = rowsBelow.map(({ cells }) => cells[cellIndex]).filter(Boolean)
    return isColumnName({ name, cellsBelow })
  })
  return hasColumnName ? index : -1
}

/** Distinguishes a data row from a title row, which is narrower or mostly empty. */
function isDataRow ({ row, headerCells }) {
  const minFilledCount = Math.min(MIN_DATA_CELL_COUNT, headerCells.length)
  const filledFields = headerCells.filter((name, index) => row.cells[index]).map(getNamedField)
  return row.cells.length >= headerCells.length &&
    countFilledCells(row) >= minFilledCount &&
    includesRequiredFields(filledFields)
}

/** Throws ImportError for a header whose columns differ, since the rows below would be misread. */
function isRepeatedHeader ({ row: { rowNumber, cells }, headerCells, headerKeys }) {
  // Rules out almost every data row by one cell.
  if (!headerKeys.has(getHeaderKey(cells.find(Boolean)))) return false

  const changedNames = cells.filter(
    (cell, index) => cell !== '' && getHeaderKey(cell) !== getHeaderKey(headerCells[index] ?? '')
  )
  if (changedNames.length === 0) return countFilledCells({ cells }) > 1
  if (!isKnownHeader(cells) || !changedNames.some((name) => getNamedField(name))) return false
  throw new ImportError(
    `Row ${formatNumber(rowNumber)} starts a second table with different columns. ` +
    'Save each table as its own file and import each one.'
  )
}

/**
 * Returns `{ headerCells, dataRows }`, without title rows or repeats of the header.
 * `headerCells` is empty when `rows` has no header.
 */
export function splitHeader (rows) {
  const knownIndex = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .findIndex(({ cells }) => isKnownHeader(cells))
  const headerIndex = knownIndex === -1 ? findUnknownHeaderIndex(rows) : knownIndex
  if (headerIndex === -1) return { headerCells: [], dataRows: rows }

  const headerCells = rows[headerIndex].cells
  const headerKeys = new Set(headerCells.map(getHeaderKey))
  // Sorting a whole sheet moves its header among the data.
  const startIndex = rows.findIndex(
    (row, index) => index === headerIndex || isDataRow({ row, headerCells })
  )
  const dataRows = rows
    .slice(startIndex)
    .filter((row) => !isRepeatedHeader({ row, headerCells, headerKeys }))
  return { headerCells, dataRows }
}
