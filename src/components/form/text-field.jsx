import { useController, useFormContext } from 'react-hook-form'

import { Field } from './field.jsx'
import { Input } from './input.jsx'

/** A text input for the form value `name`. The keyboard's Next key focuses `nextName`. */
export function TextField ({ name, nextName, label, hint, rules, ...inputProps }) {
  const { setFocus } = useFormContext()
  const { field, fieldState: { error } } = useController({ name, rules })
  const nextKeyProps = {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextName)
  }
  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        ref={field.ref}
        aria-label={label}
        accessibilityHint={error?.message}
        hasError={error !== undefined}
        value={String(field.value ?? '')}
        onChangeText={field.onChange}
        {...(nextName && nextKeyProps)}
        {...inputProps}
      />
    </Field>
  )
}
