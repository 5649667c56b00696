import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useTheme } from '#src/hooks/use-theme.js'
import { MAX_PAGE_WIDTH, SCREEN_MARGIN, SPACING } from '#src/styles/spacing.js'

/** The root of every screen: one centred column inside the top and side safe areas. */
export function Page ({ isFullWidth = false, children }) {
  const theme = useTheme()
  const insets = useSafeAreaInsets()
  const pageStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    backgroundColor: theme.background
  }
  return (
    <View style={[styles.page, pageStyle]}>
      <View style={[styles.column, !isFullWidth && styles.narrowColumn]}>{children}</View>
    </View>
  )
}

export function PageContent ({ ScrollComponent = ScrollView, children, ...scrollProps }) {
  const insets = useSafeAreaInsets()
  return (
    <ScrollComponent keyboardShouldPersistTaps='handled' {...scrollProps}>
      <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}>
        {children}
      </View>
    </ScrollComponent>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  narrowColumn: { maxWidth: MAX_PAGE_WIDTH },
  content: { gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN, paddingTop: 6 }
})
