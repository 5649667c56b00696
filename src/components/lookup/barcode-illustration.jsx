import { StyleSheet, View } from 'react-native'
import Svg, { Path, Text } from 'react-native-svg'

import { useTheme } from '#src/hooks/use-theme.js'
import { SPACING } from '#src/styles/spacing.js'
import { FONT_FAMILIES } from '#src/styles/typography.js'

// Alternating widths of bars and gaps, drawn as the dashes of one thick line.
const BAR_WIDTHS = [2, 2, 2, 6, 4, 2, 2, 4, 4, 4, 2, 4, 2, 4, 4, 2, 8, 2, 2, 2, 2, 6, 4, 2]
const DIGIT_GROUPS = [
  { digits: '0', x: 0, fontSize: 13 },
  { digits: '12345', x: 42, fontSize: 20 },
  { digits: '67890', x: 124, fontSize: 20 },
  { digits: '5', x: 217, fontSize: 13 }
]

export function BarcodeIllustration () {
  const theme = useTheme()
  const digitProps = { fill: theme.foreground, fontFamily: FONT_FAMILIES.bold }
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: theme.backgroundSecondary }]}>
      <Svg width={226} height={68}>
        <Path
          d='M18 24h190'
          stroke={theme.controlOutline}
          strokeWidth={48}
          strokeDasharray={BAR_WIDTHS}
        />
        {DIGIT_GROUPS.map(({ digits, ...placement }) => (
          <Text key={digits} y={67} {...digitProps} {...placement}>{digits}</Text>
        ))}
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', padding: SPACING.xl }
})
