import { readFileSync } from 'node:fs'

import { parseFile } from './import-steps.js'

// Every release must open this file. Never regenerate it: add a fixture for each new version.
const VERSION_1_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8')
const VERSION_1 = JSON.parse(VERSION_1_TEXT)
const [firstRecord, secondRecord] = VERSION_1.records

function parseBackupText (content) {
  return parseFile({ name: 'backup.json', content }).backup
}

function parseEditedBackup (overrides) {
  return parseBackupText(JSON.stringify({ ...VERSION_1, ...overrides }))
}

describe('a version 1 backup', () => {
  const { exportedAt, collection } = parseBackupText(VERSION_1_TEXT)

  test('has its export time', () => {
    expect(exportedAt).toBe('2026-05-17T10:00:00.000Z')
  })

  test('has the stored fields of a record and no derived figure', () => {
    expect(collection.recordDocuments[0].record).toEqual({
      id: 'a0000000-0000-4000-8000-000000000001',
      title: 'Low Tide',
      artist: 'Harbour',
      year: 1974,
      label: 'Northlight',
      catalogNumber: 'HB-101',
      barcode: '012345678905',
      matrix: 'HB-101-A1 ▽ 420',
      mediaGrade: 'NM',
      sleeveGrade: 'VG+',
      format: 'LP, Album',
      minutesPerPlay: 42,
      location: 'Hall',
      notes: 'Insert included, "first" press\nSmall seam split',
      musicbrainzReleaseId: 'f0000000-0000-4000-8000-000000000001',
      createdAt: '2026-01-10T09:00:00.000Z',
      updatedAt: '2026-02-01T18:30:00.000Z',
      deletedAt: null
    })
  })

  test('has each play and cleaning under its record', () => {
    expect(collection.recordDocuments).toMatchObject([
      {
        plays: [{ minutes: 42 }, { minutes: 21 }],
        cleanings: [{ cleanedAt: '2026-04-01T10:00:00.000Z' }]
      },
      { plays: [{ minutes: 40, stylusId: null }], cleanings: [] }
    ])
  })

  test('has its styluses, want items and settings', () => {
    expect(collection).toMatchObject({
      styluses: [
        { name: 'Conical', initialHours: 280.5, active: false, retiredAt: '2026-03-01' },
        { name: 'Elliptical', ratedHours: 500, active: true, installedAt: '2026-03-20' }
      ],
      wantItems: [{ title: 'Pulse', targetPrice: 12.5, currency: 'EUR' }],
      settings: { defaultMinutesPerPlay: 45, shelfSort: 'year', shelfView: 'list' }
    })
  })
})

test('recognises a backup whose file name has no extension', () => {
  expect(parseFile({ name: 'backup', content: VERSION_1_TEXT }).kind).toBe('backup')
})

test('accepts a byte order mark', () => {
  expect(parseBackupText(`\ufeff${VERSION_1_TEXT}`).collection.recordDocuments).toHaveLength(2)
})

test('unlinks the plays of a stylus that the backup lacks', () => {
  const { plays } = parseEditedBackup({ styluses: [] }).collection.recordDocuments[0]
  expect(plays.map(({ stylusId }) => stylusId)).toEqual([null, null])
})

test('ignores an entitlement', () => {
  expect(parseEditedBackup({ entitlement: { isPro: true } }))
    .toEqual(parseBackupText(VERSION_1_TEXT))
})

test('asks for an app update when formatVersion is newer', () => {
  expect(() => parseEditedBackup({ formatVersion: 2, records: {} })).toThrow('Update the app')
})

test('refuses a truncated backup', () => {
  expect(() => parseBackupText(VERSION_1_TEXT.slice(0, 900))).toThrow('incomplete or damaged')
})

test.each(['null', '[]', '{"releases":[]}'])('refuses the JSON %s as not a backup', (content) => {
  expect(() => parseBackupText(content)).toThrow('not a Sidecount backup')
})

test.each([
  ['record 2 has a missing', { records: [firstRecord, { ...secondRecord, title: '' }] }],
  ['record 1 has a missing', { records: [{ ...firstRecord, deletedAt: VERSION_1.exportedAt }] }],
  ['stylus 1 has a missing', { styluses: [{ ...VERSION_1.styluses[0], ratedHours: 0 }] }],
  ['the same record twice', { records: [firstRecord, secondRecord, firstRecord] }],
  ['the record for play 3 is missing', { records: [firstRecord] }],
  ['part of it is missing', { plays: undefined }]
])('refuses a damaged backup with "%s"', (message, overrides) => {
  expect(() => parseEditedBackup(overrides)).toThrow(message)
})
