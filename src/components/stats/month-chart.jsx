import dayjs from 'dayjs'
import { StyleSheet, View } from 'react-native'

import { Text } from '#src/components/common/text.jsx'
import { formatCount } from '#src/domain/display-format.js'
import { useLayout } from '#src/hooks/use-layout.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { SPACING } from '#src/styles/spacing.js'
import { BarList } from './bar-list.jsx'

const MAX_COLUMN_HEIGHT = 72
// The width that a column needs for each digit of its count, at text scale 1.
const DIGIT_WIDTH = 9.5

function ColumnChart ({ bars, maxCount }) {
  const theme = useTheme()

  function renderColumn ({ label, accessibilityLabel, count, isMuted }) {
    const barStyle = {
      height: Math.max(1, MAX_COLUMN_HEIGHT * count / maxCount),
      backgroundColor: isMuted ? theme.controlOutline : theme.foreground
    }
    return (
      <View key={label} accessible aria-label={accessibilityLabel} style={styles.column}>
        <Text variant='small' color='foregroundMuted'>{count}</Text>
        <View style={[styles.bar, barStyle]} />
        <Text variant='small' color='foregroundMuted'>{label[0]}</Text>
      </View>
    )
  }

  return <View style={styles.chart}>{bars.map(renderColumn)}</View>
}

/** Plays by month as columns, or as horizontal bars when the counts would not fit above columns. */
export function MonthChart ({ months }) {
  const { contentWidth, fontScale, isLargeText } = useLayout()
  const bars = months.map(({ startedAt, playCount }, index) => {
    const month = dayjs(startedAt)
    return {
      label: month.format('MMM'),
      accessibilityLabel: `${month.format('MMMM YYYY')}, ${formatCount(playCount, 'play')}`,
      count: playCount,
      // The current month is incomplete.
      isMuted: index === months.length - 1
    }
  })
  const maxCount = Math.max(1, ...months.map(({ playCount }) => playCount))
  const requiredWidth = months.length * String(maxCount).length * DIGIT_WIDTH * fontScale
  if (isLargeText || requiredWidth > contentWidth) return <BarList bars={bars} />
  return <ColumnChart bars={bars} maxCount={maxCount} />
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', paddingTop: SPACING.xs },
  column: { flex: 1, alignItems: 'center', gap: 2 },
  bar: { alignSelf: 'stretch', marginHorizontal: 3 }
})
