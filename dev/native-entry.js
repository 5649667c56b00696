// The entry point of debug builds: the device's services, with the fake billing.
import { createElement } from 'react'
import { AppRegistry, DevSettings } from 'react-native'

import { App } from '#src/app.jsx'
import { createPlatformServices } from '#src/platform/services.js'

import { name as appName } from '../app.json'
import { BILLING_RESPONSES, createFakeBilling, SUBSCRIPTION_STATUSES } from './stand-ins/billing.js'

const billing = createFakeBilling()
const services = { ...createPlatformServices(), billing }

for (const status of SUBSCRIPTION_STATUSES) {
  DevSettings.addMenuItem(`Subscription: ${status}`, () => billing.setSubscriptionStatus(status))
}
for (const response of BILLING_RESPONSES) {
  DevSettings.addMenuItem(`Store: ${response}`, () => billing.setBillingResponse(response))
}

function Root () {
  return createElement(App, { services })
}

AppRegistry.registerComponent(appName, () => Root)
