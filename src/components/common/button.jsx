import { ActivityIndicator, StyleSheet } from 'react-native'

import { useLayout } from '#src/hooks/use-layout.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { SPACING } from '#src/styles/spacing.js'
import { Icon } from './icon.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

const VARIANT_ROLES = {
  primary: { background: 'primary', outline: 'primary', foreground: 'primaryForeground' },
  inverse: { background: 'foreground', outline: 'foreground', foreground: 'background' },
  outlined: { outline: 'controlOutline', foreground: 'foreground' },
  plain: { foreground: 'foreground' }
}

/** A screen has at most one button of the 'primary' variant. */
export function Button ({
  label,
  iconName,
  variant = 'outlined',
  isSmall = false,
  isBusy = false,
  style,
  ...touchableProps
}) {
  const theme = useTheme()
  const { background, outline, foreground } = VARIANT_ROLES[variant]
  // At large text sizes the label of a full-width button needs the whole line.
  const hasRoomForIcon = !useLayout().isLargeText || isSmall
  return (
    <Touchable
      aria-label={label}
      isBusy={isBusy}
      style={[
        styles.button,
        !isSmall && styles.large,
        { backgroundColor: theme[background], borderColor: theme[outline] ?? 'transparent' },
        style
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={theme[foreground]} />}
      {!isBusy && hasRoomForIcon && iconName && (
        <Icon name={iconName} size={16} color={foreground} />
      )}
      <Text variant={isSmall ? 'buttonSmall' : 'button'} color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1
  },
  large: { minHeight: 54 },
  label: { textAlign: 'center' }
})
