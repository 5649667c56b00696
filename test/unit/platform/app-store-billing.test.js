import { DeviceEventEmitter, NativeModules } from 'react-native'

import { createBilling } from '#src/platform/billing/billing.js'

const MONTHLY_ID = 'sidecount.pro.monthly'
const YEARLY_ID = 'sidecount.pro.yearly'

const MONTHLY_PRODUCT = {
  productId: MONTHLY_ID,
  displayPrice: '£1.99',
  isEligibleForIntroOffer: true
}
const YEARLY_PRODUCT = {
  productId: YEARLY_ID,
  displayPrice: '£14.99',
  isEligibleForIntroOffer: true,
  introductoryOffer: { isFreeTrial: true, period: 'P1W' }
}
const TRANSACTION = {
  id: '1001',
  productId: YEARLY_ID,
  isVerified: true,
  expirationTimeMs: Date.parse('2099-01-09T10:00:00Z')
}
const UNVERIFIED_TRANSACTION = { ...TRANSACTION, id: '1002', isVerified: false }

let nativeModule
let billing

beforeEach(() => {
  nativeModule = {
    getProducts: jest.fn().mockResolvedValue([YEARLY_PRODUCT, MONTHLY_PRODUCT]),
    purchase: jest.fn().mockResolvedValue({ result: 'success', transaction: TRANSACTION }),
    getCurrentEntitlements: jest.fn().mockResolvedValue([]),
    getUnfinishedTransactions: jest.fn().mockResolvedValue([]),
    finishTransaction: jest.fn(),
    syncTransactions: jest.fn(),
    showManageSubscriptions: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn()
  }
  NativeModules.SidecountBilling = nativeModule
  billing = createBilling()
})

describe('getPlans', () => {
  test('lists the monthly plan, then the yearly plan with its trial', async () => {
    expect(await billing.getPlans()).toEqual([
      { productId: MONTHLY_ID, period: 'month', displayPrice: '£1.99', trialDays: null },
      { productId: YEARLY_ID, period: 'year', displayPrice: '£14.99', trialDays: 7 }
    ])
  })

  test.each([
    ['the user is not eligible', { isEligibleForIntroOffer: false }],
    ['the offer is not free', { introductoryOffer: { isFreeTrial: false, period: 'P1M' } }]
  ])('omits the trial when %s', async (description, fields) => {
    nativeModule.getProducts.mockResolvedValue([{ ...YEARLY_PRODUCT, ...fields }])
    expect(await billing.getPlans()).toMatchObject([{ trialDays: null }])
  })

  test('rejects when the store returns no product', async () => {
    nativeModule.getProducts.mockResolvedValue([])
    await expect(billing.getPlans()).rejects.toThrow('The store returned no product')
  })
})

describe('getEntitlement', () => {
  test('is free without a transaction', async () => {
    const entitlement = await billing.getEntitlement()
    expect(entitlement).toEqual({ isPro: false, productId: null, expiresAt: null })
  })

  test('is Pro with a verified transaction', async () => {
    nativeModule.getCurrentEntitlements.mockResolvedValue([TRANSACTION])
    expect(await billing.getEntitlement()).toEqual({
      isPro: true,
      productId: YEARLY_ID,
      expiresAt: '2099-01-09T10:00:00.000Z'
    })
  })

  test('is Pro in a grace period, after the expiry time', async () => {
    const expirationTimeMs = Date.parse('2020-01-01T00:00:00Z')
    nativeModule.getCurrentEntitlements.mockResolvedValue([{ ...TRANSACTION, expirationTimeMs }])
    expect(await billing.getEntitlement()).toMatchObject({ isPro: true })
  })

  test('is free with an unverified transaction', async () => {
    nativeModule.getCurrentEntitlements.mockResolvedValue([UNVERIFIED_TRANSACTION])
    expect(await billing.getEntitlement()).toMatchObject({ isPro: false })
  })

  test('finishes only the verified unfinished transactions', async () => {
    nativeModule.getUnfinishedTransactions.mockResolvedValue([TRANSACTION, UNVERIFIED_TRANSACTION])
    await billing.getEntitlement()
    expect(nativeModule.finishTransaction.mock.calls).toEqual([['1001']])
  })
})

