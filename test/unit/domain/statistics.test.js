import { calculateStatistics } from '#src/domain/statistics.js'
import { buildList, buildPlay, buildRecordDocument } from '#test/support/builders.js'

const NOW = new Date('2026-05-17T10:00:00.000Z')

function getStatistics (fieldsList, now = NOW) {
  const recordDocuments = fieldsList.map((fields) => buildRecordDocument(fields))
  return calculateStatistics({ recordDocuments, now })
}

function getPlayStatistics (timestamps, now) {
  return getStatistics([{ plays: timestamps.map((playedAt) => ({ playedAt })) }], now)
}

function getMostPlayedCounts (playCounts) {
  const fieldsList = playCounts.map((count) => ({ plays: buildList(count, () => buildPlay()) }))
  return getStatistics(fieldsList).mostPlayedRecords.map(({ playCount }) => playCount)
}

test('reports zeros for an empty shelf', () => {
  expect(getStatistics([])).toMatchObject({
    recordCount: 0,
    playCountIn30Days: 0,
    playCountIn365Days: 0,
    mostPlayedRecords: [],
    mediaGrades: [],
    sleeveGrades: []
  })
})

test('counts played and unplayed records', () => {
  expect(getStatistics([{}, { plays: [{}] }]).recordCount).toBe(2)
})

test.each([
  ['2026-05-17T10:00:00.000Z', 1, 1],
  ['2026-04-17T10:00:00.000Z', 1, 1],
  ['2026-04-17T09:59:59.999Z', 0, 1],
  ['2025-05-17T10:00:00.000Z', 0, 1],
  ['2025-05-17T09:59:59.999Z', 0, 0]
])('a play at %s counts %i in 30 days and %i in 365 days', (playedAt, countIn30, countIn365) => {
  expect(getPlayStatistics([playedAt]))
    .toMatchObject({ playCountIn30Days: countIn30, playCountIn365Days: countIn365 })
})

test('counts plays in the last 12 local months, oldest first', () => {
  const { months } = getPlayStatistics([
    '2025-05-31T22:59:59.999Z',
    '2025-05-31T23:00:00.000Z',
    '2025-12-31T23:30:00.000Z',
    '2026-04-30T23:30:00.000Z',
    '2026-05-17T09:00:00.000Z'
  ])
  expect(months.map(({ playCount }) => playCount)).toEqual([1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 2])
})

test('includes the first day of 12 months that span a leap day', () => {
  const now = new Date('2028-12-31T23:59:00.000Z')
  const { months } = getPlayStatistics(['2028-01-01T00:00:00.000Z'], now)
  expect(months[0]).toEqual({ startedAt: '2028-01-01T00:00:00.000Z', playCount: 1 })
})

test('ranks records by their plays of all time', () => {
  const oldPlay = { playedAt: '2020-01-01T20:00:00.000Z' }
  const { mostPlayedRecords } = getStatistics([
    { title: 'Recent', plays: [{ playedAt: '2026-05-16T20:00:00.000Z' }] },
    { title: 'Old', plays: [oldPlay, oldPlay] }
  ])
  expect(mostPlayedRecords.map(({ record }) => record.title)).toEqual(['Old', 'Recent'])
})

test('does not rank an unplayed record', () => {
  expect(getMostPlayedCounts([0, 1])).toEqual([1])
})

test('ranks at most ten records', () => {
  expect(getMostPlayedCounts([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]))
    .toEqual([11, 10, 9, 8, 7, 6, 5, 4, 3, 2])
})

test('splits the media grades in use from best to worst, then not graded', () => {
  const fieldsList = ['G', null, 'VG+', 'M', 'VG+'].map((mediaGrade) => ({ mediaGrade }))
  expect(getStatistics(fieldsList).mediaGrades).toEqual([
    { grade: 'M', recordCount: 1 },
    { grade: 'VG+', recordCount: 2 },
    { grade: 'G', recordCount: 1 },
    { grade: null, recordCount: 1 }
  ])
})

test('counts generic, missing and ungraded sleeves separately', () => {
  const fieldsList = [null, 'None', 'Generic', 'P'].map((sleeveGrade) => ({ sleeveGrade }))
  expect(getStatistics(fieldsList).sleeveGrades).toEqual([
    { grade: 'P', recordCount: 1 },
    { grade: 'Generic', recordCount: 1 },
    { grade: 'None', recordCount: 1 },
    { grade: null, recordCount: 1 }
  ])
})
