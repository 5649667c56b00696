import { formatNumber } from '#src/domain/display-format.js'
import { unescapeFormula } from '#src/export/formula-escape.js'

import { splitHeader } from './csv-header.js'
import { assertRowCount, parseCsvRows } from './csv-rows.js'
import { assertImportableHeader, identifySource } from './csv-sources.js'
import { ImportError } from './import-error.js'
import { isRowShifted, measureTable } from './shifted-rows.js'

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

function createRows ({ source, dataRows, tableWidths }) {
  const decodeCell = source === 'sidecount' ? unescapeFormula : normalizeNewlines
  return dataRows.map((row) => ({
    rowNumber: row.rowNumber,
    cells: row.cells.map(decodeCell),
    hasExtraCells: isRowShifted({ row, tableWidths })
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

  const tableWidths = measureTable({ headerCells, dataRows })
  const rows = createRows({ source, dataRows, tableWidths })
  const columns = createColumns({ headerCells, rows, width: tableWidths.width })
  if (columns.length < MIN_COLUMN_COUNT) {
    throw new ImportError(
      'This file has only one column. Put the artist and the title in separate columns, ' +
      'then save it as "CSV UTF-8".'
    )
  }
  return { source, columns, rows }
}
