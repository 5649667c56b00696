import { useSelector } from 'react-redux'

import { Button } from '#src/components/common/button.jsx'
import { TimestampField } from '#src/components/form/date-fields.jsx'
import { FormPage } from '#src/components/form/form-page.jsx'
import { RecordRow } from '#src/components/record/record-row.jsx'
import { createEditedCleaningSchema } from '#src/domain/history-schemas.js'
import { useEditForm } from '#src/hooks/use-edit-form.jsx'
import { putCleaning, selectRecordDocument } from '#src/store/record-documents.js'
import { deleteCleaningWithUndo } from '#src/store/record-history.js'

/** Route parameters: `cleaning`. */
export function CleaningFormPage ({ route }) {
  const { cleaning } = route.params
  const { record } = useSelector((state) => selectRecordDocument(state, cleaning.recordId))
  const { form, dispatchAndClose } = useEditForm({
    createSchema: createEditedCleaningSchema,
    defaultValues: cleaning
  })

  const saveCleaning = (values) => dispatchAndClose(putCleaning(values))
  const deleteCleaning = () => dispatchAndClose(deleteCleaningWithUndo(cleaning))

  return (
    <FormPage title='Edit clean' form={form} onSubmit={saveCleaning}>
      <RecordRow record={record} />
      <TimestampField name='cleanedAt' />
      <Button label='Delete clean' iconName='trash' onPress={deleteCleaning} />
    </FormPage>
  )
}
