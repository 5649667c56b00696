import {
  selectDueRecords,
  selectIsCleaningDue,
  selectStylusProjection
} from '#src/store/care-selectors.js'
import { handleAppStateChange } from '#src/store/lifecycle.js'
import { putCleaning } from '#src/store/record-documents.js'
import { deleteCleaningWithUndo, logCleaning, logPlay } from '#src/store/record-history.js'
import { putStylus } from '#src/store/styluses.js'
import { buildList, buildPlay, buildRecordDocument, buildStylus } from '#test/support/builders.js'
import { installFakeClock, launchStore } from '#test/support/store/launch-store.js'

function buildPlayedDocument (playCount) {
  return buildRecordDocument({ plays: buildList(playCount, () => buildPlay()) })
}

function getDuePlayCounts (store) {
  return store.select(selectDueRecords).map(({ playCountSinceCleaning }) => playCountSinceCleaning)
}

installFakeClock('2026-05-17T10:00:00.000Z')

describe('cleaning due', () => {
  test.each([
    ['starts with the tenth play', 9, logPlay, [false, true]],
    ['ends with a cleaning', 10, logCleaning, [true, false]]
  ])('%s', async (_, playCount, logEntry, expectedValues) => {
    const recordDocument = buildPlayedDocument(playCount)
    const recordId = recordDocument.record.id
    const store = await launchStore({ recordDocuments: [recordDocument] })
    const wasDue = store.select(selectIsCleaningDue, recordId)

    store.dispatch(logEntry({ recordId }))

    expect([wasDue, store.select(selectIsCleaningDue, recordId)]).toEqual(expectedValues)
  })

  test('lists the most overdue record first', async () => {
    const store = await launchStore({ recordDocuments: [10, 30, 9, 12].map(buildPlayedDocument) })

    expect(getDuePlayCounts(store)).toEqual([30, 12, 10])
  })

  test.each([
    ['the threshold of the active stylus', true, [10, 9, 3]],
    ['a threshold of 10 when no stylus is active', false, [10]]
  ])('uses %s', async (_, active, expectedCounts) => {
    const store = await launchStore({ recordDocuments: [2, 3, 9, 10].map(buildPlayedDocument) })

    store.dispatch(putStylus(buildStylus({ cleanThresholdPlays: 3, active })))

    expect(getDuePlayCounts(store)).toEqual(expectedCounts)
  })

  test.each([
    ['deleted', deleteCleaningWithUndo],
    ['backdated', (cleaning) => putCleaning({ ...cleaning, cleanedAt: '2026-01-15T20:00:00.000Z' })]
  ])('counts from the previous cleaning once the latest is %s', async (_, createAction) => {
    const recordDocument = buildRecordDocument({
      plays: [
        { playedAt: '2026-02-01T20:00:00.000Z' },
        { playedAt: '2026-03-01T20:00:00.000Z' },
        { playedAt: '2026-04-01T20:00:00.000Z' }
      ],
      cleanings: [
        { cleanedAt: '2026-02-15T20:00:00.000Z' },
        { cleanedAt: '2026-03-15T20:00:00.000Z' }
      ]
    })
    const styluses = [buildStylus({ cleanThresholdPlays: 1 })]
    const store = await launchStore({ recordDocuments: [recordDocument], styluses })
    const countsBeforeChange = getDuePlayCounts(store)

    store.dispatch(createAction(recordDocument.cleanings[1]))

    expect([countsBeforeChange, getDuePlayCounts(store)]).toEqual([[1], [2]])
  })
})

describe('the projection of a 10-hour stylus with 2 hours in its 10 days', () => {
  const stylus = buildStylus({ ratedHours: 10, installedAt: '2026-05-07' })
  const recordDocument = buildRecordDocument({
    plays: [{ stylusId: stylus.id, minutes: 120, playedAt: '2026-05-10T20:00:00.000Z' }]
  })
  let store

  const getEndDate = () => store.select(selectStylusProjection, stylus)?.endDate ?? null

  beforeEach(async () => {
    store = await launchStore({ recordDocuments: [recordDocument], styluses: [stylus] })
  })

  test('rounds 40 days to 6 weeks', () => {
    expect(getEndDate()).toBe('2026-06-28')
  })

  test('includes a play logged after the launch', () => {
    jest.advanceTimersByTime(60_000)

    store.dispatch(logPlay({ recordId: recordDocument.record.id, minutes: 120 }))

    expect(getEndDate()).toBe('2026-05-31')
  })

  test.each([
    ['2026-05-27T10:00:00.000Z', '2026-08-12'],
    ['2026-06-10T10:00:00.000Z', null]
  ])('is recalculated in the foreground at %s as %s', (timestamp, expectedDate) => {
    const dateAtLaunch = getEndDate()
    jest.setSystemTime(new Date(timestamp))

    store.dispatch(handleAppStateChange('active'))

    expect([dateAtLaunch, getEndDate()]).toEqual(['2026-06-28', expectedDate])
  })
})
