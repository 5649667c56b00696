import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'

import { Text } from '#src/components/common/text.jsx'
import { FormPage } from '#src/components/form/form-page.jsx'
import { TextField } from '#src/components/form/text-field.jsx'
import { textCriteriaSchema } from '#src/musicbrainz/search-query.js'
import { ROUTES } from '#src/navigation/routes.js'

// The error for an empty form is on `catalogNumber`, and a value in any field resolves it.
const REVALIDATION_RULES = { deps: ['catalogNumber'] }

export function ReleaseSearchFormPage ({ navigation }) {
  const form = useForm({ resolver: zodResolver(textCriteriaSchema) })
  const openLookup = (criteria) => navigation.navigate(ROUTES.lookupResult, { criteria })
  return (
    <FormPage title='Find a release' form={form} submitLabel='Search' onSubmit={openLookup}>
      <TextField
        name='catalogNumber'
        label='Catalogue number'
        hint='On the spine or the label, such as CL 1355.'
        autoCapitalize='characters'
        enterKeyHint='search'
        onSubmitEditing={form.handleSubmit(openLookup)}
      />
      <Text variant='bodyStrong'>Or search by name</Text>
      <TextField
        name='artist'
        nextName='title'
        label='Artist'
        rules={REVALIDATION_RULES}
        autoCapitalize='words'
      />
      <TextField
        name='title'
        label='Title'
        rules={REVALIDATION_RULES}
        autoCapitalize='words'
        enterKeyHint='search'
        onSubmitEditing={form.handleSubmit(openLookup)}
      />
    </FormPage>
  )
}
