import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { LinkRow, Row } from '#src/components/common/row.jsx'
import { Section } from '#src/components/common/section.jsx'
import { createBillingToast } from '#src/content/subscription-text.js'
import { formatNumber } from '#src/domain/display-format.js'
import { FREE_LIMITS } from '#src/domain/tier-limits.js'
import { ROUTES } from '#src/navigation/routes.js'
import { restorePurchases, selectIsPro } from '#src/store/entitlement.js'
import { selectRecordCount } from '#src/store/record-documents.js'
import { showToast } from '#src/store/toasts.js'
import { selectWantItemCount } from '#src/store/want-items.js'

export function SubscriptionSection () {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const isPro = useSelector(selectIsPro)
  const recordCount = useSelector(selectRecordCount)
  const wantItemCount = useSelector(selectWantItemCount)
  const [isRestoring, setIsRestoring] = useState(false)
  const usageText =
    `${formatNumber(recordCount)} of ${FREE_LIMITS.records} records · ` +
    `${formatNumber(wantItemCount)} of ${FREE_LIMITS.wantItems} wants`

  async function restoreSubscription () {
    setIsRestoring(true)
    const restoreStatus = await dispatch(restorePurchases())
    dispatch(showToast(createBillingToast(restoreStatus)))
    setIsRestoring(false)
  }

  return (
    <Section title='Subscription'>
      <LinkRow
        title={isPro ? 'Sidecount Pro' : 'Free plan'}
        subtitle={isPro ? 'View or manage your subscription' : usageText}
        onPress={() => navigation.navigate(ROUTES.paywall, { reason: 'settings' })}
      />
      <Row
        title={isRestoring ? 'Checking the store…' : 'Restore purchases'}
        disabled={isRestoring}
        onPress={restoreSubscription}
      />
    </Section>
  )
}
