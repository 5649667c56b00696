import { createJsonExport } from '#src/export/json-export.js'
import {
  buildCollection,
  buildRecordDocument,
  buildStylus,
  NOW
} from '#test/support/builders.js'

const stylus = buildStylus({ ratedHours: 500, initialHours: 10 })
const deletedStylus = buildStylus()
const recordDocument = buildRecordDocument({
  notes: 'Insert included',
  plays: [
    { stylusId: stylus.id, minutes: 40, playedAt: '2026-03-01T20:00:00.000Z' },
    { stylusId: stylus.id, minutes: 40, playedAt: '2026-03-03T20:00:00.000Z' },
    { stylusId: deletedStylus.id, minutes: 10, playedAt: '2026-03-04T20:00:00.000Z' }
  ],
  cleanings: [{ cleanedAt: '2026-03-02T09:00:00.000Z' }]
})
const collection = buildCollection({ recordDocuments: [recordDocument], styluses: [stylus] })

function exportJson () {
  return JSON.parse(createJsonExport({ collection, now: NOW })[0].content)
}

test('names its one file with the local date', () => {
  const files = createJsonExport({ collection, now: new Date('2026-06-30T23:30:00.000Z') })
  expect(files.map(({ name }) => name)).toEqual(['sidecount-backup-2026-07-01.json'])
})

test('states its format version, its time and that derived figures are estimates', () => {
  expect(exportJson()).toMatchObject({
    formatVersion: 1,
    exportedAt: '2026-05-17T10:00:00.000Z',
    estimateNote: 'Estimate from your logged plays'
  })
})

test('exports every field of a record with its derived figures', () => {
  expect(exportJson().records).toEqual([{
    ...recordDocument.record,
    lastCleanedAt: '2026-03-02T09:00:00.000Z',
    estimatedPlaysSinceClean: 2,
    estimatedHoursPlayed: 1.5,
    estimatedStylusHours: 1.33
  }])
})

test('exports every field of a stylus with its hours', () => {
  expect(exportJson().styluses).toEqual([
    { ...stylus, estimatedHoursUsed: 11.33, estimatedHoursRemaining: 488.67 }
  ])
})

test('exports a play on a deleted stylus as unlinked', () => {
  expect(exportJson().plays.map(({ stylusId }) => stylusId)).toEqual([stylus.id, stylus.id, null])
})
