import { ScrollView, StyleSheet, View } from 'react-native'
import Animated from 'react-native-reanimated'

import { Button } from '#src/components/common/button.jsx'
import { Text } from '#src/components/common/text.jsx'
import { useOverlay } from '#src/hooks/use-overlay.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { SPACING } from '#src/styles/spacing.js'
import { OverlayTitle } from './overlay-title.jsx'

/** A confirmation, opened with `openOverlay`. */
export function Dialog ({ title, message, confirmLabel, cancelLabel = 'Cancel', onConfirm }) {
  const theme = useTheme()
  const { closeOverlay, openProgress } = useOverlay()
  const surfaceStyle = {
    opacity: openProgress,
    borderColor: theme.outline,
    backgroundColor: theme.backgroundElevated,
    boxShadow: `0 4px 16px ${theme.shadow}`
  }

  function confirmAndClose () {
    closeOverlay()
    onConfirm()
  }

  return (
    <Animated.View role='alertdialog' aria-label={title} style={[styles.dialog, surfaceStyle]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <OverlayTitle title={title} />
        <Text color='foregroundMuted'>{message}</Text>
        <View style={styles.actions}>
          <Button label={confirmLabel} variant='inverse' onPress={confirmAndClose} />
          <Button label={cancelLabel} onPress={closeOverlay} />
        </View>
      </ScrollView>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  dialog: { width: '90%', maxWidth: 400, maxHeight: '85%', margin: 'auto', borderWidth: 1 },
  content: { gap: SPACING.md, padding: 18 },
  actions: { gap: SPACING.sm, paddingTop: SPACING.sm }
})
