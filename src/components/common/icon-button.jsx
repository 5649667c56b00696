import { StyleSheet } from 'react-native'

import { useTheme } from '#src/hooks/use-theme.js'
import { Icon } from './icon.jsx'
import { Touchable } from './touchable.jsx'

/** `label` is read by screen readers only. */
export function IconButton ({ label, iconName, iconSize = 22, isOutlined, style, onPress }) {
  const theme = useTheme()
  const outlineStyle = { borderWidth: 1, borderColor: theme.controlOutline }
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isOutlined && outlineStyle, style]}
    >
      <Icon name={iconName} size={iconSize} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' }
})
