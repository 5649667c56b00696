import { Linking } from 'react-native'

const SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions'

// Purchase.PurchaseState values.
const PURCHASE_STATES = { purchased: 1, pending: 2 }

// BillingClient.BillingResponseCode values, which the native module uses as error codes.
const RESPONSE_CODES = {
  featureNotSupported: '-2',
  userCancelled: '1',
  billingUnavailable: '3',
  itemUnavailable: '4',
  developerError: '5',
  itemAlreadyOwned: '7'
}

// Any other response code is a connection failure.
const PURCHASE_STATUSES_BY_RESPONSE_CODE = {
  [RESPONSE_CODES.userCancelled]: 'cancelled',
  [RESPONSE_CODES.featureNotSupported]: 'refused',
  [RESPONSE_CODES.billingUnavailable]: 'refused',
  [RESPONSE_CODES.itemUnavailable]: 'refused',
  [RESPONSE_CODES.developerError]: 'refused'
}

function isActive ({ purchaseState, isSuspended }) {
  return purchaseState === PURCHASE_STATES.purchased && !isSuspended
}

function isPending ({ purchaseState }) {
  return purchaseState === PURCHASE_STATES.pending
}

function needsAcknowledgement ({ purchaseState, isAcknowledged }) {
  return purchaseState === PURCHASE_STATES.purchased && !isAcknowledged
}

function getPurchaseStatus (purchases) {
  if (purchases.some(isActive)) return 'purchased'
  return purchases.some(isPending) ? 'pending' : 'refused'
}

function isFreeTrial ({ pricingPhases }) {
  return pricingPhases[0].priceAmountMicros === 0
}

/** Selects the free trial, which Play lists only for an eligible user, or else the base plan. */
function selectOffer ({ productId, offers }) {
  const basePlan = offers.find(({ offerId }) => offerId === null)
  const trialOffer = offers.find(isFreeTrial)
  return {
    productId,
    displayPrice: basePlan.pricingPhases[0].formattedPrice,
    trialPeriod: trialOffer?.pricingPhases[0].billingPeriod ?? null,
    offerToken: (trialOffer ?? basePlan).offerToken
  }
}

/** Interprets the Play Billing values that `nativeModule` (BillingModule.kt) returns. */
export function createPlayStoreClient (nativeModule) {
  async function getOffers (productIds) {
    const products = await nativeModule.getProducts(productIds)
    return products.map(selectOffer)
  }

  // Play refunds a purchase that is not acknowledged within three days. A failure does not affect
  // access, and the next query retries.
  async function acknowledgePurchases (purchases) {
    const requests = purchases
      .filter(needsAcknowledgement)
      .map(({ purchaseToken }) => nativeModule.acknowledgePurchase(purchaseToken))
    await Promise.allSettled(requests)
  }

  async function queryPurchases () {
    const purchases = await nativeModule.getPurchases()
    await acknowledgePurchases(purchases)
    return purchases
  }

  /** `expiresAt` is always null, because Play does not give the device an expiry time. */
  async function getActiveSubscription () {
    const purchases = await queryPurchases()
    const activePurchase = purchases.find(isActive)
    if (activePurchase === undefined) return null
    return { productId: activePurchase.productIds[0], expiresAt: null }
  }

  function openSubscriptionManagement () {
    return Linking.openURL(SUBSCRIPTIONS_URL)
  }

  async function runPurchaseFlow (productId) {
    const [offer] = await getOffers([productId])
    if (offer === undefined) return 'refused'
    const purchases = await nativeModule.purchase(productId, offer.offerToken)
    await acknowledgePurchases(purchases)
    return getPurchaseStatus(purchases)
  }

  async function purchase (productId) {
    const existingPurchases = await queryPurchases()
    // Only Play's subscriptions page can resume a paused subscription or fix its payment.
    if (existingPurchases.some(({ isSuspended }) => isSuspended)) await openSubscriptionManagement()
    // Play would sell the other plan as a second subscription.
    if (existingPurchases.length > 0) return getPurchaseStatus(existingPurchases)

    try {
      return await runPurchaseFlow(productId)
    } catch (error) {
      if (error.code === RESPONSE_CODES.itemAlreadyOwned) {
        return getPurchaseStatus(await queryPurchases())
      }
      const status = PURCHASE_STATUSES_BY_RESPONSE_CODE[error.code]
      if (status === undefined) throw error
      return status
    }
  }

  return { getOffers, getActiveSubscription, purchase, openSubscriptionManagement }
}
