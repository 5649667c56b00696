import { useFormContext, useWatch } from 'react-hook-form'

import { Chip, ChipGroup } from '#src/components/common/chip.jsx'

/** Chips that set the form value `name` to one of `choices`, each `{ value, label }`. */
export function ValueChips ({ name, choices }) {
  const { setValue } = useFormContext()
  const currentValue = useWatch({ name })
  return (
    <ChipGroup role='radiogroup'>
      {choices.map(({ value, label }, index) => (
        <Chip
          key={index}
          role='radio'
          label={label}
          isSelected={String(value) === String(currentValue)}
          onPress={() => setValue(name, value, { shouldDirty: true, shouldValidate: true })}
        />
      ))}
    </ChipGroup>
  )
}
