import { StyleSheet, View } from 'react-native'

import { useTheme } from '#src/hooks/use-theme.js'
import { MIN_TARGET_SIZE } from '#src/styles/spacing.js'
import { Icon } from './icon.jsx'

export function IconBadge ({ iconName, size = MIN_TARGET_SIZE }) {
  const theme = useTheme()
  const boxStyle = { width: size, height: size, backgroundColor: theme.backgroundSecondary }
  return (
    <View style={[styles.badge, boxStyle]}>
      <Icon name={iconName} size={Math.round(size * 0.46)} />
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' }
})
