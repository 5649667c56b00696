import { selectDueRecords, selectStylusWear } from '#src/store/care-selectors.js'
import { selectCollection } from '#src/store/collection.js'
import { handleAppStateChange } from '#src/store/lifecycle.js'
import { selectPlayHistory, selectStatistics } from '#src/store/listening-selectors.js'
import {
  selectIsBarcodeOnShelf,
  selectRecordCount,
  selectRecordDocuments
} from '#src/store/record-documents.js'
import { logPlay } from '#src/store/record-history.js'
import { removeRecord } from '#src/store/record-removal.js'
import { selectShelfRecordCount } from '#src/store/shelf-selectors.js'
import { deleteStylus } from '#src/store/styluses.js'
import { dismissToast, selectToasts } from '#src/store/toasts.js'
import { buildRecordDocument, buildStylus } from '#test/support/builders.js'
import {
  installFakeClock,
  launchStore,
  restartStore,
  undoToast,
  waitForWrites
} from '#test/support/store/launch-store.js'

const STYLUS = buildStylus({ cleanThresholdPlays: 1 })
const PLAYED_DOCUMENT = buildRecordDocument({
  barcode: '042282852212',
  plays: [{ stylusId: STYLUS.id, minutes: 90, playedAt: '2026-05-16T20:00:00.000Z' }],
  cleanings: [{ cleanedAt: '2026-05-01T20:00:00.000Z' }]
})
const UNPLAYED_DOCUMENT = buildRecordDocument()
const PLAYED_ID = PLAYED_DOCUMENT.record.id
const UNPLAYED_ID = UNPLAYED_DOCUMENT.record.id

let store

const getStoredDocument = (recordId) => store.storage.getValue(`record:${recordId}`)
const getToastMessages = () => store.select(selectToasts).map(({ message }) => message)

installFakeClock('2026-05-17T10:00:00.000Z')

beforeEach(async () => {
  const recordDocuments = [PLAYED_DOCUMENT, UNPLAYED_DOCUMENT]
  store = await launchStore({ recordDocuments, styluses: [STYLUS] })
})

test.each([
  ['record count', selectRecordCount, [2, 1]],
  ['Shelf', selectShelfRecordCount, [2, 1]],
  ['export', (state) => selectCollection(state).recordDocuments.length, [2, 1]],
  ['stylus hours', (state) => selectStylusWear(state, STYLUS).usedHours, [1.5, 0]],
  ['care schedule', (state) => selectDueRecords(state).length, [1, 0]],
  ['statistics', (state) => selectStatistics(state).playCountIn30Days, [1, 0]],
  ['play history', (state) => selectPlayHistory(state, 10).length, [1, 0]],
  ['duplicate check', (state) => selectIsBarcodeOnShelf(state, '042282852212'), [true, false]]
])('a removed record leaves the %s at once', (_, selectValue, expectedValues) => {
  const valueBeforeRemoval = store.select(selectValue)

  store.dispatch(removeRecord(PLAYED_ID))

  expect([valueBeforeRemoval, store.select(selectValue)]).toEqual(expectedValues)
})

test('the toast has no second line for an unplayed record', () => {
  store.dispatch(removeRecord(UNPLAYED_ID))

  expect(store.select(selectToasts)[0].detail).toBeUndefined()
})

test('the toast has no second line for the plays of a deleted stylus', () => {
  store.dispatch(deleteStylus(STYLUS.id))

  store.dispatch(removeRecord(PLAYED_ID))

  expect(store.select(selectToasts)[0].detail).toBeUndefined()
})

