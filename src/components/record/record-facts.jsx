import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { Section, SectionBody } from '#src/components/common/section.jsx'
import { Caption, Label, Text } from '#src/components/common/text.jsx'
import { Columns } from '#src/components/layout/columns.jsx'
import { getGradeName, MEDIA_GRADES } from '#src/domain/grades.js'
import { SPACING } from '#src/styles/spacing.js'

function GradeSection ({ title, grade }) {
  const isGraded = MEDIA_GRADES.includes(grade)
  return (
    <Section title={title}>
      <SectionBody>
        <Text aria-hidden variant='figure' color={isGraded ? 'foreground' : 'foregroundMuted'}>
          {isGraded ? grade : '--'}
        </Text>
        <Caption>{getGradeName(grade)}</Caption>
      </SectionBody>
    </Section>
  )
}

/** A record's grades, its non-empty fields and its notes. */
export const RecordFacts = memo(function RecordFacts ({ record }) {
  const facts = [
    // The tile may truncate these two.
    { label: 'Title', value: record.title },
    { label: 'Artist', value: record.artist },
    { label: 'Year', value: record.year },
    { label: 'Label', value: record.label },
    { label: 'Catalogue no.', value: record.catalogNumber },
    { label: 'Matrix', value: record.matrix },
    { label: 'Barcode', value: record.barcode },
    { label: 'Format', value: record.format },
    { label: 'Per play', value: `${record.minutesPerPlay} min` },
    { label: 'Location', value: record.location }
  ]
  return (
    <>
      <Columns>
        <GradeSection title='Media' grade={record.mediaGrade} />
        <GradeSection title='Sleeve' grade={record.sleeveGrade} />
      </Columns>
      <Section title='Pressing'>
        {facts.filter(({ value }) => value !== null).map(({ label, value }) => (
          <View key={label} accessible style={styles.fact}>
            <Label>{label}</Label>
            <Text selectable>{value}</Text>
          </View>
        ))}
      </Section>
      {record.notes !== null && (
        <Section title='Notes'>
          <SectionBody><Text selectable>{record.notes}</Text></SectionBody>
        </Section>
      )}
    </>
  )
})

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    rowGap: SPACING.xs,
    paddingVertical: SPACING.md
  }
})
