import { Fragment, useEffect, useMemo, useState } from 'react'
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native'
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated'

import { OverlayContext } from '#src/hooks/use-overlay.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { useToastPlacement } from '#src/hooks/use-toast-placement.js'
import { MOVE_TIMING } from '#src/styles/motion.js'

const NO_OVERLAY = { element: null, key: 0, isOpen: false }

/**
 * Renders one sheet or dialog above `children`. It uses views because, on iOS, a native Modal
 * covers toasts and turns any page that is pushed from it into a modal.
 */
export function OverlayHost ({ children }) {
  const theme = useTheme()
  const [{ element, key, isOpen }, setOverlay] = useState(NO_OVERLAY)
  const openProgress = useSharedValue(0)
  const { setIsOverlayOpen } = useToastPlacement()

  const controls = useMemo(() => ({
    openProgress,
    openOverlay (element) {
      Keyboard.dismiss()
      setOverlay((overlay) => ({ element, key: overlay.key + 1, isOpen: true }))
    },
    closeOverlay () {
      setOverlay((overlay) => ({ ...overlay, isOpen: false }))
    }
  }), [openProgress])

  useEffect(() => {
    setIsOverlayOpen(isOpen)
    openProgress.set(withTiming(isOpen ? 1 : 0, MOVE_TIMING))
    if (isOpen) return
    const unmountTimer = setTimeout(() => setOverlay(NO_OVERLAY), MOVE_TIMING.duration)
    return () => clearTimeout(unmountTimer)
  }, [isOpen, openProgress, setIsOverlayOpen])

  useEffect(() => {
    if (!isOpen) return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      controls.closeOverlay()
      return true
    })
    return () => subscription.remove()
  }, [controls, isOpen])

  return (
    <OverlayContext value={controls}>
      <View aria-hidden={isOpen} collapsable={false} style={styles.fill}>{children}</View>
      {element !== null && (
        <View
          aria-hidden={!isOpen}
          collapsable={false}
          onAccessibilityEscape={controls.closeOverlay}
          style={[styles.layer, !isOpen && styles.closing]}
        >
          <Animated.View
            style={[styles.layer, { backgroundColor: theme.scrim, opacity: openProgress }]}
          >
            <Pressable
              role='button'
              aria-label='Dismiss'
              onPress={controls.closeOverlay}
              style={styles.fill}
            />
          </Animated.View>
          <Fragment key={key}>{element}</Fragment>
        </View>
      )}
    </OverlayContext>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  closing: { pointerEvents: 'none' }
})
