import { DividedList } from '#src/components/common/divider.jsx'
import { RadioRow } from '#src/components/common/row.jsx'
import { useOverlay } from '#src/hooks/use-overlay.js'
import { Sheet } from './sheet.jsx'

/** A sheet that selects one of `choices`, each `{ value, label, description? }`. */
export function ChoiceSheet ({ choices, selectedValue, onSelect, ...sheetProps }) {
  const { closeOverlay } = useOverlay()

  function selectValue (value) {
    closeOverlay()
    onSelect(value)
  }

  return (
    <Sheet {...sheetProps}>
      <DividedList role='radiogroup'>
        {choices.map(({ value, label, description }) => (
          <RadioRow
            key={String(value)}
            title={label}
            subtitle={description}
            isSelected={value === selectedValue}
            onPress={() => selectValue(value)}
          />
        ))}
      </DividedList>
    </Sheet>
  )
}
