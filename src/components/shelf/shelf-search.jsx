import { useDispatch, useSelector } from 'react-redux'

import { IconButton } from '#src/components/common/icon-button.jsx'
import { Icon } from '#src/components/common/icon.jsx'
import { Input } from '#src/components/form/input.jsx'
import { useLayout } from '#src/hooks/use-layout.js'
import { selectShelfQuery, setShelfQuery } from '#src/store/shelf.js'

export function ShelfSearch () {
  const dispatch = useDispatch()
  const query = useSelector(selectShelfQuery)
  const { isLargeText } = useLayout()
  const setQuery = (text) => dispatch(setShelfQuery(text))
  return (
    <Input
      role='searchbox'
      aria-label='Search your shelf'
      placeholder={isLargeText ? 'Search' : 'Search your shelf'}
      autoCapitalize='none'
      enterKeyHint='search'
      value={query}
      onChangeText={setQuery}
      leading={<Icon name='search' size={18} color='foregroundMuted' />}
      trailing={query !== '' && (
        <IconButton label='Clear search' iconName='x' iconSize={18} onPress={() => setQuery('')} />
      )}
    />
  )
}
