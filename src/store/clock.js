// The reference time of date-dependent selectors, which are memoised until it changes.

import { createSelector, createSlice } from '@reduxjs/toolkit'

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

export const selectNow = createSelector([(state) => state.clock], (epochMs) => new Date(epochMs))
