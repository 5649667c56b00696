import { createSlice } from '@reduxjs/toolkit'

import { DEFAULT_SETTINGS } from '#src/domain/settings-schema.js'
import { hydrateState, mergeCollection } from './shared-actions.js'

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings (state, { payload: changes }) {
      Object.assign(state, changes)
    }
  },
  extraReducers: (builder) => {
    builder
      .addCase(hydrateState, (state, { payload }) => payload.slices.settings ?? state)
      .addCase(mergeCollection, (state, { payload }) => payload.settings ?? state)
  }
})

export const { updateSettings } = settingsSlice.actions

export const selectSettings = (state) => state.settings
