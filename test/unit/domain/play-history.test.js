import fc from 'fast-check'

import { getPlayHistory, getRecordHistory } from '#src/domain/play-history.js'
import { PROPERTY_OPTIONS } from '#test/support/arbitraries.js'
import { buildRecordDocument } from '#test/support/builders.js'

/** `timestampLists` holds the play times of each record. */
function getDays ({ timestampLists, minPlayCount = 1000 }) {
  const recordDocuments = timestampLists.map((timestamps) =>
    buildRecordDocument({ plays: timestamps.map((playedAt) => ({ playedAt, minutes: 40 })) })
  )
  return getPlayHistory({ recordDocuments, minPlayCount }).map(({ plays, ...day }) =>
    ({ ...day, timestamps: plays.map(({ playedAt }) => playedAt) })
  )
}

const countPlaysByDay = (options) => getDays(options).map(({ timestamps }) => timestamps.length)

test('has no days without plays', () => {
  expect(getDays({ timestampLists: [[]] })).toEqual([])
})

test('groups the plays of all records by local day, latest first', () => {
  const timestampLists = [
    ['2026-05-15T22:59:59.999Z', '2026-05-15T23:00:00.000Z'],
    ['2026-05-16T19:00:00.000Z']
  ]
  expect(getDays({ timestampLists })).toEqual([
    {
      startedAt: '2026-05-15T23:00:00.000Z',
      minutes: 80,
      timestamps: ['2026-05-16T19:00:00.000Z', '2026-05-15T23:00:00.000Z']
    },
    { startedAt: '2026-05-14T23:00:00.000Z', minutes: 40, timestamps: ['2026-05-15T22:59:59.999Z'] }
  ])
})

test('keeps the 25 hours of the day the clocks go back together', () => {
  const timestampLists = [['2026-10-24T23:10:00.000Z', '2026-10-25T23:50:00.000Z']]
  expect(countPlaysByDay({ timestampLists })).toEqual([2])
})

test('ends the day the clocks go forward after 23 hours', () => {
  const timestampLists = [['2026-03-29T00:10:00.000Z', '2026-03-29T23:10:00.000Z']]
  expect(countPlaysByDay({ timestampLists })).toEqual([1, 1])
})

test.each([
  [1, [2]],
  [2, [2]],
  [3, [2, 1]],
  [4, [2, 1, 1]],
  [5, [2, 1, 1]]
])('a page of at least %i plays has whole days of %j plays', (minPlayCount, expectedCounts) => {
  const timestampLists = [
    ['2026-05-16T20:00:00.000Z', '2026-05-01T20:00:00.000Z'],
    ['2026-05-16T19:00:00.000Z'],
    ['2026-05-10T20:00:00.000Z']
  ]
  expect(countPlaysByDay({ timestampLists, minPlayCount })).toEqual(expectedCounts)
})

test('a page is the shortest prefix of the whole history that has enough plays', () => {
  const timestamp = fc
    .date({ min: new Date('2026-10-18'), max: new Date('2026-11-01'), noInvalidDate: true })
    .map((date) => date.toISOString())
  const input = fc.record({
    timestampLists: fc.array(fc.array(timestamp, { maxLength: 4 })),
    minPlayCount: fc.integer({ min: 1, max: 12 })
  })

  fc.assert(fc.property(input, ({ timestampLists, minPlayCount }) => {
    const latestTimestamps = timestampLists.flat().sort().slice(-minPlayCount)
    const expectedDays = getDays({ timestampLists })
      .filter(({ timestamps }) => latestTimestamps.includes(timestamps[0]))

    expect(getDays({ timestampLists, minPlayCount })).toEqual(expectedDays)
  }), PROPERTY_OPTIONS)
})

test('merges the plays and cleanings of a record, latest first', () => {
  const { plays, cleanings } = buildRecordDocument({
    plays: [{ playedAt: '2026-05-01T20:00:00.000Z' }, { playedAt: '2026-05-03T20:00:00.000Z' }],
    cleanings: [{ cleanedAt: '2026-05-02T20:00:00.000Z' }]
  })
  expect(getRecordHistory({ plays, cleanings })).toEqual([
    { id: plays[1].id, timestamp: '2026-05-03T20:00:00.000Z', play: plays[1] },
    { id: cleanings[0].id, timestamp: '2026-05-02T20:00:00.000Z', cleaning: cleanings[0] },
    { id: plays[0].id, timestamp: '2026-05-01T20:00:00.000Z', play: plays[0] }
  ])
})
