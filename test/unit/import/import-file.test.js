import { createCsvExport } from '#src/export/csv-export.js'
import { ImportError } from '#src/import/import-error.js'
import { assertFileSize } from '#src/import/import-file.js'

import { buildCollection, buildRecordDocument, buildStylus, NOW } from '#test/support/builders.js'
import { parseFile, planFile } from './import-steps.js'

const BYTES_PER_MB = 1024 * 1024
const CSV_TEXT = 'Artist,Title\nZoë Marr,Années\n'
const ZIP_BYTES = Buffer.from([0x50, 0x4b, 0x03, 0x04, 0x14, 0x00, 0xe8, 0xff])
const DISCOGS_HEADER = 'Catalog#,Artist,Title,release_id,CollectionFolder'

function createCsv (rowCount) {
  return `Artist,Title\n${'Harbour,Low Tide\n'.repeat(rowCount)}`
}

test('refuses a file with an ImportError', () => {
  expect(() => parseFile({ content: '' })).toThrow(ImportError)
})

test.each([
  ['an empty file', '', 'is empty'],
  ['a file of blank lines', '\ufeff \r\n\r\n', 'is empty'],
  ['a file of delimiters', ',,\n,,\n', 'no rows'],
  ['a header without rows', 'Artist,Title\n', 'no rows'],
  ['a single column', 'Harbour - Low Tide\nUnit Nine - Pulse\n', 'only one column'],
  ['Windows-1252', Buffer.from(CSV_TEXT, 'latin1'), 'save it as "CSV UTF-8"'],
  ['UTF-16', Buffer.from(`\ufeff${CSV_TEXT}`, 'utf16le'), 'save it as "CSV UTF-8"'],
  ['UTF-16 without a BOM', Buffer.from('Artist,Title', 'utf16le'), 'save it as "CSV UTF-8"'],
  ['binary data', ZIP_BYTES, 'not UTF-8 text'],
  ['XML', '<?xml version="1.0"?>\n<music>Harbour, Low Tide</music>', 'not plain CSV'],
  ['an unclosed quote', 'Artist,Title\n\nHarbour,"Low Tide\nUnit Nine,Pulse\n', 'Row 3 opens'],
  ['a quote that runs into a later cell', 'Artist,Title\nA,"Low\nB,"Pulse"\n', 'Row 2 opens'],
  ['an export cut inside a row', `${DISCOGS_HEADER}\nHB-1,Harbour,Low T`, 'cut short in row 2'],
  ['two tables', 'Artist,Title\nA,Low\nTitle,Artist\nPulse,B\n', 'Row 3 starts a second table']
])('refuses %s', (description, content, message) => {
  expect(() => parseFile({ content })).toThrow(message)
})

test.each([
  ['Records.XLSX', 'save it as "CSV UTF-8"'],
  ['records.numbers', 'is a workbook'],
  ['collection.csv.zip', 'Unzip it']
])('refuses %s by its extension', (name, message) => {
  expect(() => parseFile({ name, content: ZIP_BYTES })).toThrow(message)
})

describe('size limits', () => {
  test.each([['records.csv', 20], ['backup.JSON', 100]])('accepts %s at %i MB', (name, sizeMb) => {
    expect(() => assertFileSize({ name, size: sizeMb * BYTES_PER_MB })).not.toThrow()
  })

  test.each([['list.csv', 20], ['backup.json', 100]])('refuses %s over %i MB', (name, sizeMb) => {
    expect(() => assertFileSize({ name, size: sizeMb * BYTES_PER_MB + 1 })).toThrow(`${sizeMb} MB`)
  })

  test('refuses oversized bytes whose size was not checked before reading', () => {
    expect(() => parseFile({ content: Buffer.alloc(20 * BYTES_PER_MB + 1) })).toThrow('20 MB')
  })

  test('accepts 50,000 rows', () => {
    expect(parseFile({ content: createCsv(50_000) }).table.rows).toHaveLength(50_000)
  })

  test('refuses 50,001 rows', () => {
    expect(() => parseFile({ content: createCsv(50_001) })).toThrow('50,000 rows')
  })
})

test.each([
  [DISCOGS_HEADER, 'discogs', 'records'],
  ['Catalog#,Artist,Title,release_id,Notes', 'discogs', 'wantItems'],
  ['Artist,Title,Cat No,Added Date,Notes', 'clz', 'records'],
  ['title,artist,formatNote,targetPrice,createdAt', 'sidecount', 'wantItems'],
  ['Artist,Title,Year,Format,Target price', 'spreadsheet', 'wantItems'],
  ['Artist,Title,Year,Format,Price', 'spreadsheet', 'records']
])('reads the header %s as from %s, for %s', (header, source, destination) => {
  expect(parseFile({ content: `${header}\n1,2,3,4,5\n` }))
    .toMatchObject({ table: { source }, options: { destination } })
})

test.each([
  ['Wish List.csv', 'wantItems'],
  ['my_wants.csv', 'wantItems'],
  ['unwanted.csv', 'records']
])('sends a spreadsheet named %s to %s', (name, destination) => {
  expect(parseFile({ name, content: CSV_TEXT }).options.destination).toBe(destination)
})

describe('our own CSV export', () => {
  const fields = { artist: 'Nirvana (2)', label: 'Aero, Aero', catalogNumber: 'none', format: 'CD' }
  const collection = buildCollection({
    recordDocuments: [buildRecordDocument({ ...fields, plays: [{}] })],
    styluses: [buildStylus()]
  })

  function exportFile (subject) {
    return createCsvExport({ collection, now: NOW }).find(({ name }) => name.includes(subject))
  }

  test('is imported with no clean-up and no format filter', () => {
    expect(planFile(exportFile('records')).entries).toMatchObject([{ fields }])
  })

  test.each(['plays', 'cleanings', 'styluses', 'settings'])('of %s is refused', (subject) => {
    expect(() => parseFile(exportFile(subject))).toThrow(`This is the ${subject} file`)
  })
})
