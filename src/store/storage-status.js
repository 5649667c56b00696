import { createSlice } from '@reduxjs/toolkit'

import { hydrateState } from './shared-actions.js'

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: {
    // 'loading', 'ready', 'failed' or 'unsupportedVersion'
    loadStatus: 'loading',
    unreadableCount: 0,
    pendingWriteCount: 0,
    hasWriteFailed: false
  },
  reducers: {
    setLoadStatus (state, { payload: loadStatus }) {
      state.loadStatus = loadStatus
    },
    setWriteStatus (state, { payload: { pendingWriteCount, hasWriteFailed } }) {
      state.pendingWriteCount = pendingWriteCount
      state.hasWriteFailed = hasWriteFailed
    },
    clearUnreadableCount (state) {
      state.unreadableCount = 0
    }
  },
  extraReducers: (builder) => {
    builder.addCase(hydrateState, (state, { payload }) => {
      state.loadStatus = 'ready'
      state.unreadableCount = payload.unreadableCount
    })
  }
})

export const { setLoadStatus, setWriteStatus, clearUnreadableCount } = storageStatusSlice.actions

export const selectStorageStatus = (state) => state.storageStatus
export const selectLoadStatus = (state) => state.storageStatus.loadStatus

/** Resolves when every queued write is stored or one has failed. */
export const flushWrites = () => (dispatch, getState, { writeQueue }) => writeQueue.flush()
