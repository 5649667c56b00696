import { StyleSheet, View } from 'react-native'

import { useAnnouncement } from '#src/hooks/use-announcement.js'
import { useLayout } from '#src/hooks/use-layout.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { SPACING } from '#src/styles/spacing.js'
import { Icon } from './icon.jsx'
import { Text } from './text.jsx'

/** A message that screen readers announce when it appears. `children` are its buttons. */
export function Notice ({ title, message, isError = false, iconName = 'info', style, children }) {
  const theme = useTheme()
  const { isLargeText } = useLayout()
  const titleColor = isError ? 'errorForeground' : 'foreground'
  useAnnouncement(`${title} ${message}`)
  return (
    <View style={[styles.notice, { backgroundColor: theme.backgroundSecondary }, style]}>
      <View accessible role='alert' style={styles.message}>
        {!isLargeText && <Icon name={isError ? 'triangle-alert' : iconName} color={titleColor} />}
        <Text variant='secondary'>
          <Text variant='secondaryStrong' color={titleColor}>{title}</Text> {message}
        </Text>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  message: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md }
})
