import { useState } from 'react'
import { useSelector } from 'react-redux'

import { Button } from '#src/components/common/button.jsx'
import { Notice } from '#src/components/common/notice.jsx'
import { Row } from '#src/components/common/row.jsx'
import { Section } from '#src/components/common/section.jsx'
import { BottomBar } from '#src/components/layout/bottom-bar.jsx'
import { StackHeader } from '#src/components/layout/page-header.jsx'
import { PageContent } from '#src/components/layout/page.jsx'
import { PRODUCT_IDS } from '#src/config.js'
import { BILLING_NOTICES, PLAN_NAMES, STORE_NAME } from '#src/content/subscription-text.js'
import { formatDate } from '#src/domain/display-format.js'
import { useLayout } from '#src/hooks/use-layout.js'
import { useServices } from '#src/hooks/use-services.js'
import { selectEntitlement } from '#src/store/entitlement.js'
import { ProBenefits } from './pro-benefits.jsx'
import { LegalLinks } from './purchase-action.jsx'

/** The paywall as a subscriber sees it: Manage, and never a second purchase. */
export function ActiveSubscription () {
  const { billing } = useServices()
  const { isLargeText } = useLayout()
  const { productId, expiresAt, checkedAt } = useSelector(selectEntitlement)
  const [hasManagementFailed, setHasManagementFailed] = useState(false)
  const period = productId === PRODUCT_IDS.yearly ? 'year' : 'month'
  // Google Play reports no expiry, and during an App Store grace period it is in the past.
  const hasFutureExpiry = expiresAt !== null && expiresAt > checkedAt

  function openManagement () {
    setHasManagementFailed(false)
    billing.openSubscriptionManagement().catch(() => setHasManagementFailed(true))
  }

  return (
    <>
      <StackHeader hasCloseButton />
      <PageContent>
        <ProBenefits
          headline={'You have\nSidecount Pro'}
          introduction='Thank you. Your subscription includes:'
        />
        <Section title='Your plan'>
          <Row
            title={PLAN_NAMES[period]}
            titleVariant='bodyStrong'
            value={hasFutureExpiry ? `Until ${formatDate(expiresAt)}` : undefined}
          />
          <Row titleVariant='secondary' title={`Renews until you cancel it in ${STORE_NAME}.`} />
        </Section>
        <LegalLinks />
      </PageContent>
      <BottomBar>
        {hasManagementFailed && <Notice {...BILLING_NOTICES.unreachable} />}
        <Button
          label={isLargeText ? 'Manage' : 'Manage subscription'}
          aria-label='Manage subscription'
          iconName='arrow-up-right'
          onPress={openManagement}
        />
      </BottomBar>
    </>
  )
}
