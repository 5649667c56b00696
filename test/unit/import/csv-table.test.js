import { getEntryNames, parseFile, planFile } from './import-steps.js'

function getColumnNames (content) {
  return parseFile({ content }).table.columns.map(({ name }) => name)
}

test.each([
  ['commas', 'Artist,Title\nHarbour,"Low, Slow"\nUnit Nine,Pulse\n'],
  ['semicolons', 'Artist;Title\nHarbour;Low, Slow\nUnit Nine;Pulse\n'],
  ['tabs', 'Artist\tTitle\nHarbour\tLow, Slow\nUnit Nine\tPulse\n'],
  ['vertical bars', 'Artist|Title\nHarbour|Low, Slow\nUnit Nine|Pulse\n'],
  ['a sep= line', 'sep=;\r\nArtist;Title\r\nHarbour;Low, Slow\r\nUnit Nine;Pulse\r\n'],
  ['CRLF', 'Artist,Title\r\nHarbour,"Low, Slow"\r\nUnit Nine,Pulse\r\n'],
  ['CR', 'Artist,Title\rHarbour,"Low, Slow"\rUnit Nine,Pulse\r'],
  ['mixed line endings', 'Artist,Title\r\nHarbour,"Low, Slow"\rUnit Nine,Pulse\n'],
  ['no final line ending', 'Artist,Title\nHarbour,"Low, Slow"\nUnit Nine,"Pulse" '],
  ['a byte order mark', '\ufeff"Artist",Title\nHarbour,"Low, Slow"\nUnit Nine,Pulse\n'],
  ['blank rows', '\nArtist,Title\n,\nHarbour,"Low, Slow"\n  \nUnit Nine,Pulse\n\n'],
  ['title rows', 'LPs, EPs, singles\nMay, 2026\nArtist;Title\nHarbour;Low, Slow\nUnit Nine;Pulse'],
  ['a metadata row', 'Count,2,\nArtist,Title,Year\nHarbour,"Low, Slow",\nUnit Nine,Pulse,'],
  ['padded cells', ' Artist , Title\n Harbour , "Low, Slow" \nUnit\u00a0Nine,\tPulse\n'],
  ['trailing delimiters', 'Artist,Title\nHarbour,"Low, Slow",,\nUnit Nine,Pulse\n'],
  ['short rows', 'Artist,Title,Year\nHarbour,"Low, Slow",1974\nUnit Nine,Pulse'],
  ['a repeated header', 'Artist,Title\nHarbour,"Low, Slow"\n\ufeffARTIST,TITLE\nUnit Nine,Pulse'],
  ['a header among the rows', 'Harbour,"Low, Slow",1974\nArtist,Title,Year\nUnit Nine,Pulse,1996']
])('reads a file with %s like the clean file', (description, content) => {
  expect(planFile({ content })).toMatchObject({
    entries: [
      { fields: { artist: 'Harbour', title: 'Low, Slow' } },
      { fields: { artist: 'Unit Nine', title: 'Pulse' } }
    ],
    skippedRows: []
  })
})

test.each([
  '"Tides" (Remastered)',
  'The 12" Mixes'
])('keeps the quotation marks of the unquoted cell %s', (title) => {
  const plan = planFile({ content: `Artist,Title\nHarbour,${title}\nUnit Nine,"Pulse"\n` })
  expect(getEntryNames(plan)).toEqual([['Harbour', title], ['Unit Nine', 'Pulse']])
})

test('numbers rows as a spreadsheet shows them', () => {
  const content = 'sep=,\nRecords\nArtist,Title,Notes\nHarbour,Low,"one\ntwo"\n\nUnit Nine,Pulse,'
  expect(planFile({ content }).entries.map(({ rowNumber }) => rowNumber)).toEqual([3, 5])
})

test('samples the first three non-empty cells of a column', () => {
  const content = 'Artist,Title,Year\nA,B,\nA,B,1971\nA,B,1972\nA,B,1973\nA,B,1974\n'
  expect(parseFile({ content }).table.columns[2].sampleCells).toEqual(['1971', '1972', '1973'])
})

test('omits a column with neither a name nor a value', () => {
  expect(getColumnNames('Title,,Artist,\nPulse,,Unit Nine,\n')).toEqual(['Title', 'Artist'])
})

describe('a file without a recognisable header', () => {
  const content = '[unknown];Low, Slow;Album\nUnit Nine;Pulse;Album\n'

  test('has no column assigned', () => {
    expect(parseFile({ content }).options.columnFields).toEqual([null, null, null])
  })

  test('imports every row once the columns are assigned', () => {
    const plan = planFile({ content, options: { columnFields: ['artist', 'title', null] } })
    expect(getEntryNames(plan)).toEqual([['[unknown]', 'Low, Slow'], ['Unit Nine', 'Pulse']])
  })

  test.each([
    ['Wykonawca,Tytuł,Rok\nHarbour,Low Tide,1974\n', ['Wykonawca', 'Tytuł', 'Rok']],
    ['Who,Title\nHarbour,Low Tide\n', ['Who', 'Title']],
    ['Harbour,Low Tide,unknown\nUnit Nine,Pulse,1996\n', [null, null, null]]
  ])('names the columns of %j as %j', (text, expected) => {
    expect(getColumnNames(text)).toEqual(expected)
  })
})

describe('cells beyond the header', () => {
  test.each([
    ['every row has one', 'Artist,Title\nHarbour,Low Tide,1974\nShelf 2\nUnit Nine,Pulse,1996\n'],
    ['a spreadsheet padded every row', 'Artist,Title,\nHarbour,Low Tide,signed\nUnit Nine,Pulse,\n']
  ])('are an unnamed column when %s', (description, content) => {
    expect(getColumnNames(content)).toEqual(['Artist', 'Title', null])
  })

  test.each([
    ['one row has one', 'Artist,Title,Year\nA,Low,1974\nRoe,Marr,Voices,1969\n'],
    ['its last cell is empty', 'Artist,Title,Year\nA,Low,1974\nRoe, Marr,Voices,\n'],
    ['each line ends with a delimiter', 'Artist,Title,Year,\nA,Low,1974,\nRoe,Marr,Voices,1969,\n'],
    ['a spreadsheet saved the file', 'Artist,Title,Year,\nA,Low,1974,\nRoe, Marr,Voices,1969\n']
  ])('mark a shifted row when %s', (description, content) => {
    expect(planFile({ content }).skippedRows)
      .toMatchObject([{ rowNumber: 3, reason: 'extraCells' }])
  })
})
