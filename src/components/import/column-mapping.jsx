import { useState } from 'react'

import { Chip } from '#src/components/common/chip.jsx'
import { Row } from '#src/components/common/row.jsx'
import { Section } from '#src/components/common/section.jsx'
import { ChoiceSheet } from '#src/components/overlay/choice-sheet.jsx'
import { joinDetails } from '#src/domain/display-format.js'
import { useOverlay } from '#src/hooks/use-overlay.js'
import {
  assignColumnField,
  getFieldChoices,
  hasRequiredColumns
} from '#src/import/column-fields.js'

const NO_FIELD_CHOICE = { value: null, label: 'Not imported' }

function ColumnRow ({ name, sampleCells, field, choices, onSelect }) {
  const { openOverlay } = useOverlay()
  const sampleText = joinDetails(sampleCells) || 'Empty'
  const fieldLabel = choices.find(({ value }) => value === field).label

  function openFieldChoices () {
    openOverlay(
      <ChoiceSheet
        title={name}
        subtitle={sampleText}
        choices={choices}
        selectedValue={field}
        onSelect={onSelect}
      />
    )
  }

  return (
    <Row
      title={name}
      subtitle={sampleText}
      maxLineCount={2}
      action={
        <Chip
          label={fieldLabel}
          aria-label={`${name}: ${fieldLabel}`}
          iconName='chevron-down'
          isSelected={field !== null}
          onPress={openFieldChoices}
        />
      }
    />
  )
}

/** Shows which field each column of `table` fills, and lets the user change it. */
export function ColumnMapping ({ table, options, onOptionsChange }) {
  const [isExpanded, setIsExpanded] = useState(!hasRequiredColumns(options))
  const choices = [NO_FIELD_CHOICE, ...getFieldChoices(options.destination)]
  const columns = table.columns.map(({ name, sampleCells }, index) => ({
    name: name ?? `Column ${index + 1}`,
    sampleCells,
    field: options.columnFields[index]
  }))
  const unmatchedNames = columns.filter(({ field }) => field === null).map(({ name }) => name)
  const subtitle = unmatchedNames.length === 0 || isExpanded
    ? 'Check or change them'
    : `Not imported: ${unmatchedNames.join(', ')}`

  return (
    <Section title='Columns'>
      <Row
        title={`${columns.length - unmatchedNames.length} of ${columns.length} columns matched`}
        subtitle={subtitle}
        iconName={isExpanded ? 'chevron-down' : 'chevron-right'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && columns.map((column, columnIndex) => (
        <ColumnRow
          key={columnIndex}
          {...column}
          choices={choices}
          onSelect={(field) => onOptionsChange(assignColumnField({ options, columnIndex, field }))}
        />
      ))}
    </Section>
  )
}
