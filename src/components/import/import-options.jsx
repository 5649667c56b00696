import { Chip, ChipGroup } from '#src/components/common/chip.jsx'
import { Label } from '#src/components/common/text.jsx'
import { changeDestination } from '#src/import/column-fields.js'
import { DESTINATIONS } from './destinations.js'

/** Selects the Shelf or the Wantlist, and lets the user take back including other formats. */
export function ImportOptions ({ table, options, onOptionsChange }) {
  return (
    <ChipGroup>
      <Label>Add to</Label>
      {Object.entries(DESTINATIONS).map(([destination, { label }]) => (
        <Chip
          key={destination}
          role='radio'
          label={label}
          isSelected={destination === options.destination}
          onPress={() => onOptionsChange(changeDestination({ table, options, destination }))}
        />
      ))}
      {options.includeNonVinyl && (
        <Chip
          label='With CDs, tapes and files'
          aria-label='Leave out CDs, tapes and files'
          iconName='x'
          onPress={() => onOptionsChange({ ...options, includeNonVinyl: false })}
        />
      )}
    </ChipGroup>
  )
}
