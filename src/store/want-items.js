import { createSelector, createSlice } from '@reduxjs/toolkit'

import { compareValues } from '#src/domain/text.js'
import { isCollectionAction } from './shared-actions.js'
import { showToast } from './toasts.js'

export const wantItemsSlice = createSlice({
  name: 'wantItems',
  initialState: {},
  reducers: {
    putWantItem (state, { payload: wantItem }) {
      state[wantItem.id] = wantItem
    },
    deleteWantItem (state, { payload: wantItemId }) {
      delete state[wantItemId]
    }
  },
  extraReducers: (builder) => {
    builder.addMatcher(isCollectionAction, (state, { payload }) => {
      for (const wantItem of payload.wantItems) state[wantItem.id] = wantItem
    })
  }
})

export const { putWantItem, deleteWantItem } = wantItemsSlice.actions

export const deleteWantItemWithUndo = (wantItem) => (dispatch) => {
  dispatch(deleteWantItem(wantItem.id))
  dispatch(showToast({
    channel: wantItem.id,
    message: 'Want deleted',
    detail: wantItem.title,
    undoAction: putWantItem(wantItem)
  }))
}

/** Most recently added first. */
export const selectWantItems = createSelector(
  [(state) => state.wantItems],
  (wantItemsById) => Object.values(wantItemsById).sort((first, second) =>
    compareValues(second.createdAt, first.createdAt) || compareValues(first.artist, second.artist)
  )
)

export const selectWantItemCount = (state) => selectWantItems(state).length
