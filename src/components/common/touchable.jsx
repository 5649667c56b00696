import { Pressable, StyleSheet } from 'react-native'

import { MIN_TARGET_SIZE } from '#src/styles/spacing.js'

/** The base of every control: the minimum touch target, with pressed and disabled states. */
export function Touchable ({ role = 'button', disabled, isBusy, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={({ pressed }) => [
        styles.touchable,
        style,
        pressed && styles.pressed,
        disabled && !isBusy && styles.disabled
      ]}
      {...pressableProps}
    />
  )
}

const styles = StyleSheet.create({
  touchable: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 }
})
