import { selectStylusWear } from '#src/store/care-selectors.js'
import { handleAppStateChange } from '#src/store/lifecycle.js'
import { putPlay, selectRecordDocument } from '#src/store/record-documents.js'
import { editRecord } from '#src/store/record-editing.js'
import {
  deleteCleaningWithUndo,
  deletePlayWithUndo,
  logCleaning,
  logPlay
} from '#src/store/record-history.js'
import { removeRecord } from '#src/store/record-removal.js'
import { selectToasts } from '#src/store/toasts.js'
import { buildId, buildRecordDocument, buildStylus } from '#test/support/builders.js'
import {
  installFakeClock,
  launchStore,
  undoToast,
  waitForWrites
} from '#test/support/store/launch-store.js'

const RECORD_ID = buildId()
const STYLUS = buildStylus()

function launchWithRecord ({ styluses = [STYLUS], ...fields } = {}) {
  const recordDocuments = [buildRecordDocument({ id: RECORD_ID, ...fields })]
  return launchStore({ recordDocuments, styluses })
}

const getPlays = (store) => store.select(selectRecordDocument, RECORD_ID).plays
const getCleanings = (store) => store.select(selectRecordDocument, RECORD_ID).cleanings
const getUsedHours = (store) => store.select(selectStylusWear, STYLUS).usedHours

installFakeClock('2026-05-17T10:00:00.000Z')

describe('logging a play', () => {
  test('copies the minutes of the record and links the active stylus', async () => {
    const styluses = [buildStylus({ active: false, installedAt: '2026-05-01' }), STYLUS]
    const store = await launchWithRecord({ minutesPerPlay: 46, styluses })

    store.dispatch(logPlay({ recordId: RECORD_ID }))

    expect(getPlays(store)).toEqual([{
      id: expect.any(String),
      recordId: RECORD_ID,
      stylusId: STYLUS.id,
      playedAt: '2026-05-17T10:00:00.000Z',
      minutes: 46
    }])
  })

  test('saves it unlinked when no stylus is active', async () => {
    const store = await launchWithRecord({ styluses: [buildStylus({ active: false })] })

    store.dispatch(logPlay({ recordId: RECORD_ID }))

    expect(getPlays(store)).toMatchObject([{ stylusId: null }])
  })

  test.each([
    ['prompts for a stylus when there is none', [], true],
    ['does not prompt when a stylus is active', [STYLUS], false]
  ])('%s', async (_, styluses, hasStylusPrompt) => {
    const store = await launchWithRecord({ styluses })

    store.dispatch(logPlay({ recordId: RECORD_ID }))

    expect(store.select(selectToasts)).toMatchObject([{ message: 'Play logged', hasStylusPrompt }])
  })

  test('twice leaves one toast, which undoes the latest play', async () => {
    const store = await launchWithRecord()
    store.dispatch(logPlay({ recordId: RECORD_ID, minutes: 20 }))
    store.dispatch(logPlay({ recordId: RECORD_ID, minutes: 25 }))

    undoToast(store, 0)

    expect(getPlays(store)).toMatchObject([{ minutes: 20 }])
  })

  test.each([
    [5999, 1],
    [6000, 0]
  ])('again restarts the toast: %i ms later, %i shows', async (elapsedMs, expectedCount) => {
    const store = await launchWithRecord()
    store.dispatch(logPlay({ recordId: RECORD_ID }))
    jest.advanceTimersByTime(4000)

    store.dispatch(logPlay({ recordId: RECORD_ID }))
    jest.advanceTimersByTime(elapsedMs)

    expect(store.select(selectToasts)).toHaveLength(expectedCount)
  })
})

describe('with plays of 30 and 60 minutes', () => {
  let store
  let plays

  beforeEach(async () => {
    store = await launchWithRecord({
      plays: [{ stylusId: STYLUS.id, minutes: 30 }, { stylusId: STYLUS.id, minutes: 60 }]
    })
    plays = getPlays(store)
  })

  test.each([
    ['editing the minutes of one', (play) => putPlay({ ...play, minutes: 120 }), 3],
    ['unlinking one', (play) => putPlay({ ...play, stylusId: null }), 1],
    ['deleting one', deletePlayWithUndo, 1]
  ])('%s recalculates stylus hours at once', (_, createAction, expectedHours) => {
    const hoursBeforeChange = getUsedHours(store)

    store.dispatch(createAction(plays[0]))

    expect([hoursBeforeChange, getUsedHours(store)]).toEqual([1.5, expectedHours])
  })

  test('editing the minutes per play of the record leaves both unchanged', () => {
    store.dispatch(editRecord({ recordId: RECORD_ID, fields: { minutesPerPlay: 5 } }))

    expect(getUsedHours(store)).toBe(1.5)
  })

  test('each deletion has its own Undo', () => {
    store.dispatch(deletePlayWithUndo(plays[0]))
    store.dispatch(deletePlayWithUndo(plays[1]))

    undoToast(store, 0)

    expect(getPlays(store)).toEqual([plays[0]])
  })

  test('undoing a deletion stores nothing once the record is deleted', async () => {
    store.dispatch(deletePlayWithUndo(plays[0]))
    store.dispatch(removeRecord(RECORD_ID))
    store.dispatch(handleAppStateChange('background'))

    undoToast(store)
    await waitForWrites()

    expect(JSON.stringify(store.storage.getSnapshot())).not.toContain(RECORD_ID)
  })
})

describe('a cleaning', () => {
  test('is logged at the current time', async () => {
    const store = await launchWithRecord()

    store.dispatch(logCleaning({ recordId: RECORD_ID }))

    expect(getCleanings(store)).toEqual([
      { id: expect.any(String), recordId: RECORD_ID, cleanedAt: '2026-05-17T10:00:00.000Z' }
    ])
  })

  test('can be undone', async () => {
    const store = await launchWithRecord()
    store.dispatch(logCleaning({ recordId: RECORD_ID }))

    undoToast(store)

    expect(getCleanings(store)).toEqual([])
  })

  test('returns when its deletion is undone', async () => {
    const store = await launchWithRecord({ cleanings: [{}] })
    const [cleaning] = getCleanings(store)
    store.dispatch(deleteCleaningWithUndo(cleaning))

    undoToast(store)

    expect(getCleanings(store)).toEqual([cleaning])
  })
})
