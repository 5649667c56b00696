import { useSelector } from 'react-redux'

import { FormPage } from '#src/components/form/form-page.jsx'
import { TextField } from '#src/components/form/text-field.jsx'
import { settingsSchema } from '#src/domain/settings-schema.js'
import { useEditForm } from '#src/hooks/use-edit-form.jsx'
import { selectSettings, updateSettings } from '#src/store/settings.js'

export function DefaultMinutesFormPage () {
  const { defaultMinutesPerPlay } = useSelector(selectSettings)
  const { form, dispatchAndClose } = useEditForm({
    createSchema: () => settingsSchema.pick({ defaultMinutesPerPlay: true }),
    defaultValues: { defaultMinutesPerPlay }
  })
  const saveSettings = (changes) => dispatchAndClose(updateSettings(changes))

  return (
    <FormPage title='Play length' form={form} onSubmit={saveSettings}>
      <TextField
        autoFocus
        name='defaultMinutesPerPlay'
        label='Default minutes per play'
        hint='New records start with this length. Records on your shelf keep their own.'
        inputMode='numeric'
      />
    </FormPage>
  )
}
