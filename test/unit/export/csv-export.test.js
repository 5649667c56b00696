import Papa from 'papaparse'

import { createCsvExport } from '#src/export/csv-export.js'
import {
  buildCollection,
  buildRecordDocument,
  buildStylus,
  buildWantItem,
  NOW
} from '#test/support/builders.js'

const stylus = buildStylus({ ratedHours: 500 })
const wantItem = buildWantItem()
const recordDocument = buildRecordDocument({
  plays: [{ stylusId: stylus.id, minutes: 90, playedAt: NOW.toISOString() }],
  cleanings: [{ cleanedAt: '2026-03-02T09:00:00.000Z' }]
})
const fullCollection = buildCollection({
  recordDocuments: [recordDocument],
  styluses: [stylus],
  wantItems: [wantItem]
})

function exportFile ({ subject, collection = fullCollection }) {
  return createCsvExport({ collection, now: NOW }).find(({ name }) => name.includes(subject))
}

function exportFirstRow (parameters) {
  return Papa.parse(exportFile(parameters).content, { header: true }).data[0]
}

test('names one file an entity with the local date', () => {
  const now = new Date('2026-06-30T23:30:00.000Z')
  expect(createCsvExport({ collection: fullCollection, now }).map(({ name }) => name)).toEqual([
    'sidecount-records-2026-07-01.csv',
    'sidecount-plays-2026-07-01.csv',
    'sidecount-cleanings-2026-07-01.csv',
    'sidecount-styluses-2026-07-01.csv',
    'sidecount-wants-2026-07-01.csv',
    'sidecount-settings-2026-07-01.csv'
  ])
})

test('writes a byte order mark and a header when there are no rows', () => {
  expect(exportFile({ subject: 'wants', collection: buildCollection() }).content)
    .toBe('\ufeffid,title,artist,formatNote,targetPrice,currency,createdAt\r\n')
})

test.each([
  ['records', recordDocument.record],
  ['plays', recordDocument.plays[0]],
  ['cleanings', recordDocument.cleanings[0]],
  ['styluses', stylus],
  ['wants', wantItem],
  ['settings', fullCollection.settings]
])('has a column for every stored field of %s', (subject, entity) => {
  expect(Object.keys(exportFirstRow({ subject })))
    .toEqual(expect.arrayContaining(Object.keys(entity)))
})

test.each([
  ['records', {
    lastCleanedAt: '2026-03-02T09:00:00.000Z',
    estimatedPlaysSinceClean: '1',
    estimatedHoursPlayed: '1.5',
    estimatedStylusHours: '1.5'
  }],
  ['styluses', { estimatedHoursUsed: '1.5', estimatedHoursRemaining: '498.5' }],
  ['plays', { recordTitle: 'Low Tide', recordArtist: 'Harbour' }],
  ['cleanings', { recordTitle: 'Low Tide', recordArtist: 'Harbour' }]
])('adds the derived columns of %s', (subject, expected) => {
  expect(exportFirstRow({ subject })).toMatchObject(expected)
})

test.each([
  ['=1+1', "'=1+1"],
  ['+44', "'+44"],
  ['- seam split\n- no insert', "'- seam split\n- no insert"],
  ['@home', "'@home"],
  ["'=1+1", "''=1+1"],
  ["'Round Midnight", "'Round Midnight"],
  ['1+1=2', '1+1=2']
])('writes the text %j as the cell %j', (notes, expected) => {
  const collection = buildCollection({ recordDocuments: [buildRecordDocument({ notes })] })
  expect(exportFirstRow({ subject: 'records', collection }).notes).toBe(expected)
})
