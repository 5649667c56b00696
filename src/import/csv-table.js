import { formatNumber } from '#src/domain/display-format.js'
import { unescapeFormula } from '#src/export/formula-escape.js'

import { countFilledCells, splitHeader } from './csv-header.js'
import { assertRowCount, parseCsvRows } from './csv-rows.js'
import { assertImportableHeader, identifySource } from './csv-sources.js'
import { ImportError } from './import-error.js'

const SAMPLE_CELL_COUNT = 3
const MIN_COLUMN_COUNT = 2

/** An app writes every cell of every row, so a short, unterminated last row is a truncation. */
function assertLastRowComplete ({ text, headerCells, dataRows }) {
  const shortRow = dataRows.find(({ cells }) => cells.length < headerCells.length)
  if (shortRow !== dataRows.at(-1) || text.endsWith('\n') || text.endsWith('\r')) return
  throw new ImportError(
    `This file is cut short in row ${formatNumber(shortRow.rowNumber)}. ` +
    'Export or download it again, then choose the new file.'
  )
}

/** Returns the number of cells that a row may have without its cells counting as shifted. */
function getTableWidth ({ headerCells, dataRows }) {
  // A row with one cell is a heading or a footer, and says nothing about the columns.
  const widths = dataRows.filter((row) => countFilledCells(row) > 1).map((row) => row.cells.length)
  widths.sort((first, second) => first - second)
  if (headerCells.length > 0) return Math.max(headerCells.length, widths[0] ?? 0)
  const medianWidth = widths[Math.floor(widths.length / 2)]
  return medianWidth ?? 0
}

function getSampleCells ({ rows, cellIndex }) {
  const sampleCells = []
  for (const { cells, hasExtraCells } of rows) {
    if (cells[cellIndex] && !hasExtraCells) sampleCells.push(cells[cellIndex])
    if (sampleCells.length === SAMPLE_CELL_COUNT) break
  }
  return sampleCells
}

/** Omits spacer columns, which have neither a name nor a value. */
function createColumns ({ headerCells, rows, width }) {
  const columns = Array.from({ length: width }, (_, cellIndex) => ({
    name: headerCells[cellIndex] || null,
    sampleCells: getSampleCells({ rows, cellIndex }),
    cellIndex
  }))
  return columns.filter(({ name, sampleCells }) => name !== null || sampleCells.length > 0)
}

function normalizeNewlines (cell) {
  return cell.includes('\r') ? cell.replace(/\r\n?/g, '\n') : cell
}

function createRows ({ source, headerCells, dataRows, width }) {
  const decodeCell = source === 'sidecount' ? unescapeFormula : normalizeNewlines
  // When every line ends with a delimiter, a shifted cell lands under the header's empty last cell.
  const namedWidth = headerCells.findLastIndex(Boolean) + 1 || width
  return dataRows.map(({ rowNumber, cells }) => ({
    rowNumber,
    cells: cells.map(decodeCell),
    hasExtraCells: cells.length > width && cells.slice(namedWidth).some(Boolean)
  }))
}

/**
 * Returns `{ source, columns, rows }`. A column is `{ name, sampleCells, cellIndex }` and a row is
 * `{ rowNumber, cells, hasExtraCells }`. Throws ImportError when `text` holds no usable table.
 */
export function parseCsvTable (text) {
  const fileRows = parseCsvRows(text)
  const { headerCells, dataRows } = splitHeader(fileRows)
  // The styluses and settings files name no record field, so their header may not be found.
  assertImportableHeader(headerCells.length > 0 ? headerCells : fileRows[0]?.cells ?? [])
  assertRowCount(dataRows.length)
  if (dataRows.length === 0) {
    throw new ImportError('This file has no rows to import. Choose one that lists your records.')
  }

  const { source } = identifySource(headerCells)
  if (source !== 'spreadsheet') assertLastRowComplete({ text, headerCells, dataRows })

  const width = getTableWidth({ headerCells, dataRows })
  const rows = createRows({ source, headerCells, dataRows, width })
  const columns = createColumns({ headerCells, rows, width })
  if (columns.length < MIN_COLUMN_COUNT) {
    throw new ImportError(
      'This file has only one column. Put the artist and the title in separate columns, ' +
      'then save it as "CSV UTF-8".'
    )
  }
  return { source, columns, rows }
}
