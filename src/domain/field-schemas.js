// Field schemas accept both a form's text and a stored value, and output the stored value.

import { z } from 'zod'

import { formatNumber } from './display-format.js'

export const NAME_MAX_LENGTH = 200
export const TEXT_MAX_LENGTH = 500
export const MAX_MINUTES_PER_PLAY = 120

// At most two decimals, so that "1,000" is rejected instead of being read as 1.
const DECIMAL_PATTERN = /^-?(\d+[.,]?|\d*[.,]\d{1,2})$/

function trimToNull (value) {
  if (typeof value !== 'string') return value ?? null
  return value.trim() || null
}

function parseDecimal (value) {
  const trimmedValue = trimToNull(value)
  const isDecimalText = typeof trimmedValue === 'string' && DECIMAL_PATTERN.test(trimmedValue)
  return isDecimalText ? Number(trimmedValue.replace(',', '.')) : trimmedValue
}

function createLengthMessage (maxLength) {
  return `Use ${formatNumber(maxLength)} characters or fewer`
}

export function createNameSchema (requiredMessage) {
  return z
    .string(requiredMessage)
    .trim()
    .min(1, requiredMessage)
    .max(NAME_MAX_LENGTH, createLengthMessage(NAME_MAX_LENGTH))
}

/** Wraps `schema` so that undefined, null and blank text all output null. */
export function createOptionalSchema (schema) {
  return z.preprocess(trimToNull, schema.nullable()).default(null)
}

export function createOptionalTextSchema (maxLength = TEXT_MAX_LENGTH) {
  return createOptionalSchema(z.string().max(maxLength, createLengthMessage(maxLength)))
}

/** Wraps `schema` so that it accepts text with either decimal separator. Blank text is null. */
export function createNumericSchema (schema) {
  return z.preprocess(parseDecimal, schema)
}

export function createIntegerSchema ({ min, max, message }) {
  return createNumericSchema(z.int(message).min(min, message).max(max, message))
}

export const idSchema = z.guid()

/** Outputs UTC with milliseconds, so that timestamps compare as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((timestamp) => new Date(timestamp).toISOString())

export function createPastTimestampSchema ({ now }) {
  return timestampSchema.refine(
    (timestamp) => timestamp <= now.toISOString(),
    'Choose a time that is not in the future'
  )
}

/** `YYYY-MM-DD`, with no time zone. */
export const calendarDateSchema = z.iso.date()

export const minutesSchema = createIntegerSchema({
  min: 1,
  max: MAX_MINUTES_PER_PLAY,
  message: `Enter whole minutes from 1 to ${MAX_MINUTES_PER_PLAY}`
})
