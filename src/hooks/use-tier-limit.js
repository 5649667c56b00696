import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { useCallback, useRef } from 'react'
import { useStore } from 'react-redux'

import { ROUTES } from '#src/navigation/routes.js'
import { selectIsPro } from '#src/store/entitlement.js'
import { selectHasCapacity } from '#src/store/tier-selectors.js'

/**
 * Returns `runWithinLimit(action)`, which runs `action` when `collectionName` has room for one more
 * entry. Otherwise it opens the paywall, and runs `action` if the user returns as a subscriber.
 */
export function useTierLimit (collectionName) {
  const navigation = useNavigation()
  const store = useStore()
  const blockedActionRef = useRef(null)

  useFocusEffect(useCallback(() => {
    const blockedAction = blockedActionRef.current
    blockedActionRef.current = null
    if (blockedAction !== null && selectIsPro(store.getState())) blockedAction()
  }, [store]))

  return function runWithinLimit (action) {
    if (selectHasCapacity(store.getState(), collectionName)) {
      action()
      return
    }
    blockedActionRef.current = action
    navigation.navigate(ROUTES.paywall, { reason: collectionName })
  }
}