describe('purchase', () => {
  test.each([
    ['purchased', { result: 'success', transaction: TRANSACTION }],
    ['refused', { result: 'success', transaction: UNVERIFIED_TRANSACTION }],
    ['pending', { result: 'pending' }],
    ['cancelled', { result: 'userCancelled' }]
  ])('resolves %s from the purchase result', async (status, purchaseResult) => {
    nativeModule.purchase.mockResolvedValue(purchaseResult)
    expect(await billing.purchase(YEARLY_ID)).toEqual({ status })
  })

  test.each([
    ['cancelled', 'userCancelled'],
    ['refused', 'productUnavailable'],
    ['refused', 'purchaseError']
  ])('resolves %s for the error code %s', async (status, code) => {
    nativeModule.purchase.mockRejectedValue({ code })
    expect(await billing.purchase(YEARLY_ID)).toEqual({ status })
  })

  test('finishes the transaction', async () => {
    await billing.purchase(YEARLY_ID)
    expect(nativeModule.finishTransaction.mock.calls).toEqual([['1001']])
  })

  test('sells a subscriber no second subscription', async () => {
    nativeModule.getCurrentEntitlements.mockResolvedValue([TRANSACTION])
    expect(await billing.purchase(MONTHLY_ID)).toEqual({ status: 'purchased' })
    expect(nativeModule.purchase).not.toHaveBeenCalled()
  })

  test('starts one purchase for concurrent calls', async () => {
    await Promise.all([billing.purchase(YEARLY_ID), billing.purchase(MONTHLY_ID)])
    expect(nativeModule.purchase.mock.calls).toEqual([[YEARLY_ID]])
  })

  test('starts a new purchase after a cancelled one', async () => {
    nativeModule.purchase.mockResolvedValueOnce({ result: 'userCancelled' })
    await billing.purchase(YEARLY_ID)
    expect(await billing.purchase(YEARLY_ID)).toEqual({ status: 'purchased' })
  })
})

describe('restore', () => {
  test('returns the subscription that synchronisation finds', async () => {
    nativeModule.syncTransactions.mockImplementation(async () => {
      nativeModule.getCurrentEntitlements.mockResolvedValue([TRANSACTION])
    })
    expect(await billing.restore()).toMatchObject({ isPro: true })
  })

  test('returns the current entitlement when the user cancels authentication', async () => {
    nativeModule.syncTransactions.mockRejectedValue({ code: 'userCancelled' })
    nativeModule.getCurrentEntitlements.mockResolvedValue([TRANSACTION])
    expect(await billing.restore()).toMatchObject({ isPro: true })
  })
})

test.each([
  ['getPlans', 'getProducts'],
  ['purchase', 'purchase'],
  ['restore', 'syncTransactions']
])('%s rejects when the store is unreachable', async (methodName, nativeMethodName) => {
  nativeModule[nativeMethodName].mockRejectedValue({ code: 'storeError' })
  await expect(billing[methodName](YEARLY_ID)).rejects.toEqual({ code: 'storeError' })
})

test('calls an update listener until it is removed', () => {
  const listener = jest.fn()
  const removeListener = billing.addUpdateListener(listener)
  DeviceEventEmitter.emit('billingUpdate')
  removeListener()
  DeviceEventEmitter.emit('billingUpdate')
  expect(listener).toHaveBeenCalledTimes(1)
})

test("opens StoreKit's management sheet", async () => {
  await billing.openSubscriptionManagement()
  expect(nativeModule.showManageSubscriptions).toHaveBeenCalledTimes(1)
})
