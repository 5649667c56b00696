import { formatNumber } from '#src/domain/display-format.js'
import { createPastTimestampSchema, NAME_MAX_LENGTH } from '#src/domain/field-schemas.js'

import { getCellParsers } from './cell-parsers.js'
import { APPEND_FIELD, FIELD_LABELS } from './column-fields.js'
import { createExcerpt, truncateText } from './truncate-text.js'

const NAME_FIELDS = ['title', 'artist']
const EMPTY_RESULT = { success: true, data: null }

/** Memoises a function of one primitive. Years, grades, labels and formats repeat in a file. */
export function memoizeByValue (compute) {
  const results = new Map()
  return (value) => {
    if (!results.has(value)) results.set(value, compute(value))
    return results.get(value)
  }
}

export function formatNoteLine ({ label, cell }) {
  return label === null ? cell : `${label}: ${cell}`
}

export function describeCell ({ label, cell }) {
  return `${label ?? 'Text'} “${createExcerpt(cell)}”`
}

export function describeTruncation ({ label, maxLength }) {
  return `${label} shortened to ${formatNumber(maxLength)} characters`
}

function createCellValidator ({ schema, parseCell = (cell) => cell }) {
  return memoizeByValue((cell) => {
    const input = parseCell(cell)
    return input === '' ? EMPTY_RESULT : schema.safeParse(input)
  })
}

/**
 * Returns a function from a row's cells to `{ values, invalidCells, appendedCells }`.
 * - `values` holds the output of `fieldSchemas[field]` for each assigned, non-empty, valid cell.
 * - `invalidCells` holds `{ label, cell, isTruncated }`. `isTruncated` marks a title or an artist,
 *   whose start is in `values`.
 * - `appendedCells` holds `{ label, cell }` for the APPEND_FIELD columns.
 */
export function createRowReader ({ table, options, fieldSchemas, now }) {
  const schemas = { ...fieldSchemas, createdAt: createPastTimestampSchema({ now }) }
  const cellParsers = getCellParsers(table.source)
  const columns = table.columns.map((column, index) => ({
    ...column,
    field: options.columnFields[index]
  }))
  const appendedColumns = columns.filter(({ field }) => field === APPEND_FIELD)
  const fieldColumns = columns
    .filter(({ field }) => field in schemas)
    .map(({ field, cellIndex }) => ({
      field,
      cellIndex,
      label: FIELD_LABELS[options.destination][field],
      validateCell: createCellValidator({ schema: schemas[field], parseCell: cellParsers[field] })
    }))

  return function readRow (cells) {
    const values = {}
    const invalidCells = []
    for (const { field, cellIndex, label, validateCell } of fieldColumns) {
      const cell = cells[cellIndex]
      if (!cell) continue
      const result = validateCell(cell)
      if (result.success) {
        values[field] = result.data
        continue
      }
      const isTruncated = NAME_FIELDS.includes(field)
      if (isTruncated) values[field] = truncateText({ text: cell, maxLength: NAME_MAX_LENGTH })
      invalidCells.push({ label, cell, isTruncated })
    }

    const appendedCells = appendedColumns
      .map(({ name, cellIndex }) => ({ label: name, cell: cells[cellIndex] }))
      .filter(({ cell }) => cell)
    return { values, invalidCells, appendedCells }
  }
}
