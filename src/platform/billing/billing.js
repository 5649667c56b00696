import dayjs from 'dayjs'
import duration from 'dayjs/plugin/duration.js'
import { NativeEventEmitter, NativeModules, Platform } from 'react-native'

import { PRODUCT_IDS } from '#src/config.js'

import { createAppStoreClient } from './app-store-client.js'
import { createPlayStoreClient } from './play-store-client.js'

dayjs.extend(duration)

const UPDATE_EVENT_NAME = 'billingUpdate'
const FREE_ENTITLEMENT = { isPro: false, productId: null, expiresAt: null }
const PERIODS_BY_PRODUCT_ID = { [PRODUCT_IDS.monthly]: 'month', [PRODUCT_IDS.yearly]: 'year' }

/** `trialPeriod` is an ISO 8601 duration, or null when the store offers this user no trial. */
function createPlan ({ productId, displayPrice, trialPeriod }) {
  return {
    productId,
    period: PERIODS_BY_PRODUCT_ID[productId],
    displayPrice,
    trialDays: trialPeriod === null ? null : Math.round(dayjs.duration(trialPeriod).asDays())
  }
}

/** Returns the billing service of this platform's store. A failed store request rejects. */
export function createBilling () {
  const nativeModule = NativeModules.SidecountBilling
  const createStoreClient = Platform.OS === 'ios' ? createAppStoreClient : createPlayStoreClient
  const storeClient = createStoreClient(nativeModule)
  const eventEmitter = new NativeEventEmitter(nativeModule)
  let activePurchase = null

  async function getPlans () {
    const productIds = Object.keys(PERIODS_BY_PRODUCT_ID)
    const offers = await storeClient.getOffers(productIds)
    if (offers.length === 0) {
      throw new Error(`The store returned no product for ${productIds.join(', ')}`)
    }
    // Neither store guarantees the order of its products.
    return productIds
      .flatMap((productId) => offers.filter((offer) => offer.productId === productId))
      .map(createPlan)
  }

  async function getEntitlement () {
    const subscription = await storeClient.getActiveSubscription()
    return subscription === null ? FREE_ENTITLEMENT : { isPro: true, ...subscription }
  }

  /** A call made during another purchase shares that purchase's result. */
  async function purchase (productId) {
    activePurchase ??= storeClient.purchase(productId)
    try {
      return { status: await activePurchase }
    } finally {
      activePurchase = null
    }
  }

  async function restore () {
    // Google Play has no synchronisation step: every query covers the whole account.
    await storeClient.syncPurchases?.()
    return getEntitlement()
  }

  function addUpdateListener (listener) {
    const subscription = eventEmitter.addListener(UPDATE_EVENT_NAME, () => listener())
    return () => subscription.remove()
  }

  return {
    getPlans,
    purchase,
    restore,
    getEntitlement,
    addUpdateListener,
    openSubscriptionManagement: storeClient.openSubscriptionManagement
  }
}
