import { findLetterIndex, sortRecords, sortRecordsByArtist } from '#src/domain/record-sort.js'
import { buildRecord } from '#test/support/builders.js'

function sortFields ({ fieldsList, ...options }) {
  const recordsByArtist = sortRecordsByArtist(fieldsList.map((fields) => buildRecord(fields)))
  return sortRecords({ recordsByArtist, ...options })
}

const sortTitles = (options) => sortFields(options).map(({ title }) => title)

describe.each(['artist', 'title'])('the %s sort', (sortName) => {
  function sortNames (names) {
    return sortFields({ fieldsList: names.map((name) => ({ [sortName]: name })), sortName })
  }

  test.each([
    ['ignores case', ['abba', 'Blur', 'cream']],
    ['ignores accents', ['Eagles', 'Édith Piaf', 'Elbow', 'Ørsted', 'Pulp']],
    ['ignores a leading "The"', ['Air', 'The Beatles', 'THE CURE', 'Doves']],
    ['keeps "The" inside a word', ['Suede', 'The The', 'Thelonious Monk', 'Them', 'Toto']],
    ['ignores opening punctuation', ['…And Justice', '“Heroes”', 'Low', '(What’s the Story)']],
    ['ignores punctuation after "The"', ['Air', 'The (International) Noise Conspiracy', 'Toto']],
    ['puts a name before its extensions', ['Blue', 'Blue Train', 'Blues']],
    ['puts digits and other scripts after Z', ['ZZ Top', '10cc', 'Кино']]
  ])('%s', (_, expectedNames) => {
    const records = sortNames([...expectedNames].reverse())
    expect(records.map((record) => record[sortName])).toEqual(expectedNames)
  })

  test.each([
    ['A', 'Air'],
    ['B', 'The Beatles'],
    ['C', 'Édith Piaf'],
    ['E', 'Édith Piaf'],
    ['T', 'Toto'],
    ['Z', '10cc'],
    ['#', '10cc']
  ])('the index letter %s leads to %s', (letter, expectedName) => {
    const records = sortNames(['10cc', 'Air', 'Blur', 'Édith Piaf', 'The Beatles', 'Toto', 'Кино'])
    expect(records[findLetterIndex({ records, sortName, letter })][sortName]).toBe(expectedName)
  })

  test('an index letter after every name leads to the last record', () => {
    const records = sortNames(['Air', 'Blur', 'Cream'])
    expect(findLetterIndex({ records, sortName, letter: 'X' })).toBe(2)
  })
})

test('sorts the records of one artist by year, then title, with a missing year last', () => {
  const fieldsList = [
    { artist: 'The Beatles', title: 'Anthology', year: null },
    { artist: 'Beatles', title: 'Abbey Road', year: 1969 },
    { artist: 'The Beatles', title: 'Rubber Soul', year: 1965 },
    { artist: 'the beatles', title: 'Help!', year: 1965 }
  ]
  expect(sortTitles({ fieldsList, sortName: 'artist' }))
    .toEqual(['Help!', 'Rubber Soul', 'Abbey Road', 'Anthology'])
})

test('sorts by year, oldest first, with a missing year last', () => {
  const fieldsList = [
    { title: 'A', year: null },
    { title: 'B', year: 2001 },
    { title: 'C', year: 1959 }
  ]
  expect(sortTitles({ fieldsList, sortName: 'year' })).toEqual(['C', 'B', 'A'])
})

test('sorts the most recently added first, and records added together by artist', () => {
  const fieldsList = [
    { title: 'A', artist: 'Air', createdAt: '1999-01-01T00:00:00.000Z' },
    { title: 'B', artist: 'Cream', createdAt: '2026-02-01T00:00:00.000Z' },
    { title: 'C', artist: 'Blur', createdAt: '2026-02-01T00:00:00.000Z' },
    { title: 'D', artist: 'Doves', createdAt: '2026-02-01T00:00:00.001Z' }
  ]
  expect(sortTitles({ fieldsList, sortName: 'recentlyAdded' })).toEqual(['D', 'C', 'B', 'A'])
})

test('sorts the most recently played first, with unplayed records last', () => {
  const timestampsByTitle = {
    A: null,
    B: '2025-12-31T20:00:00.000Z',
    C: '2026-01-01T20:00:00.000Z'
  }
  const titles = sortTitles({
    fieldsList: [{ title: 'A' }, { title: 'B' }, { title: 'C' }],
    sortName: 'recentlyPlayed',
    getLastPlayedAt: ({ title }) => timestampsByTitle[title]
  })
  expect(titles).toEqual(['C', 'B', 'A'])
})

test('keeps two identical copies', () => {
  const fieldsList = [{ title: 'Dummy' }, { title: 'Dummy' }]
  expect(sortTitles({ fieldsList, sortName: 'artist' })).toEqual(['Dummy', 'Dummy'])
})
