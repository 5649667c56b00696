import { useController } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import { Chip, ChipGroup } from '#src/components/common/chip.jsx'
import { Caption, Text } from '#src/components/common/text.jsx'
import { Touchable } from '#src/components/common/touchable.jsx'
import { Field } from '#src/components/form/field.jsx'
import { getGradeName, MEDIA_GRADES } from '#src/domain/grades.js'
import { useLayout } from '#src/hooks/use-layout.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { MIN_TARGET_SIZE } from '#src/styles/spacing.js'

// The width of "VG+" at text scale 1.
const GRADE_TEXT_WIDTH = 26
const COLUMN_COUNTS = [8, 4, 2]

function GradeSegment ({ grade, columnCount, isSelected, onPress }) {
  const theme = useTheme()
  const segmentStyle = {
    width: `${100 / columnCount}%`,
    borderColor: theme.controlOutline,
    backgroundColor: isSelected ? theme.foreground : theme.backgroundElevated
  }
  return (
    <Touchable
      role='radio'
      aria-label={getGradeName(grade)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.segment, segmentStyle]}
    >
      <Text variant='secondary' color={isSelected ? 'background' : 'foreground'}>{grade}</Text>
    </Touchable>
  )
}

/** Selects a grade or one of `nonGrades`, and explains it. A second tap clears the selection. */
export function GradeField ({ name, label, descriptions, nonGrades = [] }) {
  const theme = useTheme()
  const { contentWidth, fontScale } = useLayout()
  const { field } = useController({ name })
  const minSegmentWidth = Math.max(MIN_TARGET_SIZE, GRADE_TEXT_WIDTH * fontScale)
  const columnCount = COLUMN_COUNTS.find((count) => contentWidth > count * minSegmentWidth) ?? 1

  function toggleGrade (grade) {
    field.onChange(grade === field.value ? null : grade)
  }

  return (
    <Field label={label}>
      <View role='radiogroup' aria-label={label} style={styles.choices}>
        <View style={[styles.segments, { borderColor: theme.controlOutline }]}>
          {MEDIA_GRADES.map((grade) => (
            <GradeSegment
              key={grade}
              grade={grade}
              columnCount={columnCount}
              isSelected={grade === field.value}
              onPress={() => toggleGrade(grade)}
            />
          ))}
        </View>
        {nonGrades.length > 0 && (
          <ChipGroup>
            {nonGrades.map((grade) => (
              <Chip
                key={grade}
                role='radio'
                label={getGradeName(grade)}
                isSelected={grade === field.value}
                onPress={() => toggleGrade(grade)}
              />
            ))}
          </ChipGroup>
        )}
      </View>
      <Caption>
        <Caption variant='secondaryStrong'>{getGradeName(field.value)}.</Caption>
        {' '}{descriptions[field.value] ?? 'Tap a grade to set it.'}
      </Caption>
    </Field>
  )
}

const styles = StyleSheet.create({
  choices: { gap: 2 },
  segments: { flexDirection: 'row', flexWrap: 'wrap', borderTopWidth: 1, borderLeftWidth: 1 },
  segment: { alignItems: 'center', borderRightWidth: 1, borderBottomWidth: 1 }
})
