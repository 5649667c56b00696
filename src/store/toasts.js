import { createSlice, nanoid } from '@reduxjs/toolkit'

export const UNDO_TIMEOUT_MS = 6000

export const toastsSlice = createSlice({
  name: 'toasts',
  initialState: [],
  reducers: {
    putToast (state, { payload: toast }) {
      return [...state.filter(({ channel }) => channel !== toast.channel), toast]
    },
    dismissToast (state, { payload: toastId }) {
      const index = state.findIndex(({ id }) => id === toastId)
      if (index !== -1) state.splice(index, 1)
    },
    clearToastChannels (state, { payload: channels }) {
      return state.filter(({ channel }) => !channels.includes(channel))
    }
  }
})

export const { dismissToast, clearToastChannels } = toastsSlice.actions

export const selectToasts = (state) => state.toasts

/**
 * Shows `{ message, detail?, undoAction?, hasStylusPrompt?, channel? }` for UNDO_TIMEOUT_MS.
 * `undoAction` is a plain Redux action. A toast replaces only the one on the same `channel`.
 */
export const showToast = (toast) => (dispatch) => {
  const id = nanoid()
  dispatch(toastsSlice.actions.putToast({ channel: 'default', ...toast, id }))
  setTimeout(() => dispatch(dismissToast(id)), UNDO_TIMEOUT_MS)
}
