import { z } from 'zod'

import { barcodeSchema } from '#src/domain/barcode.js'
import { createOptionalTextSchema } from '#src/domain/field-schemas.js'

const LUCENE_SPECIAL_PATTERN = /[+\-&|!(){}[\]^"~*?:\\/]/g

const SEARCH_FIELDS = { catalogNumber: 'catno', artist: 'artist', title: 'release' }

export const barcodeCriteriaSchema = z.object({ barcode: barcodeSchema })

export const textCriteriaSchema = z
  .object({
    catalogNumber: createOptionalTextSchema(),
    artist: createOptionalTextSchema(),
    title: createOptionalTextSchema()
  })
  .refine((criteria) => Object.values(criteria).some(Boolean), {
    path: ['catalogNumber'],
    error: 'Enter a catalogue number, or an artist and title'
  })

/** Returns the Lucene query for the output of either criteria schema. */
export function buildSearchQuery (criteria) {
  if (criteria.barcode) return `barcode:${criteria.barcode}`
  return Object.entries(SEARCH_FIELDS)
    .filter(([criterionName]) => criteria[criterionName])
    .map(([criterionName, searchField]) => {
      const escapedValue = criteria[criterionName].replace(LUCENE_SPECIAL_PATTERN, '\\$&')
      return `${searchField}:"${escapedValue}"`
    })
    .join(' AND ')
}
