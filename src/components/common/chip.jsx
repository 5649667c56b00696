import { StyleSheet, View } from 'react-native'

import { useTheme } from '#src/hooks/use-theme.js'
import { SPACING } from '#src/styles/spacing.js'
import { Icon } from './icon.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

/** `role` is 'button', 'radio' or 'checkbox'. The touch target is taller than the outline. */
export function Chip ({ label, iconName, role = 'button', isSelected = false, ...touchableProps }) {
  const theme = useTheme()
  const color = isSelected ? 'background' : 'foreground'
  const colorStyle = isSelected
    ? { borderColor: theme.foreground, backgroundColor: theme.foreground }
    : { borderColor: theme.controlOutline }
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.chip, colorStyle]}>
        <Text variant='secondary' color={color}>{label}</Text>
        {iconName && <Icon name={iconName} size={14} color={color} />}
      </View>
    </Touchable>
  )
}

export function ChipGroup ({ style, ...viewProps }) {
  return <View style={[styles.group, style]} {...viewProps} />
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderWidth: 1
  },
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm }
})
