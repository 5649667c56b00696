// Any other error code means that the App Store did not respond.
const PURCHASE_STATUSES_BY_ERROR_CODE = {
  userCancelled: 'cancelled',
  productUnavailable: 'refused',
  purchaseError: 'refused'
}

function createOffer ({ productId, displayPrice, introductoryOffer, isEligibleForIntroOffer }) {
  // Eligibility belongs to the subscription group, so it can be true for a product with no offer.
  const hasTrial = isEligibleForIntroOffer && introductoryOffer?.isFreeTrial
  return { productId, displayPrice, trialPeriod: hasTrial ? introductoryOffer.period : null }
}

/** Interprets the StoreKit 2 values that `nativeModule` (BillingModule.swift) returns. */
export function createAppStoreClient (nativeModule) {
  async function getOffers (productIds) {
    const products = await nativeModule.getProducts(productIds)
    return products.map(createOffer)
  }

  // Renewals and approved pending purchases stay in StoreKit's queue until they are finished.
  async function finishVerifiedTransactions () {
    const transactions = await nativeModule.getUnfinishedTransactions()
    const verifiedTransactions = transactions.filter(({ isVerified }) => isVerified)
    await Promise.all(verifiedTransactions.map(({ id }) => nativeModule.finishTransaction(id)))
  }

  /** In a billing grace period, the subscription is active although `expiresAt` has passed. */
  async function getActiveSubscription () {
    await finishVerifiedTransactions()
    const transactions = await nativeModule.getCurrentEntitlements()
    const transaction = transactions.find(({ isVerified }) => isVerified)
    if (transaction === undefined) return null

    const { productId, expirationTimeMs } = transaction
    const expiresAt = expirationTimeMs ? new Date(expirationTimeMs).toISOString() : null
    return { productId, expiresAt }
  }

  async function runPurchaseFlow (productId) {
    const { result, transaction } = await nativeModule.purchase(productId)
    if (result === 'userCancelled') return 'cancelled'
    if (result === 'pending') return 'pending'
    if (!transaction.isVerified) return 'refused'
    await nativeModule.finishTransaction(transaction.id)
    return 'purchased'
  }

  async function purchase (productId) {
    const activeSubscription = await getActiveSubscription()
    if (activeSubscription !== null) return 'purchased'
    try {
      return await runPurchaseFlow(productId)
    } catch (error) {
      const status = PURCHASE_STATUSES_BY_ERROR_CODE[error.code]
      if (status === undefined) throw error
      return status
    }
  }

  /** Prompts for authentication. Cancelling the prompt leaves the device's transactions in use. */
  async function syncPurchases () {
    try {
      await nativeModule.syncTransactions()
    } catch (error) {
      if (error.code !== 'userCancelled') throw error
    }
  }

  function openSubscriptionManagement () {
    return nativeModule.showManageSubscriptions()
  }

  return { getOffers, getActiveSubscription, purchase, syncPurchases, openSubscriptionManagement }
}
