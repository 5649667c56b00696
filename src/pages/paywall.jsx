import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { Page } from '#src/components/layout/page.jsx'
import { ActiveSubscription } from '#src/components/paywall/active-subscription.jsx'
import { PlanOffer } from '#src/components/paywall/plan-offer.jsx'
import { FREE_LIMITS } from '#src/domain/tier-limits.js'
import { selectIsPro } from '#src/store/entitlement.js'
import { showToast } from '#src/store/toasts.js'

const OPTIONAL_INTRODUCTION = 'The free plan stays yours either way. Sidecount Pro adds:'

function describeLimit (limitText) {
  return `The free plan holds ${limitText}. What you have saved stays yours either way. ` +
    'Sidecount Pro adds:'
}

const OFFERS_BY_REASON = {
  records: {
    headline: 'Room for\nevery record',
    introduction: describeLimit(`${FREE_LIMITS.records} records`)
  },
  wantItems: {
    headline: 'Room for\nevery want',
    introduction: describeLimit(`${FREE_LIMITS.wantItems} wants`)
  },
  careSchedule: { headline: 'Know what\nis due', introduction: OPTIONAL_INTRODUCTION },
  statistics: { headline: 'See how\nyou listen', introduction: OPTIONAL_INTRODUCTION },
  settings: { headline: 'More from\nyour shelf', introduction: OPTIONAL_INTRODUCTION }
}

/** Route parameters: `reason`, a key of OFFERS_BY_REASON. Closes when the user subscribes. */
export function PaywallPage ({ navigation, route }) {
  const dispatch = useDispatch()
  const isFocused = useIsFocused()
  const isPro = useSelector(selectIsPro)
  const [wasProWhenOpened] = useState(isPro)
  const hasSubscribed = isPro && !wasProWhenOpened

  useEffect(() => {
    if (!hasSubscribed || !isFocused) return
    dispatch(showToast({ message: 'Sidecount Pro is active' }))
    navigation.goBack()
  }, [dispatch, hasSubscribed, isFocused, navigation])

  if (isPro && wasProWhenOpened) return <Page><ActiveSubscription /></Page>
  return <Page><PlanOffer {...OFFERS_BY_REASON[route.params.reason]} /></Page>
}
