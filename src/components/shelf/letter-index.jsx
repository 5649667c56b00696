import { memo, useState } from 'react'
import { StyleSheet, Text as NativeText, View } from 'react-native'

import { Text } from '#src/components/common/text.jsx'
import { INDEX_LETTERS } from '#src/domain/record-sort.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { MIN_TARGET_SIZE, SPACING } from '#src/styles/spacing.js'
import { FONT_FAMILIES } from '#src/styles/typography.js'

const LETTER_HEIGHT = 12
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

/** An A-Z strip that calls `onSelect(letter)` as the user taps or drags along it. */
export const LetterIndex = memo(function LetterIndex ({ onSelect }) {
  const theme = useTheme()
  const [height, setHeight] = useState(Infinity)
  const [selectedIndex, setSelectedIndex] = useState(0)
  const [isDragging, setIsDragging] = useState(false)
  // On a short screen every letter stays reachable, but only every second one is drawn.
  const letterStep = height < INDEX_LETTERS.length * LETTER_HEIGHT ? 2 : 1
  const visibleLetters = INDEX_LETTERS.filter((letter, index) => index % letterStep === 0)

  function selectIndex (index) {
    const clampedIndex = Math.min(Math.max(index, 0), INDEX_LETTERS.length - 1)
    if (isDragging && clampedIndex === selectedIndex) return
    setSelectedIndex(clampedIndex)
    onSelect(INDEX_LETTERS[clampedIndex])
  }

  function handleTouch ({ nativeEvent }) {
    selectIndex(Math.floor(nativeEvent.locationY / height * INDEX_LETTERS.length))
    setIsDragging(true)
  }

  function handleAccessibilityAction ({ nativeEvent }) {
    selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
  }

  return (
    <View
      accessible
      role='slider'
      aria-label='Jump to letter'
      aria-valuetext={INDEX_LETTERS[selectedIndex]}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      onResponderRelease={() => setIsDragging(false)}
      onResponderTerminate={() => setIsDragging(false)}
      style={styles.strip}
    >
      {visibleLetters.map((letter) => (
        <NativeText
          key={letter}
          allowFontScaling={false}
          style={[styles.letter, { color: theme.foregroundMuted }]}
        >
          {letter}
        </NativeText>
      ))}
      {isDragging && (
        <View style={[styles.callout, { backgroundColor: theme.foreground }]}>
          <Text variant='figure' color='background'>{INDEX_LETTERS[selectedIndex]}</Text>
        </View>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  strip: {
    alignItems: 'center',
    justifyContent: 'space-around',
    width: MIN_TARGET_SIZE,
    maxHeight: 600,
    marginVertical: SPACING.sm,
    // Makes `locationY` relative to the strip, not to the touched letter.
    pointerEvents: 'box-only',
    userSelect: 'none'
  },
  letter: { fontFamily: FONT_FAMILIES.regular, fontSize: 11, lineHeight: LETTER_HEIGHT },
  callout: {
    position: 'absolute',
    top: '40%',
    right: 2.5 * MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    width: 72,
    height: 72
  }
})
