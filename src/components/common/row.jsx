import { StyleSheet, View } from 'react-native'

import { useLayout } from '#src/hooks/use-layout.js'
import { SPACING } from '#src/styles/spacing.js'
import { Icon } from './icon.jsx'
import { Caption, Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

// Above this text scale, the words need the icon's width.
const MAX_ICON_FONT_SCALE = 2

/**
 * A list row: `leading`, the text (`title`, `subtitle`, `children`), `value`, `trailing` and an
 * icon. `action` is a separate control beside the row. At large text sizes, `leading` is omitted
 * and `value` and `action` move below the text.
 */
export function Row ({
  leading,
  title,
  titleVariant = leading ? 'bodyStrong' : 'body',
  subtitle,
  maxLineCount,
  value,
  trailing,
  iconName,
  action,
  children,
  ...touchableProps
}) {
  const { fontScale, isLargeText } = useLayout()
  const Container = touchableProps.onPress ? Touchable : View
  const numberOfLines = isLargeText ? undefined : maxLineCount
  const valueText = value !== undefined && (
    <Text variant='secondary' style={styles.value}>{value}</Text>
  )
  return (
    <View style={!isLargeText && styles.row}>
      <Container style={[styles.content, !isLargeText && styles.fill]} {...touchableProps}>
        {!isLargeText && leading}
        <View style={styles.fill}>
          <Text variant={titleVariant} numberOfLines={numberOfLines}>{title}</Text>
          {Boolean(subtitle) && <Caption numberOfLines={numberOfLines}>{subtitle}</Caption>}
          {children}
          {isLargeText && valueText}
        </View>
        {!isLargeText && valueText}
        {trailing}
        {fontScale <= MAX_ICON_FONT_SCALE && iconName && <Icon name={iconName} size={18} />}
      </Container>
      {action && <View style={isLargeText && styles.stackedAction}>{action}</View>}
    </View>
  )
}

/** A row that opens another page or a sheet. */
export function LinkRow (rowProps) {
  return <Row iconName='chevron-right' {...rowProps} />
}

/** One of several exclusive choices. */
export function RadioRow ({ isSelected, ...rowProps }) {
  return (
    <Row
      role='radio'
      aria-checked={isSelected}
      titleVariant={isSelected ? 'bodyStrong' : 'body'}
      trailing={isSelected && <Icon name='check' size={18} />}
      {...rowProps}
    />
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 48,
    paddingVertical: 9
  },
  fill: { flex: 1 },
  value: { flexShrink: 0 },
  stackedAction: { paddingBottom: SPACING.lg }
})
