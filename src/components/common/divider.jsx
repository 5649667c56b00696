import { Children, Fragment } from 'react'
import { StyleSheet, View } from 'react-native'

import { useTheme } from '#src/hooks/use-theme.js'

export function Divider ({ color = 'divider' }) {
  const theme = useTheme()
  return <View style={[styles.divider, { backgroundColor: theme[color] }]} />
}

/** Stacks `children` with a divider between each pair. */
export function DividedList ({ children, ...viewProps }) {
  return (
    <View {...viewProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  divider: { height: 1 }
})
