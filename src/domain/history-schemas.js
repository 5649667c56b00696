import { z } from 'zod'

import {
  createOptionalSchema,
  createPastTimestampSchema,
  idSchema,
  minutesSchema,
  timestampSchema
} from './field-schemas.js'

export const playSchema = z.object({
  id: idSchema,
  recordId: idSchema,
  stylusId: createOptionalSchema(idSchema),
  playedAt: timestampSchema,
  minutes: minutesSchema
})

export const cleaningSchema = z.object({
  id: idSchema,
  recordId: idSchema,
  cleanedAt: timestampSchema
})

/** An edited play, whose time may not be after `now`. */
export function createEditedPlaySchema ({ now }) {
  return playSchema.extend({ playedAt: createPastTimestampSchema({ now }) })
}

/** An edited cleaning, whose time may not be after `now`. */
export function createEditedCleaningSchema ({ now }) {
  return cleaningSchema.extend({ cleanedAt: createPastTimestampSchema({ now }) })
}