describe('after a removal', () => {
  beforeEach(() => {
    store.dispatch(removeRecord(PLAYED_ID))
  })

  test('the toast says how far stylus hours fell', () => {
    expect(store.select(selectToasts)).toMatchObject([
      { message: 'Record removed', detail: 'Estimated stylus hours down 1.5 h' }
    ])
  })

  test('the record stays stored with deletedAt for 5,999 ms', async () => {
    await jest.advanceTimersByTimeAsync(5999)

    expect(getStoredDocument(PLAYED_ID).record.deletedAt).toBe('2026-05-17T10:00:00.000Z')
  })

  test('an Undo at 5,999 ms permanently restores the record and its history', async () => {
    await jest.advanceTimersByTimeAsync(5999)

    undoToast(store)
    await jest.advanceTimersByTimeAsync(60_000)

    expect(getStoredDocument(PLAYED_ID)).toEqual(PLAYED_DOCUMENT)
  })

  describe.each([
    ['6 seconds', () => jest.advanceTimersByTime(6000)],
    ['the app state "background"', () => store.dispatch(handleAppStateChange('background'))],
    ['a kill and a launch', async () => { store = await restartStore(store) }]
  ])('and then %s', (_, endUndoWindow) => {
    beforeEach(async () => {
      await endUndoWindow()
      await waitForWrites()
    })

    test('storage holds nothing of the record, its plays or its cleanings', () => {
      expect(JSON.stringify(store.storage.getSnapshot())).not.toContain(PLAYED_ID)
    })

    test('Undo is no longer offered', () => {
      expect(getToastMessages()).toEqual([])
    })

    test('the other record is unchanged', () => {
      expect(store.select(selectRecordDocuments)).toEqual([UNPLAYED_DOCUMENT])
    })
  })

  test('Undo still works after the app state "inactive"', () => {
    store.dispatch(handleAppStateChange('inactive'))
    store.dispatch(handleAppStateChange('active'))

    undoToast(store)

    expect(store.select(selectRecordCount)).toBe(2)
  })

  test('dismissing the toast does not cancel the deletion', async () => {
    store.dispatch(dismissToast(store.select(selectToasts)[0].id))
    await jest.advanceTimersByTimeAsync(6000)

    expect(getStoredDocument(PLAYED_ID)).toBeNull()
  })

  test('a later toast does not replace its toast', () => {
    store.dispatch(logPlay({ recordId: UNPLAYED_ID }))

    expect(getToastMessages()).toEqual(['Record removed', 'Play logged'])
  })

  test.each([
    [0, PLAYED_DOCUMENT],
    [1, UNPLAYED_DOCUMENT]
  ])('and a second one, the toast at index %i undoes only its own', (index, expectedDocument) => {
    store.dispatch(removeRecord(UNPLAYED_ID))

    undoToast(store, index)

    expect(store.select(selectRecordDocuments)).toEqual([expectedDocument])
  })

  test('a second removal 4 seconds later has its own 6 seconds', async () => {
    await jest.advanceTimersByTimeAsync(4000)
    store.dispatch(removeRecord(UNPLAYED_ID))
    await jest.advanceTimersByTimeAsync(5999)

    undoToast(store, 0)

    expect(store.select(selectRecordDocuments)).toEqual([UNPLAYED_DOCUMENT])
  })

  test.each([
    ['keeps the record for', 5999, true],
    ['deletes the record after', 6000, false]
  ])('and an Undo, a new removal %s %i ms', async (_, elapsedMs, isStored) => {
    await jest.advanceTimersByTimeAsync(2000)
    undoToast(store)
    store.dispatch(removeRecord(PLAYED_ID))

    await jest.advanceTimersByTimeAsync(elapsedMs)

    expect(getStoredDocument(PLAYED_ID) !== null).toBe(isStored)
  })
})

test('the toast does not report a fall of 0.0 hours', async () => {
  const stylus = buildStylus()
  const recordDocument = buildRecordDocument({ plays: [{ stylusId: stylus.id, minutes: 2 }] })
  const store = await launchStore({ recordDocuments: [recordDocument], styluses: [stylus] })

  store.dispatch(removeRecord(recordDocument.record.id))

  expect(store.select(selectToasts)[0].detail).toBe('Estimated stylus hours down 2 min')
})
