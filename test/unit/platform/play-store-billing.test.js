import { Linking, NativeModules, Platform } from 'react-native'

import { createBilling } from '#src/platform/billing/billing.js'

const MONTHLY_ID = 'sidecount.pro.monthly'
const YEARLY_ID = 'sidecount.pro.yearly'
const SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions'

const PAID_PHASE = { billingPeriod: 'P1Y', formattedPrice: '£14.99', priceAmountMicros: 14_990_000 }
const FREE_PHASE = { billingPeriod: 'P7D', formattedPrice: 'Free', priceAmountMicros: 0 }
const BASE_PLAN = { offerId: null, offerToken: 'base', pricingPhases: [PAID_PHASE] }
const TRIAL_OFFER = { offerId: '7d', offerToken: 'trial', pricingPhases: [FREE_PHASE, PAID_PHASE] }

const PURCHASE = {
  productIds: [YEARLY_ID],
  purchaseToken: 'acknowledged',
  purchaseState: 1,
  isAcknowledged: true,
  isSuspended: false
}
const NEW_PURCHASE = { ...PURCHASE, purchaseToken: 'new', isAcknowledged: false }
const PENDING_PURCHASE = { ...NEW_PURCHASE, purchaseToken: 'pending', purchaseState: 2 }
const SUSPENDED_PURCHASE = { ...PURCHASE, isSuspended: true }

let nativeModule
let billing

function setOffers (offers) {
  nativeModule.getProducts.mockResolvedValue([{ productId: YEARLY_ID, offers }])
}

beforeEach(() => {
  jest.clearAllMocks()
  jest.replaceProperty(Platform, 'OS', 'android')
  nativeModule = {
    getProducts: jest.fn(),
    getPurchases: jest.fn().mockResolvedValue([]),
    purchase: jest.fn().mockResolvedValue([NEW_PURCHASE]),
    acknowledgePurchase: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn()
  }
  setOffers([BASE_PLAN, TRIAL_OFFER])
  NativeModules.SidecountBilling = nativeModule
  billing = createBilling()
})

describe('getPlans', () => {
  test("returns the base plan's price with the trial's length", async () => {
    setOffers([TRIAL_OFFER, BASE_PLAN])
    expect(await billing.getPlans()).toEqual([
      { productId: YEARLY_ID, period: 'year', displayPrice: '£14.99', trialDays: 7 }
    ])
  })

  test('omits the trial when Play does not offer it', async () => {
    setOffers([BASE_PLAN])
    expect(await billing.getPlans()).toMatchObject([{ trialDays: null }])
  })
})

describe.each(['getEntitlement', 'restore'])('%s', (methodName) => {
  test('is Pro, with a null expiry, for a completed purchase', async () => {
    nativeModule.getPurchases.mockResolvedValue([PURCHASE])
    const entitlement = await billing[methodName]()
    expect(entitlement).toEqual({ isPro: true, productId: YEARLY_ID, expiresAt: null })
  })

  test.each([
    ['no purchase', []],
    ['a pending purchase', [PENDING_PURCHASE]],
    ['a suspended purchase', [SUSPENDED_PURCHASE]]
  ])('is free with %s', async (description, purchases) => {
    nativeModule.getPurchases.mockResolvedValue(purchases)
    expect(await billing[methodName]()).toEqual({ isPro: false, productId: null, expiresAt: null })
  })

  test('acknowledges only completed, unacknowledged purchases', async () => {
    nativeModule.getPurchases.mockResolvedValue([PURCHASE, NEW_PURCHASE, PENDING_PURCHASE])
    await billing[methodName]()
    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['new']])
  })

  test('is Pro when the acknowledgement fails', async () => {
    nativeModule.getPurchases.mockResolvedValue([NEW_PURCHASE])
    nativeModule.acknowledgePurchase.mockRejectedValue({ code: '12' })
    expect(await billing[methodName]()).toMatchObject({ isPro: true })
  })

  test('rejects when the store is unreachable', async () => {
    nativeModule.getPurchases.mockRejectedValue({ code: '2' })
    await expect(billing[methodName]()).rejects.toEqual({ code: '2' })
  })
})

describe('purchase', () => {
  test.each([
    ['trial', [BASE_PLAN, TRIAL_OFFER]],
    ['base', [BASE_PLAN]]
  ])('sells the advertised %s offer', async (expectedToken, offers) => {
    setOffers(offers)
    await billing.purchase(YEARLY_ID)
    expect(nativeModule.purchase).toHaveBeenCalledWith(YEARLY_ID, expectedToken)
  })

  test.each([
    ['purchased', NEW_PURCHASE],
    ['pending', PENDING_PURCHASE]
  ])('resolves %s from the purchase state', async (status, purchase) => {
    nativeModule.purchase.mockResolvedValue([purchase])
    expect(await billing.purchase(YEARLY_ID)).toEqual({ status })
  })

  test('acknowledges the purchase', async () => {
    await billing.purchase(YEARLY_ID)
    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['new']])
  })

  test.each([
    ['cancelled', 'USER_CANCELED', '1'],
    ['refused', 'FEATURE_NOT_SUPPORTED', '-2'],
    ['refused', 'BILLING_UNAVAILABLE', '3'],
    ['refused', 'ITEM_UNAVAILABLE', '4'],
    ['refused', 'DEVELOPER_ERROR', '5']
  ])('resolves %s for %s', async (status, codeName, code) => {
    nativeModule.purchase.mockRejectedValue({ code })
    expect(await billing.purchase(YEARLY_ID)).toEqual({ status })
  })

  test.each([
    ['SERVICE_DISCONNECTED', '-1'],
    ['SERVICE_UNAVAILABLE', '2'],
    ['ERROR', '6'],
    ['NETWORK_ERROR', '12']
  ])('rejects for %s', async (codeName, code) => {
    nativeModule.purchase.mockRejectedValue({ code })
    await expect(billing.purchase(YEARLY_ID)).rejects.toEqual({ code })
  })

  test('queries the purchases again for ITEM_ALREADY_OWNED', async () => {
    nativeModule.getPurchases.mockResolvedValueOnce([]).mockResolvedValueOnce([PURCHASE])
    nativeModule.purchase.mockRejectedValue({ code: '7' })
    expect(await billing.purchase(YEARLY_ID)).toEqual({ status: 'purchased' })
  })

  test('resolves refused for a product that Play does not list', async () => {
    nativeModule.getProducts.mockResolvedValue([])
    expect(await billing.purchase(YEARLY_ID)).toEqual({ status: 'refused' })
  })

  test.each([
    ['active', 'purchased', PURCHASE],
    ['pending', 'pending', PENDING_PURCHASE],
    ['suspended', 'refused', SUSPENDED_PURCHASE]
  ])('sells no second subscription while one is %s', async (description, status, purchase) => {
    nativeModule.getPurchases.mockResolvedValue([purchase])
    expect(await billing.purchase(MONTHLY_ID)).toEqual({ status })
    expect(nativeModule.purchase).not.toHaveBeenCalled()
  })

  test("opens Play's subscriptions page for a suspended subscription", async () => {
    nativeModule.getPurchases.mockResolvedValue([SUSPENDED_PURCHASE])
    await billing.purchase(YEARLY_ID)
    expect(Linking.openURL).toHaveBeenCalledWith(SUBSCRIPTIONS_URL)
  })
})

test("manages the subscription on Play's subscriptions page", async () => {
  await billing.openSubscriptionManagement()
  expect(Linking.openURL).toHaveBeenCalledWith(SUBSCRIPTIONS_URL)
})
