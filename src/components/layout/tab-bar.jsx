import { StyleSheet, View } from 'react-native'

import { Icon } from '#src/components/common/icon.jsx'
import { FontScaleCapContext, Text } from '#src/components/common/text.jsx'
import { Touchable } from '#src/components/common/touchable.jsx'
import { useTheme } from '#src/hooks/use-theme.js'
import { MAX_PAGE_WIDTH, SPACING } from '#src/styles/spacing.js'
import { BottomBar } from './bottom-bar.jsx'

function Tab ({ title, iconName, isSelected, onPress }) {
  const theme = useTheme()
  return (
    <Touchable
      role='tab'
      aria-label={title}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.icon, isSelected && { backgroundColor: theme.foreground }]}>
        <Icon name={iconName} color={isSelected ? 'background' : 'foregroundMuted'} />
      </View>
      <Text
        variant={isSelected ? 'tabStrong' : 'tab'}
        color={isSelected ? 'foreground' : 'foregroundMuted'}
      >
        {title}
      </Text>
    </Touchable>
  )
}

/** Takes React Navigation's tab bar props. Each screen's options give its `iconName`. */
export function TabBar ({ state, descriptors, navigation }) {
  const theme = useTheme()

  function selectTab (route) {
    // Lists listen for this event to scroll to the top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
    navigation.navigate(route.name)
  }

  return (
    <FontScaleCapContext value>
      <BottomBar
        role='tablist'
        minBottomPadding={SPACING.sm}
        style={[styles.bar, { backgroundColor: theme.backgroundSecondary }]}
      >
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            title={route.name}
            iconName={descriptors[route.key].options.iconName}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </BottomBar>
    </FontScaleCapContext>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', paddingHorizontal: 0, paddingTop: 0 },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 3,
    maxWidth: MAX_PAGE_WIDTH / 4,
    paddingTop: SPACING.sm
  },
  icon: { alignItems: 'center', justifyContent: 'center', width: 54, height: 30 }
})
