import { useState } from 'react'

import { formatNumber } from '#src/domain/display-format.js'
import { DividedList } from './divider.jsx'
import { Caption } from './text.jsx'
import { Touchable } from './touchable.jsx'

const INITIAL_ROW_COUNT = 5
const MAX_STEP_ROW_COUNT = 30

/** Shows the first rows of `items` and a "Show n more" control. `renderItem` must set a key. */
export function ExpandableList ({
  items,
  renderItem,
  initialRowCount = INITIAL_ROW_COUNT,
  Container = DividedList
}) {
  const [rowCount, setRowCount] = useState(initialRowCount)
  const stepRowCount = Math.min(items.length - rowCount, MAX_STEP_ROW_COUNT)
  return (
    <Container>
      {items.slice(0, rowCount).map(renderItem)}
      {stepRowCount > 0 && (
        <Touchable onPress={() => setRowCount(rowCount + MAX_STEP_ROW_COUNT)}>
          <Caption>Show {formatNumber(stepRowCount)} more</Caption>
        </Touchable>
      )}
    </Container>
  )
}
