import { StyleSheet, View } from 'react-native'

import { DueDot } from '#src/components/common/due-dot.jsx'
import { Caption, Text } from '#src/components/common/text.jsx'
import { ESTIMATE_CAPTION, formatCount } from '#src/domain/display-format.js'
import { summarizeRecordDocument } from '#src/domain/record-summary.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { SPACING } from '#src/styles/spacing.js'

export function CleaningStatus ({ recordDocument, isDue }) {
  const theme = useTheme()
  const { playCountSinceCleaning } = summarizeRecordDocument(recordDocument)
  const countText = `${formatCount(playCountSinceCleaning, 'play')} since last clean`
  const labelParts = [isDue && 'Cleaning due', countText, ESTIMATE_CAPTION]
  const colorStyle = isDue
    ? { borderColor: theme.dueBackground, backgroundColor: theme.dueBackground }
    : { borderColor: theme.outline }
  return (
    <View
      accessible
      aria-label={labelParts.filter(Boolean).join('. ')}
      style={[styles.status, colorStyle]}
    >
      {isDue && <DueDot />}
      <View style={styles.text}>
        <Text variant='bodyStrong' color={isDue ? 'dueForeground' : 'foreground'}>{countText}</Text>
        <Caption>{ESTIMATE_CAPTION}</Caption>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 13,
    paddingVertical: 10,
    borderWidth: 1
  },
  text: { flex: 1 }
})
