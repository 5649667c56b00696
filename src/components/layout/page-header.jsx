import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '#src/components/common/icon-button.jsx'
import { Caption, FontScaleCapContext, Text } from '#src/components/common/text.jsx'
import { MIN_TARGET_SIZE, SCREEN_MARGIN, SPACING } from '#src/styles/spacing.js'

function HeaderBar ({ children }) {
  return (
    <FontScaleCapContext value>
      <View testID='page-header' style={styles.bar}>{children}</View>
    </FontScaleCapContext>
  )
}

/** The header of a tab. `children` are its buttons. */
export function TabHeader ({ title, caption, children }) {
  return (
    <HeaderBar>
      <View style={styles.titles}>
        <Text variant='title' role='heading'>{title}</Text>
        {caption && <Caption>{caption}</Caption>}
      </View>
      {children}
    </HeaderBar>
  )
}

/** The header of a pushed page, with Back or, for `hasCloseButton`, Close. */
export function StackHeader ({ title, hasCloseButton = false, children }) {
  const navigation = useNavigation()
  return (
    <HeaderBar>
      <IconButton
        label={hasCloseButton ? 'Close' : 'Back'}
        iconName={hasCloseButton ? 'x' : 'chevron-left'}
        iconSize={26}
        style={styles.backButton}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        {title && <Text variant='heading' role='heading'>{title}</Text>}
      </View>
      <View style={styles.stackActions}>{children}</View>
    </HeaderBar>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TARGET_SIZE + 2 * SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.md
  },
  backButton: { marginLeft: -SPACING.md },
  stackActions: { flexDirection: 'row', marginRight: -SPACING.md }
})
