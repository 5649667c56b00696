import { z } from 'zod'

import {
  createNameSchema,
  createNumericSchema,
  createOptionalSchema,
  createOptionalTextSchema,
  idSchema,
  timestampSchema
} from './field-schemas.js'

const MAX_TARGET_PRICE = 999_999_999
const CURRENCY_MESSAGE = 'Enter a three-letter code, such as GBP'

const targetPriceSchema = z
  .number('Enter a price such as 12.50 or 1200')
  .min(0, 'Target price must be zero or more')
  .max(MAX_TARGET_PRICE, 'Enter a price of nine digits or fewer')

/** The fields of a want item that the user enters. */
export const wantItemFieldsSchema = z.object({
  title: createNameSchema('Enter a title'),
  artist: createNameSchema('Enter an artist'),
  formatNote: createOptionalTextSchema(),
  targetPrice: createOptionalSchema(createNumericSchema(targetPriceSchema)),
  currency: z.string(CURRENCY_MESSAGE).trim().toUpperCase().regex(/^[A-Z]{3}$/, CURRENCY_MESSAGE)
})

export const wantItemSchema = wantItemFieldsSchema.extend({
  id: idSchema,
  createdAt: timestampSchema
})
