import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useTheme } from '#src/hooks/use-theme.js'
import { useToastPlacement } from '#src/hooks/use-toast-placement.js'
import { SCREEN_MARGIN, SPACING } from '#src/styles/spacing.js'

/** A fixed bar above the bottom safe area. Toasts appear above it, never over it. */
export function BottomBar ({ minBottomPadding = SPACING.md, style, ...viewProps }) {
  const theme = useTheme()
  const insets = useSafeAreaInsets()
  const { setBottomBarHeight } = useToastPlacement()
  const [height, setHeight] = useState(0)
  const barStyle = {
    paddingBottom: Math.max(insets.bottom, minBottomPadding),
    borderColor: theme.outline,
    backgroundColor: theme.background
  }

  useFocusEffect(useCallback(() => {
    setBottomBarHeight(height)
    return () => setBottomBarHeight(0)
  }, [height, setBottomBarHeight]))

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.bar, barStyle, style]}
      {...viewProps}
    />
  )
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    borderTopWidth: 1
  }
})
