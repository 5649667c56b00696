import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming
} from 'react-native-reanimated'

import { useLayout } from '#src/hooks/use-layout.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { FADE_TIMING, MOVE_TIMING, ROTATION_TIMING } from '#src/styles/motion.js'
import { getTileColors } from '#src/styles/tile-colors.js'
import { Disc } from './disc.jsx'
import { RecordTile } from './record-tile.jsx'

const MAX_SLEEVE_SIZE = 400
// Both are fractions of the sleeve's size.
const DISC_SIZE_RATIO = 0.95
const DISC_EXPOSED_RATIO = 0.54

function useSleeveSize (maxSize) {
  const { contentWidth } = useLayout()
  return Math.min(Math.floor(contentWidth / (1 + DISC_EXPOSED_RATIO)), maxSize)
}

/** The disc slides out from behind `children` on mount, and rotates as `rotationCount` grows. */
function SleeveWithDisc ({ size, colors, rotationCount = 0, children }) {
  const slideProgress = useSharedValue(0)
  const rotationDegrees = useSharedValue(0)

  useEffect(() => {
    slideProgress.set(withDelay(FADE_TIMING.duration, withTiming(1, MOVE_TIMING)))
  }, [slideProgress])

  useEffect(() => {
    rotationDegrees.set(withTiming(rotationCount * 360, ROTATION_TIMING))
  }, [rotationCount, rotationDegrees])

  const discStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: slideProgress.get() * size * DISC_EXPOSED_RATIO },
      { rotate: `${rotationDegrees.get()}deg` }
    ]
  }))

  return (
    <View style={[styles.sleeve, { width: size, height: size }]}>
      <Animated.View aria-hidden style={[styles.disc, discStyle]}>
        <Disc size={Math.round(size * DISC_SIZE_RATIO)} colors={colors} />
      </Animated.View>
      {children}
    </View>
  )
}

export function RecordSleeve ({ record, isDue, rotationCount }) {
  const size = useSleeveSize(MAX_SLEEVE_SIZE)
  return (
    <SleeveWithDisc size={size} colors={getTileColors(record.title)} rotationCount={rotationCount}>
      <View accessible role='heading' aria-label={record.title}>
        <RecordTile record={record} size={size} isDue={isDue} />
      </View>
    </SleeveWithDisc>
  )
}

/** A die-cut sleeve, as the illustration of an empty state. `children` show through its hole. */
export function BlankSleeve ({ colors, children }) {
  const theme = useTheme()
  const size = useSleeveSize(useLayout().isShortScreen ? 128 : 200)
  const holeStyle = { width: size / 3, borderRadius: size / 6, backgroundColor: theme.background }
  return (
    <SleeveWithDisc size={size} colors={colors}>
      <View style={[styles.blankSleeve, { backgroundColor: colors.background }]}>
        <View style={[styles.hole, holeStyle]}>{children}</View>
      </View>
    </SleeveWithDisc>
  )
}

const styles = StyleSheet.create({
  sleeve: { justifyContent: 'center' },
  disc: { position: 'absolute', right: 0 },
  blankSleeve: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  hole: { alignItems: 'center', justifyContent: 'center', aspectRatio: 1 }
})
