import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { BottomBarHeightContext } from '#src/components/layout/bottom-bar.jsx'
import { selectToasts } from '#src/store/toasts.js'
import { MAX_PAGE_WIDTH, SCREEN_MARGIN, SPACING } from '#src/styles/spacing.js'
import { Toast } from './toast.jsx'

/** Renders the toasts above `children`, clear of the bottom bar and the keyboard. */
export function ToastHost ({ children }) {
  const toasts = useSelector(selectToasts)
  const insets = useSafeAreaInsets()
  const [bottomBarHeight, setBottomBarHeight] = useState(0)
  const bottomOffset = Math.max(bottomBarHeight, insets.bottom)
  return (
    <BottomBarHeightContext value={setBottomBarHeight}>
      {children}
      <KeyboardStickyView
        offset={{ opened: bottomOffset }}
        style={[styles.toasts, { bottom: bottomOffset + SPACING.md }]}
      >
        {toasts.map((toast) => <Toast key={toast.id} toast={toast} />)}
      </KeyboardStickyView>
    </BottomBarHeightContext>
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
