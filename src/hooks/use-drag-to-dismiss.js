import { usePanGesture } from 'react-native-gesture-handler'
import { useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { MOVE_TIMING } from '#src/styles/motion.js'

const ACTIVATION_DISTANCE = 8
const DISMISS_VELOCITY = 800

/** Calls `onDismiss` after a downward fling, or a drag of at least `dismissDistance` points. */
export function useDragToDismiss ({ dismissDistance, onDismiss }) {
  const dragOffset = useSharedValue(0)
  const gesture = usePanGesture({
    activeOffsetY: ACTIVATION_DISTANCE,
    onUpdate: ({ translationY }) => {
      'worklet'
      dragOffset.set(Math.max(0, translationY))
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet'
      if (translationY >= dismissDistance || velocityY >= DISMISS_VELOCITY) {
        scheduleOnRN(onDismiss)
      } else {
        dragOffset.set(withTiming(0, MOVE_TIMING))
      }
    }
  })
  return { gesture, dragOffset }
}
