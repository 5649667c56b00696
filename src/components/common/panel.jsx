import { useId } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, Pattern, Rect } from 'react-native-svg'

import { useLayout } from '#src/hooks/use-layout.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { SPACING } from '#src/styles/spacing.js'
import { Label, Text } from './text.jsx'

const GLOW_ALPHA_HEX = '66'

function Scanlines () {
  const theme = useTheme()
  const patternId = useId()
  return (
    <View aria-hidden style={styles.scanlines}>
      <Svg width='100%' height='100%'>
        <Defs>
          <Pattern id={patternId} width={3} height={3} patternUnits='userSpaceOnUse'>
            <Rect width={3} height={1} fill={theme.shadow} />
          </Pattern>
        </Defs>
        <Rect width='100%' height='100%' fill={`url(#${patternId})`} />
      </Svg>
    </View>
  )
}

/** The dark display for live figures. Its content uses the `panel…` role tokens. */
export function Panel ({ children }) {
  const theme = useTheme()
  const colorStyle = { backgroundColor: theme.panelBackground, borderColor: theme.panelOutline }
  return (
    <View style={[styles.panel, colorStyle]}>
      <Scanlines />
      {children}
    </View>
  )
}

export function PanelCaption ({ text }) {
  return (
    <Text variant='panelCaption' color='panelForeground' aria-label={text}>{`// ${text}`}</Text>
  )
}

export function PanelFigures ({ children }) {
  const { isLargeText } = useLayout()
  return <View style={[styles.figures, !isLargeText && styles.figureRow]}>{children}</View>
}

export function PanelFigure ({ value, unit, label, isDue = false }) {
  const theme = useTheme()
  const color = isDue ? 'panelDueForeground' : 'panelForeground'
  const glowStyle = { textShadowColor: theme[color] + GLOW_ALPHA_HEX, textShadowRadius: 10 }
  const accessibilityLabel = [value, unit, label].filter(Boolean).join(' ')
  return (
    <View accessible aria-label={accessibilityLabel} style={styles.figure}>
      <Text variant='figure' color={color} style={glowStyle}>
        {value}
        {unit && <Text variant='figureUnit' style={styles.unitGap}> </Text>}
        {unit && <Text variant='figureUnit' color={color}>{unit}</Text>}
      </Text>
      <Label color='panelForegroundMuted'>{label}</Label>
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, padding: 18, borderWidth: 1 },
  scanlines: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  figures: { rowGap: SPACING.md, columnGap: SPACING.xl },
  figureRow: { flexDirection: 'row', flexWrap: 'wrap' },
  unitGap: { fontSize: 6 },
  figure: { flexGrow: 1, gap: 2, maxWidth: '100%' }
})
