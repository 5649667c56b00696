import { memo } from 'react'
import Svg, { Circle, G, Path } from 'react-native-svg'

import { useTheme } from '#src/hooks/use-theme.js'

const GROOVE_RADII = [42, 47, 52, 57, 65, 70, 75, 83, 88, 93, 99]
// Two opposite sectors of reflected light.
const SHEEN_PATH = 'M0 0L64 -75A99 99 0 0 1 88 -45ZM0 0L-64 75A99 99 0 0 1 -88 45Z'
// Lines of print on the label, which make a rotation visible.
const LABEL_PRINT_PATH = 'M-15 -16H15M-19 14H19M-11 20H11'

/** A vinyl record whose label has the tile's `colors`. */
export const Disc = memo(function Disc ({ size, colors }) {
  const theme = useTheme()
  return (
    <Svg width={size} height={size} viewBox='-100 -100 200 200'>
      <Circle r={99.5} fill={theme.disc} />
      <Path d={SHEEN_PATH} fill={theme.discHighlight} fillOpacity={0.07} />
      <G fill='none' stroke={theme.discHighlight} strokeOpacity={0.18} strokeWidth={0.7}>
        {GROOVE_RADII.map((radius) => <Circle key={radius} r={radius} />)}
      </G>
      <Circle r={33} fill={colors.background} />
      <Path d={LABEL_PRINT_PATH} stroke={colors.foreground} strokeOpacity={0.6} strokeWidth={1.5} />
      <Circle r={2.6} fill={theme.background} />
    </Svg>
  )
})
