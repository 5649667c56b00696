import { saveCollectionChanges } from '#src/store/collection.js'
import { selectPlayCount } from '#src/store/listening-selectors.js'
import { editRecord } from '#src/store/record-editing.js'
import { logPlay } from '#src/store/record-history.js'
import { setShelfQuery, toggleShelfFilter } from '#src/store/shelf.js'
import { selectStorageStatus } from '#src/store/storage-status.js'
import { deleteWantItemWithUndo } from '#src/store/want-items.js'
import {
  buildId,
  buildList,
  buildRecordDocument,
  buildStylus,
  buildWantItem
} from '#test/support/builders.js'
import {
  installFakeClock,
  launchStore,
  restartStore,
  undoToast,
  waitForWrites
} from '#test/support/store/launch-store.js'

const RECORD_ID = buildId()
const RECORD_KEY = `record:${RECORD_ID}`
const NO_CHANGES = { recordDocuments: [], styluses: [], wantItems: [], settings: null }

const buildDocuments = (count, fields) => buildList(count, () => buildRecordDocument(fields))
const getBatchSizes = ({ storage }) => storage.writes.map(({ keys }) => keys.length)

function launchWithRecord () {
  return launchStore({ recordDocuments: [buildRecordDocument({ id: RECORD_ID })] })
}

installFakeClock()

test('logging a play among 5,000 records writes one key, at once', async () => {
  const recordDocuments = [...buildDocuments(4999), buildRecordDocument({ id: RECORD_ID })]
  const store = await launchStore({ recordDocuments, styluses: [buildStylus()] })

  store.dispatch(logPlay({ recordId: RECORD_ID }))
  await waitForWrites()

  expect(store.storage.writes).toEqual([{ methodName: 'setMany', keys: [RECORD_KEY] }])
})

test('searching and filtering write nothing', async () => {
  const store = await launchWithRecord()

  store.dispatch(setShelfQuery('blue'))
  store.dispatch(toggleShelfFilter({ filterName: 'decade', value: 1950 }))
  await waitForWrites()

  expect(store.storage.writes).toEqual([])
})

test('stores 1,201 records in batches of at most 500', async () => {
  const store = await launchStore()
  const recordDocuments = buildDocuments(1201)

  await store.dispatch(saveCollectionChanges({ ...NO_CHANGES, recordDocuments }))

  expect(getBatchSizes(store)).toEqual([500, 500, 201])
})

test('deletes 501 removed records in batches of at most 500', async () => {
  const recordDocuments = buildDocuments(501, { deletedAt: '2026-05-16T10:00:00.000Z' })

  const store = await launchStore({ recordDocuments })

  expect(getBatchSizes(store)).toEqual([500, 1])
})

test('stores the styluses and settings of a restore in its first batch', async () => {
  const store = await launchStore()
  const stylus = buildStylus()

  await store.dispatch(saveCollectionChanges({
    recordDocuments: buildDocuments(600),
    wantItems: buildList(600, () => buildWantItem()),
    styluses: [stylus],
    settings: { defaultMinutesPerPlay: 45 }
  }))

  expect(store.storage.writes[0].keys)
    .toEqual(expect.arrayContaining(['settings', `stylus:${stylus.id}`]))
})

test('reports the number of keys that are not stored yet', async () => {
  const store = await launchStore()
  store.storage.pauseWrites()

  store.dispatch(saveCollectionChanges({ ...NO_CHANGES, recordDocuments: buildDocuments(3) }))
  await waitForWrites()

  expect(store.select(selectStorageStatus).pendingWriteCount).toBe(3)
})

describe('while a write is in flight', () => {
  async function startPausedWrite (store, action) {
    store.storage.pauseWrites()
    store.dispatch(action)
    await waitForWrites()
  }

  test('no second write starts', async () => {
    const store = await launchWithRecord()
    await startPausedWrite(store, logPlay({ recordId: RECORD_ID }))

    store.dispatch(editRecord({ recordId: RECORD_ID, fields: { title: 'High Tide' } }))
    await waitForWrites()

    expect(store.storage.writes).toHaveLength(1)
  })

  test('a change to the same key is stored afterwards', async () => {
    const store = await launchWithRecord()
    await startPausedWrite(store, logPlay({ recordId: RECORD_ID }))

    store.dispatch(logPlay({ recordId: RECORD_ID }))
    store.storage.resumeWrites()

    const restartedStore = await restartStore(store)
    expect(restartedStore.select(selectPlayCount)).toBe(2)
  })

  test('an Undo of the deletion being written is stored afterwards', async () => {
    const wantItem = buildWantItem()
    const store = await launchStore({ wantItems: [wantItem] })
    await startPausedWrite(store, deleteWantItemWithUndo(wantItem))

    undoToast(store)
    store.storage.resumeWrites()
    await waitForWrites()

    expect(store.storage.getValue(`wantItem:${wantItem.id}`)).toEqual(wantItem)
  })
})
