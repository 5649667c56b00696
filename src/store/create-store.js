import { combineSlices, configureStore } from '@reduxjs/toolkit'

import { getStateChanges } from '#src/storage/state-changes.js'
import { createWriteQueue } from '#src/storage/write-queue.js'
import { clockSlice } from './clock.js'
import { entitlementSlice } from './entitlement.js'
import { recordDocumentsSlice } from './record-documents.js'
import { settingsSlice } from './settings.js'
import { shelfSlice } from './shelf.js'
import { setWriteStatus, storageStatusSlice } from './storage-status.js'
import { stylusesSlice } from './styluses.js'
import { toastsSlice } from './toasts.js'
import { wantItemsSlice } from './want-items.js'

const rootReducer = combineSlices(
  clockSlice,
  entitlementSlice,
  recordDocumentsSlice,
  settingsSlice,
  shelfSlice,
  storageStatusSlice,
  stylusesSlice,
  toastsSlice,
  wantItemsSlice
)

/** Returns a store that writes every change to `storage` once `loadCollection` has succeeded. */
export function createStore ({ storage, billing, fileService }) {
  const writeQueue = createWriteQueue({
    storage,
    onStatusChange: (status) => store.dispatch(setWriteStatus(status))
  })

  const store = configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({
      thunk: { extraArgument: { storage, billing, fileService, writeQueue } },
      // Both development checks traverse the whole collection on every action.
      immutableCheck: false,
      serializableCheck: false
    })
  })

  let state = store.getState()
  store.subscribe(() => {
    const previousState = state
    state = store.getState()
    if (previousState.storageStatus.loadStatus !== 'ready') return
    writeQueue.enqueue(getStateChanges({ previousState, state }))
  })

  return store
}
