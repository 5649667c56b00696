// Maps the persisted state slices to storage keys.

import { z } from 'zod'

import { settingsSchema } from '#src/domain/settings-schema.js'
import { stylusSchema } from '#src/domain/stylus-schema.js'
import { wantItemSchema } from '#src/domain/want-item-schema.js'

export const SCHEMA_VERSION = 1
export const SCHEMA_VERSION_KEY = 'schemaVersion'

/** AsyncStorage binds one SQL variable a key, and older Android versions allow 999. */
export const MAX_BATCH_SIZE = 500

const entitlementSchema = z.object({
  isPro: z.boolean(),
  productId: z.string().nullable(),
  expiresAt: z.string().nullable(),
  checkedAt: z.string().nullable()
})

/** Checks the structure only: the full schemas would add seconds to a launch with 50,000 plays. */
function parseRecordDocument (value) {
  const { record, plays, cleanings } = value
  const isValid =
    typeof record.id === 'string' &&
    typeof record.title === 'string' &&
    typeof record.artist === 'string' &&
    record.deletedAt !== undefined &&
    plays.every((play) => typeof play.playedAt === 'string' && play.minutes > 0) &&
    cleanings.every((cleaning) => typeof cleaning.cleanedAt === 'string')
  if (!isValid) throw new TypeError('Stored value is not a record document')
  // Immer does not descend into a frozen object, so hydration skips freezing every play.
  return Object.freeze(value)
}

/** Slices stored whole, under a key equal to `sliceName`. */
export const SINGLE_KEY_SLICES = [
  { sliceName: 'settings', parseValue: settingsSchema.parse },
  { sliceName: 'entitlement', parseValue: entitlementSchema.parse }
]

/** Slices stored as one key an entity. In write order: a stylus precedes the plays that name it. */
export const ENTITY_SLICES = [
  {
    sliceName: 'styluses',
    keyPrefix: 'stylus:',
    getEntities: Object.values,
    getId: (stylus) => stylus.id,
    parseValue: stylusSchema.parse
  },
  {
    sliceName: 'recordDocuments',
    keyPrefix: 'record:',
    getEntities: (slice) => slice.documents,
    getId: (recordDocument) => recordDocument.record.id,
    parseValue: parseRecordDocument
  },
  {
    sliceName: 'wantItems',
    keyPrefix: 'wantItem:',
    getEntities: Object.values,
    getId: (wantItem) => wantItem.id,
    parseValue: wantItemSchema.parse
  }
]
