import { handleAppStateChange } from '#src/store/lifecycle.js'
import { selectPlayCount } from '#src/store/listening-selectors.js'
import { selectRecordCount } from '#src/store/record-documents.js'
import { addRecord } from '#src/store/record-editing.js'
import { logPlay } from '#src/store/record-history.js'
import { updateSettings } from '#src/store/settings.js'
import { flushWrites, selectStorageStatus } from '#src/store/storage-status.js'
import { deleteStylus, putStylus, selectStyluses } from '#src/store/styluses.js'
import { deleteWantItemWithUndo, selectWantItemCount } from '#src/store/want-items.js'
import {
  buildRecordDocument,
  buildRecordFields,
  buildStylus,
  buildWantItem
} from '#test/support/builders.js'
import {
  installFakeClock,
  launchStore,
  restartStore,
  waitForWrites
} from '#test/support/store/launch-store.js'

installFakeClock()

describe('after the write of a play fails', () => {
  let store

  beforeEach(async () => {
    const recordDocument = buildRecordDocument()
    store = await launchStore({ recordDocuments: [recordDocument] })
    store.storage.failingMethodNames = ['setMany']
    store.dispatch(logPlay({ recordId: recordDocument.record.id }))
    await waitForWrites()
  })

  test('the failure is reported', () => {
    expect(store.select(selectStorageStatus).hasWriteFailed).toBe(true)
  })

  test('the play still shows', () => {
    expect(store.select(selectPlayCount)).toBe(1)
  })

  test('the failure stays reported while a retry is in flight', async () => {
    store.storage.failingMethodNames = []
    store.storage.pauseWrites()

    store.dispatch(flushWrites())
    await waitForWrites()

    expect(store.select(selectStorageStatus).hasWriteFailed).toBe(true)
  })

  test('the failure stays reported when a retry fails', async () => {
    await store.dispatch(flushWrites())

    expect(store.select(selectStorageStatus).hasWriteFailed).toBe(true)
  })

  test('a successful retry clears the failure', async () => {
    store.storage.failingMethodNames = []

    await store.dispatch(flushWrites())

    expect(store.select(selectStorageStatus))
      .toMatchObject({ hasWriteFailed: false, pendingWriteCount: 0 })
  })

  test.each([
    ['Retry', flushWrites()],
    ['an unrelated change', updateSettings({ shelfView: 'list' })],
    ['going to the background', handleAppStateChange('background')]
  ])('%s stores the play once storage works', async (_, action) => {
    store.storage.failingMethodNames = []

    store.dispatch(action)

    const restartedStore = await restartStore(store)
    expect(restartedStore.select(selectPlayCount)).toBe(1)
  })
})

test('Retry completes a failed deletion', async () => {
  const wantItem = buildWantItem()
  const store = await launchStore({ wantItems: [wantItem] })
  store.storage.failingMethodNames = ['removeMany']
  store.dispatch(deleteWantItemWithUndo(wantItem))
  await waitForWrites()

  store.storage.failingMethodNames = []
  await store.dispatch(flushWrites())

  expect(store.storage.getValue(`wantItem:${wantItem.id}`)).toBeNull()
})

test.each([
  ['setMany', { recordCount: 0, wantItemCount: 1 }],
  ['removeMany', { recordCount: 1, wantItemCount: 1 }]
])('Got it keeps the want item when %s fails twice', async (methodName, expectedCounts) => {
  const wantItem = buildWantItem()
  const store = await launchStore({ wantItems: [wantItem] })
  store.storage.failingMethodNames = [methodName]

  store.dispatch(addRecord({ fields: buildRecordFields(), wantItemId: wantItem.id }))
  await waitForWrites()
  await store.dispatch(flushWrites())

  const { select } = await restartStore(store)
  expect({ recordCount: select(selectRecordCount), wantItemCount: select(selectWantItemCount) })
    .toEqual(expectedCounts)
})

test('a failed deletion of the active stylus never leaves two active', async () => {
  const stylus = buildStylus()
  const store = await launchStore({ styluses: [stylus] })
  store.storage.failingMethodNames = ['removeMany']
  store.dispatch(deleteStylus(stylus.id))
  await waitForWrites()

  store.dispatch(putStylus(buildStylus()))

  const { select } = await restartStore(store)
  expect(select(selectStyluses).filter(({ active }) => active)).toHaveLength(1)
})
