import { createContext, useContext } from 'react'

export const ToastPlacementContext = createContext(null)

/** Returns `{ setBottomBarHeight, setIsOverlayOpen }`, which keep toasts clear of controls. */
export function useToastPlacement () {
  return useContext(ToastPlacementContext)
}
