import { useWatch } from 'react-hook-form'
import { View } from 'react-native'

import { TextField } from '#src/components/form/text-field.jsx'
import { ValueChips } from '#src/components/form/value-chips.jsx'
import { Columns } from '#src/components/layout/columns.jsx'
import {
  MEDIA_GRADE_DESCRIPTIONS,
  SLEEVE_GRADE_DESCRIPTIONS,
  SLEEVE_NON_GRADES
} from '#src/domain/grades.js'
import { DuplicateNotice } from './duplicate-notice.jsx'
import { GradeField } from './grade-field.jsx'

const FORMAT_SHORTCUTS = ['LP', '2×LP', '12"', '10"', '7"']
const FORMAT_CHOICES = FORMAT_SHORTCUTS.map((format) => ({ value: format, label: format }))

/** The record form's fields. `recordId` is undefined for a new record. */
export function RecordFields ({ recordId }) {
  const barcode = useWatch({ name: 'barcode' })
  return (
    <>
      <TextField name='title' nextName='artist' label='Title' autoCapitalize='words' />
      <TextField name='artist' nextName='year' label='Artist' autoCapitalize='words' />
      <Columns>
        <TextField name='year' nextName='label' label='Year' inputMode='numeric' />
        <TextField name='label' nextName='catalogNumber' label='Label' autoCapitalize='words' />
      </Columns>
      <Columns>
        <TextField
          name='catalogNumber'
          nextName='barcode'
          label='Catalogue number'
          autoCapitalize='characters'
        />
        <TextField name='barcode' nextName='matrix' label='Barcode' inputMode='numeric' />
      </Columns>
      <DuplicateNotice barcode={barcode} recordId={recordId} />
      <TextField
        name='matrix'
        nextName='format'
        label='Matrix'
        placeholder='Etched near the label'
        autoCapitalize='characters'
      />
      <GradeField name='mediaGrade' label='Media grade' descriptions={MEDIA_GRADE_DESCRIPTIONS} />
      <GradeField
        name='sleeveGrade'
        label='Sleeve grade'
        descriptions={SLEEVE_GRADE_DESCRIPTIONS}
        nonGrades={SLEEVE_NON_GRADES}
      />
      <View>
        <TextField name='format' nextName='minutesPerPlay' label='Format' />
        <ValueChips name='format' choices={FORMAT_CHOICES} />
      </View>
      <Columns>
        <TextField
          name='minutesPerPlay'
          nextName='location'
          label='Minutes per play'
          inputMode='numeric'
        />
        <TextField name='location' nextName='notes' label='Location' />
      </Columns>
      <TextField name='notes' label='Notes' multiline autoCorrect />
    </>
  )
}
