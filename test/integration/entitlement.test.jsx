import { screen } from '@testing-library/react-native'

import { pressControls } from '#test/support/app/actions.js'
import { buildShelf } from '#test/support/app/collections.js'
import { advanceTime, runAndSettle, setAppState } from '#test/support/app/device.js'
import { renderApp } from '#test/support/app/render-app.jsx'

// The Shelf's counter shows the limit only in the free tier.
const FREE_COUNTER = '2 of 25'
const PRO_COUNTER = '2 records'

let app

async function returnToForeground () {
  await setAppState('background')
  await setAppState('active')
}

beforeEach(async () => {
  app = await renderApp({ recordDocuments: buildShelf(2), subscriptionStatus: 'subscribed' })
})

test('a store update ends Pro', async () => {
  await runAndSettle(() => app.billing.setSubscriptionStatus('lapsed'))

  expect(screen.getByText(FREE_COUNTER)).toBeOnTheScreen()
})

describe('a lapse that the app has not heard of', () => {
  beforeEach(async () => {
    app.billing.setBillingResponse('unreachable')
    await runAndSettle(() => app.billing.setSubscriptionStatus('lapsed'))
  })

  test('leaves the cached Pro at launch while the store is unreachable', async () => {
    await app.restartApp()

    expect(screen.getByText(PRO_COUNTER)).toBeOnTheScreen()
  })

  test('does not delay the Shelf, and applies once a slow store answers', async () => {
    app.billing.setBillingResponse('slow')

    await app.restartApp()
    expect(screen.getByText(PRO_COUNTER)).toBeOnTheScreen()

    await advanceTime(10_000)
    expect(screen.getByText(FREE_COUNTER)).toBeOnTheScreen()
  })

  test('applies on a return to the foreground', async () => {
    app.billing.setBillingResponse('available')

    await returnToForeground()

    expect(screen.getByText(FREE_COUNTER)).toBeOnTheScreen()
  })
})

test('a single answer without a subscription does not end Pro', async () => {
  const entitlement = { isPro: false, productId: null, expiresAt: null }
  jest.spyOn(app.billing, 'getEntitlement').mockResolvedValueOnce(entitlement)

  await returnToForeground()

  expect(screen.getByText(PRO_COUNTER)).toBeOnTheScreen()
})

test('a future expiry is shown with the plan', async () => {
  await pressControls('Settings', 'Sidecount Pro')

  expect(screen.getByText('Until 15 Jun 2027')).toBeOnTheScreen()
})

test.each([
  ['the past expiry of a grace period', '2026-06-10T00:00:00.000Z'],
  ["Google Play's null expiry", null]
])('%s keeps Pro and shows no date', async (name, expiresAt) => {
  const entitlement = { isPro: true, productId: 'sidecount.pro.monthly', expiresAt }
  jest.spyOn(app.billing, 'getEntitlement').mockResolvedValue(entitlement)

  await returnToForeground()
  await pressControls('Settings', 'Sidecount Pro')

  expect(screen.getByText('Monthly')).toBeOnTheScreen()
  expect(screen.queryByText(/^Until/)).not.toBeOnTheScreen()
})
