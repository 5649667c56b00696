import { StyleSheet, View } from 'react-native'

import { Text } from '#src/components/common/text.jsx'
import { formatNumber } from '#src/domain/display-format.js'
import { useLayout } from '#src/hooks/use-layout.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { SPACING } from '#src/styles/spacing.js'

// The width of one character of secondary text at text scale 1, rounded up.
const CHARACTER_WIDTH = 8

/**
 * Horizontal bars for `bars`, each `{ label, accessibilityLabel, count, isMuted }`. At large text
 * sizes each bar moves below its label and count.
 */
export function BarList ({ bars }) {
  const theme = useTheme()
  const { fontScale, isLargeText } = useLayout()
  const maxCount = Math.max(1, ...bars.map(({ count }) => count))
  const characterWidth = CHARACTER_WIDTH * fontScale
  const labelWidth = Math.max(...bars.map(({ label }) => label.length)) * characterWidth
  const countWidth = formatNumber(maxCount).length * characterWidth

  function renderBar ({ label, accessibilityLabel, count, isMuted }) {
    const barStyle = {
      width: `${100 * count / maxCount}%`,
      backgroundColor: isMuted ? theme.controlOutline : theme.foreground
    }
    const bar = <View style={[styles.bar, barStyle]} />
    return (
      <View key={label} accessible aria-label={accessibilityLabel}>
        <View style={[styles.line, isLargeText && styles.wrappingLine]}>
          <Text variant='secondaryStrong' style={!isLargeText && { width: labelWidth }}>
            {label}
          </Text>
          {!isLargeText && <View style={styles.track}>{bar}</View>}
          <Text variant='secondary' style={[styles.count, { minWidth: countWidth }]}>
            {formatNumber(count)}
          </Text>
        </View>
        {isLargeText && bar}
      </View>
    )
  }

  return <View style={styles.list}>{bars.map(renderBar)}</View>
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.md },
  wrappingLine: { flexWrap: 'wrap', justifyContent: 'space-between' },
  track: { flex: 1 },
  bar: { minWidth: 1, height: 12 },
  count: { textAlign: 'right' }
})
