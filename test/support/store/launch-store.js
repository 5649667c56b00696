// Runs the real store on stand-in services. Every function here needs Jest's fake timers.

import { writeCollection } from '#dev/sample-data/sample-collection.js'
import { createFakeBilling } from '#dev/stand-ins/billing.js'
import { createStore } from '#src/store/create-store.js'
import { loadCollection } from '#src/store/lifecycle.js'
import { dismissToast, selectToasts } from '#src/store/toasts.js'
import { createRecordingStorage } from './recording-storage.js'

/** Runs each test of the calling file on fake timers that start at the ISO `timestamp`. */
export function installFakeClock (timestamp = '2026-05-17T10:00:00.000Z') {
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date(timestamp) })
  })
  afterEach(() => {
    jest.useRealTimers()
  })
}

/** Lets started writes finish. Unlike `flushWrites`, it starts and retries none. */
export function waitForWrites () {
  return jest.advanceTimersByTimeAsync(0)
}

/** Returns the storage values, as JSON text by key, that hold `collection`. */
export async function createStorageSnapshot (collection) {
  const storage = createRecordingStorage()
  await writeCollection({ storage, collection })
  return storage.getSnapshot()
}

/** Returns `{ storage, dispatch, select }` for a new store, after it has loaded `storage`. */
export async function loadStore ({ storage, billing = createFakeBilling(), fileService }) {
  const { dispatch, getState } = createStore({ storage, billing, fileService })
  await dispatch(loadCollection())
  await waitForWrites()
  const select = (selector, ...parameters) => selector(getState(), ...parameters)
  return { storage, dispatch, select }
}

/** Loads a store whose storage already holds the given entities. */
export async function launchStore ({ billing, fileService, ...collection } = {}) {
  const storage = createRecordingStorage(await createStorageSnapshot(collection))
  return loadStore({ storage, billing, fileService })
}

/** Simulates a kill and a launch: a new store loads a copy of the completed writes. */
export async function restartStore (store) {
  await waitForWrites()
  return loadStore({ storage: createRecordingStorage(store.storage.getSnapshot()) })
}

/** Dispatches what the Undo link of a toast does. `toastIndex` defaults to the latest toast. */
export function undoToast (store, toastIndex = -1) {
  const { id, undoAction } = store.select(selectToasts).at(toastIndex)
  store.dispatch(undoAction)
  store.dispatch(dismissToast(id))
}
