import { screen } from '@testing-library/react-native'

import { pressControls } from '#test/support/app/actions.js'
import { advanceTime, runAndSettle } from '#test/support/app/device.js'
import { getControl, getHeading, getStoredValues, queryControl } from '#test/support/app/queries.js'
import { renderApp } from '#test/support/app/render-app.jsx'

const TRIAL_LABEL = 'Start 7-day free trial'

async function openPaywall (parameters) {
  const app = await renderApp(parameters)
  await pressControls('Settings', 'Free plan')
  return app
}

test("offers both plans at the store's prices, with the trial on the yearly one", async () => {
  await openPaywall()

  expect(getControl('Yearly')).toHaveTextContent(/£14\.99 a year.*7-day free trial/)
  expect(getControl('Monthly')).toHaveTextContent(/£1\.99 a month$/)
})

test('purchases the selected plan', async () => {
  const { billing } = await openPaywall()
  const purchase = jest.spyOn(billing, 'purchase')

  await pressControls('Monthly', 'Subscribe')

  expect(purchase.mock.calls).toEqual([['sidecount.pro.monthly']])
})

test('closes with a confirmation after a purchase', async () => {
  await openPaywall()

  await pressControls(TRIAL_LABEL)

  expect(getHeading('Settings')).toBeOnTheScreen()
  expect(screen.getByText('Sidecount Pro is active')).toBeOnTheScreen()
})

test('offers no trial to a lapsed subscriber', async () => {
  await openPaywall({ subscriptionStatus: 'lapsed' })

  expect(getControl('Subscribe')).toBeOnTheScreen()
  expect(screen.queryByText(/trial/)).not.toBeOnTheScreen()
})

test('shows a loading state until a slow store returns its prices', async () => {
  await openPaywall({ billingResponse: 'slow' })
  expect(screen.getByLabelText('Loading prices')).toBeOnTheScreen()

  await advanceTime(5000)
  expect(getControl(TRIAL_LABEL)).toBeEnabled()
})

test('disables purchasing and restoring during a purchase', async () => {
  const { billing } = await openPaywall()
  billing.setBillingResponse('slow')

  await pressControls(TRIAL_LABEL)

  expect(getControl(TRIAL_LABEL)).toBeDisabled()
  expect(getControl('Restore')).toBeDisabled()
})

test('loads the prices on Retry once the store is reachable', async () => {
  const { billing } = await openPaywall({ billingResponse: 'unreachable' })
  billing.setBillingResponse('available')

  await pressControls('Retry')

  expect(getControl(TRIAL_LABEL)).toBeEnabled()
})

test.each([
  ['cancelled', 'Purchase cancelled.'],
  ['refused', 'The store refused the purchase.'],
  ['pending', 'Waiting for approval.'],
  ['unreachable', 'The store could not be reached.']
])('stays open on the free plan when the response is %s', async (billingResponse, expectedText) => {
  const { billing, storage } = await openPaywall()
  billing.setBillingResponse(billingResponse)

  await pressControls(TRIAL_LABEL)

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
  expect(getStoredValues(storage, 'entitlement')).toMatchObject([{ isPro: false }])
})

test('closes as Pro when a pending purchase is approved', async () => {
  const { billing } = await openPaywall({ billingResponse: 'pending' })
  await pressControls(TRIAL_LABEL)

  await runAndSettle(() => billing.setSubscriptionStatus('subscribed'))

  expect(getControl('Sidecount Pro')).toBeOnTheScreen()
})

test('does not grant Pro for a purchase that the store has not confirmed', async () => {
  const { billing } = await openPaywall()
  jest.spyOn(billing, 'getEntitlement').mockRejectedValue(new Error('Store disconnected'))

  await pressControls(TRIAL_LABEL)

  expect(screen.getByRole('alert')).toHaveTextContent(/has not confirmed it yet/)
})

test('closes as Pro when Restore finds a subscription', async () => {
  const { billing } = await openPaywall()
  const entitlement = { isPro: true, productId: 'sidecount.pro.yearly', expiresAt: null }
  jest.spyOn(billing, 'restore').mockResolvedValue(entitlement)

  await pressControls('Restore')

  expect(getControl('Sidecount Pro')).toBeOnTheScreen()
})

test.each([
  ['the paywall', ['Free plan', 'Restore']],
  ['Settings', ['Restore purchases']]
])('says in %s when there is nothing to restore', async (name, controlNames) => {
  await renderApp()

  await pressControls('Settings', ...controlNames)

  expect(screen.getByText('Nothing to restore.')).toBeOnTheScreen()
})

test('offers a subscriber Manage instead of a second purchase', async () => {
  const { billing } = await renderApp({ subscriptionStatus: 'subscribed' })
  const openSubscriptionManagement = jest.spyOn(billing, 'openSubscriptionManagement')

  await pressControls('Settings', 'Sidecount Pro', 'Manage subscription')

  expect(openSubscriptionManagement).toHaveBeenCalledTimes(1)
  expect(queryControl(/^Subscribe|trial/)).not.toBeOnTheScreen()
})
