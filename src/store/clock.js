// The reference time of date-dependent selectors, which are memoised until it changes.

import { createSlice, lruMemoize } from '@reduxjs/toolkit'

export const clockSlice = createSlice({
  name: 'clock',
  initialState: () => Date.now(),
  reducers: {
    refreshClock: {
      prepare: () => ({ payload: Date.now() }),
      reducer: (state, { payload: epochMs }) => epochMs
    }
  }
})

export const { refreshClock } = clockSlice.actions

const createDate = lruMemoize((epochMs) => new Date(epochMs))

export const selectNow = (state) => createDate(state.clock)
