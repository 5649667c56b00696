import { useController } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { Row } from '#src/components/common/row.jsx'
import { useTheme } from '#src/hooks/use-theme.js'
import { MOVE_TIMING } from '#src/styles/motion.js'

const THUMB_SIZE = 22

export function SwitchField ({ name, label, hint }) {
  const theme = useTheme()
  const { field } = useController({ name })
  const isOn = field.value
  const thumbPositionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_SIZE : 0, MOVE_TIMING) }]
  }))
  const trackColorStyle = isOn
    ? { borderColor: theme.foreground, backgroundColor: theme.foreground }
    : { borderColor: theme.controlOutline, backgroundColor: theme.backgroundElevated }
  const thumbColorStyle = { backgroundColor: isOn ? theme.background : theme.controlOutline }
  return (
    <Row
      role='switch'
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={hint}
      title={label}
      subtitle={hint}
      onPress={() => field.onChange(!isOn)}
      trailing={
        <View style={[styles.track, trackColorStyle]}>
          <Animated.View style={[styles.thumb, thumbColorStyle, thumbPositionStyle]} />
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({
  track: { width: 2 * THUMB_SIZE + 8, padding: 3, borderWidth: 1 },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE }
})
