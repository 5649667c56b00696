import { Button } from '#src/components/common/button.jsx'
import { ExpandableList } from '#src/components/common/expandable-list.jsx'
import { Row } from '#src/components/common/row.jsx'
import { Sheet } from '#src/components/overlay/sheet.jsx'
import { formatCount, formatNumber } from '#src/domain/display-format.js'
import { useOverlay } from '#src/hooks/use-overlay.js'

const INITIAL_ROW_COUNT = 30

function renderFileRow ({ rowNumber, description }) {
  return (
    <Row
      key={rowNumber}
      title={`Row ${formatNumber(rowNumber)}`}
      titleVariant='secondaryStrong'
      subtitle={description}
    />
  )
}

/** Counts a group of a file's `rows` and lists them in a sheet. `actionLabel` adds a button. */
export function RowReport ({ title, explanation, rows, actionLabel, onAction }) {
  const { openOverlay } = useOverlay()

  function openRowList () {
    openOverlay(
      <Sheet title={title} subtitle={formatCount(rows.length, 'row')}>
        <ExpandableList
          items={rows}
          initialRowCount={INITIAL_ROW_COUNT}
          renderItem={renderFileRow}
        />
      </Sheet>
    )
  }

  const singleRowText = rows.length === 1 ? `Row ${formatNumber(rows[0].rowNumber)}` : undefined
  return (
    <Row
      title={title}
      subtitle={explanation ?? singleRowText}
      value={formatNumber(rows.length)}
      iconName={actionLabel ? undefined : 'chevron-right'}
      action={actionLabel && <Button isSmall label={actionLabel} onPress={onAction} />}
      onPress={openRowList}
    />
  )
}
