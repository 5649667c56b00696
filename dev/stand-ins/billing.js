import dayjs from 'dayjs'

import { PRODUCT_IDS } from '#src/config.js'

export const SUBSCRIPTION_STATUSES = ['free', 'trial', 'subscribed', 'lapsed']

export const BILLING_RESPONSES = [
  'available',
  'slow',
  'unreachable',
  'cancelled',
  'pending',
  'refused'
]

const PRO_STATUSES = ['trial', 'subscribed']
const INCOMPLETE_PURCHASE_RESPONSES = ['cancelled', 'pending', 'refused']
const SLOW_RESPONSE_DELAY_MS = 5000
const TRIAL_DAYS = 7

const PLANS = [
  { productId: PRODUCT_IDS.monthly, period: 'month', displayPrice: '£1.99', trialDays: null },
  { productId: PRODUCT_IDS.yearly, period: 'year', displayPrice: '£14.99', trialDays: TRIAL_DAYS }
]

/** Returns an in-memory billing service whose status and store response can be switched. */
export function createFakeBilling ({
  subscriptionStatus = 'free',
  billingResponse = 'available'
} = {}) {
  const state = { subscriptionStatus, billingResponse, productId: PRODUCT_IDS.yearly }
  const updateListeners = new Set()

  async function waitForStore () {
    if (state.billingResponse === 'unreachable') {
      throw new Error('The fake store did not respond: billingResponse is "unreachable"')
    }
    if (state.billingResponse === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS))
    }
  }

  function getOfferedPlans () {
    if (state.subscriptionStatus === 'free') return PLANS
    return PLANS.map((plan) => ({ ...plan, trialDays: null }))
  }

  function findOfferedPlan (productId) {
    return getOfferedPlans().find((plan) => plan.productId === productId)
  }

  function getExpiryTime () {
    if (state.subscriptionStatus === 'trial') return dayjs().add(TRIAL_DAYS, 'day')
    return dayjs().add(1, findOfferedPlan(state.productId).period)
  }

  async function getPlans () {
    await waitForStore()
    return getOfferedPlans()
  }

  async function getEntitlement () {
    await waitForStore()
    if (!PRO_STATUSES.includes(state.subscriptionStatus)) {
      return { isPro: false, productId: null, expiresAt: null }
    }
    return { isPro: true, productId: state.productId, expiresAt: getExpiryTime().toISOString() }
  }

  async function purchase (productId) {
    await waitForStore()
    if (PRO_STATUSES.includes(state.subscriptionStatus)) return { status: 'purchased' }
    if (INCOMPLETE_PURCHASE_RESPONSES.includes(state.billingResponse)) {
      return { status: state.billingResponse }
    }
    const hasTrial = findOfferedPlan(productId).trialDays !== null
    state.subscriptionStatus = hasTrial ? 'trial' : 'subscribed'
    state.productId = productId
    return { status: 'purchased' }
  }

  function addUpdateListener (listener) {
    updateListeners.add(listener)
    return () => {
      updateListeners.delete(listener)
    }
  }

  function setSubscriptionStatus (status) {
    state.subscriptionStatus = status
    updateListeners.forEach((listener) => listener())
  }

  function setBillingResponse (response) {
    state.billingResponse = response
  }

  return {
    getPlans,
    purchase,
    restore: getEntitlement,
    getEntitlement,
    addUpdateListener,
    openSubscriptionManagement: waitForStore,
    setSubscriptionStatus,
    setBillingResponse
  }
}
