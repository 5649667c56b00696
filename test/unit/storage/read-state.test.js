import { handleAppStateChange, loadCollection } from '#src/store/lifecycle.js'
import { selectRecordCount } from '#src/store/record-documents.js'
import { addRecord } from '#src/store/record-editing.js'
import { selectLoadStatus, selectStorageStatus } from '#src/store/storage-status.js'
import {
  buildId,
  buildList,
  buildRecordDocument,
  buildRecordFields,
  buildStylus,
  buildWantItem
} from '#test/support/builders.js'
import {
  createStorageSnapshot,
  installFakeClock,
  loadStore,
  waitForWrites
} from '#test/support/store/launch-store.js'
import { createRecordingStorage } from '#test/support/store/recording-storage.js'

/** Returns storage with `recordCount` valid records, and `extraValues` as JSON text by key. */
async function createStorage ({ recordCount = 2, extraValues } = {}) {
  const recordDocuments = buildList(recordCount, () => buildRecordDocument())
  const snapshot = await createStorageSnapshot({ recordDocuments })
  return createRecordingStorage({ ...snapshot, ...extraValues })
}

async function addRecordAndEnterBackground (store) {
  store.dispatch(addRecord({ fields: buildRecordFields() }))
  store.dispatch(handleAppStateChange('background'))
  await waitForWrites()
}

installFakeClock()

test('a first launch stores only the schema version', async () => {
  const { storage } = await loadStore({ storage: createRecordingStorage() })

  expect(storage.getSnapshot()).toEqual({ schemaVersion: '1' })
})

test('a later launch writes nothing', async () => {
  const { storage } = await loadStore({ storage: await createStorage() })

  expect(storage.writes).toEqual([])
})

test('loads every one of 1,200 records', async () => {
  const store = await loadStore({ storage: await createStorage({ recordCount: 1200 }) })

  expect(store.select(selectRecordCount)).toBe(1200)
})

test('reads at most 500 keys at a time', async () => {
  const storage = await createStorage({ recordCount: 1200 })
  const getMany = jest.spyOn(storage, 'getMany')

  await loadStore({ storage })

  expect(Math.max(...getMany.mock.calls.map(([keys]) => keys.length))).toBe(500)
})

test('does not report an unknown key as unreadable', async () => {
  const storage = await createStorage({ extraValues: { otherKey: 'not JSON' } })

  const store = await loadStore({ storage })

  expect(store.select(selectStorageStatus).unreadableCount).toBe(0)
})

describe('an unreadable value', () => {
  const id = buildId()
  const serializeDocument = (fields) => JSON.stringify(buildRecordDocument({ id, ...fields }))

  describe.each([
    ['truncated JSON', 'record', serializeDocument().slice(0, 80)],
    ['null', 'record', 'null'],
    ['a record without a title', 'record', serializeDocument({ title: undefined })],
    ['a play without a time', 'record', serializeDocument({ plays: [{ playedAt: null }] })],
    ['a stylus rated 0 hours', 'stylus', JSON.stringify(buildStylus({ id, ratedHours: 0 }))],
    ['an invalid currency', 'wantItem', JSON.stringify(buildWantItem({ id, currency: '£' }))]
  ])('with %s', (_, keyPrefix, json) => {
    const key = `${keyPrefix}:${id}`
    let store

    beforeEach(async () => {
      store = await loadStore({ storage: await createStorage({ extraValues: { [key]: json } }) })
    })

    test('is reported while the other values load', () => {
      expect(store.select(selectStorageStatus).unreadableCount).toBe(1)
      expect(store.select(selectRecordCount)).toBe(2)
    })

    test('stays untouched in storage', async () => {
      await addRecordAndEnterBackground(store)

      expect(store.storage.getSnapshot()[key]).toBe(json)
    })
  })
})

describe.each(['getItem', 'getAllKeys', 'getMany'])('when %s fails', (methodName) => {
  let store

  beforeEach(async () => {
    const storage = await createStorage()
    storage.failingMethodNames = [methodName]
    store = await loadStore({ storage })
  })

  test('the load fails instead of giving an empty shelf', () => {
    expect(store.select(selectLoadStatus)).toBe('failed')
  })

  test('nothing is written', async () => {
    await addRecordAndEnterBackground(store)

    expect(store.storage.writes).toEqual([])
  })

  test('a retry loads the collection', async () => {
    store.storage.failingMethodNames = []

    await store.dispatch(loadCollection())

    expect(store.select(selectRecordCount)).toBe(2)
  })
})

describe.each(['2', '10'])('data with the newer schema version %s', (schemaVersion) => {
  let store

  beforeEach(async () => {
    store = await loadStore({ storage: await createStorage({ extraValues: { schemaVersion } }) })
  })

  test('is refused', () => {
    expect(store.select(selectLoadStatus)).toBe('unsupportedVersion')
  })

  test('is never overwritten', async () => {
    store.dispatch(handleAppStateChange('active'))
    await addRecordAndEnterBackground(store)

    expect(store.storage.writes).toEqual([])
  })
})

test('loads the other records when the read of one key rejects', async () => {
  const recordDocuments = [buildRecordDocument(), buildRecordDocument()]
  const storage = createRecordingStorage(await createStorageSnapshot({ recordDocuments }))
  const { getMany } = storage
  storage.getMany = (keys) => keys.includes(`record:${recordDocuments[0].record.id}`)
    ? Promise.reject(new Error('Row too big to fit into CursorWindow'))
    : getMany(keys)

  const store = await loadStore({ storage })

  expect(store.select(selectRecordCount)).toBe(1)
})
