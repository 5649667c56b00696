import { pickRecord } from '#src/domain/record-picker.js'
import { buildList, buildRecord } from '#test/support/builders.js'

const NOW = new Date('2026-05-17T10:00:00.000Z')
const PICK_COUNT = 1000

/** Returns how often each record is picked over PICK_COUNT evenly spaced random values. */
function countPicks (lastPlayedTimestamps) {
  const records = lastPlayedTimestamps.map(() => buildRecord())
  const picks = buildList(PICK_COUNT, (index) => pickRecord({
    records,
    getLastPlayedAt: (record) => lastPlayedTimestamps[records.indexOf(record)],
    now: NOW,
    randomValue: (index + 0.5) / PICK_COUNT
  }))
  return records.map((record) => picks.filter((pick) => pick === record).length)
}

test('weights records played 0, 9 and 89 days ago as 1, 10 and 90', () => {
  const timestamps = [NOW.toISOString(), '2026-05-08T10:00:00.000Z', '2026-02-17T10:00:00.000Z']
  expect(countPicks(timestamps)).toEqual([10, 99, 891])
})

test('picks evenly among records that were never played', () => {
  expect(countPicks([null, null, null, null])).toEqual([250, 250, 250, 250])
})

test('weights a record that was never played as at least a year', () => {
  expect(countPicks([NOW.toISOString(), null])).toEqual([3, 997])
})

test('weights a record that was never played like the one unplayed for longest', () => {
  expect(countPicks(['2020-01-01T10:00:00.000Z', null])).toEqual([500, 500])
})

test('weights a play in the future like one made now', () => {
  expect(countPicks(['2026-06-01T10:00:00.000Z', NOW.toISOString()])).toEqual([500, 500])
})

test.each([
  [0, 'First'],
  [1 - Number.EPSILON, 'Last']
])('randomValue %d picks %s', (randomValue, expectedTitle) => {
  const records = [buildRecord({ title: 'First' }), buildRecord({ title: 'Last' })]
  const record = pickRecord({ records, getLastPlayedAt: () => null, now: NOW, randomValue })
  expect(record.title).toBe(expectedTitle)
})
