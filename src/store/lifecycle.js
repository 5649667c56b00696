import { getSearchText } from '#src/domain/record-search.js'
import { summarizeRecordDocument } from '#src/domain/record-summary.js'
import { readState, UnsupportedSchemaVersionError } from '#src/storage/read-state.js'
import { SCHEMA_VERSION, SCHEMA_VERSION_KEY } from '#src/storage/storage-layout.js'
import { refreshClock } from './clock.js'
import { refreshEntitlement } from './entitlement.js'
import { yieldToEventLoop } from './event-loop.js'
import { selectRecordDocuments } from './record-documents.js'
import { deleteRemovedRecords } from './record-removal.js'
import { hydrateState } from './shared-actions.js'
import { selectSearchIndex } from './shelf-selectors.js'
import { flushWrites, setLoadStatus } from './storage-status.js'

const WARM_UP_BATCH_SIZE = 100

export const loadCollection = () => async (dispatch, getState, { storage, writeQueue }) => {
  dispatch(setLoadStatus('loading'))
  try {
    const { slices, unreadableCount, hasSchemaVersion } = await readState(storage)
    dispatch(hydrateState({ ...slices, unreadableCount }))
    if (!hasSchemaVersion) writeQueue.enqueue([[SCHEMA_VERSION_KEY, SCHEMA_VERSION]])
    // Completes removals whose undo window was interrupted by the process being killed.
    dispatch(deleteRemovedRecords())
  } catch (error) {
    const isUnsupported = error instanceof UnsupportedSchemaVersionError
    dispatch(setLoadStatus(isUnsupported ? 'unsupportedVersion' : 'failed'))
  }
}

/** Fills the per-record caches in small batches, so that the first search or Care does not. */
export const warmCaches = () => async (dispatch, getState) => {
  for (const [index, recordDocument] of selectRecordDocuments(getState()).entries()) {
    if (index % WARM_UP_BATCH_SIZE === 0) await yieldToEventLoop()
    summarizeRecordDocument(recordDocument)
    getSearchText(recordDocument.record)
  }
  selectSearchIndex(getState())
}

/** `appState` is a value of React Native's AppState. 'inactive' changes nothing. */
export const handleAppStateChange = (appState) => (dispatch) => {
  if (appState === 'background') {
    dispatch(deleteRemovedRecords())
    dispatch(flushWrites())
  }
  if (appState === 'active') {
    dispatch(refreshClock())
    dispatch(refreshEntitlement())
  }
}
