import fc from 'fast-check'

import { createSearchIndex, searchRecords } from '#src/domain/record-search.js'
import { buildRecord } from '#test/support/builders.js'

const KIND_OF_BLUE = {
  title: 'Kind of Blue',
  artist: 'Miles Davis',
  year: 1959,
  label: 'Columbia',
  catalogNumber: 'CL 1355',
  matrix: 'XLP47324-1D',
  barcode: '886976805715',
  location: 'Hall',
  notes: 'Crackle'
}

function findTitles ({ records, query }) {
  const searchIndex = createSearchIndex(records.map((fields) => buildRecord(fields)))
  return searchRecords({ searchIndex, query }).map(({ title }) => title)
}

test.each([
  ['title', 'kind'],
  ['artist', 'DAVIS'],
  ['part of the label', 'lumb'],
  ['location', 'hall'],
  ['catalogue number', 'CL 1355'],
  ['catalogue number without its space', 'cl1355'],
  ['catalogue number with other punctuation', 'CL-1355'],
  ['matrix', 'XLP47324-1D'],
  ['matrix without its hyphen', 'xlp473241d'],
  ['barcode', '886976805715'],
  ['barcode with a leading zero', '0886976805715'],
  ['barcode with hyphens', '8-86976-80571-5'],
  ['words from several fields, in any order', '  columbia blue   miles ']
])('finds a record by %s', (_, query) => {
  expect(findTitles({ records: [{}, KIND_OF_BLUE], query })).toEqual(['Kind of Blue'])
})

test.each([
  ['one of the words is missing', 'miles coltrane'],
  ['the word is only in the notes', 'crackle'],
  ['the word spans the title and the artist', 'bluemiles'],
  ['the word spans the catalogue number and the matrix', '1355xlp'],
  ['the word is "null"', 'null'],
  ['the word is "undefined"', 'undefined'],
  ['the word is a regular expression', 'k.*e']
])('finds nothing when %s', (_, query) => {
  expect(findTitles({ records: [{}, KIND_OF_BLUE], query })).toEqual([])
})

test.each([
  ['bjork', 'Björk'],
  ['björk', 'Bjork'],
  ['bjo\u0308rk', 'Björk'],
  ['agaetis', 'Ágætis byrjun'],
  ['royksopp', 'Røyksopp'],
  ['strasse', 'Straße'],
  ['baris', 'Barış Manço'],
  ['istanbul', 'İstanbul'],
  ['кино', 'КИНО'],
  ['ΜΙΚΗΣ', 'Μίκης'],
  ['風街', '風街ろまん'],
  ["what's", 'What’s Going On'],
  ['what’s', "What's Going On"],
  ['1967-1970', '1967–1970'],
  ['!!!', '!!!']
])('%s finds %s', (query, title) => {
  expect(findTitles({ records: [{}, { title }], query })).toEqual([title])
})

test('keeps the order of the records', () => {
  const records = [{ title: 'Blue Train' }, { title: 'Red' }, { title: 'Blue' }]
  expect(findTitles({ records, query: 'blue' })).toEqual(['Blue Train', 'Blue'])
})

test('does not match the zeros that pad a barcode', () => {
  expect(findTitles({ records: [{ barcode: '724384260910' }], query: '007' })).toEqual([])
})

test('finds a full-width catalogue number without its punctuation', () => {
  const records = [{ title: 'Low', catalogNumber: 'ＥＡＳ－８０５５０' }]
  expect(findTitles({ records, query: 'eas80550' })).toEqual(['Low'])
})

test('typing a query gives the same result as entering it whole', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom('a', 'b', '1', '-', ' '), maxLength: 6 })
  const recordArbitrary = fc
    .record({ title: textArbitrary, artist: textArbitrary, catalogNumber: textArbitrary })
    .map((fields) => buildRecord(fields))

  fc.assert(fc.property(fc.array(recordArbitrary), textArbitrary, (records, query) => {
    const searchIndex = createSearchIndex(records)
    searchRecords({ searchIndex, query: query.slice(0, -1) })

    expect(searchRecords({ searchIndex, query }))
      .toEqual(searchRecords({ searchIndex: createSearchIndex(records), query }))
  }), { seed: 1959, numRuns: 2000 })
})
