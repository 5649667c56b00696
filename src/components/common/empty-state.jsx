import { StyleSheet, View } from 'react-native'

import { SPACING } from '#src/styles/spacing.js'
import { IconBadge } from './icon-badge.jsx'
import { Text } from './text.jsx'

/** Takes either `illustration` or `iconName`. `children` are its buttons. */
export function EmptyState ({ illustration, iconName, title, message, children }) {
  return (
    <View style={styles.emptyState}>
      <View aria-hidden>{illustration ?? <IconBadge iconName={iconName} size={96} />}</View>
      <View style={styles.text}>
        <Text variant='heading' role='heading'>{title}</Text>
        <Text color='foregroundMuted'>{message}</Text>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  emptyState: { gap: SPACING.xl, paddingTop: SPACING.xxl },
  text: { gap: SPACING.md },
  actions: { gap: SPACING.sm }
})
