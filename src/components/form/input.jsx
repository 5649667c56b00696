import { useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'

import { useTheme } from '#src/hooks/use-theme.js'
import { MIN_TARGET_SIZE, SPACING } from '#src/styles/spacing.js'
import { TEXT_STYLES } from '#src/styles/typography.js'

/** The outlined box of an input or of a control that looks like one. */
export function InputFrame ({ isFocused, hasError, style, children }) {
  const theme = useTheme()
  const restingColor = isFocused ? theme.foreground : theme.controlOutline
  const borderColor = hasError ? theme.errorForeground : restingColor
  const colorStyle = {
    borderColor,
    backgroundColor: theme.backgroundElevated,
    outlineColor: borderColor,
    outlineWidth: isFocused ? 1 : 0
  }
  return <View style={[styles.frame, colorStyle, style]}>{children}</View>
}

/** `leading` and `trailing` are elements inside the frame. */
export function Input ({ leading, trailing, hasError = false, ...inputProps }) {
  const theme = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const colorStyle = { color: theme.foreground }
  return (
    <InputFrame isFocused={isFocused} hasError={hasError}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        aria-invalid={hasError}
        autoComplete='off'
        autoCorrect={false}
        cursorColor={theme.foreground}
        placeholderTextColor={theme.foregroundMuted}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputProps.multiline && styles.multiline, colorStyle]}
        {...inputProps}
      />
      {trailing}
    </InputFrame>
  )
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, outlineStyle: 'solid' },
  leading: { paddingLeft: SPACING.md, marginRight: -SPACING.xs },
  // No `lineHeight`: on iOS it pushes a single line of text off centre.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize
  },
  multiline: { minHeight: 112, paddingVertical: SPACING.md, textAlignVertical: 'top' }
})
