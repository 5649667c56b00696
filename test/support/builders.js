// Valid entities with every stored field. Each builder takes the fields to override.

import { DEFAULT_SETTINGS } from '#src/domain/settings-schema.js'

/** A time after every default timestamp. */
export const NOW = new Date('2026-05-17T10:00:00.000Z')

const CREATED_AT = '2026-01-01T12:00:00.000Z'
const HISTORY_TIMESTAMP = '2026-01-02T12:00:00.000Z'

let idCount = 0

/** Returns a new GUID. Ids ascend in call order, so ties in a sort are repeatable. */
export function buildId () {
  idCount += 1
  return `b0000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`
}

/** Returns the results of `buildElement(index)` for each index below `length`. */
export function buildList (length, buildElement) {
  return Array.from({ length }, (_, index) => buildElement(index))
}

export function buildPlay (overrides) {
  return {
    id: buildId(),
    recordId: buildId(),
    stylusId: null,
    playedAt: HISTORY_TIMESTAMP,
    minutes: 40,
    ...overrides
  }
}

export function buildCleaning (overrides) {
  return { id: buildId(), recordId: buildId(), cleanedAt: HISTORY_TIMESTAMP, ...overrides }
}

/** The fields of a record that the user enters. */
export function buildRecordFields (overrides) {
  return {
    title: 'Low Tide',
    artist: 'Harbour',
    year: null,
    label: null,
    catalogNumber: null,
    barcode: null,
    matrix: null,
    mediaGrade: null,
    sleeveGrade: null,
    format: null,
    minutesPerPlay: 40,
    location: null,
    notes: null,
    musicbrainzReleaseId: null,
    ...overrides
  }
}

export function buildRecord (overrides) {
  return {
    ...buildRecordFields(),
    id: buildId(),
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    deletedAt: null,
    ...overrides
  }
}

/**
 * `plays` and `cleanings` hold whole entities or overrides, and receive the record's id as their
 * `recordId`. Every other property overrides a field of the record.
 */
export function buildRecordDocument ({ plays = [], cleanings = [], ...recordFields } = {}) {
  const record = buildRecord(recordFields)
  return {
    record,
    plays: plays.map((play) => buildPlay({ ...play, recordId: record.id })),
    cleanings: cleanings.map((cleaning) => buildCleaning({ ...cleaning, recordId: record.id }))
  }
}

export function buildStylus (overrides) {
  return {
    id: buildId(),
    name: 'Elliptical',
    ratedHours: 500,
    initialHours: 0,
    installedAt: '2026-01-01',
    cleanThresholdPlays: 10,
    active: true,
    retiredAt: null,
    ...overrides
  }
}

export function buildWantItem (overrides) {
  return {
    id: buildId(),
    title: 'Pulse',
    artist: 'Unit Nine',
    formatNote: null,
    targetPrice: null,
    currency: 'GBP',
    createdAt: CREATED_AT,
    ...overrides
  }
}

export function buildCollection (overrides) {
  const entities = { recordDocuments: [], styluses: [], wantItems: [] }
  return { ...entities, settings: DEFAULT_SETTINGS, ...overrides }
}
