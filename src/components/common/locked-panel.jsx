import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import { useTheme } from '#src/hooks/use-theme.js'
import { ROUTES } from '#src/navigation/routes.js'
import { SPACING } from '#src/styles/spacing.js'
import { Button } from './button.jsx'
import { Icon } from './icon.jsx'
import { Text } from './text.jsx'

/** Replaces a paid feature in the free tier. `reason` selects the paywall's headline. */
export function LockedPanel ({ title, message, reason }) {
  const theme = useTheme()
  const navigation = useNavigation()
  return (
    <View style={[styles.panel, { backgroundColor: theme.backgroundSecondary }]}>
      <Icon name='lock' size={26} />
      <Text variant='heading' role='heading'>{title}</Text>
      <Text color='foregroundMuted'>{message}</Text>
      <Button
        label='Upgrade to Pro'
        variant='inverse'
        onPress={() => navigation.navigate(ROUTES.paywall, { reason })}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, padding: 18 }
})
