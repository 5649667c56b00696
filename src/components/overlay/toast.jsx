import { useNavigation } from '@react-navigation/native'
import { memo, useCallback } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import { useDispatch } from 'react-redux'

import { TextLink } from '#src/components/common/text-link.jsx'
import { Caption, Text } from '#src/components/common/text.jsx'
import { useAnnouncement } from '#src/hooks/use-announcement.js'
import { useDragToDismiss } from '#src/hooks/use-drag-to-dismiss.js'
import { useLayout } from '#src/hooks/use-layout.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { ROUTES } from '#src/navigation/routes.js'
import { dismissToast, UNDO_TIMEOUT_MS } from '#src/store/toasts.js'
import { FADE_TIMING } from '#src/styles/motion.js'
import { MIN_TARGET_SIZE, SPACING } from '#src/styles/spacing.js'

const DISMISS_DISTANCE = 24

const FADE_IN_ANIMATION = {
  animationName: { from: { opacity: 0 } },
  animationDuration: FADE_TIMING.duration
}

const COUNTDOWN_ANIMATION = {
  animationName: { to: { transform: [{ scaleX: 0 }] } },
  animationDuration: UNDO_TIMEOUT_MS,
  animationTimingFunction: 'linear',
  animationFillMode: 'forwards'
}

function ToastLine ({ message, actionLabel, onPress }) {
  const { isLargeText } = useLayout()
  return (
    <View style={isLargeText ? styles.stackedLine : styles.line}>
      <Text color='background'>{message}</Text>
      {actionLabel && (
        <>
          {!isLargeText && <Text aria-hidden color='background'>{'\u00a0·\u00a0'}</Text>}
          <TextLink label={actionLabel} variant='bodyStrong' color='background' onPress={onPress} />
        </>
      )}
    </View>
  )
}

export const Toast = memo(function Toast ({ toast, canNavigate }) {
  const { id, message, detail, undoAction, hasStylusPrompt } = toast
  const theme = useTheme()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const closeToast = useCallback(() => dispatch(dismissToast(id)), [dispatch, id])
  const { gesture, dragOffset } = useDragToDismiss({
    dismissDistance: DISMISS_DISTANCE,
    onDismiss: closeToast
  })
  const isMotionReduced = useReducedMotion()
  useAnnouncement([message, detail, undoAction && 'Undo available'].filter(Boolean).join('. '))

  function undoChange () {
    dispatch(undoAction)
    closeToast()
  }

  function openStylusForm () {
    closeToast()
    navigation.navigate(ROUTES.stylusForm)
  }

  const surfaceStyle = {
    ...FADE_IN_ANIMATION,
    transform: [{ translateY: dragOffset }],
    // The border separates the toast from a tile of its own colour.
    borderColor: theme.controlOutline,
    backgroundColor: theme.foreground,
    boxShadow: `0 4px 16px ${theme.shadow}`
  }
  const countdownStyle = { ...COUNTDOWN_ANIMATION, backgroundColor: theme.controlOutline }
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View role='status' testID='toast' style={[styles.toast, surfaceStyle]}>
        <ToastLine message={message} actionLabel={undoAction && 'Undo'} onPress={undoChange} />
        {detail && (
          <View style={styles.detail}>
            <Caption color='background' numberOfLines={hasStylusPrompt ? 1 : 4}>{detail}</Caption>
          </View>
        )}
        {hasStylusPrompt && canNavigate && (
          <View style={[styles.prompt, { borderColor: theme.foregroundMuted }]}>
            <ToastLine message='No stylus' actionLabel='Add a stylus' onPress={openStylusForm} />
          </View>
        )}
        {!isMotionReduced && (
          <Animated.View testID='toast-countdown' style={[styles.countdown, countdownStyle]} />
        )}
      </Animated.View>
    </GestureDetector>
  )
})

const styles = StyleSheet.create({
  toast: { paddingHorizontal: SPACING.lg, paddingVertical: 6, borderWidth: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    minHeight: MIN_TARGET_SIZE
  },
  stackedLine: { paddingBottom: SPACING.sm },
  detail: { marginTop: -SPACING.sm, paddingBottom: 10, pointerEvents: 'none' },
  prompt: { borderTopWidth: 1 },
  countdown: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 2,
    transformOrigin: 'left'
  }
})
