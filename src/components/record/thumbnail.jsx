import { StyleSheet, Text, View } from 'react-native'

import { removePunctuation } from '#src/domain/text.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { MIN_TARGET_SIZE } from '#src/styles/spacing.js'
import { getTileColors } from '#src/styles/tile-colors.js'
import { FONT_FAMILIES } from '#src/styles/typography.js'

/** A small tile with the first two characters of `title`. */
export function Thumbnail ({ title, size = MIN_TARGET_SIZE }) {
  const theme = useTheme()
  const { background, foreground } = getTileColors(title)
  const initials = [...(removePunctuation(title) || title)].slice(0, 2).join('')
  const boxStyle = {
    width: size,
    height: size,
    paddingLeft: size * 0.1,
    paddingTop: size * 0.06,
    borderColor: theme.tileOutline,
    backgroundColor: background
  }
  const textStyle = { color: foreground, fontSize: size * 0.36, lineHeight: size * 0.46 }
  return (
    <View aria-hidden testID='thumbnail' style={[styles.thumbnail, boxStyle]}>
      <Text allowFontScaling={false} style={[styles.initials, textStyle]}>{initials}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  thumbnail: { borderWidth: 1, overflow: 'hidden' },
  initials: { fontFamily: FONT_FAMILIES.bold }
})
