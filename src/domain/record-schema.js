import { z } from 'zod'

import { barcodeSchema } from './barcode.js'
import {
  createIntegerSchema,
  createNameSchema,
  createOptionalSchema,
  createOptionalTextSchema,
  idSchema,
  minutesSchema,
  timestampSchema
} from './field-schemas.js'
import { MEDIA_GRADES, SLEEVE_GRADES } from './grades.js'

const MIN_YEAR = 1900
const MATRIX_MAX_LENGTH = 2000
export const NOTES_MAX_LENGTH = 10_000

/** The fields of a record that the user enters. `now` sets the latest valid year. */
export function createRecordFieldsSchema ({ now }) {
  const maxYear = now.getFullYear() + 1
  const yearSchema = createIntegerSchema({
    min: MIN_YEAR,
    max: maxYear,
    message: `Enter a year from ${MIN_YEAR} to ${maxYear}`
  })
  return z.object({
    title: createNameSchema('Enter a title'),
    artist: createNameSchema('Enter an artist'),
    year: createOptionalSchema(yearSchema),
    label: createOptionalTextSchema(),
    catalogNumber: createOptionalTextSchema(),
    barcode: createOptionalSchema(barcodeSchema),
    matrix: createOptionalTextSchema(MATRIX_MAX_LENGTH),
    mediaGrade: createOptionalSchema(z.enum(MEDIA_GRADES)),
    sleeveGrade: createOptionalSchema(z.enum(SLEEVE_GRADES)),
    format: createOptionalTextSchema(),
    minutesPerPlay: minutesSchema,
    location: createOptionalTextSchema(),
    notes: createOptionalTextSchema(NOTES_MAX_LENGTH),
    musicbrainzReleaseId: createOptionalTextSchema()
  })
}

/** A stored record. `lastCleanedAt` is derived from its cleanings and is not stored. */
export function createRecordSchema ({ now }) {
  return createRecordFieldsSchema({ now }).extend({
    id: idSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    deletedAt: createOptionalSchema(timestampSchema)
  })
}
