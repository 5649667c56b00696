import { z } from 'zod'

import { NAME_MAX_LENGTH } from '#src/domain/field-schemas.js'
import { memoizeByValue } from '#src/domain/memoize.js'
import { createRecordFieldsSchema, NOTES_MAX_LENGTH } from '#src/domain/record-schema.js'

import { estimatePlayMinutes } from './play-minutes.js'
import { createRowReader } from './row-reader.js'
import { describeCell, describeTruncation, formatNoteLine, truncateText } from './row-text.js'

/** Memoised because the row reader caches its results by schema. */
const getFieldSchemas = memoizeByValue((currentYear) => ({
  ...createRecordFieldsSchema({ now: new Date(currentYear, 0) }).shape,
  // The length is limited once the other cells are appended.
  notes: z.string()
}))

function describeInvalidCell ({ label, cell, isTruncated }) {
  if (!isTruncated) return `${describeCell({ label, cell })} moved to notes`
  return `${describeTruncation({ label, maxLength: NAME_MAX_LENGTH })}, with the full text in notes`
}

/** Returns a function from a row's cells to `{ fields, createdAt, format, adjustments }`. */
export function createRecordConverter ({ table, options, collection, now }) {
  const fieldSchemas = getFieldSchemas(now.getFullYear())
  const emptyFields = Object.fromEntries(Object.keys(fieldSchemas).map((field) => [field, null]))
  const readRow = createRowReader({ table, options, fieldSchemas, now })
  const { defaultMinutesPerPlay } = collection.settings
  const getFormatMinutes = memoizeByValue(
    (format) => estimatePlayMinutes({ format, defaultMinutesPerPlay })
  )

  return function convertRow (cells) {
    const { values: { createdAt, ...values }, invalidCells, appendedCells } = readRow(cells)
    const fields = { ...emptyFields, ...values }
    fields.minutesPerPlay ??= getFormatMinutes(fields.format)

    const adjustments = invalidCells.map(describeInvalidCell)
    const addedLines = [...invalidCells, ...appendedCells].map(formatNoteLine)
    fields.notes = [fields.notes, ...addedLines].filter(Boolean).join('\n') || null
    if (fields.notes?.length > NOTES_MAX_LENGTH) {
      fields.notes = truncateText({ text: fields.notes, maxLength: NOTES_MAX_LENGTH })
      adjustments.push(describeTruncation({ label: 'Notes', maxLength: NOTES_MAX_LENGTH }))
    }
    return { fields, createdAt, format: fields.format, adjustments }
  }
}
