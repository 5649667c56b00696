import { ScrollView, StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Caption } from '#src/components/common/text.jsx'
import { useDragToDismiss } from '#src/hooks/use-drag-to-dismiss.js'
import { useLayout } from '#src/hooks/use-layout.js'
import { useOverlay } from '#src/hooks/use-overlay.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { MAX_PAGE_WIDTH, SCREEN_MARGIN, SPACING } from '#src/styles/spacing.js'
import { OverlayTitle } from './overlay-title.jsx'

const DISMISS_DISTANCE = 80

/** A bottom sheet, opened with `openOverlay`. `footer` scrolls only at large text sizes. */
export function Sheet ({ title, subtitle, footer, children }) {
  const theme = useTheme()
  const insets = useSafeAreaInsets()
  const { isLargeText } = useLayout()
  const { closeOverlay, openProgress } = useOverlay()
  const { gesture, dragOffset } = useDragToDismiss({
    dismissDistance: DISMISS_DISTANCE,
    onDismiss: closeOverlay
  })
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: `${(1 - openProgress.get()) * 100}%` },
      { translateY: dragOffset.get() }
    ]
  }))
  const surfaceStyle = {
    paddingBottom: Math.max(insets.bottom, SPACING.lg),
    backgroundColor: theme.backgroundElevated,
    boxShadow: `0 -4px 16px ${theme.shadow}`
  }
  const footerView = footer && <View style={styles.footer}>{footer}</View>
  return (
    <Animated.View
      role='dialog'
      aria-label={title}
      style={[styles.sheet, surfaceStyle, positionStyle]}
    >
      <GestureDetector gesture={gesture}>
        <View style={styles.header}>
          <View style={[styles.handle, { backgroundColor: theme.outline }]} />
          <OverlayTitle title={title} />
          {subtitle && <Caption numberOfLines={2}>{subtitle}</Caption>}
        </View>
      </GestureDetector>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
        {isLargeText && footerView}
      </ScrollView>
      {!isLargeText && <View style={styles.content}>{footerView}</View>}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_PAGE_WIDTH,
    maxHeight: '90%',
    marginTop: 'auto'
  },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
  handle: { alignSelf: 'center', width: 36, height: 4, marginBottom: SPACING.lg },
  content: { paddingHorizontal: SCREEN_MARGIN },
  footer: { paddingTop: SPACING.md }
})
