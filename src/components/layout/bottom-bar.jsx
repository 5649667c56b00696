import { useFocusEffect } from '@react-navigation/native'
import { createContext, useCallback, useContext, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useTheme } from '#src/hooks/use-theme.js'
import { SCREEN_MARGIN, SPACING } from '#src/styles/spacing.js'

/** Holds a function that receives the height of the focused page's bottom bar, or 0. */
export const BottomBarHeightContext = createContext(null)

/** A fixed bar above the bottom safe area. Toasts appear above it, never over it. */
export function BottomBar ({ minBottomPadding = SPACING.md, style, ...viewProps }) {
  const theme = useTheme()
  const insets = useSafeAreaInsets()
  const reportHeight = useContext(BottomBarHeightContext)
  const [height, setHeight] = useState(0)
  const barStyle = {
    paddingBottom: Math.max(insets.bottom, minBottomPadding),
    borderColor: theme.outline,
    backgroundColor: theme.background
  }

  useFocusEffect(useCallback(() => {
    reportHeight(height)
    return () => reportHeight(0)
  }, [height, reportHeight]))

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
