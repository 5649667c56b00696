import { useSelector } from 'react-redux'

import { Button } from '#src/components/common/button.jsx'
import { formatCount, formatNumber } from '#src/domain/display-format.js'
import { FREE_LIMITS } from '#src/domain/tier-limits.js'
import { selectIsPro } from '#src/store/entitlement.js'
import { selectSavedCount } from '#src/store/tier-selectors.js'
import { TabHeader } from './page-header.jsx'

/** The header of the Shelf and the Wantlist: the count, against the limit if any, and Add. */
export function CollectionHeader ({ title, collectionName, noun, onAdd }) {
  const isPro = useSelector(selectIsPro)
  const savedCount = useSelector((state) => selectSavedCount(state, collectionName))
  const caption = isPro
    ? formatCount(savedCount, noun)
    : `${formatNumber(savedCount)} of ${FREE_LIMITS[collectionName]}`
  return (
    <TabHeader title={title} caption={caption}>
      <Button
        isSmall
        label='Add'
        iconName='plus'
        // The empty state has the screen's primary button.
        variant={savedCount === 0 ? 'outlined' : 'primary'}
        onPress={onAdd}
      />
    </TabHeader>
  )
}
