import { StyleSheet } from 'react-native'

import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

export function TextLink ({ label, variant, color, ...touchableProps }) {
  return (
    <Touchable aria-label={label} {...touchableProps}>
      <Text variant={variant} color={color} style={styles.label}>{label}</Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  label: { textDecorationLine: 'underline' }
})
