import { importRow, planRow } from './import-steps.js'

test.each([
  ['Artist', 'Nirvana (2)', { artist: 'Nirvana' }],
  ['Artist', 'Ada Roe (3) & D*Tone (114)', { artist: 'Ada Roe & D*Tone' }],
  ['Artist', 'Harbour (1974)', { artist: 'Harbour (1974)' }],
  ['Title', 'Low Tide (2)', { title: 'Low Tide (2)' }],
  ['Title', 'None', { title: 'None' }],
  ['Label', 'Elektra, Elektra', { label: 'Elektra' }],
  ['Label', 'Aero (2), Transit, Aero (2)', { label: 'Aero, Transit' }],
  ['Catalog#', '3773993, none', { catalogNumber: '3773993' }],
  ['Catalog#', 'none', { catalogNumber: null }],
  ['Barcode', '0 12345-67890 5', { barcode: '012345678905' }],
  ['Barcode', '="012345678905"', { barcode: '012345678905' }],
  ['CollectionFolder', 'Hall', { location: 'Hall' }],
  ['CollectionFolder', 'Uncategorized', { location: null }],
  ['Year', '0', { year: null }],
  ['Year', 'n/a', { year: null }],
  ['Condition', 'Not Graded', { mediaGrade: null }]
])('reads %s %j as %j with no note', (columnName, cell, expected) => {
  expect(importRow({ [columnName]: cell })).toMatchObject({ ...expected, notes: null })
})

test('normalises the line endings in notes', () => {
  expect(importRow({ Notes: 'one\r\ntwo' }).notes).toBe('one\ntwo')
})

test.each([
  ['Near Mint (NM or M-)', 'NM'],
  ['near mint', 'NM'],
  ['Near-Mint', 'NM'],
  ['M-', 'NM'],
  ['mint', 'M'],
  ['vg+', 'VG+'],
  ['Very Good +', 'VG+'],
  ['Very Good (VG+)', 'VG+'],
  ['Good Plus (G+)', 'G+'],
  ['Generic', 'Generic'],
  ['No Cover', 'None'],
  ['none', 'None']
])('reads the sleeve grade %j as %s', (cell, expected) => {
  expect(importRow({ 'Sleeve Condition': cell }).sleeveGrade).toBe(expected)
})

describe('an invalid optional value', () => {
  test.each([
    ['Condition', 'EX', { mediaGrade: null, notes: 'Media grade: EX' }],
    ['Condition', 'Good (G-)', { mediaGrade: null, notes: 'Media grade: Good (G-)' }],
    ['Condition', 'Generic', { mediaGrade: null, notes: 'Media grade: Generic' }],
    ['Year', '1978-1991', { year: null, notes: 'Year: 1978-1991' }],
    ['Year', '1978-79', { year: null, notes: 'Year: 1978-79' }],
    ['Year', 'c. 1975', { year: null, notes: 'Year: c. 1975' }],
    ['Year', '2028', { year: null, notes: 'Year: 2028' }],
    ['UPC', '6.03E+11', { barcode: null, notes: 'Barcode: 6.03E+11' }],
    ['Length', '2547', { minutesPerPlay: 40, notes: 'Minutes per play: 2547' }]
  ])('in %s, %j, gives %j', (columnName, cell, expected) => {
    expect(importRow({ [columnName]: cell })).toMatchObject(expected)
  })

  test('follows the notes of its row', () => {
    expect(importRow({ Condition: 'EX', Notes: 'Signed' }).notes).toBe('Signed\nMedia grade: EX')
  })

  test('is listed once with the others of its row', () => {
    expect(planRow({ Year: '70s', Condition: 'EX' }).adjustedRows).toEqual([
      { rowNumber: 2, description: 'Year “70s” moved to notes. Media grade “EX” moved to notes' }
    ])
  })
})

describe('overlong text', () => {
  test.each([['Title', 'title'], ['Artist', 'artist']])('in %s is truncated', (name, field) => {
    expect(importRow({ [name]: 'a'.repeat(201) }))
      .toMatchObject({ [field]: 'a'.repeat(200), notes: `${name}: ${'a'.repeat(201)}` })
  })

  test('is not truncated inside an emoji', () => {
    expect(importRow({ Title: `${'a'.repeat(199)}🎷🎷` }).title).toBe('a'.repeat(199))
  })

  test.each([
    ['Label', 'label', 501],
    ['Matrix', 'matrix', 2001]
  ])('in %s moves to notes', (name, field, length) => {
    expect(importRow({ [name]: 'a'.repeat(length) }))
      .toMatchObject({ [field]: null, notes: `${name}: ${'a'.repeat(length)}` })
  })

  test('in Notes is truncated and listed', () => {
    expect(planRow({ Notes: 'a'.repeat(10_001) })).toMatchObject({
      entries: [{ fields: { notes: 'a'.repeat(10_000) } }],
      adjustedRows: [{ description: 'Notes shortened to 10,000 characters' }]
    })
  })
})

describe('an unmatched column', () => {
  const cells = { Genre: 'Jazz', Rating: '', Colour: 'Blue' }

  test('is not imported by default', () => {
    expect(importRow(cells).notes).toBeNull()
  })

  test('is appended to notes under its name when the user chooses', () => {
    const columnFields = ['artist', 'title', 'appendToNotes', 'appendToNotes', 'appendToNotes']
    expect(importRow(cells, { options: { columnFields } }).notes).toBe('Genre: Jazz\nColour: Blue')
  })
})
