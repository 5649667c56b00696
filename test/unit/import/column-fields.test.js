import {
  assignColumnField,
  changeDestination,
  getFieldChoices,
  hasRequiredColumns
} from '#src/import/column-fields.js'
import { matchHeaderName } from '#src/import/header-matching.js'
import { HEADER_NAMES } from '#src/import/header-names.js'

import { parseFile } from './import-steps.js'

function getColumnFields (content) {
  return parseFile({ content }).options.columnFields
}

describe('default fields', () => {
  test.each([
    'RELEASE_YEAR,Album Title,Cat. No.,Artist(s),Condition (sleeve)',
    'Año,Título,Nº de catálogo,Intérprete,Estado de la funda',
    'ano,titulo,catalogo,artista,estado capa',
    'Année,Titre,Référence,Artiste,État pochette',
    'Jahr,Titel,Katalognummer,KÜNSTLER,Zustand Hülle'
  ])('match the header %s', (header) => {
    expect(getColumnFields(`${header}\n1974,Low Tide,HB-101,Harbour,VG`))
      .toEqual(['year', 'title', 'catalogNumber', 'artist', 'sleeveGrade'])
  })

  test.each(Object.entries(HEADER_NAMES))('share no name of %s with another', (field, names) => {
    expect(names.filter((name) => matchHeaderName(name).field !== field)).toEqual([])
  })

  test.each([
    ['Media', 'VG+', 'mediaGrade'],
    ['Media', 'LP', 'format'],
    ['Cover', 'Near Mint', 'sleeveGrade'],
    ['Cover', 'front.jpg', null],
    ['Release', '1993-11-09', 'year']
  ])('read the column %s holding %s as %s', (name, cell, expected) => {
    expect(getColumnFields(`Artist,Title,${name}\nHarbour,Low Tide,${cell}`)[2]).toBe(expected)
  })

  test('append a second notes column', () => {
    expect(getColumnFields('Artist,Title,Comments,Notes\nHarbour,Low Tide,a,b'))
      .toEqual(['artist', 'title', 'appendToNotes', 'notes'])
  })
})

test('offers the fields of the destination in form order', () => {
  expect(getFieldChoices('wantItems').map(({ label }) => label)).toEqual([
    'Title', 'Artist', 'Format note', 'Target price', 'Currency', 'Date added', 'Add to format note'
  ])
})

test.each([
  ['title', [null, 'appendToNotes', 'title']],
  ['appendToNotes', ['title', 'appendToNotes', 'appendToNotes']],
  [null, ['title', 'appendToNotes', null]]
])('assigning %s to the last column gives %j', (field, expected) => {
  const options = { columnFields: ['title', 'appendToNotes', 'year'] }
  expect(assignColumnField({ options, columnIndex: 2, field }).columnFields).toEqual(expected)
})

describe('changing the destination', () => {
  const content = 'Who,Title,Year,Format,Price,Notes\nHarbour,Low Tide,1974,LP,12,Signed'
  const { table, options: defaultOptions } = parseFile({ content })

  test('matches the columns to its fields', () => {
    expect(changeDestination({ table, options: defaultOptions, destination: 'wantItems' }))
      .toEqual({
        destination: 'wantItems',
        includeNonVinyl: false,
        columnFields: [null, 'title', null, 'format', 'targetPrice', 'appendToNotes']
      })
  })

  test.each([
    [0, 'artist', 'artist'],
    [3, null, null],
    [0, 'label', null]
  ])('turns column %i, which the user set to %s, into %s', (columnIndex, field, expected) => {
    const options = assignColumnField({ options: defaultOptions, columnIndex, field })
    const { columnFields } = changeDestination({ table, options, destination: 'wantItems' })
    expect(columnFields[columnIndex]).toBe(expected)
  })
})

test.each([
  [['artist', null, 'title'], true],
  [['artist', 'year'], false],
  [['title', null], false]
])('hasRequiredColumns for %j is %s', (columnFields, expected) => {
  expect(hasRequiredColumns({ columnFields })).toBe(expected)
})
