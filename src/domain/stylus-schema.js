import { z } from 'zod'

import {
  calendarDateSchema,
  createIntegerSchema,
  createNameSchema,
  createNumericSchema,
  createOptionalSchema,
  idSchema
} from './field-schemas.js'

export const DEFAULT_CLEAN_THRESHOLD_PLAYS = 10
const MAX_CLEAN_THRESHOLD_PLAYS = 1000
const MAX_HOURS = 5000

const RATED_HOURS_MESSAGE = `Enter a rated life from 1 to ${MAX_HOURS} hours`
const INITIAL_HOURS_MESSAGE = `Enter hours from 0 to ${MAX_HOURS}`

const ratedHoursSchema = z
  .number(RATED_HOURS_MESSAGE)
  .positive({ error: 'Rated life must be more than zero', abort: true })
  .min(1, RATED_HOURS_MESSAGE)
  .max(MAX_HOURS, RATED_HOURS_MESSAGE)

const initialHoursSchema = z
  .number(INITIAL_HOURS_MESSAGE)
  .min(0, INITIAL_HOURS_MESSAGE)
  .max(MAX_HOURS, INITIAL_HOURS_MESSAGE)
  .nullable()
  .transform((hours) => hours ?? 0)

/** The fields of a stylus that the user enters. */
export const stylusFieldsSchema = z.object({
  name: createNameSchema('Enter a name'),
  ratedHours: createNumericSchema(ratedHoursSchema),
  initialHours: createNumericSchema(initialHoursSchema).default(0),
  installedAt: calendarDateSchema,
  cleanThresholdPlays: createIntegerSchema({
    min: 1,
    max: MAX_CLEAN_THRESHOLD_PLAYS,
    message: `Enter a whole number from 1 to ${MAX_CLEAN_THRESHOLD_PLAYS}`
  }),
  active: z.boolean()
})

export const stylusSchema = stylusFieldsSchema.extend({
  id: idSchema,
  retiredAt: createOptionalSchema(calendarDateSchema)
})

/** The form's schema. A stylus that stays retired cannot be installed after `retiredAt`. */
export function createEditedStylusSchema ({ retiredAt }) {
  return stylusFieldsSchema.refine(
    ({ active, installedAt }) => active || retiredAt === null || installedAt <= retiredAt,
    { path: ['installedAt'], error: 'Choose a date before this stylus was retired' }
  )
}
