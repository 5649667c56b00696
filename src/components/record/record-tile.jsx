import { memo } from 'react'
import { StyleSheet, Text, View } from 'react-native'

import { DueDot } from '#src/components/common/due-dot.jsx'
import { useLayout } from '#src/hooks/use-layout.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { SPACING } from '#src/styles/spacing.js'
import { getTileColors } from '#src/styles/tile-colors.js'
import { calculateTileLayout } from '#src/styles/tile-layout.js'
import { FONT_FAMILIES } from '#src/styles/typography.js'

/** The layout already includes the system's text scale. */
function TileText ({ metrics: { fontSize, lineHeight, maxLineCount }, color, style, children }) {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={maxLineCount}
      textBreakStrategy='simple'
      style={[style, { fontSize, lineHeight, color }]}
    >
      {children}
    </Text>
  )
}

/** A record's typographic sleeve, `size` points square. */
export const RecordTile = memo(function RecordTile ({ record, size, isDue }) {
  const theme = useTheme()
  const { fontScale } = useLayout()
  const { background, foreground } = getTileColors(record.title)
  const { padding, title, footer, dot } = calculateTileLayout({
    title: record.title,
    size,
    fontScale
  })
  const tileStyle = {
    width: size,
    height: size,
    padding: padding - 1,
    borderColor: theme.tileOutline,
    backgroundColor: background
  }
  return (
    <View testID='record-tile' style={[styles.tile, tileStyle]}>
      <TileText metrics={title} color={foreground} style={[styles.title, { width: title.width }]}>
        {record.title}
      </TileText>
      <View style={[styles.footer, { paddingTop: footer.gap, borderColor: foreground }]}>
        <TileText metrics={footer} color={foreground} style={styles.artist}>
          {record.artist}
        </TileText>
        {record.year !== null && (
          <TileText metrics={footer} color={foreground} style={styles.year}>{record.year}</TileText>
        )}
      </View>
      {isDue && <DueDot size={dot.size} style={[styles.dot, { margin: dot.inset }]} />}
    </View>
  )
})

const styles = StyleSheet.create({
  tile: { justifyContent: 'space-between', borderWidth: 1 },
  title: { fontFamily: FONT_FAMILIES.bold },
  footer: { flexDirection: 'row', gap: SPACING.sm, borderTopWidth: 1 },
  artist: { flex: 1, fontFamily: FONT_FAMILIES.bold, textTransform: 'uppercase' },
  year: { fontFamily: FONT_FAMILIES.regular },
  dot: { position: 'absolute', top: 0, right: -1 }
})
