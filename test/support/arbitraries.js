import fc from 'fast-check'

import { MEDIA_GRADES, SLEEVE_GRADES } from '#src/domain/grades.js'
import { SHELF_SORTS } from '#src/domain/settings-schema.js'

export const PROPERTY_OPTIONS = { seed: 3345, numRuns: 200 }

// CSV syntax, formula prefixes, and text that the import cleans up in other apps' files.
const TEXT_FRAGMENTS = [
  '"', '""', ',', ';', '\t', '\n', '\r\n', '\r', ' ', '  ', "'", '=', '+', '-', '@', '🎷', 'é',
  'none', 'Nirvana (2)', 'Elektra, Elektra', 'CD', 'Uncategorized', 'Title', 'Artist', '0'
]

function createOptional (arbitrary) {
  return fc.option(arbitrary, { freq: 3 })
}

/** Generates objects with the ordinary prototype, which `fc.record` sometimes omits. */
function createObject (model) {
  return fc.record(model, { noNullPrototype: true })
}

const graphemes = fc.string({ unit: 'grapheme', maxLength: 2 })
const text = fc
  .string({ unit: fc.oneof(fc.constantFrom(...TEXT_FRAGMENTS), graphemes), maxLength: 6 })
  .map((value) => value.trim())
  .filter((value) => value !== '')

// Shrinking and bias both move towards equal values, and ids must stay unique.
const id = fc.noShrink(fc.noBias(fc.uuid({ version: 4 })))
const minutes = fc.integer({ min: 1, max: 120 })
const timestamp = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2026-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString())
const calendarDate = timestamp.map((value) => value.slice(0, 10))

const record = createObject({
  id,
  title: text,
  artist: text,
  year: createOptional(fc.integer({ min: 1900, max: 2026 })),
  label: createOptional(text),
  catalogNumber: createOptional(text),
  barcode: createOptional(fc.stringMatching(/^[0-9]{8,14}$/)),
  matrix: createOptional(text),
  mediaGrade: createOptional(fc.constantFrom(...MEDIA_GRADES)),
  sleeveGrade: createOptional(fc.constantFrom(...SLEEVE_GRADES)),
  format: createOptional(text),
  minutesPerPlay: minutes,
  location: createOptional(text),
  notes: createOptional(text),
  musicbrainzReleaseId: createOptional(id),
  createdAt: timestamp,
  updatedAt: timestamp,
  deletedAt: fc.constant(null)
})

const stylus = createObject({
  id,
  name: text,
  ratedHours: fc.integer({ min: 2, max: 10_000 }).map((halfHours) => halfHours / 2),
  initialHours: fc.integer({ min: 0, max: 5000 }),
  installedAt: calendarDate,
  cleanThresholdPlays: fc.integer({ min: 1, max: 1000 }),
  active: fc.boolean(),
  retiredAt: createOptional(calendarDate)
})

const wantItem = createObject({
  id,
  title: text,
  artist: text,
  formatNote: createOptional(text),
  targetPrice: createOptional(fc.nat().map((cents) => cents / 100)),
  currency: fc.constantFrom('GBP', 'EUR', 'JPY', 'CZK'),
  createdAt: timestamp
})

const settings = createObject({
  defaultMinutesPerPlay: minutes,
  lastExportedAt: createOptional(timestamp),
  shelfSort: fc.constantFrom(...SHELF_SORTS),
  shelfView: fc.constantFrom('grid', 'list')
})

const styluses = fc.array(stylus, { maxLength: 3 }).map((values) =>
  values.map((value, index) => ({ ...value, active: value.active && index === 0 }))
)

function createRecordDocument (stylusIds) {
  const stylusId = fc.constantFrom(null, ...stylusIds)
  return record.chain((value) => {
    const recordId = fc.constant(value.id)
    return createObject({
      record: fc.constant(value),
      plays: fc.array(createObject({ id, recordId, stylusId, playedAt: timestamp, minutes })),
      cleanings: fc.array(createObject({ id, recordId, cleanedAt: timestamp }), { maxLength: 2 })
    })
  })
}

/** A valid collection with at least one record and one want item, all dated before 2026. */
export const collectionArbitrary = styluses.chain((values) => createObject({
  recordDocuments: fc.array(
    createRecordDocument(values.map((value) => value.id)),
    { minLength: 1, maxLength: 5 }
  ),
  styluses: fc.constant(values),
  wantItems: fc.array(wantItem, { minLength: 1, maxLength: 7 }),
  settings
}))
