import { StyleSheet, View } from 'react-native'

import { useLayout } from '#src/hooks/use-layout.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { TILE_COLORS } from '#src/styles/tile-colors.js'

const COLORS = Object.values(TILE_COLORS)
const COLOR_COUNT = COLORS.length
const SPINE_COUNT = 26

const SPINE_STYLES = Array.from({ length: SPINE_COUNT }, (_, index) => ({
  // The offset grows with each cycle, so that the colour sequence does not visibly repeat.
  backgroundColor: COLORS[(index * 5 + Math.floor(index / COLOR_COUNT)) % COLOR_COUNT].background,
  height: index % 9 === 3 || index % 7 === 3 ? '78%' : '100%'
}))

/** An illustration of record spines on a shelf. */
export function Spines () {
  const theme = useTheme()
  const height = useLayout().isShortScreen ? 48 : 92
  return (
    <View aria-hidden style={[styles.shelf, { height, borderColor: theme.foreground }]}>
      {SPINE_STYLES.map((spineStyle, index) => (
        <View key={index} style={[styles.spine, spineStyle, { borderColor: theme.tileOutline }]} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  shelf: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, borderBottomWidth: 1 },
  spine: { flex: 1, borderWidth: 1, borderBottomWidth: 0 }
})
