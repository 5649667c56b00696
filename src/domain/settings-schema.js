import { z } from 'zod'

import { createOptionalSchema, minutesSchema, timestampSchema } from './field-schemas.js'

export const SHELF_SORTS = ['artist', 'title', 'year', 'recentlyAdded', 'recentlyPlayed']

export const DEFAULT_SETTINGS = {
  defaultMinutesPerPlay: 40,
  lastExportedAt: null,
  shelfSort: 'artist',
  shelfView: 'grid'
}

export const settingsSchema = z.object({
  defaultMinutesPerPlay: minutesSchema,
  lastExportedAt: createOptionalSchema(timestampSchema),
  shelfSort: z.enum(SHELF_SORTS).default(DEFAULT_SETTINGS.shelfSort),
  shelfView: z.enum(['grid', 'list']).default(DEFAULT_SETTINGS.shelfView)
})
