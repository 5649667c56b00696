import { Button } from '#src/components/common/button.jsx'
import { FormPage } from '#src/components/form/form-page.jsx'
import { TextField } from '#src/components/form/text-field.jsx'
import { Columns } from '#src/components/layout/columns.jsx'
import { createWantItem } from '#src/domain/entities.js'
import { wantItemFieldsSchema } from '#src/domain/want-item-schema.js'
import { useEditForm } from '#src/hooks/use-edit-form.jsx'
import { useServices } from '#src/hooks/use-services.js'
import { useTierLimit } from '#src/hooks/use-tier-limit.js'
import { deleteWantItemWithUndo, putWantItem } from '#src/store/want-items.js'

/** Route parameters: `wantItem`, to edit one. */
export function WantItemFormPage ({ route }) {
  const wantItem = route.params?.wantItem
  const { locale } = useServices()
  const runWithinLimit = useTierLimit('wantItems')
  const { form, dispatchAndClose } = useEditForm({
    createSchema: () => wantItemFieldsSchema,
    defaultValues: wantItem ?? { currency: locale.getCurrencyCode() }
  })

  function saveNewWantItem (fields) {
    runWithinLimit(() => dispatchAndClose(putWantItem(createWantItem({ fields, now: new Date() }))))
  }

  const saveChanges = (fields) => dispatchAndClose(putWantItem({ ...wantItem, ...fields }))
  const deleteWantItem = () => dispatchAndClose(deleteWantItemWithUndo(wantItem))

  return (
    <FormPage
      title={wantItem ? 'Edit want' : 'New want'}
      form={form}
      onSubmit={wantItem ? saveChanges : saveNewWantItem}
    >
      <TextField name='title' nextName='artist' label='Title' autoCapitalize='words' />
      <TextField name='artist' nextName='formatNote' label='Artist' autoCapitalize='words' />
      <TextField
        name='formatNote'
        nextName='targetPrice'
        label='Format note'
        hint='The pressing you are after, if it matters.'
      />
      <Columns weights={[2, 1]}>
        <TextField
          name='targetPrice'
          nextName='currency'
          label='Target price'
          hint='What you would pay.'
          inputMode='decimal'
        />
        <TextField name='currency' label='Currency' autoCapitalize='characters' />
      </Columns>
      {wantItem && <Button label='Delete want' iconName='trash' onPress={deleteWantItem} />}
    </FormPage>
  )
}
