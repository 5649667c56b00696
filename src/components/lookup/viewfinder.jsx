import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { Text } from '#src/components/common/text.jsx'
import { useTheme } from '#src/hooks/use-theme.js'
import { SPACING } from '#src/styles/spacing.js'

const CORNERS_PATH = 'M2 34V2H34M246 2H278V34M278 136V168H246M34 168H2V136'

export function Viewfinder () {
  const theme = useTheme()
  return (
    <View style={styles.viewfinder}>
      <View aria-hidden style={styles.corners}>
        <Svg width='100%' height='100%' viewBox='0 0 280 170' preserveAspectRatio='none'>
          <Path d={CORNERS_PATH} fill='none' stroke={theme.foreground} strokeWidth={3} />
        </Svg>
      </View>
      <Text style={[styles.hint, { backgroundColor: theme.scrim }]}>Line up the barcode</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    pointerEvents: 'none'
  },
  corners: { flexShrink: 1, width: 280, height: 170 },
  hint: { flexShrink: 0, padding: SPACING.xs, textAlign: 'center' }
})
