import { createSelector, createSlice } from '@reduxjs/toolkit'

import { getCalendarDate } from '#src/domain/calendar.js'
import { compareValues } from '#src/domain/text.js'
import { isCollectionAction } from './shared-actions.js'

export const stylusesSlice = createSlice({
  name: 'styluses',
  initialState: {},
  reducers: {
    /** An active stylus deactivates the others and is no longer retired. */
    putStylus (state, { payload: stylus }) {
      if (!stylus.active) {
        state[stylus.id] = stylus
        return
      }
      for (const otherStylus of Object.values(state)) otherStylus.active = false
      state[stylus.id] = { ...stylus, retiredAt: null }
    },
    deleteStylus (state, { payload: stylusId }) {
      delete state[stylusId]
    }
  },
  extraReducers: (builder) => {
    builder.addMatcher(isCollectionAction, (state, { payload }) => {
      for (const stylus of payload.styluses) state[stylus.id] = stylus
    })
  }
})

export const { putStylus, deleteStylus } = stylusesSlice.actions

export const retireStylus = (stylus) => (dispatch) => {
  dispatch(putStylus({ ...stylus, active: false, retiredAt: getCalendarDate(new Date()) }))
}

export const selectStylus = (state, stylusId) => state.styluses[stylusId]

/** Most recently installed first. */
export const selectStyluses = createSelector(
  [(state) => state.styluses],
  (stylusesById) => Object.values(stylusesById).sort((first, second) =>
    compareValues(second.installedAt, first.installedAt) || compareValues(first.name, second.name)
  )
)

export const selectActiveStylus = (state) => selectStyluses(state).find(({ active }) => active)
