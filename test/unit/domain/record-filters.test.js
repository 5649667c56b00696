import { EMPTY_FILTERS, filterRecords, getFilterOptions } from '#src/domain/record-filters.js'
import { buildRecord } from '#test/support/builders.js'

const NOW = new Date('2026-05-17T10:00:00.000Z')

const RECORDS = [
  { title: 'A', year: 1980, format: '7", Single', mediaGrade: 'G', location: 'Box 10' },
  { title: 'B', year: 1979, format: '2×LP', mediaGrade: 'VG+', location: 'Box 2' },
  { title: 'C', year: 1970, format: 'LP, Album, RE', mediaGrade: 'NM', location: 'attic' },
  { title: 'D', year: 1969, format: 'Box Set', mediaGrade: 'NM' },
  { title: 'E' }
].map((fields) => buildRecord(fields))

const LAST_PLAYED_AT_BY_TITLE = {
  A: '2026-05-16T10:00:00.000Z',
  B: '2025-05-17T10:00:00.000Z',
  C: '2025-05-17T09:59:59.999Z',
  D: null,
  E: null
}

test.each([
  [{}, ['A', 'B', 'C', 'D', 'E']],
  [{ playStatus: ['neverPlayed'] }, ['D', 'E']],
  [{ playStatus: ['notPlayedInYear'] }, ['C', 'D', 'E']],
  [{ format: ['LP'] }, ['B', 'C']],
  [{ format: ['7"', 'Other'] }, ['A', 'D']],
  [{ mediaGrade: ['NM', 'G'] }, ['A', 'C', 'D']],
  [{ decade: [1970] }, ['B', 'C']],
  [{ location: ['Box 2'] }, ['B']],
  [{ decade: [1970], mediaGrade: ['NM'] }, ['C']],
  [{ playStatus: ['neverPlayed'], format: ['LP'] }, []]
])('the filters %j match %j', (filters, expectedTitles) => {
  const records = filterRecords({
    records: RECORDS,
    filters: { ...EMPTY_FILTERS, ...filters },
    getLastPlayedAt: ({ title }) => LAST_PLAYED_AT_BY_TITLE[title],
    now: NOW
  })
  expect(records.map(({ title }) => title)).toEqual(expectedTitles)
})

test.each([
  ['playStatus', ['neverPlayed', 'notPlayedInYear']],
  ['format', ['LP', '7"', 'Other']],
  ['mediaGrade', ['NM', 'VG+', 'G']],
  ['decade', [1960, 1970, 1980]],
  ['location', ['attic', 'Box 2', 'Box 10']]
])('the %s filter offers %j', (filterName, expectedValues) => {
  const options = getFilterOptions({ records: RECORDS, filters: EMPTY_FILTERS })
  expect(options[filterName]).toEqual(expectedValues)
})

test('still offers a selected value that no record has, so that it can be cleared', () => {
  const filters = { ...EMPTY_FILTERS, decade: [1950] }
  expect(getFilterOptions({ records: RECORDS, filters }).decade).toEqual([1950, 1960, 1970, 1980])
})
