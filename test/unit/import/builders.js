import {
  createCleaning,
  createPlay,
  createRecordDocument,
  createStylus,
  createWantItem
} from '#src/domain/entities.js'
import { createRecordFieldsSchema } from '#src/domain/record-schema.js'
import { DEFAULT_SETTINGS } from '#src/domain/settings-schema.js'
import { stylusFieldsSchema } from '#src/domain/stylus-schema.js'
import { wantItemFieldsSchema } from '#src/domain/want-item-schema.js'

export const NOW = new Date('2026-05-17T10:00:00.000Z')

const recordFieldsSchema = createRecordFieldsSchema({ now: NOW })

/** `plays` and `cleanings` are arrays of overrides. Every other property overrides the record. */
export function buildRecordDocument ({ plays = [], cleanings = [], ...overrides } = {}) {
  const input = { title: 'Low Tide', artist: 'Harbour', minutesPerPlay: 40 }
  const fields = recordFieldsSchema.parse(input)
  const record = { ...createRecordDocument({ fields, now: NOW }).record, ...overrides }
  const defaults = { recordId: record.id, stylusId: null, minutes: 40, now: NOW }
  return {
    record,
    plays: plays.map((play) => ({ ...createPlay(defaults), ...play })),
    cleanings: cleanings.map((cleaning) => ({ ...createCleaning(defaults), ...cleaning }))
  }
}

export function buildStylus (overrides) {
  const fields = stylusFieldsSchema.parse({
    name: 'Elliptical',
    ratedHours: 500,
    installedAt: '2026-01-01',
    cleanThresholdPlays: 10,
    active: true
  })
  return { ...createStylus({ fields }), ...overrides }
}

export function buildWantItem (overrides) {
  const input = { title: 'Pulse', artist: 'Unit Nine', currency: 'GBP' }
  const fields = wantItemFieldsSchema.parse(input)
  return { ...createWantItem({ fields, now: NOW }), ...overrides }
}

export function buildList (length, buildElement) {
  return Array.from({ length }, () => buildElement())
}

export function buildCollection (overrides) {
  const entities = { recordDocuments: [], styluses: [], wantItems: [] }
  return { ...entities, settings: DEFAULT_SETTINGS, ...overrides }
}
