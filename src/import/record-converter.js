import { z } from 'zod'

import { NAME_MAX_LENGTH } from '#src/domain/field-schemas.js'
import { createRecordFieldsSchema, NOTES_MAX_LENGTH } from '#src/domain/record-schema.js'

import { estimatePlayMinutes } from './play-minutes.js'
import {
  createRowReader,
  describeCell,
  describeTruncation,
  formatNoteLine,
  memoizeByValue
} from './row-reader.js'
import { truncateText } from './truncate-text.js'

function describeInvalidCell ({ label, cell, isTruncated }) {
  if (!isTruncated) return `${describeCell({ label, cell })} moved to notes`
  return `${describeTruncation({ label, maxLength: NAME_MAX_LENGTH })}, with the full text in notes`
}

/** Returns a function from a row's cells to `{ fields, createdAt, format, adjustments }`. */
export function createRecordConverter ({ table, options, collection, now }) {
  // The length of the notes is limited below, once the other cells are appended.
  const fieldSchemas = { ...createRecordFieldsSchema({ now }).shape, notes: z.string() }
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
