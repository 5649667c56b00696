import { useDispatch, useSelector } from 'react-redux'

import { Button } from '#src/components/common/button.jsx'
import { EmptyState } from '#src/components/common/empty-state.jsx'
import { resetShelfCriteria, selectShelfFilterCount } from '#src/store/shelf.js'

export function NoMatches () {
  const dispatch = useDispatch()
  const filterCount = useSelector(selectShelfFilterCount)
  const message = filterCount > 0
    ? 'Nothing on your shelf fits with these filters on.'
    : 'Try a title, artist, label, catalogue number or matrix.'
  return (
    <EmptyState iconName='search-x' title='No records match' message={message}>
      <Button label='Show all records' onPress={() => dispatch(resetShelfCriteria())} />
    </EmptyState>
  )
}
