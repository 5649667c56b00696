import { getRemainingCapacity } from '#src/domain/tier-limits.js'
import { selectIsPro } from './entitlement.js'
import { selectRecordCount } from './record-documents.js'
import { selectWantItemCount } from './want-items.js'

const COUNT_SELECTORS = { records: selectRecordCount, wantItems: selectWantItemCount }

/** `collectionName` is 'records' or 'wantItems'. */
export const selectSavedCount = (state, collectionName) => COUNT_SELECTORS[collectionName](state)

export function selectHasCapacity (state, collectionName) {
  const savedCount = selectSavedCount(state, collectionName)
  return getRemainingCapacity({ collectionName, savedCount, isPro: selectIsPro(state) }) > 0
}
