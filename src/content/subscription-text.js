import { Platform } from 'react-native'

export const STORE_NAME = Platform.OS === 'android' ? 'Google Play' : 'the App Store'

export const PLAN_NAMES = { month: 'Monthly', year: 'Yearly' }

/** Notice props for each result of `purchasePlan` and `restorePurchases`. */
export const BILLING_NOTICES = {
  subscribed: { title: 'Sidecount Pro is active.', message: 'Every limit is lifted.' },
  pending: {
    iconName: 'clock',
    title: 'Waiting for approval.',
    message: 'Pro starts by itself once the payment is approved.'
  },
  unconfirmed: {
    iconName: 'clock',
    title: 'Purchase made.',
    message: 'The store has not confirmed it yet. Tap Restore in a moment.'
  },
  cancelled: { title: 'Purchase cancelled.', message: 'Nothing has changed.' },
  refused: {
    isError: true,
    title: 'The store refused the purchase.',
    message: `Check your payment details and restrictions in ${STORE_NAME}.`
  },
  unreachable: {
    isError: true,
    title: 'The store could not be reached.',
    message: 'Check your connection and try again.'
  },
  nothingToRestore: {
    title: 'Nothing to restore.',
    message: 'This store account has no active subscription.'
  }
}

export function createBillingToast (status) {
  const { title, message } = BILLING_NOTICES[status]
  return { message: title, detail: message }
}

export function formatPlanPrice ({ displayPrice, period }) {
  return `${displayPrice} a ${period}`
}
