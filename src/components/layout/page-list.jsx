import { FlashList } from '@shopify/flash-list'
import { memo } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SCREEN_MARGIN, SPACING } from '#src/styles/spacing.js'

// FlashList's default would follow the first visible row when the rows are reordered.
const CONTENT_POSITION = { disabled: true }

const getItemId = (item) => item.id

/** A virtualised list that fills a page. Each item needs an `id`. */
export const PageList = memo(function PageList ({
  paddingLeft = SCREEN_MARGIN,
  paddingRight = SCREEN_MARGIN,
  ...listProps
}) {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.xl
  return (
    <FlashList
      contentContainerStyle={{ paddingLeft, paddingRight, paddingBottom }}
      keyExtractor={getItemId}
      keyboardShouldPersistTaps='handled'
      maintainVisibleContentPosition={CONTENT_POSITION}
      {...listProps}
    />
  )
})
