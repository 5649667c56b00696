import { createContext, useContext } from 'react'
import { Text as NativeText, StyleSheet } from 'react-native'

import { useTheme } from '#src/hooks/use-theme.js'
import { CAPPED_FONT_SCALE, FONT_FAMILIES, TEXT_STYLES } from '#src/styles/typography.js'

/** True inside the tab bar and navigation headers, whose text scales to CAPPED_FONT_SCALE. */
export const FontScaleCapContext = createContext(false)

/** `variant` is a key of TEXT_STYLES and `color` is a role token. */
export function Text ({ variant = 'body', color = 'foreground', style, ...textProps }) {
  const theme = useTheme()
  const isInCappedArea = useContext(FontScaleCapContext)
  const isCapped = isInCappedArea || TEXT_STYLES[variant].fontFamily === FONT_FAMILIES.display
  return (
    <NativeText
      maxFontSizeMultiplier={isCapped ? CAPPED_FONT_SCALE : undefined}
      style={[styles[variant], styles.text, { color: theme[color] }, style]}
      {...textProps}
    />
  )
}

export function Caption (textProps) {
  return <Text variant='secondary' color='foregroundMuted' {...textProps} />
}

export function Label (textProps) {
  return <Text variant='label' color='foregroundMuted' {...textProps} />
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  text: { flexShrink: 1, maxWidth: '100%' }
})
