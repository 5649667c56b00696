import { createFakeBilling } from '#dev/stand-ins/billing.js'
import { PRODUCT_IDS } from '#src/config.js'
import {
  purchasePlan,
  refreshEntitlement,
  restorePurchases,
  selectEntitlement,
  selectIsPro
} from '#src/store/entitlement.js'
import { handleAppStateChange } from '#src/store/lifecycle.js'
import { installFakeClock, launchStore, restartStore } from '#test/support/store/launch-store.js'

const NOW = '2026-05-17T10:00:00.000Z'
const FREE = { isPro: false, productId: null, expiresAt: null }
const PRO = { isPro: true, productId: PRODUCT_IDS.yearly, expiresAt: '2027-01-01T00:00:00.000Z' }

let billing
let store

installFakeClock(NOW)

beforeEach(async () => {
  billing = createFakeBilling()
  jest.spyOn(billing, 'getEntitlement')
  store = await launchStore({ billing })
})

test('a fresh install is free and unchecked', () => {
  expect(store.select(selectEntitlement)).toEqual({ ...FREE, checkedAt: null })
})

test.each([
  ['a future expiry', '2027-01-01T00:00:00.000Z'],
  ['the past expiry of a grace period', '2026-05-10T00:00:00.000Z'],
  ['the null expiry of Google Play', null]
])('a subscription with %s is still cached after a restart', async (_, expiresAt) => {
  billing.getEntitlement.mockResolvedValue({ ...PRO, expiresAt })

  await store.dispatch(refreshEntitlement())

  const { select } = await restartStore(store)
  expect(select(selectEntitlement)).toEqual({ ...PRO, expiresAt, checkedAt: NOW })
  expect(select(selectIsPro)).toBe(true)
})

test.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0]
])('the app state "%s" makes %i billing queries', async (appState, expectedCount) => {
  store.dispatch(handleAppStateChange(appState))
  await jest.advanceTimersByTimeAsync(0)

  expect(billing.getEntitlement).toHaveBeenCalledTimes(expectedCount)
})

describe('with a cached subscription', () => {
  const CACHED_ENTITLEMENT = { ...PRO, checkedAt: NOW }
  const TIME_AFTER_EXPIRY = '2027-02-01T00:00:00.000Z'

  beforeEach(async () => {
    billing.getEntitlement.mockResolvedValueOnce(PRO)
    await store.dispatch(refreshEntitlement())
    jest.setSystemTime(new Date(TIME_AFTER_EXPIRY))
  })

  test('two free responses downgrade it', async () => {
    billing.getEntitlement.mockResolvedValueOnce(FREE).mockResolvedValueOnce(FREE)

    await store.dispatch(refreshEntitlement())

    expect(store.select(selectEntitlement)).toEqual({ ...FREE, checkedAt: TIME_AFTER_EXPIRY })
  })

  test('a free response that the second query contradicts keeps it', async () => {
    billing.getEntitlement.mockResolvedValueOnce(FREE).mockResolvedValueOnce(PRO)

    await store.dispatch(refreshEntitlement())

    expect(store.select(selectIsPro)).toBe(true)
  })

  test('a free response followed by a failed query keeps it', async () => {
    billing.getEntitlement.mockResolvedValueOnce(FREE)
    billing.setBillingResponse('unreachable')

    await store.dispatch(refreshEntitlement())

    expect(store.select(selectEntitlement)).toEqual(CACHED_ENTITLEMENT)
  })

  test('an unreachable app store keeps it past its expiry', async () => {
    billing.setBillingResponse('unreachable')

    await store.dispatch(refreshEntitlement())

    expect(store.select(selectEntitlement)).toEqual(CACHED_ENTITLEMENT)
  })

  test('it applies while the app store has not responded', async () => {
    billing.getEntitlement.mockReturnValue(new Promise(() => {}))

    store.dispatch(refreshEntitlement())
    await jest.advanceTimersByTimeAsync(60_000)

    expect(store.select(selectEntitlement)).toEqual(CACHED_ENTITLEMENT)
  })

  test('an empty restore is also queried again before a downgrade', async () => {
    jest.spyOn(billing, 'restore').mockResolvedValue(FREE)
    billing.getEntitlement.mockResolvedValueOnce(PRO)

    expect(await store.dispatch(restorePurchases())).toBe('subscribed')
  })
})

test.each([
  ['available', { outcome: 'subscribed', isPro: true }],
  ['pending', { outcome: 'pending', isPro: false }],
  ['cancelled', { outcome: 'cancelled', isPro: false }],
  ['refused', { outcome: 'refused', isPro: false }],
  ['unreachable', { outcome: 'unreachable', isPro: false }]
])('a purchase with the billing response "%s" gives %j', async (response, expectedResult) => {
  billing.setBillingResponse(response)

  const outcome = await store.dispatch(purchasePlan(PRODUCT_IDS.monthly))

  expect({ outcome, isPro: store.select(selectIsPro) }).toEqual(expectedResult)
})

test('a purchase is unconfirmed when the query after it fails', async () => {
  billing.getEntitlement.mockRejectedValue(new Error('getEntitlement failed'))

  expect(await store.dispatch(purchasePlan(PRODUCT_IDS.monthly))).toBe('unconfirmed')
})

test('a late free response from before a purchase does not undo it', async () => {
  billing.getEntitlement.mockReturnValueOnce(new Promise((resolve) => {
    setTimeout(resolve, 5000, FREE)
  }))
  store.dispatch(refreshEntitlement())

  await store.dispatch(purchasePlan(PRODUCT_IDS.monthly))
  await jest.advanceTimersByTimeAsync(5000)

  expect(store.select(selectIsPro)).toBe(true)
})

test.each([
  ['subscribed', 'available', { outcome: 'subscribed', isPro: true }],
  ['lapsed', 'available', { outcome: 'nothingToRestore', isPro: false }],
  ['subscribed', 'unreachable', { outcome: 'unreachable', isPro: false }]
])('restoring a %s account from an %s app store gives %j', async (status, response, expected) => {
  billing.setSubscriptionStatus(status)
  billing.setBillingResponse(response)

  const outcome = await store.dispatch(restorePurchases())

  expect({ outcome, isPro: store.select(selectIsPro) }).toEqual(expected)
})
