import { useSelector } from 'react-redux'

import { Text } from '#src/components/common/text.jsx'
import { formatDate, formatNumber } from '#src/domain/display-format.js'
import { selectStylusProjection } from '#src/store/care-selectors.js'

// Beyond this, a date would claim a precision that the play rate does not have.
const MAX_DATED_YEAR_COUNT = 100
const WEEKS_PER_YEAR = 365.25 / 7

export function StylusProjection ({ stylus }) {
  const projection = useSelector((state) => selectStylusProjection(state, stylus))
  if (projection === null) return <Text color='panelForeground'>Not enough plays yet</Text>
  const endText = projection.weekCount > MAX_DATED_YEAR_COUNT * WEEKS_PER_YEAR
    ? `in over ${MAX_DATED_YEAR_COUNT} years`
    : `around ${formatDate(projection.endDate)}`
  return (
    <Text color='panelForeground'>
      Reaches {formatNumber(stylus.ratedHours)} h{' '}
      <Text variant='bodyStrong' color='panelForeground'>{endText}</Text>
    </Text>
  )
}
