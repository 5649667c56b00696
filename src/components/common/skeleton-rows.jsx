import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated'

import { useTheme } from '#src/hooks/use-theme.js'
import { MIN_TARGET_SIZE, SPACING } from '#src/styles/spacing.js'

const PULSE_TIMING = { duration: 700 }

/** Pulsing placeholders for rows that are loading. `label` is read by screen readers. */
export function SkeletonRows ({ label, rowCount }) {
  const theme = useTheme()
  const opacity = useSharedValue(1)
  const fillStyle = { backgroundColor: theme.divider }

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, PULSE_TIMING), -1, true))
  }, [opacity])

  return (
    <Animated.View accessible role='progressbar' aria-label={label} style={{ opacity }}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.thumbnail, fillStyle]} />
          <View style={styles.lines}>
            <View style={[styles.titleLine, fillStyle]} />
            <View style={[styles.subtitleLine, fillStyle]} />
          </View>
        </View>
      ))}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  thumbnail: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
  lines: { flex: 1, gap: SPACING.sm },
  titleLine: { width: '75%', height: 14 },
  subtitleLine: { width: '45%', height: 10 }
})
