import { createContext, useContext } from 'react'

export const OverlayContext = createContext(null)

/**
 * Returns `{ openOverlay(element), closeOverlay(), openProgress }` for sheets and dialogs.
 * `openProgress` is a shared value from 0 (closed) to 1 (open).
 */
export function useOverlay () {
  return useContext(OverlayContext)
}
