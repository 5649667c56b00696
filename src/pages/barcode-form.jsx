import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'

import { FormPage } from '#src/components/form/form-page.jsx'
import { TextField } from '#src/components/form/text-field.jsx'
import { BarcodeIllustration } from '#src/components/lookup/barcode-illustration.jsx'
import { barcodeCriteriaSchema } from '#src/musicbrainz/search-query.js'
import { ROUTES } from '#src/navigation/routes.js'

export function BarcodeFormPage ({ navigation }) {
  const form = useForm({ resolver: zodResolver(barcodeCriteriaSchema) })
  const openLookup = (criteria) => navigation.navigate(ROUTES.lookupResult, { criteria })
  return (
    <FormPage title='Type barcode' form={form} submitLabel='Look up' onSubmit={openLookup}>
      <BarcodeIllustration />
      <TextField
        autoFocus
        name='barcode'
        label='Barcode'
        hint='The 8 to 14 digits under the bars, including the small ones at each end.'
        inputMode='numeric'
        onSubmitEditing={form.handleSubmit(openLookup)}
      />
    </FormPage>
  )
}
