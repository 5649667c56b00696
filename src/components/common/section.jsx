import { StyleSheet, View } from 'react-native'

import { formatNumber } from '#src/domain/display-format.js'
import { useLayout } from '#src/hooks/use-layout.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { SPACING } from '#src/styles/spacing.js'
import { TEXT_STYLES } from '#src/styles/typography.js'
import { DividedList } from './divider.jsx'
import { Label } from './text.jsx'

/** A bordered list of rows, with `title` and `count` set in its top border. */
export function Section ({ title, count, children }) {
  const theme = useTheme()
  const { fontScale } = useLayout()
  const borderTop = Math.round(TEXT_STYLES.label.lineHeight * fontScale / 2)
  const labelStyle = [styles.label, { backgroundColor: theme.background }]
  return (
    <View style={styles.section}>
      <View style={[styles.border, { top: borderTop, borderColor: theme.outline }]} />
      <View style={styles.header}>
        <Label role='heading' style={labelStyle}>{title}</Label>
        {count > 0 && <Label style={[labelStyle, styles.count]}>{formatNumber(count)}</Label>}
      </View>
      <DividedList>{children}</DividedList>
    </View>
  )
}

/** Pads content other than rows inside a section. */
export function SectionBody ({ children }) {
  return <View style={styles.body}>{children}</View>
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: 14, paddingBottom: SPACING.xs },
  border: { position: 'absolute', left: 0, right: 0, bottom: 0, borderWidth: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -6
  },
  label: { paddingHorizontal: 6 },
  count: { flexShrink: 0 },
  body: { paddingTop: SPACING.sm, paddingBottom: 10 }
})
