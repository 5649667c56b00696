import { weakMapMemoize } from '@reduxjs/toolkit'
import dayjs from 'dayjs'

import { getCalendarDate } from '#src/domain/calendar.js'
import { NAME_MAX_LENGTH, timestampSchema } from '#src/domain/field-schemas.js'
import { memoizeByValue } from '#src/domain/memoize.js'

import { getCellParser } from './cell-parsers.js'
import { APPEND_FIELD, FIELD_LABELS, REQUIRED_FIELDS } from './column-fields.js'
import { truncateText } from './row-text.js'

/** Accepts times up to the end of the day after `today`, for a file from another time zone. */
const getCreatedAtSchema = memoizeByValue((today) => {
  const maxTimestamp = dayjs(today).add(2, 'day').toISOString()
  return timestampSchema.refine((timestamp) => timestamp < maxTimestamp)
})

/**
 * Years, grades, labels and formats repeat in a file, and every cell repeats when the plan is
 * recalculated. Results are therefore cached, for as long as `table` is referenced.
 */
const getCellValidator = weakMapMemoize((table, field, schema) => {
  const parseCell = getCellParser({ source: table.source, field })
  return memoizeByValue((cell) => {
    const input = parseCell(cell)
    return input === '' ? null : schema.safeParse(input)
  })
})

/**
 * Returns a function from a row's cells to `{ values, invalidCells, appendedCells }`.
 * - `values` holds the output of `fieldSchemas[field]` for each assigned, non-empty, valid cell.
 * - `invalidCells` holds `{ label, cell, isTruncated }`. `isTruncated` marks a title or an artist,
 *   whose start is in `values`.
 * - `appendedCells` holds `{ label, cell }` for the APPEND_FIELD columns.
 */
export function createRowReader ({ table, options, fieldSchemas, now }) {
  const schemas = { ...fieldSchemas, createdAt: getCreatedAtSchema(getCalendarDate(now)) }
  const importedAt = now.toISOString()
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
      validateCell: getCellValidator(table, field, schemas[field])
    }))

  return function readRow (cells) {
    const values = {}
    const invalidCells = []
    for (const { field, cellIndex, label, validateCell } of fieldColumns) {
      const cell = cells[cellIndex]
      const result = cell ? validateCell(cell) : null
      if (result === null) continue
      if (result.success) {
        values[field] = result.data
        continue
      }
      const isTruncated = REQUIRED_FIELDS.includes(field)
      if (isTruncated) values[field] = truncateText({ text: cell, maxLength: NAME_MAX_LENGTH })
      invalidCells.push({ label, cell, isTruncated })
    }
    if (values.createdAt > importedAt) values.createdAt = importedAt

    const appendedCells = appendedColumns
      .map(({ name, cellIndex }) => ({ label: name, cell: cells[cellIndex] }))
      .filter(({ cell }) => cell)
    return { values, invalidCells, appendedCells }
  }
}
