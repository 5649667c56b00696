import { createSlice } from '@reduxjs/toolkit'

import { DEFAULT_SETTINGS } from '#src/domain/settings-schema.js'
import { isCollectionAction } from './shared-actions.js'

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings (state, { payload: changes }) {
      Object.assign(state, changes)
    }
  },
  extraReducers: (builder) => {
    builder.addMatcher(isCollectionAction, (state, { payload }) => payload.settings ?? state)
  }
})

export const { updateSettings } = settingsSlice.actions

export const selectSettings = (state) => state.settings
