import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { Button } from '#src/components/common/button.jsx'
import { TimestampField } from '#src/components/form/date-fields.jsx'
import { Field } from '#src/components/form/field.jsx'
import { FormPage } from '#src/components/form/form-page.jsx'
import { TextField } from '#src/components/form/text-field.jsx'
import { ValueChips } from '#src/components/form/value-chips.jsx'
import { RecordRow } from '#src/components/record/record-row.jsx'
import { createEditedPlaySchema } from '#src/domain/history-schemas.js'
import { getSideMinutes } from '#src/domain/record-format.js'
import { useEditForm } from '#src/hooks/use-edit-form.jsx'
import { putPlay, selectRecordDocument } from '#src/store/record-documents.js'
import { deletePlayWithUndo } from '#src/store/record-history.js'
import { selectStylus, selectStyluses } from '#src/store/styluses.js'

/** Route parameters: `play`. */
export function PlayFormPage ({ route }) {
  const { play } = route.params
  const { record } = useSelector((state) => selectRecordDocument(state, play.recordId))
  const linkedStylus = useSelector((state) => selectStylus(state, play.stylusId))
  const styluses = useSelector(selectStyluses)
  const { form, dispatchAndClose } = useEditForm({
    createSchema: createEditedPlaySchema,
    defaultValues: { ...play, stylusId: linkedStylus?.id ?? null }
  })

  const minutesChoices = [
    { value: record.minutesPerPlay, label: 'Whole record' },
    { value: getSideMinutes(record), label: 'One side' }
  ]
  const stylusChoices = [
    ...styluses.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: 'No stylus' }
  ]
  const savePlay = (editedPlay) => dispatchAndClose(putPlay(editedPlay))
  const deletePlay = () => dispatchAndClose(deletePlayWithUndo(play))

  return (
    <FormPage title='Edit play' form={form} onSubmit={savePlay}>
      <RecordRow record={record} />
      <TimestampField name='playedAt' />
      <View>
        <TextField name='minutes' label='Minutes' inputMode='numeric' />
        <ValueChips name='minutes' choices={minutesChoices} />
      </View>
      {styluses.length > 0 && (
        <Field label='Stylus'><ValueChips name='stylusId' choices={stylusChoices} /></Field>
      )}
      <Button label='Delete play' iconName='trash' onPress={deletePlay} />
    </FormPage>
  )
}
