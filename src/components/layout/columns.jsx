import { Children } from 'react'
import { StyleSheet, View } from 'react-native'

import { useLayout } from '#src/hooks/use-layout.js'
import { SPACING } from '#src/styles/spacing.js'

/** Lays `children` out side by side, in proportion to `weights`. They stack at large text sizes. */
export function Columns ({ weights = [], children }) {
  const { isLargeText } = useLayout()
  return (
    <View style={isLargeText ? styles.stack : styles.row}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={!isLargeText && { flex: weights[index] ?? 1 }}>{child}</View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  stack: { gap: SPACING.lg }
})
