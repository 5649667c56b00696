// The fixture holds the value of each storage key as schema version 1 wrote it. Phones keep that
// data, so never edit the fixture: a release that changes the layout must migrate it.

import { selectIsCleaningDue, selectStylusWear } from '#src/store/care-selectors.js'
import { selectCollection } from '#src/store/collection.js'
import { selectEntitlement } from '#src/store/entitlement.js'
import { selectStorageStatus } from '#src/store/storage-status.js'
import { selectActiveStylus } from '#src/store/styluses.js'
import STORED_VALUES from '#test/fixtures/storage-v1.json'
import { installFakeClock, loadStore, restartStore } from '#test/support/store/launch-store.js'
import { createRecordingStorage } from '#test/support/store/recording-storage.js'

// The third record was in its undo window, so the launch deletes it.
const EXPECTED_COLLECTION = {
  recordDocuments: [
    STORED_VALUES['record:1a000000-0000-4000-8000-000000000001'],
    STORED_VALUES['record:1a000000-0000-4000-8000-000000000002']
  ],
  styluses: [
    STORED_VALUES['stylus:5a000000-0000-4000-8000-000000000001'],
    STORED_VALUES['stylus:5a000000-0000-4000-8000-000000000002']
  ],
  wantItems: [
    STORED_VALUES['wantItem:4a000000-0000-4000-8000-000000000001'],
    STORED_VALUES['wantItem:4a000000-0000-4000-8000-000000000002']
  ],
  settings: STORED_VALUES.settings
}

let store

installFakeClock()

beforeEach(async () => {
  const entries = Object.entries(STORED_VALUES).map(([key, value]) => [key, JSON.stringify(value)])
  store = await loadStore({ storage: createRecordingStorage(Object.fromEntries(entries)) })
})

test('opens with no unreadable value', () => {
  expect(store.select(selectStorageStatus))
    .toMatchObject({ loadStatus: 'ready', unreadableCount: 0 })
})

test('keeps every entity and field', () => {
  expect(store.select(selectCollection)).toMatchObject(EXPECTED_COLLECTION)
})

test('keeps every entity and field on the second launch', async () => {
  const restartedStore = await restartStore(store)

  expect(restartedStore.select(selectCollection)).toMatchObject(EXPECTED_COLLECTION)
})

test('keeps the cached entitlement', () => {
  expect(store.select(selectEntitlement)).toMatchObject(STORED_VALUES.entitlement)
})

test('derives stylus hours from the stored plays', () => {
  expect(store.select(selectStylusWear, store.select(selectActiveStylus)).usedHours).toBe(12.8)
})

test('derives cleaning due from the stored history', () => {
  expect(store.select(selectIsCleaningDue, '1a000000-0000-4000-8000-000000000001')).toBe(true)
})
