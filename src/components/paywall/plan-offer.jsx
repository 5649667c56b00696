import { useState } from 'react'
import { useDispatch } from 'react-redux'

import { Button } from '#src/components/common/button.jsx'
import { Notice } from '#src/components/common/notice.jsx'
import { SkeletonRows } from '#src/components/common/skeleton-rows.jsx'
import { BottomBar } from '#src/components/layout/bottom-bar.jsx'
import { StackHeader } from '#src/components/layout/page-header.jsx'
import { PageContent } from '#src/components/layout/page.jsx'
import { BILLING_NOTICES, createBillingToast } from '#src/content/subscription-text.js'
import { useLayout } from '#src/hooks/use-layout.js'
import { usePlans } from '#src/hooks/use-plans.js'
import { purchasePlan, restorePurchases } from '#src/store/entitlement.js'
import { showToast } from '#src/store/toasts.js'
import { PlanPicker } from './plan-picker.jsx'
import { ProBenefits } from './pro-benefits.jsx'
import { LegalLinks, PurchaseAction } from './purchase-action.jsx'

/** The paywall as the free tier sees it. */
export function PlanOffer ({ headline, introduction }) {
  const dispatch = useDispatch()
  const { isLargeText, isShortScreen } = useLayout()
  // A fixed purchase button must not hide the plans.
  const hasFixedActions = !isLargeText && !isShortScreen
  const { status: plansStatus, plans, reloadPlans } = usePlans()
  const [chosenPlan, setChosenPlan] = useState(null)
  // 'idle', 'purchasing', 'restoring', or the result of the last request.
  const [billingStatus, setBillingStatus] = useState('idle')
  const selectedPlan = chosenPlan ?? plans[0]
  const isBusy = billingStatus === 'purchasing' || billingStatus === 'restoring'

  async function purchaseSelectedPlan () {
    setBillingStatus('purchasing')
    setBillingStatus(await dispatch(purchasePlan(selectedPlan.productId)))
  }

  async function restoreSubscription () {
    setBillingStatus('restoring')
    const restoreStatus = await dispatch(restorePurchases())
    setBillingStatus(restoreStatus)
    // Restore is in the header, so a notice among the scrolling actions can be off screen.
    if (!hasFixedActions) dispatch(showToast(createBillingToast(restoreStatus)))
  }

  const actions = (
    <>
      {billingStatus in BILLING_NOTICES && <Notice {...BILLING_NOTICES[billingStatus]} />}
      {plansStatus === 'failed' && <Button label='Retry' variant='primary' onPress={reloadPlans} />}
      {plansStatus === 'loaded' && (
        <PurchaseAction
          plan={selectedPlan}
          isBusy={billingStatus === 'purchasing'}
          disabled={isBusy}
          onPress={purchaseSelectedPlan}
        />
      )}
      <LegalLinks />
    </>
  )

  return (
    <>
      <StackHeader hasCloseButton>
        <Button
          isSmall
          variant='plain'
          label='Restore'
          isBusy={billingStatus === 'restoring'}
          disabled={isBusy}
          onPress={restoreSubscription}
        />
      </StackHeader>
      <PageContent>
        <ProBenefits headline={headline} introduction={introduction} />
        {plansStatus === 'loading' && <SkeletonRows label='Loading prices' rowCount={2} />}
        {plansStatus === 'failed' && <Notice {...BILLING_NOTICES.unreachable} />}
        {plansStatus === 'loaded' && (
          <PlanPicker
            plans={plans}
            selectedPlan={selectedPlan}
            disabled={isBusy}
            onSelect={setChosenPlan}
          />
        )}
        {!hasFixedActions && actions}
      </PageContent>
      {hasFixedActions && <BottomBar>{actions}</BottomBar>}
    </>
  )
}
