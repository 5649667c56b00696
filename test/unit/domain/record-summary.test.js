import { isCleaningDue, summarizeRecordDocument } from '#src/domain/record-summary.js'
import { buildList, buildPlay, buildRecordDocument } from '#test/support/builders.js'

// Edited times leave both lists in no particular order.
const PLAYS = [
  { playedAt: '2026-03-05T20:00:00.000Z' },
  { playedAt: '2026-03-09T20:00:00.000Z' },
  { playedAt: '2026-03-01T20:00:00.000Z' }
]
const CLEANINGS = [
  { cleanedAt: '2026-03-03T20:00:00.000Z' },
  { cleanedAt: '2026-02-01T20:00:00.000Z' }
]

test('summarises a record with no history', () => {
  expect(summarizeRecordDocument(buildRecordDocument())).toMatchObject({
    lastPlayedAt: null,
    lastCleanedAt: null,
    playCountSinceCleaning: 0
  })
})

test('finds the latest play and cleaning by their times', () => {
  const recordDocument = buildRecordDocument({ plays: PLAYS, cleanings: CLEANINGS })
  expect(summarizeRecordDocument(recordDocument)).toMatchObject({
    lastPlayedAt: '2026-03-09T20:00:00.000Z',
    lastCleanedAt: '2026-03-03T20:00:00.000Z'
  })
})

test.each([
  ['every play of a record that was never cleaned', [], 3],
  ['the plays after the latest cleaning', CLEANINGS, 2],
  ['no play at the time of the cleaning', [{ cleanedAt: '2026-03-09T20:00:00.000Z' }], 0]
])('counts %s', (_, cleanings, expectedCount) => {
  const recordDocument = buildRecordDocument({ plays: PLAYS, cleanings })
  expect(summarizeRecordDocument(recordDocument).playCountSinceCleaning).toBe(expectedCount)
})

test.each([
  { playCount: 0, cleanThresholdPlays: 1, isDue: false },
  { playCount: 9, cleanThresholdPlays: 10, isDue: false },
  { playCount: 10, cleanThresholdPlays: 10, isDue: true },
  { playCount: 11, cleanThresholdPlays: 10, isDue: true }
])('cleaning due is $isDue at $playCount of $cleanThresholdPlays plays', (row) => {
  const { playCount, cleanThresholdPlays, isDue } = row
  const recordDocument = buildRecordDocument({ plays: buildList(playCount, () => buildPlay()) })
  expect(isCleaningDue({ recordDocument, cleanThresholdPlays })).toBe(isDue)
})
