import { useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { ToastPlacementContext } from '#src/hooks/use-toast-placement.js'
import { selectToasts } from '#src/store/toasts.js'
import { MAX_PAGE_WIDTH, SCREEN_MARGIN, SPACING } from '#src/styles/spacing.js'
import { Toast } from './toast.jsx'

/**
 * Renders the toasts above `children`, clear of the bottom bar and the keyboard. While a sheet or
 * dialog is open, they move to the top of the screen.
 */
export function ToastHost ({ children }) {
  const toasts = useSelector(selectToasts)
  const insets = useSafeAreaInsets()
  const [bottomBarHeight, setBottomBarHeight] = useState(0)
  const [isOverlayOpen, setIsOverlayOpen] = useState(false)
  const placement = useMemo(() => ({ setBottomBarHeight, setIsOverlayOpen }), [])
  const bottomOffset = Math.max(bottomBarHeight, insets.bottom)
  const positionStyle = isOverlayOpen
    ? { top: insets.top + SPACING.md }
    : { bottom: bottomOffset + SPACING.md }
  return (
    <ToastPlacementContext value={placement}>
      {children}
      <KeyboardStickyView offset={{ opened: bottomOffset }} style={[styles.toasts, positionStyle]}>
        {toasts.map((toast) => <Toast key={toast.id} toast={toast} canNavigate={!isOverlayOpen} />)}
      </KeyboardStickyView>
    </ToastPlacementContext>
  )
}

const styles = StyleSheet.create({
  toasts: {
    position: 'absolute',
    alignSelf: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: MAX_PAGE_WIDTH,
    paddingHorizontal: SCREEN_MARGIN
  }
})
